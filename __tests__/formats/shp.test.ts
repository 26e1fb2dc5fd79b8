import {getPolygons} from '../../src/model/geometryParts';
import {omitFile, readFixture, readLayer} from './readLayers';
import {createDbf, createShapefile, createSquare} from './shapefileFixture';

const MOSCOW_CP1251 = Buffer.from('cceef1eae2e0', 'hex');
const MOSCOW_CP866 = Buffer.from('8caee1aaa2a0', 'hex');
const places = readFixture('shp');

describe('geometry', () => {
  test('a null shape between two records leaves each row its own attributes', async () => {
    const {features, rows} = await readLayer(
      createShapefile([[createSquare(0, 1)], null, [createSquare(2, 3)]]),
    );
    expect(features.map(({geometry}) => geometry?.type)).toEqual(['Polygon', undefined, 'Polygon']);
    expect(rows.map(row => row.name)).toEqual(['row 0', 'row 1', 'row 2']);
  });

  test('a hole that is stored before its outer ring is a hole', async () => {
    const [outer, hole] = [createSquare(0, 10), createSquare(2, 4).reverse()];
    const {features} = await readLayer(createShapefile([[hole, outer]]));
    expect(features[0].geometry).toEqual({type: 'Polygon', coordinates: [outer, hole]});
  });

  test('a hole belongs to the ring around it, not to one whose bounding box holds it', async () => {
    const lowerLeft = [
      [0, 0],
      [0, 9],
      [9, 0],
      [0, 0],
    ];
    const upperRight = [
      [-1, 11],
      [11, 11],
      [11, -1],
      [-1, 11],
    ];
    const hole = createSquare(7, 8).reverse();
    const {features} = await readLayer(createShapefile([[lowerLeft, upperRight, hole]]));
    expect(features[0].geometry).toEqual({
      type: 'MultiPolygon',
      coordinates: [[lowerLeft], [upperRight, hole]],
    });
  });

  test('a counterclockwise ring outside every other ring is kept as a polygon', async () => {
    const [outer, stray] = [createSquare(0, 10), createSquare(20, 21).reverse()];
    const {features} = await readLayer(createShapefile([[outer, stray]]));
    expect(features[0].geometry).toEqual({type: 'MultiPolygon', coordinates: [[outer], [stray]]});
  });

  test('Z and M survive', async () => {
    const {geometry} = (await readLayer(places)).features[0];
    expect(geometry?.hasM).toBe(true);
    expect(getPolygons(geometry!)[0][0][1]).toEqual([37, 56, 4, 0]);
  });

  test('a coordinate that is not a number names its record', async () => {
    const files = createShapefile([[createSquare(0, 1)], [createSquare(0, NaN)]]);
    await expect(readLayer(files)).rejects.toMatchObject({
      code: 'recordDamaged',
      parameters: {fileName: 'test.shp', recordNumber: 2},
    });
  });
});

describe('attributes', () => {
  test.each([
    ['code page byte 201', MOSCOW_CP1251, 201, {}],
    ['code page byte 38', MOSCOW_CP866, 38, {}],
    ['a .cpg that says ANSI 1251', MOSCOW_CP1251, 0, {'test.cpg': 'ANSI 1251'}],
    [
      'a .cpg that says OEM 866, against the code page byte',
      MOSCOW_CP866,
      201,
      {'test.cpg': 'OEM 866\r\n'},
    ],
    ['undeclared CP1251', MOSCOW_CP1251, 0, {}],
    ['undeclared CP866', MOSCOW_CP866, 0, {}],
    ['undeclared UTF-8', Buffer.from('Москва'), 0, {}],
    ['CP1251 under the system code page byte 87', MOSCOW_CP1251, 87, {}],
  ])('Москва is read with %s', async (_, bytes, languageDriverId, siblings) => {
    const files = createShapefile([null], createDbf([bytes], {languageDriverId}));
    expect((await readLayer({...files, ...siblings})).rows).toEqual([{name: 'Москва'}]);
  });

  test('the encoding option replaces the declared encoding', async () => {
    const files = createShapefile([null], createDbf([MOSCOW_CP866], {languageDriverId: 201}));
    expect((await readLayer(files, {encoding: 'cp866'})).rows).toEqual([{name: 'Москва'}]);
  });

  test('a Cyrillic field name is readable', async () => {
    const dbf = createDbf([MOSCOW_CP1251], {languageDriverId: 201, fieldName: MOSCOW_CP1251});
    expect((await readLayer(createShapefile([null], dbf))).fields[0].name).toBe('Москва');
  });

  test('a deleted row is left out with its shape', async () => {
    const dbf = createDbf([Buffer.from('deleted'), Buffer.from('kept')], {deletedIndexes: [0]});
    const {features} = await readLayer(createShapefile([null, [createSquare(0, 1)]], dbf));
    expect(features).toMatchObject([{geometry: {type: 'Polygon'}, values: ['kept']}]);
  });

  test('values have their types, and an integer keeps all 64 bits', async () => {
    expect((await readLayer(places)).rows[0]).toEqual({
      name: 'Москва',
      code: '9007199254740993',
      area: 9600.5,
      surveyed: '2024-01-31',
    });
  });
});

describe('sibling files', () => {
  test('a missing .dbf is named', async () => {
    await expect(readLayer(omitFile(places, 'places.dbf'))).rejects.toMatchObject({
      code: 'missingSibling',
      parameters: {missingFileNames: ['places.dbf']},
    });
  });

  test('a lone .dbf names the .shp', async () => {
    await expect(readLayer({'places.dbf': places['places.dbf']})).rejects.toMatchObject({
      parameters: {missingExtensions: ['.shp', '.shx']},
    });
  });

  test('a missing .prj leaves the CRS to the user', async () => {
    expect(await readLayer(omitFile(places, 'places.prj'))).toMatchObject({
      crs: null,
      missingCrsFile: 'places.prj',
    });
  });

  test('a .dbf of another length is refused', async () => {
    await expect(
      readLayer(createShapefile([null, null], createDbf([Buffer.from('one')]))),
    ).rejects.toMatchObject({code: 'siblingMismatch'});
  });

  test('a cut-off .shp is refused', async () => {
    await expect(
      readLayer({...places, 'places.shp': places['places.shp'].subarray(0, -8)}),
    ).rejects.toMatchObject({code: 'fileTruncated'});
  });
});
