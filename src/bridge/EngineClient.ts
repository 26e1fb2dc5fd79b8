import {AppError, createCancellation} from '../model/errors/AppError';
import {createEnvelope, PAGE_READY, PageSignal, parseEnvelope} from '../model/protocol/messages';
import type {Lane, Method} from '../model/protocol/method';
import type {FileSystem} from '../services/fileSystem';
import type {WebViewHandle} from '../services/views';
import {installEngine} from './installEngine';
import {LaneClient, type LaneHost, type Request} from './LaneClient';
import type {EngineState} from './WorkerSync';

export interface CallOptions {
  /** Aborting rejects the call with code `cancelled`. */
  signal?: AbortSignal;
  onProgress?: (fraction: number) => void;
  /** Gets what the handler passes to `sendPart`, whose type the method documents. */
  onPart?(part: unknown): void;
}

export interface Engine {
  call<Params, Result>(
    method: Method<Params, Result>,
    params: Params,
    options?: CallOptions,
  ): Promise<Result>;
  /** Calls `listener` when requests can succeed again after a failure of the engine. */
  subscribeToRestart(listener: () => void): () => void;
}

/** WebKit's process keeps about 1.5 MB for each workspace whose workers have been stopped. */
export const MAX_WORKSPACES_PER_WEBKIT_PAGE = 10;

const EMPTY_STATE: EngineState = {layers: [], mapProjection: null, selection: {}, changeLog: []};

/** The app's end of the bridge. Calls wait until the page is ready. */
export class EngineClient implements Engine {
  private page: WebViewHandle | null = null;
  private isPageReady = false;
  private hasStopped = false;
  private lastRequestId = 0;
  private closedWorkspaceCount = 0;
  private replacePage: (() => void) | null = null;
  private installation: Promise<string> | null = null;
  private getState = () => EMPTY_STATE;
  private readonly lanes = new Map<Lane, LaneClient>();
  private readonly pendingCalls = new Set<Promise<unknown>>();
  private readonly restartListeners = new Set<() => void>();
  private readonly laneHost: LaneHost;

  constructor(private readonly files: FileSystem) {
    this.laneHost = {
      files,
      isPageReady: () => this.isPageReady,
      post: (lane, payload) => this.post(lane, payload),
      getState: () => this.getState(),
    };
  }

  /** Resolves to the directory of the engine's files, which is installed on first use. */
  getDirectory(): Promise<string> {
    this.installation ??= installEngine(this.files).catch(error => {
      this.installation = null;
      throw error;
    });
    return this.installation;
  }

  /** Resolves to the address of an engine asset, such as a page for a WebView. */
  async getAssetUrl(name: string): Promise<string> {
    return this.files.getUrl(`${await this.getDirectory()}/${name}`);
  }

  call<Params, Result>(
    method: Method<Params, Result>,
    params: Params,
    {signal, onProgress, onPart}: CallOptions = {},
  ): Promise<Result> {
    if (signal?.aborted) {
      return Promise.reject(createCancellation());
    }
    const lane = this.getLane(method.lane);
    let request: Request;
    const cancel = () => lane.cancel(request, createCancellation());
    const call = new Promise<unknown>((resolve, reject) => {
      request = {
        id: ++this.lastRequestId,
        method: method.name,
        params,
        onProgress,
        onPart,
        resolve,
        reject,
      };
      signal?.addEventListener('abort', cancel);
      lane.enqueue(request);
    }).finally(() => {
      signal?.removeEventListener('abort', cancel);
      this.pendingCalls.delete(call);
    });
    this.pendingCalls.add(call);
    return call as Promise<Result>;
  }

  subscribeToRestart(listener: () => void): () => void {
    this.restartListeners.add(listener);
    return () => this.restartListeners.delete(listener);
  }

  /** Resolves when the calls made so far have ended. */
  async waitForPendingCalls(): Promise<void> {
    await Promise.allSettled([...this.pendingCalls]);
  }

  /** Cancels all calls and frees all workers. Later calls see the state of `getState`. */
  setWorkspace(getState: (() => EngineState) | null): void {
    this.lanes.forEach(lane => lane.reset(createCancellation()));
    this.getState = getState ?? (() => EMPTY_STATE);
    if (!getState && this.isPageReady && this.files.isLoadedByWebKit) {
      this.countClosedWorkspace();
    }
  }

  /** `replacePage` unmounts the page and mounts a new one. Calls wait until that is ready. */
  setPageReplacer(replacePage: (() => void) | null): void {
    this.replacePage = replacePage;
  }

  /** Starts a worker ahead of its first request. */
  startLane(lane: Lane): void {
    this.getLane(lane);
    this.post(lane, PageSignal.start);
  }

  invalidateLayer(layerId: string): void {
    this.lanes.forEach(lane => lane.invalidateLayer(layerId));
  }

  /** Frees the memory of a worker that has no request. Its next request starts another. */
  stopIdleLane(lane: Lane): void {
    this.getLane(lane).stopIfIdle();
  }

  setPage(page: WebViewHandle | null): void {
    this.page = page;
  }

  /** Takes each message of the page. */
  receive(message: string): void {
    if (message !== PAGE_READY) {
      const {lane, payload} = parseEnvelope(message);
      this.getLane(lane).receive(payload);
      if (payload === PageSignal.crashed) {
        this.notifyRestart();
      }
      return;
    }
    if (this.isPageReady) {
      // The system reloaded the page without reporting its end.
      this.handlePageFailure();
    }
    this.isPageReady = true;
    this.lanes.forEach(lane => lane.dispatch());
    if (this.hasStopped) {
      this.hasStopped = false;
      this.notifyRestart();
    }
  }

  /** Rejects all calls. The host must load the page again. */
  handlePageFailure(error = new AppError('engineStopped', 'the engine page stopped')): void {
    this.isPageReady = false;
    this.hasStopped = true;
    this.lanes.forEach(lane => lane.reset(error));
  }

  private countClosedWorkspace(): void {
    if (++this.closedWorkspaceCount % MAX_WORKSPACES_PER_WEBKIT_PAGE === 0 && this.replacePage) {
      this.isPageReady = false;
      this.replacePage();
    }
  }

  private notifyRestart(): void {
    this.restartListeners.forEach(listener => listener());
  }

  private post(lane: Lane, payload: string): void {
    if (this.isPageReady) {
      this.page?.postMessage(createEnvelope(lane, payload));
    }
  }

  private getLane(lane: Lane): LaneClient {
    const client = this.lanes.get(lane) ?? new LaneClient(lane, this.laneHost);
    this.lanes.set(lane, client);
    return client;
  }
}
