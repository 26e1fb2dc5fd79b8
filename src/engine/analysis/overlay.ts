import {keepsOtherFields, type OverlayOperation} from '../../model/analysis/operation';
import {getWorkCrs} from '../../model/analysis/workCrs';
import type {AttributeValue} from '../../model/feature';
import type {Geometry} from '../../model/geometry';
import {getGeometryBounds} from '../../model/geometryParts';
import type {SourceFeature} from '../formats/driver';
import {overlayPrepared, PreparedGeometry} from '../geometry';
import {restoreOrdinates} from '../geometry/ordinates';
import {countVertices} from '../geometry/parts';
import {
  type AnalysisInput,
  type AnalysisOutput,
  type AnalysisRun,
  processFeature,
  type ProgressRange,
  type ValidFeature,
} from './AnalysisRun';
import {FeatureIndex} from './FeatureIndex';
import {ProportionalFields} from './ProportionalFields';

/** Of the progress of one pass over a layer, the share of indexing the other layer. */
const INDEX_SHARE = 0.1;
/** With more neighbors than this, merging them all is cheaper than testing each. */
const MAX_TESTED_NEIGHBOR_COUNT = 8;

/**
 * Overlays `input` with `other`.
 *
 * `intersect` gives one feature for each overlapping pair, with both sets of fields. `union` adds
 * the uncovered rest of both layers. `clip` and `difference` give the covered and the uncovered
 * part of each input feature, with its own fields.
 */
export function overlayFeatures(
  run: AnalysisRun,
  operation: OverlayOperation,
  input: AnalysisInput,
  other: AnalysisInput,
): AnalysisOutput {
  const {method} = operation;
  const crs = getWorkCrs(operation, run.mapCrs, input, other);
  const inputShares = new ProportionalFields(input, operation.proportionalFields, crs);
  const otherShares = new ProportionalFields(other, operation.otherProportionalFields, crs);
  const otherFields = keepsOtherFields(method) ? otherShares.fields : [];

  /** Yields what `compute` returns for each feature of `subjects`, given an index of `masks`. */
  function* runPass(
    subjects: AnalysisInput,
    masks: AnalysisInput,
    [start, end]: ProgressRange,
    compute: (feature: ValidFeature, index: FeatureIndex, keys: number[]) => SourceFeature[],
  ): Generator<SourceFeature> {
    const middle = start + (end - start) * INDEX_SHARE;
    const index = new FeatureIndex(run, masks, {
      crs,
      range: [start, middle],
      near: subjects,
      marginMeters: 0,
    });
    for (const feature of run.readValidFeatures(subjects, crs, [middle, end])) {
      const bounds = getGeometryBounds(feature.geometry);
      const keys = bounds ? index.search(bounds) : [];
      yield* processFeature(subjects, feature, () => compute(feature, index, keys));
    }
  }

  function overlayInputFeature(feature: ValidFeature, index: FeatureIndex, keys: number[]) {
    const results: SourceFeature[] = [];
    if (keepsOtherFields(method)) {
      for (const [key, piece] of intersectEach(feature.geometry, index, keys)) {
        const getMask = () => index.getPrepared(key).geometry;
        const otherValues = otherShares.shareValues(index.getValues(key), getMask, piece);
        results.push(createPiece(feature, piece, inputShares, [], otherValues));
      }
    }
    if (method !== 'intersect') {
      const piece = overlayAll(
        method === 'clip' ? 'intersection' : 'difference',
        feature.geometry,
        index,
        keys,
      );
      if (piece) {
        results.push(
          createPiece(
            feature,
            piece,
            inputShares,
            [],
            otherFields.map(() => null),
          ),
        );
      }
    }
    return results;
  }

  function subtractFromOtherFeature(feature: ValidFeature, index: FeatureIndex, keys: number[]) {
    const piece = overlayAll('difference', feature.geometry, index, keys);
    return piece
      ? [
          createPiece(
            feature,
            piece,
            otherShares,
            input.fields.map(() => null),
            [],
          ),
        ]
      : [];
  }

  function* generateFeatures(): Generator<SourceFeature> {
    const firstPassEnd = method === 'union' ? 0.5 : 1;
    yield* runPass(input, other, [0, firstPassEnd], overlayInputFeature);
    if (method === 'union') {
      yield* runPass(other, input, [firstPassEnd, 1], subtractFromOtherFeature);
    }
  }

  return {crs, fields: [...inputShares.fields, ...otherFields], features: generateFeatures()};
}

function createPiece(
  source: ValidFeature,
  piece: Geometry,
  shares: ProportionalFields,
  valuesBefore: AttributeValue[],
  valuesAfter: AttributeValue[],
): SourceFeature {
  const values = shares.shareValues(source.values, () => source.geometry, piece);
  return {
    geometry: piece === source.geometry ? piece : restoreOrdinates(piece, [source.geometry]),
    values: valuesBefore.concat(values, valuesAfter),
  };
}

/** Returns the non-empty intersections of `subject` with the features of `keys`. */
function intersectEach(
  subject: Geometry,
  index: FeatureIndex,
  keys: number[],
): [number, Geometry][] {
  const vertexCount = countVertices(subject);
  const pieces: [number, Geometry][] = [];
  let preparedSubject: PreparedGeometry | undefined;
  for (const key of keys) {
    let piece: Geometry | null;
    // Intersection is symmetric, so the larger of the two is the one that is indexed.
    if (index.getVertexCount(key) >= vertexCount) {
      piece = overlayPrepared('intersection', subject, index.getPrepared(key));
    } else {
      preparedSubject ??= new PreparedGeometry(subject);
      piece = overlayPrepared('intersection', index.getGeometry(key), preparedSubject);
    }
    if (piece) {
      pieces.push([key, piece]);
    }
  }
  return pieces;
}

/** Overlays `subject` with the union of the features of `keys`: in turn, they would leave slivers. */
function overlayAll(
  operation: 'intersection' | 'difference',
  subject: Geometry,
  index: FeatureIndex,
  keys: number[],
): Geometry | null {
  let neighbors = keys;
  if (keys.length > 1 && keys.length <= MAX_TESTED_NEIGHBOR_COUNT) {
    const placements = keys.map(key => index.getPrepared(key).findPlacement(subject));
    if (placements.includes('inside')) {
      return operation === 'intersection' ? subject : null;
    }
    neighbors = keys.filter((_, keyIndex) => placements[keyIndex] !== 'outside');
  }
  const bounds = neighbors.length > 0 ? getGeometryBounds(subject) : null;
  const mask = bounds && index.getPreparedUnion(neighbors, bounds);
  if (!mask) {
    return operation === 'intersection' ? null : subject;
  }
  return overlayPrepared(operation, subject, mask);
}
