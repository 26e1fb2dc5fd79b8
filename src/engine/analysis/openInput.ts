import type {Crs} from '../../model/projections/crs';
import type {LayerReference} from '../../model/protocol/analysis';
import type {EngineContext} from '../runtime/EngineContext';
import {getFilteredFeatureIds} from '../sql/expressions';
import type {AnalysisInput} from './AnalysisRun';
import {createLayerInput} from './layerInput';

/** Returns the features that pass the layer's filter and, if asked, are selected; null for all. */
export async function findInputIds(
  context: EngineContext,
  {layerId, selectedOnly}: LayerReference,
): Promise<number[] | null> {
  const filteredIds = await getFilteredFeatureIds(context, layerId);
  if (!selectedOnly) {
    return filteredIds;
  }
  const selectedIds = context.workspace.getSelection(layerId);
  const selected = new Set(selectedIds);
  return filteredIds?.filter(featureId => selected.has(featureId)) ?? selectedIds;
}

export async function openInput(
  {workspace}: EngineContext,
  layerId: string,
  featureIds: number[] | null,
): Promise<AnalysisInput> {
  const layer = workspace.getVectorLayer(layerId);
  return createLayerInput(layer, await workspace.getLayerDatabase(layerId), featureIds);
}

export function getMapCrs({workspace}: EngineContext, layerId: string): Crs {
  return workspace.mapProjection?.crs ?? workspace.getLayer(layerId).crs;
}
