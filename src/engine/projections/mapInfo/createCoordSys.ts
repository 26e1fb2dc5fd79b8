import type {Crs} from '../../../model/projections/crs';
import {RADIANS_PER_DEGREE} from '../../../model/units';
import {isSameDatumDefinition, isSameProjection, isSameUnit} from '../compareDefinitions';
import {GEOGRAPHIC, negateRotations, NON_EARTH, WEB_MERCATOR_FLAG, ZERO_SHIFT} from '../definition';
import type {CrsDefinition, EllipsoidDefinition} from '../definition';
import {getDefinition} from '../getDefinition';
import {DATUMS, SEVEN_PARAMETER_DATUM_ID, THREE_PARAMETER_DATUM_ID} from './coordSys';
import type {CoordSys, MapInfoDatum} from './coordSys';
import {parseCoordSys} from './parseCoordSys';
import {readCoordSys, readDatum, WEB_MERCATOR_DATUM_ID} from './readCoordSys';
import {DEGREE_UNIT, ELLIPSOIDS, NON_EARTH_TYPE, PROJECTIONS, UNITS} from './tables';

const BISECTION_STEPS = 60;

/** Returns `crs` in MapInfo's terms, without bounds, or null when MapInfo cannot express it. */
export function createCoordSys(crs: Crs): CoordSys | null {
  if (crs.coordSys) {
    return parseCoordSys(crs.coordSys);
  }
  const definition = convertToTwoParallels(getDefinition(crs));
  const unit =
    definition.method === GEOGRAPHIC
      ? DEGREE_UNIT
      : UNITS.find(({meters}) => isSameUnit(meters, definition.metersPerUnit));
  const datum = findDatum(crs, definition);
  if (!unit || !datum) {
    return null;
  }
  const base = {datum, unit, affine: null, bounds: null};
  if (definition.method === NON_EARTH) {
    return {...base, projectionType: NON_EARTH_TYPE, parameters: []};
  }
  const candidates = PROJECTIONS.filter(({method}) => method === definition.method).map(
    ({type, parameters}): CoordSys => ({
      ...base,
      projectionType: type,
      parameters: parameters.map(name => {
        // The only unnamed parameters are an azimuthal range and Krovak's pseudo standard parallel.
        const unnamedValue = definition.method === 'krovak' ? 78.5 : 90;
        const value = name ? definition.parameters[name] ?? 0 : unnamedValue;
        return name === 'x_0' || name === 'y_0' ? value / unit.meters : value;
      }),
    }),
  );
  return (
    candidates.find(candidate =>
      isSameProjection(readCoordSys(candidate).definition, definition),
    ) ?? null
  );
}

function findDatum(crs: Crs, definition: CrsDefinition): MapInfoDatum | undefined {
  if (definition.flags.includes(WEB_MERCATOR_FLAG)) {
    return DATUMS.find(({id}) => id === WEB_MERCATOR_DATUM_ID);
  }
  const numbered = DATUMS.filter(
    datum =>
      datum.geographicEpsg === crs.datum?.code &&
      isSimilarEllipsoid(datum.ellipsoidId, definition.ellipsoid),
  );
  const exact = numbered.find(datum => isSameDatumDefinition(readDatum(datum), definition));
  if (exact || (numbered.length > 0 && crs.id === `EPSG:${crs.epsg}`)) {
    return exact ?? numbered[0];
  }
  const ellipsoidId = ELLIPSOIDS.map((_, id) => id)
    .filter(id => isSimilarEllipsoid(id, definition.ellipsoid))
    .sort(
      (first, second) =>
        getFlatteningError(first, definition.ellipsoid) -
        getFlatteningError(second, definition.ellipsoid),
    )
    .at(0);
  if (ellipsoidId === undefined) {
    return undefined;
  }
  const values = [...negateRotations(definition.shift ?? ZERO_SHIFT), definition.primeMeridian];
  const isTranslation = values.slice(3).every(value => value === 0);
  const id = isTranslation ? THREE_PARAMETER_DATUM_ID : SEVEN_PARAMETER_DATUM_ID;
  return {id, ellipsoidId, values, geographicEpsg: null};
}

function getFlatteningError(id: number, {inverseFlattening}: EllipsoidDefinition): number {
  return Math.abs(ELLIPSOIDS[id][1] - inverseFlattening);
}

/** MapInfo's table rounds some ellipsoids, by less than a centimeter on the ground. */
function isSimilarEllipsoid(id: number, ellipsoid: EllipsoidDefinition): boolean {
  return (
    Math.abs(ELLIPSOIDS[id][0] - ellipsoid.semiMajorAxis) < 0.005 &&
    getFlatteningError(id, ellipsoid) < 1e-4
  );
}

/** MapInfo's Lambert projection has no scale factor, so it takes the two parallels of true scale. */
function convertToTwoParallels(definition: CrsDefinition): CrsDefinition {
  const {lat_1: parallel = 0, lat_2: secondParallel, k: scaleFactor = 1} = definition.parameters;
  if (definition.method !== 'lcc' || scaleFactor >= 1 || parallel !== secondParallel) {
    return definition;
  }
  const flattening =
    definition.ellipsoid.inverseFlattening && 1 / definition.ellipsoid.inverseFlattening;
  const eccentricity = Math.sqrt(flattening * (2 - flattening));
  const coneConstant = Math.sin(parallel * RADIANS_PER_DEGREE);
  // The scale is proportional to t^n / m: Snyder, "Map Projections: A Working Manual", 15-4.
  const getRelativeScale = (latitude: number) => {
    const angle = latitude * RADIANS_PER_DEGREE;
    const eSin = eccentricity * Math.sin(angle);
    const t = Math.tan(Math.PI / 4 - angle / 2) / ((1 - eSin) / (1 + eSin)) ** (eccentricity / 2);
    return (t ** coneConstant * Math.sqrt(1 - eSin * eSin)) / Math.cos(angle);
  };
  const findTrueScale = (pole: number) => {
    let [inner, outer] = [parallel, pole];
    for (let step = 0; step < BISECTION_STEPS; step++) {
      const middle = (inner + outer) / 2;
      const isReduced = scaleFactor * getRelativeScale(middle) < getRelativeScale(parallel);
      [inner, outer] = isReduced ? [middle, outer] : [inner, middle];
    }
    return inner;
  };
  return {
    ...definition,
    parameters: {
      ...definition.parameters,
      lat_1: findTrueScale(-90),
      lat_2: findTrueScale(90),
      k: 1,
    },
  };
}
