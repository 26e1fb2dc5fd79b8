import {getLanguage} from '../../../src/i18n/instance';
import {getField} from '../../../src/model/changes/buildChanges';
import {getVectorLayer, type Layer} from '../../../src/model/layer';
import {createRangesTheme} from '../../../src/model/thematic/themeRules';
import {thematicStore} from '../../../src/stores/cartography/thematicStore';
import type {AppContext} from '../../../src/stores/context';
import {mapViewStore} from '../../../src/stores/map/mapViewStore';
import {workspaceListStore} from '../../../src/stores/workspace/workspaceListStore';
import {workspaceStore} from '../../../src/stores/workspace/workspaceStore';
import {importPickedFiles} from '../../importPickedFiles';
import {createProxy} from '../browser/createProxy';
import {defineAction} from '../defineAction';
import {
  DEMO_LAYERS,
  DEMO_POPULATION_BREAKS,
  DEMO_THEME_NAMES,
  DEMO_VIEW_BOUNDS,
  DEMO_WORKSPACE_NAMES,
  getDemoLayerName,
} from '../demoWorkspace';

async function createWorkspace(context: AppContext, name: string): Promise<void> {
  const {create, open} = context.getState(workspaceListStore);
  await open(await create(name));
}

async function importSampleDataset(context: AppContext, datasetName: string): Promise<Layer> {
  const sampleFiles = await createProxy('session', ['listSampleFiles']).listSampleFiles();
  const datasetFiles = sampleFiles.filter(file => file.name.startsWith(`${datasetName}.`));
  if (datasetFiles.length === 0) {
    throw new Error(`dev/sample-data has no dataset "${datasetName}"`);
  }
  const [layer] = await importPickedFiles(context, datasetFiles);
  return layer;
}

async function resetNavigation(routeNames: string[]): Promise<void> {
  // Tests import this file in Node, where React Navigation cannot load.
  const {navigationRef} = await import('../../../src/navigation/navigationRef');
  if (!navigationRef.isReady()) {
    await new Promise(resolve => navigationRef.addListener('ready', resolve));
  }
  navigationRef.resetRoot({index: routeNames.length - 1, routes: routeNames.map(name => ({name}))});
}

/** Creates a workspace of sample datasets, the first one lowest, and shows its map. */
export const openSampleWorkspace = defineAction(
  'openSampleWorkspace',
  async (context, {name = 'Town', datasets}: {name?: string; datasets: string[]}) => {
    await createWorkspace(context, name);
    const layers: Layer[] = [];
    for (const datasetName of datasets) {
      layers.push(await importSampleDataset(context, datasetName));
    }
    await resetNavigation(['Workspaces', 'Workspace']);
    return layers;
  },
);

/** Opens the files of `app.queueFiles` in the open workspace, accepting every default. */
export const importQueuedFiles = defineAction('importQueuedFiles', async context =>
  importPickedFiles(
    context,
    await context.services.documentPicker.pickFiles({startDirectory: null}),
  ),
);

/** Returns the layers of the open workspace, topmost first. */
export const getLayers = defineAction(
  'getLayers',
  context => context.getState(workspaceStore).layers,
);

async function addPopulationTheme(context: AppContext, baseLayerId: string): Promise<void> {
  const {saveTheme} = context.getState(thematicStore);
  const parcels = getVectorLayer(context.getState(workspaceStore).layers, baseLayerId);
  const ranges = createRangesTheme(getField(parcels, 'pop').column, DEMO_POPULATION_BREAKS);
  const theme = {...ranges, method: 'manual' as const};
  await saveTheme({layerId: null, baseLayerId, name: DEMO_THEME_NAMES[getLanguage()], theme});
}

/** Creates a styled workspace of the whole sample town and shows its map. */
export const loadDemoWorkspace = defineAction('loadDemoWorkspace', async context => {
  await resetNavigation(['Workspaces']);
  await createWorkspace(context, DEMO_WORKSPACE_NAMES[getLanguage()]);
  const {updateLayer, moveLayer} = context.getState(workspaceStore);
  const layerIds = new Map<string, string>();
  // The first layer sets the map's projection.
  for (const datasetName of new Set(['parcels', ...Object.keys(DEMO_LAYERS)])) {
    layerIds.set(datasetName, (await importSampleDataset(context, datasetName)).id);
  }
  for (const [datasetName, getPatch] of Object.entries(DEMO_LAYERS)) {
    const layerId = layerIds.get(datasetName)!;
    const name = getDemoLayerName(datasetName, getLanguage());
    await updateLayer(layerId, {...getPatch(getLanguage()), name});
    await moveLayer(layerId, 0);
  }
  await addPopulationTheme(context, layerIds.get('parcels')!);
  const mapView = context.getState(mapViewStore);
  await mapView.restored;
  mapView.zoomToBounds(DEMO_VIEW_BOUNDS, undefined, 0);
  await resetNavigation(['Workspaces', 'Workspace']);
});
