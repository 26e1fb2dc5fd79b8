import type {DatumShift} from '../../src/engine/projections/definition';
import type {Bounds} from '../../src/model/geometry';
import {getAreaCenter, getAreaWidth, isInsideArea} from '../../src/model/projections/areaOfUse';
import type {PublishedShift} from './epsgDatabase';

/** The customary EPSG transformation of a datum that has many, by geographic system. */
const PREFERRED_SHIFTS = new Map([
  [4284, 5044],
  [4200, 5043],
  [4267, 1173],
  [4269, 1188],
  [4283, 1150],
  [4230, 1133],
  [4277, 1314],
  [4314, 1777],
  [4156, 1623],
]);

/** These datums have one shift in every zone, so that their layers overlay on any map. */
const UNIFORM_DATUM_CODES = [4284, 4200, 4269];

function getSize(area: Bounds): number {
  return getAreaWidth(area) * (area[3] - area[1]);
}

/** Selects the shift with the widest area, then the best accuracy, of those that cover `area`. */
export function selectShift(
  datumCode: number,
  area: Bounds | null,
  shifts: PublishedShift[],
): DatumShift | null {
  const isPreferred = (shift: PublishedShift) => shift.code === PREFERRED_SHIFTS.get(datumCode);
  const ranked = [...shifts].sort(
    (first, second) =>
      Number(isPreferred(second)) - Number(isPreferred(first)) ||
      getSize(second.area) - getSize(first.area) ||
      first.accuracy - second.accuracy ||
      second.code - first.code,
  );
  const covering =
    area && !UNIFORM_DATUM_CODES.includes(datumCode)
      ? ranked.find(shift => isInsideArea(getAreaCenter(area), shift.area))
      : undefined;
  return (covering ?? ranked[0])?.shift ?? null;
}
