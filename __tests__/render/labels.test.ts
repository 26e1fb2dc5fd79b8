import {measureMapFonts} from '../../scripts/build/fonts';
import {createLabelSource} from '../../src/engine/render/labels/createLabelSource';
import {placeLabels} from '../../src/engine/render/labels/placeLabels';
import {
  BLACK,
  createBox,
  createBoxRing,
  createFeatures,
  createLine,
  createPoint,
  createPolygon,
  createStyle,
  drawItems,
  RED,
  toMap,
  VIEWPORT,
} from './renderFixture';

let metrics;

beforeAll(async () => {
  metrics = await measureMapFonts();
});

/** Each layer is `{features, texts, rule}`; one text serves all of its features. */
async function labelLayers(layers, {viewport = VIEWPORT, retainedKeys = []} = {}) {
  const sources = layers.map(({features, texts = ['HHH'], rule}, index) =>
    createLabelSource(
      {
        layerId: `layer${index}`,
        features: createFeatures(features),
        rule: {
          font: 'sans-bold',
          size: 12,
          color: BLACK,
          haloColor: null,
          placement: 'center',
          ...rule,
        },
        style: createStyle(),
        evaluate: async featureIds =>
          featureIds.map(featureId => texts[(featureId - 1) % texts.length]),
      },
      viewport,
    ),
  );
  const {items, labelKeys} = placeLabels(await Promise.all(sources), metrics, retainedKeys);
  const runs = items.flatMap(item => item.runs);
  return {items, labelKeys, runs, texts: runs.map(run => run.text)};
}

async function findInkBounds(layer) {
  const ink = (await drawItems((await labelLayers([layer])).items)).findColor(BLACK);
  const [xs, ys] = [ink.map(([x]) => x), ink.map(([, y]) => y)];
  return {
    left: Math.min(...xs),
    top: Math.min(...ys),
    right: Math.max(...xs),
    bottom: Math.max(...ys),
  };
}

const POINT = createPoint(50, 50);
const LINE = createLine([5, 50], [95, 50]);
const U_SHAPE = createPolygon([
  [2, 2],
  [8, 2],
  [8, 65],
  [92, 65],
  [92, 2],
  [98, 2],
  [98, 98],
  [2, 98],
]);

// prettier-ignore
test.each([
  ['the middle of a polygon', [createBox(10, 20, 70, 60)], 'center', [40, 40]],
  ['a point', [POINT], 'center', [50, 50]],
  ['the middle of a line', [createLine([10, 10], [10, 70], [90, 70])], 'center', [20, 70]],
  ['a line that it follows', [LINE], 'along', [50, 50]],
  ['the largest part of a multipolygon',
    [{type: 'MultiPolygon', coordinates: [createBox(0, 0, 9, 9).coordinates, createBox(40, 60, 80, 80).coordinates]}], 'center', [60, 70]],
  ['the position that the user gave it', [{geometry: createPoint(900, 900), labelOverride: {position: toMap([30, 20])}}], 'above', [30, 20]],
])('a label is centered on %s', async (_name, features, placement, [x, y]) => {
  const {left, top, right, bottom} = await findInkBounds({features, rule: {placement}});

  expect(Math.abs((left + right) / 2 - x)).toBeLessThan(1);
  expect(Math.abs((top + bottom) / 2 - y)).toBeLessThan(1);
});

test.each([
  ['a symbol of 20 dp', POINT, 40],
  ['a line of 4 dp', LINE, 48],
])('a label placed above clears %s', async (_name, geometry, topOfFeature) => {
  const {bottom} = await findInkBounds({features: [geometry], rule: {placement: 'above'}});

  expect(bottom).toBeLessThan(topOfFeature);
  expect(bottom).toBeGreaterThan(topOfFeature - 6);
});

test('a label lies inside a concave polygon', async () => {
  expect((await findInkBounds({features: [U_SHAPE]})).top).toBeGreaterThan(65);
});

test('a label avoids the hole of its polygon', async () => {
  const ring = createPolygon(createBoxRing(0, 0, 100, 100), createBoxRing(5, 5, 95, 65));

  expect((await findInkBounds({features: [ring]})).top).toBeGreaterThan(65);
});

test('a halo surrounds the letters', async () => {
  const {items} = await labelLayers([{features: [POINT], rule: {haloColor: RED}}]);

  const image = await drawItems(items);

  expect(image.findColor(RED).length).toBeGreaterThan(image.findColor(BLACK).length / 2);
});

