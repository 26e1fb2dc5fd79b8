import {getSkiaExports} from '@shopify/react-native-skia/lib/commonjs/headless';
import initializeCanvasKit from 'canvaskit-wasm/bin/full/canvaskit';
import {readMapFont} from '../../scripts/build/fonts';
import type {Graphics, SkiaApi} from '../../src/components/map/skia/PaintContext';
import type {Sheet} from '../../src/components/map/skia/SheetPainter';
import {MAP_FONT_FILE_NAMES} from '../../src/model/mapFonts';
import type {Viewport} from '../../src/model/viewport';
import {matchPhoneSurfaces} from './matchPhoneSurfaces';

const RGBA_8888 = 4;
const PREMULTIPLIED = 2;

async function createGraphics(): Promise<Graphics> {
  const canvasKit = await initializeCanvasKit();
  matchPhoneSurfaces(canvasKit);
  Object.assign(globalThis, {CanvasKit: canvasKit});
  // The headless build declares the same types a second time.
  const skia = getSkiaExports().Skia as unknown as SkiaApi;
  // On a phone this is native code. The web version calls a function for each byte.
  skia.Data.fromBase64 = base64 => skia.Data.fromBytes(Buffer.from(base64, 'base64'));
  const typefaces = Object.fromEntries(
    await Promise.all(
      Object.entries(MAP_FONT_FILE_NAMES).map(async ([font, fileName]) => {
        const data = skia.Data.fromBytes(new Uint8Array(await readMapFont(fileName)));
        return [font, skia.Typeface.MakeFreeTypeFaceFromData(data)];
      }),
    ),
  );
  return {skia, loadTypeface: async font => typefaces[font]};
}

let pendingGraphics: Promise<Graphics> | undefined;

/** Returns Skia for Node, on CanvasKit's CPU rasterizer. */
export function loadHeadlessGraphics(): Promise<Graphics> {
  pendingGraphics ??= createGraphics();
  return pendingGraphics;
}

/** What the screen shows: sheets of `viewport` over white. Call `dispose` when done. */
export class ScreenSurface {
  readonly width: number;
  readonly height: number;
  private readonly surface;

  constructor({skia}: Graphics, sheets: Sheet[], viewport: Viewport) {
    this.width = Math.round(viewport.width * viewport.pixelRatio);
    this.height = Math.round(viewport.height * viewport.pixelRatio);
    this.surface = skia.Surface.Make(this.width, this.height)!;
    const canvas = this.surface.getCanvas();
    canvas.clear(skia.Color('#ffffff'));
    sheets.forEach(sheet => canvas.drawImage(sheet.image, 0, 0));
  }

  readRgba(): Uint8Array {
    const {width, height} = this;
    const imageInfo = {width, height, colorType: RGBA_8888, alphaType: PREMULTIPLIED};
    return this.surface.getCanvas().readPixels(0, 0, imageInfo) as Uint8Array;
  }

  encodePng(): Uint8Array {
    const image = this.surface.makeImageSnapshot();
    const bytes = image.encodeToBytes();
    image.dispose();
    return bytes;
  }

  dispose(): void {
    this.surface.dispose();
  }
}
