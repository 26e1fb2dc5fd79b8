import {startActiveTimeout} from '../model/activeTime';
import {AppError, createCancellation, getErrorMessage} from '../model/errors/AppError';
import {PAGE_READY} from '../model/protocol/messages';
import {
  toScriptError,
  type OutputChunk,
  type PythonEvent,
  type ScriptCommit,
  type ScriptEdit,
  type ScriptError,
  type ScriptRequest,
} from '../model/scripts/protocol';
import {createScriptTimeoutError} from '../model/scripts/timeout';
import type {WebViewHandle} from '../services/views';

const START_TIMEOUT_MS = 60_000;
/** Python reports its own timeout, with the line. After this much longer the page is replaced. */
const TIMEOUT_GRACE_MS = 1000;

export interface RunListener {
  onStart(): void;
  onOutput(chunks: OutputChunk[], hasGap: boolean): void;
  onEdit(edit: ScriptEdit): void;
  onCommit(): void;
}

export interface RunResult {
  /** Also those of a script that failed or was stopped later. */
  commits: ScriptCommit[];
  error: ScriptError | null;
  hasUncommittedChanges: boolean;
}

interface ActiveRun extends RunListener {
  request: ScriptRequest;
  commits: ScriptCommit[];
  hasStarted: boolean;
  cancelTimeout?: () => void;
  resolve(result: RunResult): void;
}

/** The app's end of the Python page. It runs one script at a time. */
export class PythonClient {
  private page: WebViewHandle | null = null;
  private isPageReady = false;
  private hasPageFailed = false;
  private activeRun: ActiveRun | null = null;

  /** @param replacePage Unmounts the page, which ends any script, and mounts a new one. */
  constructor(private readonly replacePage: () => void) {}

  /** Never rejects. */
  run(request: ScriptRequest, listener: RunListener): Promise<RunResult> {
    if (this.hasPageFailed) {
      this.restart();
    }
    return new Promise(resolve => {
      this.activeRun = {...listener, request, commits: [], hasStarted: false, resolve};
      this.setTimer(START_TIMEOUT_MS, createStoppedError(`no start within ${START_TIMEOUT_MS} ms`));
      this.sendRequest();
    });
  }

  stop(): void {
    if (this.activeRun) {
      this.abort(createCancellation());
    }
  }

  /** A null `page` has been unmounted. */
  setPage(page: WebViewHandle | null): void {
    this.page = page;
    this.isPageReady &&= page !== null;
  }

  /** The next run replaces the page. Doing it now would loop on a page that cannot load. */
  handlePageFailure(): void {
    this.isPageReady = false;
    this.hasPageFailed = true;
    this.finish(toScriptError(createStoppedError('the page ended')), false);
  }

  receive(message: string): void {
    if (message === PAGE_READY) {
      this.isPageReady = true;
      this.sendRequest();
    } else if (this.activeRun && this.isPageReady) {
      try {
        this.handleEvent(this.activeRun, JSON.parse(message));
      } catch (error) {
        this.abort(createStoppedError(getErrorMessage(error)));
      }
    }
  }

  private handleEvent(run: ActiveRun, event: PythonEvent): void {
    if (event.type === 'started' && !run.hasStarted) {
      run.hasStarted = true;
      this.setTimer(
        run.request.timeoutMs + TIMEOUT_GRACE_MS,
        createScriptTimeoutError(run.request.timeoutMs),
      );
      run.onStart();
    } else if (event.type === 'output') {
      run.onOutput(event.chunks, event.hasGap);
    } else if (event.type === 'edit') {
      run.onEdit(event.edit);
    } else if (event.type === 'commit') {
      run.onCommit();
      run.commits.push(event.commit);
    } else if (event.type === 'finished') {
      const {error, hasUncommittedChanges, needsRestart} = event;
      if (needsRestart) {
        this.restart();
      }
      this.finish(error && {...error, message: String(error.message)}, hasUncommittedChanges);
    } else if (event.type === 'crashed') {
      this.abort(createStoppedError(String(event.detail)));
    }
  }

  private sendRequest(): void {
    if (this.activeRun?.hasStarted === false && this.isPageReady) {
      this.page?.postMessage(JSON.stringify(this.activeRun.request));
    }
  }

  private setTimer(delayMs: number, error: AppError): void {
    if (this.activeRun) {
      this.activeRun.cancelTimeout?.();
      this.activeRun.cancelTimeout = startActiveTimeout(() => this.abort(error), delayMs);
    }
  }

  private abort(cause: AppError): void {
    this.restart();
    this.finish(toScriptError(cause), false);
  }

  private restart(): void {
    this.isPageReady = false;
    this.hasPageFailed = false;
    this.replacePage();
  }

  private finish(error: ScriptError | null, hasUncommittedChanges: boolean): void {
    const run = this.activeRun;
    this.activeRun = null;
    run?.cancelTimeout?.();
    run?.resolve({commits: run.commits, error, hasUncommittedChanges});
  }
}

function createStoppedError(detail: string): AppError {
  return new AppError('pythonStopped', `Python stopped: ${detail}`, {detail});
}
