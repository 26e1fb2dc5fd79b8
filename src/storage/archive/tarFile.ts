/**
 * Plain files in a POSIX ustar archive: https://pubs.opengroup.org/onlinepubs/9699919799/utilities/pax.html.
 * Contents pass from file to file as base64 text, so the app thread never decodes them.
 */

import {fromByteArray, toByteArray} from 'base64-js';
import {BYTES_PER_MEGABYTE} from '../../model/limits';
import type {FileSystem} from '../../services/fileSystem';

const BLOCK_SIZE = 512;
const END_BLOCK_COUNT = 2;
const COPY_CHUNK_BYTES = 3 * BYTES_PER_MEGABYTE;
const REGULAR_FILE = '0';

const HEADER = {
  name: {offset: 0, length: 100},
  mode: {offset: 100, length: 8},
  size: {offset: 124, length: 12},
  modifiedAt: {offset: 136, length: 12},
  checksum: {offset: 148, length: 8},
  type: {offset: 156, length: 1},
  magic: {offset: 257, length: 8},
};

/** Relative, ASCII, and without a `.` or `..` component. */
const SAFE_NAME = /^\w[\w.-]*(\/\w[\w.-]*)*$/;

type HeaderField = (typeof HEADER)[keyof typeof HEADER];

export interface TarEntry {
  name: string;
  size: number;
  /** Of the content, within the archive. */
  offset: number;
}

/** Is called with the size of each copied chunk, and may throw to stop the copy. */
export type ChunkListener = (byteCount: number) => void;

function getPaddedSize(size: number): number {
  return Math.ceil(size / BLOCK_SIZE) * BLOCK_SIZE;
}

/** The checksum counts its own field as spaces. */
function computeChecksum(header: Uint8Array): number {
  const {offset, length} = HEADER.checksum;
  return header.reduce(
    (sum, byte, index) => sum + (index >= offset && index < offset + length ? 0x20 : byte),
    0,
  );
}

function createHeader(name: string, size: number): Uint8Array {
  if (!SAFE_NAME.test(name) || name.length > HEADER.name.length) {
    throw new Error(`name cannot be archived: name=${name}`);
  }
  const header = new Uint8Array(BLOCK_SIZE);
  const setText = ({offset}: HeaderField, text: string) =>
    header.set(
      Array.from(text, character => character.charCodeAt(0)),
      offset,
    );
  const setOctal = (field: HeaderField, value: number) =>
    setText(field, value.toString(8).padStart(field.length - 1, '0'));
  setText(HEADER.name, name);
  setOctal(HEADER.mode, 0o644);
  setOctal(HEADER.size, size);
  setOctal(HEADER.modifiedAt, Math.floor(Date.now() / 1000));
  setText(HEADER.type, REGULAR_FILE);
  setText(HEADER.magic, ['ustar', '00'].join('\0'));
  setOctal(HEADER.checksum, computeChecksum(header));
  return header;
}

/** Returns null for anything but the header of a regular file with a safe name. */
function parseHeader(header: Uint8Array): {name: string; size: number} | null {
  const getText = ({offset, length}: HeaderField) =>
    String.fromCharCode(...header.subarray(offset, offset + length)).split('\0')[0];
  const name = getText(HEADER.name);
  const size = Number.parseInt(getText(HEADER.size), 8);
  const isIntact = Number.parseInt(getText(HEADER.checksum), 8) === computeChecksum(header);
  return isIntact && getText(HEADER.type) === REGULAR_FILE && SAFE_NAME.test(name) && size >= 0
    ? {name, size}
    : null;
}

async function appendRange(
  files: FileSystem,
  path: string,
  {offset, size}: Omit<TarEntry, 'name'>,
  destinationPath: string,
  onChunk: ChunkListener,
): Promise<void> {
  for (let start = 0; start < size; start += COPY_CHUNK_BYTES) {
    const length = Math.min(COPY_CHUNK_BYTES, size - start);
    await files.appendBase64(
      destinationPath,
      await files.readBase64(path, {offset: offset + start, length}),
    );
    onChunk(length);
  }
}

export async function writeTarFile(
  files: FileSystem,
  archivePath: string,
  members: {name: string; path: string; size: number}[],
  onChunk: ChunkListener,
): Promise<void> {
  const appendBytes = (bytes: Uint8Array) => files.appendBase64(archivePath, fromByteArray(bytes));
  for (const {name, path, size} of members) {
    await appendBytes(createHeader(name, size));
    await appendRange(files, path, {offset: 0, size}, archivePath, onChunk);
    await appendBytes(new Uint8Array(getPaddedSize(size) - size));
  }
  await appendBytes(new Uint8Array(END_BLOCK_COUNT * BLOCK_SIZE));
}

/** Returns null when the file is not a complete archive of safely named files. */
export async function listTarEntries(
  files: FileSystem,
  archivePath: string,
): Promise<TarEntry[] | null> {
  const archiveSize = await files.getSize(archivePath);
  const entries: TarEntry[] = [];
  for (let offset = 0; offset + BLOCK_SIZE <= archiveSize; ) {
    const header = toByteArray(await files.readBase64(archivePath, {offset, length: BLOCK_SIZE}));
    if (header.every(byte => byte === 0)) {
      return entries;
    }
    const entry = parseHeader(header);
    if (!entry) {
      return null;
    }
    entries.push({...entry, offset: offset + BLOCK_SIZE});
    offset += BLOCK_SIZE + getPaddedSize(entry.size);
  }
  return null;
}

export async function extractTarEntry(
  files: FileSystem,
  archivePath: string,
  entry: TarEntry,
  destinationPath: string,
  onChunk: ChunkListener,
): Promise<void> {
  await files.writeBase64(destinationPath, '');
  await appendRange(files, archivePath, entry, destinationPath, onChunk);
}
