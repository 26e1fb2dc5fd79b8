import {Zip, ZipDeflate} from 'fflate';
import {AppError} from '../../model/errors/AppError';
import {UTF_8} from '../formats/common/encoding';
import {ByteWriter, CHUNK_BYTES} from './ByteWriter';
import {createTextEncoder} from './encodings';

/** Offsets in SHP and TAB files are signed 32-bit numbers. */
const MAX_MEMBER_BYTES = 2 ** 31 - 1;
/** Higher levels take several times longer on coordinates and gain a few percent. */
const DEFLATE_LEVEL = 1;

export type ZipMember = [name: string, chunks: Iterable<Uint8Array>];

/**
 * A piece of only ASCII is encoded several times faster than one with any other character, so the
 * pieces are not joined, and writers yield coordinates apart from attributes.
 */
function* encodeUtf8Chunks(pieces: Iterable<string>): Generator<Uint8Array> {
  const writer = new ByteWriter();
  for (const piece of pieces) {
    writer.writeUtf8(piece);
    if (writer.length >= CHUNK_BYTES) {
      yield writer.takeBytes();
    }
  }
  yield writer.takeBytes();
}

/** Each call of iconv-lite creates an encoder, so the pieces are joined first. */
function* encodeCodePageChunks(pieces: Iterable<string>, encoding: string): Generator<Uint8Array> {
  const encode = createTextEncoder(encoding);
  let text = '';
  for (const piece of pieces) {
    text += piece;
    if (text.length >= CHUNK_BYTES) {
      yield encode(text);
      text = '';
    }
  }
  yield encode(text);
}

/** Encodes small pieces of text into large chunks. */
export function encodeTextChunks(pieces: Iterable<string>, encoding = UTF_8): Iterable<Uint8Array> {
  return encoding === UTF_8 ? encodeUtf8Chunks(pieces) : encodeCodePageChunks(pieces, encoding);
}

/** Runs `generator` to its end, dropping its chunks, and returns its result. */
export function drainChunks<Result>(generator: Generator<Uint8Array, Result>): Result {
  let step = generator.next();
  while (!step.done) {
    step = generator.next();
  }
  return step.value;
}

/** Streams a ZIP archive. Each member is read only after the previous one has ended. */
export function* zipChunks(members: Iterable<ZipMember>): Generator<Uint8Array> {
  const output: Uint8Array[] = [];
  const archive = new Zip((error, chunk) => {
    if (error) {
      throw error;
    }
    output.push(chunk);
  });
  for (const [name, chunks] of members) {
    const member = new ZipDeflate(name, {level: DEFLATE_LEVEL});
    archive.add(member);
    let size = 0;
    for (const chunk of chunks) {
      size += chunk.length;
      if (size > MAX_MEMBER_BYTES) {
        throw new AppError('exportTooLarge', `member exceeds 2 GB: name=${name}`, {fileName: name});
      }
      member.push(chunk);
      yield* output.splice(0);
    }
    member.push(new Uint8Array(0), true);
  }
  archive.end();
  yield* output;
}
