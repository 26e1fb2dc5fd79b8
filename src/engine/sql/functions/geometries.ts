/** Predicates, constructions and conversions. The geometry kernel does the work. */
import {AppError} from '../../../model/errors/AppError';
import type {Geometry} from '../../../model/geometry';
import {getGeometryBounds} from '../../../model/geometryParts';
import {
  DEFAULT_BUFFER_SEGMENTS,
  MAX_BUFFER_DISTANCE_METERS,
  MAX_BUFFER_SEGMENTS,
  MIN_BUFFER_SEGMENTS,
} from '../../../model/limits';
import {getMeasurer} from '../../../model/measure/measurer';
import type {Crs} from '../../../model/projections/crs';
import type {SqlFunctionName} from '../../../model/sql/functions';
import * as kernel from '../../geometry';
import {removeMeasures} from '../../geometry/removeMeasures';
import type {AssetReader} from '../../projections/catalog';
import {resolveCrs} from '../../projections/resolveCrs';
import {encodeGeometryValueView, UNKNOWN_CRS} from '../geometryValue';
import {overlayShapes} from '../overlayShapes';
import {areShapesWithinDistance, getCommonCrs, Shape, testShapes, transformPair} from '../Shape';
import {CallArguments, defineFunction} from './arguments';
import type {Accumulator, FunctionDefinition} from './callbacks';

function encodeResult(geometry: Geometry | null, crs: Crs): Uint8Array | null {
  return geometry && encodeGeometryValueView(geometry, crs);
}

function definePredicate(name: SqlFunctionName, predicate: kernel.SpatialPredicate) {
  return defineFunction(name, [2], call =>
    testShapes(predicate, call.getShape(0), call.getShape(1)),
  );
}

function defineConstruction(name: SqlFunctionName, build: (geometry: Geometry) => Geometry | null) {
  return defineFunction(name, [1], call => {
    const {geometry, crs} = call.getShape(0);
    return encodeResult(build(geometry), crs);
  });
}

/** The result is in the CRS of the first argument. */
function defineOverlay(
  name: SqlFunctionName,
  overlay: (first: Shape, second: Shape) => Geometry | null,
) {
  return defineFunction(name, [2], call => {
    const [first, second] = [call.getShape(0), call.getShape(1)];
    const commonCrs = getCommonCrs(first, second);
    const resultCrs = first.crs === UNKNOWN_CRS ? commonCrs : first.crs;
    const result = overlay(...transformPair(first, second, commonCrs));
    return encodeResult(
      result && new Shape(result, commonCrs).transform(resultCrs).geometry,
      resultCrs,
    );
  });
}

/** The result is in the first known CRS. */
function createUnionAccumulator(): Accumulator {
  const builder = new kernel.UnionBuilder();
  let crs = UNKNOWN_CRS;
  return {
    add(values) {
      if (values[0] !== null) {
        const shape = new CallArguments('ST_Union', values).getShape(0);
        crs = crs === UNKNOWN_CRS ? shape.crs : crs;
        const {valid} = shape.transform(crs);
        if (valid) {
          builder.add(valid.geometry);
        }
      }
    },
    getResult: () => encodeResult(builder.build(), crs),
  };
}

function bufferShape(call: CallArguments): Uint8Array | null {
  const {geometry, crs} = call.getShape(0);
  const meters = call.getNumber(1, -MAX_BUFFER_DISTANCE_METERS, MAX_BUFFER_DISTANCE_METERS);
  const segmentCount = call.has(2)
    ? Math.round(call.getNumber(2, MIN_BUFFER_SEGMENTS, MAX_BUFFER_SEGMENTS))
    : DEFAULT_BUFFER_SEGMENTS;
  return encodeResult(kernel.bufferGeometry(geometry, crs, meters, segmentCount), crs);
}

