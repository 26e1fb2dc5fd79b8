import {createId} from '../../model/createId';
import {isCancellation, serializeError, type SerializedError} from '../../model/errors/AppError';
import {BYTES_PER_MEGABYTE} from '../../model/limits';
import {getSourceDirectory} from '../../model/paths';
import {inspectFiles, type ImportCandidate} from '../../model/protocol/import';
import {prepareRenderer} from '../../model/protocol/map';
import type {PickedFile} from '../../services/documentPicker';
import {assertPickAcceptable, copyPickedFiles} from '../../storage/pickedFiles';
import {defineWorkspaceStore} from '../context';
import {addCandidateLayer} from './addCandidateLayer';
import {createAxisQuestion, createCrsQuestion, type ImportQuestion} from './importQuestions';
import {layerImportStore} from './layerImportStore';

/** Reading a file of this size takes longer than `prepareRenderer`, which runs meanwhile. */
const MIN_WARM_UP_FILE_BYTES = 16 * BYTES_PER_MEGABYTE;

interface ImportActivity {
  step: 'copying' | 'inspecting' | 'reading';
  /** The file or layer being imported. */
  name: string;
  fraction: number | null;
}

interface ImportState {
  /** Null when idle or waiting for an answer. */
  activity: ImportActivity | null;
  question: ImportQuestion | null;
  /** Why datasets of the latest pick were not added. A layer may still fail while it is loading. */
  failures: SerializedError[];
  /** Resolves to the ids of the added layers once they can be drawn. It never rejects. */
  openFiles(pickedFiles: PickedFile[]): Promise<string[]>;
  answerQuestion(candidates: ImportCandidate[]): void;
  /** Stops the running import. Layers that it has added stay. */
  cancel(): void;
  clearFailures(): void;
}

export const importStore = defineWorkspaceStore<ImportState>((context, set, get) => {
  const {engine, repository, services} = context;
  let controller: AbortController | null = null;
  let resolveQuestion: (candidates: ImportCandidate[]) => void = () => {};
  context.closeSignal.addEventListener('abort', () => get().cancel());

  function addFailure(error: unknown): void {
    if (!isCancellation(error)) {
      set({failures: [...get().failures, serializeError(error)]});
    }
  }

  function startStep(step: ImportActivity['step'], name: string) {
    set({activity: {step, name, fraction: null}});
    return {
      signal: controller?.signal,
      onProgress: (fraction: number) => set({activity: {step, name, fraction}}),
    };
  }

  async function askQuestion(
    question: ImportQuestion | null,
    candidates: ImportCandidate[],
  ): Promise<ImportCandidate[]> {
    if (controller?.signal.aborted) {
      return [];
    }
    if (!question) {
      return candidates;
    }
    return new Promise(resolve => {
      resolveQuestion = resolve;
      set({question, activity: null});
    });
  }

  async function addCandidate(original: ImportCandidate, layerIds: string[]): Promise<void> {
    const axisQuestion = createAxisQuestion(original);
    let [candidate] = await askQuestion(axisQuestion, [original]);
    if (candidate && !(axisQuestion && candidate.crs)) {
      [candidate] = await askQuestion(
        createCrsQuestion(candidate, repository.state.mapProjection),
        [candidate],
      );
    }
    if (candidate?.crs) {
      const options = startStep('reading', candidate.name);
      const {layer, scanResults} = await addCandidateLayer(
        context,
        candidate,
        candidate.crs,
        options,
      );
      layerIds.push(layer.id);
      if (layer.state === 'loading') {
        context
          .getState(layerImportStore)
          .importLayer(layer.id, scanResults)
          .catch(reportLateFailure);
      }
    }
  }

  function reportLateFailure(error: unknown): void {
    addFailure(error);
    context.reportError(error);
  }

  async function addDatasets(
    pickedFiles: PickedFile[],
    directory: string,
    layerIds: string[],
  ): Promise<void> {
    const {name} = pickedFiles[0];
    const files = await copyPickedFiles(
      services.files,
      pickedFiles,
      directory,
      startStep('copying', name),
    );
    const [{datasets, failures}] = await Promise.all([
      engine.call(inspectFiles, {directory, files}, startStep('inspecting', name)),
      repository.syncPendingDirectory(directory),
    ]);
    set({failures});
    for (const candidates of datasets) {
      const question: ImportQuestion | null =
        candidates.length > 1 ? {type: 'chooseLayers', candidates} : null;
      for (const candidate of await askQuestion(question, candidates)) {
        await addCandidate(candidate, layerIds).catch(addFailure);
      }
    }
  }

  return {
    activity: null,
    question: null,
    failures: [],

    async openFiles(pickedFiles) {
      const layerIds: string[] = [];
      if (controller || pickedFiles.length === 0) {
        return layerIds;
      }
      controller = new AbortController();
      set({failures: []});
      try {
        assertPickAcceptable(pickedFiles);
        context.engineClient.startLane('open');
        if (pickedFiles.some(({size}) => (size ?? 0) >= MIN_WARM_UP_FILE_BYTES)) {
          // A failure of the worker is reported by the frame that follows.
          Promise.allSettled([engine.call(prepareRenderer, null)]);
        }
        const directory = getSourceDirectory(context.workspaceId, createId());
        await repository.withPendingDirectory(directory, () =>
          addDatasets(pickedFiles, directory, layerIds),
        );
      } catch (error) {
        addFailure(error);
      }
      services.documentPicker.releaseFiles(pickedFiles).catch(context.reportError);
      controller = null;
      set({activity: null});
      return layerIds;
    },

    answerQuestion(candidates) {
      set({question: null});
      resolveQuestion(candidates);
    },

    cancel() {
      controller?.abort();
      get().answerQuestion([]);
    },

    clearFailures: () => set({failures: []}),
  };
});
