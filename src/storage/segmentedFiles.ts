import {BYTES_PER_MEGABYTE} from '../model/limits';
import {getSegmentPath} from '../model/paths';
import type {StoredFile} from '../model/source';
import type {FileSystem} from '../services/fileSystem';

/** A WebView loads a file whole and ignores ranges, so the engine reads a larger one by segment. */
const MAX_WHOLE_FILE_BYTES = 100 * BYTES_PER_MEGABYTE;
/** WebKit holds four copies of a file while it loads it. */
const MAX_WHOLE_FILE_BYTES_IN_WEBKIT = 24 * BYTES_PER_MEGABYTE;
const SEGMENT_BYTES = 4 * BYTES_PER_MEGABYTE;

/** Replaces a large file with its segments; returns a small one as it is. */
export async function splitLargeFile(
  files: FileSystem,
  file: StoredFile,
  onProgress?: (fraction: number) => void,
): Promise<StoredFile> {
  const maxSize = files.isLoadedByWebKit ? MAX_WHOLE_FILE_BYTES_IN_WEBKIT : MAX_WHOLE_FILE_BYTES;
  if (file.size <= maxSize) {
    return file;
  }
  for (let offset = 0; offset < file.size; offset += SEGMENT_BYTES) {
    onProgress?.(offset / file.size);
    const length = Math.min(SEGMENT_BYTES, file.size - offset);
    const base64 = await files.readBase64(file.path, {offset, length});
    await files.writeBase64(getSegmentPath(file.path, offset / SEGMENT_BYTES), base64);
  }
  await files.remove(file.path);
  return {...file, segmentSize: SEGMENT_BYTES};
}
