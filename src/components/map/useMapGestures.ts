import {useCallback, useEffect, useMemo, useRef} from 'react';
import {
  useLongPressGesture,
  usePanGesture,
  usePinchGesture,
  useSimultaneousGestures,
  useTapGesture,
  type ComposedGesture,
} from 'react-native-gesture-handler';
import {useSharedValue, type SharedValue} from 'react-native-reanimated';
import {scheduleOnRN} from 'react-native-worklets';
import {
  panView,
  screenToMap,
  zoomView,
  type Point,
  type ScaleLimits,
  type ScreenGeometry,
} from '../../model/viewport';
import type {CameraMotion} from './useCameraMotion';
import type {MapCamera} from './useMapCamera';

const MIN_DRAG_DISTANCE_DP = 8;
const MAX_DOUBLE_TAP_DISTANCE_DP = 30;
const LONG_PRESS_MS = 500;
const MAX_DOUBLE_TAP_DELAY_MS = 300;
const DOUBLE_TAP_ZOOM = 2;
const ZOOM_DURATION_MS = 240;
const MIN_FLING_DP_PER_SECOND = 250;
const MAX_FLING_DP_PER_SECOND = 2500;
/** A finger that has rested this long does not fling, whatever velocity it last had. */
const MAX_FLING_REST_MS = 100;
const FLING_DURATION_MS = 650;
/** A cubic ease-out starts at three times its mean speed, which must be the finger's. */
const FLING_SECONDS_AT_FINGER_SPEED = FLING_DURATION_MS / 1000 / 3;

export interface MapTouch {
  /** In the map CRS. */
  position: Point;
  /** In dp from the top left of the map. */
  screenPoint: Point;
  /** Map units per dp, for tolerances. */
  scale: number;
}

/** Takes one-finger drags from the map. Two fingers still pan and zoom it. */
export interface MapDragTool {
  /** A worklet that gets the point where the finger went down. Without it, every drag is taken. */
  shouldStart?(screenPoint: Point, geometry: ScreenGeometry): boolean;
  /** Gets the finger's map position on the UI thread, and null after the drag. */
  position?: SharedValue<Point | null>;
  onStart?(touch: MapTouch): void;
  /** Called for every frame: do not set React state from each call. */
  onMove?(touch: MapTouch): void;
  onEnd(touch: MapTouch, isCancelled: boolean): void;
}

export interface MapGestureHandlers {
  onTap?(touch: MapTouch): void;
  onLongPress?(touch: MapTouch): void;
  dragTool?: MapDragTool;
  /** False reports each tap at once, for a tool that takes taps in quick succession. */
  isDoubleTapEnabled?: boolean;
}

type TouchKind = 'tap' | 'longPress' | 'dragStart' | 'dragMove' | 'dragEnd' | 'dragCancel';

function dispatchTouch(
  {onTap, onLongPress, dragTool}: MapGestureHandlers,
  kind: TouchKind,
  touch: MapTouch,
): void {
  if (kind === 'dragEnd' || kind === 'dragCancel') {
    dragTool?.onEnd(touch, kind === 'dragCancel');
  } else {
    const handlers = {
      tap: onTap,
      longPress: onLongPress,
      dragStart: dragTool?.onStart,
      dragMove: dragTool?.onMove,
    };
    handlers[kind]?.(touch);
  }
}

/** What the gestures need of their handlers. */
export interface GestureOptions {
  dispatch(kind: TouchKind, touch: MapTouch): void;
  hasDragTool: boolean;
  shouldStart: MapDragTool['shouldStart'];
  dragPosition: MapDragTool['position'];
  isDoubleTapEnabled: boolean;
}

/** The result keeps its identity when only a callback of the app thread changes. */
export function useGestureOptions(handlers: MapGestureHandlers): GestureOptions {
  const latestHandlers = useRef(handlers);
  useEffect(() => {
    latestHandlers.current = handlers;
  });
  const dispatch = useCallback(
    (kind: TouchKind, touch: MapTouch) => dispatchTouch(latestHandlers.current, kind, touch),
    [],
  );
  const {dragTool, isDoubleTapEnabled = true} = handlers;
  const hasDragTool = dragTool !== undefined;
  const {shouldStart, position: dragPosition} = dragTool ?? {};
  return useMemo(
    () => ({dispatch, hasDragTool, shouldStart, dragPosition, isDoubleTapEnabled}),
    [dispatch, hasDragTool, shouldStart, dragPosition, isDoubleTapEnabled],
  );
}

