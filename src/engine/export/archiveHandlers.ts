import {AppError, getErrorMessage} from '../../model/errors/AppError';
import {BYTES_PER_MEGABYTE} from '../../model/limits';
import {compressArchive, decompressArchive} from '../../model/protocol/archive';
import type {ByteSource} from '../io/ByteSource';
import {handle, type EngineContext} from '../runtime/EngineContext';

/** Deflate expands at most 1,032 times, which bounds what one step unpacks. */
const READ_STEP_BYTES = BYTES_PER_MEGABYTE / 8;

function streamFile(source: ByteSource, context: EngineContext): ReadableStream<BufferSource> {
  let offset = 0;
  return new ReadableStream({
    pull(controller) {
      if (offset >= source.size) {
        controller.close();
        return;
      }
      controller.enqueue(source.readRange(offset, READ_STEP_BYTES).slice());
      context.reportProgress(offset / source.size);
      offset += READ_STEP_BYTES;
    },
  });
}

/** Joins the small pieces of a stream, since each written chunk is a round trip to the app. */
async function* readLargeChunks(stream: ReadableStream<Uint8Array>): AsyncGenerator<Uint8Array> {
  const reader = stream.getReader();
  let pieces: BlobPart[] = [];
  let size = 0;
  for (let isDone = false; !isDone; ) {
    const {done, value = new Uint8Array(0)} = await reader.read();
    isDone = done;
    pieces.push(value as BlobPart);
    size += value.length;
    if (isDone || size >= BYTES_PER_MEGABYTE) {
      yield new Uint8Array(await new Blob(pieces).arrayBuffer());
      pieces = [];
      size = 0;
    }
  }
}

export const archiveHandlers = [
  handle(compressArchive, async ({file, outputPath}, context) => {
    const stream = streamFile(context.openFile(file), context);
    await context.writeFile(
      outputPath,
      readLargeChunks(stream.pipeThrough(new CompressionStream('gzip'))),
    );
    return null;
  }),

  handle(decompressArchive, async ({file, outputPath}, context) => {
    const stream = streamFile(context.openFile(file), context);
    try {
      await context.writeFile(
        outputPath,
        readLargeChunks(stream.pipeThrough(new DecompressionStream('gzip'))),
      );
    } catch (error) {
      throw error instanceof AppError
        ? error
        : new AppError(
            'archiveInvalid',
            `invalid gzip data: name=${file.name}, ${getErrorMessage(error)}`,
            {fileName: file.name},
          );
    }
    return null;
  }),
];
