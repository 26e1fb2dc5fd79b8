import {parseCapabilities} from '../../src/engine/online/capabilities';
import {parseFeatureCollection} from '../../src/engine/online/featureCollection';
import {parseFeatureInfo} from '../../src/engine/online/featureInfo';
import {decodePages} from '../../src/engine/online/featurePages';
import {projectFeatures} from '../../src/engine/online/projectFeatures';
import {decodeReply} from '../../src/engine/online/replies';
import {parseGeometryValue} from '../../src/engine/online/rows';
import {createMemorySource} from '../../src/engine/io/ByteSource';
import {listCrsCodes, searchServiceLayers} from '../../src/model/online/capabilities';
import {WEB_MERCATOR, WGS84} from '../../src/model/projections/crs';

const MOSCOW = [37.6, 55.7];
const DECODING = {
  type: 'wfs',
  crs: WGS84,
  swapAxes: false,
  expectsRegistryOrder: true,
  bounds: [37, 55, 38, 56],
};
const WMS_CAPABILITIES = `<WMT_MS_Capabilities version="1.1.1"><Capability>
  <Layer><Title>Root</Title><SRS>EPSG:4326 EPSG:3857</SRS>
    <Layer><Name>roads</Name><Title>Дороги</Title><SRS>EPSG:28407</SRS></Layer>
    <Layer><Name>rivers</Name><Title>Реки</Title></Layer>
  </Layer></Capability></WMT_MS_Capabilities>`;

const toReply = text => ({text, host: 'server'});

function formatCollection(geometry) {
  return `<FeatureCollection xmlns:gml="http://www.opengis.net/gml">
    <gml:featureMember><road><shape>${geometry}</shape></road></gml:featureMember></FeatureCollection>`;
}

function readPoint(srsName, text, decoding = {}) {
  const xml = formatCollection(
    `<gml:Point srsName="${srsName}"><gml:pos>${text}</gml:pos></gml:Point>`,
  );
  return projectFeatures(parseFeatureCollection(toReply(xml)), {...DECODING, ...decoding}, null)[0]
    .geometry.coordinates;
}

function readGeometry(gml) {
  return parseFeatureCollection(toReply(formatCollection(gml))).features[0].geometry;
}

describe('the axis order of GML', () => {
  test.each([
    ['EPSG:4326', '37.6 55.7'],
    ['EPSG:4326', '55.7 37.6'],
    ['urn:ogc:def:crs:EPSG::4326', '55.7 37.6'],
    ['http://www.opengis.net/def/crs/EPSG/0/4326', '55.7 37.6'],
    ['http://www.opengis.net/gml/srs/epsg.xml#4326', '37.6 55.7'],
    ['urn:ogc:def:crs:OGC:1.3:CRS84', '37.6 55.7'],
  ])('%s with "%s" is Moscow', (srsName, text) => {
    expect(readPoint(srsName, text)).toEqual(MOSCOW);
  });

  test('a plain code is easting first in WFS 1.0 when the extent tells nothing', () => {
    const decoding = {bounds: [-180, -90, 180, 90], expectsRegistryOrder: false};
    expect(readPoint('EPSG:4326', '37.6 55.7', decoding)).toEqual(MOSCOW);
  });

  test('the switch corrects a server that writes a URN with easting first', () => {
    expect(readPoint('urn:ogc:def:crs:EPSG::4326', '37.6 55.7', {swapAxes: true})).toEqual(MOSCOW);
  });
});

test('unlabelled GeoJSON in degrees is projected to the layer CRS', () => {
  const json = '{"features": [{"geometry": {"type": "Point", "coordinates": [180, 0]}}]}';
  const [{geometry}] = projectFeatures(
    parseFeatureCollection(toReply(json)),
    {...DECODING, crs: WEB_MERCATOR},
    null,
  );
  expect(geometry.coordinates[0]).toBeCloseTo(20037508.34, 1);
});

test('a GML 2 polygon keeps its hole', () => {
  const formatRing = text =>
    `<gml:LinearRing><gml:coordinates>${text}</gml:coordinates></gml:LinearRing>`;
  const {coordinates} = readGeometry(`<gml:Polygon>
    <gml:outerBoundaryIs>${formatRing('0,0 9,0 9,9 0,0')}</gml:outerBoundaryIs>
    <gml:innerBoundaryIs>${formatRing('5,1 8,1 8,4 5,1')}</gml:innerBoundaryIs></gml:Polygon>`);
  expect(coordinates.map(ring => ring[1])).toEqual([
    [9, 0],
    [8, 1],
  ]);
});

test('a position list of three dimensions is split by three', () => {
  const gml =
    '<gml:LineString srsDimension="3"><gml:posList>1 2 3 4 5 6</gml:posList></gml:LineString>';
  expect(readGeometry(gml).coordinates).toEqual([
    [1, 2, 3],
    [4, 5, 6],
  ]);
});

