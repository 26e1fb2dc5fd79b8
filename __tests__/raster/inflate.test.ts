import {constants, deflateSync, inflateSync, type ZlibOptions} from 'node:zlib';
import {inflateZlib} from '../../src/engine/raster/codecs/inflate';
import {ZlibReader} from '../../src/engine/raster/codecs/ZlibReader';

function createBytes(length: number, getByte: (index: number) => number): Buffer {
  return Buffer.from(Uint8Array.from({length}, (_, index) => getByte(index)));
}

function hashIndex(index: number): number {
  return Math.imul(Math.imul(index, index) + index + 1, 0x9e3779b1) >>> 8;
}

function inflateBytes(compressed: Uint8Array, maxLength: number): Buffer {
  return Buffer.from(inflateZlib(compressed, new Uint8Array(maxLength)));
}

function openReader(compressed: Uint8Array): ZlibReader {
  const chunkLength = 8191;
  const chunks = Array.from({length: Math.ceil(compressed.length / chunkLength)}, (_, index) =>
    compressed.subarray(index * chunkLength, (index + 1) * chunkLength),
  );
  return new ZlibReader(chunks.values());
}

const INPUTS: [string, Buffer][] = [
  ['no bytes', Buffer.alloc(0)],
  ['one long run of the largest byte', Buffer.alloc(70_000, 255)],
  ['noise', createBytes(70_000, index => hashIndex(index) >> 16)],
  ['periods of 1 to 40', createBytes(40_000, index => index % (1 + Math.floor(index / 1000)))],
  ['the longest distances', createBytes(70_000, index => hashIndex(index % 32_500) >> 16)],
  ['codes of 15 bits', createBytes(70_000, index => Math.clz32(hashIndex(index)))],
];
const ENCODINGS: [string, ZlibOptions][] = [
  ['stored blocks', {level: 0}],
  ['fixed codes', {strategy: constants.Z_FIXED}],
  ['literals only', {strategy: constants.Z_HUFFMAN_ONLY}],
  ['many small blocks', {memLevel: 1}],
  ['the best compression', {level: 9}],
];
const TEXT = createBytes(2000, index => 97 + (hashIndex(index >> 1) % 7));
/** Several times the buffers of a `ZlibReader`. */
const LONG_BYTES = Buffer.concat(
  Array(8)
    .fill(INPUTS.map(([, bytes]) => bytes))
    .flat(),
);

describe.each(ENCODINGS)('a stream of %s', (_encoding, options) => {
  test.each(INPUTS)('inflates to %s', (_name, bytes) => {
    expect(inflateBytes(deflateSync(bytes, options), bytes.length).equals(bytes)).toBe(true);
  });

  test('fills an output that is too short with its first bytes', () => {
    expect(inflateBytes(deflateSync(TEXT, options), 1001)).toEqual(TEXT.subarray(0, 1001));
  });

  test('is read piece by piece', () => {
    const reader = openReader(deflateSync(LONG_BYTES, options));
    const pieces = Array.from({length: 64}, () => Buffer.alloc(LONG_BYTES.length / 64));

    pieces.forEach(piece => reader.readInto(piece));

    expect(Buffer.concat(pieces).equals(LONG_BYTES)).toBe(true);
  });

  test('does not fill a piece when it is cut off', () => {
    const reader = openReader(deflateSync(TEXT, options).subarray(0, -9));

    expect(reader.readInto(Buffer.alloc(TEXT.length))).toBe(false);
  });

  test('is refused when it is cut off', () => {
    const compressed = deflateSync(TEXT, options);

    expect(() => inflateBytes(compressed.subarray(0, -9), TEXT.length)).toThrow('cut off');
  });
});

test('a reader gives nothing more after it has found its stream cut off', () => {
  const reader = openReader(deflateSync(TEXT, {level: 0}).subarray(0, 100));
  reader.readInto(Buffer.alloc(10));

  expect(reader.readInto(Buffer.alloc(10))).toBe(false);
});

test('a stream that is shorter than the output returns only its bytes', () => {
  expect(inflateBytes(deflateSync(TEXT), TEXT.length + 100)).toEqual(TEXT);
});

test('a stream with any one bit flipped is refused, or equals what zlib makes of it', () => {
  const compressed = deflateSync(TEXT.subarray(0, 300));
  const inflateOrNull = (inflate: () => Buffer) => {
    try {
      return inflate().toString('hex');
    } catch {
      return null;
    }
  };
  const differingBitIndexes = Array.from({length: 8 * compressed.length}, (_, bit) => bit).filter(
    bitIndex => {
      const damaged = Buffer.from(compressed);
      damaged[bitIndex >> 3] ^= 1 << (bitIndex & 7);
      const actual = inflateOrNull(() => inflateBytes(damaged, 100_000));
      return actual !== null && actual !== inflateOrNull(() => inflateSync(damaged));
    },
  );

  expect(differingBitIndexes).toEqual([]);
});