/** Pan with inertia, pinch, double tap, tap and long press, all recognized on the UI thread. */
export function useMapGestures(
  {view, layout}: MapCamera,
  {grab, move, glide, settle}: CameraMotion,
  scaleLimits: ScaleLimits,
  {dispatch, hasDragTool, shouldStart, dragPosition, isDoubleTapEnabled}: GestureOptions,
): ComposedGesture {
  const touchOrigin = useSharedValue<Point>([0, 0]);
  const lastMoveTime = useSharedValue(0);
  const panMode = useSharedValue<'idle' | 'map' | 'tool'>('idle');
  /** These describe the current touch. The gestures run together, and rule each other out so. */
  const hasDragged = useSharedValue(false);
  const hasPinched = useSharedValue(false);

  const getGeometry = (): ScreenGeometry => {
    'worklet';
    return {...view.get(), ...layout.get()};
  };

  const emitTouch = (kind: TouchKind, screenPoint: Point) => {
    'worklet';
    const geometry = getGeometry();
    const position = screenToMap(geometry, screenPoint);
    dragPosition?.set(kind === 'dragStart' || kind === 'dragMove' ? position : null);
    scheduleOnRN(dispatch, kind, {position, screenPoint, scale: geometry.scale});
  };

  const pan = usePanGesture({
    minDistance: MIN_DRAG_DISTANCE_DP,
    averageTouches: true,
    onBegin: event => {
      'worklet';
      grab();
      settle();
      hasDragged.set(false);
      hasPinched.set(false);
      touchOrigin.set([event.x, event.y]);
    },
    onActivate: event => {
      'worklet';
      const isTaken =
        hasDragTool &&
        event.numberOfPointers === 1 &&
        (!shouldStart || shouldStart(touchOrigin.get(), getGeometry()));
      hasDragged.set(true);
      panMode.set(isTaken ? 'tool' : 'map');
      if (isTaken) {
        emitTouch('dragStart', touchOrigin.get());
      }
    },
    onUpdate: event => {
      'worklet';
      if (panMode.get() === 'tool' && event.numberOfPointers > 1) {
        emitTouch('dragCancel', [event.x, event.y]);
        panMode.set('map');
      } else if (panMode.get() === 'tool') {
        emitTouch('dragMove', [event.x, event.y]);
      } else {
        lastMoveTime.set(event.changeX || event.changeY ? Date.now() : lastMoveTime.get());
        move(panView(getGeometry(), event.changeX, event.changeY));
      }
    },
    onDeactivate: event => {
      'worklet';
      const hasRested = Date.now() - lastMoveTime.get() > MAX_FLING_REST_MS;
      const speed = hasRested ? 0 : Math.hypot(event.velocityX, event.velocityY);
      if (panMode.get() === 'tool') {
        emitTouch(event.canceled ? 'dragCancel' : 'dragEnd', [event.x, event.y]);
      } else if (speed >= MIN_FLING_DP_PER_SECOND && !hasPinched.get() && !event.canceled) {
        const seconds =
          FLING_SECONDS_AT_FINGER_SPEED * Math.min(1, MAX_FLING_DP_PER_SECOND / speed);
        glide(
          panView(getGeometry(), event.velocityX * seconds, event.velocityY * seconds),
          FLING_DURATION_MS,
        );
      } else {
        settle();
      }
      panMode.set('idle');
    },
  });

  const pinch = usePinchGesture({
    onUpdate: event => {
      'worklet';
      hasPinched.set(true);
      if (event.scaleChange > 0 && event.numberOfPointers > 1) {
        move(zoomView(getGeometry(), event.scaleChange, [event.focalX, event.focalY], scaleLimits));
      }
    },
    onDeactivate: () => {
      'worklet';
      if (panMode.get() === 'idle') {
        settle();
      }
    },
  });

  const isStationary = () => {
    'worklet';
    return !hasDragged.get() && !hasPinched.get();
  };

  const doubleTap = useTapGesture({
    numberOfTaps: 2,
    maxDelay: MAX_DOUBLE_TAP_DELAY_MS,
    maxDistance: MAX_DOUBLE_TAP_DISTANCE_DP,
    onActivate: event => {
      'worklet';
      if (isDoubleTapEnabled && isStationary()) {
        glide(
          zoomView(getGeometry(), DOUBLE_TAP_ZOOM, [event.x, event.y], scaleLimits),
          ZOOM_DURATION_MS,
        );
      }
    },
  });

  const tap = useTapGesture({
    maxDuration: LONG_PRESS_MS,
    maxDistance: MIN_DRAG_DISTANCE_DP,
    requireToFail: isDoubleTapEnabled ? [doubleTap] : [],
    onActivate: event => {
      'worklet';
      if (isStationary()) {
        emitTouch('tap', [event.x, event.y]);
      }
    },
  });

  const longPress = useLongPressGesture({
    minDuration: LONG_PRESS_MS,
    onActivate: event => {
      'worklet';
      if (isStationary()) {
        emitTouch('longPress', [event.x, event.y]);
      }
    },
  });

  return useSimultaneousGestures(pan, pinch, doubleTap, tap, longPress);
}
