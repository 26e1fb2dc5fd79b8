import type {FileSet} from '../formats/driver';
import type {ByteSource} from '../io/ByteSource';
import {listArchiveMembers} from './zipArchive';

const ARCHIVE_NAME_PATTERN = /\.(zip|kmz)$/i;

/** macOS and Windows spell an accented or Cyrillic letter with different code points. */
function foldName(name: string): string {
  return name.normalize().toLowerCase();
}

export function createFileSet(files: ByteSource[]): FileSet {
  const sources = files.flatMap(file =>
    ARCHIVE_NAME_PATTERN.test(file.name) ? listArchiveMembers(file) : [file],
  );
  const sourcesByName = new Map(sources.map(source => [foldName(source.name), source]));
  return {
    names: sources.map(source => source.name),
    find: name => sourcesByName.get(foldName(name)) ?? null,
  };
}
