import {convertPosition} from '../../model/editing/convertPosition';
import {countPathVertices, listPaths} from '../../model/editing/paths';
import type {CutDraft, MoveDraft} from '../../model/editing/tool';
import {AppError} from '../../model/errors/AppError';
import type {FeatureIds} from '../../model/featureIds';
import type {GeometryKind} from '../../model/geometry';
import {getVectorLayer} from '../../model/layer';
import {findNearestVertex} from '../../model/protocol/editing';
import {getFeatures} from '../../model/protocol/features';
import {defineWorkspaceStore} from '../context';
import {mapViewStore} from '../map/mapViewStore';
import {selectionStore} from '../workspace/selectionStore';
import {workspaceStore} from '../workspace/workspaceStore';
import {identifyStore} from './identifyStore';
import {toolStore} from './toolStore';

/** Every vertex of the edited feature is projected for every frame. */
const MAX_EDITABLE_VERTEX_COUNT = 20_000;

/** Starts each tool in its initial state. */
interface ToolLaunchActions {
  startSelecting(): void;
  startMeasuring(): void;
  /** Also shows the layer if it is hidden. */
  startDrawing(layerId: string, kind: GeometryKind): Promise<void>;
  startCutting(type: CutDraft['type'], layerId: string, featureIds: FeatureIds): void;
  startVertexEditing(layerId: string, featureId: number): Promise<void>;
  /** Brings the nearest vertex of the features under the crosshair. */
  startMoving(type: MoveDraft['type'], layerId: string, featureIds: FeatureIds): Promise<void>;
}

function createMissingGeometryError(layerName: string): AppError {
  return new AppError('featureWithoutGeometry', `no geometry to edit: layer=${layerName}`);
}

export const toolLaunchStore = defineWorkspaceStore<ToolLaunchActions>(context => {
  const {engine, repository} = context;
  const {start} = context.getState(toolStore);
  const getLayer = (layerId: string) => getVectorLayer(repository.state.layers, layerId);

  context.getStore(toolStore).subscribe(({tool}, previous) => {
    // The sheet of a feature comes back after its form, and after a pick that it asked for.
    if (!previous.tool && tool && tool.type !== 'attributes' && tool.type !== 'pick') {
      context.getState(identifyStore).close();
    }
  });

  return {
    startSelecting() {
      const crs = repository.state.mapProjection?.crs;
      const selectedLayerIds = Object.keys(context.getState(selectionStore).selection);
      const layerId = selectedLayerIds.length === 1 ? selectedLayerIds[0] : null;
      const mode = selectedLayerIds.length > 0 ? 'add' : 'replace';
      if (crs) {
        start({type: 'select', shape: 'tap', mode, layerId, kind: 'polygon', crs, vertices: []});
      }
    },

    startMeasuring() {
      const crs = repository.state.mapProjection?.crs;
      if (crs) {
        start({type: 'measure', kind: 'line', crs, vertices: []});
      }
    },

    async startDrawing(layerId, kind) {
      const {crs, visible} = getLayer(layerId);
      start({type: 'draw', layerId, kind, crs, vertices: [], texts: {}, isFormOpen: false});
      if (!visible) {
        await context.getState(workspaceStore).updateLayer(layerId, {visible: true});
      }
    },

    startCutting(type, layerId, featureIds) {
      const kind = type === 'hole' ? 'polygon' : 'line';
      start({type, layerId, featureIds, kind, crs: getLayer(layerId).crs, vertices: []});
    },

    async startVertexEditing(layerId, featureId) {
      const {crs, name} = getLayer(layerId);
      const [feature] = await engine.call(getFeatures, {layerId, featureIds: [featureId]});
      const original = feature?.geometry;
      if (!original) {
        throw createMissingGeometryError(name);
      }
      const vertexCount = countPathVertices(listPaths(original));
      if (vertexCount > MAX_EDITABLE_VERTEX_COUNT) {
        throw new AppError(
          'tooManyVertices',
          `too many vertices: vertexCount=${vertexCount}, limit=${MAX_EDITABLE_VERTEX_COUNT}`,
          {vertexCount, limit: MAX_EDITABLE_VERTEX_COUNT},
        );
      }
      const selected = vertexCount === 1 ? {pathIndex: 0, vertexIndex: 0} : null;
      start({type: 'vertices', layerId, featureId, crs, original, edits: [], selected});
    },

    async startMoving(type, layerId, featureIds) {
      const {crs, name} = getLayer(layerId);
      const {view, panTo} = context.getState(mapViewStore);
      const mapCrs = repository.state.mapProjection?.crs ?? crs;
      const position = convertPosition([view?.centerX ?? 0, view?.centerY ?? 0], mapCrs, crs);
      const anchor = await engine.call(findNearestVertex, {layerId, featureIds, position});
      if (!anchor) {
        throw createMissingGeometryError(name);
      }
      panTo(anchor, crs);
      start({type, layerId, featureIds, crs, anchor});
    },
  };
});
