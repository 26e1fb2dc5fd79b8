import type {Bounds} from '../../src/model/geometry';
import {getAreaCenter, getAreaWidth, isInsideArea} from '../../src/model/projections/areaOfUse';

export interface SystemSummary {
  name: string;
  datumCode: number;
  isGeographic: boolean;
  area: Bounds;
}

interface Category {
  name: string;
  nameRu: string;
  includes(system: SystemSummary): boolean;
}

function isCenteredIn(...regions: Bounds[]) {
  return ({area}: SystemSummary) =>
    regions.some(region => isInsideArea(getAreaCenter(area), region));
}

/** In the order of the file. A system belongs to the first category that includes it. */
export const CATEGORIES: Category[] = [
  {
    name: 'World',
    nameRu: 'Весь мир',
    includes: ({area, datumCode}) =>
      datumCode === 4326 && getAreaWidth(area) === 360 && area[3] - area[1] > 120,
  },
  {
    name: 'UTM (WGS 84)',
    nameRu: 'UTM (WGS 84)',
    includes: ({name}) => name.startsWith('WGS 84 / UTM'),
  },
  {name: 'GSK-2011', nameRu: 'ГСК-2011', includes: ({datumCode}) => datumCode === 7683},
  {
    name: 'Pulkovo 1942',
    nameRu: 'Пулково 1942 (СК-42, СК-63)',
    includes: ({datumCode}) => datumCode === 4284,
  },
  {
    name: 'Pulkovo 1995',
    nameRu: 'Пулково 1995 (СК-95)',
    includes: ({datumCode}) => datumCode === 4200,
  },
  {
    name: 'Longitude / Latitude',
    nameRu: 'Долгота / широта',
    includes: ({isGeographic}) => isGeographic,
  },
  {
    name: 'Arctic and Antarctic',
    nameRu: 'Арктика и Антарктика',
    includes: isCenteredIn([-180, 75, 180, 90], [-180, -90, 180, -60]),
  },
  {name: 'Europe', nameRu: 'Европа', includes: isCenteredIn([-32, 36, 30, 75], [30, 43, 60, 75])},
  {name: 'Africa', nameRu: 'Африка', includes: isCenteredIn([-26, -60, 34, 36], [34, -60, 64, 13])},
  {name: 'Asia', nameRu: 'Азия', includes: isCenteredIn([30, -10, 141, 75], [141, 24, 180, 75])},
  {
    name: 'North and Central America',
    nameRu: 'Северная и Центральная Америка',
    includes: isCenteredIn([-180, 13, -32, 75], [-120, 7, -78, 13]),
  },
  {name: 'South America', nameRu: 'Южная Америка', includes: isCenteredIn([-110, -60, -26, 13])},
  {name: 'Australia and Oceania', nameRu: 'Австралия и Океания', includes: () => true},
];

const RUSSIAN_PHRASES: [RegExp, string][] = [
  [/^Pulkovo 1942(?= \/ CS63)/, 'Пулково 1942'],
  [/^Pulkovo 1942(?!\()/, 'СК-42 (Пулково 1942)'],
  [/^Pulkovo 1995/, 'СК-95 (Пулково 1995)'],
  [/^Pulkovo/, 'Пулково'],
  [/^GSK-2011/, 'ГСК-2011'],
  [/^PZ-90/, 'ПЗ-90'],
  [/(3-degree Gauss-Kruger|GSK 3GK) zone/, 'Гаусса-Крюгера, 3° зона'],
  [/(3-degree Gauss-Kruger|GSK 3GK) CM/, 'Гаусса-Крюгера, 3°, ОМ'],
  [/Gauss-Kruger zone/, 'Гаусса-Крюгера, зона'],
  [/Gauss-Kruger CM/, 'Гаусса-Крюгера, ОМ'],
  [/(ОМ \d+)E/, '$1° в. д.'],
  [/(ОМ \d+)W/, '$1° з. д.'],
  [/CS63 zone/, 'СК-63, зона'],
  [/Caspian Sea Mercator/, 'Меркатора, Каспийское море'],
  [/Poland zone/, 'Польша, зона'],
];

/** Returns the Russian name of a Pulkovo, GSK-2011 or PZ-90 system. */
export function translateName(name: string): string | undefined {
  return /^(Pulkovo|GSK-2011|PZ-90)/.test(name)
    ? RUSSIAN_PHRASES.reduce((text, [pattern, phrase]) => text.replace(pattern, phrase), name)
    : undefined;
}
