/** Reads damaged inputs in a web worker, which has the image decoders that the engine uses. */
import {provideSqliteBinary} from '../../src/engine/database/sqlite';
import {readAllBytes} from '../../src/engine/io/ByteSource';
import {loadFile} from '../../src/engine/io/fileSource';
import {provideRasterAssets} from '../../src/engine/raster/rasterAssets';
import {checkMutations} from './checkMutation';
import {readInput, type InputKind} from './readInput';

export interface MutationBatch {
  kind: InputKind;
  hasEndMark: boolean;
  directoryUrl: string;
  fileNames: string[];
  seeds: number[];
}

export interface MutationWorkerScope {
  checkBatch(batch: MutationBatch): Promise<string[]>;
}

// The page names the worker with the URL of the engine's directory.
const assets = {openAsset: (name: string) => loadFile(name, new URL(self.name))};

provideSqliteBinary(() => readAllBytes(assets.openAsset('sqlite3.wasm')));
provideRasterAssets(assets);

const scope: MutationWorkerScope = {
  checkBatch({kind, hasEndMark, directoryUrl, fileNames, seeds}) {
    const files = Object.fromEntries(
      fileNames.map(name => [name, readAllBytes(loadFile(name, new URL(directoryUrl)))]),
    );
    return checkMutations({files, hasEndMark, read: copy => readInput(kind, copy, assets)}, seeds);
  },
};

Object.assign(self, scope);
self.postMessage('ready');
