import {inflateSync} from 'node:zlib';
import {compressZlib} from '../../src/engine/raster/codecs/runLengthZlib';

function createFibonacciCounts() {
  const counts = [1, 1];
  while (counts.length < 22) {
    counts.push(counts.at(-1) + counts.at(-2));
  }
  return counts.flatMap((count, value) => Array(count).fill([value, 255]).flat());
}

describe('zlib inflates what compressZlib makes of', () => {
  const createBytes = (length, getByte) => Uint8Array.from({length}, (_, index) => getByte(index));

  test.each([
    ['one byte', Uint8Array.of(7)],
    ['every byte value', createBytes(256, index => index)],
    ['one long run', new Uint8Array(100_000).fill(255)],
    ['runs of every length', createBytes(200_000, index => Math.floor(Math.sqrt(2 * index)))],
    ['noise', createBytes(50_000, index => Math.imul(index * index + 1, 0x9e3779b1) >>> 24)],
    // Byte n is half as frequent as byte n - 1, which would need codes of over 15 bits.
    ['a steep distribution', createBytes(2 ** 19, index => Math.clz32((index + 1) & -(index + 1)))],
    ['Fibonacci counts', Uint8Array.from(createFibonacciCounts())],
  ])('%s', (_name, bytes) => {
    expect(inflateSync(compressZlib(bytes)).equals(bytes)).toBe(true);
  });
});
