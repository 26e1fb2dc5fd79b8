import {useCallback, useEffect, useLayoutEffect, useMemo, useRef} from 'react';
import {
  cancelAnimation,
  Easing,
  ReduceMotion,
  useAnimatedReaction,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import {scheduleOnRN} from 'react-native-worklets';
import {mapToScreen, type Size} from '../../model/viewport';
import type {MapProjection, MapView} from '../../model/workspace';
import type {MapCamera} from './useMapCamera';

/** A moving view is reported to React no more often than both of these allow. */
const MIN_REPORT_INTERVAL_MS = 200;
const MIN_FRAMES_PER_REPORT = 8;
/** A finger that rests this long has its view reported, since the user is reading coordinates. */
const REST_MS = 300;
const TRANSITION_MS = 280;
/** A new view within this many screens and this zoom factor is animated to. */
const MAX_ANIMATED_SCREENS = 1.5;
const MAX_ANIMATED_ZOOM = 6;
const EASE_OUT = Easing.out(Easing.cubic);

/** Worklets with which gestures move a camera. */
export interface CameraMotion {
  /** Stops any animation where it is. */
  grab(): void;
  move(view: MapView): void;
  /** Animates to `view` and then settles. */
  glide(view: MapView, durationMs: number): void;
  /** Reports the view as final, if it has moved. */
  settle(): void;
}

interface MotionOptions {
  view: MapView | null;
  size: Size | null;
  projection: MapProjection | null;
  onViewChange(view: MapView, isMoving: boolean): void;
}

/** Keeps a camera and the `view` of React in step, whichever of them changes. */
export function useCameraMotion(camera: MapCamera, options: MotionOptions): CameraMotion {
  const {view, size, projection} = options;
  const {view: cameraView, layout} = camera;
  const isMoving = useSharedValue(false);
  const lastReport = useSharedValue({time: 0, frameCount: 0});
  const restTimer = useSharedValue(0);
  const reportedViews = useRef(new WeakSet<MapView>());
  const shownProjection = useRef<MapProjection | null>(null);
  const onViewChange = useRef(options.onViewChange);
  useEffect(() => {
    onViewChange.current = options.onViewChange;
  });

  const report = useCallback(({centerX, centerY, scale}: MapView, isStillMoving: boolean) => {
    const reportedView = {centerX, centerY, scale};
    reportedViews.current.add(reportedView);
    onViewChange.current(reportedView, isStillMoving);
  }, []);

  useLayoutEffect(() => {
    if (size && projection) {
      layout.set({...size, projection: {aspect: projection.aspect}});
    }
  }, [layout, size, projection]);

  useLayoutEffect(() => {
    if (!view || reportedViews.current.has(view)) {
      return;
    }
    const {centerX, centerY, scale} = view;
    const isAnimated = shownProjection.current === projection && isNearby(camera, view);
    shownProjection.current = projection;
    isMoving.set(false);
    const target = {centerX, centerY, scale};
    cameraView.set(
      isAnimated ? withTiming(target, {duration: TRANSITION_MS, easing: EASE_OUT}) : target,
    );
  }, [camera, cameraView, isMoving, view, projection]);

  useAnimatedReaction(
    () => cameraView.get(),
    currentView => {
      if (isMoving.get()) {
        const {time, frameCount} = lastReport.get();
        const isDue =
          frameCount >= MIN_FRAMES_PER_REPORT && Date.now() - time >= MIN_REPORT_INTERVAL_MS;
        lastReport.set(
          isDue ? {time: Date.now(), frameCount: 0} : {time, frameCount: frameCount + 1},
        );
        if (isDue) {
          scheduleOnRN(report, currentView, true);
        }
      }
    },
  );

  return useMemo(
    (): CameraMotion => ({
      settle: () => {
        'worklet';
        if (isMoving.get()) {
          isMoving.set(false);
          scheduleOnRN(report, cameraView.get(), false);
        }
      },
      grab: () => {
        'worklet';
        if (isMoving.get()) {
          cancelAnimation(cameraView);
        }
      },
      move: nextView => {
        'worklet';
        isMoving.set(true);
        cameraView.set(nextView);
        // Setting a value cancels its animation, so this ends only after the last move.
        restTimer.set(0);
        restTimer.set(
          withTiming(1, {duration: REST_MS, reduceMotion: ReduceMotion.Never}, isFinished => {
            if (isFinished && isMoving.get()) {
              scheduleOnRN(report, cameraView.get(), true);
            }
          }),
        );
      },
      glide: (nextView, durationMs) => {
        'worklet';
        isMoving.set(true);
        cameraView.set(
          withTiming({...nextView}, {duration: durationMs, easing: EASE_OUT}, isFinished => {
            if (isFinished) {
              isMoving.set(false);
              scheduleOnRN(report, nextView, false);
            }
          }),
        );
      },
    }),
    [cameraView, isMoving, report, restTimer],
  );
}

function isNearby(camera: MapCamera, view: MapView): boolean {
  const geometry = camera.geometry.get();
  const zoom = Math.max(view.scale / geometry.scale, geometry.scale / view.scale);
  const [x, y] = mapToScreen(geometry, [view.centerX, view.centerY]);
  const distance = Math.hypot(x - geometry.width / 2, y - geometry.height / 2);
  return zoom <= MAX_ANIMATED_ZOOM && distance <= MAX_ANIMATED_SCREENS * geometry.height;
}
