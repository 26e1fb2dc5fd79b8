import type {getDecoder, GeoTIFFImage} from 'geotiff';

import type {CcittScheme} from '../../raster/codecs/ccitt';
import {PREDICTOR} from './blockSamples';
import {loadNumbers} from './tiffImages';
import {COMPRESSION, getRowBytes, PHOTOMETRIC, type TiffLayout} from './tiffLayout';

/** A codec whose library returns the stored bytes of a whole block. */
export type ByteCodec =
  | {kind: 'zstd'; maxLength: number}
  | {kind: 'geotiff'; parameters: Parameters<typeof getDecoder>[1]};

/** How the compressed blocks of an image are decoded. It is plain data, for the codec workers. */
export type BlockCodec =
  | {kind: 'lzw' | 'deflate' | 'webp'}
  | {kind: 'jpeg'; header: Uint8Array[]}
  | {kind: 'ccitt'; scheme: CcittScheme}
  | {kind: 'lerc'; addedCompression: number}
  | ByteCodec;

const GROUP_3_TWO_DIMENSIONAL_FLAG = 1;
const T4_OPTIONS_TAG = 292;
export const JPEG_MARKER_BYTES = 2;
const JPEG_START = Uint8Array.of(0xff, 0xd8);
/** An Adobe segment that declares the components to be RGB, not YCbCr. */
const JPEG_RGB_SEGMENT = Uint8Array.of(
  0xff,
  0xee,
  0,
  14,
  0x41,
  0x64,
  0x6f,
  0x62,
  0x65,
  0,
  100,
  0,
  0,
  0,
  0,
  0,
);

async function createGeotiffCodec(image: GeoTIFFImage, layout: TiffLayout): Promise<BlockCodec> {
  const parameters = {
    tileWidth: layout.blockWidth,
    tileHeight: image.getTileHeight(),
    planarConfiguration: image.planarConfiguration,
    bitsPerSample: layout.bitCount,
    predictor: PREDICTOR.none,
    JPEGTables: await image.fileDirectory.loadValue('JPEGTables'),
  };
  return {kind: 'geotiff', parameters};
}

async function createJpegCodec(image: GeoTIFFImage, layout: TiffLayout): Promise<BlockCodec> {
  const tables = Uint8Array.from(await loadNumbers(image, 'JPEGTables'));
  const isRgb = layout.photometric !== PHOTOMETRIC.yCbCr && layout.bandsPerBlock === 3;
  const header = [
    JPEG_START,
    ...(isRgb ? [JPEG_RGB_SEGMENT] : []),
    tables.subarray(JPEG_MARKER_BYTES, -JPEG_MARKER_BYTES),
  ];
  return {kind: 'jpeg', header};
}

async function findCcittScheme(
  image: GeoTIFFImage,
  compression: number,
): Promise<CcittScheme | undefined> {
  const options = Number(await image.fileDirectory.loadValue(T4_OPTIONS_TAG));
  const schemes: Record<number, CcittScheme> = {
    [COMPRESSION.modifiedHuffman]: 'modifiedHuffman',
    [COMPRESSION.group3]:
      options & GROUP_3_TWO_DIMENSIONAL_FLAG ? 'group3TwoDimensional' : 'group3',
    [COMPRESSION.group4]: 'group4',
  };
  return schemes[compression];
}

/** Returns null for an uncompressed image. */
export async function chooseBlockCodec(
  image: GeoTIFFImage,
  layout: TiffLayout,
): Promise<BlockCodec | null> {
  const {compression, bandsPerBlock} = layout;
  switch (compression) {
    case COMPRESSION.none:
      return null;
    // geotiff's own decoders of LZW and Deflate are 12 to 20 times slower than GDAL's.
    case COMPRESSION.lzw:
      return {kind: 'lzw'};
    case COMPRESSION.deflate:
    case COMPRESSION.oldDeflate:
      return {kind: 'deflate'};
    case COMPRESSION.webp:
      return {kind: 'webp'};
    case COMPRESSION.zstd:
      // Some writers fill the last strip to the height of the others.
      return {kind: 'zstd', maxLength: getRowBytes(layout) * image.getTileHeight()};
    case COMPRESSION.lerc: {
      const [, addedCompression = 0] = await loadNumbers(image, 'LercParameters');
      return {kind: 'lerc', addedCompression};
    }
  }
  if (compression === COMPRESSION.jpeg && [1, 3].includes(bandsPerBlock)) {
    return createJpegCodec(image, layout);
  }
  const scheme = await findCcittScheme(image, compression);
  return scheme ? {kind: 'ccitt', scheme} : createGeotiffCodec(image, layout);
}
