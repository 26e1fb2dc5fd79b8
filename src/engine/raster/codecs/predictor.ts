import type {BlockSampling, Samples} from '../RasterReader';

/** The fast path for RGB: one pass with three independent sums takes half the time of three. */
function undoTripleDifferencing(samples: Samples, rowStart: number, rowEnd: number): void {
  let red = 0;
  let green = 0;
  let blue = 0;
  for (let index = rowStart; index < rowEnd; index += 3) {
    samples[index] = red = (red + samples[index]) | 0;
    samples[index + 1] = green = (green + samples[index + 1]) | 0;
    samples[index + 2] = blue = (blue + samples[index + 2]) | 0;
  }
}

/** Replaces, in place, each sample's difference from the pixel on its left by the sample. */
export function undoDifferencing(samples: Samples, rowLength: number, pixelLength: number): void {
  for (let rowStart = 0; rowStart < samples.length; rowStart += rowLength) {
    const rowEnd = rowStart + rowLength;
    if (pixelLength === 3) {
      undoTripleDifferencing(samples, rowStart, rowEnd);
      continue;
    }
    for (let first = rowStart; first < rowStart + pixelLength; first++) {
      let sum = 0;
      for (let index = first; index < rowEnd; index += pixelLength) {
        sum = (sum + samples[index]) | 0;
        samples[index] = sum;
      }
    }
  }
}

/**
 * The fast path for 8-bit RGB imagery. It equals `subsampleBlock` after `undoDifferencing`, in
 * less time, because it stores only the sampled sums.
 */
export function subsampleRgbDifferences(
  bytes: Uint8Array,
  rowBytes: number,
  {columns, rows}: BlockSampling,
): Uint8Array {
  const samples = new Uint8Array(3 * columns.length * rows.length);
  let to = 0;
  for (let rowIndex = 0; rowIndex < rows.length; rowIndex++) {
    const rowStart = rows[rowIndex] * rowBytes;
    let from = rowStart;
    let red = 0;
    let green = 0;
    let blue = 0;
    for (let cell = 0; cell < columns.length; cell++, to += 3) {
      for (const last = rowStart + 3 * columns[cell]; from <= last; from += 3) {
        red = (red + bytes[from]) | 0;
        green = (green + bytes[from + 1]) | 0;
        blue = (blue + bytes[from + 2]) | 0;
      }
      samples[to] = red;
      samples[to + 1] = green;
      samples[to + 2] = blue;
    }
  }
  return samples;
}

/** `undoDifferencing` for the aligned bytes of 64-bit samples. */
export function undoWideDifferencing(
  bytes: Uint8Array,
  rowLength: number,
  pixelLength: number,
): void {
  const samples = new BigUint64Array(bytes.buffer, bytes.byteOffset, bytes.length / 8);
  for (let index = 0; index < samples.length; index++) {
    if (index % rowLength >= pixelLength) {
      samples[index] += samples[index - pixelLength];
    }
  }
}

/** The inverse of `undoDifferencing`. */
export function applyDifferencing(samples: Samples, rowLength: number, pixelLength: number): void {
  for (let rowStart = 0; rowStart < samples.length; rowStart += rowLength) {
    for (let index = rowStart + rowLength - 1; index >= rowStart + pixelLength; index--) {
      samples[index] -= samples[index - pixelLength];
    }
  }
}

/**
 * Undoes the floating-point predictor of TIFF Technical Note 3, which stores each row as
 * differenced byte planes, most significant first. Returns little-endian samples.
 */
export function undoFloatPredictor(
  bytes: Uint8Array,
  rowLength: number,
  pixelLength: number,
  sampleSize: number,
): Uint8Array {
  const rowBytes = rowLength * sampleSize;
  undoDifferencing(bytes, rowBytes, pixelLength);
  const output = new Uint8Array(bytes.length);
  for (let rowStart = 0; rowStart < bytes.length; rowStart += rowBytes) {
    for (let plane = 0; plane < sampleSize; plane++) {
      const from = rowStart + plane * rowLength;
      const to = rowStart + sampleSize - 1 - plane;
      for (let index = 0; index < rowLength; index++) {
        output[to + index * sampleSize] = bytes[from + index];
      }
    }
  }
  return output;
}
