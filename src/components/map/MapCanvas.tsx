import {useMemo, useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {
  PixelRatio,
  StyleSheet,
  View,
  type LayoutChangeEvent,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import type {Bounds} from '../../model/geometry';
import type {Layer} from '../../model/layer';
import {fitBounds, type Size} from '../../model/viewport';
import type {MapProjection, MapView} from '../../model/workspace';
import {useStore} from '../../stores/context/useStore';
import type {GeometryOverlay} from '../../stores/map/createFrameSources';
import {mapViewStore} from '../../stores/map/mapViewStore';
import {selectionStore} from '../../stores/workspace/selectionStore';
import {workspaceStore} from '../../stores/workspace/workspaceStore';
import {theme} from '../../theme';
import {DeferredMount} from '../controls';
import {MapGestureArea} from './MapGestureArea';
import {MapPicture} from './MapPicture';
import {RenderStatus} from './RenderStatus';
import type {ScenePicture} from './skia/MapScene';
import {useCameraMotion} from './useCameraMotion';
import {useMapCamera, type MapCamera} from './useMapCamera';
import {useGestureOptions, type MapGestureHandlers} from './useMapGestures';
import {useMapScene} from './useMapScene';

/** Finer pixels cost memory and time, and are not visible. */
const MAX_PIXEL_RATIO = 3;

export interface MapCanvasProps extends MapGestureHandlers {
  /**
   * Topmost first; by default the workspace's. A preview passes edited copies of vector layers, or
   * a thematic layer that is not saved yet. Keep the array's identity while it is unchanged.
   */
  layers?: Layer[];
  overlays?: GeometryOverlay[];
  showSelection?: boolean;
  /** By default the workspace's. */
  projection?: MapProjection | null;
  /** Makes the caller own the view. Otherwise the canvas does, starting at `initialBounds`. */
  view?: MapView | null;
  /** In the map CRS. A new value zooms to it. The default is the view of the workspace's map. */
  initialBounds?: Bounds | null;
  /** Called a few times a second during a gesture, and once after it. */
  onViewChange?(view: MapView, isMoving: boolean): void;
  onSizeChange?(size: Size): void;
  /** A picture is valid until the next call. Null comes just before the last one is freed. */
  onPicture?(picture: ScenePicture | null): void;
  /** From `useMapCamera`, for children and views that move with the map. */
  camera?: MapCamera;
  /** Views under the layers, such as a base map. */
  underlay?: ReactNode;
  /** A bottom left corner of this size is left unpainted, for the logo of the underlay. */
  uncoveredCorner?: Size | null;
  /** Skia elements over the layers, in screen dp. They cannot read the app's React contexts. */
  children?: ReactNode;
  style?: StyleProp<ViewStyle>;
}

/** A live map that fills its parent. Gestures move it on the UI thread. */
export function MapCanvas(props: MapCanvasProps) {
  const {overlays, showSelection, initialBounds, onViewChange, onSizeChange} = props;
  const {t} = useTranslation('map');
  const layers = useStore(workspaceStore, state => props.layers ?? state.layers);
  const projection = useStore(workspaceStore, state => props.projection ?? state.mapProjection);
  const selection = useStore(selectionStore, state =>
    showSelection ? state.selection : undefined,
  );
  const [size, setSize] = useState<Size | null>(null);
  const [gesture, setGesture] = useState<{
    view: MapView;
    isMoving: boolean;
    boundsKey: string;
  } | null>(null);

  const boundsKey = String(initialBounds);
  const mainView = useStore(mapViewStore, state => (props.view === undefined ? state.view : null));
  const initialView = useMemo(
    () => (initialBounds && size && projection ? fitBounds(initialBounds, size, projection) : null),
    // eslint-disable-next-line react-hooks/exhaustive-deps -- Equal bounds must not reset the view.
    [boundsKey, size, projection],
  );
  const ownView =
    gesture?.boundsKey === boundsKey ? gesture.view : initialBounds ? initialView : mainView;
  const view = props.view === undefined ? ownView : props.view;
  const isMoving = gesture?.view === view && gesture.isMoving;

  const viewport = useMemo(() => {
    const pixelRatio = Math.min(MAX_PIXEL_RATIO, PixelRatio.get());
    return view && size && projection && {...view, ...size, projection, pixelRatio};
  }, [view, size, projection]);
  const scene = useMapScene({layers, selection, overlays}, viewport, isMoving, props.onPicture);

  const ownCamera = useMapCamera();
  const camera = props.camera ?? ownCamera;
  const motion = useCameraMotion(camera, {
    view,
    size,
    projection,
    onViewChange(newView, isStillMoving) {
      setGesture({view: newView, isMoving: isStillMoving, boundsKey});
      onViewChange?.(newView, isStillMoving);
    },
  });
  const gestureOptions = useGestureOptions(props);

  function handleLayout({nativeEvent: {layout}}: LayoutChangeEvent): void {
    const {width, height} = layout;
    // A hidden section has no size; its map keeps the last one.
    if (width > 0 && height > 0 && (width !== size?.width || height !== size?.height)) {
      setSize({width, height});
      onSizeChange?.({width, height});
    }
  }

  return (
    <View style={[styles.container, props.style]} onLayout={handleLayout}>
      {props.underlay}
      <View
        accessible
        role="img"
        aria-label={t('canvas')}
        aria-busy={!scene.isComplete}
        style={styles.fill}
      >
        {size && (
          <DeferredMount>
            <MapPicture
              camera={camera}
              shown={scene.shown}
              height={size.height}
              uncoveredCorner={props.uncoveredCorner}
            >
              {props.children}
            </MapPicture>
            <DeferredMount>
              <MapGestureArea
                camera={camera}
                motion={motion}
                projection={projection}
                options={gestureOptions}
              />
            </DeferredMount>
          </DeferredMount>
        )}
      </View>
      <RenderStatus layers={layers} scene={scene} />
    </View>
  );
}

const styles = StyleSheet.create({
  container: {flex: 1, overflow: 'hidden', backgroundColor: theme.colors.mapBackground},
  fill: {flex: 1},
});
