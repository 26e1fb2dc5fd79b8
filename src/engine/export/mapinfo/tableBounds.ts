import type {Bounds} from '../../../model/geometry';
import {MAX_INTEGER_COORDINATE} from '../../formats/tab/mapLayout';
import {parseCoordSys} from '../../projections/mapInfo/parseCoordSys';
import {resolveCrs} from '../../projections/resolveCrs';
import type {ExportJob} from '../ExportJob';

const MILLIMETER = 0.001;
/** The center of new bounds is a multiple of this many grid steps, so that the grid is decimal. */
const CENTER_ROUNDING_STEPS = 1e6;
/** New bounds leave room to draw around the data. */
const MAX_FILLED_SHARE = 0.9;

/** Returns the `Bounds` of the table that the features came from, if they are still in its CRS. */
export function getOriginalBounds({origin, crs, assets}: ExportJob): Bounds | null {
  const coordSys = origin?.metadata.coordSys;
  const isSameCrs = coordSys && resolveCrs({type: 'mapInfo', coordSys}, assets)?.id === crs.id;
  const bounds = isSameCrs ? parseCoordSys(coordSys).bounds : null;
  return bounds && bounds[0] < bounds[2] && bounds[1] < bounds[3] ? bounds : null;
}

export function containsBounds(outer: Bounds, inner: Bounds | null): boolean {
  // A coordinate that was read from the edge of the grid may be rounded to just outside it.
  const margin = (outer[2] - outer[0]) / MAX_INTEGER_COORDINATE;
  return (
    !inner ||
    (inner[0] >= outer[0] - margin &&
      inner[1] >= outer[1] - margin &&
      inner[2] <= outer[2] + margin &&
      inner[3] <= outer[3] + margin)
  );
}

/** Returns bounds around the data whose grid step is a power of ten: a millimeter where that fits. */
export function createGridBounds({summary, crs}: ExportJob): {bounds: Bounds; stepMeters: number} {
  const [minX, minY, maxX, maxY] = summary.bounds ?? [0, 0, 0, 0];
  const halfExtent = Math.max(maxX - minX, maxY - minY) / 2;
  const exponent = Math.max(
    Math.round(Math.log10(MILLIMETER / crs.metersPerUnit)),
    Math.ceil(Math.log10(halfExtent / MAX_FILLED_SHARE / MAX_INTEGER_COORDINATE)),
  );
  const step = Number(`1e${exponent}`);
  const getLimit = (min: number, max: number, sign: number) => {
    const center =
      Math.round((min + max) / 2 / step / CENTER_ROUNDING_STEPS) * CENTER_ROUNDING_STEPS;
    return Number(`${center + sign * MAX_INTEGER_COORDINATE}e${exponent}`);
  };
  return {
    bounds: [
      getLimit(minX, maxX, -1),
      getLimit(minY, maxY, -1),
      getLimit(minX, maxX, 1),
      getLimit(minY, maxY, 1),
    ],
    stepMeters: step * crs.metersPerUnit,
  };
}
