import {deserializeError, serializeError, type SerializedError} from '../../model/errors/AppError';
import type {MessageFromWorker, MessageToWorker} from '../../model/protocol/messages';
import {encodeBase64} from '../io/encodeBase64';
import type {EngineContext, FileAccess, Handler} from './EngineContext';
import {EngineWorkspace} from './EngineWorkspace';
import type {WorkerMessage} from './workerMessages';

const PROGRESS_INTERVAL_MS = 100;
/** Its base64 text is 1 MiB. */
export const MAX_CHUNK_BYTES = 768 * 1024;
/** One crosses the bridge while the app writes the other. More would delay the map's frames. */
const MAX_PENDING_CHUNK_COUNT = 2;

type ChunkCallback = (error: SerializedError | null) => void;
type PostMessage = (message: WorkerMessage, transfer?: ArrayBuffer[]) => void;

/** Answers the app's requests in one worker. */
export class RequestServer {
  readonly workspace: EngineWorkspace;
  private readonly handlersByName: Map<string, Handler>;
  /** By request id: what to call when the app has written each of its chunks, oldest first. */
  private readonly chunkCallbacks = new Map<number, ChunkCallback[]>();

  constructor(
    handlers: Handler[],
    private readonly files: FileAccess,
    private readonly postMessage: PostMessage,
  ) {
    this.workspace = new EngineWorkspace(files);
    this.handlersByName = new Map(handlers.map(handler => [handler.name, handler]));
  }

  receive(message: MessageToWorker): void {
    if (message.type === 'chunkWritten') {
      this.chunkCallbacks.get(message.id)?.shift()?.(message.error);
    } else {
      // A failed update is left uncaught: the page then replaces this worker.
      this.workspace.applyUpdate(message.update);
      this.answer(message.id, message.method, message.params);
    }
  }

  private async answer(id: number, method: string, params: unknown): Promise<void> {
    try {
      const handler = this.handlersByName.get(method);
      if (!handler) {
        throw new Error(`no engine handler: method=${method}`);
      }
      this.send({type: 'result', id, result: await handler.run(params, this.createContext(id))});
    } catch (error) {
      this.send({type: 'error', id, error: serializeError(error)});
    } finally {
      this.chunkCallbacks.delete(id);
    }
  }

  private createContext(id: number): EngineContext {
    let lastProgressTime = Date.now();
    return {
      ...this.files,
      workspace: this.workspace,
      reportProgress: fraction => {
        if (Date.now() - lastProgressTime >= PROGRESS_INTERVAL_MS) {
          lastProgressTime = Date.now();
          this.send({type: 'progress', id, fraction: Math.min(fraction, 1)});
        }
      },
      sendPart: part => this.send({type: 'part', id, part}),
      writeFile: (path, chunks) => this.writeFile(id, path, chunks),
      transferStore: (layerId, store) => {
        const buffers = store.getBuffers();
        this.postMessage({type: 'store', layerId, store, buffers}, buffers);
      },
    };
  }

  /** Prepares each chunk while the previous ones are being written. */
  private async writeFile(
    id: number,
    path: string,
    chunks: Iterable<Uint8Array> | AsyncIterable<Uint8Array>,
  ): Promise<number> {
    let size = 0;
    const pendingWrites: Promise<SerializedError | null>[] = [];
    const waitForWrites = async (remainingCount: number) => {
      while (pendingWrites.length > remainingCount) {
        const error = await pendingWrites.shift();
        if (error) {
          throw deserializeError(error);
        }
      }
    };
    for await (const chunk of chunks) {
      for (let offset = 0; offset < chunk.length; offset += MAX_CHUNK_BYTES) {
        const base64 = encodeBase64(chunk.subarray(offset, offset + MAX_CHUNK_BYTES));
        await waitForWrites(MAX_PENDING_CHUNK_COUNT - 1);
        pendingWrites.push(this.sendChunk(id, path, base64));
      }
      size += chunk.length;
    }
    if (size === 0) {
      pendingWrites.push(this.sendChunk(id, path, ''));
    }
    await waitForWrites(0);
    return size;
  }

  private sendChunk(id: number, path: string, base64: string): Promise<SerializedError | null> {
    return new Promise(resolve => {
      this.chunkCallbacks.set(id, [...(this.chunkCallbacks.get(id) ?? []), resolve]);
      this.send({type: 'chunk', id, path, base64});
    });
  }

  private send(message: MessageFromWorker): void {
    this.postMessage(JSON.stringify(message));
  }
}
