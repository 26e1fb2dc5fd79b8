import {createFeatureStyle} from '../../src/engine/formats/mapinfo/styleClauses';
import {computeSignedArea} from '../../src/engine/geometry/parts';
import {getPolygons} from '../../src/model/geometryParts';
import {omitFile, readFixture, readLayer} from './readLayers';

const COORD_SYS =
  'CoordSys Earth Projection 8, 1001, "m", 39, 0, 1, 7500000, 0 Bounds (6500000, 5000000) (8500000, 7000000)';
const MIF_HEADER = 'Version 300\nColumns 0\nData\n';

describe.each(['mif', 'tab'])('the same table as %s', format => {
  const readTable = () => readLayer(readFixture(format));

  test('has its CoordSys with Bounds, and its charset', async () => {
    expect(await readTable()).toMatchObject({
      crs: {type: 'mapInfo', coordSys: COORD_SYS},
      metadata: {coordSys: COORD_SYS, charset: 'WindowsCyrillic'},
    });
  });

  test('has typed values under Cyrillic field names', async () => {
    expect((await readTable()).rows[0]).toEqual({
      Имя: 'Скважина',
      count: 1,
      area: 0.5,
      surveyed: '2024-01-31',
      seen: '2024-01-31T23:59:58',
      active: expect.anything(),
    });
  });

  test('has a polyline of two sections', async () => {
    expect((await readTable()).features[1].geometry).toEqual({
      type: 'MultiLineString',
      coordinates: [
        [
          [7400000, 6100000],
          [7400030, 6100040],
        ],
        [
          [7400100, 6100000],
          [7400110, 6100000],
          [7400110, 6100010],
        ],
      ],
    });
  });

  test('has a region with a hole', async () => {
    const polygons = getPolygons((await readTable()).features[2].geometry!);
    expect(polygons.map(rings => rings.map(ring => Math.abs(computeSignedArea(ring))))).toEqual([
      [10000, 400],
    ]);
  });

  test('keeps the clause of a style', async () => {
    expect((await readTable()).features[1].style?.mapInfo).toEqual({pen: 'Pen (2,5,16711680)'});
  });

  test('has a text object at the start of its baseline', async () => {
    expect((await readTable()).features[3]).toMatchObject({
      geometry: {coordinates: [7400000, 6100200]},
      textObject: {text: 'ул. Мира', angle: 0},
    });
  });

  test('keeps a row without an object', async () => {
    expect((await readTable()).features[4].geometry).toBeNull();
  });
});

describe('TAB', () => {
  const table = readFixture('tab');

  test('a deleted row is left out', async () => {
    const data = Buffer.from(table['objects.dat']);
    data.write('*', data.readUInt16LE(8));
    expect((await readLayer({...table, 'objects.dat': data})).rows.map(row => row.count)).toEqual([
      -2, 3, 4, 5,
    ]);
  });

  test('a missing .map is named', async () => {
    await expect(readLayer(omitFile(table, 'objects.map'))).rejects.toMatchObject({
      code: 'missingSibling',
      parameters: {missingExtensions: ['.map']},
    });
  });

  test('a table may keep its attributes in a DBF', async () => {
    const header =
      '!table\n!version 300\nDefinition Table\n File "C:\\data\\other.dbf"\n Type DBF Charset "WindowsCyrillic"\n Fields 4\n name Char (80) ;\n code Decimal (18, 0) ;\n area Decimal (24, 15) ;\n surveyed Date ;\n';
    const files = {
      'objects.tab': header,
      'objects.map': table['objects.map'],
      'objects.id': table['objects.id'],
      'other.dbf': readFixture('shp')['places.dbf'],
    };
    expect((await readLayer(files)).rows.map(row => row.name)).toEqual(['Москва', 'Тверь', 'Клин']);
  });

  test('a view is refused as such', async () => {
    await expect(
      readLayer({'view.tab': '!Table\n!Version 100\nOpen Table "a" Hide\nCreate View v As\n'}),
    ).rejects.toMatchObject({parameters: {variant: 'MapInfo view'}});
  });
});

describe('MIF', () => {
  test.each([
    ['Rect 0 0 4 2', 8],
    ['RoundRect 0 0 4 2\n2', 4 + Math.PI],
    ['Ellipse 0 0 4 2', 2 * Math.PI],
  ])('%s has its area', async (object, area) => {
    const [{geometry}] = (await readLayer({'a.mif': MIF_HEADER + object})).features;
    expect(computeSignedArea(getPolygons(geometry!)[0][0])).toBeCloseTo(area, 2);
  });

  test('Transform scales and moves coordinates', async () => {
    const {features} = await readLayer({
      'a.mif': `Transform -1, 2, 10, 20\n${MIF_HEADER}Point 1 1`,
    });
    expect(features[0].geometry).toEqual({type: 'Point', coordinates: [9, 22]});
  });

  test('a table with columns needs its .mid', async () => {
    await expect(readLayer(omitFile(readFixture('mif'), 'objects.mid'))).rejects.toMatchObject({
      parameters: {missingExtensions: ['.mid']},
    });
  });

  test('a file that is cut between two objects is refused', async () => {
    const files = {'a.mif': 'Columns 1\nid Integer\nData\nPoint 1 1\n', 'a.mid': '1\n2\n'};
    await expect(readLayer(files)).rejects.toMatchObject({
      code: 'fileTruncated',
      parameters: {fileName: 'a.mif'},
    });
  });

  test('a bad coordinate names its line', async () => {
    await expect(readLayer({'a.mif': `${MIF_HEADER}Point 1 1\nPoint 1 x`})).rejects.toMatchObject({
      code: 'lineDamaged',
      parameters: {lineNumber: 5},
    });
  });
});

describe('styles', () => {
  test.each([
    [{pen: 'Pen (1,1,255)'}, {line: {width: 0}}],
    [{pen: 'Pen (40,2,255)'}, {line: {width: 4, color: '#0000ff', dash: null}}],
    [{brush: 'Brush (1,0,0)'}, {fill: {color: null, pattern: null}}],
    [
      {brush: 'Brush (5,32768)'},
      {fill: {color: null, pattern: 'basic/hatch-rising', patternColor: '#008000'}},
    ],
    [{symbol: 'Symbol (34,255,9)'}, {symbol: {code: 'basic/circle', size: 9}}],
    [{font: 'Font ("Arial",257,0,0,16777215)'}, {text: {font: 'sans-bold', haloColor: '#ffffff'}}],
  ])('%j is mapped', (clauses, expected) => {
    expect(createFeatureStyle(clauses)).toMatchObject(expected);
  });
});
