import {Rect} from '@shopify/react-native-skia';
import {useDerivedValue, type DerivedValue, type SharedValue} from 'react-native-reanimated';
import type {VertexPath} from '../../../model/editing/paths';
import type {Position} from '../../../model/geometry';
import {SNAP_RADIUS_DP} from '../../../model/protocol/editing';
import {mapToScreen, type Point, type ScreenGeometry} from '../../../model/viewport';
import {sketchColors} from '../../../theme/sketchColors';
import {toPathData} from './screenPaths';
import {AreaTint, CasedStroke, Dots, Outline, type CameraGeometry} from './shapes';

// These follow the crosshair or the finger on the UI thread. Positions are in the map CRS.

const SNAP_MARK_SIZE = 10;

export interface Aim {
  geometry: CameraGeometry;
  /** The finger during a drag, which then stands in for the crosshair. */
  dragPosition: SharedValue<Point | null>;
  /** The last answer of the engine, which may lag behind the map. */
  snapPosition: Point | null;
}

function isInSnapRadius(geometry: ScreenGeometry, first: Position, second: Position): boolean {
  'worklet';
  const [firstX, firstY] = mapToScreen(geometry, first);
  const [secondX, secondY] = mapToScreen(geometry, second);
  return Math.hypot(firstX - secondX, firstY - secondY) <= SNAP_RADIUS_DP;
}

/** Where the next vertex would be. */
function useTarget({geometry, dragPosition, snapPosition}: Aim): DerivedValue<Point> {
  return useDerivedValue(() => {
    const camera = geometry.get();
    const aimed: Point = dragPosition.get() ?? [camera.centerX, camera.centerY];
    return snapPosition && isInSnapRadius(camera, snapPosition, aimed) ? snapPosition : aimed;
  });
}

/** Dashed lines from each of `origins` to the target. */
export function Guides({aim, origins}: {aim: Aim; origins: Position[]}) {
  const {geometry} = aim;
  const target = useTarget(aim);
  const data = useDerivedValue(() =>
    toPathData(
      geometry.get(),
      origins.map(origin => ({kind: 'line', vertices: [target.get(), origin]})),
    ),
  );
  return <CasedStroke data={data} isDashed />;
}

export function SnapMark({geometry, position}: {geometry: CameraGeometry; position: Point}) {
  const rect = useDerivedValue(() => {
    const [x, y] = mapToScreen(geometry.get(), position);
    const size = SNAP_MARK_SIZE;
    return {x: x - size / 2, y: y - size / 2, width: size, height: size};
  });
  return (
    <>
      <Rect rect={rect} color={sketchColors.casing} style="stroke" strokeWidth={3} />
      <Rect rect={rect} color={sketchColors.snap} />
    </>
  );
}

/** Draws `paths` shifted so that `anchor` is on the target. */
export function MovingShape({
  aim,
  anchor,
  paths,
}: {
  aim: Aim;
  anchor: Position;
  paths: VertexPath[];
}) {
  const {geometry} = aim;
  const target = useTarget(aim);
  const shiftedGeometry = useDerivedValue(() => {
    const camera = geometry.get();
    const [x, y] = target.get();
    return {
      ...camera,
      centerX: camera.centerX - x + anchor[0],
      centerY: camera.centerY - y + anchor[1],
    };
  });
  const points = paths.filter(path => path.kind === 'point').flatMap(path => path.vertices);
  return (
    <>
      <AreaTint geometry={shiftedGeometry} paths={paths} />
      <Outline geometry={shiftedGeometry} paths={paths} />
      <Dots geometry={shiftedGeometry} positions={points} />
    </>
  );
}

export function listRectangleCorners([fromX, fromY]: Position, [toX, toY]: Position): Position[] {
  'worklet';
  return [
    [fromX, fromY],
    [toX, fromY],
    [toX, toY],
    [fromX, toY],
  ];
}

/** The rectangle between `origin` and the finger. */
export function DragRectangle({
  aim: {geometry, dragPosition},
  origin,
}: {
  aim: Aim;
  origin: Position;
}) {
  const data = useDerivedValue(() => {
    const vertices = listRectangleCorners(origin, dragPosition.get() ?? origin);
    return toPathData(geometry.get(), [{kind: 'polygon', vertices}]);
  });
  return <CasedStroke data={data} isDashed />;
}
