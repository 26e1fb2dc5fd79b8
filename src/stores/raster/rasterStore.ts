import type {CallOptions} from '../../bridge/EngineClient';
import {createMapProjection} from '../../model/projections/mapProjection';
import {
  computeBandStatistics,
  readRasterCell,
  type BandStatistics,
  type RasterCell,
} from '../../model/protocol/raster';
import type {ControlPoint, GeoTransform} from '../../model/raster/geoTransform';
import {applyPlacement} from '../../model/raster/placement';
import {isRasterLayer, type RasterLayer, type RasterStyle} from '../../model/rasterLayer';
import type {Point} from '../../model/viewport';
import {defineWorkspaceStore} from '../context';
import {workspaceStore} from '../workspace/workspaceStore';
import {getRasterLayer} from './getRasterLayer';

/** Unsaved control points, by layer id, so that they survive the app being killed. */
const PLACEMENT_DRAFT_KIND = 'placementDraft';

interface RasterActions {
  /** Reads the cells of the visible rasters and grids at a map position, topmost first. */
  readCells(position: Point, options?: CallOptions): Promise<RasterCell[]>;
  computeStatistics(layerId: string, options?: CallOptions): Promise<(BandStatistics | null)[]>;
  updateStyle(layerId: string, patch: Partial<RasterStyle>): Promise<void>;
  placeImage(layerId: string, geoTransform: GeoTransform, points: ControlPoint[]): Promise<void>;
  loadPlacementDraft(layerId: string): Promise<ControlPoint[] | null>;
  /** Null discards the draft. */
  savePlacementDraft(layerId: string, points: ControlPoint[] | null): Promise<void>;
}

export const rasterStore = defineWorkspaceStore<RasterActions>(context => ({
  async readCells(position, options) {
    const {layers, mapProjection} = context.getState(workspaceStore);
    if (!mapProjection) {
      return [];
    }
    const visibleLayers = layers.filter(isRasterLayer).filter(layer => layer.visible);
    const cells = await Promise.all(
      visibleLayers.map(layer =>
        context.engine.call(readRasterCell, {layer, position, crs: mapProjection.crs}, options),
      ),
    );
    return cells.filter(cell => cell !== null);
  },

  computeStatistics: (layerId, options) =>
    context.engine.call(
      computeBandStatistics,
      {layer: getRasterLayer(context.repository.state.layers, layerId)},
      options,
    ),

  updateStyle: (layerId, patch) =>
    context
      .getState(workspaceStore)
      .updateLayer<RasterLayer>(layerId, ({style}) => ({style: {...style, ...patch}})),

  placeImage: (layerId, geoTransform, points) =>
    context.repository.update(transaction => {
      const layer = applyPlacement(
        getRasterLayer(transaction.state.layers, layerId),
        geoTransform,
        points,
      );
      transaction.replaceLayer(layer);
      // A geographic map takes its aspect from the bounds of its first layer, known only now.
      const {layers, mapProjection} = transaction.state;
      if (layers.length === 1 && mapProjection?.crs.id === layer.crs.id) {
        transaction.state = {
          ...transaction.state,
          mapProjection: createMapProjection(layer.crs, layer.bounds),
        };
      }
    }),

  loadPlacementDraft: layerId =>
    context.documents.get<ControlPoint[]>(PLACEMENT_DRAFT_KIND, layerId),

  savePlacementDraft: (layerId, points) =>
    points
      ? context.documents.put(PLACEMENT_DRAFT_KIND, layerId, points)
      : context.documents.remove(PLACEMENT_DRAFT_KIND, layerId),
}));
