/** From "Elements of a Coordinate System" in the MapInfo Pro manual. */

import type {ParameterName} from '../definition';

/** Semi-major axis and inverse flattening; the index is the ellipsoid number. */
export const ELLIPSOIDS: [number, number][] = [
  [6378137, 298.257222101], // 0: GRS 80
  [6378135, 298.26], // 1: WGS 72
  [6378160, 298.25], // 2: Australian
  [6378245, 298.3], // 3: Krassovsky
  [6378388, 297], // 4: International 1924
  [6378388, 297], // 5: Hayford
  [6378249.145, 293.465], // 6: Clarke 1880
  [6378206.4, 294.9786982], // 7: Clarke 1866
  [6378450.04748448, 294.9786982], // 8: Clarke 1866 (modified for Michigan)
  [6377563.396, 299.3249646], // 9: Airy 1830
  [6377397.155, 299.1528128], // 10: Bessel 1841
  [6377276.345, 300.8017], // 11: Everest (India 1830)
  [6370997, 0], // 12: Sphere
  [6377340.189, 299.3249646], // 13: Airy 1830 (modified for Ireland 1965)
  [6377483.865, 299.1528128], // 14: Bessel 1841 (modified for Schwarzeck)
  [6378249.145326, 293.4663076], // 15: Clarke 1880 (modified for Arc 1950)
  [6378249.2, 293.46598], // 16: Clarke 1880 (modified for Merchich)
  [6377304.063, 300.8017], // 17: Everest (W. Malaysia and Singapore 1948)
  [6378166, 298.3], // 18: Fischer 1960
  [6378155, 298.3], // 19: Fischer 1960 (modified for South Asia)
  [6378150, 298.3], // 20: Fischer 1968
  [6378160, 298.247167427], // 21: GRS 67
  [6378200, 298.3], // 22: Helmert 1906
  [6378270, 297], // 23: Hough
  [6378160, 298.25], // 24: South American
  [6378300.583, 296], // 25: War Office
  [6378165, 298.3], // 26: WGS 60
  [6378145, 298.25], // 27: WGS 66
  [6378137, 298.257223563], // 28: WGS 84
  [6378137.01, 298.257223563], // 29: WGS 84 (MapInfo datum 0)
  [6378249.2, 293.4660213], // 30: Clarke 1880 (modified for IGN)
  [6378140, 298.257222], // 31: IAG 75
  [6378137, 298.257], // 32: MERIT 83
  [6378157.5, 298.25], // 33: New International 1967
  [6376896, 302.78], // 34: Walbeck
  [6377492.0176, 299.15281], // 35: Bessel 1841 (modified for NGO 1948)
  [6378293.639, 294.26068], // 36: Clarke 1858
  [6378249.136, 293.46631], // 37: Clarke 1880 (modified for Jamaica)
  [6378300.79, 293.46623], // 38: Clarke 1880 (modified for Palestine)
  [6377298.556, 300.8017], // 39: Everest (Brunei and East Malaysia)
  [6377301.243, 300.80174], // 40: Everest (India 1956)
  [6378160, 298.247], // 41: Indonesian
  [6378145, 298.25], // 42: NWL 9D
  [6378135, 298.26], // 43: NWL 10D
  [6378136.2, 298.25722], // 44: OSU86F
  [6378136.3, 298.25722], // 45: OSU91A
  [6376523, 308.64], // 46: Plessis 1817
  [6378297, 294.73], // 47: Struve 1860
  [6377295.664, 300.8017], // 48: Everest (West Malaysia 1969)
  [6377542.178, 299.325], // 49: Irish (WOFO)
  [6377309.613, 300.8017], // 50: Everest (Pakistan)
  [6378135, 298.257], // 51: ATS77 (Average Terrestrial System 1977)
  [6378136, 298.257839303], // 52: PZ90
  [6378140, 298.257], // 53: Xian 1980
  [6378137.01, 298.257223563], // 54: WGS 84 (MapInfo datum 157)
  [6371000, 0], // 55: NOAA sphere
  [6378136.5, 298.2564151], // 56: GSK2011
  [6378136, 298.25784], // 57: PZ90.11
];

export interface MapInfoUnit {
  id: number;
  name: string;
  meters: number;
}

export const METER_UNIT: MapInfoUnit = {id: 7, name: 'm', meters: 1};
export const DEGREE_UNIT: MapInfoUnit = {id: 13, name: 'degree', meters: 1};

