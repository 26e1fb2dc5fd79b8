import {releaseBytes} from '../../io/releaseBytes';

/**
 * Returns at most `maxLength` bytes of a zlib stream. The web engine's zlib is several times
 * faster than a JavaScript one.
 */
export async function decompressZlib(bytes: Uint8Array, maxLength: number): Promise<Uint8Array> {
  const stream = new DecompressionStream('deflate');
  const writer = stream.writable.getWriter();
  // A failure of either call also rejects the next read.
  Promise.allSettled([writer.write(bytes as Uint8Array<ArrayBuffer>), writer.close()]);
  const reader = stream.readable.getReader();
  const output = new Uint8Array(maxLength);
  let length = 0;
  while (length < maxLength) {
    const {value} = await reader.read();
    if (!value) {
      break;
    }
    output.set(value.subarray(0, maxLength - length), length);
    length += value.length;
    releaseBytes(value);
  }
  return output.subarray(0, length);
}
