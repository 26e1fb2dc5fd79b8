import type {FileSource, StoredFile} from '../../model/source';
import {toFileError} from '../formats/common/errors';
import type {FileSet, FormatDriver, LayerReader, VectorReader} from '../formats/driver';
import {rasterDrivers} from '../formats/rasterDrivers';
import {vectorDrivers} from '../formats/vectorDrivers';
import type {FileAccess} from '../runtime/EngineContext';
import {createFileSet} from './fileSet';

/** Rasters come first, since a `.tab` may register an image instead of holding a table. */
export const drivers: FormatDriver[] = [...rasterDrivers, ...vectorDrivers];

type FileOpener = Pick<FileAccess, 'openFile'>;

let latestFileSet: {key: string; fileSet: FileSet} | undefined;

/** The steps of one import share a file set, and so the bytes that it has loaded. */
export function openFileSet(access: FileOpener, files: StoredFile[]): FileSet {
  const key = JSON.stringify(files);
  if (latestFileSet?.key !== key) {
    latestFileSet = {key, fileSet: createFileSet(files.map(file => access.openFile(file)))};
  }
  return latestFileSet.fileSet;
}

/** Runs `read`, and reports a failure that a driver did not foresee as damage to the file. */
export async function readDataset<Result>(
  fileName: string,
  read: () => Result | Promise<Result>,
): Promise<Result> {
  try {
    return await read();
  } catch (error) {
    throw toFileError(error, fileName);
  }
}

/** Opens the reader of the layer that `source` describes. */
export function openSourceLayer(access: FileOpener, source: FileSource): Promise<LayerReader> {
  return readDataset(source.entry, async () => {
    const fileSet = openFileSet(access, source.files);
    const driver = drivers.find(
      candidate => candidate.format === source.format && candidate.identify(source.entry, fileSet),
    );
    const readers = (await driver?.open(source.entry, fileSet, source.options)) ?? [];
    const reader = readers.find(({name}) => source.layerName === null || name === source.layerName);
    if (!reader) {
      throw new Error(`no layer: format=${source.format}, layerName=${source.layerName}`);
    }
    return reader;
  });
}

export async function openVectorSource(
  access: FileOpener,
  source: FileSource,
): Promise<VectorReader> {
  const reader = await openSourceLayer(access, source);
  if (reader.kind !== 'vector') {
    throw new Error(`expected a vector layer: entry=${source.entry}, kind=${reader.kind}`);
  }
  return reader;
}
