import {buf as computeCrc32} from 'crc-32';
import {compressZlib} from '../../raster/codecs/runLengthZlib';
import type {PaletteImage} from './toPaletteImage';

/** https://www.w3.org/TR/png-3/ */
const SIGNATURE = [0x89, 0x50, 0x4e, 0x47, 0x0d, 0x0a, 0x1a, 0x0a];
const COLOR_TYPE_PALETTE = 3;
const CHUNK_OVERHEAD_BYTES = 12;

/** Writes no color space chunk, so that Skia copies the pixels without converting them. */
export function encodePalettePng(image: PaletteImage): Uint8Array {
  const {width, height, palette} = image;
  const bitDepth = palette.length <= 16 ? 4 : 8;
  const header = Uint8Array.of(0, 0, 0, 0, 0, 0, 0, 0, bitDepth, COLOR_TYPE_PALETTE, 0, 0, 0);
  new DataView(header.buffer).setUint32(0, width);
  new DataView(header.buffer).setUint32(4, height);
  return joinChunks([
    ['IHDR', header],
    ['PLTE', Uint8Array.from(palette.flatMap(color => color.slice(0, 3)))],
    ['tRNS', Uint8Array.from(palette, color => color[3])],
    ['IDAT', compressZlib(packRows(image, bitDepth))],
    ['IEND', new Uint8Array(0)],
  ]);
}

/** Each row starts with filter type 0, none. */
function packRows({width, height, indexes}: PaletteImage, bitDepth: 4 | 8): Uint8Array {
  const rowSize = 1 + Math.ceil((width * bitDepth) / 8);
  const rows = new Uint8Array(rowSize * height);
  for (let row = 0; row < height; row++) {
    const end = (row + 1) * width;
    if (bitDepth === 8) {
      rows.set(indexes.subarray(row * width, end), row * rowSize + 1);
      continue;
    }
    for (let source = row * width, target = row * rowSize + 1; source < end; source += 2) {
      rows[target++] = (indexes[source] << 4) | (source + 1 < end ? indexes[source + 1] : 0);
    }
  }
  return rows;
}

function joinChunks(chunks: [type: string, data: Uint8Array][]): Uint8Array {
  const size = chunks.reduce(
    (sum, [, data]) => sum + data.length + CHUNK_OVERHEAD_BYTES,
    SIGNATURE.length,
  );
  const bytes = new Uint8Array(size);
  const view = new DataView(bytes.buffer);
  bytes.set(SIGNATURE);
  let offset = SIGNATURE.length;
  for (const [type, data] of chunks) {
    const dataEnd = offset + 8 + data.length;
    view.setUint32(offset, data.length);
    bytes.set(new TextEncoder().encode(type), offset + 4);
    bytes.set(data, offset + 8);
    view.setInt32(dataEnd, computeCrc32(bytes.subarray(offset + 4, dataEnd)));
    offset += data.length + CHUNK_OVERHEAD_BYTES;
  }
  return bytes;
}
