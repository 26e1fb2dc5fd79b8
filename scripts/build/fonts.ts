import {readFile, writeFile} from 'node:fs/promises';
import path from 'node:path';
import initializeCanvasKit, {type CanvasKit} from 'canvaskit-wasm';
import {
  FONT_METRICS_ASSET_NAME,
  FONT_UNITS_PER_EM,
  MAP_FONT_FILE_NAMES,
  type FontMetrics,
} from '../../src/model/mapFonts';
import {PROJECT_DIRECTORY, type BuildStep} from './buildStep';

const FIRST_CODE_POINT = 0x20;
/** Latin, Greek, Cyrillic, punctuation, and letter-like and mathematical signs lie below it. */
const END_CODE_POINT = 0x2300;

export function readMapFont(fileName: string): Promise<Buffer> {
  return readFile(path.join(PROJECT_DIRECTORY, 'src/assets/fonts', `${fileName}.ttf`));
}

function measureAdvances(canvasKit: CanvasKit, fontFile: Buffer): Record<string, number> {
  const typeface = canvasKit.Typeface.MakeFreeTypeFaceFromData(new Uint8Array(fontFile).buffer);
  const font = new canvasKit.Font(typeface, FONT_UNITS_PER_EM);
  font.setLinearMetrics(true);
  const characters = Array.from({length: END_CODE_POINT - FIRST_CODE_POINT}, (_, index) =>
    String.fromCodePoint(FIRST_CODE_POINT + index),
  );
  const glyphIds = font.getGlyphIDs(characters.join(''));
  const widths = font.getGlyphWidths(glyphIds);
  return Object.fromEntries(
    characters.flatMap((character, index) =>
      glyphIds[index] ? [[character, Math.round(widths[index])]] : [],
    ),
  );
}

/** Measures the map's fonts with Skia, so that the engine can lay out labels without it. */
export async function measureMapFonts(): Promise<FontMetrics> {
  const canvasKit = await initializeCanvasKit();
  const entries = Object.entries(MAP_FONT_FILE_NAMES).map(async ([fontName, fileName]) => [
    fontName,
    measureAdvances(canvasKit, await readMapFont(fileName)),
  ]);
  return Object.fromEntries(await Promise.all(entries));
}

export const buildFontsAssets: BuildStep = async outputDirectory => {
  await writeFile(
    path.join(outputDirectory, FONT_METRICS_ASSET_NAME),
    JSON.stringify(await measureMapFonts()),
  );
  // A report embeds the fonts in its page.
  for (const fileName of Object.values(MAP_FONT_FILE_NAMES)) {
    await writeFile(path.join(outputDirectory, `${fileName}.ttf`), await readMapFont(fileName));
  }
};
