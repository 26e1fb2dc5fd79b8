import type {FieldDefinition} from '../../model/feature';
import {
  createTableShape,
  getAttributeColumns,
  getAttributeTable,
  getGeometryTable,
  SNAPSHOT_TABLE,
  type TableShape,
} from '../../model/featureTable';
import type {Geometry} from '../../model/geometry';
import {BYTES_PER_MEGABYTE} from '../../model/limits';
import type {LayerContent, SnapshotPart} from '../../model/protocol/import';
import type {StoredFile} from '../../model/source';
import {LayerDatabase} from '../database/LayerDatabase';
import {loadSqlite} from '../database/sqlite';
import type {Statement} from '../database/Statement';
import type {SourceFeature} from '../formats/driver';
import type {EngineContext} from '../runtime/EngineContext';
import {MAX_CHUNK_BYTES} from '../runtime/FileWriter';
import type {PackedPart} from '../store/PackedGeometries';
import {GeometryEncoder} from './GeometryEncoder';
import {StyleRegistry} from './StyleRegistry';

/** A larger layer is written as several parts, each built in memory while the last is sent. */
const MAX_PART_BYTES = 4 * BYTES_PER_MEGABYTE;
/** Of the progress, the share of building the parts; the rest is sending them. */
const BUILD_SHARE = 0.5;
/** While a part is being sent, building pauses this often to receive the app's acknowledgements. */
const BUILD_SLICE_MS = 12;
const PROGRESS_INTERVAL_FEATURES = 256;

type InputFeature = SourceFeature<Geometry | PackedPart | null>;

interface SnapshotInput {
  fields: FieldDefinition[];
  features: Iterable<InputFeature>;
  /** When given, progress is reported against it. */
  estimatedCount?: number;
}

/**
 * Attribute rows wait in a second database and are copied in at the end. Inserted in turn with the
 * geometries, their pages would be spread over the file, and every scan would read all of it.
 */
class PartBuilder {
  private readonly attributeDatabase: LayerDatabase;
  private readonly insertAttributes: Statement;
  private readonly insertGeometry: Statement;

  constructor(
    readonly database: LayerDatabase,
    private readonly shape: TableShape,
    private readonly encoder: GeometryEncoder,
  ) {
    const columns = ['fid', 'style_id', 'text_object', ...getAttributeColumns(shape.columnCount)];
    this.attributeDatabase = new LayerDatabase(database.sqlite, null, shape);
    for (const {connection} of [database, this.attributeDatabase]) {
      connection.exec('PRAGMA journal_mode = OFF; PRAGMA cache_size = -2048; BEGIN');
    }
    this.insertAttributes = this.attributeDatabase.prepare(
      `INSERT INTO ${getAttributeTable(SNAPSHOT_TABLE)} (${columns.join()})
       VALUES (${columns.map(() => '?').join()})`,
    );
    this.insertGeometry = database.prepare(
      `INSERT INTO ${getGeometryTable(SNAPSHOT_TABLE)} VALUES (?, ?)`,
    );
  }

  insert(featureId: number, feature: InputFeature, styleId: string | null): void {
    const {insertAttributes, insertGeometry} = this;
    insertAttributes.bind(1, featureId);
    insertAttributes.bind(2, styleId);
    insertAttributes.bind(3, feature.textObject ? JSON.stringify(feature.textObject) : null);
    for (let index = 0; index < this.shape.columnCount; index++) {
      insertAttributes.bind(4 + index, feature.values[index] ?? null);
    }
    insertAttributes.step();
    insertAttributes.reset();
    insertGeometry.bind(1, featureId);
    insertGeometry.bind(2, feature.geometry && this.encoder.encode(feature.geometry));
    insertGeometry.step();
    insertGeometry.reset();
  }

