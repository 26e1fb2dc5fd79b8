import {AppError} from '../../model/errors/AppError';
import type {FieldDefinition} from '../../model/feature';
import type {Crs} from '../../model/projections/crs';
import type {ResultColumn} from '../../model/protocol/sql';
import type {ColumnValue} from '../database/Statement';
import type {SourceFeature} from '../formats/driver';
import {decodeGeometryValue, getGeometryCrs, isGeometryValue, UNKNOWN_CRS} from './geometryValue';
import {describeColumns, formatResultValue, inferField} from './resultValues';
import type {SelectOutcome} from './runStatement';
import {Shape} from './Shape';

export interface ResultLayer {
  fields: FieldDefinition[];
  features: Iterable<SourceFeature>;
  estimatedCount: number;
  /** Null when no row has a geometry. */
  crs: Crs | null;
}

/** Turns rows into features, with the geometry of `findGeometryColumn` and no other. */
export function convertResultToLayer(outcome: SelectOutcome): ResultLayer {
  const {rows, columnNames} = outcome;
  const inferredFields = columnNames.map((_, index) => inferField(outcome, index));
  const columns = inferredFields.flatMap((field, index) => (field ? {field, index} : []));
  const geometryIndex = findGeometryColumn(describeColumns(outcome));
  const crs = findResultCrs(rows, geometryIndex);
  if (!crs && rows.some(row => isGeometryValue(row[geometryIndex]))) {
    throw new AppError('sqlGeometryWithoutCrs', 'No result geometry has a CRS');
  }

  function* readFeatures(): Generator<SourceFeature> {
    for (const row of rows) {
      const value = row[geometryIndex];
      const shape =
        isGeometryValue(value) && new Shape(decodeGeometryValue(value), getGeometryCrs(value));
      yield {
        geometry: shape && crs ? shape.transform(crs).geometry : null,
        values: columns.map(({field, index}) => {
          const attribute = formatResultValue(row[index], 'wkt');
          return field.type === 'char' && attribute !== null ? String(attribute) : attribute;
        }),
      };
    }
  }
  const fields = columns.map(({field}) => field);
  return {fields, features: readFeatures(), estimatedCount: rows.length, crs};
}

/**
 * Returns the index of the column that gives features their geometry, or -1. It is the last one, so
 * that `SELECT *, ST_Buffer(geom, 10)` is a layer of buffers; but of equally named ones, as
 * `SELECT *` of a join has, the first.
 */
export function findGeometryColumn(columns: ResultColumn[]): number {
  const lastName = columns.filter(({type}) => type === 'geometry').at(-1)?.name;
  return columns.findIndex(({type, name}) => type === 'geometry' && name === lastName);
}

export function findResultCrs(rows: ColumnValue[][], geometryIndex: number): Crs | null {
  for (const {[geometryIndex]: value} of geometryIndex < 0 ? [] : rows) {
    if (isGeometryValue(value) && getGeometryCrs(value) !== UNKNOWN_CRS) {
      return getGeometryCrs(value);
    }
  }
  return null;
}
