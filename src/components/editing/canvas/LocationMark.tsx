import {Circle} from '@shopify/react-native-skia';
import {useDerivedValue} from 'react-native-reanimated';
import {mapToScreen, type Point} from '../../../model/viewport';
import {sketchColors} from '../../../theme/sketchColors';
import {Dots, type CameraGeometry} from './shapes';

/** In the map CRS. */
export interface MapLocation {
  position: Point;
  accuracyRadius: number;
}

export function LocationMark({
  geometry,
  position,
  accuracyRadius,
}: MapLocation & {geometry: CameraGeometry}) {
  const center = useDerivedValue(() => {
    const [x, y] = mapToScreen(geometry.get(), position);
    return {x, y};
  });
  const radius = useDerivedValue(() => accuracyRadius / geometry.get().scale);
  return (
    <>
      <Circle c={center} r={radius} color={sketchColors.accuracy} />
      <Circle
        c={center}
        r={radius}
        color={sketchColors.location}
        style="stroke"
        strokeWidth={1}
        opacity={0.5}
      />
      <Dots
        geometry={geometry}
        positions={[position]}
        diameter={19}
        ringWidth={3}
        color={sketchColors.location}
        ringColor={sketchColors.casing}
      />
    </>
  );
}
