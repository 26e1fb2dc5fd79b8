import type {Bounds} from '../geometry';

/**
 * Affine transform from pixels to CRS coordinates, in GDAL's order. Pixel (0, 0) is the outer
 * corner of the top-left cell.
 */
export type GeoTransform = [
  originX: number,
  xPerColumn: number,
  xPerRow: number,
  originY: number,
  yPerColumn: number,
  yPerRow: number,
];

export interface RasterSize {
  width: number;
  height: number;
}

/** Ties a position in the image, in pixels, to a position in the layer CRS. */
export interface ControlPoint {
  column: number;
  row: number;
  x: number;
  y: number;
}

export function applyGeoTransform(
  transform: GeoTransform,
  column: number,
  row: number,
): [number, number] {
  const [originX, xPerColumn, xPerRow, originY, yPerColumn, yPerRow] = transform;
  return [
    originX + column * xPerColumn + row * xPerRow,
    originY + column * yPerColumn + row * yPerRow,
  ];
}

function getDeterminant([, xPerColumn, xPerRow, , yPerColumn, yPerRow]: GeoTransform): number {
  return xPerColumn * yPerRow - xPerRow * yPerColumn;
}

export function isInvertible(transform: GeoTransform): boolean {
  return transform.every(Number.isFinite) && getDeterminant(transform) !== 0;
}

/** Returns the transform from CRS coordinates to pixels. */
export function invertGeoTransform(transform: GeoTransform): GeoTransform {
  const [originX, xPerColumn, xPerRow, originY, yPerColumn, yPerRow] = transform;
  const determinant = getDeterminant(transform);
  return [
    (xPerRow * originY - yPerRow * originX) / determinant,
    yPerRow / determinant,
    -xPerRow / determinant,
    (yPerColumn * originX - xPerColumn * originY) / determinant,
    -yPerColumn / determinant,
    xPerColumn / determinant,
  ];
}

/** Converts a transform whose origin is the centre of the top-left cell. */
export function moveOriginToCorner(transform: GeoTransform): GeoTransform {
  const [, xPerColumn, xPerRow, , yPerColumn, yPerRow] = transform;
  const [originX, originY] = applyGeoTransform(transform, -0.5, -0.5);
  return [originX, xPerColumn, xPerRow, originY, yPerColumn, yPerRow];
}

/** Returns the lengths of a cell's two sides in CRS units. */
export function getCellSize(transform: GeoTransform): RasterSize {
  const [, xPerColumn, xPerRow, , yPerColumn, yPerRow] = transform;
  return {width: Math.hypot(xPerColumn, yPerColumn), height: Math.hypot(xPerRow, yPerRow)};
}

export function getRasterBounds(transform: GeoTransform, {width, height}: RasterSize): Bounds {
  const corners = [
    applyGeoTransform(transform, 0, 0),
    applyGeoTransform(transform, width, 0),
    applyGeoTransform(transform, width, height),
    applyGeoTransform(transform, 0, height),
  ];
  const xValues = corners.map(([x]) => x);
  const yValues = corners.map(([, y]) => y);
  return [Math.min(...xValues), Math.min(...yValues), Math.max(...xValues), Math.max(...yValues)];
}
