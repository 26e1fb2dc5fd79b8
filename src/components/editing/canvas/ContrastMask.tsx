import {Fill, Group, Path} from '@shopify/react-native-skia';
import {useDerivedValue} from 'react-native-reanimated';
import type {VertexPath} from '../../../model/editing/paths';
import {sketchColors} from '../../../theme/sketchColors';
import {toPathData} from './screenPaths';
import type {CameraGeometry} from './shapes';

const LINE_CLEARANCE_DP = 16;

interface ContrastMaskProps {
  geometry: CameraGeometry;
  /** What stays bright, in the map CRS. Each group is filled by the even-odd rule. */
  shapes: VertexPath[][];
}

function Opening({geometry, paths}: {geometry: CameraGeometry; paths: VertexPath[]}) {
  const rings = paths.filter(path => path.kind === 'polygon');
  const lines = paths.filter(path => path.kind !== 'polygon');
  const ringData = useDerivedValue(() => toPathData(geometry.get(), rings));
  const lineData = useDerivedValue(() => toPathData(geometry.get(), lines));
  return (
    <>
      <Path path={ringData} fillType="evenOdd" blendMode="clear" />
      <Path
        path={lineData}
        style="stroke"
        strokeCap="round"
        strokeJoin="round"
        strokeWidth={LINE_CLEARANCE_DP}
        blendMode="clear"
      />
    </>
  );
}

/** Darkens the map around `shapes`. */
export function ContrastMask({geometry, shapes}: ContrastMaskProps) {
  return (
    <Group layer>
      <Fill color={sketchColors.mask} />
      {shapes.map((paths, index) => (
        <Opening key={index} geometry={geometry} paths={paths} />
      ))}
    </Group>
  );
}
