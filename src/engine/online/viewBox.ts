import type {Bounds} from '../../model/geometry';
import {mergeAllBounds} from '../../model/mapBounds';
import type {Crs} from '../../model/projections/crs';
import {getViewportBounds, type Viewport} from '../../model/viewport';
import {getSearchBoxes} from '../render/projection/searchBoxes';

/** Servers refuse degrees outside the world, so a view across the antimeridian takes all longitudes. */
function clipToWorld([west, south, east, north]: Bounds): Bounds | null {
  const box: Bounds = [
    Math.max(west, -180),
    Math.max(south, -90),
    Math.min(east, 180),
    Math.min(north, 90),
  ];
  return box[0] < box[2] && box[1] < box[3] ? box : null;
}

export function findViewBox(viewport: Viewport, crs: Crs, marginDp: number): Bounds | null {
  const boxes = getSearchBoxes(getViewportBounds(viewport, marginDp), viewport.projection.crs, crs);
  if (!boxes[0].every(Number.isFinite)) {
    return null;
  }
  return mergeAllBounds(crs.kind === 'geographic' ? boxes.map(clipToWorld) : boxes);
}
