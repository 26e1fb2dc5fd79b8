import {useState} from 'react';
import {useWindowDimensions} from 'react-native';
import {useAnimatedReaction} from 'react-native-reanimated';
import {scheduleOnRN} from 'react-native-worklets';
import {useListScroll} from './ListScrollView';

/** The range moves in steps of this many rows, and reaches as far beyond the screen. */
const BAND_ROW_COUNT = 8;

/** Returns the indexes of the rows that are on the screen or near it; `end` is exclusive. */
export function useRenderedRange(rowHeight: number): {start: number; end: number} {
  const {scrollOffset} = useListScroll();
  const screenRowCount = Math.ceil(useWindowDimensions().height / rowHeight);
  const [bandIndex, setBandIndex] = useState(0);
  useAnimatedReaction(
    () => Math.floor(scrollOffset.get() / (rowHeight * BAND_ROW_COUNT)),
    (index, previousIndex) => {
      if (index !== previousIndex) {
        scheduleOnRN(setBandIndex, index);
      }
    },
  );
  return {
    start: (bandIndex - 1) * BAND_ROW_COUNT,
    end: (bandIndex + 2) * BAND_ROW_COUNT + screenRowCount,
  };
}
