import {deserializeError, type SerializedError} from '../../model/errors/AppError';

/** Its base64 text is 1 MiB. */
export const MAX_CHUNK_BYTES = 768 * 1024;
/** Enough to keep the bridge busy while the app writes. Each delays a map frame by about 25 ms. */
const MAX_PENDING_CHUNK_COUNT = 4;

/**
 * Sends the files of one request to the app, which acknowledges their chunks in order. A file may
 * start while the last chunks of the previous one are pending. The first failure fails all files.
 */
export class FileWriter {
  private sentCount = 0;
  private writtenCount = 0;
  private error: SerializedError | null = null;
  private readonly acknowledgementListeners: (() => void)[] = [];

  /** @param postChunk Takes over the buffer of `bytes`. */
  constructor(private readonly postChunk: (path: string, bytes: Uint8Array) => void) {}

  /** Copies each chunk before it asks for the next, so their buffer may be reused. */
  async writeFile(
    path: string,
    chunks: Iterable<Uint8Array> | AsyncIterable<Uint8Array>,
  ): Promise<number> {
    let size = 0;
    for await (const chunk of chunks) {
      for (let offset = 0; offset < chunk.length; offset += MAX_CHUNK_BYTES) {
        await this.sendChunk(path, chunk.slice(offset, offset + MAX_CHUNK_BYTES));
      }
      size += chunk.length;
    }
    if (size === 0) {
      await this.sendChunk(path, new Uint8Array(0));
    }
    await this.waitForWrittenCount(this.sentCount);
    return size;
  }

  acknowledgeChunk(error: SerializedError | null): void {
    this.writtenCount++;
    this.error ??= error;
    this.acknowledgementListeners.splice(0).forEach(listener => listener());
  }

  private async sendChunk(path: string, bytes: Uint8Array): Promise<void> {
    await this.waitForWrittenCount(this.sentCount + 1 - MAX_PENDING_CHUNK_COUNT);
    this.sentCount++;
    this.postChunk(path, bytes);
  }

  private async waitForWrittenCount(count: number): Promise<void> {
    while (!this.error && this.writtenCount < count) {
      await new Promise<void>(resolve => this.acknowledgementListeners.push(resolve));
    }
    if (this.error) {
      throw deserializeError(this.error);
    }
  }
}
