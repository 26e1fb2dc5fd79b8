import type {GeoTransform, RasterSize} from '../../../model/raster/geoTransform';
import type {Bounds} from '../../../model/geometry';
import type {RasterDataType} from '../../../model/rasterLayer';
import type {ByteSource} from '../../io/ByteSource';
import type {RasterLevel, Samples} from '../../raster/RasterReader';
import {createSamples} from '../../raster/samples';
import {createTruncatedError} from '../common/errors';
import {assertRasterSize} from './rasterDriver';

const STRIP_PIXEL_COUNT = 128 * 1024;

/** Creates a level of full-width strips for a format that is read by row. */
export function createStripLevel(
  {width, height}: RasterSize,
  readRows: (firstRow: number, rowCount: number) => Samples,
): RasterLevel {
  const blockHeight = Math.min(height, Math.ceil(STRIP_PIXEL_COUNT / width));
  return {
    width,
    height,
    blockWidth: width,
    blockHeight,
    async readBlock(_blockColumn, blockRow) {
      const firstRow = blockRow * blockHeight;
      return readRows(firstRow, Math.min(blockHeight, height - firstRow));
    },
  };
}

/** Uncompressed rows of equal length. */
export interface RawLayout extends RasterSize {
  bandCount: number;
  dataType: RasterDataType;
  offset: number;
  rowBytes: number;
  isBottomUp: boolean;
  /** Fills `target` with the interleaved samples of the row in `bytes`. */
  decodeRow(bytes: Uint8Array, target: Samples): void;
}

export function createRawLevel(source: ByteSource, layout: RawLayout): RasterLevel {
  const {width, height, bandCount, offset, rowBytes, isBottomUp} = layout;
  assertRasterSize(source.name, layout, bandCount);
  if (!(offset >= 0 && offset + rowBytes * height <= source.size)) {
    throw createTruncatedError(source.name);
  }
  const rowLength = width * bandCount;
  return createStripLevel(layout, (firstRow, rowCount) => {
    const firstStoredRow = isBottomUp ? height - firstRow - rowCount : firstRow;
    const bytes = source.readRange(offset + firstStoredRow * rowBytes, rowCount * rowBytes);
    const samples = createSamples(layout.dataType, rowCount * rowLength);
    for (let row = 0; row < rowCount; row++) {
      const start = (isBottomUp ? rowCount - 1 - row : row) * rowBytes;
      layout.decodeRow(
        bytes.subarray(start, start + rowBytes),
        samples.subarray(row * rowLength, (row + 1) * rowLength),
      );
    }
    return samples;
  });
}

/** Returns the transform of a grid whose `nodeBounds` pass through the centres of its edge cells. */
export function getNodeGridTransform(
  nodeBounds: Bounds,
  {width, height}: RasterSize,
): GeoTransform {
  const [minX, minY, maxX, maxY] = nodeBounds;
  const cellWidth = (maxX - minX) / (width - 1);
  const cellHeight = (maxY - minY) / (height - 1);
  return [minX - cellWidth / 2, cellWidth, 0, maxY + cellHeight / 2, 0, -cellHeight];
}