test.each(['sans', 'sans-bold', 'sans-italic', 'mono'])(
  'Cyrillic in %s is as wide as it was measured',
  async font => {
    const {left, right} = await findInkBounds({
      features: [POINT],
      texts: ['НЖЁШЩН'],
      rule: {font, size: 18},
    });

    expect(Math.abs((left + right) / 2 - 50)).toBeLessThan(1);
  },
);

describe('along a line', () => {
  const createArc = radius =>
    Array.from({length: 41}, (_, index) => [
      50 - radius * Math.cos((index * Math.PI) / 40),
      80 - radius * Math.sin((index * Math.PI) / 40),
    ]);
  const labelLine = points =>
    labelLayers([
      {features: [createLine(...points)], texts: ['Набережная'], rule: {placement: 'along'}},
    ]);

  test('the characters turn with a curve', async () => {
    const angles = (await labelLine(createArc(45))).runs.map(run => run.angle);

    expect(angles).toEqual([...angles].sort((first, second) => first - second));
    expect(angles[0]).toBeLessThan(-30);
    expect(angles[9]).toBeGreaterThan(30);
  });

  test('the text is upright whichever way the line runs', async () => {
    const {runs} = await labelLine([
      [95, 50],
      [5, 50],
    ]);

    expect(runs).toMatchObject([{text: 'Набережная', angle: 0}]);
  });

  test('a line shorter than its text has no label', async () => {
    expect(
      (
        await labelLine([
          [40, 50],
          [60, 50],
        ])
      ).runs,
    ).toEqual([]);
  });

  test('a label does not go round a hairpin', async () => {
    expect(
      (
        await labelLine([
          [10, 50],
          [55, 51],
          [10, 52],
        ])
      ).runs,
    ).toEqual([]);
  });
});

describe('collisions', () => {
  test('of two overlapping labels in different layers, the upper layer keeps its own', async () => {
    const {texts} = await labelLayers([
      {features: [POINT], texts: ['upper']},
      {features: [createPoint(55, 53)], texts: ['lower']},
    ]);

    expect(texts).toEqual(['upper']);
  });

  test('no two of 10,000 labels overlap', async () => {
    const features = Array.from({length: 10_000}, (_, index) =>
      createPoint((index * 61.803) % 100, index / 100),
    );

    const {runs} = await labelLayers([{features}]);

    const doLabelsOverlap = (a, b) =>
      a !== b && Math.abs(a.x - b.x) < 26 && Math.abs(a.y - b.y) < 12;
    expect(runs.length).toBeGreaterThan(12);
    expect(runs.filter(run => runs.some(other => doLabelsOverlap(run, other)))).toEqual([]);
  });

  test('a label stays when panning brings an overlapping label of higher priority into range', async () => {
    const layers = [
      {features: [createPoint(170, 50), createPoint(160, 50)], texts: ['rival', 'shown']},
    ];
    const {labelKeys} = await labelLayers(layers);

    const {texts} = await labelLayers(layers, {
      viewport: {...VIEWPORT, centerX: 150},
      retainedKeys: labelKeys,
    });

    expect(texts).toEqual(['shown']);
  });
});

test('a label moves exactly with a pan', async () => {
  const layers = [{features: [createLine([-300, 60], [400, 40])], rule: {placement: 'along'}}];
  const [before] = (await labelLayers(layers, {viewport: {...VIEWPORT, centerX: 200}})).runs;

  const [after] = (await labelLayers(layers, {viewport: {...VIEWPORT, centerX: 230}})).runs;

  expect(after.x).toBeCloseTo(before.x - 30, 0);
});

test.each([
  ['the text of an override', {labelOverride: {text: 'mine'}}, 'HHH', ['mine']],
  ['nothing for a hidden label', {labelOverride: {hidden: true}}, 'HHH', []],
  ['nothing for a null value', {}, null, []],
  ['zero', {}, 0, ['0']],
  ['a computed number without its rounding error', {}, 0.1 + 0.2, ['0.3']],
  ['each line of a text', {}, 'one\ntwo', ['one', 'two']],
])('draws %s', async (_name, entry, value, expectedTexts) => {
  const {texts} = await labelLayers([{features: [{geometry: POINT, ...entry}], texts: [value]}]);

  expect(texts).toEqual(expectedTexts);
});
