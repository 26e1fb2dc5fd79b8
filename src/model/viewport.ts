import type {Bounds} from './geometry';
import type {LayerBase} from './layer';
import type {MapProjection, MapView} from './workspace';

export type Point = [x: number, y: number];

/** In dp. */
export interface Size {
  width: number;
  height: number;
}

/** A rectangle of the map on a screen or page. Screen Y grows downward from the top left. */
export interface Viewport extends MapView, Size {
  projection: MapProjection;
  /** Pixels per dp of the output: the resolution at which images are rendered. */
  pixelRatio: number;
}

/** What the conversions between map and screen coordinates need. */
export type ScreenGeometry = MapView & Size & {projection: Pick<MapProjection, 'aspect'>};

const SCREEN_DP_PER_INCH = 160;
const METERS_PER_INCH = 0.0254;

const MIN_METERS_PER_DP = 0.001;
const MAX_METERS_PER_DP = 200_000;
/** Bounds without an extent, such as those of one point, are shown at this resolution. */
const POINT_METERS_PER_DP = 0.5;
const DEFAULT_FIT_PADDING_DP = 24;

export function mapToScreen(viewport: ScreenGeometry, [x, y]: readonly number[]): Point {
  'worklet';
  return [
    viewport.width / 2 + ((x - viewport.centerX) * viewport.projection.aspect) / viewport.scale,
    viewport.height / 2 - (y - viewport.centerY) / viewport.scale,
  ];
}

export function screenToMap(viewport: ScreenGeometry, [x, y]: readonly number[]): Point {
  'worklet';
  return [
    viewport.centerX + ((x - viewport.width / 2) * viewport.scale) / viewport.projection.aspect,
    viewport.centerY - (y - viewport.height / 2) * viewport.scale,
  ];
}

/** Returns the visible bounds in the map CRS, widened on each side by `marginDp`. */
export function getViewportBounds(viewport: ScreenGeometry, marginDp = 0): Bounds {
  const [minX, maxY] = screenToMap(viewport, [-marginDp, -marginDp]);
  const [maxX, minY] = screenToMap(viewport, [
    viewport.width + marginDp,
    viewport.height + marginDp,
  ]);
  return [minX, minY, maxX, maxY];
}

/** Returns the view after its content has been dragged by this many dp. */
export function panView(viewport: ScreenGeometry, deltaX: number, deltaY: number): MapView {
  'worklet';
  const [centerX, centerY] = screenToMap(viewport, [
    viewport.width / 2 - deltaX,
    viewport.height / 2 - deltaY,
  ]);
  return {centerX, centerY, scale: viewport.scale};
}

/** Returns the view magnified by `factor`, with the map staying put under `screenPoint`. */
export function zoomView(
  viewport: ScreenGeometry,
  factor: number,
  screenPoint: Point,
  limits: ScaleLimits,
): MapView {
  'worklet';
  const scale = Math.min(limits.max, Math.max(limits.min, viewport.scale / factor));
  const [x, y] = screenToMap(viewport, screenPoint);
  const ratio = scale / viewport.scale;
  return {
    centerX: x + (viewport.centerX - x) * ratio,
    centerY: y + (viewport.centerY - y) * ratio,
    scale,
  };
}

/** The range of `MapView.scale` that the user can zoom through. */
export interface ScaleLimits {
  min: number;
  max: number;
}

export function getScaleLimits({crs}: MapProjection): ScaleLimits {
  return {min: MIN_METERS_PER_DP / crs.metersPerUnit, max: MAX_METERS_PER_DP / crs.metersPerUnit};
}

/** Returns the view that centers `bounds` (in the map CRS) and shows all of it. */
export function fitBounds(
  [minX, minY, maxX, maxY]: Bounds,
  size: Size,
  projection: MapProjection,
  paddingDp = DEFAULT_FIT_PADDING_DP,
): MapView {
  const padding = Math.min(paddingDp, size.width / 4, size.height / 4);
  const fittedScale = Math.max(
    ((maxX - minX) * projection.aspect) / (size.width - 2 * padding),
    (maxY - minY) / (size.height - 2 * padding),
  );
  const scale = fittedScale > 0 ? fittedScale : POINT_METERS_PER_DP / projection.crs.metersPerUnit;
  const limits = getScaleLimits(projection);
  return {
    centerX: (minX + maxX) / 2,
    centerY: (minY + maxY) / 2,
    scale: Math.min(limits.max, Math.max(limits.min, scale)),
  };
}

/** Returns N of the nominal scale 1:N. A printed page passes its own `dpPerInch`. */
export function getScaleDenominator(
  scale: number,
  {crs}: MapProjection,
  dpPerInch = SCREEN_DP_PER_INCH,
): number {
  return (scale * crs.metersPerUnit * dpPerInch) / METERS_PER_INCH;
}

/** The inverse of `getScaleDenominator`: returns map units per dp. */
export function getScaleForDenominator(
  denominator: number,
  projection: MapProjection,
  dpPerInch = SCREEN_DP_PER_INCH,
): number {
  return denominator / getScaleDenominator(1, projection, dpPerInch);
}

export function isInScaleRange({min, max}: LayerBase['scaleRange'], denominator: number): boolean {
  return (min === null || denominator >= min) && (max === null || denominator <= max);
}

/** A uniform scale followed by a translation. */
export interface ScreenTransform {
  scale: number;
  translateX: number;
  translateY: number;
}

/** Returns the transform from screen coordinates of `source` to those of `target`. */
export function getScreenTransform(
  source: ScreenGeometry,
  target: ScreenGeometry,
): ScreenTransform {
  'worklet';
  const [translateX, translateY] = mapToScreen(target, screenToMap(source, [0, 0]));
  return {scale: source.scale / target.scale, translateX, translateY};
}
