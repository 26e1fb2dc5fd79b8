import {useEffect, useMemo, useState} from 'react';
import {StyleSheet} from 'react-native';
import Animated, {useAnimatedStyle} from 'react-native-reanimated';
import {matchBaseMapCamera} from '../../model/online/baseMapCamera';
import {getScreenTransform, type Size} from '../../model/viewport';
import type {MapProjection, MapView} from '../../model/workspace';
import type {BaseMapComponent} from '../../services/views';
import {useAppContext, useStore} from '../../stores/context/useStore';
import {mapViewStore} from '../../stores/map/mapViewStore';
import {baseMapStore} from '../../stores/online/baseMapStore';
import {workspaceStore} from '../../stores/workspace/workspaceStore';
import type {MapCamera} from '../map/useMapCamera';
import {useBaseMapState} from './useBaseMapState';

/** Google reports no errors, so a map that has not loaded by then counts as unavailable. */
const LOAD_TIMEOUT_MS = 10_000;
/** Longer than the interval between the views of a gesture. */
const CAMERA_DEBOUNCE_MS = 300;

interface FollowingMapProps {
  BaseMap: BaseMapComponent;
  camera: MapCamera;
  view: MapView;
  size: Size;
  projection: MapProjection;
}

/** The SDK lags behind a gesture, so its view is transformed and its camera is set afterwards. */
function FollowingMap({BaseMap, camera: {geometry}, view, size, projection}: FollowingMapProps) {
  const {mapType, status, setStatus} = useStore(baseMapStore, state => state);
  const [settledView, setSettledView] = useState(view);

  useEffect(() => {
    const timer = setTimeout(() => setSettledView(view), CAMERA_DEBOUNCE_MS);
    return () => clearTimeout(timer);
  }, [view]);

  useEffect(() => {
    setStatus('loading');
    return () => setStatus('hidden');
  }, [setStatus]);

  useEffect(() => {
    const timer =
      status === 'loading' ? setTimeout(() => setStatus('slow'), LOAD_TIMEOUT_MS) : undefined;
    return () => clearTimeout(timer);
  }, [status, setStatus]);

  const match = useMemo(
    () => matchBaseMapCamera({...settledView, ...size, projection}),
    [settledView, size, projection],
  );
  const settledGeometry = {...settledView, ...size, projection: {aspect: projection.aspect}};
  const motionStyle = useAnimatedStyle(() => {
    const {scale, translateX, translateY} = getScreenTransform(settledGeometry, geometry.get());
    return {transform: [{translateX}, {translateY}, {scale}]};
  });

  return typeof match === 'string' ? null : (
    <Animated.View
      aria-hidden
      style={[styles.map, size, motionStyle, status === 'slow' && styles.hidden]}
    >
      <BaseMap
        camera={match}
        mapType={mapType}
        style={styles.fill}
        onLoad={() => setStatus('loaded')}
      />
    </Animated.View>
  );
}

/** The base map under the layers of the workspace's map. It positions itself absolutely. */
export function BaseMapUnderlay({camera}: {camera: MapCamera}) {
  const {BaseMap} = useAppContext().services;
  const state = useBaseMapState();
  const attempt = useStore(baseMapStore, all => all.attempt);
  const projection = useStore(workspaceStore, all => all.mapProjection);
  const view = useStore(mapViewStore, all => all.view);
  const size = useStore(mapViewStore, all => all.size);
  // A slow map stays mounted, so that it appears when it does load.
  const isMounted = state === 'shown' || state === 'slow';
  return isMounted && BaseMap && view && size && projection ? (
    <FollowingMap
      key={attempt}
      BaseMap={BaseMap}
      camera={camera}
      view={view}
      size={size}
      projection={projection}
    />
  ) : null;
}

const styles = StyleSheet.create({
  map: {position: 'absolute', left: 0, top: 0, transformOrigin: 'top left', pointerEvents: 'none'},
  fill: {flex: 1},
  hidden: {opacity: 0},
});
