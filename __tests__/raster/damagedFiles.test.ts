import {readInput} from '../../dev/mutation/readInput';
import {createRunLengthLevel} from '../../src/engine/formats/bmp/runLengthLevel';
import {createMemorySource} from '../../src/engine/io/ByteSource';
import {assertImageSize} from '../../src/engine/raster/codecs/platformImage';
import {assets, loadFixture} from './rasterFixtures';

const ZSTD_SIGNATURE = Uint8Array.of(0x28, 0xb5, 0x2f, 0xfd);
const LERC_WIDTH_OFFSET = 18;
const PNG_WIDTH_OFFSET = 16;

/** Reads the fixture after `damage` has changed its bytes. */
function readDamaged(name, damage) {
  const bytes = loadFixture(name)[name];
  damage(bytes);
  return readInput('dataset', {[name]: new Uint8Array(bytes)}, assets);
}

test('an RLE bitmap whose header claims far more pixels than its runs hold is damaged', () => {
  const source = createMemorySource('scan.bmp', new Uint8Array(1570));

  expect(() => createRunLengthLevel(source, 1078, {width: 5_111_828, height: 20}, 8)).toThrow(
    expect.objectContaining({code: 'fileDamaged'}),
  );
});

test('an IMG whose header claims a block of 80 million pixels is damaged', async () => {
  const reading = readDamaged('erdas.img', bytes =>
    bytes.writeInt32LE(1_245_248, bytes.indexOf(new Uint8Array(Int32Array.of(64, 64).buffer))),
  );

  await expect(reading).rejects.toMatchObject({code: 'fileDamaged'});
});

test('a ZSTD block with a damaged frame is an error, not an endless loop', async () => {
  const reading = readDamaged('zstd.tif', bytes => {
    const frameOffset = bytes.indexOf(ZSTD_SIGNATURE);
    bytes.fill(0xff, frameOffset + 12, frameOffset + 40);
  });

  await expect(reading).rejects.toMatchObject({code: 'fileDamaged'});
});

test('a LERC blob that claims more pixels than its block is damaged', async () => {
  const reading = readDamaged('lercAlpha.tif', bytes =>
    bytes.writeInt32LE(10_000_000, bytes.indexOf('Lerc2 ') + LERC_WIDTH_OFFSET),
  );

  await expect(reading).rejects.toThrow('does not fit its block');
});

test('a tile that claims 900 million pixels is refused before it is decoded', () => {
  const bytes = loadFixture('sixteenBit.png')['sixteenBit.png'];
  bytes.writeInt32BE(30_000, PNG_WIDTH_OFFSET);
  bytes.writeInt32BE(30_000, PNG_WIDTH_OFFSET + 4);

  expect(() => assertImageSize(bytes, {width: 256, height: 256})).toThrow('too large');
});
