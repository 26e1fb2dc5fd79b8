import {useWindowDimensions} from 'react-native';

const MIN_TABLET_WIDTH = 900;
const MIN_TABLET_HEIGHT = 600;

export function useIsTablet(): boolean {
  const {width, height} = useWindowDimensions();
  return width >= MIN_TABLET_WIDTH && height >= MIN_TABLET_HEIGHT;
}

/** True on a tablet and on a phone in landscape, where a map fits beside a form. */
export function useIsWide(): boolean {
  const {width, height} = useWindowDimensions();
  return width > height || width >= MIN_TABLET_WIDTH;
}
