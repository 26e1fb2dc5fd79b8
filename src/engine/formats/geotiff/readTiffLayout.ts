import type {GeoTIFFImage} from 'geotiff';

import {findDataType, type SampleFormat} from '../../raster/samples';
import {createUnsupportedError} from '../common/errors';
import {loadNumbers} from './tiffImages';
import {COMPRESSION, PHOTOMETRIC, type TiffLayout} from './tiffLayout';

const SAMPLE_FORMATS: Record<number, SampleFormat | undefined> = {
  1: 'unsigned',
  2: 'signed',
  3: 'float',
  4: 'unsigned',
};
const SEPARATE_PLANES = 2;
const LEAST_SIGNIFICANT_BIT_FIRST = 2;
const MAX_PACKED_BIT_COUNT = 24;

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
