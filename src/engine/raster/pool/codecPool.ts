import {getErrorMessage} from '../../../model/errors/AppError';
import {readAllBytes} from '../../io/ByteSource';
import {releaseBytes} from '../../io/releaseBytes';
import {CODEC_WORKER_ASSET_NAME, getRasterAssets} from '../rasterAssets';
import {executeCodecTask} from './codecTasks';
import type {
  CodecOptions,
  CodecOutcome,
  CodecRequest,
  CodecResponse,
  CodecResult,
  CodecTask,
  CodecTaskName,
} from './codecTasks';

const MAX_WORKER_COUNT = 4;
/** Idle workers end after this time, and give their memory back. */
const IDLE_TIMEOUT_MS = 20_000;
/** A message costs as much as decoding 10 KB, so tasks are posted in batches. */
const MAX_BATCH_BYTES = 384 * 1024;
/** Holds most batches, whose last task exceeds `MAX_BATCH_BYTES`. */
const REUSED_BUFFER_BYTES = 2 * MAX_BATCH_BYTES;
const MAX_FREE_BUFFER_COUNT = 32;
const MAX_BATCH_TASK_COUNT = 16;
/** A batch with less input is done sooner than a worker starts. */
const MIN_POOLED_BYTES = 2048;

interface QueuedTask {
  task: CodecTask;
  resolve(outcome: CodecOutcome | Promise<CodecOutcome>): void;
}

let scriptUrl: string | undefined;
let lastRequestId = 0;
const workers = new Set<CodecWorker>();
const queue: QueuedTask[] = [];
/** Buffers of answered requests. Filling new memory takes several times as long. */
const freeBuffers: Uint8Array[] = [];

function countBytes(batch: QueuedTask[]): number {
  return batch.reduce((sum, {task}) => sum + task.bytes.length, 0);
}

function takeBuffer(minLength: number): Uint8Array {
  return minLength > REUSED_BUFFER_BYTES
    ? new Uint8Array(minLength)
    : freeBuffers.pop() ?? new Uint8Array(REUSED_BUFFER_BYTES);
}

function returnBuffer(buffer: Uint8Array): void {
  if (buffer.length === REUSED_BUFFER_BYTES && freeBuffers.length < MAX_FREE_BUFFER_COUNT) {
    freeBuffers.push(buffer);
  } else {
    releaseBytes(buffer);
  }
}

function createRequest(batch: QueuedTask[]): CodecRequest {
  const buffer = takeBuffer(countBytes(batch));
  let offset = 0;
  return {
    id: ++lastRequestId,
    tasks: batch.map(({task}) => {
      const bytes = buffer.subarray(offset, offset + task.bytes.length);
      bytes.set(task.bytes);
      offset += bytes.length;
      return {...task, bytes};
    }),
    buffer,
  };
}

class CodecWorker {
  /** By request id, the `resolve` of each task. */
  readonly pendingBatches = new Map<number, QueuedTask['resolve'][]>();
  private readonly worker: Worker;
  private idleTimer: ReturnType<typeof setTimeout> | undefined;

  constructor() {
    scriptUrl ??= URL.createObjectURL(
      new Blob([readAllBytes(getRasterAssets().openAsset(CODEC_WORKER_ASSET_NAME)) as BlobPart], {
        type: 'text/javascript',
      }),
    );
    this.worker = new Worker(scriptUrl);
    this.worker.onmessage = ({data}: MessageEvent<CodecResponse>) => this.receive(data);
    this.worker.onerror = event => {
      event.preventDefault();
      this.stop(`a codec worker failed: ${event.message}`);
    };
  }

  send(batch: QueuedTask[]): void {
    clearTimeout(this.idleTimer);
    const request = createRequest(batch);
    this.worker.postMessage(request, [request.buffer.buffer as ArrayBuffer]);
    this.pendingBatches.set(
      request.id,
      batch.map(({resolve}) => resolve),
    );
  }

  private receive({id, outcomes, buffer}: CodecResponse): void {
    returnBuffer(buffer);
    this.pendingBatches.get(id)?.forEach((resolve, index) => resolve(outcomes[index]));
    this.pendingBatches.delete(id);
    if (this.pendingBatches.size === 0) {
      this.idleTimer = setTimeout(() => this.stop('a codec worker was idle'), IDLE_TIMEOUT_MS);
    }
  }

  private stop(errorMessage: string): void {
    workers.delete(this);
    this.worker.terminate();
    freeBuffers.splice(0).forEach(releaseBytes);
    [...this.pendingBatches.values()].flat().forEach(resolve => resolve({errorMessage}));
  }
}

function chooseWorker(): CodecWorker {
  const [leastBusy] = [...workers].sort(
    (first, second) => first.pendingBatches.size - second.pendingBatches.size,
  );
  // One core is left to this worker, which reads the file for all the others.
  const isFull = workers.size >= Math.min(MAX_WORKER_COUNT, navigator.hardwareConcurrency - 1);
  if (leastBusy && (isFull || leastBusy.pendingBatches.size === 0)) {
    return leastBusy;
  }
  const worker = new CodecWorker();
  workers.add(worker);
  return worker;
}

function runBatch(batch: QueuedTask[]): void {
  if (typeof Worker === 'undefined' || countBytes(batch) < MIN_POOLED_BYTES) {
    batch.forEach(({task, resolve}) => resolve(executeCodecTask(task)));
    return;
  }
  try {
    chooseWorker().send(batch);
  } catch (error) {
    batch.forEach(({resolve}) => resolve({errorMessage: getErrorMessage(error)}));
  }
}

/** Shares the tasks that did not fill a batch among the workers. */
function flushQueue(): void {
  const batchLength = Math.ceil(queue.length / MAX_WORKER_COUNT);
  while (queue.length > 0) {
    runBatch(queue.splice(0, batchLength));
  }
}

/**
 * Runs a task, in parallel with others where there are web workers. `bytes` must stay as they are
 * until it has ended.
 */
export async function runCodecTask<Name extends CodecTaskName>(
  name: Name,
  bytes: Uint8Array,
  options: CodecOptions<Name>,
): Promise<CodecResult<Name>> {
  const outcome = await new Promise<CodecOutcome>(resolve => {
    queue.push({task: {name, bytes, options}, resolve});
    if (queue.length >= MAX_BATCH_TASK_COUNT || countBytes(queue) >= MAX_BATCH_BYTES) {
      runBatch(queue.splice(0));
    } else if (queue.length === 1) {
      queueMicrotask(flushQueue);
    }
  });
  if ('errorMessage' in outcome) {
    throw new Error(outcome.errorMessage);
  }
  return outcome.result as CodecResult<Name>;
}
