import {PNG} from 'pngjs';
import {loadHeadlessGraphics, ScreenSurface} from '../../dev/skia/headlessGraphics';
import {SheetPainter} from '../../src/components/map/skia/SheetPainter';
import type {ImageItem} from '../../src/model/displayList';
import type {Frame} from '../../src/stores/map/frameSource';
import {VIEWPORT} from './renderFixture';

const RED = [255, 0, 0, 255];
const BLUE = [0, 0, 255, 255];
const TRANSPARENT = [0, 0, 0, 0];
const BAND_HEIGHT_DP = VIEWPORT.height / 2;

/** Returns a frame of two bands, each of one color. */
function createFrame(topColor: number[], bottomColor: number[], opacity = 1): Frame {
  const items = [topColor, bottomColor].map((color, index): ImageItem => {
    const png = new PNG({width: 1, height: 1});
    png.data.set(color);
    return {
      type: 'image',
      mimeType: 'image/png',
      base64: PNG.sync.write(png).toString('base64'),
      x: 0,
      y: index * BAND_HEIGHT_DP,
      width: VIEWPORT.width,
      height: BAND_HEIGHT_DP,
    };
  });
  return {viewport: VIEWPORT, displayList: {items}, opacity, group: ''};
}

/** Paints `frames` after the first band of `earlyFrame`, and returns the colors of both bands. */
async function paintBands(frames: Frame[], earlyFrame: Frame): Promise<number[][]> {
  const graphics = await loadHeadlessGraphics();
  const painter = new SheetPainter(graphics);
  const item = earlyFrame.displayList.items[0] as ImageItem;
  painter.paintAhead({sourceId: 'layer', viewport: VIEWPORT, item, index: 0});
  await painter.paint(frames);
  const surface = new ScreenSurface(graphics, painter.sheets, VIEWPORT);
  const rgba = surface.readRgba();
  surface.dispose();
  painter.dispose();
  return [[...rgba.subarray(0, 4)], [...rgba.subarray(-4)]];
}

test('a frame is completed after its first band was painted ahead', async () => {
  const frame = createFrame(RED, BLUE);

  expect(await paintBands([frame], frame)).toEqual([RED, BLUE]);
});

test('a frame that was painted ahead stays above the frame under it', async () => {
  const upperFrame = createFrame(RED, TRANSPARENT);

  expect(await paintBands([createFrame(BLUE, BLUE), upperFrame], upperFrame)).toEqual([RED, BLUE]);
});

test('a frame that was painted ahead keeps its opacity', async () => {
  const frame = createFrame(RED, RED, 0.2);

  const [topColor] = await paintBands([frame], frame);

  expect(topColor).toEqual([255, 204, 204, 255]);
});

test('a band of an overtaken frame is not shown', async () => {
  const [topColor] = await paintBands([createFrame(TRANSPARENT, BLUE)], createFrame(RED, RED));

  expect(topColor).toEqual([255, 255, 255, 255]);
});
