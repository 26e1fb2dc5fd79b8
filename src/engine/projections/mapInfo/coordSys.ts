import type {Bounds} from '../../../model/geometry';
import type {AffineCoefficients} from '../../../model/projections/crs';
import {formatNumber} from '../definition';
import {DATUM_ROWS} from './datumTable';
import {GEOGRAPHIC_TYPE, NON_EARTH_TYPE, type MapInfoUnit} from './tables';

export const THREE_PARAMETER_DATUM_ID = 999;
export const SEVEN_PARAMETER_DATUM_ID = 9999;
export const DATUM_VALUE_COUNT = 8;

export interface MapInfoDatum {
  id: number;
  ellipsoidId: number;
  /** Shift, rotations, scale and prime meridian, as in `DATUM_ROWS`. */
  values: number[];
  geographicEpsg: number | null;
}

/** A MapInfo coordinate system in MapInfo's own terms. */
export interface CoordSys {
  projectionType: number;
  datum: MapInfoDatum;
  unit: MapInfoUnit;
  parameters: number[];
  affine: {unit: MapInfoUnit; coefficients: AffineCoefficients} | null;
  bounds: Bounds | null;
}

export function padDatumValues(values: number[]): number[] {
  return Array.from({length: DATUM_VALUE_COUNT}, (_, index) => values[index] ?? 0);
}

export const DATUMS: MapInfoDatum[] = DATUM_ROWS.map(
  ([id, geographicEpsg, ellipsoidId, ...values]) => ({
    id,
    geographicEpsg,
    ellipsoidId,
    values: padDatumValues(values),
  }),
);

/** Formats the clause of a MIF file or of a raster TAB. */
export function formatCoordSys({
  projectionType,
  datum,
  unit,
  parameters,
  affine,
  bounds,
}: CoordSys): string {
  const affineClause =
    affine && `Affine Units "${affine.unit.name}", ${affine.coefficients.join(', ')}`;
  const boundsClause = bounds && `Bounds (${bounds[0]}, ${bounds[1]}) (${bounds[2]}, ${bounds[3]})`;
  if (projectionType === NON_EARTH_TYPE) {
    return ['CoordSys NonEarth', affineClause, `Units "${unit.name}"`, boundsClause]
      .filter(Boolean)
      .join(' ');
  }
  const items = [projectionType, ...listDatumNumbers(datum)].map(formatNumber);
  if (projectionType !== GEOGRAPHIC_TYPE) {
    items.push(`"${unit.name}"`, ...parameters.map(formatNumber));
  }
  return ['CoordSys Earth Projection', items.join(', '), affineClause, boundsClause]
    .filter(Boolean)
    .join(' ');
}

function listDatumNumbers({id, ellipsoidId, values}: MapInfoDatum): number[] {
  if (id === THREE_PARAMETER_DATUM_ID) {
    return [id, ellipsoidId, ...values.slice(0, 3)];
  }
  return id === SEVEN_PARAMETER_DATUM_ID ? [id, ellipsoidId, ...values] : [id];
}
