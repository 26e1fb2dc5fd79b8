import {applyDifferencing, undoDifferencing} from '../codecs/predictor';
import {compressZlib} from '../codecs/runLengthZlib';
import {decompressZlib} from '../codecs/zlib';

export const TILE_PIXELS = 256;

/** Overwrites `bytes`, which are rows of `TILE_PIXELS` pixels. */
export async function encodeTile(bytes: Uint8Array, pixelBytes: number): Promise<Uint8Array> {
  applyDifferencing(bytes, TILE_PIXELS * pixelBytes, pixelBytes);
  return compressZlib(bytes);
}

export async function decodeTile(compressed: Uint8Array, pixelBytes: number): Promise<Uint8Array> {
  const bytes = await decompressZlib(compressed, TILE_PIXELS * TILE_PIXELS * pixelBytes);
  undoDifferencing(bytes, TILE_PIXELS * pixelBytes, pixelBytes);
  return bytes;
}
