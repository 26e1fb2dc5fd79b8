import {JsonStream} from '../../src/engine/formats/geojson/jsonStream';
import {readFixture, readLayer} from './readLayers';

const POINT = {type: 'Point', coordinates: [37, 55]};

function readCollection(features: object[], members: object = {}) {
  const collection = {
    type: 'FeatureCollection',
    features: features.map(feature => ({type: 'Feature', geometry: POINT, ...feature})),
    ...members,
  };
  return readLayer({'a.geojson': JSON.stringify(collection)});
}

test('a feature with null geometry keeps its row', async () => {
  expect((await readLayer(readFixture('geojson'))).features[1]).toMatchObject({
    geometry: null,
    values: ['Тверь', 2, null, null],
  });
});

test('a boolean in a numeric field becomes a number', async () => {
  const {rows} = await readCollection([{properties: {size: 2.5}}, {properties: {size: true}}]);
  expect(rows).toEqual([{size: 2.5}, {size: 1}]);
});

test('an integer keeps all 64 bits', async () => {
  const {fields, rows} = await readLayer(readFixture('geojson'));
  expect([fields[1].type, rows[0].code]).toEqual(['int', '9007199254740993']);
});

test('a nested value is kept as JSON text', async () => {
  expect((await readCollection([{properties: {tags: {a: [1]}}}])).rows).toEqual([
    {tags: '{"a":[1]}'},
  ]);
});

test('names that differ only in letter case become two fields', async () => {
  expect((await readCollection([{properties: {name: 'a', NAME: 'b'}}])).rows).toEqual([
    {name: 'a', NAME_2: 'b'},
  ]);
});

test('feature ids become a field unless they only count the rows', async () => {
  expect((await readCollection([{id: 'way/7'}])).rows).toEqual([{id: 'way/7'}]);
  expect((await readCollection([{id: 1}, {id: 2}])).fields).toEqual([]);
});

test.each([
  'urn:ogc:def:crs:EPSG::28407',
  'EPSG:28407',
  'http://www.opengis.net/def/crs/EPSG/0/28407',
])('the legacy crs member %s is read after the features', async name => {
  expect((await readCollection([{}], {crs: {type: 'name', properties: {name}}})).crs).toEqual({
    type: 'epsg',
    code: 28407,
  });
});

test('a sequence of features is one layer', async () => {
  const line = JSON.stringify({type: 'Feature', geometry: POINT, properties: {}});
  expect((await readLayer({'a.geojsonl': `${line}\n${line}\n`})).features).toHaveLength(2);
});

test('the split into pieces does not depend on where chunks end', () => {
  const features = [{properties: {text: 'a\\"],{', features: [1]}}, {}, {bbox: [1, 2]}];
  const text = JSON.stringify({bbox: [0], name: '"features":[', features, crs: null});
  for (let length = 1; length <= text.length; length++) {
    const chunks = text.match(new RegExp(`.{1,${length}}`, 'g')) ?? [];
    const pieces = [...new JsonStream('a.geojson').readPieces(chunks)];
    expect(pieces.flatMap(piece => (piece.type === 'features' ? piece.values : []))).toEqual(
      features,
    );
  }
});

test('deep nesting is refused', async () => {
  await expect(readLayer({'a.geojson': '['.repeat(100_000)})).rejects.toMatchObject({
    code: 'nestingTooDeep',
  });
});

test('a file that is cut after a whole feature is refused', async () => {
  await expect(
    readLayer({'a.geojson': '{"features": [{"type": "Feature"},'}),
  ).rejects.toMatchObject({code: 'fileTruncated'});
});

test('a bad coordinate names its feature', async () => {
  await expect(
    readCollection([{}, {geometry: {type: 'Point', coordinates: ['east', 1]}}]),
  ).rejects.toMatchObject({code: 'recordDamaged', parameters: {recordNumber: 2}});
});
