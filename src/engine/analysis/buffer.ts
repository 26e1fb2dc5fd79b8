import type {BufferOperation} from '../../model/analysis/operation';
import {getWorkCrs} from '../../model/analysis/workCrs';
import type {SourceFeature} from '../formats/driver';
import {bufferGeometry, getBufferMethod, UnionBuilder} from '../geometry';
import {assertBufferLimits} from '../geometry/buffer/bufferGeometry';
import {
  type AnalysisInput,
  type AnalysisOutput,
  type AnalysisRun,
  assertValidDistance,
  processFeature,
  type ProgressRange,
} from './AnalysisRun';
import {COUNT_FIELD} from './dissolve';

/** Of the progress of a dissolved buffer, the share of the single buffers. */
const BUFFER_SHARE = 0.3;

/** Buffers each feature. A dissolved result is one feature with the count of its sources. */
export function bufferFeatures(
  run: AnalysisRun,
  operation: BufferOperation,
  input: AnalysisInput,
): AnalysisOutput {
  const {distanceMeters, segments, dissolve} = operation;
  assertValidDistance(distanceMeters);
  assertBufferLimits(distanceMeters, segments);
  const crs = getWorkCrs(operation, run.mapCrs, input, null);

  function* generateBuffers(range: ProgressRange): Generator<SourceFeature> {
    for (const feature of run.readValidFeatures(input, crs, range)) {
      run.recordMeasureMethod(getBufferMethod(feature.geometry, crs, distanceMeters));
      const geometry = processFeature(input, feature, () =>
        bufferGeometry(feature.geometry, crs, distanceMeters, segments),
      );
      yield {geometry, values: feature.values};
    }
  }

  function* generateDissolved(): Generator<SourceFeature> {
    const builder = new UnionBuilder();
    let featureCount = 0;
    for (const {geometry} of generateBuffers([0, BUFFER_SHARE])) {
      if (geometry) {
        builder.add(geometry);
        featureCount++;
      }
    }
    if (featureCount > 0) {
      const geometry = builder.build(fraction => run.reportProgress([BUFFER_SHARE, 1], fraction));
      yield {geometry, values: [featureCount]};
    }
  }

  return dissolve
    ? {crs, fields: [COUNT_FIELD], features: generateDissolved()}
    : {crs, fields: input.fields, features: generateBuffers([0, 1])};
}
