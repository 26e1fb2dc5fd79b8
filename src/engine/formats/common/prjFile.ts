import {BYTES_PER_MEGABYTE} from '../../../model/limits';
import type {FileSet, VectorReader} from '../driver';
import {decodeText} from './encoding';
import {findSibling, getBaseName} from './siblings';

/** Reads the CRS from the `.prj` beside `name`; an absent or blank one is reported as missing. */
export function readPrjFile(
  name: string,
  files: FileSet,
): Pick<VectorReader, 'crs' | 'missingCrsFile'> {
  const source = findSibling(name, files, '.prj');
  const text = source ? decodeText(source.readRange(0, BYTES_PER_MEGABYTE)).trim() : '';
  return text
    ? {crs: {type: 'text', text}}
    : {crs: null, missingCrsFile: `${getBaseName(name)}.prj`};
}
