import {formatNumber, getLanguage, i18n} from '../../i18n';
import type {MeasureMethod} from '../../model/measure/surface';
import type {Crs} from '../../model/projections/crs';
import {getShortCrsName} from '../../model/projections/displayName';
import {METERS_PER_KILOMETER} from '../../model/units';
import type {Settings} from '../../stores/shell/settingsStore';

const SQUARE_METERS_PER_HECTARE = 10_000;

type UnitName = 'm' | 'km' | 'squareM' | 'squareKm' | 'hectares';

function formatQuantity(unit: UnitName, value: number, maximumFractionDigits: number): string {
  return i18n.t(`units.${unit}`, {
    ns: 'editing',
    value: formatNumber(value, {maximumFractionDigits}),
  });
}

export function formatLength(meters: number, units: Settings['units']): string {
  return units === 'km'
    ? formatQuantity('km', meters / METERS_PER_KILOMETER, 3)
    : formatQuantity('m', meters, 2);
}

export function formatArea(squareMeters: number, units: Settings['units']): string {
  return units === 'km'
    ? formatQuantity(
        'squareKm',
        squareMeters / METERS_PER_KILOMETER ** 2,
        squareMeters < 1e6 ? 6 : 3,
      )
    : formatQuantity('squareM', squareMeters, squareMeters < 1000 ? 1 : 0);
}

export function formatHectares(squareMeters: number): string {
  return formatQuantity('hectares', squareMeters / SQUARE_METERS_PER_HECTARE, 4);
}

export function describeMethod(method: MeasureMethod, crs: Crs): string {
  return i18n.t(`measures.${method}`, {
    ns: 'editing',
    projection: getShortCrsName(crs, getLanguage()),
  });
}
