import {PythonClient} from '../../src/bridge/PythonClient';
import {getActiveTimeMs, startActiveTimeout} from '../../src/model/activeTime';
import {PAGE_READY} from '../../src/model/protocol/messages';
import {runWithTimeout} from '../../src/stores/sql/runWithTimeout';

const HOUR_MS = 3_600_000;

/** The wall clock jumps ahead, and each timer that is overdue then fires once. */
function simulateSuspension(): void {
  jest.setSystemTime(Date.now() + HOUR_MS);
  jest.runOnlyPendingTimers();
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('a timeout expires after the rest of its duration following a suspension', () => {
  const onTimeout = jest.fn();
  startActiveTimeout(onTimeout, 30_000);

  simulateSuspension();

  jest.advanceTimersByTime(28_999);
  expect(onTimeout).not.toHaveBeenCalled();
  jest.advanceTimersByTime(1);
  expect(onTimeout).toHaveBeenCalledTimes(1);
});

test("a suspension takes 5 s of the engine's deadlines", () => {
  const startTimeMs = getActiveTimeMs();

  simulateSuspension();

  expect(getActiveTimeMs() - startTimeMs).toBe(5000);
});

test('a suspension does not abort a running statement', () => {
  const controller = new AbortController();
  runWithTimeout(controller, () => new Promise(() => {}));

  simulateSuspension();

  expect(controller.signal.aborted).toBe(false);
});

test('a script that finishes after a suspension has no error', async () => {
  const client = new PythonClient(() => {});
  client.receive(PAGE_READY);
  const result = client.run({code: '', timeoutMs: 60_000}, {onStart() {}, onOutput() {}});
  client.receive(JSON.stringify({type: 'started'}));

  simulateSuspension();
  client.receive(JSON.stringify({type: 'finished', error: null, hasUncommittedChanges: false}));

  expect((await result).error).toBeNull();
});
