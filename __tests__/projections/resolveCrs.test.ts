import {parseDefinition, resolveCrs} from '../../src/engine/projections/resolveCrs';
import {getShortCrsName} from '../../src/model/projections/displayName';
import {
  assets,
  ESRI_ZONE_7,
  getDistance,
  MOSCOW,
  MOSCOW_IN_ZONE_7,
  projectPoint,
  resolveCode,
  resolveText,
} from './fixtures';

const WKT_2_UTM = `PROJCRS["UTM", BASEGEOGCRS["WGS 84",
  DATUM["World Geodetic System 1984", ELLIPSOID["WGS 84",6378137,298.257223563,LENGTHUNIT["metre",1]]]],
  CONVERSION["UTM zone 37N", METHOD["Transverse Mercator"],
    PARAMETER["Longitude of natural origin",39,ANGLEUNIT["degree",0.0174532925199433]],
    PARAMETER["Scale factor at natural origin",0.9996,SCALEUNIT["unity",1]],
    PARAMETER["False easting",500,LENGTHUNIT["kilometre",1000]]],
  CS[Cartesian,2], AXIS["(E)",east,LENGTHUNIT["metre",1]], AXIS["(N)",north,LENGTHUNIT["metre",1]]]`;

const ARC_INFO_ALBERS = `Projection ALBERS
Datum NAD83
Units METERS
Parameters
 29 30 0.0 /* 1st standard parallel
 45 30 0.0 /* 2nd standard parallel
-96  0 0.0 /* central meridian
 23  0 0.0 /* latitude of projection's origin
0.0
0.0`;

test.each([
  ['ESRI WKT', ESRI_ZONE_7, 28407],
  ['WKT 2', WKT_2_UTM, 32637],
  ['an ArcInfo .prj', ARC_INFO_ALBERS, 5070],
  ['a PROJ string', '+proj=utm +zone=37 +datum=WGS84 +units=m +no_defs', 32637],
  ['a URN', 'urn:ogc:def:crs:EPSG::28407', 28407],
  ['a URN with a version', 'urn:x-ogc:def:crs:EPSG:6.9:28407', 28407],
  ['an OGC URL', 'http://www.opengis.net/def/crs/EPSG/0/3857', 3857],
  ['a GML 2 URL', 'http://www.opengis.net/gml/srs/epsg.xml#4284', 4284],
  ['an old Web Mercator code', 'EPSG:900913', 3857],
  ['a compound code', 'EPSG:7405', 27700],
  ['MapInfo longitude and latitude', 'CoordSys Earth Projection 1, 104', 4326],
  ['MapInfo Web Mercator', 'CoordSys Earth Projection 10, 157, "m", 0', 3857],
  [
    'MapInfo survey feet',
    '3, 74, 8, -74, 40.1666666667, 40.6666666667, 41.0333333333, 984250, 0',
    2263,
  ],
  [
    'MAPINFOW.PRJ numbers with bounds',
    '2008, 104, 7, 39, 0, 0.9996, 500000, 0, 0, 0, 1000000, 9000000',
    32637,
  ],
])('%s is identified', (_, text, epsg) => {
  expect(resolveText(text).epsg).toBe(epsg);
});

test.each([
  '',
  'EPSG:1',
  'PROJCS["cut',
  '+proj=nonesuch',
  'CoordSys Earth Projection 8, 5555',
  '\u0001\u0002',
])('%j is an unknown system', text => {
  expect(resolveText(text)).toBeNull();
});

test('a NonEarth system keeps its unit', () => {
  expect(resolveText('CoordSys NonEarth Units "km" Bounds (0, 0) (1, 1)')).toMatchObject({
    kind: 'nonEarth',
    metersPerUnit: 1000,
  });
});

test('an affine clause applies on top of the projection', () => {
  const crs = resolveText(
    'CoordSys Earth Projection 8, 1001, "m", 39, 0, 1, 7500000, 0 Affine Units "m", 0, 1, -6000000, 1, 0, -7000000',
  );

  expect(
    getDistance(projectPoint(crs, MOSCOW), [MOSCOW_IN_ZONE_7[1] - 6e6, MOSCOW_IN_ZONE_7[0] - 7e6]),
  ).toBeLessThan(0.01);
});

test('a derived declaration replaces the unit of its base', () => {
  const crs = resolveCrs(
    {type: 'derived', baseEpsg: 28407, projection: null, metersPerUnit: 1000},
    assets,
  );

  expect(projectPoint(crs, MOSCOW)[0]).toBeCloseTo(7413.30967, 4);
});

test.each([
  [4326, true],
  [28407, true],
  [32637, false],
  [3031, false],
])('EPSG:%i has northing first: %s', (code, expected) => {
  expect(Boolean(resolveCode(code).isNorthingFirst)).toBe(expected);
});

test.each([
  [32637, 'en', 'UTM 37N'],
  [3857, 'ru', 'Web Mercator'],
  [28407, 'en', 'Pulkovo 1942 GK 7'],
  [28407, 'ru', 'СК-42, зона 7'],
])('the short name of EPSG:%i in %s is %s', (code, language, expected) => {
  expect(getShortCrsName(resolveCode(code), language)).toBe(expected);
});

test.each([
  ['8, 1001, 7, 3g, 0, 1, 7500000, 0', 'projectionUnexpectedToken', 1, '3g'],
  ['8, 1001, 7, 39, 0', 'projectionIncomplete', 1, '0'],
  ['8, 1001, 7, 39, 95, 1, 0, 0', 'projectionInvalidValue', 1, '95'],
  ['+proj=tmerc\n+lon0=39', 'projectionUnexpectedToken', 2, '+lon0=39'],
  ['+proj=tmerc +ellps=krasovsky', 'projectionUnknownDatum', 1, '+ellps=krasovsky'],
  [
    ESRI_ZONE_7.replace('PROJECTION["Gauss', '\n\nPROJECTION["Gaus'),
    'projectionUnsupported',
    3,
    'Gaus_Kruger',
  ],
])('parse error %# names its line and token', (text, code, line, token) => {
  expect(() => parseDefinition(text)).toThrow(
    expect.objectContaining({code, parameters: {line, token}}),
  );
});

test('a declared system that cannot be computed is unknown', () => {
  expect(resolveText('+proj=tmerc +lon_0=39 +a=6371000 +rf=0.3')).toBeNull();
});
