import {AppError, deserializeError, serializeError} from '../model/errors/AppError';
import {PageSignal, parseWorkerMessage, type MessageToWorker} from '../model/protocol/messages';
import type {Lane} from '../model/protocol/method';
import {toStorageError} from '../model/errors/storageError';
import type {FileSystem} from '../services/fileSystem';
import {WorkerSync, type EngineState} from './WorkerSync';

const SHARED_LANES: Lane[] = ['view', 'raster'];
/** These lanes keep nothing between requests, so an idle worker only holds memory. */
const TRANSIENT_LANES: Lane[] = ['open', 'import', 'job'];
const IDLE_TIMEOUT_MS = 20_000;

export interface Request {
  id: number;
  method: string;
  params: unknown;
  onProgress?: (fraction: number) => void;
  onPart?(part: unknown): void;
  resolve(result: unknown): void;
  reject(error: AppError): void;
}

export interface LaneHost {
  files: FileSystem;
  isPageReady(): boolean;
  post(lane: Lane, payload: string): void;
  getState(): EngineState;
}

/** The requests of one lane and the state of its worker. */
export class LaneClient {
  private queue: Request[] = [];
  private readonly running = new Map<number, Request>();
  private sync = new WorkerSync();
  private fileWrite: Promise<void> = Promise.resolve();
  private idleTimer: ReturnType<typeof setTimeout> | undefined;

  constructor(private readonly lane: Lane, private readonly host: LaneHost) {}

  enqueue(request: Request): void {
    this.queue.push(request);
    this.dispatch();
  }

  dispatch(): void {
    clearTimeout(this.idleTimer);
    while (
      this.queue.length > 0 &&
      this.host.isPageReady() &&
      (this.isShared() || !this.running.size)
    ) {
      const request = this.queue.shift() as Request;
      const {id, method, params} = request;
      this.running.set(id, request);
      const update = this.sync.createUpdate(this.host.getState());
      this.send({type: 'request', id, method, params, update});
    }
    if (TRANSIENT_LANES.includes(this.lane) && this.running.size + this.queue.length === 0) {
      this.idleTimer = setTimeout(() => this.stopWorker(), IDLE_TIMEOUT_MS);
    }
  }

  cancel(request: Request, error: AppError): void {
    this.queue = this.queue.filter(queued => queued !== request);
    if (this.running.delete(request.id) && !this.isShared()) {
      this.stopWorker();
    }
    this.rejectAfterWrite(request, error);
    this.dispatch();
  }

  /** Rejects every request and discards the worker. */
  reset(error: AppError): void {
    clearTimeout(this.idleTimer);
    this.queue.splice(0).forEach(request => request.reject(error));
    this.failRunning(error);
  }

  invalidateLayer(layerId: string): void {
    this.sync.invalidateLayer(layerId);
  }

  stopIfIdle(): void {
    if (this.running.size + this.queue.length === 0) {
      this.stopWorker();
    }
  }

  receive(payload: string): void {
    if (payload === PageSignal.crashed) {
      this.failRunning(new AppError('engineStopped', `engine worker failed: lane=${this.lane}`));
      this.dispatch();
      return;
    }
    const message = parseWorkerMessage(payload);
    const request = this.running.get(message.id);
    if (!request) {
      return;
    }
    if (message.type === 'progress') {
      request.onProgress?.(message.fraction);
    } else if (message.type === 'part') {
      request.onPart?.(message.part);
    } else if (message.type === 'chunk') {
      const {id, path, base64} = message;
      this.fileWrite = this.fileWrite.then(() => this.writeChunk(id, path, base64));
    } else {
      this.running.delete(message.id);
      if (message.type === 'result') {
        request.resolve(message.result);
      } else {
        this.rejectAfterWrite(request, deserializeError(message.error));
      }
      this.dispatch();
    }
  }

  private isShared(): boolean {
    return SHARED_LANES.includes(this.lane);
  }

  private async writeChunk(id: number, path: string, base64: string): Promise<void> {
    const error = await this.host.files.appendBase64(path, base64).then(
      () => null,
      cause => serializeError(toStorageError(cause)),
    );
    if (this.running.has(id)) {
      this.send({type: 'chunkWritten', id, error});
    }
  }

  /** The caller may delete the request's files as soon as it is rejected. */
  private rejectAfterWrite(request: Request, error: AppError): void {
    this.fileWrite.then(() => request.reject(error));
  }

  private failRunning(error: AppError): void {
    this.running.forEach(request => this.rejectAfterWrite(request, error));
    this.running.clear();
    this.stopWorker();
  }

  private stopWorker(): void {
    this.sync = new WorkerSync();
    this.host.post(this.lane, PageSignal.stop);
  }

  private send(message: MessageToWorker): void {
    this.host.post(this.lane, JSON.stringify(message));
  }
}
