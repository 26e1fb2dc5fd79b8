import {isCancellation, serializeError, type SerializedError} from '../../model/errors/AppError';
import {WGS84} from '../../model/projections/crs';
import {prepareSql} from '../../model/protocol/sql';
import {findMentionedTables} from '../../model/sql/completion';
import {hasSpatialRelation} from '../../model/sql/functions';
import {defineWorkspaceStore} from '../context';
import {mapViewStore} from '../map/mapViewStore';
import {selectionStore} from '../workspace/selectionStore';
import {workspaceStore} from '../workspace/workspaceStore';
import {listConnectionTargets} from './connectionTargets';
import {createLatestWriter} from '../createLatestWriter';
import {createLocalTarget, LOCAL_TARGET_ID} from './localTarget';
import type {QueryRows, QueryTarget, QueryUpdate} from './queryTarget';
import {runWithTimeout} from './runWithTimeout';
import {sqlHistoryStore} from './sqlHistoryStore';

const DRAFT_DOCUMENT_KIND = 'sqlDraft';

export type QueryRun =
  | {status: 'idle' | 'running' | 'cancelled'}
  | {status: 'failed'; sql: string; error: SerializedError}
  | {status: 'done'; id: number; durationMs: number; outcome: QueryRows | QueryUpdate};

interface SqlState {
  text: string;
  /** Increases when `text` is replaced other than by typing. */
  textVersion: number;
  /** The local tables come first. */
  targets: QueryTarget[];
  targetId: string;
  run: QueryRun;
  setText(text: string): void;
  loadText(text: string): void;
  /** Has the engine open the layers that `text` names, while the user is still typing. */
  prepareEngine(): Promise<void>;
  refreshTargets(): Promise<void>;
  setTarget(targetId: string): void;
  /** Never rejects: the outcome is in `run`. Does nothing while a statement is running. */
  runQuery(): Promise<void>;
  cancel(): void;
  /** Selects the features behind `rows` and zooms to them. */
  selectFeatures(rows: QueryRows): Promise<void>;
  saveAsLayer(rows: QueryRows, name: string): Promise<void>;
}

export function getActiveTarget({targets, targetId}: SqlState): QueryTarget {
  return targets.find(target => target.id === targetId) ?? targets[0];
}

export const sqlStore = defineWorkspaceStore<SqlState>((context, set, get) => {
  const {documents, reportError} = context;
  const workspace = context.getStore(workspaceStore);
  const saveDraft = createLatestWriter((text: string) =>
    documents.put(DRAFT_DOCUMENT_KIND, '', text),
  );
  let controller: AbortController | null = null;
  let runCount = 0;
  let preparedRequestJson = '';

  documents.get<string>(DRAFT_DOCUMENT_KIND, '').then(draft => {
    if (draft && get().text === '') {
      get().loadText(draft);
    }
  }, reportError);
  workspace.subscribe(({layers}, previous) => {
    if (layers !== previous.layers) {
      set({targets: [createLocalTarget(context, layers), ...get().targets.slice(1)]});
    }
  });

  return {
    text: '',
    textVersion: 0,
    targets: [createLocalTarget(context, workspace.getState().layers)],
    targetId: LOCAL_TARGET_ID,
    run: {status: 'idle'},

    setText(text) {
      set({text});
      saveDraft(text).catch(reportError);
    },

    loadText(text) {
      get().setText(text);
      set({textVersion: get().textVersion + 1});
    },

    async prepareEngine() {
      const {text, targetId} = get();
      const layers =
        targetId === LOCAL_TARGET_ID ? findMentionedTables(text, workspace.getState().layers) : [];
      const request = {
        layerIds: layers.map(layer => layer.id),
        needsSpatialIndex: hasSpatialRelation(text),
      };
      if (JSON.stringify(request) !== preparedRequestJson) {
        preparedRequestJson = JSON.stringify(request);
        await context.engine.call(prepareSql, request);
      }
    },

    async refreshTargets() {
      const connectionTargets = await listConnectionTargets(context);
      set({targets: [get().targets[0], ...connectionTargets]});
    },

    setTarget: targetId => set({targetId}),

    async runQuery() {
      if (controller) {
        return;
      }
      const sql = get().text;
      const startTime = Date.now();
      controller = new AbortController();
      set({run: {status: 'running'}});
      try {
        const outcome = await runWithTimeout(controller, signal =>
          getActiveTarget(get()).run(sql, signal),
        );
        if (outcome.kind === 'update') {
          await outcome.apply();
        }
        set({run: {status: 'done', id: ++runCount, durationMs: Date.now() - startTime, outcome}});
        context.getState(sqlHistoryStore).add(sql.trim()).catch(reportError);
      } catch (error) {
        set({
          run: isCancellation(error)
            ? {status: 'cancelled'}
            : {status: 'failed', sql, error: serializeError(error)},
        });
      } finally {
        controller = null;
      }
    },

    cancel: () => controller?.abort(),

    async selectFeatures({findFeatures}) {
      if (findFeatures) {
        const {layerId, featureIds} = await findFeatures();
        context.getState(selectionStore).setSelection({[layerId]: featureIds});
        await context.getState(mapViewStore).zoomToFeatures(layerId, featureIds);
      }
    },

    async saveAsLayer(rows, name) {
      if (rows.saveAsLayer) {
        return rows.saveAsLayer(name);
      }
      const {mapProjection, addDerivedLayer} = workspace.getState();
      const crs = rows.crs ?? mapProjection?.crs ?? WGS84;
      await addDerivedLayer({name, crs, origin: 'query', build: rows.buildLayer});
    },
  };
});
