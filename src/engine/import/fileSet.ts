import type {FileSet} from '../formats/driver';
import type {ByteSource} from '../io/ByteSource';
import {listArchiveMembers} from './zipArchive';

function expandArchive(file: ByteSource): ByteSource[] {
  if (/\.kmz$/i.test(file.name)) {
    // The images in a KMZ are icons, not datasets.
    return listArchiveMembers(file).filter(member => /\.kml$/i.test(member.name));
  }
  return /\.zip$/i.test(file.name) ? listArchiveMembers(file) : [file];
}

/** macOS and Windows spell an accented or Cyrillic letter with different code points. */
function foldName(name: string): string {
  return name.normalize().toLowerCase();
}

export function createFileSet(files: ByteSource[]): FileSet {
  const sources = files.flatMap(expandArchive);
  const sourcesByName = new Map(sources.map(source => [foldName(source.name), source]));
  return {
    names: sources.map(source => source.name),
    scanResults: {},
    find: name => sourcesByName.get(foldName(name)) ?? null,
  };
}
