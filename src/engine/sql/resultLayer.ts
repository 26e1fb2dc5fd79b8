import {AppError} from '../../model/errors/AppError';
import type {Feature, FieldDefinition} from '../../model/feature';
import type {Geometry} from '../../model/geometry';
import type {Crs} from '../../model/projections/crs';
import type {ResultColumn} from '../../model/protocol/sql';
import type {ColumnValue} from '../database/Statement';
import type {SourceFeature} from '../formats/driver';
import type {SqlEnvironment} from './environment';
import {decodeGeometryValue, getGeometryCrs, isGeometryValue, UNKNOWN_CRS} from './geometryValue';
import {describeColumns, formatResultValue, inferField, isGeometryColumnName} from './resultValues';
import type {SelectOutcome} from './runStatement';
import {Shape} from './Shape';

const PAGE_ROW_COUNT = 2000;

export interface ResultLayer {
  fields: FieldDefinition[];
  features: Iterable<SourceFeature>;
  estimatedCount: number;
  /** Null when no row has a geometry. */
  crs: Crs | null;
}

/**
 * Returns the index of the column that gives features their geometry, or -1. It is the last one, so
 * that `SELECT *, ST_Buffer(geom, 10)` is a layer of buffers; but of equally named ones, as
 * `SELECT *` of a join has, the first.
 */
function findGeometryColumn(columns: ResultColumn[]): number {
  const lastName = columns.filter(({type}) => type === 'geometry').at(-1)?.name;
  return columns.findIndex(({type, name}) => type === 'geometry' && name === lastName);
}

/** Returns the CRS of a layer made of the rows, or null when they have no geometry. */
export function findResultCrs(
  {rows, rowFeatures}: SelectOutcome,
  columns: ResultColumn[],
): Crs | null {
  const geometryIndex = findGeometryColumn(columns);
  if (geometryIndex < 0) {
    return rowFeatures?.layer.crs ?? null;
  }
  for (const {[geometryIndex]: value} of rows) {
    if (isGeometryValue(value) && getGeometryCrs(value) !== UNKNOWN_CRS) {
      return getGeometryCrs(value);
    }
  }
  return null;
}

/** Yields, for each row, the feature that it stands for, without attributes. */
function* readRowFeatures(
  {workspace, sqlite}: SqlEnvironment,
  {layer, featureIds}: NonNullable<SelectOutcome['rowFeatures']>,
  withGeometry: boolean,
): Generator<Feature | undefined> {
  const {revision, crs} = workspace.getVectorLayer(layer.id);
  if (revision !== layer.revision || crs.id !== layer.crs.id) {
    throw new AppError('sqlResultExpired', `Layer ${layer.name} has changed since the query`);
  }
  for (let start = 0; start < featureIds.length; start += PAGE_ROW_COUNT) {
    const pageIds = featureIds
      .slice(start, start + PAGE_ROW_COUNT)
      .map(featureId => featureId ?? 0);
    const page = workspace
      .getLayerDatabaseSync(layer.id, sqlite)
      .readFeatures({fields: [], featureIds: pageIds, withGeometry});
    const featuresById = new Map(Array.from(page, feature => [feature.id, feature]));
    yield* pageIds.map(featureId => featuresById.get(featureId));
  }
}

function decodeGeometry(value: ColumnValue, crs: Crs | null): Geometry | null {
  return crs && isGeometryValue(value)
    ? new Shape(decodeGeometryValue(value), getGeometryCrs(value)).transform(crs).geometry
    : null;
}

/**
 * Turns rows into features. Without a geometry column, a row takes the geometry of the feature that
 * it stands for, as in MapInfo. With that feature's geometry, it also takes its style and text.
 */
export function convertResultToLayer(
  environment: SqlEnvironment,
  outcome: SelectOutcome,
): ResultLayer {
  const {rows, columnNames, rowFeatures} = outcome;
  const columns = describeColumns(outcome);
  const attributeColumns = columnNames.flatMap((_, index) => {
    const field = inferField(outcome, index);
    return field ? {field, index} : [];
  });
  const geometryIndex = findGeometryColumn(columns);
  const crs = findResultCrs(outcome, columns);
  if (!crs && rows.some(row => isGeometryValue(row[geometryIndex]))) {
    throw new AppError('sqlGeometryWithoutCrs', 'No result geometry has a CRS');
  }

  function* readFeatures(): Generator<SourceFeature> {
    const keepsGeometry = geometryIndex < 0 || isGeometryColumnName(columnNames[geometryIndex]);
    const originals =
      rowFeatures && keepsGeometry
        ? readRowFeatures(environment, rowFeatures, geometryIndex < 0)
        : null;
    for (const row of rows) {
      const original: Feature | undefined = originals?.next().value;
      const geometry =
        geometryIndex < 0 ? original?.geometry ?? null : decodeGeometry(row[geometryIndex], crs);
      const keepsText = geometry?.type === 'Point' && crs?.id === rowFeatures?.layer.crs.id;
      yield {
        geometry,
        style: original?.styleId ? rowFeatures?.layer.styles[original.styleId] : undefined,
        textObject: (keepsText && original?.textObject) || undefined,
        values: attributeColumns.map(({field, index}) => {
          const value = formatResultValue(row[index], 'wkt');
          return field.type === 'char' && value !== null ? String(value) : value;
        }),
      };
    }
  }
  const fields = attributeColumns.map(({field}) => field);
  return {fields, features: readFeatures(), estimatedCount: rows.length, crs};
}
