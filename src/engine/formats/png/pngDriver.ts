/**
 * PNG: https://www.w3.org/TR/png-3/. The web engine's decoder is not used, because it loses
 * palette indexes and 16-bit samples and cannot decode a part of an image.
 */
import type {RasterSize} from '../../../model/raster/geoTransform';
import type {ByteSource} from '../../io/ByteSource';
import type {PaletteEntry, RasterLevel, Samples} from '../../raster/RasterReader';
import {createSamples, decodeSamples, unpackBits} from '../../raster/samples';
import {createDataView, readExactly} from '../common/binary';
import {decodeAscii} from '../common/encoding';
import {createDamagedError} from '../common/errors';
import {getExtension} from '../common/siblings';
import {defineRasterDriver, hasSignature} from '../rasterCommon/rasterDriver';
import {createStripLevel} from '../rasterCommon/stripLevel';
import {PngRowReader, type ByteRange} from './PngRowReader';

const PNG_SIGNATURE = '\x89PNG\r\n\x1a\n';
const CHUNK = {length: 0, type: 4, data: 8};
const CHECKSUM_BYTES = 4;
const HEADER = {width: 0, height: 4, bitCount: 8, colorType: 9, interlace: 12};
const PALETTE_COLOR_TYPE = 3;
const ALPHA_COLOR_FLAG = 4;
const BAND_COUNTS: Record<number, number | undefined> = {0: 1, 2: 3, 3: 1, 4: 2, 6: 4};
/** First column, first row, column step and row step. */
const ADAM7_PASSES = [
  [0, 0, 8, 8],
  [4, 0, 8, 8],
  [0, 4, 4, 8],
  [2, 0, 4, 4],
  [0, 2, 2, 4],
  [1, 0, 2, 2],
  [0, 1, 1, 2],
];

interface PngLayout extends RasterSize {
  bandCount: number;
  bitCount: number;
  dataType: 'Byte' | 'UInt16';
  openRowReader(): PngRowReader;
}

/** Lists the data of the chunks by type. A file without its last chunk is truncated. */
function indexChunks(source: ByteSource): Map<string, ByteRange[]> {
  const chunks = new Map<string, ByteRange[]>();
  for (let offset = PNG_SIGNATURE.length; !chunks.has('IEND'); ) {
    const header = readExactly(source, offset, CHUNK.data);
    const type = decodeAscii(header.subarray(CHUNK.type));
    const length = createDataView(header).getUint32(CHUNK.length);
    const ranges = chunks.get(type) ?? [];
    ranges.push({offset: offset + CHUNK.data, length});
    chunks.set(type, ranges);
    offset += CHUNK.data + length + CHECKSUM_BYTES;
  }
  return chunks;
}

function decodeRow(bytes: Uint8Array, {bitCount, dataType}: PngLayout, target: Samples): void {
  if (bitCount < 8) {
    unpackBits(bytes, bitCount, target);
  } else {
    target.set(decodeSamples(bytes, dataType, false));
  }
}

/** The rows are one compressed stream, so reading an earlier strip starts it again. */
function createSequentialLevel(layout: PngLayout): RasterLevel {
  const rowLength = layout.width * layout.bandCount;
  let reader = layout.openRowReader();
  let nextRow = 0;
  return createStripLevel(layout, (firstRow, rowCount) => {
    if (firstRow < nextRow) {
      reader = layout.openRowReader();
      nextRow = 0;
    }
    const samples = createSamples(layout.dataType, rowCount * rowLength);
    while (nextRow < firstRow + rowCount) {
      const row = nextRow++;
      const bytes = reader.readRow(layout.width, row === 0);
      const start = (row - firstRow) * rowLength;
      if (start >= 0) {
        decodeRow(bytes, layout, samples.subarray(start, start + rowLength));
      }
    }
    return samples;
  });
}

function decodeInterlacedImage(layout: PngLayout): Samples {
  const {width, height, bandCount, dataType} = layout;
  const samples = createSamples(dataType, width * height * bandCount);
  const reader = layout.openRowReader();
  for (const [firstColumn, firstRow, columnStep, rowStep] of ADAM7_PASSES) {
    const passWidth = Math.ceil((width - firstColumn) / columnStep);
    const passRow = createSamples(dataType, passWidth * bandCount);
    for (let row = firstRow; row < height && passWidth > 0; row += rowStep) {
      decodeRow(reader.readRow(passWidth, row === firstRow), layout, passRow);
      for (let index = 0; index < passRow.length; index++) {
        const column = firstColumn + Math.floor(index / bandCount) * columnStep;
        samples[(row * width + column) * bandCount + (index % bandCount)] = passRow[index];
      }
    }
  }
  return samples;
}

function createInterlacedLevel(layout: PngLayout): RasterLevel {
  const {width, height} = layout;
  return {
    width,
    height,
    blockWidth: width,
    blockHeight: height,
    readBlock: async () => decodeInterlacedImage(layout),
  };
}

function createPalette(colors: Uint8Array, alphas: Uint8Array): PaletteEntry[] {
  return Array.from({length: Math.min(256, Math.floor(colors.length / 3))}, (_, value) => {
    const [red, green, blue] = colors.subarray(value * 3);
    return {value, color: [red, green, blue, alphas[value] ?? 255]};
  });
}

/** Returns the only transparent palette index, or the transparent gray. */
function findNoData(transparency: Uint8Array, hasPalette: boolean): number | null {
  if (hasPalette) {
    const index = transparency.indexOf(0);
    return index >= 0 && index === transparency.lastIndexOf(0) ? index : null;
  }
  const values = new Set(decodeSamples(transparency, 'UInt16', false));
  return values.size === 1 ? [...values][0] : null;
}

export const pngDriver = defineRasterDriver({
  format: 'PNG',
  identify: (name, files) =>
    ['.png', '.jpg', '.jpeg'].includes(getExtension(name)) &&
    hasSignature(files.find(name), PNG_SIGNATURE),
  read(source) {
    const chunks = indexChunks(source);
    const readChunk = (type: string) => {
      const [range] = chunks.get(type) ?? [{offset: 0, length: 0}];
      return readExactly(source, range.offset, range.length);
    };
    const header = createDataView(readChunk('IHDR'));
    const bitCount = header.getUint8(HEADER.bitCount);
    const colorType = header.getUint8(HEADER.colorType);
    const bandCount = BAND_COUNTS[colorType];
    if (!bandCount || ![1, 2, 4, 8, 16].includes(bitCount)) {
      throw createDamagedError(source.name, `colour type ${colorType} with ${bitCount} bits`);
    }
    const layout: PngLayout = {
      width: header.getUint32(HEADER.width),
      height: header.getUint32(HEADER.height),
      bandCount,
      bitCount,
      dataType: bitCount === 16 ? 'UInt16' : 'Byte',
      openRowReader: () => new PngRowReader(source, chunks.get('IDAT') ?? [], bandCount * bitCount),
    };
    const hasPalette = colorType === PALETTE_COLOR_TYPE;
    return {
      bandCount,
      dataType: layout.dataType,
      hasAlpha: (colorType & ALPHA_COLOR_FLAG) !== 0,
      palette: hasPalette ? createPalette(readChunk('PLTE'), readChunk('tRNS')) : null,
      noData: findNoData(readChunk('tRNS'), hasPalette),
      levels: [
        header.getUint8(HEADER.interlace)
          ? createInterlacedLevel(layout)
          : createSequentialLevel(layout),
      ],
    };
  },
});
