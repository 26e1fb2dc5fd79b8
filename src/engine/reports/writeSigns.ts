import svgpath from 'svgpath';
import {CIRCLE_GRAPHIC} from '../../model/basicSigns';
import {MARKER_STRIDE, PATH_UNITS_PER_DP} from '../../model/displayList';
import type {MarkerItem, PathPattern} from '../../model/displayList';
import type {Bounds} from '../../model/geometry';
import {getSignScale, resolveSignPaint} from '../../model/symbols';
import type {SignColors, SignGraphic, SignShape} from '../../model/symbols';
import type {Size} from '../../model/viewport';
import {writeElement, type Definitions} from './markup';

const TILE_DECIMAL_COUNT = 3;

function writeShapes(shapes: SignShape[], colors: SignColors): string {
  return shapes
    .map(shape =>
      writeElement('path', {
        d: shape.path,
        fill: resolveSignPaint(shape.fill, colors) ?? 'none',
        'fill-rule': shape.fillRule ?? null,
        stroke: resolveSignPaint(shape.stroke, colors),
        'stroke-width': shape.strokeWidth,
      }),
    )
    .join('');
}

export function writeMarkers(
  definitions: Definitions,
  item: MarkerItem,
  graphic: SignGraphic = CIRCLE_GRAPHIC,
): string {
  const [anchorX, anchorY] = graphic.anchor;
  const href = definitions.add(
    'g',
    {transform: `scale(${getSignScale(graphic, item.size)}) translate(${-anchorX} ${-anchorY})`},
    writeShapes(graphic.shapes, item),
  );
  const markers: string[] = [];
  for (let offset = 0; offset < item.placements.length; offset += MARKER_STRIDE) {
    const [x, y, angle] = item.placements.slice(offset, offset + MARKER_STRIDE);
    markers.push(writeElement('use', {href, transform: `translate(${x} ${y}) rotate(${angle})`}));
  }
  return markers.join('');
}

/** Returns the part of the box `size` that the path covers, in dp. Curves count as all of it. */
function getCoveredBounds(pathData: string, {width, height}: Size): Bounds {
  let [minX, minY, maxX, maxY] = [width, height, 0, 0];
  if (/[acqst]/i.test(pathData)) {
    return [0, 0, width, height];
  }
  // Each callback gets the start of its segment; the appended one ends the last segment.
  svgpath(`${pathData}z`).iterate((_segment, index, startX, startY) => {
    if (index > 0) {
      const [x, y] = [startX / PATH_UNITS_PER_DP, startY / PATH_UNITS_PER_DP];
      [minX, minY] = [Math.min(minX, x), Math.min(minY, y)];
      [maxX, maxY] = [Math.max(maxX, x), Math.max(maxY, y)];
    }
  });
  return [Math.max(0, minX), Math.max(0, minY), Math.min(width, maxX), Math.min(height, maxY)];
}

/** Returns where the tiles that cover `min` to `max` start along one axis. */
function listTileStarts(min: number, max: number, origin: number, step: number): number[] {
  const first = origin + Math.floor((min - origin) / step) * step;
  return Array.from({length: Math.ceil((max - first) / step)}, (_, index) => first + index * step);
}

/** Repeats the tile under a clip, since a web view prints an SVG `<pattern>` as a coarse image. */
export function writePattern(
  definitions: Definitions,
  paths: string[],
  {color, originX, originY}: PathPattern,
  tile: SignGraphic,
  size: Size,
): string {
  const pathData = paths.join('');
  const [minX, minY, maxX, maxY] = getCoveredBounds(pathData, size);
  const columnStarts = listTileStarts(minX, maxX, originX % tile.width, tile.width);
  const rowShapes = tile.shapes.map(shape => ({
    ...shape,
    path: columnStarts
      .map(x => svgpath(shape.path).abs().translate(x, 0).round(TILE_DECIMAL_COUNT).toString())
      .join(''),
  }));
  const href = definitions.add('g', {}, writeShapes(rowShapes, {color, outlineColor: null}));
  const rows = listTileStarts(minY, maxY, originY % tile.height, tile.height).map(y =>
    writeElement('use', {href, y}),
  );
  const clip = definitions.addClip(
    writeElement('path', {d: pathData, transform: `scale(${1 / PATH_UNITS_PER_DP})`}),
  );
  return writeElement('g', {'clip-path': clip}, rows.join(''));
}
