import type {Bounds} from '../../../model/geometry';
import type {Crs} from '../../../model/projections/crs';
import {createTransformer} from '../../../model/projections/transform';
import {screenToMap, type Point, type Viewport} from '../../../model/viewport';
import type {PixelWindow} from '../readWindow';

/** The app decodes an image in one task, so a frame for the screen comes in bands of this size. */
export const SCREEN_BAND_PIXEL_COUNT = 200_000;
/** The largest error of interpolation within a cell, in output pixels. */
const MAX_ERROR_PIXELS = 0.125;
const INITIAL_CELL_PIXELS = 64;
const MIN_CELL_PIXELS = 2;
/** Centre and edge midpoints, as fractions of a cell. */
const TEST_FRACTIONS = [
  [0.5, 0.5],
  [0.5, 0],
  [0, 0.5],
  [1, 0.5],
  [0.5, 1],
];

/** A square of output pixels within which the mapping is interpolated. */
export interface WarpCell {
  left: number;
  top: number;
  size: number;
  /** Source positions of the top-left, top-right, bottom-left and bottom-right corners. */
  corners: [Point, Point, Point, Point];
}

/** Maps the pixels of a viewport to a source space whose Y grows downward. */
export interface WarpMesh {
  /** Only the cells that reach into `sourceBounds`. */
  cells: WarpCell[];
  /** The output pixels that the cells cover. */
  window: PixelWindow;
  /** The part of the source that is visible. */
  sourceBounds: Bounds;
  /** Source units for one output pixel: the median over the cells. */
  sourceScale: number;
}

export interface WarpSource {
  crs: Crs;
  /** Converts a position in `crs` to the source space, such as the pixels of an image. */
  toSource(x: number, y: number): Point;
  /** In the source space. Nothing is drawn outside. */
  bounds: Bounds;
}

type Mapping = (x: number, y: number) => Point;

function getDistance(first: Point, second: Point): number {
  return Math.hypot(first[0] - second[0], first[1] - second[1]);
}

function getCellScale({corners: [topLeft, topRight, bottomLeft], size}: WarpCell): number {
  return Math.min(getDistance(topLeft, topRight), getDistance(topLeft, bottomLeft)) / size;
}

/** `u` and `v` are fractions of the cell, from its top left. */
function interpolateCell({corners}: WarpCell, u: number, v: number): Point {
  const [topLeft, topRight, bottomLeft, bottomRight] = corners;
  const mixAxis = (axis: number) =>
    (topLeft[axis] * (1 - u) + topRight[axis] * u) * (1 - v) +
    (bottomLeft[axis] * (1 - u) + bottomRight[axis] * u) * v;
  return [mixAxis(0), mixAxis(1)];
}

/** Returns NaN when a part of the cell is outside the domain of the mapping. */
function measureError(cell: WarpCell, mapping: Mapping): number {
  const {left, top, size} = cell;
  return Math.max(
    ...TEST_FRACTIONS.map(([u, v]) =>
      getDistance(interpolateCell(cell, u, v), mapping(left + u * size, top + v * size)),
    ),
  );
}

/** Returns the source bounds of the part of a cell that is left of `right` and above `bottom`. */
export function getCellBounds(cell: WarpCell, right = Infinity, bottom = Infinity): Bounds {
  const u = Math.min(1, Math.max(0, right - cell.left) / cell.size);
  const v = Math.min(1, Math.max(0, bottom - cell.top) / cell.size);
  const corners = [
    cell.corners[0],
    interpolateCell(cell, u, 0),
    interpolateCell(cell, 0, v),
    interpolateCell(cell, u, v),
  ];
  const xValues = corners.map(([x]) => x);
  const yValues = corners.map(([, y]) => y);
  return [Math.min(...xValues), Math.min(...yValues), Math.max(...xValues), Math.max(...yValues)];
}

export function areApart(first: Bounds, second: Bounds, margin: number): boolean {
  return (
    first[0] - margin > second[2] ||
    first[2] + margin < second[0] ||
    first[1] - margin > second[3] ||
    first[3] + margin < second[1]
  );
}

