import {AppError} from '../errors/AppError';
import type {Position} from '../geometry';
import type {Crs} from '../projections/crs';
import {createTransformer} from '../projections/transform';
import type {Point} from '../viewport';
import type {VertexPath} from './paths';

/** Throws `positionOutsideProjection` instead of returning NaN, which JSON cannot store. */
export function convertPosition([x, y]: Position, from: Crs, to: Crs): Point {
  const point = createTransformer(from, to).transformPoint(x, y);
  const isBeyondPole = to.kind === 'geographic' && Math.abs(point[1]) > 90;
  if (!Number.isFinite(point[0] + point[1]) || isBeyondPole) {
    throw new AppError(
      'positionOutsideProjection',
      `position is outside the domain: x=${x}, y=${y}, from=${from.id}, to=${to.id}`,
      {projection: to.name},
    );
  }
  return point;
}

/** Converts paths for display. A vertex outside the domain of `to` becomes NaN. */
export function convertPaths(paths: VertexPath[], from: Crs, to: Crs): VertexPath[] {
  const {transformPoint} = createTransformer(from, to);
  return paths.map(({kind, vertices}) => ({
    kind,
    vertices: vertices.map(([x, y]) => transformPoint(x, y)),
  }));
}
