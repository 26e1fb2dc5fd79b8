import {computeSignedArea} from '../../src/engine/geometry/parts';
import {getGeometryBounds, getPolygons} from '../../src/model/geometryParts';
import {readFixture, readLayer} from './readLayers';

const files = readFixture('dxf');

async function findFeature(entityType: string, swapAxes = false) {
  const {features, rows} = await readLayer(files, {swapAxes});
  const index = rows.findIndex(row => row.Entity === entityType);
  const {geometry} = features[index];
  return {
    ...features[index],
    row: rows[index],
    bounds: getGeometryBounds(geometry!)?.map(value => Math.round(value * 1000) / 1000 + 0),
  };
}

test('a block is moved from its base point, scaled and rotated', async () => {
  expect((await findFeature('INSERT')).bounds).toEqual([100, 200, 100, 202]);
});

test('the attributes of a block are fields, in the declared code page', async () => {
  expect((await findFeature('INSERT')).row).toEqual({
    Layer: 'Сети',
    Entity: 'INSERT',
    Block: 'Люк',
    Text: null,
    Номер: 'К-12',
  });
});

test('an entity takes the color of its layer', async () => {
  expect((await findFeature('INSERT')).style?.line?.color).toBe('#ff0000');
});

test('a bulge of 1 is a counterclockwise half circle', async () => {
  expect((await findFeature('LWPOLYLINE')).bounds).toEqual([0, -10, 20, 0]);
});

test('an entity that is extruded downwards is mirrored', async () => {
  expect((await findFeature('CIRCLE')).bounds).toEqual([-60, -10, -40, 10]);
});

test('a spline passes through the apex of its parabola', async () => {
  expect((await findFeature('SPLINE')).bounds).toEqual([0, 0, 2, 1]);
});

test('a hatch has its island as a hole', async () => {
  const [rings] = getPolygons((await findFeature('HATCH')).geometry!);
  expect(rings.map(ring => Math.abs(computeSignedArea(ring)))).toEqual([
    100,
    expect.closeTo(Math.PI, 2),
  ]);
});

test('formatted text becomes a plain text object', async () => {
  expect((await findFeature('MTEXT')).textObject).toEqual({
    text: 'Дом\n№ 5',
    angle: 30,
    height: 2.5,
  });
});

test('swapping the axes exchanges X and Y', async () => {
  expect((await findFeature('INSERT', true)).bounds).toEqual([200, 100, 202, 100]);
});

test('an array of a billion insertions is refused', async () => {
  const text = Buffer.from(files['plan.dxf'])
    .toString('latin1')
    .replace('66\n1\n', '70\n32000\n71\n32000\n');
  await expect(readLayer({'plan.dxf': Buffer.from(text, 'latin1')})).rejects.toMatchObject({
    code: 'fileDamaged',
  });
});
