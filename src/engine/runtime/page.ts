/** Entry point of the engine page. It relays messages between the app and a worker per lane. */
import {
  createEnvelope,
  formatWorkerMessage,
  PAGE_READY,
  PageSignal,
  parseEnvelope,
} from '../../model/protocol/messages';
import type {Lane} from '../../model/protocol/method';
import {encodeBase64} from '../io/encodeBase64';
import {releaseReceivedBytes} from '../io/releaseBytes';
import type {ChunkTransfer, WorkerMessage, WorkerSetup} from './workerMessages';

declare const ReactNativeWebView: {postMessage(message: string): void};

const workers = new Map<Lane, Worker>();

function relayChunk(lane: Lane, {bytes, ...chunk}: ChunkTransfer): void {
  const payload = formatWorkerMessage({...chunk, base64: encodeBase64(bytes)});
  releaseReceivedBytes(bytes);
  ReactNativeWebView.postMessage(createEnvelope(lane, payload));
}

function startWorker(lane: Lane, scriptUrl: string): Worker {
  const worker = new Worker(scriptUrl, {name: lane});
  worker.onmessage = ({data}: MessageEvent<WorkerMessage>) => {
    if (typeof data === 'string') {
      ReactNativeWebView.postMessage(createEnvelope(lane, data));
    } else if (data.type === 'chunk') {
      relayChunk(lane, data);
    } else if (data.type === 'store') {
      getWorker('view', scriptUrl).postMessage(data, data.buffers);
    }
  };
  worker.onerror = () => {
    stopWorker(lane);
    ReactNativeWebView.postMessage(createEnvelope(lane, PageSignal.crashed));
  };
  const setup: WorkerSetup = {type: 'setup', pageUrl: location.href};
  worker.postMessage(setup);
  workers.set(lane, worker);
  return worker;
}

function getWorker(lane: Lane, scriptUrl: string): Worker {
  return workers.get(lane) ?? startWorker(lane, scriptUrl);
}

function stopWorker(lane: Lane): void {
  workers.get(lane)?.terminate();
  workers.delete(lane);
}

function startRelay(scriptUrl: string): void {
  function relayMessage(event: Event): void {
    const {lane, payload} = parseEnvelope((event as MessageEvent<string>).data);
    if (payload === PageSignal.stop) {
      stopWorker(lane);
    } else if (payload === PageSignal.start) {
      getWorker(lane, scriptUrl);
    } else {
      getWorker(lane, scriptUrl).postMessage(payload);
    }
  }
  // The event is dispatched on `document` on Android and on `window` on iOS.
  document.addEventListener('message', relayMessage);
  window.addEventListener('message', relayMessage);
  ReactNativeWebView.postMessage(PAGE_READY);
}

function loadAsset(name: string, onLoad: (bytes: ArrayBuffer) => void): void {
  const request = new XMLHttpRequest();
  request.open('GET', name);
  request.responseType = 'arraybuffer';
  request.onload = () => onLoad(request.response);
  request.send();
}

// A worker cannot start from a file URL, so its script is loaded into a Blob.
loadAsset('worker.js', bytes =>
  startRelay(URL.createObjectURL(new Blob([bytes], {type: 'text/javascript'}))),
);

// V8 shares the machine code of identical modules for as long as one of them is alive. Holding one
// here lets a new worker start with the code that earlier workers have had optimized.
loadAsset('sqlite3.wasm', bytes =>
  Object.assign(window, {sqliteModule: WebAssembly.compile(bytes)}),
);
