import type {QueryOperation} from '../../model/analysis/operation';
import {getWorkCrs} from '../../model/analysis/workCrs';
import type {Geometry} from '../../model/geometry';
import {getGeometryBounds} from '../../model/geometryParts';
import type {Crs} from '../../model/projections/crs';
import type {SourceFeature} from '../formats/driver';
import {expandBoundsByMeters, getBufferMethod, PreparedGeometry} from '../geometry';
import {countVertices} from '../geometry/parts';
import {
  type AnalysisInput,
  type AnalysisOutput,
  type AnalysisRun,
  assertValidDistance,
  processFeature,
} from './AnalysisRun';
import {FeatureIndex} from './FeatureIndex';

/** Of the progress, the share of indexing the other layer. */
const INDEX_SHARE = 0.2;

/** Returns, unchanged, the input features that have the relation to any feature of `other`. */
export function queryFeatures(
  run: AnalysisRun,
  operation: QueryOperation,
  input: AnalysisInput,
  other: AnalysisInput,
): AnalysisOutput {
  const measuresDistance = operation.relation === 'withinDistance';
  if (measuresDistance) {
    assertValidDistance(operation.distanceMeters);
  }
  const crs = getWorkCrs(operation, run.mapCrs, input, other);
  const marginMeters = measuresDistance ? operation.distanceMeters : 0;

  function* generateFeatures(): Generator<SourceFeature> {
    const index = new FeatureIndex(run, other, {
      crs,
      range: [0, INDEX_SHARE],
      near: input,
      marginMeters,
    });
    for (const feature of run.readFeatures(input, [INDEX_SHARE, 1])) {
      const geometry = run.prepareGeometry(input, feature, crs);
      if (geometry && measuresDistance) {
        run.recordMeasureMethod(getBufferMethod(geometry, crs, marginMeters));
      }
      if (
        geometry &&
        processFeature(input, feature, () => hasMatch(geometry, index, operation, crs))
      ) {
        yield {geometry: feature.geometry, values: feature.values};
      }
    }
  }

  return {crs: input.crs, fields: input.fields, features: generateFeatures()};
}

function hasMatch(
  subject: Geometry,
  index: FeatureIndex,
  {relation, distanceMeters}: QueryOperation,
  crs: Crs,
): boolean {
  const bounds = getGeometryBounds(subject);
  if (!bounds) {
    return false;
  }
  const keys = index.search(
    relation === 'withinDistance' ? expandBoundsByMeters(bounds, crs, distanceMeters) : bounds,
  );
  const vertexCount = countVertices(subject);
  let preparedSubject: PreparedGeometry | undefined;
  return keys.some(key => {
    // The container is the one that is indexed; for a symmetric relation, the larger of the two.
    const preparesOther =
      relation === 'within' || (relation !== 'contains' && index.getVertexCount(key) > vertexCount);
    const prepared = preparesOther
      ? index.getPrepared(key)
      : (preparedSubject ??= new PreparedGeometry(subject));
    const tested = preparesOther ? subject : index.getGeometry(key);
    if (relation === 'withinDistance') {
      return prepared.isWithinDistance(tested, crs, distanceMeters);
    }
    return relation === 'intersects' ? prepared.intersects(tested) : prepared.contains(tested);
  });
}
