import type {ByteSource} from '../../io/ByteSource';
import {createTruncatedError} from './errors';

export function createDataView(bytes: Uint8Array): DataView {
  return new DataView(bytes.buffer, bytes.byteOffset, bytes.byteLength);
}

/** Reads a range, or throws `fileTruncated` before allocating when the file does not hold it. */
export function readExactly(source: ByteSource, offset: number, length: number): Uint8Array {
  if (!(offset >= 0 && length >= 0 && offset + length <= source.size)) {
    throw createTruncatedError(source.name);
  }
  return source.readRange(offset, length);
}

/** Returns a 64-bit integer as an attribute value: a number if that is exact, otherwise text. */
export function toIntegerValue(value: bigint): number | string {
  return Number.isSafeInteger(Number(value)) ? Number(value) : value.toString();
}

/** @param flag A power of two. */
export function hasFlag(bits: number, flag: number): boolean {
  return Math.floor(bits / flag) % 2 === 1;
}
