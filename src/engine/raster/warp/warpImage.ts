import type {Bounds} from '../../../model/geometry';
import {RGBA_BAND_COUNT, type RgbaImage} from '../codecs/platformImage';
import type {WarpCell, WarpMesh} from './warpMesh';

export type Resampling = 'nearest' | 'bilinear';

/** A decoded image and the rectangle of the source space that it fills. */
export interface PlacedImage extends RgbaImage {
  bounds: Bounds;
}

/** A pixel is one little-endian word: red in the low byte, alpha in the high byte. */
const EVEN_CHANNELS = 0x00ff00ff;
const OPAQUE = 0xff;

/** Mixes two channels of each pixel at once. `weight` of `second` is 0 to 256. */
function mixPixels(first: number, second: number, weight: number): number {
  const even =
    Math.imul(first & EVEN_CHANNELS, 256 - weight) + Math.imul(second & EVEN_CHANNELS, weight);
  const odd =
    Math.imul((first >>> 8) & EVEN_CHANNELS, 256 - weight) +
    Math.imul((second >>> 8) & EVEN_CHANNELS, weight);
  return ((even >>> 8) & EVEN_CHANNELS) | (odd & ~EVEN_CHANNELS);
}

/** Beside a transparent pixel the nearest one is taken, so that no-data does not tint the edge. */
function sampleBilinear(
  pixels: Int32Array,
  width: number,
  height: number,
  x: number,
  y: number,
): number {
  const centerX = Math.max(x - 0.5, 0);
  const centerY = Math.max(y - 0.5, 0);
  const column = centerX | 0;
  const row = centerY | 0;
  const index = row * width + column;
  const right = column + 1 < width ? 1 : 0;
  const below = row + 1 < height ? width : 0;
  const topLeft = pixels[index];
  const topRight = pixels[index + right];
  const bottomLeft = pixels[index + below];
  const bottomRight = pixels[index + below + right];
  if ((topLeft & topRight & bottomLeft & bottomRight) >>> 24 !== OPAQUE) {
    return pixels[(y | 0) * width + (x | 0)];
  }
  const columnWeight = ((centerX - column) * 256) | 0;
  const rowWeight = ((centerY - row) * 256) | 0;
  return mixPixels(
    mixPixels(topLeft, topRight, columnWeight),
    mixPixels(bottomLeft, bottomRight, columnWeight),
    rowWeight,
  );
}

export function getPixelWords({pixels}: RgbaImage): Int32Array {
  return new Int32Array(pixels.buffer, pixels.byteOffset, pixels.length / RGBA_BAND_COUNT);
}

export function createRgbaImage(width: number, height: number): RgbaImage {
  return {width, height, pixels: new Uint8ClampedArray(width * height * RGBA_BAND_COUNT)};
}

function warpCell(
  cell: WarpCell,
  {window, sourceBounds}: WarpMesh,
  image: PlacedImage,
  isBilinear: boolean,
  output: Int32Array,
): void {
  const {width, height, bounds} = image;
  const toImageX = (x: number) => ((x - bounds[0]) * width) / (bounds[2] - bounds[0]);
  const toImageY = (y: number) => ((y - bounds[1]) * height) / (bounds[3] - bounds[1]);
  const minX = Math.max(0, toImageX(sourceBounds[0]));
  const minY = Math.max(0, toImageY(sourceBounds[1]));
  const maxX = Math.min(width, toImageX(sourceBounds[2]));
  const maxY = Math.min(height, toImageY(sourceBounds[3]));
  const xValues = cell.corners.map(([x]) => toImageX(x));
  const yValues = cell.corners.map(([, y]) => toImageY(y));
  if (
    Math.max(...xValues) < minX ||
    Math.min(...xValues) > maxX ||
    Math.max(...yValues) < minY ||
    Math.min(...yValues) > maxY
  ) {
    return;
  }
  const pixels = getPixelWords(image);
  const columnCount = Math.min(cell.size, window.left + window.width - cell.left);
  const rowCount = Math.min(cell.size, window.top + window.height - cell.top);
  for (let row = 0; row < rowCount; row++) {
    const fraction = (row + 0.5) / cell.size;
    const leftX = xValues[0] + (xValues[2] - xValues[0]) * fraction;
    const leftY = yValues[0] + (yValues[2] - yValues[0]) * fraction;
    const stepX = (xValues[1] + (xValues[3] - xValues[1]) * fraction - leftX) / cell.size;
    const stepY = (yValues[1] + (yValues[3] - yValues[1]) * fraction - leftY) / cell.size;
    const start = (cell.top + row - window.top) * window.width + cell.left - window.left;
    for (let column = 0; column < columnCount; column++) {
      const x = leftX + stepX * (column + 0.5);
      const y = leftY + stepY * (column + 0.5);
      if (x >= minX && x < maxX && y >= minY && y < maxY) {
        output[start + column] = isBilinear
          ? sampleBilinear(pixels, width, height, x, y)
          : pixels[(y | 0) * width + (x | 0)];
      }
    }
  }
}

/** Resamples images into the mesh's window. Where they overlap, a later one replaces an earlier. */
export function warpImages(
  mesh: WarpMesh,
  images: PlacedImage[],
  resampling: Resampling,
): RgbaImage {
  const target = createRgbaImage(mesh.window.width, mesh.window.height);
  const output = getPixelWords(target);
  for (const image of images) {
    for (const cell of mesh.cells) {
      warpCell(cell, mesh, image, resampling === 'bilinear', output);
    }
  }
  return target;
}
