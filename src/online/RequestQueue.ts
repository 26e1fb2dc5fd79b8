import {createCancellation} from '../model/errors/AppError';

/** Runs at most `maxRunningCount` requests at once. A cancelled one leaves the queue unsent. */
export class RequestQueue {
  private runningCount = 0;
  private readonly waitingStarts = new Set<() => void>();

  constructor(private readonly maxRunningCount: number) {}

  async run<Result>(send: () => Promise<Result>, signal?: AbortSignal): Promise<Result> {
    await this.acquireSlot(signal);
    try {
      return await send();
    } finally {
      this.runningCount--;
      const [startNext] = this.waitingStarts;
      startNext?.();
    }
  }

  private acquireSlot(signal?: AbortSignal): Promise<void> {
    return new Promise((resolve, reject) => {
      const cancelRequest = () => {
        this.waitingStarts.delete(startRequest);
        reject(createCancellation());
      };
      const startRequest = () => {
        this.waitingStarts.delete(startRequest);
        signal?.removeEventListener('abort', cancelRequest);
        this.runningCount++;
        resolve();
      };
      if (signal?.aborted) {
        cancelRequest();
      } else if (this.runningCount < this.maxRunningCount) {
        startRequest();
      } else {
        this.waitingStarts.add(startRequest);
        signal?.addEventListener('abort', cancelRequest);
      }
    });
  }
}
