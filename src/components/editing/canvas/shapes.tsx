import {DashPathEffect, Path} from '@shopify/react-native-skia';
import {useDerivedValue, type DerivedValue} from 'react-native-reanimated';
import type {VertexPath} from '../../../model/editing/paths';
import type {Position} from '../../../model/geometry';
import type {ScreenGeometry} from '../../../model/viewport';
import {sketchColors} from '../../../theme/sketchColors';
import {toPathData, toPointPaths} from './screenPaths';

const STROKE_WIDTH = 2.25;
const CASING_WIDTH = 4.5;
const DASH_INTERVALS = [6, 5];
const POINT_DIAMETER = 13;

export type CameraGeometry = DerivedValue<ScreenGeometry>;

/** A line that shows on light maps, on imagery and on the mask. */
export function CasedStroke({data, isDashed}: {data: DerivedValue<string>; isDashed?: boolean}) {
  return (
    <>
      <Path
        path={data}
        style="stroke"
        strokeJoin="round"
        strokeWidth={CASING_WIDTH}
        color={sketchColors.casing}
      />
      <Path
        path={data}
        style="stroke"
        strokeJoin="round"
        strokeWidth={STROKE_WIDTH}
        color={sketchColors.stroke}
      >
        {isDashed && <DashPathEffect intervals={DASH_INTERVALS} />}
      </Path>
    </>
  );
}

interface DotsProps {
  geometry: CameraGeometry;
  /** In the map CRS. */
  positions: Position[];
  diameter?: number;
  ringWidth?: number;
  color?: string;
  ringColor?: string;
}

/** Ringed discs of a fixed size, such as vertex handles. */
export function Dots({
  geometry,
  positions,
  diameter = POINT_DIAMETER,
  ringWidth = 2.5,
  color = sketchColors.handle,
  ringColor = sketchColors.stroke,
}: DotsProps) {
  const data = useDerivedValue(() => toPathData(geometry.get(), toPointPaths(positions)));
  return (
    <>
      <Path path={data} style="stroke" strokeCap="round" strokeWidth={diameter} color={ringColor} />
      <Path
        path={data}
        style="stroke"
        strokeCap="round"
        strokeWidth={diameter - 2 * ringWidth}
        color={color}
      />
    </>
  );
}

interface ShapeProps {
  geometry: CameraGeometry;
  /** In the map CRS. */
  paths: VertexPath[];
}

export function AreaTint({geometry, paths}: ShapeProps) {
  const rings = paths.filter(path => path.kind === 'polygon');
  const data = useDerivedValue(() => toPathData(geometry.get(), rings));
  return <Path path={data} fillType="evenOdd" color={sketchColors.fill} />;
}

export function Outline({geometry, paths}: ShapeProps) {
  const data = useDerivedValue(() => toPathData(geometry.get(), paths));
  return <CasedStroke data={data} />;
}
