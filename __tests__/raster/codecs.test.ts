import {decodeIntegerTile} from '../../src/engine/formats/arcInfoGrid/integerTile';

const NO_DATA = -99;

test.each([
  ['a constant', [0x00, 1, 5], [5, 5, 5, 5]],
  ['a negative minimum', [0x08, 2, 0xff, 0xfe, 0, 1, 2, 3], [-2, -1, 0, 1]],
  ['four-bit values', [0x04, 0, 0x12, 0x34], [1, 2, 3, 4]],
  ['repeated values', [0xf0, 0, 3, 1, 0, 1, 0, 2], [256, 256, 256, 2]],
  ['literals and no-data', [0xd7, 1, 10, 1, 5, 254, 1, 6], [15, NO_DATA, NO_DATA, 16]],
  ['a CCITT row', [0xff, 1, 3, 0b01111100], [3, 3, 4, 4]],
])('an ArcInfo tile of %s is decoded', (_name, bytes, expected) => {
  const target = new Int16Array(4).fill(NO_DATA);

  decodeIntegerTile(Uint8Array.from(bytes), {width: 4, height: 1}, target);

  expect([...target]).toEqual(expected);
});
