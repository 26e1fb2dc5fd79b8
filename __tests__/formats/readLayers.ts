import path from 'node:path';
import {
  createMemoryFileSet,
  readDirectoryFiles,
  type MemoryFiles,
} from '../../dev/formats/memoryFiles';
import type {SourceFeature, VectorReader} from '../../src/engine/formats/driver';
import {vectorDrivers} from '../../src/engine/formats/vectorDrivers';
import type {AttributeValue} from '../../src/model/feature';
import type {ReadOptions} from '../../src/model/source';

export interface ReadLayer extends VectorReader {
  features: SourceFeature[];
  /** The attributes of each feature by field name. */
  rows: Record<string, AttributeValue>[];
}

export function readFixture(directoryName: string): Record<string, Uint8Array> {
  return readDirectoryFiles(path.join(__dirname, '../fixtures/formats', directoryName));
}

/** Reads the first dataset among the files to its end. */
export async function readLayers(
  files: MemoryFiles,
  options: ReadOptions = {},
): Promise<ReadLayer[]> {
  const fileSet = createMemoryFileSet(files);
  const [dataset] = fileSet.names.flatMap(name =>
    vectorDrivers.filter(driver => driver.identify(name, fileSet)).map(driver => ({name, driver})),
  );
  const readers = dataset
    ? ((await dataset.driver.open(dataset.name, fileSet, options)) as VectorReader[])
    : [];
  return readers.map(reader => {
    const features = [...reader.readFeatures({withAttributes: true})];
    const rows = features.map(({values}) =>
      Object.fromEntries(reader.fields.map(({name}, index) => [name, values[index]])),
    );
    return {...reader, features, rows};
  });
}

export async function readLayer(files: MemoryFiles, options: ReadOptions = {}): Promise<ReadLayer> {
  return (await readLayers(files, options))[0];
}

export function omitFile(files: MemoryFiles, name: string): MemoryFiles {
  return Object.fromEntries(Object.entries(files).filter(([other]) => other !== name));
}
