import {createStreamSource} from '../../src/engine/io/streamSource';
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

test('a file can be scanned twice', () => {
  const source = createStreamSource('file', SIZE, openStream);

  const scans = [source.readRange(0, SIZE), source.readRange(0, SIZE)];

  expect(scans.map(bytes => BYTES.equals(bytes))).toEqual([true, true]);
});

test('ranges can be read in any order', () => {
  const source = createStreamSource('file', SIZE, openStream);
  const offsets = [SIZE - 1, 3_000_000, 0, 9_000_000];

  expect(offsets.map(offset => source.readRange(offset, 1)[0])).toEqual(
    offsets.map(offset => offset % 251),
  );
});

test('damage at the end of the file fails the read of its first byte', () => {
  const source = createStreamSource('file', SIZE, function* openDamagedStream() {
    yield* openStream();
    throw new Error('checksum mismatch');
  });

  expect(() => source.readRange(0, 1)).toThrow('checksum mismatch');
});
