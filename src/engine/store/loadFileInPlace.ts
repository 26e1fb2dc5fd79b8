import type {ByteSource} from '../io/ByteSource';
import {CompactGeometryStore} from './CompactGeometryStore';
import type {GeometryStore} from './GeometryStore';
import {BYTES_PER_VERTEX} from './PackedGeometries';

/**
 * Loads `file` into the memory that an empty `store` then keeps its coordinates in, so that reading
 * the file only moves its vertices forward. Touching new memory would take as long as that reading.
 *
 * A range of the result is valid until the store's vertices reach it. A range that they have
 * already reached is read from the file again.
 */
export function loadFileInPlace(file: ByteSource, store: GeometryStore): ByteSource {
  if (!file.readCopy || store instanceof CompactGeometryStore) {
    return file;
  }
  const bytes = file.readCopy();
  const capacity = Math.floor(bytes.length / Float64Array.BYTES_PER_ELEMENT);
  store.coordinates = new Float64Array(bytes.buffer as ArrayBuffer, 0, capacity);
  return {
    name: file.name,
    size: file.size,
    readRange: (offset, length) =>
      offset < store.vertexCount * BYTES_PER_VERTEX
        ? file.readRange(offset, length)
        : bytes.subarray(offset, offset + length),
  };
}
