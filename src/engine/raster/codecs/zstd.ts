import {ZSTDDecoder} from 'zstddec';

const decoder = new ZSTDDecoder();

/**
 * Returns the content of a Zstandard frame, or no bytes when it is damaged or over `maxLength`.
 * Without a length the library trusts the frame's own, and its streaming mode loops on an error.
 */
export async function decompressZstd(bytes: Uint8Array, maxLength: number): Promise<Uint8Array> {
  await decoder.init();
  return decoder.decode(bytes, maxLength);
}
