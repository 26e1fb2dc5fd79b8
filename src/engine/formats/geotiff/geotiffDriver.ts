import type {GeoTIFFImage} from 'geotiff';

import type {ByteSource} from '../../io/ByteSource';
import type {PaletteEntry, RasterLevel} from '../../raster/RasterReader';
import {getExtension} from '../common/siblings';
import {defineRasterDriver, hasSignature} from '../rasterCommon/rasterDriver';
import {parseDecimal} from '../rasterCommon/sidecars';
import {readGeoreferencing} from './georeferencing';
import {readTiffLayout} from './readTiffLayout';
import {loadNumbers, readTiffImages} from './tiffImages';
import {PHOTOMETRIC, type TiffLayout} from './tiffLayout';
import {createTiffLevel} from './tiffLevel';

const EXTENSIONS = ['.tif', '.tiff', '.gtif', '.geotiff'];
const SIGNATURES = ['II*\0', 'MM\0*', 'II+\0', 'MM\0+'];
const SUBFILE_FLAGS = {reducedImage: 1, mask: 4};
/** `ExtraSamples` values of associated and unassociated alpha. */
const ALPHA_SAMPLE_TYPES = [1, 2];
const MAX_PALETTE_BIT_COUNT = 16;

async function readPalette(
  image: GeoTIFFImage,
  {photometric, bitCount, bandCount}: TiffLayout,
): Promise<PaletteEntry[] | null> {
  if (bitCount > MAX_PALETTE_BIT_COUNT || bandCount > 2) {
    return null;
  }
  const colorMap = await loadNumbers(image, 'ColorMap');
  if (photometric === PHOTOMETRIC.palette && colorMap.length > 0) {
    const length = Math.floor(colorMap.length / 3);
    // Some writers store 8-bit colours in this 16-bit table.
    const shift = colorMap.some(component => component > 255) ? 8 : 0;
    return Array.from({length}, (_, value) => {
      const [red, green, blue] = [0, 1, 2].map(band => colorMap[band * length + value] >> shift);
      return {value, color: [red, green, blue, 255]};
    });
  }
  const isInverted = photometric === PHOTOMETRIC.minIsWhite;
  if (!isInverted && bitCount > 1) {
    return null;
  }
  const maxValue = 2 ** bitCount - 1;
  return Array.from({length: maxValue + 1}, (_, value) => {
    const gray = Math.round((255 * (isInverted ? maxValue - value : value)) / maxValue);
    return {value, color: [gray, gray, gray, 255]};
  });
}

async function readOverviews(
  source: ByteSource,
  images: GeoTIFFImage[],
  base: TiffLayout,
  noData: number | null,
): Promise<RasterLevel[]> {
  const levels: RasterLevel[] = [];
  for (const image of images) {
    const [flags = 0] = await loadNumbers(image, 'NewSubfileType');
    if (flags & SUBFILE_FLAGS.reducedImage && !(flags & SUBFILE_FLAGS.mask)) {
      const layout = await readTiffLayout(image, source.name);
      if (layout.bandCount === base.bandCount && layout.dataType === base.dataType) {
        levels.push(await createTiffLevel(source, image, layout, noData));
      }
    }
  }
  return levels;
}

export const geotiffDriver = defineRasterDriver({
  format: 'GeoTIFF',
  identify: (name, files) =>
    EXTENSIONS.includes(getExtension(name)) &&
    SIGNATURES.some(signature => hasSignature(files.find(name), signature)),
  async read(source, name, files) {
    const [image, ...otherImages] = await readTiffImages(source);
    const layout = await readTiffLayout(image, source.name);
    const noDataText = image.fileDirectory.getValue('GDAL_NODATA');
    const noData = noDataText ? parseDecimal(noDataText) : null;
    const overviewFile = files.find(`${name}.ovr`);
    const overviews = [
      ...(await readOverviews(source, otherImages, layout, noData)),
      ...(overviewFile
        ? await readOverviews(overviewFile, await readTiffImages(overviewFile), layout, noData)
        : []),
    ].sort((first, second) => second.width - first.width);
    const extraSamples = await loadNumbers(image, 'ExtraSamples');
    return {
      ...(await readGeoreferencing(image)),
      bandCount: layout.bandCount,
      dataType: layout.dataType,
      hasAlpha: ALPHA_SAMPLE_TYPES.includes(extraSamples[extraSamples.length - 1]),
      palette: await readPalette(image, layout),
      noData,
      levels: [await createTiffLevel(source, image, layout, noData), ...overviews],
    };
  },
});
