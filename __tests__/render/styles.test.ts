import {paintVectorLayer} from '../../src/engine/render/paintVectorLayer';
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

const BOX = createBox(20, 20, 80, 80);
const LINE = createLine([10, 50], [90, 50]);
const POINT = createPoint(50, 50);
const BLUE_FILL = {fill: createStyle({fill: {color: BLUE}}).fill};

// prettier-ignore
const CASES = [
  {name: 'a solid fill', features: [BOX], probes: [[50, 50, RED], [21, 21, RED], [19, 50, WHITE]]},
  {name: 'a translucent fill', features: [BOX], style: {fill: {opacity: 0.2}}, probes: [[50, 50, '#ffcccc']]},
  {name: 'an outline without a fill', features: [BOX], style: {fill: {color: null}, outline: {width: 4}},
    probes: [[50, 50, WHITE], [18.5, 50, BLACK], [21.5, 50, BLACK], [17, 50, WHITE]]},
  {name: 'a hole wound like its shell', features: [createPolygon(createBoxRing(10, 10, 90, 90), createBoxRing(40, 40, 60, 60))],
    probes: [[50, 50, WHITE], [20, 50, RED]]},
  {name: 'overlapping polygons of opposite winding', features: [BOX, createPolygon(createBoxRing(40, 40, 95, 95).reverse())],
    probes: [[50, 50, RED], [90, 90, RED]]},
  {name: 'a polygon far larger than the view, without an outline at the edge', features: [createBox(-1e9, -1e9, 1e9, 1e9)],
    style: {outline: {width: 6}}, probes: [[0, 0, RED], [99.5, 99.5, RED]]},
  {name: 'a hatch over the fill', features: [BOX], style: {fill: {pattern: 'test/stripe'}},
    probes: [[50, 42, BLUE], [50, 47, RED], [50, 52, BLUE], [10, 42, WHITE]]},
  {name: 'the plain fill for an unknown pattern', features: [BOX], style: {fill: {pattern: 'none/such'}}, probes: [[50, 42, RED]]},
  {name: 'a line of its width', features: [LINE], probes: [[50, 48.5, RED], [50, 51.5, RED], [50, 47, WHITE], [50, 53, WHITE]]},
  {name: 'nothing for a line of width 0', features: [LINE], style: {line: {width: 0}}, probes: [[50, 50, WHITE]]},
  {name: 'dashes', features: [LINE], style: {line: {dash: [10, 6]}},
    probes: [[15, 50, RED], [21, 50, WHITE], [25, 50, WHITE], [27, 50, RED]]},
  {name: 'a casing on both sides', features: [LINE], style: {line: {casing: {color: BLACK, width: 3}}},
    probes: [[50, 50, RED], [50, 46, BLACK], [50, 54, BLACK], [50, 56, WHITE]]},
  {name: 'a junction that no casing crosses', features: [LINE, createLine([50, 10], [50, 90])],
    style: {line: {casing: {color: BLACK, width: 3}}}, probes: [[46, 50, RED], [50, 46, RED], [46, 46, BLACK]]},
  {name: 'markers at their interval along a line', features: [LINE],
    style: {line: {width: 0, marker: {code: 'basic/square', size: 12, interval: 40}}},
    probes: [[30, 50, RED], [70, 50, RED], [50, 50, WHITE]]},
  {name: 'markers turned with their line', features: [createLine([50, 10], [50, 90])],
    style: {line: {width: 0, marker: {code: 'basic/tick', size: 24, interval: 80}}}, probes: [[42, 50, RED], [50, 42, WHITE]]},
  {name: 'a disc of its size', features: [POINT], probes: [[50, 50, RED], [58.5, 50, RED], [61, 50, WHITE], [58.5, 58.5, WHITE]]},
  {name: 'the outline of a disc', features: [POINT], style: {symbol: {outlineColor: BLUE}}, probes: [[50, 50, RED], [60, 50, BLUE]]},
  {name: 'a sign standing on its anchor', features: [POINT], style: {symbol: {code: 'basic/pin', size: 36}},
    probes: [[50, 26, RED], [50, 47, RED], [50, 53, WHITE]]},
  {name: 'a sign turned clockwise about its anchor', features: [POINT], style: {symbol: {code: 'basic/pin', size: 36, rotation: 90}},
    probes: [[74, 50, RED], [50, 26, WHITE]]},
  {name: 'a sign whose anchor is outside the view', features: [createPoint(50, 120)], style: {symbol: {code: 'basic/pin', size: 36}},
    probes: [[50, 96, RED]]},
  {name: 'the fixed color and even-odd hole of a sign', features: [POINT], style: {symbol: {code: 'test/frame', size: 30}},
    probes: [[38, 50, GREEN], [50, 50, WHITE]]},
  {name: 'a disc for an unknown sign', features: [POINT], style: {symbol: {code: 'none/such'}}, probes: [[50, 50, RED]]},
  {name: 'a feature in its own style', features: [createBox(0, 0, 40, 40), {geometry: createBox(60, 60, 99, 99), styleId: 'blue'}],
    probes: [[20, 20, RED], [80, 80, BLUE]]},
  {name: 'overlapping styles in the order of their features',
    features: [createBox(0, 0, 5, 5), {geometry: BOX, styleId: 'blue'}, createBox(40, 40, 60, 60)], probes: [[50, 50, RED], [30, 30, BLUE]]},
  {name: 'each part of a collection in its part of the style',
    features: [{type: 'GeometryCollection', geometries: [createBox(0, 0, 30, 30), LINE, createPoint(80, 80)]}],
    style: {line: {color: GREEN}, symbol: {color: BLUE}}, probes: [[10, 10, RED], [50, 50, GREEN], [80, 80, BLUE]]},
];

