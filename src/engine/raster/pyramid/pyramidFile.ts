/**
 * A pyramid file holds compressed tiles, then an index, then `SIGNATURE`. The index has an offset
 * and a length (little-endian doubles) for each tile, by level, row and column. A tile is zlib
 * data of interleaved samples, in which each byte is the difference from the pixel on its left.
 */
import type {RasterSize} from '../../../model/raster/geoTransform';
import {listPyramidLevels} from '../../../model/raster/pyramidLevels';
import {readExactly} from '../../formats/common/binary';
import {createDamagedError} from '../../formats/common/errors';
import {hasSignature} from '../../formats/rasterCommon/rasterDriver';
import type {ByteSource} from '../../io/ByteSource';
import {runCodecTask} from '../pool/codecPool';
import type {RasterLevel} from '../RasterReader';
import type {SampleLayout} from '../readWindow';
import {concatenateBytes, decodeSamples, getSampleBytes, getSampleSize} from '../samples';
import {TILE_PIXELS} from './tileCodec';

const SIGNATURE = 'MENSULA PYRAMID 1';
const INDEX_ENTRY_BYTES = 2 * Float64Array.BYTES_PER_ELEMENT;

export function getPixelBytes({bandCount, dataType}: SampleLayout): number {
  return bandCount * getSampleSize(dataType);
}

function countTiles({width, height}: RasterSize): number {
  return Math.ceil(width / TILE_PIXELS) * Math.ceil(height / TILE_PIXELS);
}

/** @param entriesByLevel The offset and length of each tile in turn. */
export function encodeIndex(entriesByLevel: number[][]): Uint8Array {
  return concatenateBytes([
    getSampleBytes(Float64Array.from(entriesByLevel.flat())),
    new TextEncoder().encode(SIGNATURE),
  ]);
}

/** Opens the reduced levels of `raster`, from half its size downward. */
export function openPyramid(source: ByteSource, raster: RasterSize & SampleLayout): RasterLevel[] {
  const sizes = listPyramidLevels(raster);
  const indexEnd = source.size - SIGNATURE.length;
  if (!hasSignature(source, SIGNATURE, indexEnd)) {
    throw createDamagedError(source.name, 'the pyramid signature is absent');
  }
  const pixelBytes = getPixelBytes(raster);
  return sizes.map((size, levelIndex) => {
    const indexOffset =
      indexEnd -
      sizes.slice(levelIndex).reduce((sum, level) => sum + countTiles(level), 0) *
        INDEX_ENTRY_BYTES;
    const index = decodeSamples(
      readExactly(source, indexOffset, countTiles(size) * INDEX_ENTRY_BYTES).slice(),
      'Float64',
      true,
    );
    return {
      ...size,
      blockWidth: TILE_PIXELS,
      blockHeight: TILE_PIXELS,
      alignment: {factor: 2 ** (levelIndex + 1), columnOffset: 0, rowOffset: 0},
      async readBlock(column, row) {
        const [offset, length] = index.subarray(
          2 * (row * Math.ceil(size.width / TILE_PIXELS) + column),
        );
        const bytes = await runCodecTask(
          'decodeTile',
          readExactly(source, offset, length),
          pixelBytes,
        );
        return decodeSamples(bytes, raster.dataType, true);
      },
    };
  });
}
