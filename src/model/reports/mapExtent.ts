import {getMeasurer} from '../measure/measurer';
import {WGS84} from '../projections/crs';
import {createTransformer} from '../projections/transform';
import {getScaleForDenominator, type Size, type Viewport} from '../viewport';
import type {MapProjection, MapView} from '../workspace';
import {convertBoxToDp, PAGE_DP_PER_INCH} from './pageDrawing';
import {DENOMINATOR_RANGE, insetBox, type Box, type MapExtent, type ReportFrame} from './report';

/** The band around a map in which the grid's coordinates are written. */
export const GRID_MARGIN_DP = 20;
const STANDARD_SCALE_FACTORS = [1, 1.5, 2, 2.5, 3, 4, 5, 7.5, 10];
const NORTH_STEP_DEGREES = 0.001;

type Center = Pick<MapView, 'centerX' | 'centerY'>;

/** Returns the part of a map frame that shows the map, in dp from the corner of the frame. */
export function getMapBox(frame: ReportFrame<'map'>): Box {
  const box = {...convertBoxToDp(frame), x: 0, y: 0};
  const fitsGridMargins = Math.min(box.width, box.height) > 3 * GRID_MARGIN_DP;
  return frame.props.hasGrid && fitsGridMargins ? insetBox(box, GRID_MARGIN_DP) : box;
}

/**
 * Returns the projection of the page and its map units per dp at 1:1. Both follow the ground at
 * `center`, since a unit of Web Mercator or a degree of longitude has no constant length.
 */
function getLocalPlane({centerX, centerY}: Center, projection: MapProjection) {
  const {crs} = projection;
  const nominalScale = getScaleForDenominator(1, projection, PAGE_DP_PER_INCH);
  const ground = getMeasurer(crs).getGroundMetersPerUnit([centerX, centerY]);
  if (!(ground.x > 0 && ground.y > 0)) {
    return {projection, unitScale: nominalScale};
  }
  const aspect = crs.kind === 'geographic' ? ground.x / ground.y : 1;
  return {
    projection: {crs, aspect},
    unitScale: (nominalScale * crs.metersPerUnit * aspect) / ground.x,
  };
}

export function getExtentViewport(
  extent: MapExtent,
  {width, height}: Size,
  mapProjection: MapProjection,
  pixelRatio: number,
): Viewport {
  const {centerX, centerY, denominator} = extent;
  const {projection, unitScale} = getLocalPlane(extent, mapProjection);
  return {centerX, centerY, scale: unitScale * denominator, width, height, projection, pixelRatio};
}

/** Returns the extent of `view`, whose scale is in map units per dp of the page. */
export function createExtent(
  view: MapView,
  projection: MapProjection,
  roundDenominator: (denominator: number) => number,
): MapExtent {
  const denominator = roundDenominator(view.scale / getLocalPlane(view, projection).unitScale);
  return {
    crsId: projection.crs.id,
    centerX: view.centerX,
    centerY: view.centerY,
    denominator: Math.min(DENOMINATOR_RANGE.max, Math.max(DENOMINATOR_RANGE.min, denominator)),
  };
}

/** Rounds up to a customary scale, such as 1:2,500 or 1:10,000. */
export function roundUpToStandardScale(denominator: number): number {
  const magnitude = 10 ** Math.floor(Math.log10(denominator));
  const factor = STANDARD_SCALE_FACTORS.find(value => value * magnitude >= denominator) ?? 10;
  return factor * magnitude;
}

/** Returns the clockwise angle in degrees from the top of the page to true north at `center`. */
export function getNorthAngle({centerX, centerY}: Center, {crs}: MapProjection): number {
  if (crs.kind !== 'projected') {
    return 0;
  }
  const [longitude, latitude] = createTransformer(crs, WGS84).transformPoint(centerX, centerY);
  const toMap = createTransformer(WGS84, crs);
  const [southX, southY] = toMap.transformPoint(longitude, latitude - NORTH_STEP_DEGREES);
  const [northX, northY] = toMap.transformPoint(longitude, latitude + NORTH_STEP_DEGREES);
  return (Math.atan2(northX - southX, northY - southY) * 180) / Math.PI || 0;
}
