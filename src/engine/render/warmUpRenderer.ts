import {createDefaultStyle, createSolidStroke} from '../../model/defaultStyle';
import {WEB_MERCATOR} from '../../model/projections/crs';
import type {Viewport} from '../../model/viewport';
import {GeometryStore} from '../store/GeometryStore';
import {PATH_LIMITS} from './paintFeatures';
import {paintVectorLayer} from './paintVectorLayer';

const VERTEX_COUNT = 16;
const PIXEL_RATIO = 3;
/** A grid of this many polygons each way is dense, and overflows the viewport on every side. */
const COLUMN_COUNT = Math.ceil(1.2 * Math.sqrt(PATH_LIMITS.screen.featureCount));
const VIEWPORT: Viewport = {
  centerX: COLUMN_COUNT / 2,
  centerY: COLUMN_COUNT / 2,
  scale: 0.45,
  width: 2 * COLUMN_COUNT,
  height: 2 * COLUMN_COUNT,
  pixelRatio: PIXEL_RATIO,
  projection: {crs: WEB_MERCATOR, aspect: 1},
};

let isWarm = false;

function createPolygonGrid(): GeometryStore {
  const store = new GeometryStore();
  for (let index = 0; index < COLUMN_COUNT ** 2; index++) {
    const ring = Array.from({length: VERTEX_COUNT + 1}, (_, vertex) => {
      const angle = index + (2 * Math.PI * (vertex % VERTEX_COUNT)) / VERTEX_COUNT;
      return [
        (index % COLUMN_COUNT) + Math.cos(angle) / 2,
        Math.floor(index / COLUMN_COUNT) + Math.sin(angle) / 2,
      ];
    });
    store.setFeature(index + 1, {geometry: {type: 'Polygon', coordinates: [ring]}});
  }
  return store;
}

/** Draws and discards small dense frames, once in each worker, so that the JIT compiles the loops. */
export function warmUpRenderer(): void {
  if (isWarm) {
    return;
  }
  isWarm = true;
  const features = {store: createPolygonGrid(), crs: WEB_MERCATOR, mask: null};
  // Hairlines and wider outlines are drawn by different branches.
  for (const width of [1 / PIXEL_RATIO, 0.1]) {
    const defaultStyle = {...createDefaultStyle(0), outline: createSolidStroke('#000000', width)};
    paintVectorLayer({viewport: VIEWPORT, medium: 'screen'}, features, {defaultStyle, styles: {}});
  }
}
