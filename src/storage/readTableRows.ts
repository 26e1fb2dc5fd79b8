import {decodeAttribute} from '../model/attributes/decodeAttribute';
import type {AttributeValue} from '../model/feature';
import {getAttributeTable} from '../model/featureTable';
import {getVectorLayer} from '../model/layer';
import type {TableRow} from '../model/protocol/table';
import {selectValue} from './Database';
import {getRowsJsonSql} from './rowsJson';
import type {WorkspaceRepository} from './WorkspaceRepository';
import {getFeatureTable} from './WorkspaceTransaction';

/** An integer outside the safe range is selected as its decimal text, as the engine returns it. */
function formatResultColumn(column: string): string {
  const isUnsafeInteger = `typeof(${column}) = 'integer'
    AND ${column} NOT BETWEEN ${Number.MIN_SAFE_INTEGER} AND ${Number.MAX_SAFE_INTEGER}`;
  return `iif(${isUnsafeInteger}, CAST(${column} AS TEXT), ${column}) AS ${column}`;
}

/** Returns the rows of one page, in the order of `featureIds`. A deleted feature is left out. */
export function readTableRows(
  repository: WorkspaceRepository,
  layerId: string,
  featureIds: number[],
): Promise<TableRow[]> {
  return repository.database.runExclusively(async sql => {
    const {fields} = getVectorLayer(repository.state.layers, layerId);
    const columns = fields.map(field => field.column);
    const rowsJson = await selectValue<string>(
      sql,
      `SELECT ${getRowsJsonSql(columns)} AS value FROM (
         SELECT ${['fid', ...columns.map(formatResultColumn)].join()}
         FROM ${getAttributeTable(getFeatureTable(layerId))}
         WHERE fid IN (SELECT value FROM json_each(?)))`,
      [JSON.stringify(featureIds)],
    );
    const rows: [number, ...AttributeValue[]][] = JSON.parse(rowsJson);
    const rowsById = new Map(
      rows.map(([id, ...values]) => [
        id,
        {id, values: values.map((value, index) => decodeAttribute(value, fields[index]))},
      ]),
    );
    return featureIds.flatMap(id => rowsById.get(id) ?? []);
  });
}
