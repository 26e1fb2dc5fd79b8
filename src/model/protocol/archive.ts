import type {StoredFile} from '../source';
import {defineMethod} from './method';

interface Conversion {
  file: StoredFile;
  outputPath: string;
}

/** Writes `file` in the gzip format. */
export const compressArchive = defineMethod<Conversion, null>('compressArchive', 'job');

/** Rejects with `archiveInvalid` when `file` is not gzip data with a matching checksum. */
export const decompressArchive = defineMethod<Conversion, null>('decompressArchive', 'job');
