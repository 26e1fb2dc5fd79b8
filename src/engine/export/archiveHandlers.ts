import {AppError, getErrorMessage} from '../../model/errors/AppError';
import {BYTES_PER_MEGABYTE} from '../../model/limits';
import {compressArchive, decompressArchive} from '../../model/protocol/archive';
import type {ByteSource} from '../io/ByteSource';
import {handle, type EngineContext} from '../runtime/EngineContext';
import {MAX_CHUNK_BYTES} from '../runtime/FileWriter';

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
      controller.enqueue(source.readRange(offset, READ_STEP_BYTES) as Uint8Array<ArrayBuffer>);
      context.reportProgress(offset / source.size);
      offset += READ_STEP_BYTES;
    },
  });
}

/**
 * Joins the small pieces of a stream, since each written chunk is a round trip to the app.
 * Each chunk is valid until the next is requested.
 */
async function* readLargeChunks(stream: ReadableStream<Uint8Array>): AsyncGenerator<Uint8Array> {
  const reader = stream.getReader();
  const chunk = new Uint8Array(MAX_CHUNK_BYTES);
  let length = 0;
  for (let step = await reader.read(); !step.done; step = await reader.read()) {
    for (let offset = 0; offset < step.value.length; ) {
      const bytes = step.value.subarray(offset, offset + chunk.length - length);
      chunk.set(bytes, length);
      offset += bytes.length;
      length += bytes.length;
      if (length === chunk.length) {
        yield chunk;
        length = 0;
      }
    }
  }
  yield chunk.subarray(0, length);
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
