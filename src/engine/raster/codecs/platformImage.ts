import {imageDimensionsFromData} from 'image-dimensions';
import type {RasterSize} from '../../../model/raster/geoTransform';
import {releaseBytes} from '../../io/releaseBytes';
import type {BlockSampling, Samples} from '../RasterReader';
import type {PixelWindow} from '../readWindow';
import {concatenateBytes} from '../samples';
import {subsampleBlock} from '../subsampleBlock';

export const RGBA_BAND_COUNT = 4;
/** A tile of any larger size is damaged, unless its container declares that size too. */
const MAX_TILE_PIXEL_COUNT = 4096 * 4096;

/** Rows of straight (not premultiplied) RGBA, from the top. */
export interface RgbaImage extends RasterSize {
  pixels: Uint8ClampedArray<ArrayBuffer>;
}

let sharedContext: OffscreenCanvasRenderingContext2D | null = null;

/** Decodes a JPEG, PNG or WebP with the web engine, without colour management. */
export function decodeBitmap(parts: Uint8Array[]): Promise<ImageBitmap> {
  return createImageBitmap(new Blob(parts as BlobPart[]), {colorSpaceConversion: 'none'});
}

export function createCanvasContext({
  width,
  height,
}: RasterSize): OffscreenCanvasRenderingContext2D {
  const context = new OffscreenCanvas(width, height).getContext('2d', {willReadFrequently: true});
  if (!context) {
    throw new Error(`No 2D context for a canvas of ${width} x ${height}`);
  }
  return context;
}

/** Reads every `step`th pixel of a bitmap from (`left`, `top`). The part outside is transparent. */
function readBitmap(
  bitmap: ImageBitmap,
  left: number,
  top: number,
  {width, height}: RasterSize,
  step = 1,
): RgbaImage {
  if (sharedContext?.canvas.width !== width || sharedContext.canvas.height !== height) {
    sharedContext = createCanvasContext({width, height});
    sharedContext.imageSmoothingEnabled = false;
  }
  // The centre of the first pixel of the canvas falls on the centre of the pixel (`left`, `top`).
  const getOrigin = (position: number) => 0.5 - (position + 0.5) / step;
  sharedContext.clearRect(0, 0, width, height);
  sharedContext.drawImage(
    bitmap,
    getOrigin(left),
    getOrigin(top),
    bitmap.width / step,
    bitmap.height / step,
  );
  return {width, height, pixels: sharedContext.getImageData(0, 0, width, height).data};
}

/** Keeps the first `bandCount` channels of each pixel, and frees the image. */
function extractBands({pixels}: RgbaImage, bandCount: number): Uint8Array {
  const pixelCount = pixels.length / RGBA_BAND_COUNT;
  const samples = new Uint8Array(pixelCount * bandCount);
  for (let band = 0; band < bandCount; band++) {
    for (let index = 0; index < pixelCount; index++) {
      samples[index * bandCount + band] = pixels[index * RGBA_BAND_COUNT + band];
    }
  }
  releaseBytes(pixels);
  return samples;
}

/** Returns the one distance between all neighbouring columns and rows, or null without one. */
function findEvenStep({columns, rows}: BlockSampling): number | null {
  const steps = new Set(
    [columns, rows].flatMap(positions =>
      positions.slice(1).map((position, index) => position - positions[index]),
    ),
  );
  return steps.size === 1 ? [...steps][0] : null;
}

/** Returns the first `bandCount` channels of a block of a bitmap, or of the pixels of `sampling`. */
export function readBitmapBlock(
  bitmap: ImageBitmap,
  block: PixelWindow,
  bandCount: number,
  sampling?: BlockSampling,
): Samples {
  const step = sampling && findEvenStep(sampling);
  // Fast path, "scaled copy": the canvas picks the pixels, so the others are never copied.
  if (sampling && step) {
    const {columns, rows} = sampling;
    const size = {width: columns.length, height: rows.length};
    return extractBands(
      readBitmap(bitmap, block.left + columns[0], block.top + rows[0], size, step),
      bandCount,
    );
  }
  const samples = extractBands(readBitmap(bitmap, block.left, block.top, block), bandCount);
  return sampling
    ? subsampleBlock(samples, block.width, {bandCount, dataType: 'Byte'}, sampling)
    : samples;
}

/** Throws for an image that declares an implausible size, which a decoder would allocate. */
export function assertImageSize(bytes: Uint8Array, expectedSize?: RasterSize): void {
  const size = imageDimensionsFromData(bytes);
  if (!size) {
    throw new Error('a tile is not a PNG, JPEG, WebP or GIF image');
  }
  const expectedPixelCount = expectedSize ? expectedSize.width * expectedSize.height : 0;
  if (size.width * size.height > Math.max(MAX_TILE_PIXEL_COUNT, 2 * expectedPixelCount)) {
    throw new Error(`a tile is too large: width=${size.width}, height=${size.height}`);
  }
}

/** Decodes a tile, and passes it to `readPixels`, which must not keep it. */
export async function readTile<Pixels>(
  parts: Uint8Array[],
  expectedSize: RasterSize | undefined,
  readPixels: (bitmap: ImageBitmap) => Pixels,
): Promise<Pixels> {
  const bytes = concatenateBytes(parts);
  assertImageSize(bytes, expectedSize);
  const bitmap = await decodeBitmap([bytes]);
  try {
    return readPixels(bitmap);
  } finally {
    bitmap.close();
  }
}

/** Decodes a tile, cropped or padded to `size` when that is given. */
export function decodeImage(parts: Uint8Array[], size?: RasterSize): Promise<RgbaImage> {
  return readTile(parts, size, bitmap => readBitmap(bitmap, 0, 0, size ?? bitmap));
}
