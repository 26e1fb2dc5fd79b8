/** OGC GeoTIFF 1.1: https://docs.ogc.org/is/19-008r4/19-008r4.html */
import type {GeoTIFFImage} from 'geotiff';

import type {CrsDeclaration} from '../../../model/projections/crs';
import {fitFileControlPoints} from '../../../model/raster/controlPoints';
import {moveOriginToCorner} from '../../../model/raster/geoTransform';
import type {GeoTransform} from '../../../model/raster/geoTransform';
import {
  declareCustomCrs,
  findDatumCode,
  formatProjParameters,
  US_SURVEY_FOOT_METERS,
} from '../rasterCommon/customCrs';
import type {GeodeticBase} from '../rasterCommon/customCrs';
import type {Georeferencing} from '../rasterCommon/rasterDriver';
import {formatKeyProjection, type GetKey} from './geoKeyProjection';
import {loadNumbers} from './tiffImages';

const USER_DEFINED = 32767;
const GEOGRAPHIC_MODEL = 2;
const PIXEL_IS_POINT = 2;
const TIE_POINT_LENGTH = 6;
const MATRIX_LENGTH = 16;
const UNIT_METERS: Record<number, number | undefined> = {
  9001: 1,
  9002: 0.3048,
  9003: US_SURVEY_FOOT_METERS,
  9036: 1000,
};
/** EPSG numbers datum 6xxx like its geographic system 4xxx. */
const DATUM_CODES = {first: 6001, last: 6904, systemOffset: -2000};
const ELLIPSOID_NAMES: Record<number, string | undefined> = {
  7004: 'bessel',
  7008: 'clrk66',
  7019: 'GRS80',
  7022: 'intl',
  7024: 'krass',
  7030: 'WGS84',
};

function toEpsgCode(value: number | undefined): number | null {
  return value && value !== USER_DEFINED ? value : null;
}

function formatEllipsoid(getKey: GetKey, shift: unknown): string | null {
  const semiMajorAxis = getKey('GeogSemiMajorAxis');
  const inverseFlattening = getKey('GeogInvFlattening') || undefined;
  const shape = semiMajorAxis
    ? {
        a: semiMajorAxis,
        rf: inverseFlattening,
        b: inverseFlattening ? undefined : getKey('GeogSemiMinorAxis') ?? semiMajorAxis,
      }
    : {ellps: ELLIPSOID_NAMES[getKey('GeogEllipsoid') ?? 0]};
  if (!shape.a && !shape.ellps) {
    return null;
  }
  return formatProjParameters({
    ...shape,
    pm: getKey('GeogPrimeMeridianLong') || undefined,
    towgs84: shift instanceof Float64Array ? shift.join(',') : undefined,
  });
}

function findGeodeticBase(getKey: GetKey, citation: string, shift: unknown): GeodeticBase | null {
  const datum = getKey('GeogGeodeticDatum') ?? 0;
  const isKnownDatum = datum >= DATUM_CODES.first && datum <= DATUM_CODES.last;
  const ellipsoid = formatEllipsoid(getKey, shift);
  // The shift in the file takes priority over the published shift of its datum.
  return (
    (shift ? ellipsoid : null) ??
    toEpsgCode(getKey('GeographicType')) ??
    (isKnownDatum ? datum + DATUM_CODES.systemOffset : null) ??
    findDatumCode(/Datum = ([^\n|]+)/.exec(citation)?.[1] ?? '') ??
    ellipsoid
  );
}

function declareCrs(keys: Record<string, unknown>): CrsDeclaration | null {
  const getKey: GetKey = (...names) =>
    names.map(name => keys[`${name}GeoKey`]).find(value => typeof value === 'number');
  const citation = [keys.PCSCitationGeoKey, keys.GTCitationGeoKey, keys.GeogCitationGeoKey].join(
    '\n',
  );
  const metersPerUnit = UNIT_METERS[getKey('ProjLinearUnits') ?? 0] ?? getKey('ProjLinearUnitSize');
  const code = toEpsgCode(getKey('ProjectedCSType'));
  if (code) {
    return metersPerUnit
      ? {type: 'derived', baseEpsg: code, projection: null, metersPerUnit}
      : {type: 'epsg', code};
  }
  const esriText = /ESRI PE String = (.+\])/.exec(citation)?.[1];
  if (esriText) {
    return {type: 'text', text: esriText};
  }
  const base = findGeodeticBase(getKey, citation, keys.GeogTOWGS84GeoKey);
  const projection = formatKeyProjection(getKey, metersPerUnit ?? 1);
  const isGeographic = (getKey('GTModelType') ?? GEOGRAPHIC_MODEL) === GEOGRAPHIC_MODEL;
  return base !== null && (projection || isGeographic)
    ? declareCustomCrs(base, projection, metersPerUnit)
    : null;
}

async function readModelTransform(image: GeoTIFFImage): Promise<GeoTransform | null> {
  const [scaleX, scaleY] = await loadNumbers(image, 'ModelPixelScale');
  const matrix = await loadNumbers(image, 'ModelTransformation');
  const tieValues = await loadNumbers(image, 'ModelTiepoint');
  const points = Array.from(
    {length: Math.floor(tieValues.length / TIE_POINT_LENGTH)},
    (_, index) => {
      const [column, row, , x, y] = tieValues.slice(
        index * TIE_POINT_LENGTH,
        (index + 1) * TIE_POINT_LENGTH,
      );
      return {column, row, x, y};
    },
  );
  if (scaleX && scaleY && points.length > 0) {
    const [{column, row, x, y}] = points;
    // Like GDAL, takes a negative Y scale for a writer's mistake and not for a south-up image.
    return [x - column * scaleX, scaleX, 0, y + row * Math.abs(scaleY), 0, -Math.abs(scaleY)];
  }
  if (matrix.length === MATRIX_LENGTH) {
    const [xPerColumn, xPerRow, , originX, yPerColumn, yPerRow, , originY] = matrix;
    return [originX, xPerColumn, xPerRow, originY, yPerColumn, yPerRow];
  }
  return fitFileControlPoints(points);
}

export async function readGeoreferencing(image: GeoTIFFImage): Promise<Georeferencing> {
  const keys: Record<string, unknown> = image.getGeoKeys() ?? {};
  const transform = await readModelTransform(image);
  return {
    geoTransform:
      transform && keys.GTRasterTypeGeoKey === PIXEL_IS_POINT
        ? moveOriginToCorner(transform)
        : transform,
    crs: declareCrs(keys),
  };
}
