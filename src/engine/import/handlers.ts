import {buildSnapshot, inspectFiles, preloadGeometry} from '../../model/protocol/import';
import {createPauser} from '../runtime/createPauser';
import {handle} from '../runtime/EngineContext';
import {inspectFileSet} from './inspectFileSet';
import {openVectorSource, readDataset} from './openSource';
import {readSourceGeometry} from './readSourceGeometry';
import {writeLayerSnapshot} from './writeLayerSnapshot';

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
    };
    context.transferStore(layerId, store);
    return summary;
  }),

  handle(buildSnapshot, async ({source, directory}, context) => {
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
