import {useCallback, useMemo, useState} from 'react';

const WINDOW_STEP_ROW_COUNT = 500;

/**
 * The rows that the list can scroll over. A million rows would exceed the precision of a scroll
 * offset, so the list holds a range that grows at its edges and is replaced by a jump.
 */
export function useRowWindow(rowCount: number) {
  const [range, setRange] = useState({
    start: 0,
    end: WINDOW_STEP_ROW_COUNT,
    anchor: 0,
    jumpCount: 0,
  });
  const end = Math.min(range.end, rowCount);
  const start = Math.min(range.start, Math.max(0, end - WINDOW_STEP_ROW_COUNT));
  const rowIndexes = useMemo(
    () => Array.from({length: end - start}, (_, index) => start + index),
    [start, end],
  );
  const jumpTo = useCallback(
    (anchor: number) =>
      setRange(({jumpCount}) => ({
        start: Math.max(0, anchor - WINDOW_STEP_ROW_COUNT),
        end: anchor + WINDOW_STEP_ROW_COUNT,
        anchor,
        jumpCount: jumpCount + 1,
      })),
    [],
  );

  return {
    rowIndexes,
    /** Changes with each jump, so that the list is mounted anew at `initialScrollIndex`. */
    listKey: range.jumpCount,
    initialScrollIndex: Math.max(0, Math.min(range.anchor, end - 1) - start),
    extendStart: () =>
      setRange(current => ({...current, start: Math.max(0, start - WINDOW_STEP_ROW_COUNT)})),
    extendEnd: () => setRange(current => ({...current, end: end + WINDOW_STEP_ROW_COUNT})),
    jumpTo,
  };
}
