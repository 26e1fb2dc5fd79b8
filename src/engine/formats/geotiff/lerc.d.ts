declare module 'lerc' {
  interface DecodedBlob {
    /** One array for each blob, of the type that the blob declares. */
    pixels: ArrayLike<number>[];
    /** Zero for a pixel without a value. */
    mask?: Uint8Array | null;
  }

  const Lerc: {
    decode(blob: ArrayBuffer, options: {returnPixelInterleavedDims: boolean}): DecodedBlob;
  };
  export default Lerc;
}
