import path from 'node:path';
import {assignFeatures, deleteFeatures, updateFeatures} from '../../src/model/changes/buildChanges';
import {deserializeError} from '../../src/model/errors/AppError';
import type {Layer, VectorLayer} from '../../src/model/layer';
import {BYTES_PER_MEGABYTE} from '../../src/model/limits';
import {analysisStore} from '../../src/stores/analysis/analysisStore';
import type {WorkspaceContext} from '../../src/stores/context';
import {pyramidStore} from '../../src/stores/raster/pyramidStore';
import {scriptRunStore} from '../../src/stores/scripts/scriptRunStore';
import {sqlStore} from '../../src/stores/sql/sqlStore';
import {workspaceListStore} from '../../src/stores/workspace/workspaceListStore';
import {workspaceStore} from '../../src/stores/workspace/workspaceStore';
import {createRequest, shareExport} from '../export/exportSteps';
import {importFiles, importGeoJson, listSiblings, type HeadlessApp} from '../headless';
import {attachPython} from '../headless/attachPython';
import {launchWebViewBrowser} from '../headless/headlessWebView';

/** A piece of the user's work. It resolves once the app has confirmed it, or else rejects. */
export type Job = (context: WorkspaceContext, app: HeadlessApp) => Promise<unknown>;

const SCRIPT_WITH_TWO_COMMITS = `import mensula
for parcel in mensula.get_layer("parcels"):
    parcel["status"] = "done"
mensula.commit()
marks = mensula.create_layer("marks", {"name": str}, projection=4326)
marks.add({"type": "Point", "coordinates": [38.77, 55.1]}, {"name": "first"})
mensula.commit()
`;

/** Enough text for three parts of a snapshot. */
const LARGE_FEATURES = Array.from({length: 10}, (_, index) => ({
  geometry: {type: 'Point' as const, coordinates: [38 + index / 10, 55]},
  properties: {text: String(index).padEnd(BYTES_PER_MEGABYTE, '.')},
}));

const importSample = (context: WorkspaceContext, fileName: string) =>
  importFiles(context, listSiblings(path.join(__dirname, '../sample-data', fileName)));

const findLayer = (context: WorkspaceContext, name: string) =>
  context.repository.state.layers.find(layer => layer.name === name) as Layer;

const getParcels = (context: WorkspaceContext) => findLayer(context, 'parcels') as VectorLayer;

const listIds = ({lastFeatureId}: VectorLayer) =>
  Array.from({length: lastFeatureId}, (_, index) => index + 1);

async function runStatement(context: WorkspaceContext, sql: string): Promise<void> {
  context.getState(sqlStore).setText(sql);
  await context.getState(sqlStore).runQuery();
  const {run} = context.getState(sqlStore);
  if ('error' in run) {
    throw deserializeError(run.error);
  }
}

/** Makes the workspace that every job starts from. Its last edit deleted ten parcels. */
export async function prepareWorkspace(app: HeadlessApp): Promise<WorkspaceContext> {
  const context = await app.createWorkspace();
  await importSample(context, 'parcels.shp');
  await importSample(context, 'relief.tif');
  const parcels = getParcels(context);
  await context
    .getState(workspaceStore)
    .applyChanges(deleteFeatures(parcels, listIds(parcels).slice(-10)));
  return context;
}

export const JOBS: Record<string, Job> = {
  import: context => importSample(context, 'streets.tab'),

  edit: context =>
    context
      .getState(workspaceStore)
      .applyChanges(
        updateFeatures(getParcels(context), [
          {id: 1, geometry: {type: 'Point', coordinates: [1, 2]}, attributes: {pop: 7}},
        ]),
      ),

  bulkEdit(context) {
    const parcels = getParcels(context);
    const changes = assignFeatures(parcels, listIds(parcels), {attributes: {status: 'done'}});
    return context.getState(workspaceStore).applyChanges(changes);
  },

  undo: context => context.getState(workspaceStore).undo(),

  sqlUpdate: context => runStatement(context, 'UPDATE parcels SET pop = pop + 1'),

  async scriptCommit(context) {
    const browser = await launchWebViewBrowser();
    await attachPython(browser, context);
    const script = {id: 'reliability', name: 'Reliability', code: SCRIPT_WITH_TWO_COMMITS};
    await context
      .getState(scriptRunStore)
      .runScript(script)
      .finally(() => browser.close());
    const error = context.getState(scriptRunStore).run?.error;
    if (error) {
      throw error.cause ? deserializeError(error.cause) : new Error(error.message);
    }
  },

  export: (context, app) => shareExport(app, createRequest(getParcels(context), 'SHP')),

  async analysis(context) {
    const request = {
      operation: {type: 'buffer', distanceMeters: 5, segments: 4, dissolve: false} as const,
      input: {layerId: getParcels(context).id, selectedOnly: false},
      other: null,
    };
    await context.getState(analysisStore).run(request, 'zones');
    const {error} = context.getState(analysisStore);
    if (error) {
      throw error;
    }
  },

  async pyramid(context) {
    const {id} = findLayer(context, 'relief');
    await context.getState(pyramidStore).buildPyramid(id);
    const job = context.getState(pyramidStore).jobs[id];
    if (job?.state === 'failed') {
      throw deserializeError(job.error);
    }
  },

  removeLayer: context => context.getState(workspaceStore).removeLayer(getParcels(context).id),

  deleteWorkspace: context => context.getState(workspaceListStore).remove(context.workspaceId),

  importInParts: context => importGeoJson(context, 'notes', LARGE_FEATURES),

  // Its rows are too large for one message, and are staged in a table.
  sqlUpdateInParts: context =>
    runStatement(context, 'UPDATE parcels SET geom = ST_Buffer(geom, 5, 64)'),
};
