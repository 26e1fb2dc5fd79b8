import {useWindowDimensions} from 'react-native';
import {theme} from '../../theme';

const MIN_TABLET_WIDTH = 900;
const MIN_TABLET_HEIGHT = 600;
/** In dp at the default text size. */
const MIN_ROOMY_WIDTH = 320;

export function useIsTablet(): boolean {
  const {width, height} = useWindowDimensions();
  return width >= MIN_TABLET_WIDTH && height >= MIN_TABLET_HEIGHT;
}

/** True on a tablet and on a phone in landscape, where a map fits beside a form. */
export function useIsWide(): boolean {
  const {width, height} = useWindowDimensions();
  return width > height || width >= MIN_TABLET_WIDTH;
}

/** The factor by which the system's text size setting enlarges the app's text. */
export function useFontScale(): number {
  return Math.min(useWindowDimensions().fontScale, theme.maxFontScale);
}

/** True where large text on a small phone leaves no room for decorative icons. */
export function useIsNarrow(): boolean {
  return useWindowDimensions().width / useFontScale() < MIN_ROOMY_WIDTH;
}
