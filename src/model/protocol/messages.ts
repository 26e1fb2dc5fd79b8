import type {LoggedChange} from '../changes/change';
import type {SerializedError} from '../errors/AppError';
import type {Selection} from '../feature';
import type {Layer} from '../layer';
import type {MapProjection} from '../workspace';
import type {Lane} from './method';

/** What changed in the workspace since a worker's previous request. */
export interface WorkspaceUpdate {
  /** All layers, topmost first. */
  layerIds: string[];
  /** Layers that the worker must not take for the ones it knew under these ids. */
  addedLayerIds: string[];
  changedLayers: Layer[];
  mapProjection: MapProjection | null;
  changedSelection: Selection;
  changes: LoggedChange[];
}

export type MessageToWorker =
  | {type: 'request'; id: number; method: string; params: unknown; update: WorkspaceUpdate}
  | {type: 'chunkWritten'; id: number; error: SerializedError | null};

export type MessageFromWorker =
  | {type: 'result'; id: number; result: unknown}
  | {type: 'error'; id: number; error: SerializedError}
  | {type: 'progress'; id: number; fraction: number}
  | {type: 'part'; id: number; part: unknown}
  | {type: 'chunk'; id: number; path: string; base64: string};

const CHUNK_PREFIX = 'chunk ';

/** Returns JSON, except that a chunk's base64 follows on a line of its own and is never parsed. */
export function formatWorkerMessage(message: MessageFromWorker): string {
  if (message.type !== 'chunk') {
    return JSON.stringify(message);
  }
  const {base64, ...header} = message;
  return `${CHUNK_PREFIX}${JSON.stringify(header)}\n${base64}`;
}

export function parseWorkerMessage(payload: string): MessageFromWorker {
  if (!payload.startsWith(CHUNK_PREFIX)) {
    return JSON.parse(payload);
  }
  const headerEnd = payload.indexOf('\n');
  const header = JSON.parse(payload.slice(CHUNK_PREFIX.length, headerEnd));
  return {...header, base64: payload.slice(headerEnd + 1)};
}

/**
 * The page relays `<lane> <payload>` strings without parsing them. A payload is the text of a
 * message above or one of these words.
 */
export const PageSignal = {
  /** To the page: start the lane's worker ahead of its first request. */
  start: 'start',
  /** To the page: terminate the lane's worker. */
  stop: 'stop',
  /** From the page: the lane's worker failed and was terminated. */
  crashed: 'crashed',
} as const;

/** The page's first message. Anything sent to it earlier is lost. */
export const PAGE_READY = 'ready';

export function createEnvelope(lane: Lane, payload: string): string {
  return `${lane} ${payload}`;
}

export function parseEnvelope(envelope: string): {lane: Lane; payload: string} {
  const separatorIndex = envelope.indexOf(' ');
  return {
    lane: envelope.slice(0, separatorIndex) as Lane,
    payload: envelope.slice(separatorIndex + 1),
  };
}
