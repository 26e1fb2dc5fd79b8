import {BYTES_PER_MEGABYTE} from '../../model/limits';
import {CompactGeometryStore} from './CompactGeometryStore';
import {GeometryStore} from './GeometryStore';
import {BYTES_PER_VERTEX} from './PackedGeometries';

/** Several workers may each hold a store of the layer. */
const MAX_EXACT_LAYER_BYTES = 160 * BYTES_PER_MEGABYTE;

/** Returns an empty store that suits a layer whose files take `byteCount` bytes. */
export type StoreFactory = (byteCount: number) => GeometryStore;

/** For a worker that does not draw. Of a large layer it keeps only what a search needs. */
export function createSearchStore(byteCount: number): GeometryStore {
  return byteCount <= MAX_EXACT_LAYER_BYTES ? new GeometryStore() : new CompactGeometryStore(false);
}

export function createGeometryStore(byteCount: number): GeometryStore {
  if (byteCount <= MAX_EXACT_LAYER_BYTES) {
    return new GeometryStore();
  }
  const store = new CompactGeometryStore();
  // Capacity that is never written takes no memory, whereas growing would leave a copy behind.
  store.reserveVertices(Math.ceil(byteCount / BYTES_PER_VERTEX));
  return store;
}

/** Rebuilds a store that was posted from another worker, which drops its prototype. */
export function reviveGeometryStore(clone: GeometryStore): GeometryStore {
  const isCompact = 'readExactGeometry' in clone;
  return Object.assign(isCompact ? new CompactGeometryStore() : new GeometryStore(), clone);
}
