import type {VertexPath} from '../../../model/editing/paths';
import type {Position} from '../../../model/geometry';
import {sketchColors} from '../../../theme/sketchColors';
import {ContrastMask} from './ContrastMask';
import {DragRectangle, Guides, MovingShape, SnapMark, type Aim} from './followers';
import {LocationMark, type MapLocation} from './LocationMark';
import {AreaTint, Dots, Outline} from './shapes';
import type {ToolScene} from './ToolScene';

interface ToolOverlayProps {
  aim: Aim;
  scene: ToolScene;
  /** The features that the contrast mask leaves bright, or null while it is off. */
  unmaskedShapes: VertexPath[][] | null;
  problemPosition: Position | null;
  location: MapLocation | null;
}

/** Everything that the tools draw on the canvas, bottom first. */
export function ToolOverlay({
  aim,
  scene,
  unmaskedShapes,
  problemPosition,
  location,
}: ToolOverlayProps) {
  const {geometry, snapPosition} = aim;
  const {shape, outline = shape, handles, midpoints, selectedHandle} = scene;
  const {casing, stroke, problem} = sketchColors;
  return (
    <>
      {unmaskedShapes && (
        <ContrastMask geometry={geometry} shapes={[shape ?? [], ...unmaskedShapes]} />
      )}
      {location && <LocationMark geometry={geometry} {...location} />}
      {shape && <AreaTint geometry={geometry} paths={shape} />}
      {scene.guideOrigins && <Guides aim={aim} origins={scene.guideOrigins} />}
      {outline && <Outline geometry={geometry} paths={outline} />}
      {scene.moving && <MovingShape aim={aim} {...scene.moving} />}
      {scene.rectangleOrigin && <DragRectangle aim={aim} origin={scene.rectangleOrigin} />}
      {midpoints && (
        <Dots
          geometry={geometry}
          positions={midpoints}
          diameter={9}
          ringWidth={1.5}
          color={stroke}
          ringColor={casing}
        />
      )}
      {handles && <Dots geometry={geometry} positions={handles} />}
      {selectedHandle && (
        <Dots
          geometry={geometry}
          positions={[selectedHandle]}
          diameter={20}
          ringWidth={3}
          color={stroke}
          ringColor={casing}
        />
      )}
      {problemPosition && (
        <Dots
          geometry={geometry}
          positions={[problemPosition]}
          diameter={18}
          color={problem}
          ringColor={casing}
        />
      )}
      {snapPosition && <SnapMark geometry={geometry} position={snapPosition} />}
    </>
  );
}
