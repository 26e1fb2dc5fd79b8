import {readAllBytes} from '../../io/ByteSource';
import {CODEC_WORKER_ASSET_NAME, getRasterAssets} from '../rasterAssets';
import {executeCodecTask} from './codecTasks';
import type {
  CodecOptions,
  CodecRequest,
  CodecResponse,
  CodecResult,
  CodecTaskName,
} from './codecTasks';

const MAX_WORKER_COUNT = 4;
/** Idle workers end after this time, and give their memory back. */
const IDLE_TIMEOUT_MS = 20_000;
/** Less input is done sooner than it is posted. */
const MIN_POOLED_BYTES = 2048;

let scriptUrl: string | undefined;
let lastRequestId = 0;
const workers = new Set<CodecWorker>();

class CodecWorker {
  readonly pendingRequests = new Map<number, (response: CodecResponse) => void>();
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

  send(request: CodecRequest): Promise<CodecResponse> {
    if (this.pendingRequests.size === 0) {
      clearTimeout(this.idleTimer);
    }
    return new Promise(resolve => {
      this.pendingRequests.set(request.id, resolve);
      this.worker.postMessage(request, [request.bytes.buffer as ArrayBuffer]);
    });
  }

  private receive(response: CodecResponse): void {
    this.pendingRequests.get(response.id)?.(response);
    this.pendingRequests.delete(response.id);
    if (this.pendingRequests.size === 0) {
      this.idleTimer = setTimeout(() => this.stop('a codec worker was idle'), IDLE_TIMEOUT_MS);
    }
  }

  private stop(errorMessage: string): void {
    workers.delete(this);
    this.worker.terminate();
    this.pendingRequests.forEach((resolve, id) => resolve({id, errorMessage}));
  }
}

function chooseWorker(): CodecWorker {
  const [leastBusy] = [...workers].sort(
    (first, second) => first.pendingRequests.size - second.pendingRequests.size,
  );
  const isFull = workers.size >= Math.min(MAX_WORKER_COUNT, navigator.hardwareConcurrency);
  if (leastBusy && (isFull || leastBusy.pendingRequests.size === 0)) {
    return leastBusy;
  }
  const worker = new CodecWorker();
  workers.add(worker);
  return worker;
}

/** Runs a task on a copy of `bytes`, in parallel with others where there are web workers. */
export async function runCodecTask<Name extends CodecTaskName>(
  name: Name,
  bytes: Uint8Array,
  options: CodecOptions<Name>,
): Promise<CodecResult<Name>> {
  const request = {id: ++lastRequestId, name, bytes: new Uint8Array(bytes), options};
  if (typeof Worker === 'undefined' || bytes.length < MIN_POOLED_BYTES) {
    return (await executeCodecTask(request)) as CodecResult<Name>;
  }
  const response = await chooseWorker().send(request);
  if ('errorMessage' in response) {
    throw new Error(response.errorMessage);
  }
  return response.result as CodecResult<Name>;
}
