import {createStreamSource, StreamCache} from '../../src/engine/io/streamSource';
import {BYTES_PER_MEGABYTE} from '../../src/model/limits';

/** More than the source's cache, in pieces that straddle its blocks. */
const SIZE = 12 * BYTES_PER_MEGABYTE + 5;
const PIECE_SIZE = 700_001;
const BYTES = Buffer.alloc(SIZE, Buffer.from(Array.from({length: 251}, (_, index) => index)));

function* openStream() {
  for (let offset = 0; offset < SIZE; offset += PIECE_SIZE) {
    yield BYTES.subarray(offset, offset + PIECE_SIZE);
  }
}

const createSource = open => createStreamSource('file', SIZE, open, new StreamCache(SIZE));

test('a file can be scanned twice', () => {
  const source = createSource(openStream);

  const scans = [source.readRange(0, SIZE), source.readRange(0, SIZE)];

  expect(scans.map(bytes => BYTES.equals(bytes))).toEqual([true, true]);
});

test('ranges can be read in any order', () => {
  const source = createSource(openStream);
  const offsets = [SIZE - 1, 3_000_000, 0, 9_000_000];

  expect(offsets.map(offset => source.readRange(offset, 1)[0])).toEqual(
    offsets.map(offset => offset % 251),
  );
});

test('damage at the end of the file fails the read of its first byte', () => {
  const source = createSource(function* openDamagedStream() {
    yield* openStream();
    throw new Error('checksum mismatch');
  });

  expect(() => source.readRange(0, 1)).toThrow('checksum mismatch');
});

test('a full cache drops its oldest file and keeps the last four', () => {
  const cache = new StreamCache(1);
  const openers = [1, 2, 3, 4, 5].map(byte => jest.fn(() => [Uint8Array.of(byte)].values()));
  openers.forEach(open => cache.load(open, 1));

  [...openers].reverse().forEach(open => cache.load(open, 1));

  expect(openers.map(open => open.mock.calls.length)).toEqual([2, 1, 1, 1, 1]);
});
