import type {OutputChunk, PythonEvent} from '../../model/scripts/protocol';

const INTERVAL_MS = 200;
/** A script that prints little sees each line at once. High-rate output is sent in batches. */
const MAX_MESSAGES_PER_INTERVAL = 4;
const MAX_BUFFERED_LENGTH = 64_000;
const MAX_BUFFERED_CHUNK_COUNT = 1000;

/** Limits the rate and the size of console output, keeping its end. */
export class OutputBuffer {
  private chunks: OutputChunk[] = [];
  private length = 0;
  private hasGap = false;
  private intervalStart = 0;
  private messageCount = 0;

  constructor(private readonly send: (event: PythonEvent) => void) {}

  write(stream: OutputChunk['stream'], text: string): void {
    const last = this.chunks.at(-1);
    if (last?.stream === stream) {
      last.text += text;
    } else {
      this.chunks.push({stream, text});
    }
    this.length += text.length;
    if (
      this.length > 2 * MAX_BUFFERED_LENGTH ||
      this.chunks.length > 2 * MAX_BUFFERED_CHUNK_COUNT
    ) {
      this.dropOldest();
    }
    this.flushIfDue();
  }

  flushIfDue(): void {
    const now = Date.now();
    if (now - this.intervalStart >= INTERVAL_MS) {
      // Above the rate limit, one message in each interval is enough.
      const isRateLimited =
        this.messageCount >= MAX_MESSAGES_PER_INTERVAL && this.chunks.length > 0;
      this.messageCount = isRateLimited ? MAX_MESSAGES_PER_INTERVAL - 1 : 0;
      this.intervalStart = now;
    }
    if (this.messageCount < MAX_MESSAGES_PER_INTERVAL) {
      this.flush();
    }
  }

  flush(): void {
    if (this.chunks.length > 0) {
      this.send({type: 'output', chunks: this.chunks, hasGap: this.hasGap});
      this.chunks = [];
      this.length = 0;
      this.hasGap = false;
      this.messageCount++;
    }
  }

  private dropOldest(): void {
    const keptChunks: OutputChunk[] = [];
    this.length = 0;
    for (const {stream, text} of this.chunks.slice(-MAX_BUFFERED_CHUNK_COUNT).reverse()) {
      if (this.length < MAX_BUFFERED_LENGTH) {
        keptChunks.unshift({stream, text: text.slice(this.length - MAX_BUFFERED_LENGTH)});
        this.length += keptChunks[0].text.length;
      }
    }
    this.chunks = keptChunks;
    this.hasGap = true;
  }
}
