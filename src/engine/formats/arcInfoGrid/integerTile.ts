import type {RasterSize} from '../../../model/raster/geoTransform';
import {decodeCcitt} from '../../raster/codecs/ccitt';
import type {Samples} from '../../raster/RasterReader';
import {decodeSamples, unpackBits} from '../../raster/samples';
import {createDataView} from '../common/binary';

/** A tile starts with its type and the size of its minimum, which is added to every value. */
const TILE_HEADER_BYTES = 2;
/** These types are the bit counts of their packed values. */
const PACKED_TYPES = [0x00, 0x01, 0x04, 0x08, 0x10];
const RAW_32_BIT_TYPE = 0x20;
const CCITT_TYPE = 0xff;
/** Value sizes of the types that store a count and one value to repeat. */
const REPEAT_VALUE_BYTES: Record<number, number | undefined> = {0xe0: 4, 0xf0: 2, 0xf8: 1, 0xfc: 1};
/** Value sizes of the types that store a count and that many values, or a run of no-data. */
const LITERAL_VALUE_BYTES: Record<number, number | undefined> = {0xcf: 2, 0xd7: 1, 0xdf: 0};
const FIRST_NO_DATA_MARKER = 128;

function readBigEndian(view: DataView, offset: number, byteCount: number): number {
  let value = 0;
  for (let index = 0; index < byteCount; index++) {
    value = (value << 8) | view.getUint8(offset + index);
  }
  return value;
}

function decodeRuns(data: Uint8Array, type: number, minimum: number, target: Samples): void {
  const isRepeat = REPEAT_VALUE_BYTES[type] !== undefined;
  const valueBytes = REPEAT_VALUE_BYTES[type] ?? LITERAL_VALUE_BYTES[type];
  if (valueBytes === undefined) {
    throw new Error(`unknown tile type ${type}`);
  }
  const view = createDataView(data);
  for (let offset = 0, index = 0; index < target.length; ) {
    const marker = view.getUint8(offset++);
    if (isRepeat) {
      target.fill(minimum + readBigEndian(view, offset, valueBytes), index, index + marker);
      offset += valueBytes;
      index += marker;
    } else if (marker >= FIRST_NO_DATA_MARKER) {
      index += 256 - marker;
    } else {
      for (const end = index + marker; index < end; index++, offset += valueBytes) {
        target[index] = minimum + readBigEndian(view, offset, valueBytes);
      }
    }
  }
}

function decodeOffsets(data: Uint8Array, type: number, {width, height}: RasterSize): Samples {
  if (type === CCITT_TYPE) {
    return decodeCcitt(data, 'modifiedHuffman', width, height);
  }
  if (data.length * 8 < width * height * type) {
    throw new Error(`a tile of type ${type} has only ${data.length} bytes`);
  }
  if (type === RAW_32_BIT_TYPE) {
    return decodeSamples(data, 'Int32', false);
  }
  const offsets = new Uint16Array(width * height);
  unpackBits(data, type, offsets);
  return offsets;
}

/** Decodes a compressed tile into `target`, which the caller has filled with no-data. */
export function decodeIntegerTile(bytes: Uint8Array, size: RasterSize, target: Samples): void {
  const [type, minimumBytes] = bytes;
  const signShift = 32 - 8 * minimumBytes;
  const minimum =
    (readBigEndian(createDataView(bytes), TILE_HEADER_BYTES, minimumBytes) << signShift) >>
    signShift;
  const data = bytes.subarray(TILE_HEADER_BYTES + minimumBytes);
  if (![...PACKED_TYPES, RAW_32_BIT_TYPE, CCITT_TYPE].includes(type)) {
    decodeRuns(data, type, minimum, target);
    return;
  }
  const offsets = decodeOffsets(data, type, size);
  for (let index = 0; index < target.length; index++) {
    target[index] = minimum + offsets[index];
  }
}
