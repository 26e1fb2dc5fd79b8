import {WEB_MERCATOR, WGS84} from '../projections/crs';
import {createTransformer} from '../projections/transform';
import {screenToMap, type Point, type Size} from '../viewport';
import type {MapProjection, MapView} from '../workspace';

const MAX_CORNER_ERROR_DP = 4;
const MIN_ZOOM = 3;
const MAX_ZOOM = 20;
/** Web Mercator meters for one dp at zoom 0. */
const ZOOM_0_RESOLUTION = 156543.03392804097;

export interface BaseMapCamera {
  longitude: number;
  latitude: number;
  zoom: number;
  /** The compass direction of the top of the screen, in degrees. */
  heading: number;
}

export type BaseMapMismatch = 'nonEarth' | 'projection' | 'zoom';

/** Matches a Web Mercator camera to the center of a view, or tells why none fits. */
export function matchBaseMapCamera(
  view: MapView & Size & {projection: MapProjection},
): BaseMapCamera | BaseMapMismatch {
  const {crs} = view.projection;
  if (crs.kind === 'nonEarth') {
    return 'nonEarth';
  }
  const [halfWidth, halfHeight] = [view.width / 2, view.height / 2];
  const toMercator = (right: number, up: number): Point =>
    createTransformer(crs, WEB_MERCATOR).transformPoint(
      ...screenToMap(view, [halfWidth + right, halfHeight - up]),
    );
  const [centerX, centerY] = toMercator(0, 0);
  const [aboveX, aboveY] = toMercator(0, 1);
  const [upX, upY] = [aboveX - centerX, aboveY - centerY];
  const resolution = Math.hypot(upX, upY);
  const cornerErrors = [-halfWidth, halfWidth].flatMap(right =>
    [-halfHeight, halfHeight].map(up => {
      const [x, y] = toMercator(right, up);
      const [shownX, shownY] = [centerX + right * upY + up * upX, centerY - right * upX + up * upY];
      return Math.hypot(x - shownX, y - shownY) / resolution;
    }),
  );
  if (!cornerErrors.every(error => error < MAX_CORNER_ERROR_DP)) {
    return 'projection';
  }
  const zoom = Math.log2(ZOOM_0_RESOLUTION / resolution);
  if (zoom < MIN_ZOOM || zoom > MAX_ZOOM) {
    return 'zoom';
  }
  const [longitude, latitude] = createTransformer(WEB_MERCATOR, WGS84).transformPoint(
    centerX,
    centerY,
  );
  const heading = ((Math.atan2(upX, upY) * 180) / Math.PI + 360) % 360;
  return {longitude, latitude, zoom, heading};
}
