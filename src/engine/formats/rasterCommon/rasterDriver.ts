import {AppError} from '../../../model/errors/AppError';
import {BYTES_PER_MEGABYTE} from '../../../model/limits';
import type {CrsDeclaration} from '../../../model/projections/crs';
import {getRasterBounds, isInvertible} from '../../../model/raster/geoTransform';
import type {GeoTransform, RasterSize} from '../../../model/raster/geoTransform';
import type {ColorModel, RasterDataType} from '../../../model/rasterLayer';
import type {ByteSource} from '../../io/ByteSource';
import type {PaletteEntry, RasterLevel, RasterReader} from '../../raster/RasterReader';
import {getSampleSize} from '../../raster/samples';
import {decodeAscii} from '../common/encoding';
import {createDamagedError, toFileError} from '../common/errors';
import {getBaseName, openEntry, replaceExtension} from '../common/siblings';
import type {FileSet, FormatDriver, LayerReader} from '../driver';
import {readSidecars} from './sidecars';

/** The most that is decoded at once; a phone's web engine is killed at a few times this. */
const MAX_BLOCK_BYTES = 400 * BYTES_PER_MEGABYTE;
const MAX_RASTER_SIDE = 2 ** 31 - 1;
const MAX_BAND_COUNT = 1024;
const MEASUREMENT_TYPES: RasterDataType[] = ['Int16', 'Int32', 'UInt32', 'Float32', 'Float64'];

export interface Georeferencing {
  geoTransform: GeoTransform | null;
  crs: CrsDeclaration | null;
}

/** What a format reads from its own files. Sidecar files and defaults supply the rest. */
export interface RasterContent extends Partial<Georeferencing> {
  levels: RasterLevel[];
  dataType: RasterDataType;
  name?: string;
  kind?: RasterReader['kind'];
  bandCount?: number;
  hasAlpha?: boolean;
  palette?: PaletteEntry[] | null;
  noData?: number | null;
}

export interface RasterFormat {
  format: string;
  identify(name: string, files: FileSet): boolean;
  read(source: ByteSource, name: string, files: FileSet): RasterContent | Promise<RasterContent>;
}

/** True when the file holds `signature`, one character for each byte, at `offset`. */
export function hasSignature(source: ByteSource | null, signature: string, offset = 0): boolean {
  const bytes = source?.readRange(offset, signature.length);
  return (
    bytes?.length === signature.length &&
    bytes.every((byte, index) => byte === signature.charCodeAt(index))
  );
}

export function readAscii(source: ByteSource, offset: number, length: number): string {
  return decodeAscii(source.readRange(offset, length));
}

export function assertRasterSize(
  fileName: string,
  {width, height}: RasterSize,
  bandCount = 1,
): void {
  const isInRange = (count: number, max: number) =>
    Number.isInteger(count) && count >= 1 && count <= max;
  if (
    !isInRange(width, MAX_RASTER_SIDE) ||
    !isInRange(height, MAX_RASTER_SIDE) ||
    !isInRange(bandCount, MAX_BAND_COUNT)
  ) {
    throw createDamagedError(fileName, `invalid size ${width} x ${height} x ${bandCount}`);
  }
}

/** Throws `rasterBlockTooLarge` for a part that must be decoded whole and would not fit. */
export function assertBlockSize(
  fileName: string,
  {width, height}: RasterSize,
  pixelBytes: number,
): void {
  if (width * height * pixelBytes > MAX_BLOCK_BYTES) {
    const message = `${fileName}: a block of ${width} x ${height} exceeds ${MAX_BLOCK_BYTES} bytes`;
    throw new AppError('rasterBlockTooLarge', message, {fileName, width, height});
  }
}

/** Checks the sizes of a level, and makes its decoding errors name the file. */
function guardLevel(
  level: RasterLevel,
  fileName: string,
  bandCount: number,
  dataType: RasterDataType,
): RasterLevel {
  const blockSize = {width: level.blockWidth, height: level.blockHeight};
  assertRasterSize(fileName, level, bandCount);
  assertRasterSize(fileName, blockSize);
  assertBlockSize(fileName, blockSize, bandCount * getSampleSize(dataType));
  return {
    ...level,
    async readBlock(blockColumn, blockRow) {
      try {
        return await level.readBlock(blockColumn, blockRow);
      } catch (error) {
        throw toFileError(error, fileName);
      }
    },
  };
}

function getColorModel({palette, bandCount = 1}: RasterContent): ColorModel {
  if (palette) {
    return 'palette';
  }
  return bandCount >= 3 ? 'rgb' : 'scalar';
}

/** False for a transform that collapses the image, or sends a corner of it to infinity. */
export function isUsableTransform(transform: GeoTransform, size: RasterSize): boolean {
  return isInvertible(transform) && getRasterBounds(transform, size).every(Number.isFinite);
}

function createReader(
  content: RasterContent,
  source: ByteSource,
  name: string,
  files: FileSet,
): LayerReader {
  const {dataType, bandCount = 1, hasAlpha = false, palette = null} = content;
  const levels = content.levels.map(level => guardLevel(level, source.name, bandCount, dataType));
  const {geoTransform, crs, noData} = readSidecars(name, files, content);
  const colorModel = getColorModel(content);
  const isMeasurement = colorModel === 'scalar' && MEASUREMENT_TYPES.includes(dataType);
  return {
    name: content.name ?? getBaseName(name),
    kind: content.kind ?? (isMeasurement ? 'grid' : 'raster'),
    width: levels[0].width,
    height: levels[0].height,
    bandCount,
    dataType,
    colorModel,
    hasAlpha,
    palette,
    noData,
    geoTransform: geoTransform && isUsableTransform(geoTransform, levels[0]) ? geoTransform : null,
    crs,
    missingCrsFile: crs ? undefined : replaceExtension(source.name, '.prj'),
    levels,
  };
}

export function defineRasterDriver({format, identify, read}: RasterFormat): FormatDriver {
  return {
    format,
    identify,
    async open(name, files) {
      const source = openEntry(name, files);
      try {
        return [createReader(await read(source, name, files), source, name, files)];
      } catch (error) {
        throw toFileError(error, source.name);
      }
    },
  };
}
