import {ScreenShape} from '../../src/engine/render/shapes/ScreenShape';
import {thinShape} from '../../src/engine/render/shapes/thinShape';

function thinPaths(paths, tolerance) {
  const shape = new ScreenShape();
  for (const path of paths) {
    path.forEach(([x, y]) => shape.addVertex(x, y));
    shape.endPath();
  }
  thinShape(shape, tolerance);
  return paths.map((_, index) =>
    Array.from(shape.coordinates.subarray(shape.getPathStart(index), shape.pathEnds[index])),
  );
}

function createPath(vertexCount, getVertex) {
  return Array.from({length: vertexCount}, (_, index) => getVertex(index));
}

test('a straight run keeps only its ends', () => {
  expect(thinPaths([createPath(11, index => [index, 2 * index])], 0.4)).toEqual([[0, 0, 10, 20]]);
});

test('a corner is kept', () => {
  const path = createPath(11, index => (index <= 5 ? [index, 0] : [5, index - 5]));

  expect(thinPaths([path], 0.4)).toEqual([[0, 0, 5, 0, 5, 5]]);
});

test('the tip of a line that returns along itself is kept', () => {
  const path = createPath(9, index => [5 - Math.abs(5 - index), 0]);

  expect(thinPaths([path], 0.4)).toEqual([[0, 0, 5, 0, 2, 0]]);
});

test('each path is thinned by itself, also one of a single vertex', () => {
  const paths = [createPath(4, index => [index, 0]), [[7, 7]], createPath(4, index => [9, index])];

  expect(thinPaths(paths, 0.4)).toEqual([
    [0, 0, 3, 0],
    [7, 7],
    [9, 0, 9, 3],
  ]);
});

test('the chords of a finely divided circle stay within the tolerance', () => {
  const radius = 100;
  const getVertex = index => [radius * Math.cos(index / 1000), radius * Math.sin(index / 1000)];

  const [kept] = thinPaths([createPath(6284, getVertex)], 0.4);

  const midpointRadii = createPath(
    kept.length / 2 - 1,
    index =>
      Math.hypot(kept[2 * index] + kept[2 * index + 2], kept[2 * index + 1] + kept[2 * index + 3]) /
      2,
  );
  expect(midpointRadii.length).toBeLessThan(50);
  expect(radius - Math.min(...midpointRadii)).toBeLessThan(0.45);
});
