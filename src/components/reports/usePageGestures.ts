import {useRef, useState} from 'react';
import {
  usePanGesture,
  usePinchGesture,
  useSimultaneousGestures,
  useTapGesture,
} from 'react-native-gesture-handler';
import {
  containsPoint,
  dragBox,
  findFrameAt,
  findResizeGrip,
  MOVE_GRIP,
  RESIZE_GRIPS,
  type DragResult,
  type Grip,
} from '../../model/reports/frameGeometry';
import {getPageBox, type ReportFrame} from '../../model/reports/report';
import type {Point, Size} from '../../model/viewport';
import {theme} from '../../theme';
import type {PageCamera} from './usePageCamera';
import type {ReportEditor} from './useReportEditor';

const MIN_DRAG_DISTANCE_DP = 6;
const SNAP_DISTANCE_DP = 5;
const REACH_DP = theme.sizes.touchTarget / 2;

export interface FrameDrag extends DragResult {
  frameId: string;
}

/** Returns the handles of a frame of `size` dp. A short side has none in its middle. */
export function listHandles({width, height}: Size): Grip[] {
  const minLength = 1.5 * theme.sizes.touchTarget;
  return RESIZE_GRIPS.filter(
    ({x, y}) => (x !== 'none' || width >= minLength) && (y !== 'none' || height >= minLength),
  );
}

/** A tap selects, one finger moves or resizes a frame, and two fingers zoom and pan the page. */
export function usePageGestures(editor: ReportEditor, camera: PageCamera) {
  const {report, selectedFrame} = editor;
  const [drag, setDrag] = useState<FrameDrag | null>(null);
  const origin = useRef<Point>([0, 0]);
  const target = useRef<{frame: ReportFrame; grip: Grip} | null>(null);
  const hasMoved = useRef(false);
  const reach = REACH_DP / camera.scale;

  function findTarget(point: Point): typeof target.current {
    if (selectedFrame) {
      const handles = listHandles(camera.toView(selectedFrame));
      const grip = findResizeGrip(selectedFrame, handles, point, reach);
      if (grip || containsPoint(selectedFrame, point)) {
        return {frame: selectedFrame, grip: grip ?? MOVE_GRIP};
      }
    }
    // A zoomed page is panned by its other frames, as they may fill the view.
    const frame = camera.isZoomed ? null : findFrameAt(report.frames, point, reach / 2);
    return frame && {frame, grip: MOVE_GRIP};
  }

  function dragTo({frame, grip}: NonNullable<typeof target.current>, [x, y]: Point): FrameDrag {
    const [originX, originY] = origin.current;
    const delta: Point = [(x - originX) / camera.scale, (y - originY) / camera.scale];
    const result = dragBox(frame, grip, delta, {
      page: getPageBox(report),
      neighbors: report.frames.filter(other => other.id !== frame.id),
      snapDistance: SNAP_DISTANCE_DP / camera.scale,
    });
    return {...result, frameId: frame.id};
  }

  const pan = usePanGesture({
    runOnJS: true,
    minDistance: MIN_DRAG_DISTANCE_DP,
    averageTouches: true,
    onBegin: ({x, y}) => {
      origin.current = [x, y];
      hasMoved.current = false;
    },
    onActivate: ({numberOfPointers}) => {
      hasMoved.current = true;
      target.current = numberOfPointers === 1 ? findTarget(camera.toPage(origin.current)) : null;
      if (target.current) {
        editor.select(target.current.frame.id);
      }
    },
    onUpdate: ({x, y, changeX, changeY, numberOfPointers}) => {
      if (target.current && numberOfPointers === 1) {
        setDrag(dragTo(target.current, [x, y]));
      } else {
        target.current = null;
        setDrag(null);
        camera.panBy(changeX, changeY);
      }
    },
    onDeactivate: ({x, y, canceled}) => {
      if (target.current && !canceled) {
        editor.replaceFrame({...target.current.frame, ...dragTo(target.current, [x, y]).box});
      }
      target.current = null;
      setDrag(null);
    },
  });

  const pinch = usePinchGesture({
    runOnJS: true,
    onUpdate: ({scaleChange, focalX, focalY, numberOfPointers}) => {
      hasMoved.current = true;
      if (scaleChange > 0 && numberOfPointers > 1) {
        camera.zoomBy(scaleChange, [focalX, focalY]);
      }
    },
  });

  const tap = useTapGesture({
    runOnJS: true,
    maxDistance: MIN_DRAG_DISTANCE_DP,
    onActivate: ({x, y}) => {
      if (!hasMoved.current) {
        editor.select(findFrameAt(report.frames, camera.toPage([x, y]), reach / 2)?.id ?? null);
      }
    },
  });

  return {gestures: useSimultaneousGestures(pan, pinch, tap), drag};
}
