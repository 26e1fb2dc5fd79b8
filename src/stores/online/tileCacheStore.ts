import {MAX_TILE_CACHE_BYTES} from '../../model/limits';
import {SharedRequests} from '../../online/SharedRequests';
import {TileCache} from '../../online/TileCache';
import {defineAppStore} from '../context';

interface TileCacheState {
  cache: TileCache;
  /** By cache key. */
  downloads: SharedRequests<void>;
  /** Null until `cache.load()` has resolved. */
  byteCount: number | null;
}

export const tileCacheStore = defineAppStore<TileCacheState>(({services}, set) => ({
  cache: new TileCache(services.files, MAX_TILE_CACHE_BYTES, byteCount => set({byteCount})),
  downloads: new SharedRequests(),
  byteCount: null,
}));
