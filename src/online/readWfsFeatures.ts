import type {Bounds} from '../model/geometry';
import {hasErrorCode} from '../model/online/problems';
import type {WfsLayer} from '../model/onlineLayer';
import type {PageSummary} from '../model/protocol/online';
import {formatFeatureUrl, type FeatureQuery} from './ogcRequests';
import type {PageReader} from './PageReader';

const PAGE_FEATURE_COUNT = 2000;
/** Administrators set caps at multiples of this. */
const ROUND_CAP_STEP = 50;

/** A capped server may report the cap as its number of matches too. */
function mayBeCap({source}: WfsLayer, featureCount: number): boolean {
  return featureCount === source.featureCap || featureCount % ROUND_CAP_STEP === 0;
}

/** MapServer answers a GeoJSON request without matches with an empty body, so GML confirms it. */
async function readPage(
  reader: PageReader,
  layer: WfsLayer,
  query: FeatureQuery,
): Promise<PageSummary> {
  try {
    return await reader.read({url: formatFeatureUrl(layer, query)});
  } catch (error) {
    if (layer.source.outputFormat !== null && hasErrorCode(error, 'replyUnexpected')) {
      return readPage(reader, {...layer, source: {...layer.source, outputFormat: null}}, query);
    }
    throw error;
  }
}

/** Resolves to null when the server refuses the request, which WFS 1.x does not require of it. */
async function readOptionalPage(
  reader: PageReader,
  layer: WfsLayer,
  query: FeatureQuery,
): Promise<PageSummary | null> {
  try {
    return await readPage(reader, layer, query);
  } catch (error) {
    if (hasErrorCode(error, 'serviceException')) {
      return null;
    }
    throw error;
  }
}

/** Reads all that a server without paging gives, and judges whether a cap cut it short. */
async function readUnpaged(
  reader: PageReader,
  layer: WfsLayer,
  box: Bounds | null,
  limit: number,
  knownMatchedCount: number | null,
): Promise<boolean> {
  if (reader.featureCount >= PAGE_FEATURE_COUNT) {
    reader.reset();
    await readPage(reader, layer, {box, count: limit, startIndex: 0});
  }
  const {featureCount} = reader;
  if (knownMatchedCount !== null) {
    return featureCount >= knownMatchedCount;
  }
  const hitsQuery = {box, count: null, startIndex: 0};
  const hits =
    layer.source.version === '1.0.0' ? null : await readOptionalPage(reader, layer, hitsQuery);
  return !mayBeCap(layer, featureCount) && featureCount >= (hits?.matchedCount ?? 0);
}

/**
 * Reads up to `limit` features within `box`. Resolves to true when they are all that the server
 * has there. A short page proves nothing, since it may be the server's cap.
 */
export async function readWfsFeatures(
  reader: PageReader,
  layer: WfsLayer,
  box: Bounds | null,
  limit: number,
): Promise<boolean> {
  const getNextQuery = () => ({box, count: PAGE_FEATURE_COUNT, startIndex: reader.featureCount});
  let page: PageSummary | null = await readPage(reader, layer, getNextQuery());
  const isCountSuspect =
    page.matchedCount === page.featureCount && mayBeCap(layer, page.featureCount);
  const matchedCount = isCountSuspect ? null : page.matchedCount;
  while (page.featureCount > 0 && reader.featureCount < (matchedCount ?? Infinity)) {
    if (reader.featureCount >= limit) {
      return false;
    }
    page = await readOptionalPage(reader, layer, getNextQuery());
    if (!page || page.hasRepeats) {
      return readUnpaged(reader, layer, box, limit, matchedCount);
    }
  }
  return reader.featureCount >= (matchedCount ?? 0);
}
