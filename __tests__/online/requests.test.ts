import {findTemplateProblem, formatTileUrl} from '../../src/model/online/tileTemplate';
import {appendPath, findUrlProblem, getOrigin} from '../../src/model/online/url';
import {WEB_MERCATOR, WGS84} from '../../src/model/projections/crs';
import {formatCapabilitiesUrl, formatFeatureUrl, formatMapUrl} from '../../src/online/ogcRequests';

const SERVER_URL = 'http://127.0.0.1/ows';
const GAUSS_KRUGER_7 = {...WEB_MERCATOR, id: 'EPSG:28407', isNorthingFirst: true};
const BOX = [1, 2, 3, 4];

const getParameter = (url, name) => new URL(url).searchParams.get(name);

describe('the BBOX of GetMap', () => {
  test.each([
    ['1.3.0', 'EPSG:4326', WGS84, '2,1,4,3'],
    ['1.3.0', 'EPSG:28407', GAUSS_KRUGER_7, '2,1,4,3'],
    ['1.3.0', 'EPSG:3857', WEB_MERCATOR, '1,2,3,4'],
    ['1.1.1', 'EPSG:4326', WGS84, '1,2,3,4'],
    ['1.1.1', 'EPSG:28407', GAUSS_KRUGER_7, '1,2,3,4'],
  ])('has the axis order of WMS %s in %s', (version, crsCode, crs, expected) => {
    const url = formatMapUrl({crs, source: {url: SERVER_URL, version, crsCode}}, BOX);
    expect(getParameter(url, 'BBOX')).toBe(expected);
  });
});

describe('the BBOX of GetFeature in EPSG:4326', () => {
  test.each([
    ['1.0.0', false, '1,2,3,4'],
    ['1.1.0', false, '2,1,4,3,urn:ogc:def:crs:EPSG::4326'],
    ['2.0.0', true, '1,2,3,4,urn:ogc:def:crs:EPSG::4326'],
  ])('has the axis order of WFS %s with swapAxes=%s', (version, swapAxes, expected) => {
    const source = {url: SERVER_URL, version, crsCode: 'EPSG:4326', swapAxes};
    const url = formatFeatureUrl({crs: WGS84, source}, {box: BOX, count: 1, startIndex: 0});
    expect(getParameter(url, 'BBOX')).toBe(expected);
  });
});

test('a pasted address keeps its own parameters and loses its request', () => {
  expect(formatCapabilitiesUrl('wms', `${SERVER_URL}?map=a.map&request=GetMap&version=1.1.1`)).toBe(
    `${SERVER_URL}?map=a.map&SERVICE=WMS&REQUEST=GetCapabilities&VERSION=1.1.1`,
  );
});

test('the name of a feature type stays one parameter', () => {
  const typeName = `../Дороги "1"; <b>&COUNT=x#`;
  const source = {url: SERVER_URL, version: '2.0.0', crsCode: 'EPSG:4326', typeName};
  const url = formatFeatureUrl({crs: WGS84, source}, {box: BOX, count: 1, startIndex: 0});
  expect(getParameter(url, 'TYPENAMES')).toBe(typeName);
});

test('a layer name stays one parameter', () => {
  const source = {url: SERVER_URL, layerName: 'Дороги & FORMAT=x#'};
  expect(getParameter(formatMapUrl({crs: WGS84, source}, BOX), 'LAYERS')).toBe(source.layerName);
});

test.each([
  ['{z}/{x}/{y}', false, '3/4/1'],
  ['{z}/{x}/{y}', true, '3/4/6'],
  ['{z}/{x}/{-y}', false, '3/4/6'],
])('the template %s with isTms=%s gives %s', (template, isTms, expected) => {
  expect(formatTileUrl({template, isTms}, {level: 3, column: 4, row: 1})).toBe(expected);
});

test.each([
  [`${SERVER_URL}/{z}/{x}/{y}.png`, null],
  [`${SERVER_URL}/{z}/{x}.png`, 'templateIncomplete'],
  [`${SERVER_URL}/{s}/{z}/{x}/{y}.png`, 'templateUnknownPlaceholder'],
  ['file:///tiles/{z}/{x}/{y}.png', 'urlInvalid'],
])('the template %s has the problem %s', (template, expected) => {
  expect(findTemplateProblem(template)).toBe(expected);
});

test('an address with a password is refused', () => {
  expect(findUrlProblem('http://user:secret@127.0.0.1/')).toBe('urlHasCredentials');
});

test('an origin ignores letter case and the default port', () => {
  expect(getOrigin('HTTP://LocalHost:80/a?b')).toBe('http://localhost');
});

test('the query path goes before the parameters of a connection address', () => {
  expect(appendPath('http://127.0.0.1/db/?name=a', 'query')).toBe(
    'http://127.0.0.1/db/query?name=a',
  );
});