  commit(): void {
    this.insertAttributes.finalize();
    this.insertGeometry.finalize();
    const table = getAttributeTable(SNAPSHOT_TABLE);
    const {connection} = this.database;
    this.attributeDatabase.connection.exec('COMMIT');
    connection.exec('COMMIT');
    connection.exec('ATTACH ? AS staged', {bind: [this.attributeDatabase.uri]});
    connection.exec(`INSERT INTO main.${table} SELECT * FROM staged.${table}; DETACH staged`);
  }

  getByteCount(): number {
    return this.database.file.size + this.attributeDatabase.file.size;
  }

  close(): void {
    this.database.close();
    this.attributeDatabase.close();
  }
}

/**
 * Writes the features, with ids from 1, into snapshot files in `directory`.
 * The app passes the result to `workspaceStore.addDerivedLayer`.
 */
export async function writeLayerSnapshot(
  context: Pick<EngineContext, 'writeFile' | 'sendPart' | 'reportProgress'>,
  directory: string,
  {fields, features, estimatedCount}: SnapshotInput,
): Promise<LayerContent> {
  const sqlite = await loadSqlite();
  const shape = createTableShape(fields);
  const registry = new StyleRegistry();
  const encoder = new GeometryEncoder();
  const partWrites: Promise<StoredFile>[] = [];
  const createBuilder = () =>
    new PartBuilder(new LayerDatabase(sqlite, null, shape), shape, encoder);
  let builder = createBuilder();
  let featureCount = 0;
  let sentCount = 0;
  let sliceStart = 0;
  let pendingWriteCount = 0;
  let sending: Promise<void> = Promise.resolve();

  function reportProgress(): void {
    if (estimatedCount) {
      const doneCount = BUILD_SHARE * featureCount + (1 - BUILD_SHARE) * sentCount;
      context.reportProgress(doneCount / estimatedCount);
    }
  }

  async function writePart(part: PartBuilder, onLastChunk: () => void): Promise<StoredFile> {
    const name = `part-${partWrites.length}.sqlite`;
    const path = `${directory}/${name}`;
    const partFeatureCount = featureCount - sentCount;
    function* readChunks({file}: LayerDatabase): Generator<Uint8Array> {
      for (const chunk of file.readChunks(MAX_CHUNK_BYTES)) {
        yield chunk;
        sentCount += (partFeatureCount * chunk.length) / file.size;
        reportProgress();
      }
      onLastChunk();
    }
    pendingWriteCount++;
    try {
      part.commit();
      const file = {name, path, size: await context.writeFile(path, readChunks(part.database))};
      context.sendPart({file, fields} satisfies SnapshotPart);
      return file;
    } finally {
      pendingWriteCount--;
      part.close();
    }
  }

  /** Resolves when the last chunk has been sent, so that the next part keeps the bridge busy. */
  function sendPart(part: PartBuilder): Promise<void> {
    return new Promise((resolve, reject) => {
      const write = writePart(part, resolve);
      partWrites.push(write);
      write.catch(reject);
    });
  }

  try {
    for (const feature of features) {
      if (builder.getByteCount() > MAX_PART_BYTES) {
        await sending;
        const fullPart = builder;
        builder = createBuilder();
        sending = sendPart(fullPart);
        // Its failure is thrown where it is next awaited.
        Promise.allSettled([sending]);
      }
      builder.insert(++featureCount, feature, registry.getStyleId(feature.style));
      if (featureCount % PROGRESS_INTERVAL_FEATURES === 0) {
        reportProgress();
      }
      if (pendingWriteCount > 0 && Date.now() - sliceStart > BUILD_SLICE_MS) {
        await new Promise(resolve => setTimeout(resolve, 0));
        sliceStart = Date.now();
      }
    }
    await sending;
  } catch (error) {
    builder.close();
    // The app deletes the directory once it has the error.
    await Promise.allSettled(partWrites);
    throw error;
  }
  await sendPart(builder);
  const parts = await Promise.all(partWrites);
  return {...encoder.extent, fields, featureCount, styles: registry.styles, parts};
}
