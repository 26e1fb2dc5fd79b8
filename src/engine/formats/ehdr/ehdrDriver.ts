/** Raw grids with an ESRI `.hdr`: https://gdal.org/drivers/raster/ehdr.html */
import type {GeoTransform, RasterSize} from '../../../model/raster/geoTransform';
import type {RasterDataType} from '../../../model/rasterLayer';
import type {ByteSource} from '../../io/ByteSource';
import type {RasterLevel, Samples} from '../../raster/RasterReader';
import {decodeSamples, findDataType, interleaveBands, unpackBits} from '../../raster/samples';
import type {SampleFormat} from '../../raster/samples';
import {createUnsupportedError} from '../common/errors';
import {findSibling, getExtension, openSiblings} from '../common/siblings';
import {assertRasterSize, defineRasterDriver, hasSignature} from '../rasterCommon/rasterDriver';
import {parseDecimal, readColorFile, readSidecarText} from '../rasterCommon/sidecars';
import {createRawLevel} from '../rasterCommon/stripLevel';

const FORMAT = 'Binary grid';
const EXTENSIONS = ['.flt', '.bil', '.bip', '.bsq'];

/** Lowercase values by lowercase key. */
type Header = Map<string, string>;

interface CellLayout extends RasterSize {
  bandCount: number;
  bitCount: number;
  dataType: RasterDataType;
}

function readHeader(source: ByteSource): Header {
  if (hasSignature(source, 'ENVI')) {
    throw createUnsupportedError(source.name, 'ENVI');
  }
  const lines = readSidecarText(source)
    .toLowerCase()
    .matchAll(/^[ \t]*(\w+)[ \t]+(\S+)/gm);
  return new Map([...lines].map(([, key, value]) => [key, value]));
}

function getNumber(header: Header, ...keys: string[]): number | null {
  const key = keys.find(candidate => header.has(candidate));
  return key ? parseDecimal(header.get(key)) : null;
}

function getSampleFormat(header: Header, isFloatFile: boolean): SampleFormat {
  const pixelType = header.get('pixeltype') ?? (isFloatFile ? 'float' : '');
  if (pixelType.startsWith('f')) {
    return 'float';
  }
  // GTOPO30 and SRTM headers omit the pixel type, but their no-data value is negative.
  const hasNegativeNoData = (getNumber(header, 'nodata', 'nodata_value') ?? 0) < 0;
  return pixelType.startsWith('s') ||
    (!pixelType && hasNegativeNoData && getNumber(header, 'nbits') === 16)
    ? 'signed'
    : 'unsigned';
}

function getCellLayout(source: ByteSource, header: Header, isFloatFile: boolean): CellLayout {
  const size = {width: getNumber(header, 'ncols') ?? 0, height: getNumber(header, 'nrows') ?? 0};
  const bandCount = getNumber(header, 'nbands') ?? 1;
  assertRasterSize(source.name, size, bandCount);
  const sampleFormat = getSampleFormat(header, isFloatFile);
  const bitCount = getNumber(header, 'nbits') ?? (sampleFormat === 'float' ? 32 : 8);
  const dataType =
    [1, 2, 4, 8, 16, 32, 64].includes(bitCount) && findDataType(sampleFormat, bitCount);
  if (!dataType) {
    throw createUnsupportedError(source.name, `${bitCount}-bit ${sampleFormat}`);
  }
  return {...size, bandCount, bitCount, dataType};
}

function getGeoTransform(header: Header, height: number): GeoTransform | null {
  const cellWidth = getNumber(header, 'cellsize', 'xdim') ?? 1;
  const cellHeight = getNumber(header, 'cellsize', 'ydim') ?? 1;
  const x = getNumber(header, 'xllcorner', 'xllcenter', 'ulxmap');
  const y = getNumber(header, 'yllcorner', 'yllcenter', 'ulymap');
  if (x === null || y === null) {
    return null;
  }
  const left = header.has('xllcorner') ? x : x - cellWidth / 2;
  const rowsAboveY = header.has('yllcorner')
    ? height
    : header.has('yllcenter')
    ? height - 0.5
    : 0.5;
  return [left, cellWidth, 0, y + rowsAboveY * cellHeight, 0, -cellHeight];
}

function createLevel(
  source: ByteSource,
  header: Header,
  layoutName: string,
  cells: CellLayout,
): RasterLevel {
  const {width, height, bandCount, bitCount, dataType} = cells;
  const isLittleEndian = /^[il]/.test(header.get('byteorder') ?? 'm');
  const offset = getNumber(header, 'skipbytes') ?? 0;
  const bandRowBytes = Math.max(
    Math.ceil((width * bitCount) / 8),
    getNumber(header, 'bandrowbytes') ?? 0,
  );
  const rowBytes = Math.max(bandRowBytes * bandCount, getNumber(header, 'totalrowbytes') ?? 0);
  const decodeRow = (bytes: Uint8Array, target: Samples) =>
    bitCount < 8
      ? unpackBits(bytes, bitCount, target)
      : target.set(decodeSamples(bytes, dataType, isLittleEndian).subarray(0, target.length));
  const layout = {...cells, offset, rowBytes, isBottomUp: false, decodeRow};
  if (layoutName === 'bip') {
    return createRawLevel(source, layout);
  }
  const bandStride = bandRowBytes * height + (getNumber(header, 'bandgapbytes') ?? 0);
  const bands = Array.from({length: bandCount}, (_, band) =>
    createRawLevel(
      source,
      layoutName === 'bsq'
        ? {...layout, bandCount: 1, offset: offset + band * bandStride, rowBytes: bandRowBytes}
        : {
            ...layout,
            bandCount: 1,
            decodeRow: (bytes, target) =>
              decodeRow(bytes.subarray(band * bandRowBytes, (band + 1) * bandRowBytes), target),
          },
    ),
  );
  return {
    ...bands[0],
    readBlock: async (column, row) =>
      interleaveBands(await Promise.all(bands.map(band => band.readBlock(column, row))), dataType),
  };
}

export const ehdrDriver = defineRasterDriver({
  format: FORMAT,
  identify: (name, files) =>
    EXTENSIONS.includes(getExtension(name)) ||
    (getExtension(name) === '.dem' && findSibling(name, files, '.hdr') !== null),
  read(source, name, files) {
    const extension = getExtension(name);
    const header = readHeader(openSiblings(name, files, FORMAT, [extension, '.hdr'])[1]);
    const cells = getCellLayout(source, header, extension === '.flt');
    return {
      kind: cells.bandCount === 1 ? 'grid' : 'raster',
      bandCount: cells.bandCount,
      dataType: cells.dataType,
      noData: getNumber(header, 'nodata_value', 'nodata'),
      palette: cells.bandCount === 1 ? readColorFile(findSibling(name, files, '.clr')) : null,
      geoTransform: getGeoTransform(header, cells.height),
      levels: [createLevel(source, header, header.get('layout') ?? extension.slice(1), cells)],
    };
  },
});
