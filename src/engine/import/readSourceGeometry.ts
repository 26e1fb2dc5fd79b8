import {AppError} from '../../model/errors/AppError';
import {MAX_FEATURE_COUNT} from '../../model/limits';
import type {FileSource} from '../../model/source';
import type {FeatureStyle} from '../../model/style';
import type {VectorReader} from '../formats/driver';
import type {FileAccess} from '../runtime/EngineContext';
import {createGeometryStore} from '../store/createStore';
import type {GeometryStore, StoreEntry} from '../store/GeometryStore';
import {openVectorSource, readDataset} from './openSource';
import {StyleRegistry} from './StyleRegistry';

const PROGRESS_INTERVAL_FEATURES = 1024;

function assertFeatureCount(fileName: string, featureCount: number): void {
  if (featureCount > MAX_FEATURE_COUNT) {
    throw new AppError(
      'tooManyFeatures',
      `too many features: name=${fileName}, featureCount=${featureCount}, limit=${MAX_FEATURE_COUNT}`,
      {fileName, limit: MAX_FEATURE_COUNT},
    );
  }
}

/** Reads what the map needs from a source file. Feature and style ids equal the snapshot's. */
export async function readSourceGeometry(
  files: FileAccess,
  source: FileSource,
  onProgress?: (fraction: number) => Promise<void>,
): Promise<{reader: VectorReader; store: GeometryStore; styles: Record<string, FeatureStyle>}> {
  const reader = await openVectorSource(files, source);
  assertFeatureCount(source.entry, reader.estimatedCount);
  const store = createGeometryStore(source.files.reduce((sum, {size}) => sum + size, 0));
  store.reserveFeatures(reader.estimatedCount);
  const registry = new StyleRegistry();
  await readDataset(source.entry, async () => {
    const features =
      reader.readPackedFeatures?.(store) ?? reader.readFeatures({withAttributes: false});
    const entry: StoreEntry = {geometry: null};
    for (const {geometry, style, textObject} of features) {
      // A MIF without its MID has no estimate.
      assertFeatureCount(source.entry, store.count + 1);
      entry.geometry = geometry;
      entry.styleId = registry.getStyleId(style);
      entry.textObject = textObject;
      store.setFeature(store.count + 1, entry);
      if (onProgress && store.count % PROGRESS_INTERVAL_FEATURES === 0) {
        await onProgress(store.count / reader.estimatedCount);
      }
    }
  });
  return {reader, store, styles: registry.styles};
}
