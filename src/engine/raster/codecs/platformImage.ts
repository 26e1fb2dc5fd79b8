import {imageDimensionsFromData} from 'image-dimensions';
import type {RasterSize} from '../../../model/raster/geoTransform';
import {concatenateBytes} from '../samples';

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

/** Reads a rectangle of a bitmap. The part outside the bitmap is transparent. */
export function readBitmap(
  bitmap: ImageBitmap,
  left: number,
  top: number,
  {width, height}: RasterSize,
): RgbaImage {
  if (sharedContext?.canvas.width !== width || sharedContext.canvas.height !== height) {
    sharedContext = createCanvasContext({width, height});
  }
  sharedContext.clearRect(0, 0, width, height);
  sharedContext.drawImage(bitmap, -left, -top);
  return {width, height, pixels: sharedContext.getImageData(0, 0, width, height).data};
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

/** Decodes a tile, cropped or padded to `size` when that is given. */
export async function decodeImage(parts: Uint8Array[], size?: RasterSize): Promise<RgbaImage> {
  const bytes = concatenateBytes(parts);
  assertImageSize(bytes, size);
  const bitmap = await decodeBitmap([bytes]);
  try {
    return readBitmap(bitmap, 0, 0, size ?? bitmap);
  } finally {
    bitmap.close();
  }
}

/** Keeps the first `bandCount` channels of each pixel. */
export function extractBands({pixels}: RgbaImage, bandCount: number): Uint8Array {
  const pixelCount = pixels.length / RGBA_BAND_COUNT;
  const samples = new Uint8Array(pixelCount * bandCount);
  for (let band = 0; band < bandCount; band++) {
    for (let index = 0; index < pixelCount; index++) {
      samples[index * bandCount + band] = pixels[index * RGBA_BAND_COUNT + band];
    }
  }
  return samples;
}
