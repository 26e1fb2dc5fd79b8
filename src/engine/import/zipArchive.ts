/** Reads ZIP members on demand. Layout: PKWARE APPNOTE.TXT, sections 4.3.7, 4.3.12 and 4.3.16. */
import {buf as computeCrc32} from 'crc-32';
import {Inflate} from 'fflate';
import {AppError, getErrorMessage} from '../../model/errors/AppError';
import {assertFileSize} from '../../model/fileSize';
import {BYTES_PER_MEGABYTE} from '../../model/limits';
import {createDamagedError} from '../formats/common/errors';
import type {ByteSource} from '../io/ByteSource';
import {createStreamSource, StreamCache} from '../io/streamSource';

const END_RECORD = {signature: 0x06054b50, size: 22, entryCount: 10, directoryOffset: 16};
const DIRECTORY_ENTRY = {
  signature: 0x02014b50,
  size: 46,
  flags: 8,
  method: 10,
  crc: 16,
  packedSize: 20,
  unpackedSize: 24,
  nameLength: 28,
  extraLength: 30,
  commentLength: 32,
  headerOffset: 42,
};
const LOCAL_HEADER = {size: 30, nameLength: 26, extraLength: 28};
const MAX_COMMENT_LENGTH = 0xffff;
const METHOD = {stored: 0, deflate: 8};
const ENCRYPTED_FLAG = 1;
/** Deflate expands at most 1,032 times, so one step never unpacks more than 68 MB. */
const INFLATE_STEP_BYTES = 65536;
/** A larger member is unpacked again for each scan, which takes longer but little memory. */
const MAX_WHOLE_MEMBER_BYTES = 100 * BYTES_PER_MEGABYTE;
/** Of the members that are held whole, however many an archive has. */
const MAX_UNPACKED_BYTES = 200 * BYTES_PER_MEGABYTE;

/** The resource forks that macOS adds look like datasets. */
const IGNORED_MEMBER_PATTERN = /(^|\/)(__MACOSX\/|\._)|\/$/;
const UNSAFE_PATH_PATTERN = /^\/|^[a-z]:|(^|\/)\.\.(\/|$)/i;

interface Member {
  path: string;
  isEncrypted: boolean;
  method: number;
  crc: number;
  packedSize: number;
  unpackedSize: number;
  headerOffset: number;
}

function readView(archive: ByteSource, offset: number, length: number): DataView {
  const bytes = archive.readRange(offset, length);
  return new DataView(bytes.buffer, bytes.byteOffset, bytes.length);
}

/** Russian Windows writes member names in its OEM code page, which is never valid UTF-8. */
function decodeMemberName(bytes: Uint8Array): string {
  const name = new TextDecoder().decode(bytes);
  return name.includes('\ufffd') ? new TextDecoder('ibm866').decode(bytes) : name;
}

function readEndRecord(archive: ByteSource): DataView {
  const tailOffset = Math.max(0, archive.size - END_RECORD.size - MAX_COMMENT_LENGTH);
  const tail = readView(archive, tailOffset, archive.size);
  for (let offset = tail.byteLength - END_RECORD.size; offset >= 0; offset--) {
    if (tail.getUint32(offset, true) === END_RECORD.signature) {
      return readView(archive, tailOffset + offset, END_RECORD.size);
    }
  }
  throw createDamagedError(archive.name, 'the ZIP directory is missing');
}

