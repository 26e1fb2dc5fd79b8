import type {CrsDeclaration} from '../../../model/projections/crs';
import {fitFileControlPoints} from '../../../model/raster/controlPoints';
import {moveOriginToCorner} from '../../../model/raster/geoTransform';
import type {GeoTransform} from '../../../model/raster/geoTransform';
import {readAllBytes, type ByteSource} from '../../io/ByteSource';
import type {PaletteEntry} from '../../raster/RasterReader';
import {decodeText} from '../common/encoding';
import {assertDocumentSize, createDamagedError} from '../common/errors';
import {findSibling, getExtension} from '../common/siblings';
import {getChildElements, getChildText, readXmlFile} from '../common/xml';
import type {FileSet} from '../driver';
import type {Georeferencing} from './rasterDriver';

const MAX_SIDECAR_BYTES = 4 * 1024 * 1024;
const TRANSFORM_COEFFICIENT_COUNT = 6;

interface SidecarValues extends Georeferencing {
  noData: number | null;
}

export function readSidecarText(source: ByteSource): string {
  assertDocumentSize(source, MAX_SIDECAR_BYTES);
  return decodeText(readAllBytes(source));
}

/** Parses a number that may have a decimal comma, or be infinite as C prints it. */
export function parseDecimal(text: string | undefined): number {
  return parseFloat((text ?? '').replace(',', '.').replace(/inf\w*/i, 'Infinity'));
}

export function readProjectionFile(source: ByteSource | null): CrsDeclaration | null {
  const text = source && readSidecarText(source).trim();
  return text ? {type: 'text', text} : null;
}

/** Reads an ESRI `.clr` file: lines of a value, red, green and blue. */
export function readColorFile(source: ByteSource | null): PaletteEntry[] | null {
  const text = source ? readSidecarText(source) : '';
  const palette = [...text.matchAll(/^[ \t]*(-?\d+)[ \t]+(\d+)[ \t]+(\d+)[ \t]+(\d+)/gm)].map(
    (match): PaletteEntry => {
      const [value, red, green, blue] = match.slice(1).map(Number);
      return {value, color: [red, green, blue, 255]};
    },
  );
  return palette.length > 0 ? palette : null;
}

/** For `map.tif`, looks for `map.tfw`, `map.tifw` and `map.wld`. */
function findWorldFile(name: string, files: FileSet): ByteSource | null {
  const extension = getExtension(name);
  const candidates = [`${extension.slice(0, 2)}${extension.slice(-1)}w`, `${extension}w`, '.wld'];
  return candidates.map(candidate => findSibling(name, files, candidate)).find(Boolean) ?? null;
}

function readWorldFile(source: ByteSource | null): GeoTransform | null {
  if (!source) {
    return null;
  }
  const values = readSidecarText(source)
    .trim()
    .split(/\s+/, TRANSFORM_COEFFICIENT_COUNT)
    .map(parseDecimal);
  if (values.filter(Number.isFinite).length < TRANSFORM_COEFFICIENT_COUNT) {
    throw createDamagedError(source.name, 'a world file must hold six numbers');
  }
  const [xPerColumn, yPerColumn, xPerRow, yPerRow, centerX, centerY] = values;
  return moveOriginToCorner([centerX, xPerColumn, xPerRow, centerY, yPerColumn, yPerRow]);
}

/** Reads GDAL's `.aux.xml`: https://gdal.org/api/gdalpamdataset_cpp.html */
function readAuxiliaryFile(source: ByteSource | null): SidecarValues | null {
  const root = source && readXmlFile(source).documentElement;
  if (!root) {
    return null;
  }
  const [pointList] = getChildElements(root, 'GCPList');
  const points = (pointList ? getChildElements(pointList, 'GCP') : []).map(point => {
    const [column, row, x, y] = ['Pixel', 'Line', 'X', 'Y'].map(key =>
      Number(point.getAttribute(key)),
    );
    return {column, row, x, y};
  });
  const coefficients = getChildText(root, 'GeoTransform')?.split(',').map(Number);
  const text = getChildText(root, 'SRS') || pointList?.getAttribute('Projection');
  const [band] = getChildElements(root, 'PAMRasterBand');
  const noDataText = band && getChildText(band, 'NoDataValue');
  return {
    geoTransform:
      coefficients?.length === TRANSFORM_COEFFICIENT_COUNT
        ? (coefficients as GeoTransform)
        : fitFileControlPoints(points),
    crs: text ? {type: 'text', text} : null,
    noData: noDataText ? parseDecimal(noDataText) : null,
  };
}

/** In GDAL's order of priority: `.aux.xml`, the file's own values, then world file and `.prj`. */
export function readSidecars(
  name: string,
  files: FileSet,
  own: Partial<SidecarValues>,
): SidecarValues {
  const auxiliary = readAuxiliaryFile(files.find(`${name}.aux.xml`));
  return {
    geoTransform:
      auxiliary?.geoTransform ?? own.geoTransform ?? readWorldFile(findWorldFile(name, files)),
    crs: auxiliary?.crs ?? own.crs ?? readProjectionFile(findSibling(name, files, '.prj')),
    noData: auxiliary?.noData ?? own.noData ?? null,
  };
}