export const UNITS: MapInfoUnit[] = [
  METER_UNIT,
  {id: 0, name: 'mi', meters: 1609.344},
  {id: 1, name: 'km', meters: 1000},
  {id: 2, name: 'in', meters: 0.0254},
  {id: 3, name: 'ft', meters: 0.3048},
  {id: 4, name: 'yd', meters: 0.9144},
  {id: 5, name: 'mm', meters: 0.001},
  {id: 6, name: 'cm', meters: 0.01},
  {id: 8, name: 'survey ft', meters: 1200 / 3937},
  {id: 8, name: 'survey foot', meters: 1200 / 3937},
  {id: 9, name: 'nmi', meters: 1852},
  {id: 30, name: 'li', meters: 792 / 3937},
  {id: 31, name: 'ch', meters: 79200 / 3937},
  {id: 32, name: 'rd', meters: 19800 / 3937},
  DEGREE_UNIT,
];

export const NON_EARTH_TYPE = 0;
export const GEOGRAPHIC_TYPE = 1;
export const BELGIAN_LAMBERT_TYPE = 19;

export interface MapInfoProjection {
  type: number;
  method: string;
  /** In MapInfo's order. Null stands for a parameter that does not affect coordinates. */
  parameters: (ParameterName | null)[];
  flags?: string[];
}

const ORIGIN: ParameterName[] = ['lon_0', 'lat_0', 'x_0', 'y_0'];
const SCALED_ORIGIN: ParameterName[] = ['lon_0', 'lat_0', 'k', 'x_0', 'y_0'];
const CONIC: ParameterName[] = ['lon_0', 'lat_0', 'lat_1', 'lat_2', 'x_0', 'y_0'];
const AZIMUTHAL: (ParameterName | null)[] = ['lon_0', 'lat_0', null];

/** The writer takes the first entry that can express a definition. */
export const PROJECTIONS: MapInfoProjection[] = [
  {type: GEOGRAPHIC_TYPE, method: 'longlat', parameters: []},
  {type: 2, method: 'cea', parameters: ['lon_0', 'lat_ts']},
  {type: 3, method: 'lcc', parameters: CONIC},
  {type: 6, method: 'eqdc', parameters: CONIC},
  {
    type: 7,
    method: 'omerc',
    parameters: ['lonc', 'lat_0', 'alpha', 'k', 'x_0', 'y_0'],
    flags: ['no_uoff'],
  },
  {type: 8, method: 'tmerc', parameters: SCALED_ORIGIN},
  {type: 9, method: 'aea', parameters: CONIC},
  {type: 10, method: 'merc', parameters: ['lon_0']},
  {type: 11, method: 'mill', parameters: ['lon_0'], flags: ['R_A']},
  {type: 12, method: 'robin', parameters: ['lon_0']},
  {type: 13, method: 'moll', parameters: ['lon_0']},
  {type: 15, method: 'eck6', parameters: ['lon_0']},
  {type: 16, method: 'sinu', parameters: ['lon_0']},
  {type: 18, method: 'nzmg', parameters: ORIGIN},
  {type: 20, method: 'stere', parameters: SCALED_ORIGIN},
  {type: 25, method: 'somerc', parameters: ORIGIN},
  {type: 26, method: 'merc', parameters: ['lon_0', 'lat_ts']},
  {type: 27, method: 'poly', parameters: ORIGIN},
  {type: 28, method: 'aeqd', parameters: AZIMUTHAL},
  {type: 29, method: 'laea', parameters: AZIMUTHAL},
  {type: 30, method: 'cass', parameters: ORIGIN},
  {type: 31, method: 'sterea', parameters: SCALED_ORIGIN},
  {type: 33, method: 'eqc', parameters: ['lon_0', 'lat_ts', 'x_0', 'y_0']},
  {type: 4, method: 'laea', parameters: AZIMUTHAL},
  {type: 5, method: 'aeqd', parameters: AZIMUTHAL},
  {type: BELGIAN_LAMBERT_TYPE, method: 'lcc', parameters: CONIC},
  // Types 21 to 24 are the Danish and Finnish variants, read without their local corrections.
  ...[21, 22, 23, 24, 34].map(type => ({type, method: 'tmerc', parameters: SCALED_ORIGIN})),
  {type: 32, method: 'krovak', parameters: ['lon_0', 'lat_0', null, 'alpha', 'x_0', 'y_0']},
];
