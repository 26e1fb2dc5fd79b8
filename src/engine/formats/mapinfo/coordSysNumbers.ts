export const PROJECTION = {nonEarth: 0, longitudeLatitude: 1};
export const CUSTOM_DATUM = {threeParameters: 999, sevenParameters: 9999};

export const UNIT_NAMES: Record<number, string> = {
  0: 'mi',
  1: 'km',
  2: 'in',
  3: 'ft',
  4: 'yd',
  5: 'mm',
  6: 'cm',
  7: 'm',
  8: 'survey ft',
  9: 'nmi',
  13: 'degree',
  30: 'li',
  31: 'ch',
  32: 'rd',
};

/** Projection numbers by how many parameters follow the unit. Any other projection takes six. */
const PROJECTIONS_BY_PARAMETER_COUNT = [
  [PROJECTION.nonEarth, PROJECTION.longitudeLatitude],
  [10, 11, 12, 13, 14, 15, 16, 17],
  [2, 26],
  [4, 5, 28, 29],
  [18, 25, 27, 30, 33],
  [8, 20, 21, 22, 23, 24, 31, 34],
];

export function getParameterCount(projection: number): number {
  const count = PROJECTIONS_BY_PARAMETER_COUNT.findIndex(numbers => numbers.includes(projection));
  return count < 0 ? PROJECTIONS_BY_PARAMETER_COUNT.length : count;
}
