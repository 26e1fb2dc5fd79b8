import {inflateZlib} from '../codecs/inflate';
import {applyDifferencing, undoDifferencing} from '../codecs/predictor';
import {compressZlib} from '../codecs/runLengthZlib';

export const TILE_PIXELS = 256;

/** Overwrites `bytes`, which are rows of `TILE_PIXELS` pixels. */
export function encodeTile(bytes: Uint8Array, pixelBytes: number): Uint8Array {
  applyDifferencing(bytes, TILE_PIXELS * pixelBytes, pixelBytes);
  return compressZlib(bytes);
}

export function decodeTile(compressed: Uint8Array, pixelBytes: number): Uint8Array {
  const bytes = inflateZlib(compressed, new Uint8Array(TILE_PIXELS * TILE_PIXELS * pixelBytes));
  undoDifferencing(bytes, TILE_PIXELS * pixelBytes, pixelBytes);
  return bytes;
}
