import {createTables, Inflater} from './inflate';

/** A match reaches this far back. */
const HISTORY_BYTES = 32 * 1024;
const MAX_STORED_BLOCK_BYTES = 64 * 1024;
const STEP_BYTES = 128 * 1024;
/** A step takes at most two bytes of input for each one of output. */
const MAX_STEP_INPUT_BYTES = 2 * STEP_BYTES + 1024;
const INPUT_BUFFER_BYTES = 4 * MAX_STEP_INPUT_BYTES;

/** Inflates a zlib stream of any length in constant memory. It does not verify the checksum. */
export class ZlibReader {
  private readonly input = new Uint8Array(INPUT_BUFFER_BYTES);
  private readonly output = new Uint8Array(HISTORY_BYTES + STEP_BYTES + MAX_STORED_BLOCK_BYTES);
  private readonly inflater = new Inflater(this.input, this.output, createTables());
  private inputLength = 0;
  private hasMoreInput = true;
  private readLength = 0;
  private hasFailed = false;

  /** @param chunks The stream, in pieces of at most `STEP_BYTES`. */
  constructor(private readonly chunks: Iterator<Uint8Array, void>) {}

  /** Fills `target`. Returns false when the stream ends before that. */
  readInto(target: Uint8Array): boolean {
    for (let length = 0; length < target.length; ) {
      const needsStep = this.readLength === this.inflater.outputLength;
      if (this.hasFailed || (needsStep && !this.inflateStep())) {
        return false;
      }
      const end = Math.min(this.inflater.outputLength, this.readLength + target.length - length);
      target.set(this.output.subarray(this.readLength, end), length);
      length += end - this.readLength;
      this.readLength = end;
    }
    return true;
  }

  private inflateStep(): boolean {
    const {inflater} = this;
    if (inflater.hasEnded) {
      return false;
    }
    if (inflater.outputLength > HISTORY_BYTES) {
      this.output.copyWithin(0, inflater.outputLength - HISTORY_BYTES, inflater.outputLength);
      inflater.outputLength = this.readLength = HISTORY_BYTES;
    }
    if (this.hasMoreInput && this.inputLength - (inflater.bitOffset >>> 3) < MAX_STEP_INPUT_BYTES) {
      this.refillInput();
    }
    // It stays set when the step throws, so that no later read continues from the damage.
    this.hasFailed = true;
    inflater.readStep(HISTORY_BYTES + STEP_BYTES);
    this.hasFailed = inflater.bitOffset > 8 * this.inputLength;
    return !this.hasFailed;
  }

  private refillInput(): void {
    const {inflater, input} = this;
    const usedLength = inflater.bitOffset >>> 3;
    input.copyWithin(0, usedLength, this.inputLength);
    inflater.bitOffset -= 8 * usedLength;
    this.inputLength -= usedLength;
    while (this.inputLength < 2 * MAX_STEP_INPUT_BYTES) {
      const chunk = this.chunks.next();
      if (chunk.done) {
        this.hasMoreInput = false;
        return;
      }
      input.set(chunk.value, this.inputLength);
      this.inputLength += chunk.value.length;
    }
  }
}
