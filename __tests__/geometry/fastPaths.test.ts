import {
  computeDifference,
  computeIntersection,
  computeUnion,
  findValidityProblem,
  isWithinDistance,
  overlayPrepared,
  PreparedGeometry,
  testPredicate,
} from '../../src/engine/geometry';
import {traceMonotoneOutline} from '../../src/engine/geometry/buffer/monotoneOutline';
import {createOffsetCurve} from '../../src/engine/geometry/buffer/offsetCurve';
import {bufferInPlane, bufferWithJsts} from '../../src/engine/geometry/buffer/planarBuffer';
import {reduceRingToBounds} from '../../src/engine/geometry/reduceRing';
import {createRandom} from '../../src/model/createRandom';
import {
  createBox,
  createPoint,
  createStar,
  measureArea,
  measureLength,
  measureMismatch,
  PLANE,
} from './fixtures';

const random = createRandom(1);
const createMany = (count, create) => Array.from({length: count}, create);
const toMultiPolygon = coordinates => ({type: 'MultiPolygon', coordinates});

function createLine(maxTurn: number) {
  const coordinates = [[random() * 200 - 100, random() * 200 - 100]];
  let heading = random() * 2 * Math.PI;
  for (let index = 0; index < 15; index++) {
    const [x, y] = coordinates[index];
    heading += (random() * 2 - 1) * maxTurn;
    coordinates.push([x + 10 * Math.cos(heading), y + 10 * Math.sin(heading)]);
  }
  return {type: 'LineString', coordinates};
}

const DISTRICT = computeDifference(createStar(random, 0, 0, 100, 60), createStar(random, 0, 0, 25));
const PREPARED_DISTRICT = new PreparedGeometry(DISTRICT);
const PARCELS = createMany(25, () =>
  createStar(random, random() * 200 - 100, random() * 200 - 100, 15, 8),
);
const ROADS = createMany(20, () => createLine(0.3));

test('the cell cache locates points as Turf does', () => {
  const points = createMany(1500, () => createPoint(random() * 200 - 100, random() * 200 - 100));

  expect(points.map(point => PREPARED_DISTRICT.contains(point))).toEqual(
    points.map(point => testPredicate('contains', DISTRICT, point)),
  );
});

test.each(['intersects', 'contains'])(
  'placement answers %s as the general test does',
  predicate => {
    const others = [...PARCELS, ...ROADS];

    expect(others.map(other => PREPARED_DISTRICT.test(predicate, other))).toEqual(
      others.map(other => testPredicate(predicate, DISTRICT, other)),
    );
  },
);

test('measuring to nearby segments finds the parcels that measuring to all finds', () => {
  expect(PARCELS.map(parcel => PREPARED_DISTRICT.isWithinDistance(parcel, PLANE, 10))).toEqual(
    PARCELS.map(parcel => isWithinDistance(DISTRICT, parcel, PLANE, 10)),
  );
});

describe.each([
  ['intersection', computeIntersection],
  ['difference', computeDifference],
])('a prepared %s', (operation, computeGeneral) => {
  test('of polygons equals that of Turf', () => {
    for (const parcel of PARCELS) {
      const actual = overlayPrepared(operation, parcel, PREPARED_DISTRICT);

      expect(measureMismatch(actual, computeGeneral(parcel, DISTRICT))).toBeCloseTo(0, 8);
    }
  });

  test('of lines is as long as that of jsts', () => {
    for (const road of ROADS) {
      const actual = overlayPrepared(operation, road, PREPARED_DISTRICT);

      expect(measureLength(actual)).toBeCloseTo(measureLength(computeGeneral(road, DISTRICT)), 8);
    }
  });
});

test('clipping to the box keeps the inside of the box as it was', () => {
  const [shell] = DISTRICT.coordinates;
  const whole = new PreparedGeometry({type: 'Polygon', coordinates: [shell]});
  const reduced = new PreparedGeometry({
    type: 'Polygon',
    coordinates: [reduceRingToBounds(shell, [40, 0, 90, 30])],
  });
  const points = createMany(300, () => [40 + random() * 50, random() * 30]);

  expect(points.map(([x, y]) => reduced.locatePoint(x, y))).toEqual(
    points.map(([x, y]) => whole.locatePoint(x, y)),
  );
});

test.each([
  ['clusters', PARCELS],
  ['a cascade', createMany(20, () => createStar(random, random(), random(), 15, 6))],
])('a union by %s equals a chain of unions by Turf', (_, polygons) => {
  const expected = polygons.reduce((union, polygon) => computeUnion([union, polygon]));

  expect(measureMismatch(computeUnion(polygons), expected)).toBeCloseTo(0, 8);
});

test('a union in batches cancels the edges between the batches', () => {
  const cells = createMany(2500, (_, index) => {
    const [x, y] = [index % 50, Math.floor(index / 50)];
    return createBox(x, y, x + 1, y + 1);
  });

  expect(computeUnion(cells).coordinates.map(ring => ring.length)).toEqual([4 * 50 + 1]);
});

test('the simple ring check agrees with jsts', () => {
  const farSquare = createBox(10, 10, 11, 11).coordinates;
  const rings = createMany(300, () => {
    const ring = createMany(4, () => [Math.floor(random() * 4), Math.floor(random() * 4)]);
    return [...ring, ring[0]];
  });
  const isValid = polygons => findValidityProblem(toMultiPolygon(polygons)) === null;

  // A second part sends the polygon to jsts.
  expect(rings.map(ring => isValid([[ring]]))).toEqual(
    rings.map(ring => isValid([[ring], farSquare])),
  );
});

test('a circle equals the jsts buffer of a point', () => {
  const [actual, expected] = [bufferInPlane, bufferWithJsts].map(buffer =>
    toMultiPolygon(buffer(createPoint(3, 4), 100, 16)),
  );

  expect(measureMismatch(actual, expected)).toBeCloseTo(0, 8);
});

test('an offset curve has the area of the jsts buffer of a self-intersecting line', () => {
  for (const line of createMany(20, () => createLine(2.5))) {
    const [actual, expected] = [bufferInPlane, bufferWithJsts].map(buffer =>
      toMultiPolygon(buffer(line, 4, 16)),
    );

    expect(measureArea(actual) / measureArea(expected)).toBeCloseTo(1, 3);
  }
});

test('the outline of a monotone line has the area that the edge graph gives', () => {
  for (const {coordinates} of ROADS) {
    const outline = traceMonotoneOutline(coordinates, createOffsetCurve(coordinates, 100, 16));
    const expected = bufferInPlane({type: 'MultiLineString', coordinates: [coordinates]}, 100, 16);

    expect(measureArea(toMultiPolygon([[outline]]))).toBeCloseTo(
      measureArea(toMultiPolygon(expected)),
      3,
    );
  }
});
