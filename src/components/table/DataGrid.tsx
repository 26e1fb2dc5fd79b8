import {FlashList, type FlashListRef} from '@shopify/flash-list';
import {
  useCallback,
  useEffect,
  useEffectEvent,
  useImperativeHandle,
  useMemo,
  useRef,
  useState,
  type Ref,
} from 'react';
import {ScrollView, StyleSheet, View} from 'react-native';
import {useSharedValue} from 'react-native-reanimated';
import {theme} from '../../theme';
import {DeferredMount, ErrorCard, ScreenBody, useFontScale} from '../controls';
import {FastScroller} from './grid/FastScroller';
import {GridHeader} from './grid/GridHeader';
import {
  CHECKBOX_COLUMN_WIDTH,
  type GridColumn,
  type GridRow,
  type GridSort,
  type LoadRows,
} from './grid/gridModel';
import {GridRowView, type GridRowHandlers} from './grid/GridRowView';
import {layoutColumns, measureColumns, type ColumnContent} from './grid/layoutColumns';
import {usePagedRows} from './grid/usePagedRows';
import {useRowWindow} from './grid/useRowWindow';

export type {GridColumn, GridRow, GridSort, LoadRows};

const MIN_FAST_SCROLL_ROW_COUNT = 100;
/** Columns are rendered for whole bands of this width around the visible ones. */
const COLUMN_BAND_WIDTH = 400;

export interface DataGridHandle {
  scrollToRow(rowIndex: number): void;
}

interface DataGridProps extends GridRowHandlers {
  ref?: Ref<DataGridHandle>;
  /** Read by screen readers. */
  label: string;
  /** Must keep its identity between renders. Change the grid's `key` along with it. */
  columns: GridColumn[];
  rowCount: number;
  /** Must keep its identity between renders: a new function reloads the visible rows. */
  loadRows: LoadRows;
  /** When it changes, the rows are other rows, and the grid goes back to the first one. */
  orderKey?: string;
  sort?: GridSort | null;
  onHeaderPress?(columnIndex: number): void;
  isRowSelected?(row: GridRow): boolean;
}

/** A table of any number of rows and columns that fills its parent and loads rows by page. */
export function DataGrid({
  ref,
  label,
  columns,
  rowCount,
  loadRows,
  orderKey,
  sort,
  onHeaderPress,
  isRowSelected,
  ...rowHandlers
}: DataGridProps) {
  const fontScale = useFontScale();
  const [viewportWidth, setViewportWidth] = useState(0);
  const [bandIndex, setBandIndex] = useState(0);
  const list = useRef<FlashListRef<number>>(null);
  const firstVisibleRow = useSharedValue(0);
  const rowWindow = useRowWindow(rowCount);
  const {getRow, setFirstVisibleRow, latestRows, error, retry} = usePagedRows(
    loadRows,
    rowCount,
    columns.length,
  );

  const [measured, setMeasured] = useState<{rows: GridRow[]; contents: ColumnContent[]} | null>(
    null,
  );
  const contents = measured?.contents ?? null;
  if (latestRows && latestRows !== measured?.rows) {
    setMeasured({rows: latestRows, contents: measureColumns(columns, latestRows, contents)});
  }
  const checkboxWidth = rowHandlers.onToggleRow ? CHECKBOX_COLUMN_WIDTH : 0;
  const layouts = useMemo(
    () =>
      layoutColumns({columns, contents, minTotalWidth: viewportWidth - checkboxWidth, fontScale}),
    [columns, contents, viewportWidth, checkboxWidth, fontScale],
  );
  const renderedColumns = useMemo(() => {
    const minX = (bandIndex - 1) * COLUMN_BAND_WIDTH;
    const maxX = (bandIndex + 2) * COLUMN_BAND_WIDTH + viewportWidth;
    return layouts.filter(({left, width}) => left + width > minX && left < maxX);
  }, [layouts, bandIndex, viewportWidth]);
  const contentWidth = layouts.reduce((sum, {width}) => sum + width, checkboxWidth);

  const trackFirstVisibleRow = useCallback(
    (rowIndex: number) => {
      firstVisibleRow.set(rowIndex);
      setFirstVisibleRow(rowIndex);
    },
    [firstVisibleRow, setFirstVisibleRow],
  );
  const {jumpTo} = rowWindow;
  const scrollToRow = useCallback(
    (rowIndex: number) => {
      trackFirstVisibleRow(rowIndex);
      jumpTo(rowIndex);
    },
    [trackFirstVisibleRow, jumpTo],
  );
  useImperativeHandle(ref, () => ({scrollToRow}));
  const scrollToTop = useEffectEvent(() => firstVisibleRow.get() > 0 && scrollToRow(0));
  useEffect(() => {
    scrollToTop();
  }, [orderKey]);

  if (error !== null) {
    return (
      <ScreenBody>
        <ErrorCard error={error} onRetry={retry} />
      </ScreenBody>
    );
  }
  return (
    <View
      role="table"
      aria-label={label}
      style={styles.grid}
      onLayout={event => setViewportWidth(event.nativeEvent.layout.width)}
    >
      <ScrollView
        horizontal
        bounces={false}
        keyboardShouldPersistTaps="handled"
        scrollEventThrottle={32}
        onScroll={event =>
          setBandIndex(Math.floor(event.nativeEvent.contentOffset.x / COLUMN_BAND_WIDTH))
        }
      >
        <View style={{width: Math.max(contentWidth, viewportWidth)}}>
          <GridHeader
            columns={renderedColumns}
            left={checkboxWidth + (renderedColumns[0]?.left ?? 0)}
            sort={sort}
            onPress={onHeaderPress}
          />
          <DeferredMount key={rowWindow.listKey}>
            <FlashList
              ref={list}
              data={rowWindow.rowIndexes}
              keyExtractor={String}
              initialScrollIndex={rowWindow.initialScrollIndex}
              keyboardShouldPersistTaps="handled"
              showsVerticalScrollIndicator={false}
              onStartReached={rowWindow.extendStart}
              onStartReachedThreshold={4}
              onEndReached={rowWindow.extendEnd}
              onEndReachedThreshold={4}
              onScroll={() =>
                trackFirstVisibleRow(
                  rowWindow.rowIndexes[list.current?.getFirstVisibleIndex() ?? 0] ?? 0,
                )
              }
              renderItem={({item: rowIndex}) => {
                const row = getRow(rowIndex);
                const selected = row !== undefined && isRowSelected?.(row) === true;
                return (
                  <GridRowView
                    rowIndex={rowIndex}
                    row={row}
                    columns={renderedColumns}
                    selected={selected}
                    {...rowHandlers}
                  />
                );
              }}
            />
          </DeferredMount>
        </View>
      </ScrollView>
      {rowCount >= MIN_FAST_SCROLL_ROW_COUNT && (
        <FastScroller rowCount={rowCount} firstVisibleRow={firstVisibleRow} onJump={scrollToRow} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({grid: {flex: 1, backgroundColor: theme.colors.background}});
