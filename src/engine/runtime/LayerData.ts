import type {Sqlite3Static} from '@sqlite.org/sqlite-wasm';
import type {LoggedChange} from '../../model/changes/change';
import {AppError, getErrorMessage} from '../../model/errors/AppError';
import {assertLayerReady, type VectorLayer} from '../../model/layer';
import {LayerDatabase} from '../database/LayerDatabase';
import {loadSqlite} from '../database/sqlite';
import {readSourceGeometry} from '../import/readSourceGeometry';
import {CompactGeometryStore} from '../store/CompactGeometryStore';
import type {GeometryStore} from '../store/GeometryStore';
import {affectsGeometryStore, loadGeometryStore, refreshGeometryStore} from '../store/loadStore';
import type {FileAccess} from './EngineContext';

/** One worker's copies of a vector layer. Each is loaded on first use and then kept current. */
export class LayerData {
  /** The changes after the layer's snapshot. */
  private log: LoggedChange[] = [];
  private database: LayerDatabase | null = null;
  /** How many entries of `log` the database and the store reflect. */
  private databaseLogIndex = 0;
  private storeLogIndex = 0;

  constructor(
    private layer: VectorLayer,
    private readonly files: FileAccess,
    private store: GeometryStore | null = null,
  ) {}

  update(layer: VectorLayer): void {
    const {snapshot} = layer;
    if (snapshot?.file.path !== this.layer.snapshot?.file.path) {
      const isStoreCurrent =
        this.layer.revision === snapshot?.revision && this.getChangesForStore().length === 0;
      this.store = isStoreCurrent ? this.store : null;
      this.log = this.log.filter(({revision}) => revision > (snapshot?.revision ?? 0));
      this.storeLogIndex = 0;
      this.close();
    }
    this.layer = layer;
  }

  appendChange(entry: LoggedChange): void {
    this.log.push(entry);
  }

  getDatabase(sqlite: Sqlite3Static): LayerDatabase {
    return this.readStoredData(() => this.updateDatabase(sqlite));
  }

  /** Needs no SQLite for a layer that is being imported, or is small and unedited since. */
  async loadStore(): Promise<GeometryStore> {
    const {state, source} = this.layer;
    if (!this.store && state === 'loading' && source.type === 'file') {
      const {store} = await readSourceGeometry(this.files, source);
      this.store ??= store;
    }
    const needsDatabase = this.store instanceof CompactGeometryStore && state === 'ready';
    if (this.store && !needsDatabase && this.getChangesForStore().length === 0) {
      return this.store;
    }
    return this.getStore(await loadSqlite());
  }

  getStore(sqlite: Sqlite3Static): GeometryStore {
    return this.readStoredData(() => this.updateStore(this.updateDatabase(sqlite)));
  }

  close(): void {
    this.database?.close();
    this.database = null;
    this.databaseLogIndex = 0;
  }

  private getChangesForStore(): LoggedChange[] {
    return this.log.slice(this.storeLogIndex).filter(({change}) => affectsGeometryStore(change));
  }

  private updateDatabase(sqlite: Sqlite3Static): LayerDatabase {
    const {layer} = this;
    this.database ??= new LayerDatabase(
      sqlite,
      layer.snapshot && this.files.openFile(layer.snapshot.file),
      layer,
    );
    this.database.addColumns(layer);
    for (; this.databaseLogIndex < this.log.length; this.databaseLogIndex++) {
      const {change, revision, columnFile} = this.log[this.databaseLogIndex];
      if (change.type !== 'restore') {
        this.database.applyChange(change);
      } else if (columnFile) {
        this.database.applyColumnFile(change, this.files.openFile(columnFile));
      } else {
        throw new Error(`a change cannot be replayed: revision=${revision}`);
      }
    }
    return this.database;
  }

  private updateStore(database: LayerDatabase): GeometryStore {
    if (this.store) {
      for (const {change} of this.getChangesForStore()) {
        refreshGeometryStore(this.store, database, change);
      }
    }
    this.store ??= loadGeometryStore(database);
    if (this.store instanceof CompactGeometryStore) {
      this.store.readExactGeometry = featureId =>
        this.getDatabase(database.sqlite).readGeometry(featureId);
    }
    this.storeLogIndex = this.log.length;
    return this.store;
  }

  /** Reports any failure as damage to this layer, which the app repairs with a new snapshot. */
  private readStoredData<Result>(read: () => Result): Result {
    assertLayerReady(this.layer);
    try {
      return read();
    } catch (error) {
      this.close();
      const {id: layerId, name: layerName} = this.layer;
      throw new AppError(
        'layerDataDamaged',
        `cannot read snapshot: layer=${layerName}, ${getErrorMessage(error)}`,
        {layerId, layerName},
      );
    }
  }
}
