import {buildSnapshot, inspectFiles, preloadGeometry} from '../../model/protocol/import';
import type {ScanResults} from '../../model/source';
import {createPauser} from '../runtime/createPauser';
import {handle} from '../runtime/EngineContext';
import {inspectFileSet} from './inspectFileSet';
import {openFileSet, openVectorSource, readDataset} from './openSource';
import {readSourceGeometry} from './readSourceGeometry';
import {writeLayerSnapshot} from './writeLayerSnapshot';

/** The app's thread parses the results, so larger ones are left for the next worker to find again. */
const MAX_SENT_SCAN_LENGTH = 256 * 1024;

function limitScanResults(scanResults: ScanResults): ScanResults {
  const length = Object.values(scanResults).reduce((sum, result) => sum + result.length, 0);
  return length <= MAX_SENT_SCAN_LENGTH ? scanResults : {};
}

export const importHandlers = [
  handle(inspectFiles, (pick, context) => inspectFileSet(context, pick)),

  handle(preloadGeometry, async ({layerId, source}, context) => {
    const pause = createPauser();
    const {reader, store, styles} = await readSourceGeometry(context, source, fraction => {
      context.reportProgress(fraction);
      return pause();
    });
    const summary = {
      ...store.computeExtent(),
      fields: reader.fields,
      encoding: reader.encoding,
      featureCount: store.count,
      styles,
      scanResults: limitScanResults(openFileSet(context, source.files).scanResults),
    };
    context.transferStore(layerId, store);
    return summary;
  }),

  handle(buildSnapshot, async ({source, directory, scanResults}, context) => {
    Object.assign(openFileSet(context, source.files).scanResults, scanResults);
    const reader = await openVectorSource(context, source);
    return readDataset(source.entry, () =>
      writeLayerSnapshot(context, directory, {
        fields: reader.fields,
        features: reader.readPackedRows?.() ?? reader.readFeatures({withAttributes: true}),
        estimatedCount: reader.estimatedCount,
      }),
    );
  }),
];
