import type {GeometryStore} from '../store/GeometryStore';

/** The page's first message to a worker. */
export interface WorkerSetup {
  type: 'setup';
  pageUrl: string;
}

/** Geometry on its way from one worker, through the page, to the view worker. */
export interface StoreTransfer {
  type: 'store';
  layerId: string;
  store: GeometryStore;
  buffers: ArrayBuffer[];
}

/** Bytes for the app to append to a file. The page encodes them, so the worker makes no garbage. */
export interface ChunkTransfer {
  type: 'chunk';
  id: number;
  path: string;
  bytes: Uint8Array;
}

/** A string is the JSON of a message from or to the app. */
export type WorkerMessage = string | WorkerSetup | StoreTransfer | ChunkTransfer;
