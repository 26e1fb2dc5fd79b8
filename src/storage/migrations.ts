import type {Migrations} from './Database';

/** A released entry never changes; a new format is a new entry. See docs/storage.md. */

const CREATE_DOCUMENTS = `CREATE TABLE documents (
  kind TEXT NOT NULL, id TEXT NOT NULL, json TEXT NOT NULL, PRIMARY KEY (kind, id))`;

export const CATALOG_MIGRATIONS: Migrations = [
  [
    `CREATE TABLE workspaces (
      id TEXT PRIMARY KEY, name TEXT NOT NULL, created_at INTEGER NOT NULL,
      updated_at INTEGER NOT NULL, layer_count INTEGER NOT NULL, is_pending INTEGER NOT NULL)`,
    CREATE_DOCUMENTS,
  ],
];

export const WORKSPACE_MIGRATIONS: Migrations = [
  [
    'CREATE TABLE workspace (layer_ids TEXT NOT NULL, map_projection TEXT NOT NULL, revision INTEGER NOT NULL)',
    "INSERT INTO workspace VALUES ('[]', 'null', 0)",
    'CREATE TABLE layers (id TEXT PRIMARY KEY, json TEXT NOT NULL)',
    'CREATE TABLE change_log (revision INTEGER PRIMARY KEY, layer_id TEXT NOT NULL, json TEXT NOT NULL)',
    `CREATE TABLE history (
      step INTEGER NOT NULL, is_undone INTEGER NOT NULL, layer_id TEXT NOT NULL,
      backup_table TEXT, json TEXT NOT NULL)`,
    'CREATE TABLE pending_paths (path TEXT PRIMARY KEY)',
    CREATE_DOCUMENTS,
  ],
  // Feature ids in changes and documents may be bitsets, which a reader of format 1 would misread.
  [],
];
