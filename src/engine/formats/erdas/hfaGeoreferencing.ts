import type {CrsDeclaration} from '../../../model/projections/crs';
import {invertGeoTransform, moveOriginToCorner} from '../../../model/raster/geoTransform';
import type {GeoTransform} from '../../../model/raster/geoTransform';
import {ARC_SECONDS_PER_DEGREE, DEGREES_PER_RADIAN} from '../../../model/units';
import {decodeAscii} from '../common/encoding';
import {
  declareCustomCrs,
  findDatumCode,
  formatProjParameters,
  formatUtmProjection,
  US_SURVEY_FOOT_METERS,
} from '../rasterCommon/customCrs';
import type {GeodeticBase} from '../rasterCommon/customCrs';
import type {Georeferencing} from '../rasterCommon/rasterDriver';
import type {HfaRecord} from './hfaDictionary';
import {findChild, type HfaNode} from './hfaTree';

const GEOGRAPHIC_PROJECTION = 0;
const UTM_PROJECTION = 1;
const UNIT_METERS: Record<string, number | undefined> = {
  feet: US_SURVEY_FOOT_METERS,
  us_survey_feet: US_SURVEY_FOOT_METERS,
  international_feet: 0.3048,
  kilometers: 1000,
};

/** Indexes into `proParams`, which follows the USGS GCTP. Angles are radians. */
const PARAMETER = {
  scale: 2,
  firstParallel: 2,
  secondParallel: 3,
  hemisphere: 3,
  longitude: 4,
  latitude: 5,
  falseEasting: 6,
  falseNorthing: 7,
};

/** PROJ names by `proNumber`. */
const PROJECTION_NAMES: Record<number, string | undefined> = {
  3: 'aea',
  4: 'lcc',
  5: 'merc',
  7: 'poly',
  9: 'tmerc',
  10: 'stere',
  11: 'laea',
  12: 'aeqd',
  16: 'sinu',
  17: 'eqc',
  36: 'tmerc',
};

function readGeoTransform(band: HfaNode, mapInfo: HfaRecord | undefined): GeoTransform | null {
  if (mapInfo) {
    const first = mapInfo.getRecord('upperLeftCenter');
    const cell = mapInfo.getRecord('pixelSize');
    const isSouthUp = first.getNumber('y') < mapInfo.getRecord('lowerRightCenter').getNumber('y');
    const yPerRow = cell.getNumber('height') * (isSouthUp ? 1 : -1);
    const divisor = mapInfo.getText('units') === 'ds' ? ARC_SECONDS_PER_DEGREE : 1;
    const transform = moveOriginToCorner([
      first.getNumber('x'),
      cell.getNumber('width'),
      0,
      first.getNumber('y'),
      0,
      yPerRow,
    ]);
    return transform.map(value => value / divisor) as GeoTransform;
  }
  const polynomial = findChild(findChild(band, 'MapToPixelXForm'), 'XForm0');
  const record = polynomial?.type === 'Efga_Polynomial' ? polynomial.readRecord() : null;
  if (record?.getNumber('order') !== 1) {
    return null;
  }
  const [column, row] = record.getNumbers('polycoefvector');
  const [columnPerX, rowPerX, columnPerY, rowPerY] = record.getNumbers('polycoefmtx');
  return moveOriginToCorner(
    invertGeoTransform([column, columnPerX, columnPerY, row, rowPerX, rowPerY]),
  );
}

function formatProjection(record: HfaRecord): string | null {
  const values = record.getNumbers('proParams');
  if (record.getNumber('proNumber') === UTM_PROJECTION) {
    return formatUtmProjection(record.getNumber('proZone'), values[PARAMETER.hemisphere] < 0);
  }
  const name = PROJECTION_NAMES[record.getNumber('proNumber')];
  if (!name) {
    return null;
  }
  const getAngle = (index: number) => Number((values[index] * DEGREES_PER_RADIAN).toPrecision(14));
  const isConic = name === 'aea' || name === 'lcc';
  return formatProjParameters({
    proj: name,
    [name === 'merc' || name === 'eqc' ? 'lat_ts' : 'lat_0']: getAngle(PARAMETER.latitude),
    lon_0: getAngle(PARAMETER.longitude),
    lat_1: isConic ? getAngle(PARAMETER.firstParallel) : undefined,
    lat_2: isConic ? getAngle(PARAMETER.secondParallel) : undefined,
    k: name === 'tmerc' ? values[PARAMETER.scale] || 1 : undefined,
    x_0: values[PARAMETER.falseEasting],
    y_0: values[PARAMETER.falseNorthing],
  });
}

function getGeodeticBase(spheroid: HfaRecord, datum: HfaRecord | undefined): GeodeticBase {
  const [shiftX, shiftY, shiftZ, ...rest] = datum?.getNumbers('params') ?? [];
  // Rotations are radians in the coordinate-frame convention, and the scale is a plain ratio.
  const rotations = rest
    .slice(0, 3)
    .map(angle => -angle * DEGREES_PER_RADIAN * ARC_SECONDS_PER_DEGREE);
  const shift = [shiftX, shiftY, shiftZ, ...rotations, rest[3] * 1e6];
  return (
    findDatumCode(datum?.getText('datumname') ?? '') ??
    formatProjParameters({
      a: spheroid.getNumber('a'),
      b: spheroid.getNumber('b'),
      towgs84: shift.every(Number.isFinite) ? shift.join(',') : undefined,
    })
  );
}

function declareEsriCrs(band: HfaNode): CrsDeclaration | null {
  const node = findChild(band, 'ProjectionX');
  const text = node && /(?:PROJCS|GEOGCS)\[[^\0]+\]/.exec(decodeAscii(node.readData()))?.[0];
  return text ? {type: 'text', text} : null;
}

function declareCrs(band: HfaNode, units: string): CrsDeclaration | null {
  const node = findChild(band, 'Projection');
  const record = node?.readRecord();
  const projection = record ? formatProjection(record) : null;
  if (!record || (!projection && record.getNumber('proNumber') !== GEOGRAPHIC_PROJECTION)) {
    return declareEsriCrs(band);
  }
  const datum = findChild(node, 'Datum')?.readRecord();
  const base = getGeodeticBase(record.getRecord('proSpheroid'), datum);
  const ownCrs = declareCustomCrs(base, projection, UNIT_METERS[units]);
  // The ESRI text is the fuller definition, but it cannot hold the shift of a custom datum.
  const hasCustomShift = typeof base === 'string' && datum?.getNumbers('params').some(Boolean);
  return hasCustomShift ? ownCrs : declareEsriCrs(band) ?? ownCrs;
}

export function readHfaGeoreferencing(band: HfaNode): Georeferencing {
  const mapInfo = band.children.find(({type}) => type === 'Eprj_MapInfo')?.readRecord();
  return {
    geoTransform: readGeoTransform(band, mapInfo),
    crs: declareCrs(band, mapInfo?.getText('units') ?? ''),
  };
}
