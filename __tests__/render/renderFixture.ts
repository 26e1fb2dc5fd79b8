import {loadHeadlessGraphics, ScreenSurface} from '../../dev/skia/headlessGraphics';
import {SheetPainter} from '../../src/components/map/skia/SheetPainter';
import {GeometryStore} from '../../src/engine/store/GeometryStore';
import {BASIC_SIGN_CATALOG} from '../../src/model/basicSigns';
import {createSolidStroke} from '../../src/model/defaultStyle';

export const WHITE = '#ffffff';
export const BLACK = '#000000';
export const RED = '#ff0000';
export const GREEN = '#00ff00';
export const BLUE = '#0000ff';

export const PLANE = {
  id: 'plane',
  name: 'Plane',
  epsg: null,
  kind: 'nonEarth',
  proj4: null,
  metersPerUnit: 1,
};

/** 100 by 100 dp. The geometry helpers below take screen coordinates of this viewport. */
export const VIEWPORT = {
  centerX: 50,
  centerY: -50,
  scale: 1,
  width: 100,
  height: 100,
  pixelRatio: 2,
  projection: {crs: PLANE, aspect: 1},
};
export const TARGET = {viewport: VIEWPORT, medium: 'screen'};

export const toMap = ([x, y]) => [x, -y];
export const createPoint = (x, y) => ({type: 'Point', coordinates: toMap([x, y])});
export const createLine = (...points) => ({type: 'LineString', coordinates: points.map(toMap)});
export const createPolygon = (...rings) => ({
  type: 'Polygon',
  coordinates: rings.map(ring => [...ring, ring[0]].map(toMap)),
});
export const createBoxRing = (left, top, right, bottom) => [
  [left, top],
  [right, top],
  [right, bottom],
  [left, bottom],
];
export const createBox = (...sides) => createPolygon(createBoxRing(...sides));

/** Red areas without an outline, red lines of 4 dp and red discs of 20 dp, changed by `parts`. */
export function createStyle(parts = {}) {
  const base = {
    fill: {color: RED, opacity: 1, pattern: null, patternColor: BLUE},
    outline: createSolidStroke(BLACK, 0),
    line: createSolidStroke(RED, 4),
    symbol: {code: null, size: 20, color: RED, outlineColor: null, rotation: 0},
    text: {font: 'sans', size: 12, color: BLACK, haloColor: null},
  };
  return Object.fromEntries(
    Object.entries(base).map(([name, part]) => [name, {...part, ...parts[name]}]),
  );
}

/** Takes geometries or store entries, and numbers them from 1. */
export function createFeatures(entries, crs = PLANE) {
  const store = new GeometryStore();
  entries.forEach((entry, index) =>
    store.setFeature(index + 1, entry.type ? {geometry: entry} : entry),
  );
  return {store, crs, mask: null};
}

const SIGNS = Object.fromEntries(BASIC_SIGN_CATALOG.signs.map(sign => [sign.code, sign.graphic]));

/** Draws the items over white with Skia, as the app does. */
export async function drawItems(items, {viewport = VIEWPORT, opacity = 1, extraSigns = {}} = {}) {
  const signs = {...SIGNS, ...extraSigns};
  const graphics = await loadHeadlessGraphics();
  const painter = new SheetPainter(graphics);
  await painter.paint([
    {viewport, displayList: JSON.parse(JSON.stringify({items, signs})), opacity, group: ''},
  ]);
  const surface = new ScreenSurface(graphics, painter.sheets, viewport);
  const rgba = surface.readRgba();
  surface.dispose();
  painter.dispose();

  const formatPixel = index =>
    `#${Buffer.from(rgba.subarray(index * 4, index * 4 + 3)).toString('hex')}`;
  const {pixelRatio} = viewport;
  return {
    rgba,
    getColor: (x, y) =>
      formatPixel(Math.floor(y * pixelRatio) * surface.width + Math.floor(x * pixelRatio)),
    /** Returns the centers, in dp, of the pixels of exactly this color. */
    findColor: color =>
      Array.from({length: rgba.length / 4}, (_, index) => index)
        .filter(index => formatPixel(index) === color)
        .map(index => [
          ((index % surface.width) + 0.5) / pixelRatio,
          (Math.floor(index / surface.width) + 0.5) / pixelRatio,
        ]),
  };
}

/** Returns `probes`, which are `[x, y, color]`, with the colors that the image has. */
export function readProbes(image, probes) {
  return probes.map(([x, y]) => [x, y, image.getColor(x, y)]);
}
