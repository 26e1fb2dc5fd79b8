import {AppError} from '../../model/errors/AppError';
import type {Geometry} from '../../model/geometry';
import {BYTES_PER_MEGABYTE} from '../../model/limits';
import {MAX_PYTHON_MEMORY_BYTES} from '../../model/scripts/script';
import {countVertices} from '../geometry/parts';

export const MAX_PAGE_VERTEX_COUNT = 500_000;
/** A list of two floats in Pyodide. */
const MIN_PYTHON_BYTES_PER_VERTEX = 64;

type GeometryEntry = [featureId: number, geometry: Geometry | null];

/** Lists the leading features that fit in `MAX_PAGE_VERTEX_COUNT`. Python asks for others singly. */
export function listPageGeometries(
  features: Iterable<{id: number; geometry: Geometry | null}>,
): GeometryEntry[] {
  const entries: GeometryEntry[] = [];
  let vertexCount = 0;
  for (const {id, geometry} of features) {
    vertexCount += geometry ? countVertices(geometry) : 0;
    if (vertexCount > MAX_PAGE_VERTEX_COUNT) {
      break;
    }
    entries.push([id, geometry]);
  }
  return entries;
}

export function assertFitsInPython(geometry: Geometry | null): void {
  const vertexCount = geometry ? countVertices(geometry) : 0;
  if (vertexCount * MIN_PYTHON_BYTES_PER_VERTEX > MAX_PYTHON_MEMORY_BYTES) {
    throw new AppError(
      'scriptOutOfMemory',
      `A geometry does not fit in Python's memory: vertexCount=${vertexCount}`,
      {megabytes: MAX_PYTHON_MEMORY_BYTES / BYTES_PER_MEGABYTE},
    );
  }
}
