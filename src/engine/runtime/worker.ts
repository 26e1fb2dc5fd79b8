/** Entry point of an engine worker. */
import {provideSqliteBinary} from '../database/sqlite';
import {handlers} from '../handlers';
import {readAllBytes} from '../io/ByteSource';
import {loadFile, openStoredFile} from '../io/fileSource';
import {provideRasterAssets} from '../raster/rasterAssets';
import {getCatalog} from '../projections/catalog';
import {createGeometryStore, reviveGeometryStore} from '../store/createStore';
import {provideStoreFactory} from '../store/loadStore';
import type {FileAccess} from './EngineContext';
import {RequestServer} from './RequestServer';
import type {WorkerMessage} from './workerMessages';

/** The page is at `engine/<version>/index.html` in the data directory. */
const DATA_DIRECTORY_FROM_PAGE = '../../';

function createServer(pageUrl: string): RequestServer {
  const dataUrl = new URL(DATA_DIRECTORY_FROM_PAGE, pageUrl);
  const files: FileAccess = {
    openFile: file => openStoredFile(file, dataUrl),
    openAsset: name => loadFile(name, new URL(pageUrl)),
    loadFile: path => loadFile(path, dataUrl),
  };
  provideSqliteBinary(() => readAllBytes(files.openAsset('sqlite3.wasm')));
  provideRasterAssets(files);
  if (self.name === 'view') {
    provideStoreFactory(createGeometryStore);
  }
  if (self.name === 'open') {
    // This worker starts while the user is picking a file, whose CRS it will have to identify.
    getCatalog(files);
  }
  return new RequestServer(handlers, files, (message, transfer) =>
    self.postMessage(message, {transfer}),
  );
}

let server: RequestServer;

self.onmessage = ({data}: MessageEvent<WorkerMessage>) => {
  if (typeof data === 'string') {
    server.receive(JSON.parse(data));
  } else if (data.type === 'setup') {
    server = createServer(data.pageUrl);
  } else if (data.type === 'store') {
    server.workspace.setPreloadedStore(data.layerId, reviveGeometryStore(data.store));
  }
};
