import type {Sqlite3Static} from '@sqlite.org/sqlite-wasm';
import {decodeAttribute} from '../../model/attributes/decodeAttribute';
import {
  COLUMN_FILE_TABLE,
  type FeatureChange,
  type RestoreChange,
} from '../../model/changes/change';
import {getChangeStatements} from '../../model/changes/changeSql';
import type {AttributeValue, Feature, Field} from '../../model/feature';
import {
  getAddColumnsSql,
  getCreateFeatureTableSql,
  SNAPSHOT_TABLE,
  SYSTEM_COLUMNS,
  type TableShape,
} from '../../model/featureTable';
import {decodeWkb} from '../../model/wkb/decodeWkb';
import type {ByteSource} from '../io/ByteSource';
import {OverlayDatabase} from './OverlayDatabase';
import type {Statement} from './Statement';

interface FeatureQuery {
  /** The fields to read. */
  fields: Field[];
  /** The default is all features. */
  featureIds?: ArrayLike<number>;
  /** With false, `Feature.geometry` is null. */
  withGeometry?: boolean;
}

const FIRST_FIELD_COLUMN = 1 + SYSTEM_COLUMNS.length;

/** A private copy of one layer's feature table: its snapshot plus the later changes. */
export class LayerDatabase extends OverlayDatabase {
  private columnCount: number;
  private geometryStatement: Statement | null = null;

  /** A null `snapshot` gives an empty table of `shape`. */
  constructor(sqlite: Sqlite3Static, snapshot: ByteSource | null, shape: TableShape) {
    super(sqlite, snapshot);
    if (!snapshot) {
      this.connection.exec(getCreateFeatureTableSql(SNAPSHOT_TABLE, shape).join(';'));
    }
    const statement = this.prepare(`SELECT * FROM ${SNAPSHOT_TABLE}`);
    this.columnCount = statement.prepared.columnCount - FIRST_FIELD_COLUMN;
    statement.finalize();
    this.addColumns(shape);
  }

  /** Adds the columns of `shape` that the table lacks. */
  addColumns(shape: TableShape): void {
    if (shape.columnCount > this.columnCount) {
      this.connection.exec(getAddColumnsSql(SNAPSHOT_TABLE, this.columnCount, shape).join(';'));
      this.columnCount = shape.columnCount;
    }
  }

  applyChange(change: FeatureChange): void {
    for (const {sql, parameters} of getChangeStatements(SNAPSHOT_TABLE, change)) {
      const statement = this.prepare(sql);
      try {
        statement.bindAll(parameters).step();
      } finally {
        statement.finalize();
      }
    }
  }

  /** Applies `change` with the rows of its column file. After a failure, close the database. */
  applyColumnFile(change: RestoreChange, columnFile: ByteSource): void {
    const source = new OverlayDatabase(this.sqlite, columnFile);
    try {
      this.connection.exec('ATTACH ? AS column_file', {bind: [source.uri]});
      // A journal would hold a second copy of all attributes in memory.
      this.connection.exec('PRAGMA main.journal_mode = OFF');
      this.applyChange({...change, backupTable: `column_file.${COLUMN_FILE_TABLE}`});
      this.connection.exec('PRAGMA main.journal_mode = DELETE; DETACH column_file');
    } finally {
      source.close();
    }
  }

  /** Returns the WKB of a feature that has a geometry. */
  readGeometry(featureId: number): Uint8Array {
    this.geometryStatement ??= this.prepare(`SELECT geom FROM ${SNAPSHOT_TABLE} WHERE fid = ?`);
    const statement = this.geometryStatement.bindAll([featureId]);
    try {
      const wkb = statement.step() ? statement.getBlobView(0) : null;
      if (!wkb) {
        throw new Error(`no geometry in the snapshot: featureId=${featureId}`);
      }
      return wkb.slice();
    } finally {
      statement.reset();
    }
  }

  override close(): void {
    this.geometryStatement?.finalize();
    this.geometryStatement = null;
    super.close();
  }

  /** Yields features in id order. */
  *readFeatures({fields, featureIds, withGeometry = true}: FeatureQuery): Generator<Feature> {
    const columns = [
      'fid',
      withGeometry ? 'geom' : 'NULL',
      ...SYSTEM_COLUMNS.slice(1),
      ...fields.map(field => field.column),
    ];
    const condition = featureIds ? 'WHERE fid IN (SELECT value FROM json_each(?))' : '';
    const statement = this.prepare(
      `SELECT ${columns.join(', ')} FROM ${SNAPSHOT_TABLE} ${condition} ORDER BY fid`,
    );
    try {
      if (featureIds) {
        statement.bind(1, JSON.stringify(Array.from(featureIds)));
      }
      while (statement.step()) {
        yield readFeature(statement, fields);
      }
    } finally {
      statement.finalize();
    }
  }
}

/** Reads the value of `field` from a result column. */
export function readAttribute(statement: Statement, column: number, field: Field): AttributeValue {
  return decodeAttribute(statement.getValue(column) as AttributeValue, field);
}

export function readJsonColumn<Value>(statement: Statement, column: number): Value | null {
  const json = statement.getText(column);
  return json === null ? null : JSON.parse(json);
}

function readFeature(statement: Statement, fields: Field[]): Feature {
  const wkb = statement.getBlobView(1);
  return {
    geometry: wkb && decodeWkb(wkb),
    id: statement.getNumber(0),
    styleId: statement.getText(2),
    labelOverride: readJsonColumn(statement, 3),
    textObject: readJsonColumn(statement, 4),
    attributes: Object.fromEntries(
      fields.map((field, index) => [
        field.name,
        readAttribute(statement, FIRST_FIELD_COLUMN + index, field),
      ]),
    ),
  };
}
