import type {Bounds} from '../model/geometry';
import {hasErrorCode} from '../model/online/problems';
import type {WfsLayer} from '../model/onlineLayer';
import type {PageSummary} from '../model/protocol/online';
import {formatFeatureUrl, type FeatureQuery} from './ogcRequests';
import type {PageReader} from './PageReader';

const PAGE_FEATURE_COUNT = 2000;
/** A smaller reply is not checked for a cap that the server does not advertise. */
const MIN_PLAUSIBLE_CAP = 10;
/** Administrators mostly set caps at multiples of this. */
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

/** Cuts `box` across the longer side of `bounds`, through their center. */
function splitBox([minX, minY, maxX, maxY]: Bounds, [left, bottom, right, top]: Bounds): Bounds[] {
  const [x, y] = [(left + right) / 2, (bottom + top) / 2];
  return right - left >= top - bottom
    ? [
        [minX, minY, x, maxY],
        [x, minY, maxX, maxY],
      ]
    : [
        [minX, minY, maxX, y],
        [minX, y, maxX, maxY],
      ];
}

/**
 * Requests each half of `box`. A half lacks some of the features that were read, so under a cap
 * its reply has room for one that was cut off. Resolves to null when the halves cannot tell.
 */
async function findUnreadFeatures(
  reader: PageReader,
  layer: WfsLayer,
  box: Bounds | null,
): Promise<boolean | null> {
  const bounds = await reader.getBounds();
  if (!box || !bounds) {
    return null;
  }
  for (const half of splitBox(box, bounds)) {
    const url = formatFeatureUrl(layer, {box: half, count: reader.featureCount, startIndex: 0});
    const page = await reader.compare({url}).catch(error => {
      if (hasErrorCode(error, 'serviceException', 'replyUnexpected')) {
        return null;
      }
      throw error;
    });
    if (!page || page.repeatCount === reader.featureCount) {
      return null;
    }
    if (page.repeatCount < page.featureCount) {
      return true;
    }
  }
  return false;
}

/** Reads all that a server without paging gives, and determines whether a cap cut it short. */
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
  const hitCount = hits?.matchedCount ?? null;
  if (featureCount >= limit || featureCount < (hitCount ?? 0)) {
    return false;
  }
  const isCapPossible = mayBeCap(layer, featureCount);
  if (!isCapPossible && (hitCount !== null || featureCount < MIN_PLAUSIBLE_CAP)) {
    return true;
  }
  return !((await findUnreadFeatures(reader, layer, box ?? layer.bounds)) ?? isCapPossible);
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
    if (!page || page.repeatCount > 0) {
      return readUnpaged(reader, layer, box, limit, matchedCount);
    }
  }
  return reader.featureCount >= (matchedCount ?? 0);
}
