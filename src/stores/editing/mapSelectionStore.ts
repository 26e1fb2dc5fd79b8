import {listShownLayers} from '../../model/editing/shownLayers';
import type {SelectTool} from '../../model/editing/tool';
import type {Selection} from '../../model/feature';
import {countIds, createIdTest} from '../../model/featureIds';
import type {Position} from '../../model/geometry';
import {getMapBounds, mergeAllBounds} from '../../model/mapBounds';
import {
  findFeaturesInPolygon,
  findUnselectedFeatures,
  identifyFeatures,
  type MapProbe,
} from '../../model/protocol/editing';
import {getDisplayBounds} from '../../model/protocol/map';
import {defineWorkspaceStore} from '../context';
import {mapViewStore} from '../map/mapViewStore';
import {selectionStore} from '../workspace/selectionStore';

type SelectOptions = Pick<SelectTool, 'mode' | 'layerId'>;

/** Positions are in the map CRS. */
interface MapSelectionActions {
  selectAt(probe: MapProbe, options: SelectOptions): Promise<void>;
  selectInPolygon(vertices: Position[], scale: number, options: SelectOptions): Promise<void>;
  /** Without `layerId`: the layers that have a selection, or else all that are shown. */
  invert(layerId: string | null): Promise<void>;
  zoomToSelection(): Promise<void>;
}

export function countSelected(selection: Selection): number {
  return Object.values(selection).reduce((sum, featureIds) => sum + countIds(featureIds), 0);
}

export const mapSelectionStore = defineWorkspaceStore<MapSelectionActions>(context => {
  const {engine, repository} = context;
  const getSelection = () => context.getState(selectionStore);

  function applySelection(found: Selection, mode: SelectOptions['mode']): void {
    if (mode === 'replace') {
      getSelection().setSelection(found);
      return;
    }
    for (const [layerId, featureIds] of Object.entries(found)) {
      getSelection().select(layerId, featureIds, mode);
    }
  }

  function listShownLayerIds(): string[] {
    const {layers, mapProjection} = repository.state;
    const {view} = context.getState(mapViewStore);
    const shownLayers =
      mapProjection && view ? listShownLayers(layers, mapProjection, view.scale) : [];
    return shownLayers.map(layer => layer.id);
  }

  return {
    async selectAt(probe, {mode, layerId}) {
      const hits = await engine.call(identifyFeatures, {...probe, layerId});
      const {selection} = getSelection();
      const hit =
        mode === 'remove'
          ? hits.find(candidate => createIdTest(selection[candidate.layerId])(candidate.featureId))
          : hits[0];
      applySelection(hit ? {[hit.layerId]: [hit.featureId]} : {}, mode);
    },

    async selectInPolygon(vertices, scale, {mode, layerId}) {
      applySelection(await engine.call(findFeaturesInPolygon, {vertices, scale, layerId}), mode);
    },

    async invert(layerId) {
      const selectedLayerIds = Object.keys(getSelection().selection);
      const defaultLayerIds = selectedLayerIds.length > 0 ? selectedLayerIds : listShownLayerIds();
      const layerIds = layerId ? [layerId] : defaultLayerIds;
      const unselected = await engine.call(findUnselectedFeatures, {layerIds});
      getSelection().setSelection({...getSelection().selection, ...unselected});
    },

    async zoomToSelection() {
      const {layers, mapProjection} = repository.state;
      const {selection} = getSelection();
      const boundsList = await Promise.all(
        layers
          .filter(({id}) => selection[id])
          .map(async ({id, crs}) => {
            const params = {layerId: id, featureIds: selection[id]};
            const bounds = await engine.call(getDisplayBounds, params);
            return bounds && mapProjection && getMapBounds(bounds, crs, mapProjection.crs);
          }),
      );
      const bounds = mergeAllBounds(boundsList);
      if (bounds) {
        context.getState(mapViewStore).zoomToBounds(bounds);
      }
    },
  };
});
