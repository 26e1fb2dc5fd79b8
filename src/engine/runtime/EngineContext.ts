import type {Method} from '../../model/protocol/method';
import type {StoredFile} from '../../model/source';
import type {ByteSource} from '../io/ByteSource';
import type {GeometryStore} from '../store/GeometryStore';
import type {EngineWorkspace} from './EngineWorkspace';

export interface FileAccess {
  openFile(file: StoredFile): ByteSource;
  /** Loads a whole file of the engine directory. */
  openAsset(name: string): ByteSource;
  /** Loads a whole small file of the data directory whose size is not known. */
  loadFile(path: string): ByteSource;
}

/** What a handler gets for one request. */
export interface EngineContext extends FileAccess {
  workspace: EngineWorkspace;
  /** Takes 0 to 1. It is throttled, so it may be called for every feature. */
  reportProgress(fraction: number): void;
  /** Sends a part of the result ahead of the rest, so that the app can start on it. */
  sendPart(part: unknown): void;
  /**
   * Has the app append the chunks to `path`, whose directory must exist, waiting for each write.
   * Resolves to the number of bytes written.
   */
  writeFile(
    path: string,
    chunks: Iterable<Uint8Array> | AsyncIterable<Uint8Array>,
  ): Promise<number>;
  /** Moves the store to the view worker; it is unusable here afterwards. */
  transferStore(layerId: string, store: GeometryStore): void;
}

export interface Handler {
  name: string;
  run(params: unknown, context: EngineContext): unknown;
}

/** Pairs a method of the protocol with its implementation. */
export function handle<Params, Result>(
  method: Method<Params, Result>,
  run: (params: Params, context: EngineContext) => Result | Promise<Result>,
): Handler {
  return {name: method.name, run};
}
