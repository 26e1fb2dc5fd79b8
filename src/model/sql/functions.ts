/** The functions that completion and the function list offer, with their parameters. */
export const SQL_FUNCTIONS = {
  measures: {
    ST_Area: 'geom',
    ST_Length: 'geom',
    ST_Perimeter: 'geom',
    ST_Distance: 'a, b',
    ST_X: 'point',
    ST_Y: 'point',
  },
  relations: {
    ST_Intersects: 'a, b',
    ST_Contains: 'a, b',
    ST_Within: 'a, b',
    ST_DWithin: 'a, b, meters',
    ST_Touches: 'a, b',
    ST_Crosses: 'a, b',
    ST_Overlaps: 'a, b',
    ST_Disjoint: 'a, b',
    ST_Equals: 'a, b',
  },
  construction: {
    ST_Buffer: 'geom, meters',
    ST_Intersection: 'a, b',
    ST_Difference: 'a, b',
    ST_Union: 'geom',
    ST_Centroid: 'geom',
    ST_PointOnSurface: 'geom',
    ST_Envelope: 'geom',
    ST_ConvexHull: 'geom',
    ST_Simplify: 'geom, meters',
    ST_IsValid: 'geom',
    ST_MakeValid: 'geom',
  },
  conversion: {
    MakePoint: 'x, y, epsg',
    ST_GeomFromText: 'wkt, epsg',
    ST_Transform: 'geom, epsg',
    ST_AsText: 'geom',
    ST_AsGeoJSON: 'geom',
    ST_SRID: 'geom',
    ST_GeometryType: 'geom',
  },
  mapInfo: {
    Area: 'obj, "sq km"',
    CartesianArea: 'obj, "sq m"',
    Perimeter: 'obj, "m"',
    ObjectLen: 'obj, "km"',
    CentroidX: 'obj',
    CentroidY: 'obj',
  },
  general: {
    count: '*',
    sum: 'x',
    avg: 'x',
    min: 'x',
    max: 'x',
    group_concat: 'text, separator',
    round: 'x, digits',
    coalesce: 'x, fallback',
    iif: 'condition, x, y',
    upper: 'text',
    lower: 'text',
    length: 'text',
    substr: 'text, start, count',
    replace: 'text, old, new',
    trim: 'text',
    strftime: 'format, date',
  },
} as const;

export type SqlFunctionCategory = keyof typeof SQL_FUNCTIONS;

export type SqlFunctionName = {
  [Category in SqlFunctionCategory]: keyof (typeof SQL_FUNCTIONS)[Category];
}[SqlFunctionCategory];

/** True when `sql` names a relation, which the spatial index may answer. */
export function hasSpatialRelation(sql: string): boolean {
  const foldedSql = sql.toLowerCase();
  return Object.keys(SQL_FUNCTIONS.relations).some(name => foldedSql.includes(name.toLowerCase()));
}
