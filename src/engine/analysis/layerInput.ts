import type {VectorLayer} from '../../model/layer';
import type {LayerDatabase} from '../database/LayerDatabase';
import type {AnalysisInput} from './AnalysisRun';

/** Returns the features of `layer` with the given ids, or all of them for null. */
export function createLayerInput(
  layer: VectorLayer,
  database: LayerDatabase,
  featureIds: ArrayLike<number> | null,
): AnalysisInput {
  const {fields} = layer;
  return {
    layerId: layer.id,
    name: layer.name,
    crs: layer.crs,
    bounds: layer.bounds,
    fields: fields.map(({column: _column, ...definition}) => definition),
    featureCount: featureIds?.length ?? layer.featureCount,
    *readFeatures() {
      const features = database.readFeatures({fields, featureIds: featureIds ?? undefined});
      for (const {id, geometry, attributes} of features) {
        yield {id, geometry, values: fields.map(field => attributes[field.name])};
      }
    },
  };
}
