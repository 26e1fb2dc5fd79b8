import type {RasterSize} from '../../../model/raster/geoTransform';
import type {RasterDataType} from '../../../model/rasterLayer';
import type {ByteSource} from '../../io/ByteSource';
import type {RasterLevel} from '../../raster/RasterReader';
import {createSamples} from '../../raster/samples';
import {createTruncatedError} from '../common/errors';
import {assertRasterSize} from './rasterDriver';
import {createStripLevel} from './stripLevel';
import {TextCursor} from './TextCursor';

export interface TextGridIndex extends RasterSize {
  /** File offset of each stored row. */
  rowOffsets: number[];
  hasFloats: boolean;
}

/** Checks every value in one pass, and records where the rows start. Line breaks are free. */
export function indexTextGrid(
  source: ByteSource,
  offset: number,
  {width, height}: RasterSize,
): TextGridIndex {
  assertRasterSize(source.name, {width, height});
  if (width * height > source.size) {
    throw createTruncatedError(source.name);
  }
  const cursor = new TextCursor(source, offset);
  const rowOffsets: number[] = [];
  for (let row = 0; row < height; row++) {
    rowOffsets.push(cursor.offset);
    for (let column = 0; column < width; column++) {
      cursor.readNumber();
    }
  }
  return {width, height, rowOffsets, hasFloats: cursor.hasReadFloat};
}

export function createTextGridLevel(
  source: ByteSource,
  index: TextGridIndex,
  {dataType, isBottomUp}: {dataType: RasterDataType; isBottomUp: boolean},
): RasterLevel {
  const {width, height, rowOffsets} = index;
  return createStripLevel(index, (firstRow, rowCount) => {
    const samples = createSamples(dataType, width * rowCount);
    const cursor = new TextCursor(
      source,
      rowOffsets[isBottomUp ? height - firstRow - rowCount : firstRow],
    );
    for (let storedRow = 0; storedRow < rowCount; storedRow++) {
      const start = (isBottomUp ? rowCount - 1 - storedRow : storedRow) * width;
      for (let column = 0; column < width; column++) {
        samples[start + column] = cursor.readNumber();
      }
    }
    return samples;
  });
}