function collectCells(
  left: number,
  top: number,
  size: number,
  mapping: Mapping,
  bounds: Bounds,
  cells: WarpCell[],
): void {
  const corners: WarpCell['corners'] = [
    mapping(left, top),
    mapping(left + size, top),
    mapping(left, top + size),
    mapping(left + size, top + size),
  ];
  const cell = {left, top, size, corners};
  if (corners.every(([x]) => Number.isNaN(x))) {
    return;
  }
  const error = measureError(cell, mapping);
  if (areApart(getCellBounds(cell), bounds, 2 * error)) {
    return;
  }
  const half = size / 2;
  if (error <= MAX_ERROR_PIXELS * getCellScale(cell)) {
    cells.push(cell);
  } else if (size > MIN_CELL_PIXELS) {
    for (const [x, y] of [
      [left, top],
      [left + half, top],
      [left, top + half],
      [left + half, top + half],
    ]) {
      collectCells(x, y, half, mapping, bounds, cells);
    }
  } else {
    // At a discontinuity, such as the antimeridian, each pixel is mapped by itself.
    for (let index = 0; index < size * size; index++) {
      const [x, y] = [left + (index % size), top + Math.floor(index / size)];
      const center = mapping(x + 0.5, y + 0.5);
      if (!Number.isNaN(center[0])) {
        cells.push({left: x, top: y, size: 1, corners: [center, center, center, center]});
      }
    }
  }
}

function mergeAndClipBounds(boxes: Bounds[], clip: Bounds): Bounds {
  const getMin = (index: number) => boxes.reduce((min, box) => Math.min(min, box[index]), Infinity);
  const getMax = (index: number) =>
    boxes.reduce((max, box) => Math.max(max, box[index]), -Infinity);
  return [
    Math.max(clip[0], getMin(0)),
    Math.max(clip[1], getMin(1)),
    Math.min(clip[2], getMax(2)),
    Math.min(clip[3], getMax(3)),
  ];
}

function getMedianScale(cells: WarpCell[]): number {
  const largestSize = cells.reduce((max, {size}) => Math.max(max, size), 0);
  const scales = Float64Array.from(
    cells.filter(({size}) => size === largestSize),
    getCellScale,
  ).sort();
  return scales[scales.length >> 1];
}

function createMesh(cells: WarpCell[], outputClip: Bounds, sourceClip: Bounds): WarpMesh | null {
  const [left, top, right, bottom] = mergeAndClipBounds(
    cells.map(cell => [cell.left, cell.top, cell.left + cell.size, cell.top + cell.size]),
    outputClip,
  );
  const sourceBounds = mergeAndClipBounds(
    cells.map(cell => getCellBounds(cell, outputClip[2], outputClip[3])),
    sourceClip,
  );
  if (
    !(
      left < right &&
      top < bottom &&
      sourceBounds[0] < sourceBounds[2] &&
      sourceBounds[1] < sourceBounds[3]
    )
  ) {
    return null;
  }
  return {
    cells,
    window: {left, top, width: right - left, height: bottom - top},
    sourceBounds,
    sourceScale: getMedianScale(cells),
  };
}

/** Splits a mesh into bands of whole rows, of about `maxPixelCount` pixels each, topmost first. */
export function splitMesh(mesh: WarpMesh, maxPixelCount: number): WarpMesh[] {
  const {left, top, width, height} = mesh.window;
  const bandHeight = Math.ceil(maxPixelCount / width / INITIAL_CELL_PIXELS) * INITIAL_CELL_PIXELS;
  if (bandHeight >= height) {
    return [mesh];
  }
  const bands: WarpMesh[] = [];
  for (let row = top - (top % INITIAL_CELL_PIXELS); row < top + height; row += bandHeight) {
    const cells = mesh.cells.filter(cell => cell.top >= row && cell.top < row + bandHeight);
    const band = createMesh(cells, [left, top, left + width, top + height], mesh.sourceBounds);
    if (band) {
      bands.push(band);
    }
  }
  return bands;
}

/** Divides a viewport until interpolation is exact enough. Null when the source is not visible. */
export function createWarpMesh(viewport: Viewport, source: WarpSource): WarpMesh | null {
  const {pixelRatio} = viewport;
  const transformer = createTransformer(viewport.projection.crs, source.crs);
  const mapToSource: Mapping = (x, y) =>
    source.toSource(
      ...transformer.transformPoint(...screenToMap(viewport, [x / pixelRatio, y / pixelRatio])),
    );
  const width = Math.round(viewport.width * pixelRatio);
  const height = Math.round(viewport.height * pixelRatio);
  const cells: WarpCell[] = [];
  for (let top = 0; top < height; top += INITIAL_CELL_PIXELS) {
    for (let left = 0; left < width; left += INITIAL_CELL_PIXELS) {
      collectCells(left, top, INITIAL_CELL_PIXELS, mapToSource, source.bounds, cells);
    }
  }
  return createMesh(cells, [0, 0, width, height], source.bounds);
}
