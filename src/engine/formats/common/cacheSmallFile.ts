import {BYTES_PER_MEGABYTE} from '../../../model/limits';
import type {ByteSource} from '../../io/ByteSource';

/** The parsed content of a text file takes several times its size. */
const MAX_CACHED_FILE_BYTES = 20 * BYTES_PER_MEGABYTE;

/**
 * Returns the items of `parseFile` for repeated iteration. A small `source` is parsed once, now;
 * a large one is parsed again in each iteration.
 */
export function cacheSmallFile<Item>(
  source: ByteSource,
  parseFile: () => Generator<Item>,
): Iterable<Item> {
  return source.size <= MAX_CACHED_FILE_BYTES ? [...parseFile()] : {[Symbol.iterator]: parseFile};
}
