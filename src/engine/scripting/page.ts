/**
 * Entry point of the Python page. This page can read the app's files, so it runs no user code.
 * Python runs in a worker of a sandboxed frame, which has no origin and may load nothing.
 */
import {getErrorMessage} from '../../model/errors/AppError';
import {isVectorLayer} from '../../model/layer';
import {getSegmentPath} from '../../model/paths';
import {PAGE_READY} from '../../model/protocol/messages';
import type {PythonEvent, ScriptRequest} from '../../model/scripts/protocol';
import type {StoredFile} from '../../model/source';
import {addAppMessageListener, postAppMessage} from '../io/appMessages';
import {SANDBOX_ASSET_NAMES, type SandboxMessage} from './sandboxMessages';

/** The page is at `engine/<version>/python.html` in the data directory. */
const DATA_DIRECTORY_FROM_PAGE = '../../';
const SANDBOX_POLICY =
  "default-src 'none'; script-src 'unsafe-inline' 'unsafe-eval' 'wasm-unsafe-eval'; worker-src blob:";
const SANDBOX_DOCUMENT = `<!DOCTYPE html>
<meta http-equiv="Content-Security-Policy" content="${SANDBOX_POLICY}">
<script>
  onmessage = ({data, ports}) => {
    onmessage = null;
    new Worker(URL.createObjectURL(data)).postMessage(null, ports);
  };
</script>`;

/** Android's WebView refuses `fetch` of a file. */
function loadBlob(url: string): Promise<Blob> {
  return new Promise((resolve, reject) => {
    const request = new XMLHttpRequest();
    const fail = () => reject(new Error(`Cannot load ${url}: status=${request.status}`));
    request.open('GET', url);
    request.responseType = 'blob';
    request.onload = () => (request.status >= 400 ? fail() : resolve(request.response));
    request.onerror = fail;
    request.send();
  });
}

async function loadStoredFile({path, size, segmentSize}: StoredFile): Promise<Blob> {
  const paths = segmentSize
    ? Array.from({length: Math.ceil(size / segmentSize)}, (_, index) => getSegmentPath(path, index))
    : [path];
  // In turn, because WebKit holds each response in this process until it becomes a Blob.
  const parts: Blob[] = [];
  for (const partPath of paths) {
    parts.push(await loadBlob(DATA_DIRECTORY_FROM_PAGE + partPath));
  }
  return new Blob(parts);
}

/** The snapshots of the latest run, by path. A snapshot never changes, so it is loaded once. */
let loadedSnapshots = new Map<string, Blob>();

/** A snapshot that cannot be read is left out, so that only a script that uses its layer fails. */
async function loadSnapshots({workspace}: ScriptRequest): Promise<Map<string, Blob>> {
  const snapshots = new Map<string, Blob>();
  for (const {snapshot} of workspace.changedLayers.filter(isVectorLayer)) {
    if (snapshot) {
      const {file} = snapshot;
      const [result] = await Promise.allSettled([
        loadedSnapshots.get(file.path) ?? loadStoredFile(file),
      ]);
      if (result.status === 'fulfilled') {
        snapshots.set(file.path, result.value);
      }
    }
  }
  loadedSnapshots = snapshots;
  return snapshots;
}

async function startSandbox(): Promise<MessagePort> {
  const frame = document.createElement('iframe');
  frame.sandbox.add('allow-scripts');
  frame.srcdoc = SANDBOX_DOCUMENT;
  const frameLoad = new Promise(resolve => frame.addEventListener('load', resolve));
  document.body.append(frame);
  const [script, assets] = await Promise.all([
    loadBlob('python-worker.js'),
    Promise.all(SANDBOX_ASSET_NAMES.map(async name => [name, await loadBlob(name)] as const)),
    frameLoad,
  ]);

  const {port1: port, port2: workerPort} = new MessageChannel();
  port.onmessage = ({data}) => {
    if (typeof data === 'string' && data !== PAGE_READY) {
      postAppMessage(data);
    }
  };
  frame.contentWindow?.postMessage(new Blob([script], {type: 'text/javascript'}), '*', [
    workerPort,
  ]);
  port.postMessage({type: 'start', assets: new Map(assets)} satisfies SandboxMessage);
  return port;
}

function reportCrash(error: unknown): void {
  postAppMessage(
    JSON.stringify({type: 'crashed', detail: getErrorMessage(error)} satisfies PythonEvent),
  );
}

const sandbox = startSandbox();
addAppMessageListener(message => {
  const request: ScriptRequest = JSON.parse(message);
  Promise.all([sandbox, loadSnapshots(request)])
    .then(([port, snapshots]) =>
      port.postMessage({type: 'run', request, snapshots} satisfies SandboxMessage),
    )
    .catch(reportCrash);
});
postAppMessage(PAGE_READY);
