import {createCancellation} from '../model/errors/AppError';

/** Long enough for the frame that replaces a cancelled one to claim its requests. */
const CANCELLATION_DELAY_MS = 400;

interface SharedRequest<Result> {
  result: Promise<Result>;
  controller: AbortController;
  waiterCount: number;
}

/** Lets callers share the running request of a key. One without a waiting caller is cancelled. */
export class SharedRequests<Result> {
  private readonly requests = new Map<string, SharedRequest<Result>>();

  join(
    key: string,
    start: (signal: AbortSignal) => Promise<Result>,
    signal: AbortSignal,
  ): Promise<Result> {
    if (signal.aborted) {
      return Promise.reject(createCancellation());
    }
    const request = this.requests.get(key) ?? this.startRequest(key, start);
    request.waiterCount++;
    return new Promise((resolve, reject) => {
      const removeWaiter = () => {
        request.waiterCount--;
        setTimeout(() => this.cancelIfUnclaimed(key, request), CANCELLATION_DELAY_MS);
        reject(createCancellation());
      };
      signal.addEventListener('abort', removeWaiter);
      request.result
        .then(resolve, reject)
        .then(() => signal.removeEventListener('abort', removeWaiter));
    });
  }

  private startRequest(
    key: string,
    start: (signal: AbortSignal) => Promise<Result>,
  ): SharedRequest<Result> {
    const controller = new AbortController();
    const result = start(controller.signal).finally(() => this.removeRequest(key, controller));
    const request = {result, controller, waiterCount: 0};
    this.requests.set(key, request);
    return request;
  }

  private cancelIfUnclaimed(key: string, {controller, waiterCount}: SharedRequest<Result>): void {
    if (waiterCount === 0) {
      this.removeRequest(key, controller);
      controller.abort();
    }
  }

  private removeRequest(key: string, controller: AbortController): void {
    if (this.requests.get(key)?.controller === controller) {
      this.requests.delete(key);
    }
  }
}