function simplifyShape(call: CallArguments): Uint8Array | null {
  const {geometry, crs} = call.getShape(0);
  const corner = getGeometryBounds(geometry)?.slice(0, 2) ?? [0, 0];
  const tolerance = call.getNumber(1, 0) / getMeasurer(crs).getGroundMetersPerUnit(corner).y;
  return encodeResult(kernel.simplifyGeometry(geometry, tolerance), crs);
}

export function createGeometryFunctions(assets: AssetReader): FunctionDefinition[] {
  const systemsByCode = new Map([[0, UNKNOWN_CRS]]);
  function getCrs(call: CallArguments, index: number): Crs {
    const code = call.has(index) ? call.getNumber(index) : 0;
    const crs = systemsByCode.get(code) ?? resolveCrs({type: 'epsg', code}, assets);
    if (!crs) {
      throw new AppError('sqlUnknownEpsg', `Unknown EPSG code ${code}`, {code: String(code)});
    }
    systemsByCode.set(code, crs);
    return crs;
  }

  return [
    definePredicate('ST_Intersects', 'intersects'),
    definePredicate('ST_Contains', 'contains'),
    definePredicate('ST_Within', 'within'),
    definePredicate('ST_Touches', 'touches'),
    definePredicate('ST_Crosses', 'crosses'),
    definePredicate('ST_Overlaps', 'overlaps'),
    definePredicate('ST_Disjoint', 'disjoint'),
    definePredicate('ST_Equals', 'equals'),
    defineFunction('ST_DWithin', [3], call =>
      areShapesWithinDistance(call.getShape(0), call.getShape(1), call.getNumber(2)),
    ),
    defineFunction(
      'ST_IsValid',
      [1],
      call => !kernel.findValidityProblem(call.getShape(0).geometry),
    ),

    defineConstruction('ST_Centroid', kernel.computeCentroid),
    defineConstruction('ST_PointOnSurface', kernel.computePointOnSurface),
    defineConstruction('ST_Envelope', kernel.computeEnvelope),
    defineConstruction('ST_ConvexHull', kernel.computeConvexHull),
    defineConstruction('ST_MakeValid', kernel.makeValid),
    defineFunction('ST_Buffer', [2, 3], bufferShape),
    defineFunction('ST_Simplify', [2], simplifyShape),
    defineOverlay('ST_Intersection', (first, second) =>
      overlayShapes('intersection', first, second),
    ),
    defineOverlay('ST_Difference', (first, second) => overlayShapes('difference', first, second)),
    defineOverlay('ST_Union', (first, second) =>
      kernel.computeUnion([first.geometry, second.geometry]),
    ),
    {name: 'ST_Union', argumentCounts: [1], createAccumulator: createUnionAccumulator},

    defineFunction('MakePoint', [2, 3], call =>
      encodeResult(
        {type: 'Point', coordinates: [call.getNumber(0), call.getNumber(1)]},
        getCrs(call, 2),
      ),
    ),
    defineFunction('ST_GeomFromText', [1, 2], call =>
      encodeResult(kernel.parseWkt(call.getText(0)), getCrs(call, 1)),
    ),
    defineFunction('ST_Transform', [2], call => {
      const [shape, crs] = [call.getShape(0), getCrs(call, 1)];
      if (shape.crs === UNKNOWN_CRS || crs === UNKNOWN_CRS) {
        throw new AppError('sqlGeometryWithoutCrs', 'ST_Transform needs two known systems');
      }
      return encodeResult(shape.transform(crs).geometry, crs);
    }),
    defineFunction('ST_AsText', [1], call => kernel.formatWkt(call.getShape(0).geometry)),
    defineFunction('ST_AsGeoJSON', [1], call =>
      JSON.stringify(removeMeasures(call.getShape(0).geometry)),
    ),
    defineFunction('ST_SRID', [1], call => BigInt(call.getShape(0).crs.epsg ?? 0)),
    defineFunction('ST_GeometryType', [1], call => call.getShape(0).geometry.type.toUpperCase()),
  ];
}
