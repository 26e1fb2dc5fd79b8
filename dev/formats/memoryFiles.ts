import {readdirSync, readFileSync} from 'node:fs';
import path from 'node:path';

import type {FileSet} from '../../src/engine/formats/driver';
import {createMemorySource} from '../../src/engine/io/ByteSource';

/** File contents by name. Text is stored as UTF-8. */
export type MemoryFiles = Record<string, Uint8Array | string>;

function toBytes(content: Uint8Array | string): Uint8Array {
  return typeof content === 'string' ? new TextEncoder().encode(content) : content;
}

export function createMemoryFileSet(files: MemoryFiles): FileSet {
  const names = Object.keys(files);
  return {
    names,
    scanResults: {},
    find(requestedName) {
      const name = names.find(other => other.toLowerCase() === requestedName.toLowerCase());
      return name ? createMemorySource(name, toBytes(files[name])) : null;
    },
  };
}

/** Reads the files of a directory whose names start with `prefix`. */
export function readDirectoryFiles(directory: string, prefix = ''): Record<string, Uint8Array> {
  const entries = readdirSync(directory, {withFileTypes: true}).filter(
    entry => entry.isFile() && entry.name.startsWith(prefix),
  );
  return Object.fromEntries(
    entries.map(({name}) => [name, new Uint8Array(readFileSync(path.join(directory, name)))]),
  );
}
