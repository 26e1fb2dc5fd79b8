import {applyGeoTransform, isInvertible} from './geoTransform';
import type {ControlPoint, GeoTransform} from './geoTransform';

export const MIN_CONTROL_POINT_COUNT = 2;

/** Below this share of its largest possible value, a determinant means collinear points. */
const COLLINEARITY_TOLERANCE = 1e-9;

type Axis = keyof ControlPoint;

function getMean(points: ControlPoint[], axis: Axis): number {
  return points.reduce((sum, point) => sum + point[axis], 0) / points.length;
}

function getCovariance(points: ControlPoint[], first: Axis, second: Axis): number {
  const firstMean = getMean(points, first);
  const secondMean = getMean(points, second);
  return points.reduce(
    (sum, point) => sum + (point[first] - firstMean) * (point[second] - secondMean),
    0,
  );
}

/** Completes the linear part of a transform so that it maps centroid to centroid. */
function addOrigin(
  points: ControlPoint[],
  [xPerColumn, xPerRow, yPerColumn, yPerRow]: number[],
): GeoTransform | null {
  const column = getMean(points, 'column');
  const row = getMean(points, 'row');
  const transform: GeoTransform = [
    getMean(points, 'x') - column * xPerColumn - row * xPerRow,
    xPerColumn,
    xPerRow,
    getMean(points, 'y') - column * yPerColumn - row * yPerRow,
    yPerColumn,
    yPerRow,
  ];
  return isInvertible(transform) ? transform : null;
}

function areCollinear(points: ControlPoint[], first: Axis, second: Axis): boolean {
  const variances = getCovariance(points, first, first) * getCovariance(points, second, second);
  const determinant = variances - getCovariance(points, first, second) ** 2;
  return determinant <= COLLINEARITY_TOLERANCE * variances;
}

/** Fits an affine transform by least squares. Returns null for collinear points. */
function fitAffineTransform(points: ControlPoint[]): GeoTransform | null {
  if (areCollinear(points, 'column', 'row') || areCollinear(points, 'x', 'y')) {
    return null;
  }
  const columnVariance = getCovariance(points, 'column', 'column');
  const rowVariance = getCovariance(points, 'row', 'row');
  const covariance = getCovariance(points, 'column', 'row');
  const determinant = columnVariance * rowVariance - covariance ** 2;
  const solveAxis = (axis: Axis) => {
    const byColumn = getCovariance(points, 'column', axis);
    const byRow = getCovariance(points, 'row', axis);
    return [
      (byColumn * rowVariance - byRow * covariance) / determinant,
      (byRow * columnVariance - byColumn * covariance) / determinant,
    ];
  };
  return addOrigin(points, [...solveAxis('x'), ...solveAxis('y')]);
}

/**
 * Fits scale, rotation and translation. `xScale` is the ground length of a unit of x relative to
 * a unit of y: the cosine of the latitude for a geographic CRS.
 */
function fitSimilarityTransform(points: ControlPoint[], xScale = 1): GeoTransform | null {
  const variance = getCovariance(points, 'column', 'column') + getCovariance(points, 'row', 'row');
  // Rows grow downwards and y upwards, hence the reflection.
  const cosine =
    (xScale * getCovariance(points, 'column', 'x') - getCovariance(points, 'row', 'y')) / variance;
  const sine =
    (xScale * getCovariance(points, 'row', 'x') + getCovariance(points, 'column', 'y')) / variance;
  return addOrigin(points, [cosine / xScale, sine / xScale, sine, -cosine]);
}

/** Fits the control points of a file as GDAL does: two points give a north-up image. */
export function fitFileControlPoints(points: ControlPoint[]): GeoTransform | null {
  if (points.length !== MIN_CONTROL_POINT_COUNT) {
    return fitAffineTransform(points);
  }
  const [first, second] = points;
  const xPerColumn = (second.x - first.x) / (second.column - first.column);
  const yPerRow = (second.y - first.y) / (second.row - first.row);
  return addOrigin(points, [xPerColumn, 0, 0, yPerRow]);
}

/** Fits the user's control points: two keep the image's shape, and more give an affine fit. */
export function fitPlacement(points: ControlPoint[], isGeographic: boolean): GeoTransform | null {
  if (points.length !== MIN_CONTROL_POINT_COUNT) {
    return fitAffineTransform(points);
  }
  const xScale = isGeographic ? Math.cos((getMean(points, 'y') * Math.PI) / 180) : 1;
  return fitSimilarityTransform(points, xScale);
}

/** Returns the distance in pixels between a point and the position that the transform gives it. */
export function getResidual(inverseTransform: GeoTransform, point: ControlPoint): number {
  const [column, row] = applyGeoTransform(inverseTransform, point.x, point.y);
  return Math.hypot(column - point.column, row - point.row);
}
