import {AppError, getErrorMessage} from '../../model/errors/AppError';
import {BYTES_PER_MEGABYTE} from '../../model/limits';
import {compressArchive, decompressArchive} from '../../model/protocol/archive';
import {reuseRangeBuffer, type ByteSource} from '../io/ByteSource';
import {releaseReceivedBytes} from '../io/releaseBytes';
import {handle, type EngineContext} from '../runtime/EngineContext';
import {MAX_CHUNK_BYTES} from '../runtime/FileWriter';

/** Deflate expands at most 1,032 times, which bounds what one step unpacks. */
const READ_STEP_BYTES = BYTES_PER_MEGABYTE / 8;

async function feedStream(
  source: ByteSource,
  writer: WritableStreamDefaultWriter<BufferSource>,
  context: EngineContext,
): Promise<void> {
  const file = reuseRangeBuffer(source);
  for (let offset = 0; offset < file.size; offset += READ_STEP_BYTES) {
    await writer.write(file.readRange(offset, READ_STEP_BYTES) as BufferSource);
    context.reportProgress(offset / file.size);
  }
  await writer.close();
}

/** Returns what `transform` makes of the file. A failure to read the file fails the result. */
function transformFile(
  source: ByteSource,
  transform: CompressionStream | DecompressionStream,
  context: EngineContext,
): ReadableStream<Uint8Array> {
  const writer = transform.writable.getWriter();
  Promise.allSettled([feedStream(source, writer, context).catch(error => writer.abort(error))]);
  return transform.readable;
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
    if (step.value.length === step.value.buffer.byteLength) {
      releaseReceivedBytes(step.value);
    }
  }
  yield chunk.subarray(0, length);
}

export const archiveHandlers = [
  handle(compressArchive, async ({file, outputPath}, context) => {
    const stream = transformFile(context.openFile(file), new CompressionStream('gzip'), context);
    await context.writeFile(outputPath, readLargeChunks(stream));
    return null;
  }),

  handle(decompressArchive, async ({file, outputPath}, context) => {
    const stream = transformFile(context.openFile(file), new DecompressionStream('gzip'), context);
    try {
      await context.writeFile(outputPath, readLargeChunks(stream));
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
