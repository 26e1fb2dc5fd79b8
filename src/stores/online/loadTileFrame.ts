import {str as computeCrc} from 'crc-32';
import {EMPTY_DISPLAY_LIST, type DisplayList} from '../../model/displayList';
import {
  createCancellation,
  serializeError,
  type SerializedError,
} from '../../model/errors/AppError';
import {createServerError, DEVICE_OFFLINE, getProblemKind} from '../../model/online/problems';
import {
  getTileBounds,
  getTileGrid,
  listAncestors,
  listChildren,
  type TileAddress,
} from '../../model/online/tileGrid';
import {formatTileUrl} from '../../model/online/tileTemplate';
import {getHost} from '../../model/online/url';
import type {OnlineImageLayer} from '../../model/onlineLayer';
import {listViewTiles, renderTiles} from '../../model/protocol/online';
import {formatMapUrl} from '../../online/ogcRequests';
import type {CacheEntry} from '../../online/TileCache';
import {createServiceClient} from './createServiceClient';
import {toProblem, type OnlineFrame, type OnlineRequest} from './onlineFrame';
import {tileCacheStore} from './tileCacheStore';

const HOUR_MS = 3_600_000;
/** An older tile is still drawn, and is replaced when the server answers. */
const MAX_AGE_MS = {tiles: 7 * 24 * HOUR_MS, wms: HOUR_MS};
const PARTIAL_FRAME_INTERVAL_MS = 700;
const ROOT_TILE = {level: 0, column: 0, row: 0};

function getTileUrl(layer: OnlineImageLayer, tile: TileAddress): string {
  return layer.kind === 'tiles'
    ? formatTileUrl(layer.source, tile)
    : formatMapUrl(layer, getTileBounds(getTileGrid(layer), tile));
}

/** The tiles of one layer for one request. */
class TileFrameLoader {
  private readonly store;
  private readonly gridView;
  private readonly keyPrefix: string;
  private readonly host: string;
  private problem: SerializedError | null = null;
  private downloadCount = 0;

  constructor(private readonly layer: OnlineImageLayer, private readonly request: OnlineRequest) {
    this.store = request.context.getState(tileCacheStore);
    this.gridView = {viewport: request.viewport, crs: layer.crs, grid: getTileGrid(layer)};
    // The second level tells a bottom-left origin from a top-left one.
    const sampleUrl = getTileUrl(layer, listChildren(ROOT_TILE)[0]);
    this.keyPrefix = String(computeCrc(sampleUrl));
    this.host = getHost(sampleUrl);
  }

  async load(): Promise<OnlineFrame> {
    const {context, signal, usesNetwork, isProbe, reloadTime} = this.request;
    await this.store.cache.load();
    const tiles = await context.engine.call(listViewTiles, this.gridView, {signal});
    const minStoredAt = Math.max(reloadTime, Date.now() - MAX_AGE_MS[this.layer.kind]);
    const staleTiles = tiles.filter(
      (tile, index) =>
        (isProbe && index === 0) || (this.findEntry(tile)?.storedAt ?? -1) < minStoredAt,
    );
    if (!usesNetwork) {
      this.problem = tiles.every(tile => this.findEntry(tile)) ? null : DEVICE_OFFLINE;
    } else if (staleTiles.length > 0) {
      await this.showProgress(tiles, this.downloadTiles(staleTiles));
      if (!tiles.some(tile => this.findEntry(tile))) {
        this.problem ??= serializeError(createServerError('tilesNotFound', this.host));
      }
    }
    const displayList = await this.draw(tiles);
    return {displayList, problem: this.problem};
  }

  private getKey({level, column, row}: TileAddress): string {
    return `${this.keyPrefix}_${level}_${column}_${row}`;
  }

  private findEntry(tile: TileAddress): CacheEntry | undefined {
    return this.store.cache.get(this.getKey(tile));
  }

