import {createFileSet} from '../../src/engine/import/fileSet';
import {drivers, readDataset} from '../../src/engine/import/openSource';
import type {LayerReader} from '../../src/engine/formats/driver';
import {createMemorySource} from '../../src/engine/io/ByteSource';
import {describeRaster} from '../../src/engine/raster/describeRaster';
import type {RasterReader} from '../../src/engine/raster/RasterReader';
import {readWindow} from '../../src/engine/raster/readWindow';
import {serializeError} from '../../src/model/errors/AppError';
import {getGeometryBounds} from '../../src/model/geometryParts';
import {mutateFiles} from './mutations';

type Files = Record<string, Uint8Array>;

export interface DatasetSummary {
  /** Null when no driver takes any of the files. */
  format: string | null;
  /** Features, or rasters. */
  itemCount: number;
  hasFiniteBounds: boolean;
}

/** Nothing in a CSV tells a cut between two rows from the end of the table. */
const FORMATS_WITHOUT_END_MARK = ['CSV'];

/** Reads the first and the last block of each level, which `describeRaster` may skip. */
async function readCorners(reader: RasterReader): Promise<void> {
  for (const level of reader.levels) {
    await readWindow(level, reader, {left: 0, top: 0, width: 1, height: 1}, 2);
    const [left, top] = [level.width - 1, level.height - 1];
    await readWindow(level, reader, {left, top, width: 1, height: 1});
  }
}

async function readLayer(reader: LayerReader, summary: DatasetSummary): Promise<void> {
  if (reader.kind !== 'vector') {
    await describeRaster(reader);
    await readCorners(reader);
    summary.itemCount++;
    return;
  }
  for (const {geometry} of reader.readFeatures({withAttributes: true})) {
    const bounds = geometry && getGeometryBounds(geometry);
    summary.hasFiniteBounds &&= bounds?.every(Number.isFinite) ?? true;
    summary.itemCount++;
  }
}

/** Reads every dataset among the files to its end, as an import does. */
export async function readDatasets(files: Files): Promise<DatasetSummary> {
  const sources = Object.entries(files).map(([name, bytes]) => createMemorySource(name, bytes));
  const fileSet = await readDataset(sources[0].name, () => createFileSet(sources));
  const summary: DatasetSummary = {format: null, itemCount: 0, hasFiniteBounds: true};
  for (const entry of fileSet.names) {
    await readDataset(entry, async () => {
      const driver = drivers.find(candidate => candidate.identify(entry, fileSet));
      summary.format = driver?.format ?? summary.format;
      for (const reader of (await driver?.open(entry, fileSet, {})) ?? []) {
        await readLayer(reader, summary);
      }
    });
  }
  return summary;
}

/** Reads one damaged copy of a dataset. Returns what is wrong with the outcome, or null. */
export async function checkMutation(
  files: Files,
  original: DatasetSummary,
  seed: number,
): Promise<string | null> {
  const mutation = mutateFiles(files, seed);
  try {
    const {format, itemCount, hasFiniteBounds} = await readDatasets(mutation.files);
    if (!hasFiniteBounds) {
      return `${mutation.description}: a coordinate is not finite`;
    }
    const isShorter =
      format &&
      mutation.isTruncation &&
      itemCount < original.itemCount &&
      !FORMATS_WITHOUT_END_MARK.includes(format);
    return isShorter
      ? `${mutation.description}: ${itemCount} of ${original.itemCount} features, and no error`
      : null;
  } catch (error) {
    const {code, message, parameters} = serializeError(error);
    return parameters.fileName
      ? null
      : `${mutation.description}: ${code} names no file: ${message}`;
  }
}
