import type {CanvasKit} from 'canvaskit-wasm';
import initializeCanvasKit from 'canvaskit-wasm/bin/full/canvaskit';
import {getParts} from '../../src/engine/geometry/parts';
import type {Bounds, Position} from '../../src/model/geometry';
import {findTownFeatures, type TownLayer} from './sampleTown';

const LINE_WIDTH = 1 / 128;
const OUTLINE_WIDTH = 1 / 400;
const POINT_RADIUS = 1 / 64;

interface TownImage {
  /** Bottom first. */
  layers: TownLayer[];
  epsg: number;
  box: Bounds;
  /** Of the square image, in pixels. */
  size: number;
  background: string | null;
}

let pendingCanvasKit: Promise<CanvasKit> | undefined;

/** Returns a PNG of the sample town. */
export async function drawTown({
  layers,
  epsg,
  box,
  size,
  background,
}: TownImage): Promise<Uint8Array> {
  const kit = await (pendingCanvasKit ??= initializeCanvasKit());
  const [minX, minY, maxX, maxY] = box;
  const margin = (maxY - minY) * POINT_RADIUS;
  const searchBox: Bounds = [minX - margin, minY - margin, maxX + margin, maxY + margin];
  const featureLists = await Promise.all(
    layers.map(layer => findTownFeatures(layer, epsg, searchBox)),
  );
  const toPixel = ([x, y]: Position) => [
    ((x - minX) * size) / (maxX - minX),
    ((maxY - y) * size) / (maxY - minY),
  ];
  const formatPath = (path: Position[]) => `M${path.map(toPixel).join('L')}`;

  const surface = kit.MakeSurface(size, size)!;
  const canvas = surface.getCanvas();
  const paint = new kit.Paint();
  paint.setAntiAlias(true);
  canvas.clear(background ? kit.parseColorString(background) : kit.TRANSPARENT);
  layers.forEach(({fill, stroke}, index) => {
    const parts = featureLists[index].map(feature => getParts(feature.geometry));
    const paths = parts.flatMap(({lines, polygons}) => [...lines, ...polygons.flat()]);
    const path = kit.Path.MakeFromSVGString(paths.map(formatPath).join(''))!;
    path.setFillType(kit.FillType.EvenOdd);
    paint.setStrokeWidth(size * (fill ? OUTLINE_WIDTH : LINE_WIDTH));
    for (const [color, style] of [
      [fill, kit.PaintStyle.Fill],
      [stroke, kit.PaintStyle.Stroke],
    ] as const) {
      if (color) {
        paint.setColor(kit.parseColorString(color));
        paint.setStyle(style);
        canvas.drawPath(path, paint);
        for (const [x, y] of parts.flatMap(({points}) => points).map(toPixel)) {
          canvas.drawCircle(x, y, size * POINT_RADIUS, paint);
        }
      }
    }
    path.delete();
  });
  const image = surface.makeImageSnapshot();
  const bytes = image.encodeToBytes()!;
  image.delete();
  paint.delete();
  surface.dispose();
  return bytes;
}
