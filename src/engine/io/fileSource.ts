import {AppError, getErrorMessage} from '../../model/errors/AppError';
import {BYTES_PER_MEGABYTE} from '../../model/limits';
import {getSegmentPath} from '../../model/paths';
import type {StoredFile} from '../../model/source';
import {createBlockSource} from './blockSource';
import {createMemorySource, type ByteSource} from './ByteSource';
import {isChromium} from './isChromium';

declare const FileReaderSync: new () => {readAsArrayBuffer(blob: Blob): ArrayBuffer};

const READ_AHEAD_BYTES = BYTES_PER_MEGABYTE;
const MAX_READ_AHEAD_BYTES = 8 * BYTES_PER_MEGABYTE;
const CACHED_BYTES = 32 * BYTES_PER_MEGABYTE;

function createUnreadableError(fileName: string, detail: string): AppError {
  return new AppError('fileUnreadable', `cannot read file: name=${fileName}, ${detail}`, {
    fileName,
  });
}

/** Android's WebView refuses `fetch` of a file, and readers need their bytes synchronously. */
function loadUrl(url: URL, responseType: 'blob' | 'arraybuffer', fileName: string): unknown {
  const request = new XMLHttpRequest();
  request.open('GET', url, false);
  request.responseType = responseType;
  try {
    request.send();
  } catch (error) {
    throw createUnreadableError(fileName, getErrorMessage(error));
  }
  // A file URL has status 0.
  if (request.status >= 400 || request.response === null) {
    throw createUnreadableError(fileName, `status=${request.status}`);
  }
  return request.response;
}

function resolvePath(path: string, directoryUrl: URL): URL {
  return new URL(path.split('/').map(encodeURIComponent).join('/'), directoryUrl);
}

function assertSize(fileName: string, size: number, expectedSize: number): void {
  if (size !== expectedSize) {
    throw createUnreadableError(fileName, `size=${size}, expectedSize=${expectedSize}`);
  }
}

/**
 * Chromium keeps two copies of an `arraybuffer` response until a full garbage collection. WebKit
 * does not, and takes ten times as long to pass a Blob through its network process.
 */
function loadSegment(url: URL, fileName: string): ArrayBuffer {
  return isChromium()
    ? new FileReaderSync().readAsArrayBuffer(loadUrl(url, 'blob', fileName) as Blob)
    : (loadUrl(url, 'arraybuffer', fileName) as ArrayBuffer);
}

function openSegmentedFile(file: StoredFile, segmentSize: number, dataUrl: URL): ByteSource {
  return createBlockSource({
    name: file.name,
    size: file.size,
    blockSize: segmentSize,
    cachedBlockCount: Math.max(2, CACHED_BYTES / segmentSize),
    releasesBlocks: true,
    readBlock(index) {
      const url = resolvePath(getSegmentPath(file.path, index), dataUrl);
      const bytes = new Uint8Array(loadSegment(url, file.name));
      assertSize(file.name, bytes.length, Math.min(segmentSize, file.size - index * segmentSize));
      return bytes;
    },
  });
}

function openWholeFile(file: StoredFile, dataUrl: URL): ByteSource {
  let blob: Blob | undefined;
  let latestRead = {start: 0, bytes: new Uint8Array(0)};

  function readBytes(start: number, length: number): Uint8Array<ArrayBuffer> {
    blob ??= loadUrl(resolvePath(file.path, dataUrl), 'blob', file.name) as Blob;
    assertSize(file.name, blob.size, file.size);
    return new Uint8Array(
      new FileReaderSync().readAsArrayBuffer(blob.slice(start, start + length)),
    );
  }

  const blockSource = createBlockSource({
    name: file.name,
    size: file.size,
    blockSize: READ_AHEAD_BYTES,
    cachedBlockCount: CACHED_BYTES / READ_AHEAD_BYTES,
    readBlock(index) {
      const start = index * READ_AHEAD_BYTES;
      const latestEnd = latestRead.start + latestRead.bytes.length;
      if (start < latestRead.start || start >= latestEnd) {
        // Each read is a round trip to another process, so a sequential scan reads ever more.
        const scanLength = start === latestEnd ? 4 * latestRead.bytes.length : 0;
        const length = Math.min(MAX_READ_AHEAD_BYTES, Math.max(READ_AHEAD_BYTES, scanLength));
        latestRead = {start, bytes: readBytes(start, length)};
      }
      const offset = start - latestRead.start;
      return latestRead.bytes.subarray(offset, offset + READ_AHEAD_BYTES);
    },
  });
  return {...blockSource, readCopy: () => readBytes(0, file.size)};
}

/** Opens a file of the data directory at `dataUrl`. Nothing is loaded before the first read. */
export function openStoredFile(file: StoredFile, dataUrl: URL): ByteSource {
  return file.segmentSize
    ? openSegmentedFile(file, file.segmentSize, dataUrl)
    : openWholeFile(file, dataUrl);
}

/** Loads a whole file of unknown size from the directory at `directoryUrl`. */
export function loadFile(path: string, directoryUrl: URL): ByteSource {
  const buffer = loadUrl(resolvePath(path, directoryUrl), 'arraybuffer', path) as ArrayBuffer;
  return createMemorySource(path, new Uint8Array(buffer));
}
