import {convertPosition} from '../../model/editing/convertPosition';
import {appendVertex, isSketchTool, type Tool} from '../../model/editing/tool';
import type {VertexEdit, VertexReference} from '../../model/editing/vertexEdits';
import type {Selection} from '../../model/feature';
import type {Position} from '../../model/geometry';
import {findSnapPoint, type MapProbe, type SnapPoint} from '../../model/protocol/editing';
import {defineWorkspaceStore} from '../context';
import {toolStore} from './toolStore';

/** Changes the shape of the active tool. A `Position` is in the tool's CRS. */
interface SketchActions {
  /** Returns null when nothing is in reach, or the tool does not snap. */
  findSnap(probe: MapProbe): Promise<SnapPoint | null>;
  /** Returns the position that a touch stands for. Calls resolve in the order they were made. */
  resolvePosition(probe: MapProbe): Promise<Position>;
  addVertex(position: Position): void;
  selectVertex(vertex: VertexReference | null): void;
  editVertex(edit: VertexEdit): void;
  /** Takes back the last vertex or vertex edit. */
  undo(): void;
}

/** A feature that is being changed must not attract its own vertices. */
function getExcludedFeatures(tool: Tool): Selection {
  if (tool.type === 'vertices') {
    return {[tool.layerId]: [tool.featureId]};
  }
  return tool.type === 'move' ? {[tool.layerId]: tool.featureIds} : {};
}

export const sketchStore = defineWorkspaceStore<SketchActions>((context, _set, get) => {
  const getTools = () => context.getState(toolStore);
  let lastResolution: Promise<unknown> = Promise.resolve();

  async function snapOrConvert(probe: MapProbe): Promise<Position> {
    const {tool} = getTools();
    const mapCrs = context.repository.state.mapProjection?.crs;
    const snap = await get().findSnap(probe);
    if (snap || !mapCrs || !tool || !('crs' in tool)) {
      return snap?.position ?? probe.position;
    }
    return convertPosition(probe.position, mapCrs, tool.crs);
  }

  return {
    async findSnap({position, scale}) {
      const {tool, options} = getTools();
      if (
        !tool ||
        !options.isSnapping ||
        ['select', 'pick'].includes(tool.type) ||
        !('crs' in tool)
      ) {
        return null;
      }
      const excluded = getExcludedFeatures(tool);
      return context.engine.call(findSnapPoint, {position, scale, crs: tool.crs, excluded});
    },

    resolvePosition(probe) {
      const resolution = lastResolution.then(() => snapOrConvert(probe));
      lastResolution = Promise.allSettled([resolution]);
      return resolution;
    },

    addVertex(position) {
      const {tool, update} = getTools();
      if (tool && isSketchTool(tool)) {
        update({...tool, vertices: appendVertex(tool, position)});
      }
    },

    selectVertex(selected) {
      const {tool, update} = getTools();
      if (tool?.type === 'vertices') {
        update({...tool, selected});
      }
    },

    editVertex(edit) {
      const {tool, update} = getTools();
      const {pathIndex, vertexIndex} = edit;
      if (tool?.type === 'vertices') {
        const selected = edit.type === 'delete' ? null : {pathIndex, vertexIndex};
        update({...tool, edits: [...tool.edits, edit], selected});
      }
    },

    undo() {
      const {tool, update} = getTools();
      if (tool?.type === 'vertices') {
        update({...tool, edits: tool.edits.slice(0, -1), selected: null});
      } else if (tool && isSketchTool(tool)) {
        update({...tool, vertices: tool.vertices.slice(0, -1)});
      }
    },
  };
});
