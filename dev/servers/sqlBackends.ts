import Sqlite from 'better-sqlite3';
import {Pool, types} from 'pg';
import {formatWkt} from '../../src/engine/geometry/wkt';
import type {Geometry} from '../../src/model/geometry';
import {encodeWkb} from '../../src/model/wkb/encodeWkb';
import {encodeHex} from '../../src/model/wkb/hex';
import {findTownFeatures, TOWN_LAYERS} from './sampleTown';

const POSTGRES_TIMEOUT_MS = 30_000;
/** The type ids of `date` and `timestamp`, which node-postgres would shift by the local time zone. */
const LOCAL_TIME_TYPE_IDS = [1082, 1114];

export interface SqlBackend {
  query(sql: string): Promise<{columns: string[]; rows: unknown[][]}>;
  close(): Promise<void>;
}

/** Between them the tables use each encoding that an endpoint may send. */
function encodeGeometry(tableName: string, geometry: Geometry): string {
  switch (tableName) {
    case 'buildings':
      return encodeHex(encodeWkb(geometry));
    case 'streets':
      return JSON.stringify(geometry);
    default:
      return formatWkt(geometry);
  }
}

/** An in-memory database of the sample town. */
export async function openTownDatabase(): Promise<SqlBackend> {
  const database = new Sqlite(':memory:');
  database.exec('CREATE TABLE geometry_columns (f_table_name, f_geometry_column, srid)');
  for (const layer of TOWN_LAYERS) {
    const features = await findTownFeatures(layer, layer.epsg);
    const columns = [...Object.keys(features[0].properties), 'geom'];
    database.exec(`CREATE TABLE ${layer.name} (id INTEGER PRIMARY KEY, ${columns})`);
    database
      .prepare("INSERT INTO geometry_columns VALUES (?, 'geom', ?)")
      .run(layer.name, layer.epsg);
    const insert = database.prepare(
      `INSERT INTO ${layer.name} (${columns}) VALUES (${columns.map(() => '?')})`,
    );
    features.forEach(({properties, geometry}) =>
      insert.run(...Object.values(properties), encodeGeometry(layer.name, geometry)),
    );
  }
  return {
    async query(sql) {
      const statement = database.prepare(sql);
      if (!statement.reader) {
        statement.run();
        return {columns: [], rows: []};
      }
      return {
        columns: statement.columns().map(({name}) => name),
        rows: statement.raw().all() as unknown[][],
      };
    },
    close: async () => {
      database.close();
    },
  };
}

export function openPostgres(connectionString: string): SqlBackend {
  LOCAL_TIME_TYPE_IDS.forEach(typeId => types.setTypeParser(typeId, String));
  const pool = new Pool({connectionString, statement_timeout: POSTGRES_TIMEOUT_MS});
  return {
    async query(text) {
      // Several statements give a list of results.
      const {fields, rows} = [await pool.query({text, rowMode: 'array'})].flat().at(-1)!;
      return {columns: fields.map(({name}) => name), rows};
    },
    close: () => pool.end(),
  };
}
