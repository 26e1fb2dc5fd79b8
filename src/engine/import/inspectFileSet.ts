import {AppError, serializeError} from '../../model/errors/AppError';
import type {ImportCandidate, Inspection} from '../../model/protocol/import';
import type {FileSource, StoredFile} from '../../model/source';
import type {FileSet, FormatDriver, LayerReader} from '../formats/driver';
import {resolveCrs} from '../projections/resolveCrs';
import {describeRaster} from '../raster/describeRaster';
import type {FileAccess} from '../runtime/EngineContext';
import {drivers, openFileSet, readDataset} from './openSource';

interface PickedFiles {
  directory: string;
  files: StoredFile[];
}

async function describeLayer(
  access: FileAccess,
  reader: LayerReader,
  source: FileSource,
): Promise<ImportCandidate> {
  const isVector = reader.kind === 'vector';
  return {
    name: reader.name,
    source: {
      ...source,
      encoding: isVector ? reader.encoding : null,
      metadata: reader.metadata ?? {},
    },
    crs: reader.crs && resolveCrs(reader.crs, access),
    missingCrsFile: reader.missingCrsFile ?? null,
    fields: isVector ? reader.fields : [],
    estimatedCount: isVector ? reader.estimatedCount : null,
    raster: isVector ? null : await describeRaster(reader),
  };
}

async function describeDataset(
  access: FileAccess,
  pick: PickedFiles,
  fileSet: FileSet,
  driver: FormatDriver,
  entry: string,
): Promise<ImportCandidate[]> {
  const readers = await driver.open(entry, fileSet, {});
  const candidates: ImportCandidate[] = [];
  for (const reader of readers) {
    const source: FileSource = {
      ...pick,
      type: 'file',
      format: driver.format,
      entry,
      layerName: readers.length > 1 ? reader.name : null,
      options: {},
      encoding: null,
      metadata: {},
    };
    candidates.push(await describeLayer(access, reader, source));
  }
  return candidates;
}

/** Opens every dataset of the pick. One that fails does not keep the others from opening. */
export async function inspectFileSet(access: FileAccess, pick: PickedFiles): Promise<Inspection> {
  const fileSet = openFileSet(access, pick.files);
  const inspection: Inspection = {datasets: [], failures: []};
  for (const entry of fileSet.names) {
    try {
      await readDataset(entry, async () => {
        const driver = drivers.find(candidate => candidate.identify(entry, fileSet));
        if (driver) {
          inspection.datasets.push(await describeDataset(access, pick, fileSet, driver, entry));
        }
      });
    } catch (error) {
      const failure = serializeError(error);
      // Each sibling of an incomplete set reports the same missing file.
      if (!inspection.failures.some(({message}) => message === failure.message)) {
        inspection.failures.push(failure);
      }
    }
  }
  if (inspection.datasets.flat().length === 0 && inspection.failures.length === 0) {
    const fileName = pick.files.map(file => file.name).join(', ');
    throw new AppError('unsupportedFormat', `no dataset in the files: ${fileName}`, {fileName});
  }
  return inspection;
}
