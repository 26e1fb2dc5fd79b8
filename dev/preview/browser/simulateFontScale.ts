import {Dimensions} from 'react-native';

/**
 * Scales text as the system's text size setting does. It needs Chromium's mobile emulation, and
 * it ignores `maxFontSizeMultiplier`, so capped text is larger here than on a phone.
 */
export function simulateFontScale(fontScale: number): void {
  const getDimensions = Dimensions.get;
  Dimensions.get = name => Object.assign(getDimensions(name), {fontScale});
  document.body.style.setProperty('text-size-adjust', `${fontScale * 100}%`);
}
