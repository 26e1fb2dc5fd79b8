import type {Database, Sqlite3Static} from '@sqlite.org/sqlite-wasm';
import {assignFeatures, updateFeatures, type FeaturePatch} from '../../model/changes/buildChanges';
import {AppError} from '../../model/errors/AppError';
import type {UpdateOutcome} from '../../model/protocol/sql';
import type {SqlColumn} from '../../model/sql/columns';
import {foldName} from '../../model/sql/names';
import {convertToFieldValue} from './fieldValues';
import {CallArguments} from './functions/arguments';
import {registerFunctions, type SqlValue} from './functions/callbacks';
import type {Statement} from './syntax/statement';
import {getName, listTokens} from './syntax/tree';
import type {SqlTable} from './tables';
import {formatIdentifier} from './translate/identifiers';
import {formatTableSelect, ID_COLUMN, UPDATE_VIEW} from './translate/tableSql';

const RECORD_FUNCTION = 'record_assignment';

/** Lets an UPDATE run on a view whose triggers record each assignment instead of making it. */
export class UpdateRecorder {
  private readonly patches = new Map<number, FeaturePatch>();
  /** SQLite copies every column of the view for each row, so it has only those that are named. */
  private readonly columns: SqlColumn[];

  constructor(private readonly table: SqlTable, statement: Statement) {
    const names = new Set(listTokens(statement.nodes).map(getName));
    this.columns = table.columns.filter(column => names.has(foldName(column.name)));
  }

  install(sqlite: Sqlite3Static, database: Database): void {
    const {table, columns} = this;
    const recordValues = ([featureId, columnIndex, value]: SqlValue[]) => {
      this.recordAssignment(Number(featureId), columns[Number(columnIndex)], value);
      return null;
    };
    registerFunctions(sqlite, database, [
      {name: RECORD_FUNCTION, argumentCounts: [3], hasSideEffects: true, call: recordValues},
    ]);
    const select = formatTableSelect(table, {columns, hasIdColumn: true});
    database.exec(`CREATE TEMP VIEW ${UPDATE_VIEW} AS ${select}`);
    // Without any trigger, SQLite would report a read-only view instead of an unknown field.
    database.exec(
      `CREATE TEMP TRIGGER any_column INSTEAD OF UPDATE ON ${UPDATE_VIEW} BEGIN SELECT 1; END`,
    );
    columns.forEach((column, index) => {
      const name = formatIdentifier(column.name);
      database.exec(`CREATE TEMP TRIGGER column${index} INSTEAD OF UPDATE OF ${name} ON ${UPDATE_VIEW}
        BEGIN SELECT ${RECORD_FUNCTION}(OLD.${ID_COLUMN}, ${index}, NEW.${name}); END`);
    });
  }

  getOutcome(): UpdateOutcome {
    const {layer} = this.table;
    const patches = [...this.patches].map(([id, patch]) => ({...patch, id}));
    const firstAttributes = patches[0]?.attributes ?? {};
    const isUniform = patches.every(
      ({geometry, attributes = {}}) =>
        geometry === undefined &&
        Object.keys(attributes).every(name => attributes[name] === firstAttributes[name]),
    );
    const changes =
      isUniform && patches.length > 0
        ? assignFeatures(layer, [...this.patches.keys()], {attributes: firstAttributes})
        : updateFeatures(layer, patches);
    return {
      kind: 'update',
      layerId: layer.id,
      revision: layer.revision,
      changes,
      updatedCount: patches.length,
    };
  }

  private recordAssignment(featureId: number, column: SqlColumn, value: SqlValue): void {
    const patch = this.patches.get(featureId) ?? {};
    this.patches.set(featureId, patch);
    if (column.role === 'field') {
      const {field} = column;
      patch.attributes = {...patch.attributes, [field.name]: convertToFieldValue(value, field)};
    } else if (column.role === 'geometry') {
      const shape = value === null ? null : new CallArguments(column.name, [value]).getShape(0);
      patch.geometry = shape && shape.transform(this.table.layer.crs).geometry;
    } else {
      throw new AppError('sqlReadOnlyColumn', `Column ${column.name} is read-only`, {
        name: column.name,
      });
    }
  }
}
