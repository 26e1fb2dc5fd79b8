import path from 'node:path';
import {buildPreview} from './preview/buildPreview';
import {type PreviewServerOptions, startPreviewServer} from './preview/server/startPreviewServer';
import {PROJECT_DIRECTORY} from './projectPaths';
import {STAND_IN_SERVER_STARTERS} from './standInServers';

const DEFAULT_PORT = 8099;

/** Listens on `PORT`; without it, on the default port or, when that is taken, on a free one. */
async function startOnAvailablePort(options: PreviewServerOptions) {
  try {
    return await startPreviewServer({...options, port: Number(process.env.PORT ?? DEFAULT_PORT)});
  } catch (error) {
    if ((error as NodeJS.ErrnoException).code !== 'EADDRINUSE' || process.env.PORT) {
      throw error;
    }
    return startPreviewServer({...options, port: 0});
  }
}

async function startPreview(): Promise<void> {
  await buildPreview();
  const standInServers = await Promise.all(STAND_IN_SERVER_STARTERS.map(start => start()));
  const {url} = await startOnAvailablePort({
    stateDirectory: path.resolve(PROJECT_DIRECTORY, process.env.PREVIEW_DATA ?? '.preview-data'),
    isInteractive: true,
    notes: standInServers.flatMap(server => server.notes),
    rebuild: buildPreview,
  });
  console.log(`Mensula is running at ${url}`);
}

startPreview().catch(error => {
  console.error(error);
  process.exit(1);
});