function readDirectory(archive: ByteSource): Member[] {
  const end = readEndRecord(archive);
  const members: Member[] = [];
  let offset = end.getUint32(END_RECORD.directoryOffset, true);
  while (members.length < end.getUint16(END_RECORD.entryCount, true)) {
    const entry = readView(archive, offset, DIRECTORY_ENTRY.size);
    if (
      entry.byteLength < DIRECTORY_ENTRY.size ||
      entry.getUint32(0, true) !== DIRECTORY_ENTRY.signature
    ) {
      throw createDamagedError(archive.name, `no ZIP directory entry at offset ${offset}`);
    }
    const nameLength = entry.getUint16(DIRECTORY_ENTRY.nameLength, true);
    const name = decodeMemberName(archive.readRange(offset + DIRECTORY_ENTRY.size, nameLength));
    members.push({
      path: name.replaceAll('\\', '/'),
      isEncrypted: entry.getUint16(DIRECTORY_ENTRY.flags, true) % 2 === ENCRYPTED_FLAG,
      method: entry.getUint16(DIRECTORY_ENTRY.method, true),
      crc: entry.getInt32(DIRECTORY_ENTRY.crc, true),
      packedSize: entry.getUint32(DIRECTORY_ENTRY.packedSize, true),
      unpackedSize: entry.getUint32(DIRECTORY_ENTRY.unpackedSize, true),
      headerOffset: entry.getUint32(DIRECTORY_ENTRY.headerOffset, true),
    });
    offset +=
      DIRECTORY_ENTRY.size +
      nameLength +
      entry.getUint16(DIRECTORY_ENTRY.extraLength, true) +
      entry.getUint16(DIRECTORY_ENTRY.commentLength, true);
  }
  return members;
}

function* unpackMember(archive: ByteSource, member: Member): Generator<Uint8Array> {
  if (member.isEncrypted || !Object.values(METHOD).includes(member.method)) {
    throw new Error(`member is encrypted or not deflated: method=${member.method}`);
  }
  const header = readView(archive, member.headerOffset, LOCAL_HEADER.size);
  const start =
    member.headerOffset +
    LOCAL_HEADER.size +
    header.getUint16(LOCAL_HEADER.nameLength, true) +
    header.getUint16(LOCAL_HEADER.extraLength, true);
  const pieces: Uint8Array[] = [];
  let length = 0;
  let crc = 0;
  function append(piece: Uint8Array): void {
    length += piece.length;
    if (length > member.unpackedSize) {
      throw new Error(`member is larger than it declares: unpackedSize=${member.unpackedSize}`);
    }
    crc = computeCrc32(piece, crc);
    pieces.push(piece);
  }
  const inflate = new Inflate(append);
  const packedSize = Math.min(member.packedSize, archive.size);
  for (let offset = 0; offset < packedSize; offset += INFLATE_STEP_BYTES) {
    const stepSize = Math.min(INFLATE_STEP_BYTES, packedSize - offset);
    const chunk = archive.readRange(start + offset, stepSize);
    if (member.method === METHOD.stored) {
      append(chunk);
    } else {
      inflate.push(chunk, offset + stepSize === packedSize);
    }
    yield* pieces.splice(0);
  }
  if (length !== member.unpackedSize || crc !== member.crc) {
    throw new Error('checksum mismatch');
  }
}

function openMember(
  archive: ByteSource,
  member: Member,
  name: string,
  cache: StreamCache,
): ByteSource {
  const size = member.unpackedSize;
  function* openStream(): Generator<Uint8Array> {
    try {
      yield* unpackMember(archive, member);
    } catch (error) {
      throw createDamagedError(name, getErrorMessage(error));
    }
  }
  if (size > MAX_WHOLE_MEMBER_BYTES) {
    return createStreamSource(name, size, openStream, cache);
  }
  return {
    name,
    size,
    readRange: (offset, length) =>
      offset >= 0 && offset < size && length > 0
        ? cache.load(openStream, size).subarray(offset, offset + length)
        : new Uint8Array(0),
  };
}

/** Returns the members, named `<archive name>/<path>`. Each is unpacked on its first read. */
export function listArchiveMembers(archive: ByteSource): ByteSource[] {
  const members = readDirectory(archive).filter(({path}) => !IGNORED_MEMBER_PATTERN.test(path));
  const cache = new StreamCache(MAX_UNPACKED_BYTES);
  return members.map(member => {
    const name = `${archive.name}/${member.path}`;
    if (UNSAFE_PATH_PATTERN.test(member.path)) {
      throw new AppError('unsafeArchive', `member is outside the archive: name=${name}`, {
        fileName: archive.name,
        memberName: member.path,
      });
    }
    assertFileSize(name, member.unpackedSize);
    return openMember(archive, member, name, cache);
  });
}
