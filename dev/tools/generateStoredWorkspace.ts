/** Usage: npx tsx dev/tools/generateStoredWorkspace.ts OUTPUT_DIRECTORY */
import {cpSync, existsSync} from 'node:fs';
import path from 'node:path';
import {buildEngine} from '../../scripts/buildEngine';
import {CATALOG_DATABASE_PATH} from '../../src/model/paths';
import {USER_PROJECTIONS_PATH} from '../../src/storage/userProjectionsFile';
import {openHeadlessApp} from '../headless';
import {fillWorkspace} from '../storedWorkspace/fillWorkspace';

const USER_DATA_PATHS = [CATALOG_DATABASE_PATH, USER_PROJECTIONS_PATH, 'workspaces'];

async function generateStoredWorkspace(outputDirectory: string | undefined): Promise<void> {
  if (!outputDirectory || existsSync(outputDirectory)) {
    throw new Error(`expected a new directory: outputDirectory=${outputDirectory}`);
  }
  await buildEngine();
  const app = await openHeadlessApp();
  try {
    await fillWorkspace(app, await app.createWorkspace('Обход'));
    await app.stop();
    for (const dataPath of USER_DATA_PATHS) {
      cpSync(path.join(app.dataDirectory, dataPath), path.join(outputDirectory, dataPath), {
        recursive: true,
      });
    }
    await app.start();
  } finally {
    await app.close();
  }
}

generateStoredWorkspace(process.argv[2]);
