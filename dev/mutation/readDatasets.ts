import {inspectFileSet} from '../../src/engine/import/inspectFileSet';
import {openSourceLayer, readDataset} from '../../src/engine/import/openSource';
import {readSourceGeometry} from '../../src/engine/import/readSourceGeometry';
import type {RasterReader} from '../../src/engine/raster/RasterReader';
import {readWindow} from '../../src/engine/raster/readWindow';
import type {FileAccess} from '../../src/engine/runtime/EngineContext';
import {deserializeError} from '../../src/model/errors/AppError';
import type {Geometry} from '../../src/model/geometry';
import {getGeometryBounds} from '../../src/model/geometryParts';
import {WGS84, type Crs} from '../../src/model/projections/crs';
import {createTransformer} from '../../src/model/projections/transform';
import type {FileSource, StoredFile} from '../../src/model/source';

/** Coordinates that are not finite would break the index and every later computation. */
export function assertFinite(values: number[] | null): void {
  if (values && !values.every(Number.isFinite)) {
    throw new Error(`a coordinate is not finite: values=${values}`);
  }
}

export function assertFiniteGeometry(geometry: Geometry | null): void {
  assertFinite(geometry && getGeometryBounds(geometry));
}

/** A system that was accepted must not fail when the map is drawn. */
export function assertUsableCrs(crs: Crs | null): void {
  if (crs?.proj4) {
    createTransformer(crs, WGS84).transformPoint(0, 0);
    createTransformer(WGS84, crs).transformPoint(37, 55);
  }
}

/** Reads the first and the last block of each level, which `describeRaster` may skip. */
async function readCorners(reader: RasterReader): Promise<void> {
  for (const level of reader.levels) {
    await readWindow(level, reader, {left: 0, top: 0, width: 1, height: 1}, 2);
    const [left, top] = [level.width - 1, level.height - 1];
    await readWindow(level, reader, {left, top, width: 1, height: 1});
  }
}

/** Reads the layer for the first frame and then for the snapshot. Returns its feature count. */
async function readVectorLayer(access: FileAccess, source: FileSource): Promise<number> {
  const {reader, store} = await readSourceGeometry(access, source);
  const features = await readDataset(source.entry, () => [
    ...reader.readFeatures({withAttributes: true}),
  ]);
  features.forEach(({geometry}) => assertFiniteGeometry(geometry));
  assertFinite(store.computeExtent().bounds);
  if (store.count !== features.length) {
    throw new Error(`the two reads differ: drawn=${store.count}, stored=${features.length}`);
  }
  return features.length;
}

/** Reads every dataset among the files as an import does. Returns the number of features and rasters. */
export async function readDatasets(access: FileAccess, files: StoredFile[]): Promise<number> {
  const {datasets, failures} = await inspectFileSet(access, {directory: '', files});
  if (failures.length > 0) {
    throw deserializeError(failures[0]);
  }
  let itemCount = 0;
  for (const {source, crs, raster} of datasets.flat()) {
    assertUsableCrs(crs);
    if (raster) {
      assertFinite(raster.bounds);
      await readCorners((await openSourceLayer(access, source)) as RasterReader);
      itemCount++;
    } else {
      itemCount += await readVectorLayer(access, source);
    }
  }
  return itemCount;
}
