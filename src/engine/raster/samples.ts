import type {RasterDataType} from '../../model/rasterLayer';
import type {RasterReader, Samples} from './RasterReader';

interface SamplesConstructor {
  new (length: number): Samples;
  new (buffer: ArrayBufferLike, byteOffset: number, length: number): Samples;
  BYTES_PER_ELEMENT: number;
}

const CONSTRUCTORS: Record<RasterDataType, SamplesConstructor> = {
  Byte: Uint8Array,
  Int8: Int8Array,
  UInt16: Uint16Array,
  Int16: Int16Array,
  UInt32: Uint32Array,
  Int32: Int32Array,
  Float32: Float32Array,
  Float64: Float64Array,
};

export type SampleFormat = 'unsigned' | 'signed' | 'float';

const DATA_TYPES: Record<SampleFormat, Record<number, RasterDataType | undefined>> = {
  unsigned: {8: 'Byte', 16: 'UInt16', 32: 'UInt32'},
  signed: {8: 'Int8', 16: 'Int16', 32: 'Int32'},
  float: {32: 'Float32', 64: 'Float64'},
};

/** Returns the smallest type that holds samples of `bitCount` bits, or null when none does. */
export function findDataType(format: SampleFormat, bitCount: number): RasterDataType | null {
  const storedBitCount = Math.max(8, 2 ** Math.ceil(Math.log2(bitCount)));
  return DATA_TYPES[format][storedBitCount] ?? null;
}

export function getSampleSize(dataType: RasterDataType): number {
  return CONSTRUCTORS[dataType].BYTES_PER_ELEMENT;
}

export function createSamples(dataType: RasterDataType, length: number): Samples {
  return new CONSTRUCTORS[dataType](length);
}

export function getSampleBytes(samples: Samples): Uint8Array {
  return new Uint8Array(samples.buffer, samples.byteOffset, samples.byteLength);
}

function swapByteOrder(bytes: Uint8Array, sampleSize: number): void {
  for (let start = 0; start < bytes.length; start += sampleSize) {
    for (let low = start, high = start + sampleSize - 1; low < high; low++, high--) {
      const byte = bytes[low];
      bytes[low] = bytes[high];
      bytes[high] = byte;
    }
  }
}

/** Interprets bytes as samples. They are copied only to align them or to swap their order. */
export function decodeSamples(
  bytes: Uint8Array,
  dataType: RasterDataType,
  isLittleEndian: boolean,
): Samples {
  const sampleSize = getSampleSize(dataType);
  const needsSwap = !isLittleEndian && sampleSize > 1;
  const aligned = needsSwap || bytes.byteOffset % sampleSize !== 0 ? new Uint8Array(bytes) : bytes;
  if (needsSwap) {
    swapByteOrder(aligned, sampleSize);
  }
  const length = Math.floor(aligned.length / sampleSize);
  return new CONSTRUCTORS[dataType](aligned.buffer, aligned.byteOffset, length);
}

/** Unpacks `target.length` unsigned samples of `bitCount` bits, most significant bit first. */
export function unpackBits(bytes: Uint8Array, bitCount: number, target: Samples): void {
  const mask = (1 << bitCount) - 1;
  let buffer = 0;
  let bufferedBitCount = 0;
  let offset = 0;
  for (let index = 0; index < target.length; index++) {
    while (bufferedBitCount < bitCount) {
      buffer = (buffer << 8) | bytes[offset++];
      bufferedBitCount += 8;
    }
    bufferedBitCount -= bitCount;
    target[index] = (buffer >>> bufferedBitCount) & mask;
  }
}

/** Combines one array for each band into one array that is interleaved by pixel. */
export function interleaveBands(bands: Samples[], dataType: RasterDataType): Samples {
  if (bands.length === 1) {
    return bands[0];
  }
  const samples = createSamples(dataType, bands[0].length * bands.length);
  bands.forEach((band, bandIndex) => {
    for (let index = 0; index < band.length; index++) {
      samples[index * bands.length + bandIndex] = band[index];
    }
  });
  return samples;
}

/** Returns the no-data value as the samples hold it, or NaN, which equals no sample. */
export function getStoredNoData({
  noData,
  dataType,
}: Pick<RasterReader, 'noData' | 'dataType'>): number {
  if (noData === null) {
    return NaN;
  }
  return dataType === 'Float32' ? Math.fround(noData) : noData;
}

export function concatenateBytes(parts: ArrayLike<number>[]): Uint8Array {
  const bytes = new Uint8Array(parts.reduce((sum, part) => sum + part.length, 0));
  let offset = 0;
  for (const part of parts) {
    bytes.set(part, offset);
    offset += part.length;
  }
  return bytes;
}
