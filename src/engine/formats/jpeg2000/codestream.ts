/** The JPEG 2000 codestream: ITU-T T.800, annex A. */
import type {RasterSize} from '../../../model/raster/geoTransform';
import type {ByteSource} from '../../io/ByteSource';
import {concatenateBytes} from '../../raster/samples';
import {createDataView, readExactly} from '../common/binary';
import {createDamagedError, createTruncatedError, createUnsupportedError} from '../common/errors';
import type {Box} from './boxes';

const MARKER = {
  start: 0xff4f,
  size: 0xff51,
  coding: 0xff52,
  tileLengths: 0xff55,
  packetLengths: 0xff57,
  packedHeaders: 0xff60,
  tile: 0xff90,
  end: 0xffd9,
};
const MARKER_BYTES = 2;
/** Offsets from the start of each marker segment. */
const SIZE_SEGMENT = {
  width: 6,
  height: 10,
  left: 14,
  top: 18,
  tileWidth: 22,
  tileHeight: 26,
  componentCount: 38,
  components: 40,
};
const CODING_SEGMENT = {decompositionCount: 9};
const TILE_SEGMENT = {index: 4, length: 6, size: 12};
const COMPONENT_BYTES = 3;
const SIGNED_FLAG = 0x80;

export interface Codestream extends RasterSize {
  componentCount: number;
  bitCount: number;
  isSigned: boolean;
  decompositionCount: number;
  /** The part that `readBlock` returns: a tile, or the whole image. */
  blockSize: RasterSize;
  /** Returns a complete codestream of one block, and the size of its image. */
  readBlock(column: number, row: number): {bytes: Uint8Array; size: RasterSize};
}

interface TilePart {
  offset: number;
  length: number;
}

function getMarker(segment: Uint8Array): number {
  return createDataView(segment).getUint16(0);
}

function readMainHeader(source: ByteSource, start: number): {segments: Uint8Array[]; end: number} {
  const segments: Uint8Array[] = [];
  for (let offset = start + MARKER_BYTES; ; ) {
    const header = readExactly(source, offset, 2 * MARKER_BYTES);
    if (getMarker(header) === MARKER.tile) {
      return {segments, end: offset};
    }
    if (header[0] !== 0xff) {
      throw createDamagedError(source.name, `no marker at byte ${offset}`);
    }
    const length = MARKER_BYTES + createDataView(header).getUint16(MARKER_BYTES);
    segments.push(readExactly(source, offset, length));
    offset += length;
  }
}

function indexTileParts(source: ByteSource, start: number, end: number): Map<number, TilePart[]> {
  const partsByTile = new Map<number, TilePart[]>();
  let offset = start;
  while (offset < end && getMarker(readExactly(source, offset, MARKER_BYTES)) === MARKER.tile) {
    const header = createDataView(readExactly(source, offset, TILE_SEGMENT.size));
    const tileIndex = header.getUint16(TILE_SEGMENT.index);
    const length = header.getUint32(TILE_SEGMENT.length) || end - MARKER_BYTES - offset;
    partsByTile.set(tileIndex, [...(partsByTile.get(tileIndex) ?? []), {offset, length}]);
    offset += Math.max(length, TILE_SEGMENT.size);
  }
  if (getMarker(readExactly(source, offset, MARKER_BYTES)) !== MARKER.end) {
    throw createTruncatedError(source.name);
  }
  return partsByTile;
}

/**
 * The codec decodes only whole images, so a tile is rewritten as an image of its own. That moves
 * it to the origin, which keeps its code-block grid only when its size is a power of two.
 */
function canExtractTiles(
  tileSize: RasterSize,
  imageSize: RasterSize,
  decompositionCount: number,
): boolean {
  return (['width', 'height'] as const).every(
    side =>
      tileSize[side] >= imageSize[side] ||
      (Number.isInteger(Math.log2(tileSize[side])) && tileSize[side] >= 2 ** decompositionCount),
  );
}

