import assert from 'node:assert/strict';
import path from 'node:path';
import {setTimeout} from 'node:timers/promises';
import {workspaceListStore} from '../../src/stores/workspace/workspaceListStore';
import {importFiles, listSiblings} from '../headless';
import {drawLayer} from '../headless/drawLayer';
import {queryRows} from '../headless/queryRows';
import {measureAppHeapMegabytes, readMemoryUse} from './memoryUse';
import type {ScenarioRun} from './ScenarioRun';

const FILE_PATHS = ['parcels.shp', 'relief.tif'].flatMap(fileName =>
  listSiblings(path.join(__dirname, '../sample-data', fileName)),
);
const WORKSPACE_COUNT = 50;
const WORKSPACES_PER_STEP = 10;
/** A browser returns the memory of stopped workers to the system only after a pause. */
const REST_MS = 5000;
/** From the first step to the last. */
const MAX_ENGINE_GROWTH_MEGABYTES = 20;
const MAX_APP_HEAP_GROWTH_MEGABYTES = 2;

async function openAndCloseWorkspace({app}: ScenarioRun, name: string): Promise<void> {
  const context = await app.createWorkspace(name);
  for (const layer of await importFiles(context, FILE_PATHS)) {
    await drawLayer(context, layer);
  }
  await queryRows(context, 'SELECT count(*) FROM parcels');
  await app.context.getState(workspaceListStore).close();
}

async function measureMemoryAtRest({app}: ScenarioRun): Promise<{engine: number; appHeap: number}> {
  await app.enginePage.collectGarbage?.();
  await setTimeout(REST_MS);
  const use = {engine: readMemoryUse().engineMegabytes, appHeap: measureAppHeapMegabytes()};
  console.log(`  at rest: engine ${use.engine} MB, app heap ${use.appHeap.toFixed(1)} MB`);
  return use;
}

/** Opens and closes workspaces, and checks that they leave no memory behind. */
export async function runWorkspaces(run: ScenarioRun): Promise<void> {
  const uses: {engine: number; appHeap: number}[] = [];
  for (let first = 1; first <= WORKSPACE_COUNT; first += WORKSPACES_PER_STEP) {
    const last = first + WORKSPACES_PER_STEP - 1;
    await run.measureStep(`${first} to ${last}`, async () => {
      for (let number = first; number < last; number++) {
        await openAndCloseWorkspace(run, `Workspace ${number}`);
      }
      // Closing the last one replaces WebKit's page, so its memory is at its highest now.
      uses.push(await measureMemoryAtRest(run));
      await openAndCloseWorkspace(run, `Workspace ${last}`);
    });
  }
  const [firstUse, lastUse] = [uses[0], uses[uses.length - 1]];
  assert.ok(lastUse.engine - firstUse.engine <= MAX_ENGINE_GROWTH_MEGABYTES, 'the engine grew');
  assert.ok(lastUse.appHeap - firstUse.appHeap <= MAX_APP_HEAP_GROWTH_MEGABYTES, 'the app grew');
}
