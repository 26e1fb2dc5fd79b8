import {readLayer} from './readLayers';
import {createDbf, createShapefile, createSquare} from './shapefileFixture';

const FIELD_TYPE_OFFSET = 43;

/** `groups` alternates codes and values, separated by spaces. */
function createDxf(groups: string) {
  return {'test.dxf': `0 SECTION 2 ENTITIES ${groups} 0 ENDSEC 0 EOF`.replace(/\s+/g, '\n')};
}

/** One polygon whose memo field names block 1. */
function createMemoShapefile(memoFiles: Record<string, Buffer>) {
  const dbf = createDbf([Buffer.from('1')]);
  dbf.write('M', FIELD_TYPE_OFFSET);
  return {...createShapefile([[createSquare(0, 1)]], dbf), ...memoFiles};
}

function createMemoFile(headerHex: string, blockHex: string): Buffer {
  const header = Buffer.alloc(512);
  header.write(headerHex, 'hex');
  return Buffer.concat([header, Buffer.from(blockHex, 'hex')]);
}

describe('DXF', () => {
  const multiLeader = createDxf(`0 MULTILEADER 8 0 300 CONTEXT_DATA{ 40 1 10 9 20 9 41 2.5
    304 Well\\P12 12 14 22 11 13 1 23 0 302 LEADER{ 10 10 20 10 11 1 21 0 40 3
    304 LEADER_LINE{ 10 0 20 0 305 } 303 } 301 } 10 1 20 1`);

  test('a multileader is a line to its landing, and the landing', async () => {
    const {features} = await readLayer(multiLeader);

    expect(features[0].geometry).toEqual({
      type: 'MultiLineString',
      coordinates: [
        [
          [0, 0],
          [10, 10],
        ],
        [
          [10, 10],
          [13, 10],
        ],
      ],
    });
  });

  test('the text of a multileader is a text object', async () => {
    const {features} = await readLayer(multiLeader);

    expect(features[1]).toMatchObject({
      geometry: {coordinates: [14, 11]},
      textObject: {text: 'Well\n12', height: 2.5, angle: 0},
    });
  });

  test('entities that are not read are counted by type', async () => {
    const {metadata} = await readLayer(createDxf('0 POINT 10 1 20 2 0 3DSOLID 0 3DSOLID 0 IMAGE'));

    expect(metadata).toEqual({skippedEntities: '3DSOLID (2), IMAGE (1)'});
  });
});

describe('memo fields', () => {
  const textHex = Buffer.from('note').toString('hex');

  test.each([
    ['dBASE III', 'test.dbt', createMemoFile('', `${textHex}1a1a`)],
    [
      'dBASE IV',
      'test.dbt',
      createMemoFile(`${'00'.repeat(20)}0002`, `ffff08000c000000${textHex}`),
    ],
    ['FoxPro', 'test.fpt', createMemoFile('0000000000000200', `0000000100000004${textHex}`)],
  ])('the text of a %s memo file is read', async (_, fileName, bytes) => {
    const {rows} = await readLayer(createMemoShapefile({[fileName]: bytes}));

    expect(rows).toEqual([{name: 'note'}]);
  });

  test('without its memo file a field is empty and reported', async () => {
    expect(await readLayer(createMemoShapefile({}))).toMatchObject({
      rows: [{name: null}],
      metadata: {unreadMemoFields: 'name'},
    });
  });

  test('a cut-off memo file is an error', async () => {
    const files = createMemoShapefile({'test.dbt': createMemoFile('', textHex)});

    await expect(readLayer(files)).rejects.toMatchObject({code: 'fileTruncated'});
  });
});