  private async downloadTile(tile: TileAddress, signal: AbortSignal): Promise<void> {
    const url = getTileUrl(this.layer, tile);
    const bytes = await createServiceClient(this.request.context).fetchImage({url, signal});
    if (bytes) {
      await this.store.cache.put(this.getKey(tile), bytes);
    }
  }

  /** Stops when the server is unreachable or limits the request rate. */
  private async downloadTiles(tiles: TileAddress[]): Promise<void> {
    const {signal} = this.request;
    const controller = new AbortController();
    const abortDownloads = () => controller.abort();
    signal.addEventListener('abort', abortDownloads);
    const downloads = tiles.map(async tile => {
      try {
        const startDownload = (sharedSignal: AbortSignal) => this.downloadTile(tile, sharedSignal);
        await this.store.downloads.join(this.getKey(tile), startDownload, controller.signal);
        this.downloadCount++;
      } catch (error) {
        const problem = toProblem(error);
        this.problem ??= problem;
        if (getProblemKind(problem) === 'offline' || problem.code === 'serverBusy') {
          abortDownloads();
        }
      }
    });
    await Promise.allSettled(downloads);
    signal.removeEventListener('abort', abortDownloads);
  }

  /** Shows the cached tiles at once, then those that have arrived, until `downloads` ends. */
  private async showProgress(tiles: TileAddress[], downloads: Promise<void>): Promise<void> {
    const {medium, signal, showPartialFrame} = this.request;
    let shownCount = -1;
    let isFinished = false;
    while (!isFinished) {
      if (medium === 'screen' && shownCount < this.downloadCount) {
        shownCount = this.downloadCount;
        showPartialFrame(await this.draw(tiles));
      }
      isFinished = await Promise.race([
        downloads.then(() => true),
        new Promise<boolean>(resolve =>
          setTimeout(() => resolve(false), PARTIAL_FRAME_INTERVAL_MS),
        ),
      ]);
    }
    if (signal.aborted) {
      throw createCancellation();
    }
  }

  /** A missing tile is covered by its nearest cached ancestor and by its cached children. */
  private listDrawnTiles(tiles: TileAddress[]): (TileAddress & CacheEntry)[] {
    const attachEntry = (tile: TileAddress) => {
      const entry = this.findEntry(tile);
      return entry ? [{...tile, ...entry}] : [];
    };
    const substitutes = tiles
      .filter(tile => !this.findEntry(tile))
      .flatMap(tile => [
        ...listAncestors(tile).flatMap(attachEntry).slice(0, 1),
        ...listChildren(tile).flatMap(attachEntry),
      ]);
    const drawnTiles = [...substitutes, ...tiles.flatMap(attachEntry)];
    return [...new Map(drawnTiles.map(tile => [tile.key, tile])).values()].sort(
      (first, second) => first.level - second.level,
    );
  }

  private async draw(viewTiles: TileAddress[]): Promise<DisplayList> {
    const {context, signal, medium} = this.request;
    const tiles = this.listDrawnTiles(viewTiles);
    if (tiles.length === 0) {
      return EMPTY_DISPLAY_LIST;
    }
    const {displayList, unreadablePaths} = await context.engine.call(
      renderTiles,
      {...this.gridView, tiles, medium},
      {signal},
    );
    // A tile that was replaced or evicted meanwhile is not a damaged one.
    const damagedTiles = tiles.filter(
      tile => unreadablePaths.includes(tile.path) && this.findEntry(tile)?.path === tile.path,
    );
    if (damagedTiles.length > 0) {
      this.problem ??= serializeError(createServerError('replyCutOff', this.host));
      await this.store.cache.remove(damagedTiles.map(tile => tile.key));
    }
    return displayList;
  }
}

export function loadTileFrame(
  layer: OnlineImageLayer,
  request: OnlineRequest,
): Promise<OnlineFrame> {
  return new TileFrameLoader(layer, request).load();
}
