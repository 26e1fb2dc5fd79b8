import type {Bounds} from '../../../model/geometry';
import type {Point} from '../../../model/viewport';
import {RGBA_BAND_COUNT, type RgbaImage} from '../codecs/platformImage';
import type {PixelWindow} from '../readWindow';
import {areApart, getCellBounds, type WarpCell, type WarpMesh} from './warpMesh';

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

/** An image, and how the source space maps to its pixels. */
interface ImageSampler {
  pixels: Int32Array;
  width: number;
  height: number;
  isBilinear: boolean;
  toImage(position: Point): Point;
  /** In pixels of the image. Nothing is drawn from outside. */
  clip: Bounds;
}

function createSampler(
  image: PlacedImage,
  sourceBounds: Bounds,
  resampling: Resampling,
): ImageSampler {
  const {width, height, bounds} = image;
  const toImage = ([x, y]: Point): Point => [
    ((x - bounds[0]) * width) / (bounds[2] - bounds[0]),
    ((y - bounds[1]) * height) / (bounds[3] - bounds[1]),
  ];
  const [minX, minY] = toImage([sourceBounds[0], sourceBounds[1]]);
  const [maxX, maxY] = toImage([sourceBounds[2], sourceBounds[3]]);
  return {
    pixels: getPixelWords(image),
    width,
    height,
    isBilinear: resampling === 'bilinear',
    toImage,
    clip: [Math.max(0, minX), Math.max(0, minY), Math.min(width, maxX), Math.min(height, maxY)],
  };
}

function isInside(clip: Bounds, x: number, y: number): boolean {
  return x >= clip[0] && x < clip[2] && y >= clip[1] && y < clip[3];
}

/** Fills `count` pixels of `output` from `start`, taking them from (`x`, `y`) on in equal steps. */
function warpRow(
  {pixels, width, height, isBilinear, clip}: ImageSampler,
  output: Int32Array,
  start: number,
  count: number,
  x: number,
  y: number,
  stepX: number,
  stepY: number,
): void {
  // The row is a straight line in the image, so its part inside the clip is one run of pixels.
  let first = 0;
  let last = count - 1;
  while (first <= last && !isInside(clip, x + stepX * first, y + stepY * first)) {
    first++;
  }
  while (first < last && !isInside(clip, x + stepX * last, y + stepY * last)) {
    last--;
  }
  if (isBilinear) {
    for (let column = first; column <= last; column++) {
      output[start + column] = sampleBilinear(
        pixels,
        width,
        height,
        x + stepX * column,
        y + stepY * column,
      );
    }
  } else {
    for (let column = first; column <= last; column++) {
      output[start + column] =
        pixels[((y + stepY * column) | 0) * width + ((x + stepX * column) | 0)];
    }
  }
}

function warpCell(
  cell: WarpCell,
  window: PixelWindow,
  sampler: ImageSampler,
  output: Int32Array,
): void {
  const [topLeft, topRight, bottomLeft, bottomRight] = cell.corners.map(sampler.toImage);
  const columnCount = Math.min(cell.size, window.left + window.width - cell.left);
  const rowCount = Math.min(cell.size, window.top + window.height - cell.top);
  for (let row = 0; row < rowCount; row++) {
    const fraction = (row + 0.5) / cell.size;
    const leftX = topLeft[0] + (bottomLeft[0] - topLeft[0]) * fraction;
    const leftY = topLeft[1] + (bottomLeft[1] - topLeft[1]) * fraction;
    const stepX = (topRight[0] + (bottomRight[0] - topRight[0]) * fraction - leftX) / cell.size;
    const stepY = (topRight[1] + (bottomRight[1] - topRight[1]) * fraction - leftY) / cell.size;
    const start = (cell.top + row - window.top) * window.width + cell.left - window.left;
    warpRow(
      sampler,
      output,
      start,
      columnCount,
      leftX + stepX / 2,
      leftY + stepY / 2,
      stepX,
      stepY,
    );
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
  const cellBounds = mesh.cells.map(cell => getCellBounds(cell));
  for (const image of images) {
    const sampler = createSampler(image, mesh.sourceBounds, resampling);
    mesh.cells.forEach((cell, index) => {
      if (!areApart(cellBounds[index], image.bounds, 0)) {
        warpCell(cell, mesh.window, sampler, output);
      }
    });
  }
  return target;
}
