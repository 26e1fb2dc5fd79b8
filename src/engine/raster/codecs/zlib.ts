/** The web engine's zlib is several times faster than a JavaScript one. */

function openStream(
  bytes: Uint8Array,
  stream: CompressionStream | DecompressionStream,
): ReadableStream<Uint8Array> {
  const input = new ReadableStream<BufferSource>({
    start(controller) {
      controller.enqueue(bytes as Uint8Array<ArrayBuffer>);
      controller.close();
    },
  });
  return input.pipeThrough(stream);
}

/** Returns at most `maxLength` bytes of a zlib stream; the rest is never decompressed. */
export async function decompressZlib(bytes: Uint8Array, maxLength: number): Promise<Uint8Array> {
  const reader = openStream(bytes, new DecompressionStream('deflate')).getReader();
  const output = new Uint8Array(maxLength);
  let length = 0;
  while (length < maxLength) {
    const {value} = await reader.read();
    if (!value) {
      break;
    }
    output.set(value.subarray(0, maxLength - length), length);
    length += value.length;
  }
  return output.subarray(0, length);
}

export async function compressZlib(bytes: Uint8Array): Promise<Uint8Array> {
  return new Uint8Array(
    await new Response(openStream(bytes, new CompressionStream('deflate'))).arrayBuffer(),
  );
}
