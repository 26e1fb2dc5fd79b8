import {fromByteArray} from 'base64-js';
import {TILE_CACHE_DIRECTORY} from '../model/paths';
import type {FileSystem} from '../services/fileSystem';

/** `<key>.<time of writing>`. A file never changes, so the engine can cache it by path. */
const FILE_NAME_PATTERN = /^(.+)\.(\d+)$/;

export interface CacheEntry {
  key: string;
  path: string;
  size: number;
  /** Milliseconds since the epoch. */
  storedAt: number;
}

/** Replies on disk, up to `maxByteCount`; the oldest are evicted first. The directory is the index. */
export class TileCache {
  byteCount = 0;
  /** Oldest first. */
  private readonly entries = new Map<string, CacheEntry>();
  private pendingLoad: Promise<void> | null = null;
  private lastStoredAt = 0;

  constructor(
    private readonly files: FileSystem,
    private readonly maxByteCount: number,
    private readonly onChange: (byteCount: number) => void = () => {},
  ) {}

  /** Must have resolved before `get` is called. */
  load(): Promise<void> {
    this.pendingLoad ??= this.readDirectory().catch(error => {
      this.pendingLoad = null;
      throw error;
    });
    return this.pendingLoad;
  }

  get(key: string): CacheEntry | undefined {
    return this.entries.get(key);
  }

  /** `key` must be valid in a file name. */
  async put(key: string, bytes: Uint8Array): Promise<CacheEntry> {
    await this.load();
    const storedAt = (this.lastStoredAt = Math.max(Date.now(), this.lastStoredAt + 1));
    const entry = {
      key,
      path: `${TILE_CACHE_DIRECTORY}/${key}.${storedAt}`,
      size: bytes.length,
      storedAt,
    };
    await this.files.writeBase64(entry.path, fromByteArray(bytes));
    await this.deleteFiles(this.addEntry(entry));
    return entry;
  }

  remove(keys: string[]): Promise<void> {
    return this.deleteFiles(keys.flatMap(key => this.removeEntry(key)));
  }

  async clear(): Promise<void> {
    await this.load();
    this.entries.clear();
    this.byteCount = 0;
    await this.files.remove(TILE_CACHE_DIRECTORY);
    await this.files.makeDirectory(TILE_CACHE_DIRECTORY);
    this.onChange(this.byteCount);
  }

  private async readDirectory(): Promise<void> {
    await this.files.makeDirectory(TILE_CACHE_DIRECTORY);
    const entries = (await this.files.listDirectory(TILE_CACHE_DIRECTORY))
      .map(({name, size}) => {
        const [, key = name, storedAt = 0] = FILE_NAME_PATTERN.exec(name) ?? [];
        return {key, path: `${TILE_CACHE_DIRECTORY}/${name}`, size, storedAt: Number(storedAt)};
      })
      .sort((first, second) => first.storedAt - second.storedAt);
    await this.deleteFiles(entries.flatMap(entry => this.addEntry(entry)));
  }

  /** Returns the entries that it replaced or evicted. */
  private addEntry(entry: CacheEntry): CacheEntry[] {
    const removedEntries = this.removeEntry(entry.key);
    for (const oldestKey of this.entries.keys()) {
      if (this.byteCount + entry.size <= this.maxByteCount) {
        break;
      }
      removedEntries.push(...this.removeEntry(oldestKey));
    }
    this.entries.set(entry.key, entry);
    this.byteCount += entry.size;
    return removedEntries;
  }

  private removeEntry(key: string): CacheEntry[] {
    const entry = this.entries.get(key);
    this.entries.delete(key);
    this.byteCount -= entry?.size ?? 0;
    return entry ? [entry] : [];
  }

  private async deleteFiles(entries: CacheEntry[]): Promise<void> {
    this.onChange(this.byteCount);
    await Promise.all(entries.map(entry => this.files.remove(entry.path)));
  }
}
