import {useMemo, useRef, useState} from 'react';
import {convertPaths} from '../../../model/editing/convertPosition';
import {listPaths} from '../../../model/editing/paths';
import {applyVertexEdits} from '../../../model/editing/vertexEdits';
import {
  findHandle,
  getMidpointHandle,
  getVertexHandle,
  listVertexHandles,
  type VertexHandle,
} from '../../../model/editing/vertexHandles';
import type {MapProbe} from '../../../model/protocol/editing';
import {useStore} from '../../../stores/context/useStore';
import {sketchStore} from '../../../stores/editing/sketchStore';
import {mapViewStore} from '../../../stores/map/mapViewStore';
import {workspaceStore} from '../../../stores/workspace/workspaceStore';
import {useToast} from '../../controls';
import type {MapDragTool, MapTouch} from '../../map/useMapGestures';
import type {ToolBehavior, ToolEnvironment} from './ToolBehavior';

const DRAG_SNAP_INTERVAL_MS = 100;

export function useVertexBehavior({
  tool,
  mapCrs,
  camera,
  dragPosition,
}: ToolEnvironment): ToolBehavior | null {
  const toast = useToast();
  const {selectVertex, editVertex, resolvePosition} = useStore(sketchStore, state => state);
  const draft = tool?.type === 'vertices' ? tool : null;
  const view = useStore(mapViewStore, state => draft && state.view);
  const size = useStore(mapViewStore, state => draft && state.size);
  const panTo = useStore(mapViewStore, state => state.panTo);
  const projection = useStore(workspaceStore, state => state.mapProjection);
  const [drag, setDrag] = useState<{handle: VertexHandle; probe: MapProbe} | null>(null);
  // Touches may arrive before the state of the previous one is rendered.
  const activeDrag = useRef<{handle: VertexHandle; probedAt: number} | null>(null);
  const {original, edits, crs} = draft ?? {};
  const layerPaths = useMemo(
    () => (original && edits ? listPaths(applyVertexEdits(original, edits)) : []),
    [original, edits],
  );
  const paths = useMemo(
    () => convertPaths(layerPaths, crs ?? mapCrs, mapCrs),
    [layerPaths, crs, mapCrs],
  );
  const handles = useMemo(
    () =>
      view && size && projection ? listVertexHandles(paths, {...view, ...size, projection}) : [],
    [paths, view, size, projection],
  );
  if (!draft) {
    return null;
  }

  function handleTap({screenPoint}: MapTouch): void {
    const handle = findHandle(handles, camera.geometry.get(), screenPoint);
    if (!handle) {
      selectVertex(null);
      return;
    }
    const {pathIndex, vertexIndex} = handle;
    if (handle.type === 'insert') {
      const {position} = getMidpointHandle(layerPaths, handle);
      editVertex({type: 'insert', pathIndex, vertexIndex, position});
    } else {
      selectVertex({pathIndex, vertexIndex});
    }
    panTo(handle.position);
  }

  function probeDrag(handle: VertexHandle, {position, scale}: MapTouch): void {
    activeDrag.current = {handle, probedAt: Date.now()};
    setDrag({handle, probe: {position, scale}});
  }

  async function dropHandle({type, pathIndex, vertexIndex}: VertexHandle, touch: MapTouch) {
    editVertex({type, pathIndex, vertexIndex, position: await resolvePosition(touch)});
    selectVertex(null);
  }

  const dragTool: MapDragTool = {
    position: dragPosition,
    shouldStart: (screenPoint, geometry) => {
      'worklet';
      return findHandle(handles, geometry, screenPoint) !== null;
    },
    onStart(touch) {
      const handle = findHandle(handles, camera.geometry.get(), touch.screenPoint);
      if (handle) {
        probeDrag(handle, touch);
      }
    },
    onMove(touch) {
      const {current} = activeDrag;
      if (current && Date.now() - current.probedAt >= DRAG_SNAP_INTERVAL_MS) {
        probeDrag(current.handle, touch);
      }
    },
    onEnd(touch, isCancelled) {
      if (activeDrag.current && !isCancelled) {
        dropHandle(activeDrag.current.handle, touch).catch(toast.showError);
      }
      activeDrag.current = null;
      setDrag(null);
    },
  };

  const activeHandle = drag?.handle ?? (draft.selected && getVertexHandle(paths, draft.selected));
  const listPositions = (type: VertexHandle['type']) =>
    handles.filter(handle => handle.type === type).map(handle => handle.position);
  return {
    scene: {
      shape: paths,
      handles: listPositions('move'),
      midpoints: listPositions('insert'),
      selectedHandle: activeHandle?.position,
      guideOrigins: activeHandle
        ? activeHandle.neighbors.length > 0
          ? activeHandle.neighbors
          : [activeHandle.position]
        : undefined,
    },
    gestures: {onTap: handleTap, dragTool, isDoubleTapEnabled: false},
    hasCrosshair: draft.selected !== null && !drag,
    dragProbe: drag?.probe,
  };
}
