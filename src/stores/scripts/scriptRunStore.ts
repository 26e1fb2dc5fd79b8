import type {RunResult} from '../../bridge/PythonClient';
import {WorkerSync} from '../../bridge/WorkerSync';
import {AppError} from '../../model/errors/AppError';
import {SCRIPT_TIMEOUT_MS} from '../../model/limits';
import {appendOutput, EMPTY_OUTPUT, type ConsoleOutput} from '../../model/scripts/consoleLines';
import {
  toScriptError,
  type ScriptEdit,
  type ScriptError,
  type ScriptRequest,
} from '../../model/scripts/protocol';
import type {Script} from '../../model/scripts/script';
import {getScaleDenominator} from '../../model/viewport';
import {defineWorkspaceStore, type WorkspaceContext} from '../context';
import {backgroundErrorStore} from '../context/backgroundErrorStore';
import {mapViewStore} from '../map/mapViewStore';
import {ReceivedEdits} from '../workspace/ReceivedEdits';
import {selectionStore} from '../workspace/selectionStore';
import {snapshotStore} from '../workspace/snapshotStore';
import {applyCommits} from './applyCommits';
import {pythonStore} from './pythonStore';
import {scriptListStore} from './scriptListStore';

export interface ScriptRun {
  script: Pick<Script, 'id' | 'name' | 'code'>;
  status: 'starting' | 'running' | 'saving' | 'ok' | 'error' | 'stopped';
  output: ConsoleOutput;
  error: ScriptError | null;
  /** From the script's first line until its changes were saved. */
  durationMs: number;
  hasSavedChanges: boolean;
  hasDroppedChanges: boolean;
}

interface ScriptRunState {
  /** The current or the last run in this workspace. */
  run: ScriptRun | null;
  /** Never rejects: the outcome is in `run`. Does nothing while a script is running. */
  runScript(script: ScriptRun['script'], timeoutMs?: number): Promise<void>;
  stop(): void;
}

export function isRunActive(run: ScriptRun | null): boolean {
  return run?.status === 'starting' || run?.status === 'running' || run?.status === 'saving';
}

function createRequest(context: WorkspaceContext, code: string, timeoutMs: number): ScriptRequest {
  const {state} = context.repository;
  const {selection} = context.getState(selectionStore);
  const {view} = context.getState(mapViewStore);
  return {
    code,
    timeoutMs,
    workspace: new WorkerSync().createUpdate({...state, selection}),
    view: view &&
      state.mapProjection && {
        x: view.centerX,
        y: view.centerY,
        scale: getScaleDenominator(view.scale, state.mapProjection),
      },
  };
}

function createWorkspaceClosedError(name: string): AppError {
  const message = `The workspace closed before the commits of script ${name} were saved`;
  return new AppError('scriptWorkspaceClosed', message, {name});
}

export const scriptRunStore = defineWorkspaceStore<ScriptRunState>((context, set, get) => {
  const {client, holdPage} = context.getState(pythonStore);
  const updateRun = (patch: Partial<ScriptRun>) =>
    set(({run}) => ({run: run && {...run, ...patch}}));
  context.closeSignal.addEventListener('abort', () => get().stop());
  let startTime = 0;

  async function executeScript(
    {name, code}: ScriptRun['script'],
    timeoutMs: number,
    edits: ReceivedEdits<ScriptEdit>,
  ): Promise<RunResult> {
    await context.getState(mapViewStore).restored;
    await context.getState(snapshotStore).absorbOversizedChanges();
    const request = createRequest(context, code, timeoutMs);
    const result = await client.run(request, {
      onStart() {
        startTime = Date.now();
        updateRun({status: 'running'});
      },
      onOutput: (chunks, hasGap) =>
        updateRun({output: appendOutput(get().run?.output ?? EMPTY_OUTPUT, chunks, hasGap)}),
      onEdit: edit => edits.add(edit),
      onCommit: () => edits.commit(),
    });
    if (result.commits.length === 0) {
      return result;
    }
    updateRun({status: 'saving'});
    try {
      if (context.closeSignal.aborted) {
        throw createWorkspaceClosedError(name);
      }
      await applyCommits(context, result.commits, edits, request.workspace.changedLayers);
      return result;
    } catch (error) {
      if (context.closeSignal.aborted) {
        // The console has closed with its workspace.
        context.getState(backgroundErrorStore).report(createWorkspaceClosedError(name));
      }
      return {commits: [], error: toScriptError(error), hasUncommittedChanges: false};
    }
  }

  return {
    run: null,

    async runScript(script, timeoutMs = SCRIPT_TIMEOUT_MS) {
      if (isRunActive(get().run)) {
        return;
      }
      const changes = {hasSavedChanges: false, hasDroppedChanges: false};
      set({
        run: {
          script,
          status: 'starting',
          output: EMPTY_OUTPUT,
          error: null,
          durationMs: 0,
          ...changes,
        },
      });
      startTime = Date.now();
      const releasePage = holdPage();
      const edits = new ReceivedEdits<ScriptEdit>(context.repository.database);
      const {commits, error, hasUncommittedChanges} = await executeScript(
        script,
        timeoutMs,
        edits,
      ).finally(releasePage);
      await edits.dropStagedTables().catch(context.reportError);
      const isStopped = error?.cause?.code === 'cancelled';
      const lastRunStatus = error ? 'error' : 'ok';
      updateRun({
        status: isStopped ? 'stopped' : lastRunStatus,
        error: isStopped ? null : error,
        durationMs: Date.now() - startTime,
        hasSavedChanges: commits.length > 0 && edits.committed.length > 0,
        hasDroppedChanges: hasUncommittedChanges,
      });
      if (!isStopped) {
        await context
          .getState(scriptListStore)
          .update(script.id, {lastRunStatus})
          .catch(context.reportError);
      }
    },

    stop: () => client.stop(),
  };
});
