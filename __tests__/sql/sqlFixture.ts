import {readFileSync} from 'node:fs';
import {loadSqlite} from '../../src/engine/database/sqlite';
import {parseWkt} from '../../src/engine/geometry';
import {createMemorySource} from '../../src/engine/io/ByteSource';
import {resolveCrs} from '../../src/engine/projections/resolveCrs';
import {EngineWorkspace} from '../../src/engine/runtime/EngineWorkspace';
import {createEnvironment} from '../../src/engine/sql/environment';
import {formatResultValue} from '../../src/engine/sql/resultValues';
import {runSelect, runStatement} from '../../src/engine/sql/runStatement';
import {insertFeatures} from '../../src/model/changes/buildChanges';
import {createVectorLayer} from '../../src/model/createLayer';
import type {FieldType} from '../../src/model/feature';

export interface TableFixture {
  epsg?: number;
  fields: Record<string, FieldType>;
  /** The WKT of the geometry, then the field values. */
  rows: [string | null, ...unknown[]][];
  selectedIds?: number[];
}

const files = {
  openAsset: name => createMemorySource(name, readFileSync(`src/assets/projections/${name}`)),
  openFile: null,
  loadFile: null,
};

export function createBox(minX: number, minY: number, maxX: number, maxY: number): string {
  return `POLYGON ((${minX} ${minY}, ${maxX} ${minY}, ${maxX} ${maxY}, ${minX} ${maxY}, ${minX} ${minY}))`;
}

/** Builds an engine workspace in this process. A layer's id is its name; UTM 37N is the default. */
export async function openSqlFixture(tables: Record<string, TableFixture>) {
  const sqlite = await loadSqlite();
  const workspace = new EngineWorkspace(files);
  const layers = [];
  const changes = [];
  for (const [name, {epsg = 32637, fields, rows}] of Object.entries(tables)) {
    const layer = createVectorLayer(
      {
        id: name,
        name,
        crs: resolveCrs({type: 'epsg', code: epsg}, files),
        source: {type: 'derived', origin: 'drawing'},
        fields: Object.entries(fields).map(([fieldName, type]) => ({
          name: fieldName,
          type,
          width: null,
        })),
        geometryKinds: [],
      },
      [],
    );
    const features = rows.map(([wkt, ...values]) => ({
      geometry: wkt && parseWkt(wkt),
      attributes: Object.fromEntries(
        Object.keys(fields).map((field, index) => [field, values[index]]),
      ),
    }));
    const [change] = insertFeatures(layer, features);
    changes.push({revision: 1, change});
    layers.push({
      ...layer,
      ...change.extent,
      revision: 1,
      featureCount: rows.length,
      lastFeatureId: rows.length,
    });
  }
  workspace.applyUpdate({
    layerIds: Object.keys(tables),
    addedLayerIds: Object.keys(tables),
    changedLayers: layers,
    mapProjection: null,
    changedSelection: Object.fromEntries(
      Object.entries(tables).map(([name, table]) => [name, table.selectedIds ?? []]),
    ),
    changes,
  });

  const context = {workspace, openAsset: files.openAsset};
  const runSql = (sql: string, timeoutMs?: number) =>
    runStatement(createEnvironment(context, sqlite, timeoutMs), sql);
  const runQuery = (sql: string) => runSelect(createEnvironment(context, sqlite), sql);
  const getRows = (sql: string) =>
    runQuery(sql).rows.map(row => row.map(value => formatResultValue(value, 'wkt')));
  return {
    context,
    run: runSql,
    select: runQuery,
    getRows,
    getColumn: (sql: string) => getRows(sql).map(row => row[0]),
    getValue: (expression: string) => getRows(`SELECT ${expression}`)[0][0],
    /** Returns the error's code and parameters, and the text that it points at. */
    getError(sql: string) {
      try {
        runSql(sql);
      } catch ({code, parameters}) {
        return {code, ...parameters, markedText: sql.slice(parameters?.start, parameters?.end)};
      }
      throw new Error(`Statement succeeded: ${sql}`);
    },
  };
}

export const PARCELS: TableFixture = {
  fields: {
    name: 'char',
    kind: 'char',
    pop: 'int',
    share: 'float',
    built: 'logical',
    surveyed: 'date',
  },
  rows: [
    [createBox(500000, 6000000, 500100, 6000100), 'Ёлкино', 'село', 1500, 0.5, true, '2026-05-01'],
    [createBox(500100, 6000000, 500300, 6000100), 'яблоневка', 'село', 800, 1.5, false, null],
    [createBox(501000, 6000000, 501010, 6000010), 'Москва', 'город', 3000, 2, true, '2025-12-31'],
    [null, 'ежово', null, null, null, null, null],
  ],
  selectedIds: [2, 3],
};

export const WELLS: TableFixture = {
  fields: {Название: 'char', depth: 'float'},
  rows: [
    ['POINT (500050 6000050)', 'А', 10],
    ['POINT (500060 6000060)', 'Б', 20],
    ['POINT (500100 6000050)', 'На границе', 30],
    ['POINT (500200 6000050)', 'В', 40],
    ['POINT (500200 6000130)', 'Вне', 50],
  ],
};
