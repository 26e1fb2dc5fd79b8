import type {CanvasKit, ImageInfo} from 'canvaskit-wasm';

const BYTES_PER_PIXEL = 4;

/**
 * CanvasKit is built without SIMD, so it draws unpremultiplied pixels 7 to 30 times slower than
 * premultiplied ones, where a phone hardly notices. This keeps all of its pixels premultiplied.
 */
export function matchPhoneSurfaces(canvasKit: CanvasKit): void {
  premultiplySurfaces(canvasKit);
  premultiplyDecodedImages(canvasKit);
}

function createImageInfo(canvasKit: CanvasKit, width: number, height: number): ImageInfo {
  return {
    width,
    height,
    colorType: canvasKit.ColorType.RGBA_8888,
    alphaType: canvasKit.AlphaType.Premul,
    colorSpace: canvasKit.ColorSpace.SRGB,
  };
}

function premultiplyDecodedImages(canvasKit: CanvasKit): void {
  const decodeImage = canvasKit.MakeImageFromEncoded.bind(canvasKit);
  canvasKit.MakeImageFromEncoded = bytes => {
    const image = decodeImage(bytes);
    if (image?.getImageInfo().alphaType !== canvasKit.AlphaType.Unpremul) {
      return image;
    }
    const imageInfo = createImageInfo(canvasKit, image.width(), image.height());
    const pixels = image.readPixels(0, 0, imageInfo) as Uint8Array | null;
    image.delete();
    return pixels && canvasKit.MakeImage(imageInfo, pixels, imageInfo.width * BYTES_PER_PIXEL);
  };
}

/** On a phone, `Skia.Surface.Make` returns a premultiplied surface whose snapshot is not a copy. */
function premultiplySurfaces(canvasKit: CanvasKit): void {
  const prototypeSurface = canvasKit.MakeSurface(1, 1)!;
  canvasKit.MakeSurface = (width, height) =>
    prototypeSurface.makeSurface(createImageInfo(canvasKit, width, height));
}
