import {splitIntoBands} from '../../src/engine/render/dense/bands';
import {DensePainter} from '../../src/engine/render/dense/DensePainter';
import {FeatureView} from '../../src/engine/render/FeatureView';
import {getStyleReach} from '../../src/engine/render/Painter';
import {paintVectorLayer} from '../../src/engine/render/paintVectorLayer';
import {PathPainter} from '../../src/engine/render/paths/PathPainter';
import {createRandom} from '../../src/model/createRandom';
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
  RED,
  TARGET,
  VIEWPORT,
  WHITE,
} from './renderFixture';

function paintWith(Painter, geometries, style) {
  const reach = getStyleReach(style);
  const painter = new Painter(VIEWPORT, reach);
  const view = new FeatureView(createFeatures(geometries), VIEWPORT, reach);
  view.indexes.forEach(index => view.emitFeature(index, painter, style, painter.tolerance));
  return painter;
}

function drawWith(Painter, geometries, style) {
  return drawItems(paintWith(Painter, geometries, style).finish());
}

/** Returns the fraction of channel values that differ by more than antialiasing explains. */
function compareImages(first, second) {
  return (
    first.rgba.filter((value, index) => Math.abs(value - second.rgba[index]) > 110).length /
    first.rgba.length
  );
}

const TRIANGLE = createPolygon([
  [10.3, 15.1],
  [88.2, 31.7],
  [40.6, 90.4],
]);
const ZIGZAG = createLine([-20, 10], [30.2, 80.3], [55.5, 20.1], [130, 60]);

test('a dense frame in bands has the pixels of one image', async () => {
  const painter = paintWith(DensePainter, [TRIANGLE], createStyle({fill: {opacity: 0.5}}));

  const banded = await drawItems([...painter.encodeImages(5000)]);

  expect(Buffer.compare(banded.rgba, (await drawItems(painter.finish())).rgba)).toBe(0);
});

test('the transparent part of an image leaves an earlier image visible', async () => {
  const [lower] = paintWith(DensePainter, [createBox(0, 0, 100, 100)], createStyle()).finish();
  const [upper] = paintWith(DensePainter, [TRIANGLE], createStyle({fill: {color: BLACK}})).finish();

  const image = await drawItems([lower, upper]);

  expect(image.getColor(85, 85)).toBe(RED);
});

describe('the dense painter agrees with Skia on', () => {
  test.each([
    ['a fill', [TRIANGLE], {}],
    ['a translucent fill', [TRIANGLE], {fill: {opacity: 0.5}}],
    ['a hole', [createPolygon(createBoxRing(10, 10, 90, 90), createBoxRing(40, 40, 60, 60))], {}],
    ['a one-pixel outline', [TRIANGLE], {outline: {width: 0.5}}],
    ['a wide outline', [TRIANGLE], {outline: {width: 2}}],
    ['a polygon that leaves the view', [createBox(-500, 30, 70, 900)], {outline: {width: 1}}],
    ['a thin line', [ZIGZAG], {line: {width: 1}}],
    ['a line with a casing', [ZIGZAG], {line: {casing: {color: BLACK, width: 2}}}],
    ['discs, also at the edge', [createPoint(30.3, 40.6), createPoint(102, 50)], {}],
    ['outlined discs', [createPoint(50, 50)], {symbol: {outlineColor: BLACK}}],
  ])('%s', async (_name, geometries, parts) => {
    const style = createStyle(parts);

    const dense = await drawWith(DensePainter, geometries, style);

    expect(compareImages(dense, await drawWith(PathPainter, geometries, style))).toBeLessThan(
      0.002,
    );
  });
});

test('a polygon smaller than a pixel stays visible', async () => {
  const image = await drawWith(DensePainter, [createBox(50.05, 50.05, 50.1, 50.1)], createStyle());

  expect(image.getColor(50, 50)).not.toBe(WHITE);
});

describe('a view of several bands', () => {
  const viewport = {...VIEWPORT, pixelRatio: 12};
  const random = createRandom(1);
  const geometries = Array.from({length: 7000}, (_, index) => {
    const [x, y] = [random() * 100, random() * 100];
    return index % 2 ? createBox(x, y, x + 0.7, y + 0.9) : createLine([x, y], [x + 1, y + 2]);
  });
  const style = createStyle({
    fill: {color: BLUE},
    outline: {width: 0.1},
    line: {width: 0.2},
    symbol: {size: 1},
  });
  const layer = {defaultStyle: style, styles: {}};

  test('is split when its features are small', () => {
    const view = new FeatureView(createFeatures(geometries), viewport, 0);

    expect(splitIntoBands(view, 600_000).map(band => band.top)).toEqual([0, 500, 1000]);
  });

  test('is not split when its features reach every band', () => {
    const view = new FeatureView(createFeatures([createLine([50, 0], [50, 100])]), viewport, 0);

    expect(splitIntoBands(view, 600_000)).toMatchObject([{top: 0, height: 1200}]);
  });

  test('has the pixels of a view that is painted at once', async () => {
    const painter = new DensePainter(viewport, getStyleReach(style));
    const view = new FeatureView(createFeatures(geometries), viewport, getStyleReach(style));
    view.indexes.forEach(index => view.emitFeature(index, painter, style, painter.tolerance));
    const expectedImage = await drawItems(painter.finish(), {viewport});

    const items = paintVectorLayer({...TARGET, viewport}, createFeatures(geometries), layer);

    expect(compareImages(await drawItems(items, {viewport}), expectedImage)).toBe(0);
  });

  test('sends the images that it would otherwise return', () => {
    const features = createFeatures(geometries);
    const sentImages = [];
    const sendImage = image => sentImages.push(image);

    const items = paintVectorLayer({...TARGET, viewport, sendImage}, features, layer);

    expect([items, sentImages]).toEqual([
      [],
      paintVectorLayer({...TARGET, viewport}, features, layer),
    ]);
  });
});

describe('a layer of 10,000 squares', () => {
  const squares = Array.from({length: 10_000}, (_, index) => {
    const [x, y] = [index % 100, Math.floor(index / 100)];
    return {geometry: createBox(x, y, x + 1, y + 1), styleId: String(index % 1000)};
  });
  const features = createFeatures(squares);
  const layer = {defaultStyle: createStyle(), styles: {}};

  test('is one image on the screen, without gaps between the squares', async () => {
    const items = paintVectorLayer(TARGET, features, layer);

    expect(items.map(item => item.type)).toEqual(['image']);
    expect((await drawItems(items)).findColor(RED)).toHaveLength(200 * 200);
  });

  test('stays paths in print', () => {
    const items = paintVectorLayer({...TARGET, medium: 'print'}, features, layer);

    expect(items.map(item => item.type)).toEqual(['path']);
  });

  test('is drawn with more colors than a palette holds', async () => {
    const getFill = index => ({
      ...layer.defaultStyle.fill,
      color: `#${(0x100000 + index * 0x3b17).toString(16)}`,
    });
    const styles = Object.fromEntries(
      Array.from({length: 1000}, (_, index) => [index, {fill: getFill(index)}]),
    );

    const image = await drawItems(paintVectorLayer(TARGET, features, {...layer, styles}));

    expect(image.findColor(WHITE)).toEqual([]);
  });
});
