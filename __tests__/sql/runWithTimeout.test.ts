import {createCancellation} from '../../src/model/errors/AppError';
import {runWithTimeout} from '../../src/stores/sql/runWithTimeout';

const runUntilAborted = (signal: AbortSignal) =>
  new Promise((_resolve, reject) => {
    signal.addEventListener('abort', () => reject(createCancellation()));
  });

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('a statement is aborted at 30 s with a timeout error', async () => {
  const controller = new AbortController();
  const result = runWithTimeout(controller, runUntilAborted);
  jest.advanceTimersByTime(29_999);
  expect(controller.signal.aborted).toBe(false);
  jest.advanceTimersByTime(1);
  await expect(result).rejects.toMatchObject({code: 'sqlTimeout', parameters: {seconds: 30}});
});

test('Cancel is not reported as a timeout', async () => {
  const controller = new AbortController();
  const result = runWithTimeout(controller, runUntilAborted);
  controller.abort();
  await expect(result).rejects.toMatchObject({code: 'cancelled'});
});

test('a finished statement leaves no timer', async () => {
  await runWithTimeout(new AbortController(), async () => null);
  expect(jest.getTimerCount()).toBe(0);
});
