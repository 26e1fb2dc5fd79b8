/** The JP2 container: ITU-T T.800, annex I. */
import type {ByteSource} from '../../io/ByteSource';
import {concatenateBytes} from '../../raster/samples';
import {createDataView, readExactly} from '../common/binary';
import {decodeAscii} from '../common/encoding';
import {createDamagedError, createTruncatedError} from '../common/errors';

const BOX_HEADER = {length: 0, type: 4, size: 8};
const EXTENDED_LENGTH_BYTES = 8;
const LENGTH_TO_END = 0;
const LENGTH_EXTENDED = 1;
const CONTAINER_TYPES = ['jp2h', 'asoc'];

/** The content of a box, without its header. */
export interface Box {
  type: string;
  offset: number;
  length: number;
}

/** Lists the boxes of a file in order, with containers replaced by their content. */
export function listBoxes(source: ByteSource): Box[] {
  const boxes: Box[] = [];
  for (let offset = 0; offset + BOX_HEADER.size <= source.size; ) {
    const header = readExactly(source, offset, BOX_HEADER.size);
    const type = decodeAscii(header.subarray(BOX_HEADER.type));
    const storedLength = createDataView(header).getUint32(BOX_HEADER.length);
    let start = offset + BOX_HEADER.size;
    let end = storedLength === LENGTH_TO_END ? source.size : offset + storedLength;
    if (storedLength === LENGTH_EXTENDED) {
      end =
        offset +
        Number(createDataView(readExactly(source, start, EXTENDED_LENGTH_BYTES)).getBigUint64(0));
      start += EXTENDED_LENGTH_BYTES;
    }
    if (end > source.size) {
      throw createTruncatedError(source.name);
    }
    if (end < start) {
      throw createDamagedError(source.name, `the box at byte ${offset} is shorter than its header`);
    }
    boxes.push({type, offset: start, length: end - start});
    offset = CONTAINER_TYPES.includes(type) ? start : end;
  }
  return boxes;
}

export function encodeUint32(value: number): number[] {
  return [value >>> 24, (value >> 16) & 0xff, (value >> 8) & 0xff, value & 0xff];
}

export function createBox(type: string, ...parts: ArrayLike<number>[]): Uint8Array {
  const length = parts.reduce((sum, part) => sum + part.length, BOX_HEADER.size);
  return concatenateBytes([encodeUint32(length), new TextEncoder().encode(type), ...parts]);
}
