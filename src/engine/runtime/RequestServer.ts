import {serializeError} from '../../model/errors/AppError';
import {
  formatWorkerMessage,
  type MessageFromWorker,
  type MessageToWorker,
} from '../../model/protocol/messages';
import type {EngineContext, FileAccess, Handler} from './EngineContext';
import {EngineWorkspace} from './EngineWorkspace';
import {FileWriter} from './FileWriter';
import type {WorkerMessage} from './workerMessages';

const PROGRESS_INTERVAL_MS = 100;

type PostMessage = (message: WorkerMessage, transfer?: ArrayBuffer[]) => void;

/** Answers the app's requests in one worker. */
export class RequestServer {
  readonly workspace: EngineWorkspace;
  private readonly handlersByName: Map<string, Handler>;
  private readonly writersByRequestId = new Map<number, FileWriter>();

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
      this.writersByRequestId.get(message.id)?.acknowledgeChunk(message.error);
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
      this.writersByRequestId.delete(id);
    }
  }

  private createContext(id: number): EngineContext {
    let lastProgressTime = Date.now();
    const writer = new FileWriter((path, bytes) =>
      this.postMessage({type: 'chunk', id, path, bytes}, [bytes.buffer as ArrayBuffer]),
    );
    this.writersByRequestId.set(id, writer);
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
      writeFile: (path, chunks) => writer.writeFile(path, chunks),
      transferStore: (layerId, store) => {
        const buffers = store.getBuffers();
        this.postMessage({type: 'store', layerId, store, buffers}, buffers);
      },
    };
  }

  private send(message: MessageFromWorker): void {
    this.postMessage(formatWorkerMessage(message));
  }
}
