import {useMemo} from 'react';
import {
  useDerivedValue,
  useSharedValue,
  type DerivedValue,
  type SharedValue,
} from 'react-native-reanimated';
import type {ScreenGeometry} from '../../model/viewport';
import type {MapView} from '../../model/workspace';

/** Where a map is on the UI thread, frame by frame. Only `MapCanvas` writes to it. */
export interface MapCamera {
  /** Pass its value to `mapToScreen` or `screenToMap`, in a worklet or on the app thread. */
  geometry: DerivedValue<ScreenGeometry>;
  view: SharedValue<MapView>;
  layout: SharedValue<Omit<ScreenGeometry, keyof MapView>>;
}

/** Creates the camera of a `MapCanvas`, for whatever must move with that map. */
export function useMapCamera(): MapCamera {
  const view = useSharedValue<MapView>({centerX: 0, centerY: 0, scale: 1});
  const layout = useSharedValue({width: 0, height: 0, projection: {aspect: 1}});
  const geometry = useDerivedValue(() => ({...view.get(), ...layout.get()}));
  return useMemo(() => ({geometry, view, layout}), [geometry, view, layout]);
}
