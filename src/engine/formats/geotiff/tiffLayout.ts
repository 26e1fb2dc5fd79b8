import type {GeoTIFFImage} from 'geotiff';

import type {RasterDataType} from '../../../model/rasterLayer';
import {findDataType, type SampleFormat} from '../../raster/samples';
import {createUnsupportedError} from '../common/errors';
import {loadNumbers} from './tiffImages';

export const COMPRESSION = {
  none: 1,
  modifiedHuffman: 2,
  group3: 3,
  group4: 4,
  lzw: 5,
  jpeg: 7,
  deflate: 8,
  packBits: 32773,
  oldDeflate: 32946,
  lerc: 34887,
  zstd: 50000,
  webp: 50001,
};

export const PHOTOMETRIC = {minIsWhite: 0, minIsBlack: 1, rgb: 2, palette: 3, cmyk: 5, yCbCr: 6};

const SAMPLE_FORMATS: Record<number, SampleFormat | undefined> = {
  1: 'unsigned',
  2: 'signed',
  3: 'float',
  4: 'unsigned',
};
const SEPARATE_PLANES = 2;
const LEAST_SIGNIFICANT_BIT_FIRST = 2;
const MAX_PACKED_BIT_COUNT = 24;

/** How the samples of one TIFF image are stored. */
export interface TiffLayout {
  compression: number;
  photometric: number;
  predictor: number;
  bitCount: number;
  dataType: RasterDataType;
  bandCount: number;
  /** 1 when each band has its own blocks, otherwise `bandCount`. */
  bandsPerBlock: number;
  blockWidth: number;
  isLittleEndian: boolean;
  hasReversedBits: boolean;
}

export async function readTiffLayout(image: GeoTIFFImage, fileName: string): Promise<TiffLayout> {
  const [compression = COMPRESSION.none] = await loadNumbers(image, 'Compression');
  const [photometric = PHOTOMETRIC.minIsBlack] = await loadNumbers(
    image,
    'PhotometricInterpretation',
  );
  const [predictor = 1] = await loadNumbers(image, 'Predictor');
  const [fillOrder] = await loadNumbers(image, 'FillOrder');
  const [bitCount = 1] = await loadNumbers(image, 'BitsPerSample');
  const format = SAMPLE_FORMATS[image.getSampleFormat()];
  const isWholeBytes = [8, 16, 32, 64].includes(bitCount);
  const isPacked = format === 'unsigned' && bitCount >= 1 && bitCount < MAX_PACKED_BIT_COUNT;
  const dataType = format && (isWholeBytes || isPacked) && findDataType(format, bitCount);
  if (!dataType || (compression === COMPRESSION.jpeg && bitCount !== 8)) {
    throw createUnsupportedError(fileName, `${bitCount}-bit ${format ?? 'complex'} TIFF`);
  }
  if (!Object.values(COMPRESSION).includes(compression)) {
    throw createUnsupportedError(fileName, `TIFF compression ${compression}`);
  }
  const isSupportedColor =
    photometric <= PHOTOMETRIC.palette ||
    (photometric === PHOTOMETRIC.cmyk && bitCount === 8 && image.getSamplesPerPixel() === 4) ||
    (photometric === PHOTOMETRIC.yCbCr && compression === COMPRESSION.jpeg);
  if (!isSupportedColor) {
    throw createUnsupportedError(fileName, `TIFF photometric ${photometric}`);
  }
  const bandCount = image.getSamplesPerPixel();
  return {
    compression,
    photometric,
    predictor,
    bitCount,
    dataType,
    bandCount,
    bandsPerBlock: image.planarConfiguration === SEPARATE_PLANES ? 1 : bandCount,
    blockWidth: image.getTileWidth(),
    isLittleEndian: image.littleEndian,
    hasReversedBits: fillOrder === LEAST_SIGNIFICANT_BIT_FIRST,
  };
}

/** Rows are padded to whole bytes. */
export function getRowBytes({blockWidth, bandsPerBlock, bitCount}: TiffLayout): number {
  return Math.ceil((blockWidth * bandsPerBlock * bitCount) / 8);
}
