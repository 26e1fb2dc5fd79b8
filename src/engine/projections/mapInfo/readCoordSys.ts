import {
  completeParameters,
  createNonEarthDefinition,
  createWebMercatorDefinition,
  negateRotations,
  WGS84_DATUM,
} from '../definition';
import type {DatumDefinition, ParsedCrs, ProjectionParameters} from '../definition';
import {DATUMS, formatCoordSys, THREE_PARAMETER_DATUM_ID} from './coordSys';
import type {CoordSys, MapInfoDatum} from './coordSys';
import {BELGIAN_LAMBERT_TYPE, ELLIPSOIDS, PROJECTIONS, type MapInfoProjection} from './tables';

export const WEB_MERCATOR_DATUM_ID = 157;
const UNSPECIFIED_DATUM_ID = 0;
const KRASSOVSKY_ELLIPSOID_ID = 3;
const WGS84_ELLIPSOID_IDS = [28, 29, 54];

/**
 * MapInfo's shifts for Pulkovo 1942 and 1995 are up to 7 m from the ones in the projections file.
 * They are dropped in favor of those, so that TAB and SHP layers overlay on a map of any datum.
 */
const PULKOVO_CODES = [4284, 4200];

/** The Belgian variant rotates the grid by 29.2985"; this is the equivalent change of meridian. */
const BELGIAN_MERIDIAN_OFFSET = 29.2985 / 3600 / 0.7716421928;
const KROVAK_SCALE_FACTOR = 0.9999;

/** Converts a MapInfo coordinate system to the common form. */
export function readCoordSys(coordSys: CoordSys): ParsedCrs {
  const datum = findNumberedDatum(coordSys.datum);
  const clause = formatCoordSys({...coordSys, datum, bounds: null});
  const projection = PROJECTIONS.find(({type}) => type === coordSys.projectionType);
  if (!projection) {
    return {coordSys: clause, definition: createNonEarthDefinition(coordSys.unit.meters)};
  }
  const {method, flags = []} = projection;
  const parameters = readParameters(coordSys, projection);
  const units = {
    metersPerUnit: (coordSys.affine ?? coordSys).unit.meters,
    affine: coordSys.affine?.coefficients,
  };
  return {
    coordSys: clause,
    datumCode: datum.geographicEpsg ?? undefined,
    definition:
      datum.id === WEB_MERCATOR_DATUM_ID && method === 'merc'
        ? {...createWebMercatorDefinition(parameters), ...units}
        : {...readDatum(datum), method, flags, parameters, ...units},
  };
}

function readParameters(coordSys: CoordSys, projection: MapInfoProjection): ProjectionParameters {
  const parameters: ProjectionParameters = {};
  projection.parameters.forEach((name, index) => {
    if (name) {
      const isLength = name === 'x_0' || name === 'y_0';
      parameters[name] = coordSys.parameters[index] * (isLength ? coordSys.unit.meters : 1);
    }
  });
  if (projection.type === BELGIAN_LAMBERT_TYPE) {
    parameters.lon_0 = (parameters.lon_0 ?? 0) + BELGIAN_MERIDIAN_OFFSET;
  }
  if (projection.method === 'krovak') {
    parameters.k = KROVAK_SCALE_FACTOR;
  }
  return completeParameters(projection.method, parameters);
}

/** Old `.map` headers store a numbered datum by its values alone. */
function findNumberedDatum(datum: MapInfoDatum): MapInfoDatum {
  // Many datums have no shift, so only an ellipsoid of WGS 84 identifies one of them.
  const isAmbiguous =
    datum.values.every(value => value === 0) && !WGS84_ELLIPSOID_IDS.includes(datum.ellipsoidId);
  if (DATUMS.includes(datum) || isAmbiguous) {
    return datum;
  }
  // The oldest headers have no rotations or scale.
  const comparedValues =
    datum.id === THREE_PARAMETER_DATUM_ID ? datum.values.slice(0, 3) : datum.values;
  const matches = DATUMS.filter(
    candidate =>
      candidate.ellipsoidId === datum.ellipsoidId &&
      comparedValues.every((value, index) => Math.abs(value - candidate.values[index]) < 1e-9),
  );
  return matches.find(match => Math.abs(match.values[7] - datum.values[7]) < 1e-9) ?? datum;
}

export function readDatum({
  id,
  ellipsoidId,
  values,
  geographicEpsg,
}: MapInfoDatum): DatumDefinition {
  if (id === WEB_MERCATOR_DATUM_ID) {
    return WGS84_DATUM;
  }
  const isPulkovo = PULKOVO_CODES.includes(geographicEpsg ?? 0);
  const [semiMajorAxis, inverseFlattening] =
    ELLIPSOIDS[isPulkovo ? KRASSOVSKY_ELLIPSOID_ID : ellipsoidId];
  return {
    ellipsoid: {semiMajorAxis, inverseFlattening},
    shift: isPulkovo || id === UNSPECIFIED_DATUM_ID ? null : negateRotations(values.slice(0, 7)),
    primeMeridian: values[7],
  };
}
