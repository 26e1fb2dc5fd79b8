const INITIAL_CAPACITY = 1024;
export const MAX_UTF8_BYTES_PER_CODE_UNIT = 3;

const utf8Encoder = new TextEncoder();

/** The size at which a writer flushes its bytes. */
export const CHUNK_BYTES = 512 * 1024;

/** Appends numbers, little-endian unless named otherwise, to a buffer that grows. */
export class ByteWriter {
  length = 0;
  private bytes = new Uint8Array(INITIAL_CAPACITY);
  private view = new DataView(this.bytes.buffer);

  writeUint8(value: number): void {
    const offset = this.extend(1);
    this.view.setUint8(offset, value);
  }

  writeInt16(value: number): void {
    const offset = this.extend(2);
    this.view.setInt16(offset, value, true);
  }

  writeInt32(value: number): void {
    const offset = this.extend(4);
    this.view.setInt32(offset, value, true);
  }

  writeInt32BigEndian(value: number): void {
    const offset = this.extend(4);
    this.view.setInt32(offset, value, false);
  }

  writeInt64(value: bigint): void {
    const offset = this.extend(8);
    this.view.setBigInt64(offset, value, true);
  }

  writeFloat64(value: number): void {
    const offset = this.extend(8);
    this.view.setFloat64(offset, value, true);
  }

  writeBytes(bytes: ArrayLike<number>): void {
    const offset = this.extend(bytes.length);
    this.bytes.set(bytes, offset);
  }

  writeAscii(text: string): void {
    const offset = this.extend(text.length);
    for (let index = 0; index < text.length; index++) {
      this.bytes[offset + index] = text.charCodeAt(index);
    }
  }

  writeUtf8(text: string): void {
    const offset = this.extend(text.length * MAX_UTF8_BYTES_PER_CODE_UNIT);
    this.length = offset + utf8Encoder.encodeInto(text, this.bytes.subarray(offset)).written;
  }

  writeFill(count: number, value = 0): void {
    const offset = this.extend(count);
    this.bytes.fill(value, offset, offset + count);
  }

  /** Returns a copy of what was written and empties the writer. */
  takeBytes(): Uint8Array {
    const bytes = this.bytes.slice(0, this.length);
    this.length = 0;
    return bytes;
  }

  /** Appends what was written to `target` and empties the writer. */
  moveBytesTo(target: ByteWriter): void {
    target.writeBytes(this.bytes.subarray(0, this.length));
    this.length = 0;
  }

  /** Returns the offset of the new bytes. It may replace `bytes` and `view`. */
  private extend(count: number): number {
    const offset = this.length;
    this.length += count;
    if (this.length > this.bytes.length) {
      const larger = new Uint8Array(this.length * 2);
      larger.set(this.bytes);
      this.bytes = larger;
      this.view = new DataView(larger.buffer);
    }
    return offset;
  }
}
