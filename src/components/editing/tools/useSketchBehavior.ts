import {useMemo, useRef, useState} from 'react';
import {convertPaths} from '../../../model/editing/convertPosition';
import {isSketchTool, type SelectTool, type SketchTool} from '../../../model/editing/tool';
import type {Position} from '../../../model/geometry';
import type {Crs} from '../../../model/projections/crs';
import {useStore} from '../../../stores/context/useStore';
import {mapSelectionStore} from '../../../stores/editing/mapSelectionStore';
import {sketchStore} from '../../../stores/editing/sketchStore';
import {useToast} from '../../controls';
import type {MapGestureHandlers, MapTouch} from '../../map/useMapGestures';
import {listRectangleCorners} from '../canvas/followers';
import type {ToolScene} from '../canvas/ToolScene';
import type {ToolBehavior, ToolEnvironment} from './ToolBehavior';

/** Guides run to the last vertex, and also to the first of a polygon in place of its closing side. */
function createSketchScene(tool: SketchTool, mapCrs: Crs): ToolScene {
  const shape = convertPaths([tool], tool.crs, mapCrs);
  const [{kind, vertices}] = shape;
  if (tool.type === 'select' || kind === 'point' || vertices.length === 0) {
    return {shape, handles: vertices};
  }
  const closingOrigins = kind === 'polygon' && vertices.length > 1 ? [vertices[0]] : [];
  return {
    shape,
    outline: [{kind: 'line', vertices}],
    handles: vertices,
    guideOrigins: [vertices[vertices.length - 1], ...closingOrigins],
  };
}

/** Selecting, measuring, drawing and cutting. */
export function useSketchBehavior({
  tool,
  mapCrs,
  dragPosition,
}: ToolEnvironment): ToolBehavior | null {
  const toast = useToast();
  const {addVertex, resolvePosition} = useStore(sketchStore, state => state);
  const {selectAt, selectInPolygon} = useStore(mapSelectionStore, state => state);
  const [rectangleOrigin, setRectangleOrigin] = useState<Position>();
  const dragOrigin = useRef<Position>([0, 0]);
  const sketch = tool && isSketchTool(tool) ? tool : null;
  const scene = useMemo(() => sketch && createSketchScene(sketch, mapCrs), [sketch, mapCrs]);
  if (!sketch || !scene) {
    return null;
  }

  const addVertexAt = (touch: MapTouch) => resolvePosition(touch).then(addVertex, toast.showError);

  function createSelectGestures(select: SelectTool): MapGestureHandlers {
    if (select.shape === 'polygon') {
      return {onTap: addVertexAt};
    }
    const onTap = ({position, scale}: MapTouch) =>
      selectAt({position, scale}, select).catch(toast.showError);
    if (select.shape === 'tap') {
      return {onTap};
    }
    return {
      onTap,
      dragTool: {
        position: dragPosition,
        onStart({position}) {
          dragOrigin.current = position;
          setRectangleOrigin(position);
        },
        onEnd({position, scale}, isCancelled) {
          setRectangleOrigin(undefined);
          if (!isCancelled) {
            const corners = listRectangleCorners(dragOrigin.current, position);
            selectInPolygon(corners, scale, select).catch(toast.showError);
          }
        },
      },
    };
  }

  const gestures = sketch.type === 'select' ? createSelectGestures(sketch) : {onTap: addVertexAt};
  return {
    scene: {...scene, rectangleOrigin},
    gestures: {...gestures, isDoubleTapEnabled: false},
    hasCrosshair: sketch.type !== 'select',
  };
}
