/** Random access to the bytes of a file that never changes. */
export interface ByteSource {
  /** The name that the user knows, for error messages. */
  readonly name: string;
  readonly size: number;
  /**
   * Returns the bytes of the range, fewer only at the end of the file.
   * The result may be a view of a shared buffer: do not modify or transfer it.
   */
  readRange(offset: number, length: number): Uint8Array;
  /** Like `readRange`, but writes into `target` and allocates nothing. Returns the byte count. */
  readInto?(target: Uint8Array, offset: number): number;
  /**
   * Returns all bytes in a new buffer that the caller owns, in about half the time of a scan by
   * ranges. A file that is too large to hold in memory does not have it.
   */
  readCopy?(): Uint8Array;
}

export function createMemorySource(name: string, bytes: Uint8Array): ByteSource {
  return {
    name,
    size: bytes.length,
    readRange: (offset, length) => bytes.subarray(offset, offset + length),
  };
}

export function readAllBytes(source: ByteSource): Uint8Array {
  return source.readRange(0, source.size);
}

/** Returns `source` for a scan: a range is valid until the next is read, and makes no garbage. */
export function reuseRangeBuffer(source: ByteSource): ByteSource {
  const {readInto} = source;
  if (!readInto) {
    return source;
  }
  let buffer = new Uint8Array(0);
  return {
    name: source.name,
    size: source.size,
    readRange(offset, length) {
      buffer = length > buffer.length ? new Uint8Array(length) : buffer;
      return buffer.subarray(0, readInto(buffer.subarray(0, length), offset));
    },
  };
}
