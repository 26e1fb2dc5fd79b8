/** Measures in metres and square metres, and their MapInfo forms with a unit. */
import {AppError} from '../../../model/errors/AppError';
import {mergeBounds} from '../../../model/geometry';
import {getGeometryBounds} from '../../../model/geometryParts';
import {getMeasurer} from '../../../model/measure/measurer';
import type {MeasureMethod} from '../../../model/measure/surface';
import type {Crs} from '../../../model/projections/crs';
import type {SqlFunctionName} from '../../../model/sql/functions';
import {computeCentroid, measureGeometryDistance} from '../../geometry';
import {UNKNOWN_CRS} from '../geometryValue';
import {alignShapes} from '../Shape';
import {defineFunction, type CallArguments} from './arguments';
import type {FunctionDefinition} from './callbacks';

const METERS_BY_UNIT = new Map([
  ['m', 1],
  ['km', 1000],
  ['cm', 0.01],
  ['mm', 0.001],
  ['mi', 1609.344],
  ['nmi', 1852],
  ['yd', 0.9144],
  ['ft', 0.3048],
  ['survey ft', 1200 / 3937],
  ['in', 0.0254],
]);
const SQUARE_METERS_BY_UNIT = new Map([
  ...[...METERS_BY_UNIT].map(([unit, meters]) => [`sq ${unit}`, meters ** 2] as const),
  ['hectare', 10_000],
  ['acre', 4046.8564224],
]);

type Quantity = 'measureArea' | 'measureLength' | 'measurePerimeter';

function getUnitSize(call: CallArguments, quantity: Quantity): number {
  const sizes = quantity === 'measureArea' ? SQUARE_METERS_BY_UNIT : METERS_BY_UNIT;
  const unit = call.has(1) ? call.getText(1) : null;
  const size = unit === null ? 1 : sizes.get(unit.trim().toLowerCase());
  if (size === undefined) {
    throw new AppError('sqlUnknownUnit', `Unknown unit ${unit}`, {
      unit: unit ?? '',
      units: [...sizes.keys()],
    });
  }
  return size;
}

/** Returns a system that is always measured in the plane, in the units of `crs`. */
function getPlaneCrs({metersPerUnit}: Crs): Crs {
  return {...UNKNOWN_CRS, id: `plane:${metersPerUnit}`, metersPerUnit};
}

/** @param usedMethods Receives each method by which a result is measured. */
export function createMeasureFunctions(usedMethods: Set<MeasureMethod>): FunctionDefinition[] {
  function measureQuantity(
    call: CallArguments,
    quantity: Quantity,
    getCrs = (crs: Crs) => crs,
  ): number {
    const {geometry, crs} = call.getShape(0);
    const {value, method} = getMeasurer(getCrs(crs))[quantity](geometry);
    usedMethods.add(method);
    return value / getUnitSize(call, quantity);
  }
  const defineMeasure = (name: SqlFunctionName, argumentCounts: number[], quantity: Quantity) =>
    defineFunction(name, argumentCounts, call => measureQuantity(call, quantity));
  const defineOrdinate = (name: SqlFunctionName, axis: 0 | 1) =>
    defineFunction(name, [1], call => {
      const {geometry} = call.getShape(0);
      const isSinglePoint = geometry.type === 'MultiPoint' && geometry.coordinates.length === 1;
      const position = isSinglePoint ? geometry.coordinates[0] : null;
      return (geometry.type === 'Point' ? geometry.coordinates : position)?.[axis] ?? null;
    });
  const defineCentroidOrdinate = (name: SqlFunctionName, axis: 0 | 1) =>
    defineFunction(
      name,
      [1],
      call => computeCentroid(call.getShape(0).geometry)?.coordinates[axis] ?? null,
    );

  return [
    defineMeasure('ST_Area', [1], 'measureArea'),
    defineMeasure('ST_Length', [1], 'measureLength'),
    defineMeasure('ST_Perimeter', [1], 'measurePerimeter'),
    defineMeasure('Area', [1, 2], 'measureArea'),
    defineMeasure('ObjectLen', [1, 2], 'measureLength'),
    defineMeasure('Perimeter', [1, 2], 'measurePerimeter'),
    defineFunction('CartesianArea', [1, 2], call =>
      call.getShape(0).crs.kind === 'geographic'
        ? null
        : measureQuantity(call, 'measureArea', getPlaneCrs),
    ),
    defineFunction('ST_Distance', [2], call => {
      const [first, second] = alignShapes(call.getShape(0), call.getShape(1));
      const bounds = mergeBounds(
        getGeometryBounds(first.geometry),
        getGeometryBounds(second.geometry),
      );
      if (bounds) {
        usedMethods.add(getMeasurer(first.crs).getMethod(bounds));
      }
      return measureGeometryDistance(first.geometry, second.geometry, first.crs);
    }),
    defineOrdinate('ST_X', 0),
    defineOrdinate('ST_Y', 1),
    defineCentroidOrdinate('CentroidX', 0),
    defineCentroidOrdinate('CentroidY', 1),
  ];
}
