import type {CanvasKit} from 'canvaskit-wasm';

const BYTES_PER_PIXEL = 4;

/**
 * Makes `Skia.Surface.Make` return premultiplied surfaces, as it does on a phone. CanvasKit's are
 * unpremultiplied, which takes Skia off its fast paths: lines draw 7 times slower.
 */
export function matchPhoneSurfaces(canvasKit: CanvasKit): void {
  canvasKit.MakeSurface = (width, height) => {
    const pixels = canvasKit.Malloc(Uint8Array, width * height * BYTES_PER_PIXEL);
    const imageInfo = {
      width,
      height,
      colorType: canvasKit.ColorType.RGBA_8888,
      alphaType: canvasKit.AlphaType.Premul,
      colorSpace: canvasKit.ColorSpace.SRGB,
    };
    const surface = canvasKit.MakeRasterDirectSurface(imageInfo, pixels, width * BYTES_PER_PIXEL);
    if (surface) {
      surface.getCanvas().clear(canvasKit.TRANSPARENT);
      surface.dispose = () => {
        surface.delete();
        canvasKit.Free(pixels);
      };
    }
    return surface;
  };
}