function createTileCodestream(
  source: ByteSource,
  segments: Uint8Array[],
  parts: TilePart[],
  size: RasterSize,
): Uint8Array {
  const [sizeSegment, ...otherSegments] = segments;
  const tileSizeSegment = new Uint8Array(sizeSegment);
  createDataView(tileSizeSegment).setUint32(SIZE_SEGMENT.width, size.width);
  createDataView(tileSizeSegment).setUint32(SIZE_SEGMENT.height, size.height);
  const partBytes = parts.map(({offset, length}) => {
    const bytes = new Uint8Array(readExactly(source, offset, length));
    createDataView(bytes).setUint16(TILE_SEGMENT.index, 0);
    return bytes;
  });
  const encodeMarker = (marker: number) => [marker >> 8, marker & 0xff];
  return concatenateBytes([
    encodeMarker(MARKER.start),
    tileSizeSegment,
    ...otherSegments.filter(
      segment => ![MARKER.tileLengths, MARKER.packetLengths].includes(getMarker(segment)),
    ),
    ...partBytes,
    encodeMarker(MARKER.end),
  ]);
}

export function openCodestream(
  source: ByteSource,
  {offset, length}: Omit<Box, 'type'>,
): Codestream {
  const {segments, end: headerEnd} = readMainHeader(source, offset);
  const codingSegment = segments.find(segment => getMarker(segment) === MARKER.coding);
  if (!codingSegment || getMarker(segments[0]) !== MARKER.size) {
    throw createDamagedError(source.name, 'the codestream lacks its SIZ or COD segment');
  }
  const header = createDataView(segments[0]);
  if (header.getUint32(SIZE_SEGMENT.left) || header.getUint32(SIZE_SEGMENT.top)) {
    throw createUnsupportedError(source.name, 'JPEG 2000 image offset');
  }
  const components = segments[0].subarray(SIZE_SEGMENT.components);
  if (components.some((value, index) => index % COMPONENT_BYTES > 0 && value !== 1)) {
    throw createUnsupportedError(source.name, 'subsampled JPEG 2000');
  }
  const size = {
    width: header.getUint32(SIZE_SEGMENT.width),
    height: header.getUint32(SIZE_SEGMENT.height),
  };
  const tileSize = {
    width: Math.min(size.width, header.getUint32(SIZE_SEGMENT.tileWidth)),
    height: Math.min(size.height, header.getUint32(SIZE_SEGMENT.tileHeight)),
  };
  const decompositionCount = codingSegment[CODING_SEGMENT.decompositionCount];
  const partsByTile = indexTileParts(source, headerEnd, offset + length);
  const columnCount = Math.ceil(size.width / tileSize.width);
  if (partsByTile.size !== columnCount * Math.ceil(size.height / tileSize.height)) {
    throw createDamagedError(source.name, `${partsByTile.size} tiles do not cover the image`);
  }
  const readsTiles =
    canExtractTiles(tileSize, size, decompositionCount) &&
    !segments.some(segment => getMarker(segment) === MARKER.packedHeaders);
  return {
    ...size,
    componentCount: header.getUint16(SIZE_SEGMENT.componentCount),
    bitCount: (components[0] & ~SIGNED_FLAG) + 1,
    isSigned: (components[0] & SIGNED_FLAG) !== 0,
    decompositionCount,
    blockSize: readsTiles ? tileSize : size,
    readBlock(column, row) {
      if (!readsTiles) {
        return {bytes: readExactly(source, offset, length), size};
      }
      const croppedSize = {
        width: Math.min(tileSize.width, size.width - column * tileSize.width),
        height: Math.min(tileSize.height, size.height - row * tileSize.height),
      };
      const parts = partsByTile.get(row * columnCount + column) ?? [];
      return {bytes: createTileCodestream(source, segments, parts, croppedSize), size: croppedSize};
    },
  };
}
