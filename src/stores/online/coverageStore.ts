import {createId} from '../../model/createId';
import type {Bounds} from '../../model/geometry';
import {getHost} from '../../model/online/url';
import type {OnlineFeatureLayer} from '../../model/onlineLayer';
import type {ReplyFile} from '../../model/protocol/online';
import {PageReader, type PageFetcher} from '../../online/PageReader';
import {SharedRequests} from '../../online/SharedRequests';
import type {CacheEntry} from '../../online/TileCache';
import {defineWorkspaceStore} from '../context';
import {createServiceClient} from './createServiceClient';
import {getFeatureDecoding, readViewFeatures} from './readLayerFeatures';
import {tileCacheStore} from './tileCacheStore';

const DOCUMENT_KIND = 'onlineCoverage';
/** Older ones are removed, so that panning over features does not evict the tiles. */
const MAX_COVERAGE_COUNT = 6;

/** The features that were loaded for one box. Its pages are in the tile cache. */
export interface Coverage {
  /** The source as it was at the time. */
  sourceJson: string;
  /** Null for the whole layer. */
  box: Bounds | null;
  pages: ReplyFile[];
  cacheKeys: string[];
  featureCount: number;
  isComplete: boolean;
  loadedAt: number;
}

interface CoverageState {
  /** Returns those whose pages are still cached, newest first. */
  listCoverages(layer: OnlineFeatureLayer): Promise<Coverage[]>;
  loadCoverage(
    layer: OnlineFeatureLayer,
    box: Bounds | null,
    signal: AbortSignal,
  ): Promise<Coverage>;
}

export const coverageStore = defineWorkspaceStore<CoverageState>(context => {
  const {documents, engine} = context;
  const {cache} = context.getState(tileCacheStore);
  const client = createServiceClient(context);
  const downloads = new SharedRequests<Coverage>();

  async function readStored(layerId: string): Promise<Coverage[]> {
    return (await documents.get<Coverage[]>(DOCUMENT_KIND, layerId)) ?? [];
  }

  async function storeCoverage(layerId: string, coverage: Coverage): Promise<void> {
    const coverages = [coverage, ...(await readStored(layerId))];
    const droppedCoverages = coverages.splice(
      coverage.box === null && coverage.isComplete ? 1 : MAX_COVERAGE_COUNT,
    );
    await documents.put(DOCUMENT_KIND, layerId, coverages);
    await cache.remove(droppedCoverages.flatMap(dropped => dropped.cacheKeys));
  }

  async function downloadCoverage(
    layer: OnlineFeatureLayer,
    box: Bounds | null,
    signal: AbortSignal,
  ): Promise<Coverage> {
    const entries: CacheEntry[] = [];
    let cacheKeys: string[] = [];
    const fetchPage: PageFetcher = async request => {
      const entry = await cache.put(createId(), await client.fetchBytes(request));
      entries.push(entry);
      return {path: entry.path, host: getHost(request.url)};
    };
    const reader = new PageReader(engine, getFeatureDecoding(layer), fetchPage, signal);
    try {
      const isComplete = await readViewFeatures(context, layer, reader, box);
      const {pages, featureCount} = reader;
      cacheKeys = entries
        .filter(({path}) => pages.some(page => page.path === path))
        .map(({key}) => key);
      const sourceJson = JSON.stringify(layer.source);
      const coverage = {
        sourceJson,
        box,
        pages,
        cacheKeys,
        featureCount,
        isComplete,
        loadedAt: Date.now(),
      };
      if (!context.closeSignal.aborted) {
        await storeCoverage(layer.id, coverage);
      }
      return coverage;
    } finally {
      await cache.remove(entries.map(({key}) => key).filter(key => !cacheKeys.includes(key)));
    }
  }

  return {
    async listCoverages(layer) {
      await cache.load();
      const sourceJson = JSON.stringify(layer.source);
      return (await readStored(layer.id)).filter(
        coverage =>
          coverage.sourceJson === sourceJson && coverage.cacheKeys.every(key => cache.get(key)),
      );
    },

    loadCoverage: (layer, box, signal) =>
      downloads.join(
        JSON.stringify([layer.id, layer.source, box]),
        sharedSignal => downloadCoverage(layer, box, sharedSignal),
        signal,
      ),
  };
});
