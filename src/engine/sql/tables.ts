/** The tables that a statement can name: each vector layer, and `Selection`. */
import type {VectorLayer} from '../../model/layer';
import {getSqlColumns, type SqlColumn} from '../../model/sql/columns';
import {foldName, SELECTION_TABLE} from '../../model/sql/names';
import type {TextRange} from '../../model/sql/tokenize';
import {createSqlError} from './syntax/tree';

export interface SqlTable {
  layer: VectorLayer;
  columns: SqlColumn[];
  /** The features of `Selection`; null for a whole layer. */
  featureIds: number[] | null;
  /** Position among the tables of the statement. It names the table's objects in SQLite. */
  index: number;
}

export interface TableCatalog {
  layers: VectorLayer[];
  getSelectedIds(layerId: string): number[];
}

/** Resolves the table names of one statement and remembers the tables that it uses. */
export class TableResolver {
  private readonly tablesByName = new Map<string, SqlTable>();

  constructor(private readonly catalog: TableCatalog) {}

  get tables(): SqlTable[] {
    return [...this.tablesByName.values()];
  }

  /** `name` is as typed, at `range` of the statement. A layer named Selection hides the selection. */
  resolveTable(name: string, range: TextRange): SqlTable {
    const key = foldName(name);
    let table = this.tablesByName.get(key);
    if (!table) {
      const {layer, featureIds} = this.findRows(name, range);
      if (layer.state !== 'ready') {
        throw createSqlError('sqlLayerNotReady', `Layer ${layer.id} is ${layer.state}`, range, {
          name: layer.name,
        });
      }
      const columns = getSqlColumns(layer.fields);
      table = {layer, featureIds, columns, index: this.tablesByName.size};
      this.tablesByName.set(key, table);
    }
    return table;
  }

  private findRows(name: string, range: TextRange): Pick<SqlTable, 'layer' | 'featureIds'> {
    const {layers, getSelectedIds} = this.catalog;
    const namedLayer = layers.find(layer => foldName(layer.name) === foldName(name));
    if (namedLayer) {
      return {layer: namedLayer, featureIds: null};
    }
    if (foldName(name) !== foldName(SELECTION_TABLE)) {
      throw createSqlError('sqlUnknownTable', `No table named ${name}`, range, {name});
    }
    const selectedLayers = layers.filter(layer => getSelectedIds(layer.id).length > 0);
    if (selectedLayers.length === 0) {
      throw createSqlError('sqlNoSelection', 'No feature is selected', range);
    }
    if (selectedLayers.length > 1) {
      throw createSqlError('sqlSelectionAmbiguous', 'The selection spans layers', range, {
        names: selectedLayers.map(layer => layer.name),
      });
    }
    return {layer: selectedLayers[0], featureIds: getSelectedIds(selectedLayers[0].id)};
  }
}
