import type {StoreApi} from 'zustand/vanilla';
import {deserializeError} from '../src/model/errors/AppError';
import type {Layer} from '../src/model/layer';
import type {Crs} from '../src/model/projections/crs';
import type {ImportCandidate} from '../src/model/protocol/import';
import type {PickedFile} from '../src/services/documentPicker';
import type {AppContext} from '../src/stores/context';
import type {ImportQuestion} from '../src/stores/workspace/importQuestions';
import {importStore} from '../src/stores/workspace/importStore';
import {layerImportStore} from '../src/stores/workspace/layerImportStore';
import {workspaceStore} from '../src/stores/workspace/workspaceStore';

export interface ImportOptions {
  /** Assigned to a dataset that declares no known CRS; without it such a dataset is an error. */
  crs?: Crs;
  /** Replaces the default answers, which take every layer as it is. */
  answerQuestion?(question: ImportQuestion): ImportCandidate[];
}

export function waitForState<State>(
  store: StoreApi<State>,
  isReached: (state: State) => boolean,
): Promise<State> {
  return new Promise(resolve => {
    const checkState = (state: State) => {
      if (isReached(state)) {
        unsubscribe();
        resolve(state);
      }
    };
    const unsubscribe = store.subscribe(checkState);
    checkState(store.getState());
  });
}

/** Resolves when no layer of the open workspace is being imported. */
export async function waitForImports(context: AppContext): Promise<void> {
  await waitForState(
    context.getStore(layerImportStore),
    state => Object.keys(state.progressByLayerId).length === 0,
  );
}

/**
 * Opens the files in the open workspace, as a user who accepts the defaults would, and returns the
 * new layers once they are ready. Throws the first failure.
 */
export async function importPickedFiles(
  context: AppContext,
  pickedFiles: PickedFile[],
  options: ImportOptions = {},
): Promise<Layer[]> {
  const store = context.getStore(importStore);
  const namesWithoutCrs: string[] = [];

  function chooseDefaultCandidates(question: ImportQuestion): ImportCandidate[] {
    if (question.type === 'chooseLayers') {
      return question.candidates;
    }
    const crs = question.candidate.crs ?? options.crs ?? null;
    if (!crs && question.type === 'chooseCrs') {
      namesWithoutCrs.push(question.candidate.name);
    }
    return [{...question.candidate, crs}];
  }

  const unsubscribe = store.subscribe(({question, answerQuestion}) => {
    if (question) {
      answerQuestion((options.answerQuestion ?? chooseDefaultCandidates)(question));
    }
  });
  const layerIds = await store.getState().openFiles(pickedFiles);
  unsubscribe();
  await waitForImports(context);
  // A failed import is recorded just after its progress ends.
  await new Promise(resolve => setTimeout(resolve, 0));
  const [failure] = store.getState().failures;
  if (failure) {
    throw deserializeError(failure);
  }
  if (namesWithoutCrs.length > 0) {
    throw new Error(`no known projection: layers=${namesWithoutCrs.join(', ')}`);
  }
  const {layers} = context.getState(workspaceStore);
  return layerIds.flatMap(layerId => layers.filter(layer => layer.id === layerId));
}
