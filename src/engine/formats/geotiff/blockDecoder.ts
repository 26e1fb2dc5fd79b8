import {getDecoder, type GeoTIFFImage} from 'geotiff';

import {decodeCcitt, type CcittScheme} from '../../raster/codecs/ccitt';
import {decodeLzw} from '../../raster/codecs/lzw';
import {decodeImage, extractBands} from '../../raster/codecs/platformImage';
import {
  undoDifferencing,
  undoFloatPredictor,
  undoWideDifferencing,
} from '../../raster/codecs/predictor';
import {decompressZlib} from '../../raster/codecs/zlib';
import type {Samples} from '../../raster/RasterReader';
import {
  createSamples,
  decodeSamples,
  findDataType,
  getSampleBytes,
  getSampleSize,
  unpackBits,
} from '../../raster/samples';
import {loadNumbers} from './tiffImages';
import {COMPRESSION, getRowBytes, PHOTOMETRIC, type TiffLayout} from './tiffLayout';

const PREDICTOR = {none: 1, differencing: 2, floatingPoint: 3};
const PREDICTED_COMPRESSIONS = [
  COMPRESSION.lzw,
  COMPRESSION.deflate,
  COMPRESSION.oldDeflate,
  COMPRESSION.zstd,
];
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
type Decompressor = (bytes: Uint8Array, length: number) => Uint8Array | Promise<Uint8Array>;

/** geotiff's own LZW and Deflate are 12 to 20 times slower than GDAL's, so they are replaced. */
const DECOMPRESSORS: Record<number, Decompressor | undefined> = {
  [COMPRESSION.none]: bytes => bytes,
  [COMPRESSION.lzw]: decodeLzw,
  [COMPRESSION.deflate]: decompressZlib,
  [COMPRESSION.oldDeflate]: decompressZlib,
};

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
    LercParameters: await image.fileDirectory.loadValue('LercParameters'),
  };
  const decoder = await getDecoder(layout.compression, parameters);
  return async bytes => new Uint8Array(await decoder.decode(new Uint8Array(bytes).buffer));
}

function unpackRows(bytes: Uint8Array, layout: TiffLayout, rowCount: number): Samples {
  const rowLength = layout.blockWidth * layout.bandsPerBlock;
  const samples = createSamples(layout.dataType, rowLength * rowCount);
  for (let row = 0; row < rowCount; row++) {
    const target = samples.subarray(row * rowLength, (row + 1) * rowLength);
    unpackBits(bytes.subarray(row * getRowBytes(layout)), layout.bitCount, target);
  }
  return samples;
}

function convertToSamples(bytes: Uint8Array, layout: TiffLayout, rowCount: number): Samples {
  const {bitCount, dataType, bandsPerBlock, isLittleEndian} = layout;
  const sampleSize = getSampleSize(dataType);
  const rowLength = layout.blockWidth * bandsPerBlock;
  const predictor = PREDICTED_COMPRESSIONS.includes(layout.compression)
    ? layout.predictor
    : PREDICTOR.none;
  if (bitCount !== sampleSize * 8) {
    return unpackRows(bytes, layout, rowCount);
  }
  if (predictor === PREDICTOR.floatingPoint) {
    return decodeSamples(
      undoFloatPredictor(bytes, rowLength, bandsPerBlock, sampleSize),
      dataType,
      true,
    );
  }
  if (predictor !== PREDICTOR.differencing) {
    return decodeSamples(bytes, dataType, isLittleEndian);
  }
  const differences = getSampleBytes(decodeSamples(bytes, dataType, isLittleEndian));
  // Differences are those of the bit patterns, also for floating-point samples.
  const integerType = findDataType('unsigned', bitCount);
  if (integerType) {
    undoDifferencing(decodeSamples(differences, integerType, true), rowLength, bandsPerBlock);
  } else {
    undoWideDifferencing(differences, rowLength, bandsPerBlock);
  }
  return decodeSamples(differences, dataType, true);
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
  const decompress = DECOMPRESSORS[compression] ?? (await createLibraryDecompressor(image, layout));
  return async (bytes, rowCount) => {
    const length = getRowBytes(layout) * rowCount;
    const decompressed = await decompress(bytes, length);
    if (decompressed.length < length) {
      throw new Error(`a block has ${decompressed.length} of its ${length} bytes`);
    }
    return convertToSamples(decompressed.subarray(0, length), layout, rowCount);
  };
}
