import {getDecoder, type GeoTIFFImage} from 'geotiff';

import {decodeCcitt, type CcittScheme} from '../../raster/codecs/ccitt';
import {assertImageSize, decodeImage, extractBands} from '../../raster/codecs/platformImage';
import {decompressZstd} from '../../raster/codecs/zstd';
import {runCodecTask} from '../../raster/pool/codecPool';
import type {Samples} from '../../raster/RasterReader';
import {decodeStoredBlock, POOLED_COMPRESSIONS, PREDICTOR} from './blockSamples';
import {decodeLercBlock} from './lercBlock';
import {loadNumbers} from './tiffImages';
import {COMPRESSION, getRowBytes, PHOTOMETRIC, type TiffLayout} from './tiffLayout';

const GROUP_3_TWO_DIMENSIONAL_FLAG = 1;
const T4_OPTIONS_TAG = 292;
const JPEG_MARKER_BYTES = 2;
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

export type BlockDecoder = (bytes: Uint8Array, rowCount: number) => Promise<Samples>;
type Decompressor = (bytes: Uint8Array) => Promise<Uint8Array>;

async function createLibraryDecompressor(
  image: GeoTIFFImage,
  layout: TiffLayout,
): Promise<Decompressor> {
  const parameters = {
    tileWidth: layout.blockWidth,
    tileHeight: image.getTileHeight(),
    planarConfiguration: image.planarConfiguration,
    bitsPerSample: layout.bitCount,
    predictor: PREDICTOR.none,
    JPEGTables: await image.fileDirectory.loadValue('JPEGTables'),
  };
  const decoder = await getDecoder(layout.compression, parameters);
  return async bytes => {
    if (layout.compression === COMPRESSION.jpeg) {
      assertImageSize(bytes, {width: parameters.tileWidth, height: parameters.tileHeight});
    }
    return new Uint8Array(await decoder.decode(new Uint8Array(bytes).buffer));
  };
}

async function createPictureDecoder(
  image: GeoTIFFImage,
  layout: TiffLayout,
): Promise<BlockDecoder> {
  const tables = Uint8Array.from(await loadNumbers(image, 'JPEGTables'));
  const isRgb = layout.photometric !== PHOTOMETRIC.yCbCr && layout.bandsPerBlock === 3;
  const jpegHeader = [
    JPEG_START,
    ...(isRgb ? [JPEG_RGB_SEGMENT] : []),
    tables.subarray(JPEG_MARKER_BYTES, -JPEG_MARKER_BYTES),
  ];
  return async (bytes, rowCount) => {
    const parts =
      layout.compression === COMPRESSION.jpeg
        ? [...jpegHeader, bytes.subarray(JPEG_MARKER_BYTES)]
        : [bytes];
    return extractBands(
      await decodeImage(parts, {width: layout.blockWidth, height: rowCount}),
      layout.bandsPerBlock,
    );
  };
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

export async function createBlockDecoder(
  image: GeoTIFFImage,
  layout: TiffLayout,
): Promise<BlockDecoder> {
  const {compression, bandsPerBlock} = layout;
  if (
    compression === COMPRESSION.webp ||
    (compression === COMPRESSION.jpeg && [1, 3].includes(bandsPerBlock))
  ) {
    return createPictureDecoder(image, layout);
  }
  const scheme = await findCcittScheme(image, compression);
  if (scheme) {
    return async (bytes, rowCount) => decodeCcitt(bytes, scheme, layout.blockWidth, rowCount);
  }
  if (compression === COMPRESSION.none) {
    return async (bytes, rowCount) => decodeStoredBlock(bytes, layout, rowCount);
  }
  if (POOLED_COMPRESSIONS.includes(compression)) {
    return (bytes, rowCount) => runCodecTask('decodeCompressedBlock', bytes, {layout, rowCount});
  }
  if (compression === COMPRESSION.zstd) {
    // Some writers fill the last strip to the height of the others.
    const maxLength = getRowBytes(layout) * image.getTileHeight();
    return async (bytes, rowCount) =>
      decodeStoredBlock(await decompressZstd(bytes, maxLength), layout, rowCount);
  }
  if (compression === COMPRESSION.lerc) {
    const [, addedCompression = 0] = await loadNumbers(image, 'LercParameters');
    return (bytes, rowCount) => decodeLercBlock(bytes, layout, rowCount, addedCompression);
  }
  const decompress = await createLibraryDecompressor(image, layout);
  return async (bytes, rowCount) => decodeStoredBlock(await decompress(bytes), layout, rowCount);
}