test('a GML circle goes all the way round', () => {
  const {coordinates} = readGeometry(
    '<gml:Curve><gml:segments><gml:Circle><gml:posList>1 0 0 1 -1 0</gml:posList></gml:Circle></gml:segments></gml:Curve>',
  );
  expect(Math.min(...coordinates.map(([, y]) => y))).toBeCloseTo(-1, 3);
});

test.each([
  ['GML', formatCollection('').replace('</FeatureCollection>', '')],
  ['GeoJSON', '{"features": [{"geometry": null}, {"geo'],
])('cut-off %s is an error, not a shorter layer', (_format, text) => {
  expect(() => parseFeatureCollection(toReply(text))).toThrow('replyCutOff');
});

test('a WMS layer inherits the systems of its group', () => {
  const {layers} = parseCapabilities(toReply(WMS_CAPABILITIES), 'wms');
  expect(listCrsCodes(layers, layers[1])).toEqual(['EPSG:4326', 'EPSG:3857', 'EPSG:28407']);
});

test('a search keeps the groups of its matches', () => {
  const {layers} = parseCapabilities(toReply(WMS_CAPABILITIES), 'wms');
  expect(searchServiceLayers(layers, 'РЕКИ').map(layer => layer.title)).toEqual(['Root', 'Реки']);
});

test('WMS capabilities are refused on the WFS tab', () => {
  expect(() => parseCapabilities(toReply(WMS_CAPABILITIES), 'wfs')).toThrow('replyUnexpected');
});

test('a reply is read in the encoding of its prolog', () => {
  const bytes = Buffer.from(
    '<?xml version="1.0" encoding="windows-1251"?><a>\xcc\xee\xf1\xea\xe2\xe0</a>',
    'latin1',
  );
  expect(decodeReply(createMemorySource('reply', bytes), 'server').text).toContain('Москва');
});

test('HTML feature info becomes plain text without its scripts', () => {
  const html =
    '<html><body><script>run()</script><table><tr><td>name</td><td>A &amp; B</td></tr></table></body></html>';
  expect(parseFeatureInfo(toReply(html)).text).toBe('name A & B');
});

test.each([
  ['WKT', 'POINT (1 2)', null],
  ['EWKT', 'SRID=28407;POINT(1 2)', 28407],
  ['hex WKB', '0101000000000000000000F03F0000000000000040', null],
  ['hex EWKB', '0101000020E6100000000000000000F03F0000000000000040', 4326],
  ['GeoJSON text', '{"type": "Point", "coordinates": [1, 2]}', 4326],
  ['a GeoJSON object', {type: 'Point', coordinates: [1, 2]}, 4326],
])('database geometry is read from %s', (_name, value, srid) => {
  expect(parseGeometryValue(value)).toEqual({geometry: {type: 'Point', coordinates: [1, 2]}, srid});
});

test('a JSON reply that nests 100,000 levels deep is refused', () => {
  const json = `{"features": [{"properties": {"a": ${'['.repeat(1e5)}${']'.repeat(1e5)}}}]}`;
  expect(() => parseFeatureCollection(toReply(json))).toThrow(
    expect.objectContaining({code: 'nestingTooDeep'}),
  );
});

test('brackets and escaped quotes in a JSON string are not nesting', () => {
  const name = `"${'['.repeat(200)}`;
  const json = JSON.stringify({features: [{geometry: null, properties: {name}}]});
  expect(parseFeatureCollection(toReply(json)).features[0].properties).toEqual({name});
});

test('a feature outside the domain of the layer CRS keeps its row and has no geometry', () => {
  const gml = formatCollection(
    '<gml:Point srsName="EPSG:4326"><gml:pos>95 95</gml:pos></gml:Point>',
  );
  const files = {loadFile: path => createMemorySource(path, new TextEncoder().encode(gml))};

  const [{records}] = decodePages(files, {
    pages: [{path: 'page', host: 'server'}],
    decoding: {...DECODING, crs: WEB_MERCATOR},
  });

  expect(records).toMatchObject([{geometry: null}]);
});

test('feature info with a position that is not a number names its server', () => {
  const gml = formatCollection('<gml:Point><gml:pos>37 x</gml:pos></gml:Point>');
  expect(() => parseFeatureInfo(toReply(gml))).toThrow(
    expect.objectContaining({code: 'replyUnexpected', parameters: {host: 'server'}}),
  );
});

test('a layer whose declared extent is infinite has none', () => {
  const xml = `<WMT_MS_Capabilities><Capability><Layer>
    <LatLonBoundingBox minx="37" miny="55" maxx="38" maxy="1e999"/>
    </Layer></Capability></WMT_MS_Capabilities>`;
  expect(parseCapabilities(toReply(xml), 'wms').layers[0].bounds).toBeNull();
});
