import {Skia, type SkPicture} from '@shopify/react-native-skia';
import {useEffect, useMemo, useRef, useState} from 'react';
import {useSharedValue, type SharedValue} from 'react-native-reanimated';
import type {SerializedError} from '../../model/errors/AppError';
import type {ScreenGeometry, Viewport} from '../../model/viewport';
import {useStore, useWorkspaceContext} from '../../stores/context/useStore';
import {
  createFrameSources,
  createLabelMemory,
  type MapContent,
} from '../../stores/map/createFrameSources';
import {signStore} from '../../stores/map/signStore';
import {onlineStatusStore} from '../../stores/online/onlineStatusStore';
import {graphics} from './graphics';
import {recordScene} from './skia/drawSheets';
import {MapScene, type ScenePicture} from './skia/MapScene';

/** The UI thread may still draw a picture for a moment after it has been replaced. */
const PICTURE_DISPOSAL_DELAY_MS = 1000;

/** A picture in dp of `geometry`. They change together, so they share one value. */
export interface ShownPicture {
  picture: SkPicture;
  geometry: ScreenGeometry;
}

export interface SceneState {
  shown: SharedValue<ShownPicture>;
  isComplete: boolean;
  /** By the id of the layer whose features or labels could not be drawn. */
  errors: Record<string, SerializedError>;
  retry(): void;
}

function createEmptyPicture(): ShownPicture {
  const recorder = Skia.PictureRecorder();
  recorder.beginRecording(Skia.XYWHRect(0, 0, 1, 1));
  const geometry = {centerX: 0, centerY: 0, scale: 1, width: 1, height: 1, projection: {aspect: 1}};
  return {picture: recorder.finishRecordingAsPicture(), geometry};
}

/** Keeps a picture of `content` current. A new picture causes no React render. */
export function useMapScene(
  {layers, selection, overlays}: MapContent,
  viewport: Viewport | null,
  isMoving: boolean,
  onPicture?: (picture: ScenePicture | null) => void,
): SceneState {
  const context = useWorkspaceContext();
  const catalogs = useStore(signStore, state => state.catalogs);
  const onlineAttempts = useStore(onlineStatusStore, state => state.attemptsByLayerId);
  const emptyPicture = useMemo(createEmptyPicture, []);
  const shown = useSharedValue(emptyPicture);
  const [labelMemory] = useState(createLabelMemory);
  const [scene, setScene] = useState<MapScene | null>(null);
  const [sceneGeneration, setSceneGeneration] = useState(0);
  const [isComplete, setComplete] = useState(false);
  const [errors, setErrors] = useState<SceneState['errors']>({});
  const latestOnPicture = useRef(onPicture);
  useEffect(() => {
    latestOnPicture.current = onPicture;
  });

  const hasViewport = viewport !== null;
  useEffect(() => {
    let currentPicture: SkPicture | null = null;
    function replacePicture(next: ShownPicture | null): void {
      const previousPicture = currentPicture;
      currentPicture = next?.picture ?? null;
      shown.set(next ?? emptyPicture);
      setTimeout(() => previousPicture?.dispose(), PICTURE_DISPOSAL_DELAY_MS);
    }
    const newScene = new MapScene(graphics, {
      onError: context.reportError,
      onPicture(picture) {
        const {projection, ...geometry} = picture.viewport;
        replacePicture({
          picture: recordScene(Skia, picture),
          geometry: {...geometry, projection: {aspect: projection.aspect}},
        });
        const newErrors = {...labelMemory.errorsByLayerId, ...picture.errorsBySourceId};
        setErrors(previous =>
          JSON.stringify(previous) === JSON.stringify(newErrors) ? previous : newErrors,
        );
        setComplete(picture.isComplete);
        latestOnPicture.current?.(picture);
      },
    });
    const unsubscribe = context.engine.subscribeToRestart(() => newScene.retry());
    setScene(newScene);
    return () => {
      unsubscribe();
      latestOnPicture.current?.(null);
      newScene.dispose();
      replacePicture(null);
    };
  }, [context, emptyPicture, labelMemory, shown, hasViewport, sceneGeneration]);

  useEffect(() => {
    if (scene && viewport) {
      scene.update(
        createFrameSources(context, {layers, selection, overlays}, labelMemory),
        viewport,
        isMoving,
      );
      setComplete(scene.isComplete());
    }
  }, [
    scene,
    context,
    layers,
    selection,
    overlays,
    catalogs,
    onlineAttempts,
    labelMemory,
    viewport,
    isMoving,
  ]);

  return {
    shown,
    isComplete: isComplete || !hasViewport,
    errors: hasViewport ? errors : {},
    retry: () => setSceneGeneration(generation => generation + 1),
  };
}
