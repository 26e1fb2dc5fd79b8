import {paintTheme} from '../../src/engine/render/thematic/paintTheme';
import {
  BLACK,
  BLUE,
  createBox,
  createBoxRing,
  createFeatures,
  createLine,
  createPoint,
  createPolygon,
  createStyle,
  drawItems,
  GREEN,
  readProbes,
  RED,
  TARGET,
  VIEWPORT,
  WHITE,
} from './renderFixture';

/** Five strips, each 20 dp wide. */
const STRIPS = [0, 20, 40, 60, 80].map(left => createBox(left, 0, left + 20, 100));
const SQUARE = createBox(10, 10, 90, 90);
const SERIES = [
  {column: 'c1', color: RED},
  {column: 'c2', color: BLUE},
];
const RANGES = {type: 'ranges', breaks: [0, 10, 20, 30], colors: [RED, GREEN, BLUE]};
const INDIVIDUAL = {
  type: 'individual',
  categories: [
    {value: 'a', color: RED},
    {value: null, color: GREEN},
  ],
  otherColor: BLACK,
};
const BARS = {type: 'bars', series: SERIES, referenceValue: 100, size: 40};
const PIES = {type: 'pies', series: SERIES, referenceValue: null, size: 60};
const SYMBOLS = {
  type: 'symbols',
  code: null,
  color: RED,
  negativeColor: BLUE,
  referenceValue: 100,
  size: 40,
};
const DOTS = {type: 'dotDensity', dotValue: 10, color: RED, size: 2};

function paintFixture(theme, geometries, columns, viewport = VIEWPORT) {
  return paintTheme({...TARGET, viewport}, createFeatures(geometries), theme, {
    baseStyle: createStyle(),
    columns,
  });
}

// prettier-ignore
const CASES = [
  {name: 'ranges, with a break in the lower class and a null undrawn', theme: RANGES, features: STRIPS, columns: [[0, 10, 10.5, 30, null]],
    probes: [[10, 50, RED], [30, 50, RED], [50, 50, GREEN], [70, 50, BLUE], [90, 50, WHITE]]},
  {name: 'values beyond the breaks in the outer classes', theme: RANGES, features: STRIPS, columns: [[-5, 99]],
    probes: [[10, 50, RED], [30, 50, BLUE]]},
  {name: 'ranges of lines and points', theme: RANGES, features: [createLine([0, 20], [99, 20]), createPoint(50, 70)], columns: [[15, 25]],
    probes: [[50, 20, GREEN], [50, 70, BLUE]]},
  {name: 'individual values, null and the rest', theme: INDIVIDUAL, features: STRIPS, columns: [['a', null, 'b']],
    probes: [[10, 50, RED], [30, 50, GREEN], [50, 50, BLACK]]},
  {name: 'nothing for other values without a color', theme: {...INDIVIDUAL, otherColor: null}, features: STRIPS, columns: [['b']],
    probes: [[10, 50, WHITE]]},
  {name: 'bars as high as their values', theme: BARS, features: [SQUARE], columns: [[100], [50]],
    probes: [[46, 12, RED], [46, 8, WHITE], [54, 32, BLUE], [54, 28, WHITE], [46, 52, WHITE]]},
  {name: 'a negative bar below the baseline', theme: BARS, features: [SQUARE], columns: [[-50], [null]],
    probes: [[46, 68, RED], [46, 48, WHITE], [54, 49.5, WHITE]]},
  {name: 'pie sectors clockwise from the top', theme: PIES, features: [SQUARE], columns: [[1], [3]],
    probes: [[60, 40, RED], [60, 60, BLUE], [40, 60, BLUE], [40, 40, BLUE], [22, 50, BLUE], [18, 50, WHITE]]},
  {name: 'a whole pie where the other value is negative', theme: PIES, features: [SQUARE], columns: [[5], [-5]],
    probes: [[50, 30, RED], [30, 50, RED], [50, 70, RED]]},
  {name: 'a pie of a quarter of the total at half the size', theme: {...PIES, referenceValue: 100}, features: [SQUARE], columns: [[25], [0]],
    probes: [[63, 50, RED], [67, 50, WHITE]]},
  {name: 'no pie for a total of zero', theme: PIES, features: [SQUARE], columns: [[0], [null]], probes: [[52, 48, WHITE]]},
  {name: 'symbols by area', theme: SYMBOLS, features: [createPoint(25, 50), createPoint(75, 50)], columns: [[100, 25]],
    probes: [[25, 67, RED], [25, 73, WHITE], [75, 58, RED], [75, 62, WHITE]]},
  {name: 'a small negative symbol over a large one', theme: SYMBOLS, features: [createPoint(50, 50), SQUARE], columns: [[-9, 100]],
    probes: [[50, 50, BLUE], [62, 50, RED]]},
];

test.each(CASES)('draws $name', async ({theme, features, columns, probes}) => {
  expect(readProbes(await drawItems(paintFixture(theme, features, columns)), probes)).toEqual(
    probes,
  );
});

describe('dot density', () => {
  function listDots(geometries, values, viewport) {
    const placements = paintFixture(DOTS, geometries, [values], viewport).flatMap(
      item => item.placements,
    );
    return placements.flatMap((x, index) => (index % 3 === 0 ? [[x, placements[index + 1]]] : []));
  }

  test.each([
    [259, 25],
    [9, 0],
    [-50, 0],
    [null, 0],
  ])('a value of %s has %i dots of 10', (value, dotCount) => {
    expect(listDots([SQUARE], [value])).toHaveLength(dotCount);
  });

  test('dots lie inside the polygon and never in its hole', () => {
    const frame = createPolygon(createBoxRing(10, 10, 90, 90), createBoxRing(20, 20, 80, 80));

    const distances = listDots([frame], [10_000]).map(([x, y]) =>
      Math.max(Math.abs(x - 50), Math.abs(y - 50)),
    );

    expect(Math.min(...distances)).toBeGreaterThanOrEqual(30);
    expect(Math.max(...distances)).toBeLessThanOrEqual(40);
  });

  test('the upper half of a triangle, a quarter of its area, has a quarter of the dots', () => {
    const dots = listDots(
      [
        createPolygon([
          [50, 0],
          [100, 100],
          [0, 100],
        ]),
      ],
      [40_000],
    );

    expect(dots.filter(([, y]) => y < 50).length / dots.length).toBeCloseTo(0.25, 1);
  });

  test('a diagonal sliver gets all of its dots', () => {
    expect(
      listDots(
        [
          createPolygon([
            [0, 0],
            [100, 100],
            [100, 99.999],
          ]),
        ],
        [1000],
      ),
    ).toHaveLength(100);
  });

  test('a feature without area gets none', () => {
    expect(listDots([createLine([0, 0], [100, 100])], [1000])).toEqual([]);
  });

  test('dots stay put between frames', () => {
    const panned = listDots([SQUARE], [200], {...VIEWPORT, centerX: VIEWPORT.centerX + 5});

    expect(panned).toEqual(listDots([SQUARE], [200]).map(([x, y]) => [expect.closeTo(x - 5), y]));
  });

  test('millions of dots are refused', () => {
    expect(() => listDots([SQUARE], [1e9])).toThrow(
      expect.objectContaining({code: 'dotLimitExceeded'}),
    );
  });
});
