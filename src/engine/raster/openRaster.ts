import {AppError, getErrorMessage} from '../../model/errors/AppError';
import type {RasterLayer} from '../../model/rasterLayer';
import type {StoredFile} from '../../model/source';
import {openSourceLayer} from '../import/openSource';
import type {FileAccess} from '../runtime/EngineContext';
import {openPyramid} from './pyramid/pyramidFile';
import type {RasterReader} from './RasterReader';

/** Each open file holds its own read-ahead buffers. */
const MAX_OPEN_READER_COUNT = 12;

/** By source and pyramid, least recently used first. */
const readers = new Map<string, Promise<RasterReader>>();

export async function openRasterSource(
  access: FileAccess,
  {source}: RasterLayer,
): Promise<RasterReader> {
  const reader = await openSourceLayer(access, source);
  if (reader.kind === 'vector') {
    throw new Error(`expected a raster layer: entry=${source.entry}`);
  }
  return reader;
}

function addPyramid(
  access: FileAccess,
  reader: RasterReader,
  file: StoredFile,
  layerName: string,
): RasterReader {
  try {
    return {...reader, levels: [reader.levels[0], ...openPyramid(access.openFile(file), reader)]};
  } catch (error) {
    throw new AppError('pyramidDamaged', `${file.path}: ${getErrorMessage(error)}`, {layerName});
  }
}

/** Returns the layer's reader, in which the levels of its pyramid replace the file's overviews. */
export function openRaster(access: FileAccess, layer: RasterLayer): Promise<RasterReader> {
  const {source, pyramid} = layer;
  const key = JSON.stringify([source.directory, source.entry, pyramid?.file.path]);
  const reader =
    readers.get(key) ??
    openRasterSource(access, layer)
      .then(opened => (pyramid ? addPyramid(access, opened, pyramid.file, layer.name) : opened))
      .catch(error => {
        readers.delete(key);
        throw error;
      });
  readers.delete(key);
  readers.set(key, reader);
  if (readers.size > MAX_OPEN_READER_COUNT) {
    const [oldestKey] = readers.keys();
    readers.delete(oldestKey);
  }
  return reader;
}
