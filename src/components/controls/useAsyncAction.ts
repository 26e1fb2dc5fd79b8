import {useRef, useState} from 'react';
import {isCancellation} from '../../model/errors/AppError';

/** Has the shape of the options of an engine call. */
export interface ActionControl {
  signal: AbortSignal;
  onProgress(fraction: number): void;
}

export interface AsyncAction<Args extends unknown[], Result> {
  /** Never rejects: resolves to undefined on failure, on cancellation and while already working. */
  run(...args: Args): Promise<Result | undefined>;
  cancel(): void;
  working: boolean;
  /** From 0 to 1, or null while unknown. */
  progress: number | null;
  /** What the last run threw, or null. */
  error: unknown;
  clearError(): void;
}

/** Tracks the working, progress and error state of `action`, which runs one at a time. */
export function useAsyncAction<Args extends unknown[], Result>(
  action: (control: ActionControl, ...args: Args) => Promise<Result>,
): AsyncAction<Args, Result> {
  const [working, setWorking] = useState(false);
  const [progress, setProgress] = useState<number | null>(null);
  const [error, setError] = useState<unknown>(null);
  const runningController = useRef<AbortController | null>(null);

  async function runAction(...args: Args): Promise<Result | undefined> {
    if (runningController.current) {
      return undefined;
    }
    const controller = new AbortController();
    runningController.current = controller;
    setWorking(true);
    setProgress(null);
    setError(null);
    try {
      return await action({signal: controller.signal, onProgress: setProgress}, ...args);
    } catch (thrown) {
      setError(isCancellation(thrown) ? null : thrown);
      return undefined;
    } finally {
      runningController.current = null;
      setWorking(false);
    }
  }

  return {
    run: runAction,
    cancel: () => runningController.current?.abort(),
    working,
    progress,
    error,
    clearError: () => setError(null),
  };
}
