import {isValidDistance} from '../../model/analysis/operation';
import {AppError, getErrorMessage} from '../../model/errors/AppError';
import type {AttributeValue, FieldDefinition} from '../../model/feature';
import type {Bounds, Geometry} from '../../model/geometry';
import {MAX_BUFFER_DISTANCE_METERS} from '../../model/limits';
import type {MeasureMethod} from '../../model/measure/surface';
import type {Crs} from '../../model/projections/crs';
import type {AnalysisReport, FeatureIssueKind} from '../../model/protocol/analysis';
import {isSameName} from '../../model/uniqueName';
import type {SourceFeature} from '../formats/driver';
import {makeValid, transformWhole} from '../geometry';

export interface InputFeature {
  id: number;
  geometry: Geometry | null;
  /** In the order of `AnalysisInput.fields`. */
  values: AttributeValue[];
}

/** The features of one layer that take part in an analysis. */
export interface AnalysisInput {
  layerId: string;
  name: string;
  crs: Crs;
  /** Bounds that contain all features, in `crs`; null when unknown. */
  bounds: Bounds | null;
  fields: FieldDefinition[];
  featureCount: number;
  /** May be called more than once. */
  readFeatures(): Iterable<InputFeature>;
}

export interface AnalysisOutput {
  crs: Crs;
  fields: FieldDefinition[];
  /** Computed while it is iterated, once. */
  features: Iterable<SourceFeature>;
}

export interface ValidFeature extends InputFeature {
  geometry: Geometry;
}

/** The part of the progress bar, from 0 to 1, that one stage fills. */
export type ProgressRange = [start: number, end: number];

/** What the stages of one analysis share: the map CRS, the progress and the report. */
export class AnalysisRun {
  private readonly issues = new Map<
    string,
    {kind: FeatureIssueKind; input: AnalysisInput; ids: Set<number>}
  >();
  private readonly measureMethods = new Set<MeasureMethod>();

  /** @param mapCrs The system whose rule measures distances. */
  constructor(
    readonly mapCrs: Crs,
    private readonly onProgress: (fraction: number) => void = () => {},
  ) {}

  /** It is complete once the output features have been iterated. */
  getReport(): AnalysisReport {
    return {
      issues: [...this.issues.values()].map(({kind, input, ids}) => ({
        kind,
        layerId: input.layerId,
        layerName: input.name,
        featureIds: [...ids],
      })),
      measureMethods: [...this.measureMethods],
    };
  }

  recordMeasureMethod(method: MeasureMethod): void {
    this.measureMethods.add(method);
  }

  reportProgress([start, end]: ProgressRange, fraction: number): void {
    this.onProgress(start + (end - start) * fraction);
  }

  /** Yields the features of `input` that have a geometry, and reports the others. */
  *readFeatures(input: AnalysisInput, range: ProgressRange): Generator<ValidFeature> {
    let readCount = 0;
    for (const feature of input.readFeatures()) {
      this.reportProgress(range, readCount++ / input.featureCount);
      if (feature.geometry) {
        yield feature as ValidFeature;
      } else {
        this.recordIssue('noGeometry', input, feature.id);
      }
    }
  }

  /** Yields the features of `input` with a valid geometry in `crs`, and reports the others. */
  *readValidFeatures(
    input: AnalysisInput,
    crs: Crs,
    range: ProgressRange,
  ): Generator<ValidFeature> {
    for (const feature of this.readFeatures(input, range)) {
      const geometry = this.prepareGeometry(input, feature, crs);
      if (geometry) {
        yield {id: feature.id, geometry, values: feature.values};
      }
    }
  }

  /** Returns the geometry of `feature`, valid and in `crs`, or reports why there is none. */
  prepareGeometry(input: AnalysisInput, feature: ValidFeature, crs: Crs): Geometry | null {
    let transformed: Geometry;
    try {
      transformed = transformWhole(feature.geometry, input.crs, crs);
    } catch (error) {
      if (error instanceof AppError && error.code === 'geometryOutsideProjection') {
        this.recordIssue('outsideProjection', input, feature.id);
        return null;
      }
      throw error;
    }
    const valid = processFeature(input, feature, () => makeValid(transformed));
    if (valid !== transformed) {
      this.recordIssue(valid ? 'repaired' : 'noGeometry', input, feature.id);
    }
    return valid;
  }

  private recordIssue(kind: FeatureIssueKind, input: AnalysisInput, featureId: number): void {
    const key = `${kind} ${input.layerId}`;
    const issue = this.issues.get(key) ?? {kind, input, ids: new Set<number>()};
    this.issues.set(key, issue);
    issue.ids.add(featureId);
  }
}

/** Runs `compute`. A failure stops the analysis and names the feature, so no layer is partial. */
export function processFeature<Result>(
  input: AnalysisInput,
  feature: InputFeature,
  compute: () => Result,
): Result {
  try {
    return compute();
  } catch (error) {
    throw new AppError(
      'analysisFailedAtFeature',
      `Feature ${feature.id} of ${input.name} failed: ${getErrorMessage(error)}`,
      {layer: input.name, featureId: feature.id},
    );
  }
}

export function findFieldIndex(input: AnalysisInput, field: string): number {
  const index = input.fields.findIndex(({name}) => isSameName(name, field));
  if (index < 0) {
    throw new AppError('analysisFieldNotFound', `${input.name} has no field ${field}`, {field});
  }
  return index;
}

export function findNumericFieldIndex(input: AnalysisInput, field: string): number {
  const index = findFieldIndex(input, field);
  const {type} = input.fields[index];
  if (type !== 'int' && type !== 'float') {
    throw new AppError('analysisFieldNotNumeric', `Field ${field} has type ${type}`, {field});
  }
  return index;
}

export function assertValidDistance(meters: number): void {
  if (!isValidDistance(meters)) {
    throw new AppError(
      'invalidAnalysisDistance',
      `distanceMeters must be above 0 and at most ${MAX_BUFFER_DISTANCE_METERS}, got ${meters}`,
      {maxKilometers: MAX_BUFFER_DISTANCE_METERS / 1000},
    );
  }
}
