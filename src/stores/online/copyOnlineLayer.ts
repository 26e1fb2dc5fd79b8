import type {CallOptions} from '../../bridge/EngineClient';
import {AppError} from '../../model/errors/AppError';
import {MAX_COPY_FEATURE_COUNT} from '../../model/online/limits';
import type {OnlineFeatureLayer} from '../../model/onlineLayer';
import {savePages, type ReplyFile} from '../../model/protocol/online';
import {PageReader, type PageFetcher} from '../../online/PageReader';
import type {WorkspaceContext} from '../context';
import {workspaceStore} from '../workspace/workspaceStore';
import {createServiceClient} from './createServiceClient';
import {getFeatureDecoding, readAllFeatures} from './readLayerFeatures';

/** Adds all features as a local layer and resolves to its id. A part of them is never saved. */
export async function copyOnlineLayer(
  context: WorkspaceContext,
  layer: OnlineFeatureLayer,
  {signal, onProgress}: CallOptions = {},
): Promise<string> {
  const client = createServiceClient(context);
  const files: ReplyFile[] = [];
  const fetchPage: PageFetcher = async request => {
    const file = await client.fetchFile(request);
    files.push(file);
    return file;
  };
  const decoding = getFeatureDecoding(layer);
  const reader = new PageReader(
    context.engine,
    decoding,
    fetchPage,
    signal,
    ({featureCount}, matchedCount) => {
      if (matchedCount) {
        onProgress?.(featureCount / matchedCount);
      }
    },
  );
  try {
    if (!(await readAllFeatures(context, layer, reader, MAX_COPY_FEATURE_COUNT))) {
      const {featureCount} = reader;
      throw new AppError(
        'copyIncomplete',
        `layer has more features: name=${layer.name}, featureCount=${featureCount}`,
        {
          layerName: layer.name,
          featureCount,
          limit: MAX_COPY_FEATURE_COUNT,
        },
      );
    }
    const {layerId} = await context.getState(workspaceStore).addDerivedLayer({
      name: layer.name,
      crs: layer.crs,
      origin: 'query',
      build: directory =>
        context.engine.call(savePages, {pages: reader.pages, decoding, directory}, {signal}),
    });
    return layerId;
  } finally {
    await Promise.all(files.map(file => client.removeFile(file)));
  }
}
