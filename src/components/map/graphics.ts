import {loadData, Skia, type DataModule, type SkTypeface} from '@shopify/react-native-skia';
import type {FontName} from '../../model/style';
import type {Graphics} from './skia/PaintContext';

const FONT_FILES: Record<FontName, DataModule> = {
  sans: require('../../assets/fonts/Inter-Regular.ttf'),
  'sans-bold': require('../../assets/fonts/Inter-Bold.ttf'),
  'sans-italic': require('../../assets/fonts/Inter-Italic.ttf'),
  mono: require('../../assets/fonts/JetBrainsMono-Regular.ttf'),
};

const typefaces = new Map<FontName, SkTypeface>();

async function loadTypeface(font: FontName): Promise<SkTypeface> {
  const typeface =
    typefaces.get(font) ??
    (await loadData(FONT_FILES[font], data => Skia.Typeface.MakeFreeTypeFaceFromData(data)));
  if (!typeface) {
    throw new Error(`cannot load typeface: font=${font}`);
  }
  typefaces.set(font, typeface);
  return typeface;
}

/** The app's Skia. A font is loaded when the map first draws text in it. */
export const graphics: Graphics = {skia: Skia, loadTypeface};
