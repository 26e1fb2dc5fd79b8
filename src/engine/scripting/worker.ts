/** Entry point of the sandboxed worker that runs Python. */
import type {Sqlite3Static} from '@sqlite.org/sqlite-wasm';
import type {PyodideAPI} from 'pyodide';
import {getActiveTimeMs} from '../../model/activeTime';
import {AppError, getErrorMessage, serializeError} from '../../model/errors/AppError';
import {BYTES_PER_MEGABYTE} from '../../model/limits';
import type {PythonEvent, ScriptError, ScriptRequest} from '../../model/scripts/protocol';
import {MAX_PYTHON_MEMORY_BYTES} from '../../model/scripts/script';
import {createScriptTimeoutError} from '../../model/scripts/timeout';
import {loadSqlite, provideSqliteBinary} from '../database/sqlite';
import {readAllBytes} from '../io/ByteSource';
import type {FileAccess} from '../runtime/EngineContext';
import {createBlobFileAccess} from './blobFiles';
import {createHostCall} from './hostCalls';
import {OutputBuffer} from './OutputBuffer';
import type {SandboxMessage} from './sandboxMessages';
import {ScriptWorkspace} from './ScriptWorkspace';
import {startPython} from './startPython';
import {createValueSetter} from './valueSetter';

const SIGINT = 2;

interface Runtime {
  pyodide: PyodideAPI;
  sqlite: Sqlite3Static;
  assets: Map<string, Blob>;
}

/** What `mensula._runner.run_script` returns for a script that raised. */
interface PythonFailure extends ScriptError {
  type: string;
}

async function startRuntime(assets: Map<string, Blob>): Promise<Runtime> {
  provideSqliteBinary(() =>
    readAllBytes(createBlobFileAccess(assets, new Map()).openAsset('sqlite3.wasm')),
  );
  // Python comes last, because it replaces `fetch` while it starts.
  const sqlite = await loadSqlite();
  return {sqlite, pyodide: await startPython(assets), assets};
}

/**
 * Python polls index 0 of this object for a signal. WebKit cannot terminate a busy worker, and
 * there is no shared memory to signal it through, so the getter watches the clock.
 */
function createInterruptBuffer(deadline: number, onPoll: () => void): Int32Array {
  const buffer = {
    get 0() {
      onPoll();
      return getActiveTimeMs() > deadline ? SIGINT : 0;
    },
    set 0(_signal) {},
  };
  return buffer as unknown as Int32Array;
}

function redirectOutput(pyodide: PyodideAPI, output: OutputBuffer): void {
  const createWriter = (stream: 'stdout' | 'stderr') => {
    const decoder = new TextDecoder();
    return {
      isatty: true,
      write(bytes: Uint8Array) {
        output.write(stream, decoder.decode(bytes, {stream: true}));
        return bytes.length;
      },
    };
  };
  pyodide.setStdout(createWriter('stdout'));
  pyodide.setStderr(createWriter('stderr'));
}

function explainFailure(
  {type, ...error}: PythonFailure,
  isTimedOut: boolean,
  timeoutMs: number,
): ScriptError {
  if (isTimedOut) {
    return {...error, cause: serializeError(createScriptTimeoutError(timeoutMs))};
  }
  const megabytes = MAX_PYTHON_MEMORY_BYTES / BYTES_PER_MEGABYTE;
  return type === 'MemoryError'
    ? {
        ...error,
        cause: serializeError(new AppError('scriptOutOfMemory', error.message, {megabytes})),
      }
    : error;
}

function runScript(
  {pyodide, sqlite}: Runtime,
  request: ScriptRequest,
  files: FileAccess,
  send: (event: PythonEvent) => void,
): void {
  const deadline = getActiveTimeMs() + request.timeoutMs;
  const output = new OutputBuffer(send);
  const workspace = new ScriptWorkspace(sqlite, files, request, deadline);
  const hostCall = createHostCall(workspace, send);
  const runner = pyodide.pyimport('mensula._runner');
  send({type: 'started'});
  redirectOutput(pyodide, output);
  const setInterruptible = (isInterruptible: boolean) =>
    pyodide.setInterruptBuffer(
      createInterruptBuffer(isInterruptible ? deadline : Infinity, () => output.flushIfDue()),
    );
  try {
    const failure: PythonFailure | null = JSON.parse(
      runner.run_script(request.code, hostCall, createValueSetter(workspace), setInterruptible),
    );
    const error =
      failure && explainFailure(failure, getActiveTimeMs() > deadline, request.timeoutMs);
    output.flush();
    // WebAssembly memory never shrinks, so an interpreter that has filled it is replaced.
    const needsRestart = failure?.type === 'MemoryError';
    send({
      type: 'finished',
      error,
      hasUncommittedChanges: workspace.hasUncommittedChanges(),
      needsRestart,
    });
  } finally {
    output.flush();
    runner.destroy();
    workspace.close();
  }
}

self.onmessage = ({ports: [port]}) => {
  const sendEvent = (event: PythonEvent) => port.postMessage(JSON.stringify(event));
  const reportCrash = (error: unknown) =>
    sendEvent({type: 'crashed', detail: getErrorMessage(error)});
  let runtime: Promise<Runtime>;
  port.onmessage = ({data}: MessageEvent<SandboxMessage>) => {
    if (data.type === 'start') {
      runtime = startRuntime(data.assets);
    } else {
      runtime
        .then(started =>
          runScript(
            started,
            data.request,
            createBlobFileAccess(started.assets, data.snapshots),
            sendEvent,
          ),
        )
        .catch(reportCrash);
    }
  };
};