const TEST_SIGNS = {
  'test/stripe': {
    width: 10,
    height: 10,
    anchor: [0, 0],
    shapes: [{path: 'M0 0h10v5H0z', fill: 'currentColor', stroke: null, strokeWidth: 0}],
  },
  'test/frame': {
    width: 3,
    height: 3,
    anchor: [1.5, 1.5],
    shapes: [
      {
        path: 'M0 0h3v3H0zM1 1h1v1H1z',
        fill: GREEN,
        fillRule: 'evenodd',
        stroke: null,
        strokeWidth: 0,
      },
    ],
  },
};

function drawLayer(features, style, {viewport = VIEWPORT, opacity = 1} = {}) {
  const layer = {defaultStyle: createStyle(style), styles: {blue: BLUE_FILL}};
  const items = paintVectorLayer({...TARGET, viewport}, createFeatures(features), layer);
  return drawItems(items, {viewport, opacity, extraSigns: TEST_SIGNS});
}

test.each(CASES)('draws $name', async ({features, style, probes}) => {
  expect(readProbes(await drawLayer(features, style), probes)).toEqual(probes);
});

test('a translucent layer does not show its lower features through its upper ones', async () => {
  const image = await drawLayer([{geometry: BOX, styleId: 'blue'}, BOX], {}, {opacity: 0.2});

  expect(image.getColor(50, 50)).toBe('#ffcccc');
});

test('a pattern moves with the map', async () => {
  const viewport = {...VIEWPORT, centerY: VIEWPORT.centerY + 5};

  const image = await drawLayer([BOX], {fill: {pattern: 'test/stripe'}}, {viewport});

  expect([image.getColor(50, 42), image.getColor(50, 47)]).toEqual([RED, BLUE]);
});

test('line markers stay put when the start of their line leaves the view', async () => {
  const viewport = {...VIEWPORT, centerX: VIEWPORT.centerX + 55};
  const style = {line: {width: 0, marker: {code: 'basic/square', size: 12, interval: 40}}};

  const image = await drawLayer([LINE], style, {viewport});

  expect([image.getColor(15, 50), image.getColor(30, 50)]).toEqual([RED, WHITE]);
});

describe('a text object', () => {
  const createText = textObject => ({
    geometry: createPoint(20, 70),
    textObject: {text: 'НН', height: 30, angle: 0, ...textObject},
  });
  const findInk = async (textObject, options) =>
    (await drawLayer([createText(textObject)], {}, options)).findColor(BLACK);

  test('stands on its point, within its height, instead of a symbol', async () => {
    const image = await drawLayer([createText({})]);

    const ink = image.findColor(BLACK);
    expect(ink.length).toBeGreaterThan(100);
    expect(ink.every(([x, y]) => x > 20 && y < 70 && y > 40)).toBe(true);
    expect(image.findColor(RED)).toEqual([]);
  });

  test('turns counterclockwise', async () => {
    const ink = await findInk({angle: 90});

    expect(ink.length).toBeGreaterThan(100);
    expect(ink.every(([x, y]) => x < 20 && y < 70)).toBe(true);
  });

  test('shrinks with the map', async () => {
    const heights = (await findInk({}, {viewport: {...VIEWPORT, scale: 2}})).map(([, y]) => y);

    expect(Math.max(...heights) - Math.min(...heights)).toBeLessThan(15);
  });
});
