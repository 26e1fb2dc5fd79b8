import {createMemoryFileSet} from '../../dev/formats/memoryFiles';
import type {FileSet, VectorReader} from '../../src/engine/formats/driver';
import {vectorDrivers} from '../../src/engine/formats/vectorDrivers';
import type {ReadOptions} from '../../src/model/source';
import {readLayer} from './readLayers';

const FEATURE_COUNT = 200;
/** Makes each file several chunks long. */
const LONG_TEXT = 'a'.repeat(10_000);
const repeatRecord = (record: string) => record.repeat(FEATURE_COUNT);
const TEXTS_BY_NAME = {
  'a.kml': `<kml>${repeatRecord(`<Placemark><name>${LONG_TEXT}</name></Placemark>`)}</kml>`,
  'a.gpx': `<gpx>${repeatRecord(`<wpt lat="55" lon="37"><name>${LONG_TEXT}</name></wpt>`)}</gpx>`,
  'a.geojsonl': repeatRecord(`{"geometry": null, "properties": {"name": "${LONG_TEXT}"}}\n`),
  'a.csv': `x,y,name\n${repeatRecord(`37,55,${LONG_TEXT}\n`)}`,
  'a.dxf': `0\nSECTION\n2\nENTITIES\n${repeatRecord(`0\nPOINT\n8\n${LONG_TEXT}\n`)}0\nEOF\n`,
};

async function openReader(files: FileSet, options: ReadOptions = {}): Promise<VectorReader> {
  const [name] = files.names;
  const driver = vectorDrivers.find(candidate => candidate.identify(name, files))!;
  return (await driver.open(name, files, options))[0] as VectorReader;
}

test.each(Object.entries(TEXTS_BY_NAME))(
  '%s is not scanned again by a worker that has the scan results',
  async (name, text) => {
    const files = createMemoryFileSet({[name]: text});
    const {fields} = await openReader(files);
    const source = files.find(name)!;
    const readRange = jest.spyOn(source, 'readRange');

    const reader = await openReader({...files, find: other => (other === name ? source : null)});

    expect(reader).toMatchObject({fields, estimatedCount: FEATURE_COUNT});
    expect(readRange.mock.calls.filter(([offset]) => offset > source.size / 2)).toEqual([]);
  },
);

test('other geometry columns give other fields', async () => {
  const files = createMemoryFileSet({'a.csv': 'x,y,a,b\n1,2,3,4\n'});
  await openReader(files);
  const {fields} = await openReader(files, {geometryColumns: {x: 'a', y: 'b'}});
  expect(fields.map(field => field.name)).toEqual(['x', 'y']);
});

test('another encoding gives other field names', async () => {
  const files = createMemoryFileSet({'a.geojson': '{"geometry": null, "properties": {"я": 1}}'});
  await openReader(files, {encoding: 'utf-8'});
  const {fields} = await openReader(files, {encoding: 'windows-1251'});
  expect(fields.map(field => field.name)).toEqual(['СЏ']);
});

test('a DXF block may follow the entity that inserts it', async () => {
  const entities = '0\nSECTION\n2\nENTITIES\n0\nINSERT\n2\nB\n10\n5\n20\n6\n0\nENDSEC\n';
  const blocks = '0\nSECTION\n2\nBLOCKS\n0\nBLOCK\n2\nB\n0\nPOINT\n10\n1\n20\n1\n0\nENDBLK\n';
  const {features} = await readLayer({'a.dxf': `${entities}${blocks}0\nENDSEC\n0\nEOF\n`});
  expect(features.map(feature => feature.geometry)).toEqual([{type: 'Point', coordinates: [6, 7]}]);
});
