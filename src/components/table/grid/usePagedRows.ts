import {useCallback, useEffect, useState} from 'react';
import {isCancellation} from '../../../model/errors/AppError';
import type {GridRow, LoadRows} from './gridModel';

const MAX_PAGE_ROW_COUNT = 100;
const MIN_PAGE_ROW_COUNT = 30;
const TARGET_PAGE_VALUE_COUNT = 4000;

interface Page {
  rows: GridRow[];
  /** The function that loaded it. A page of an older one is shown until it is replaced. */
  source: LoadRows;
}

/** Keeps the pages around the first visible row loaded, and evicts the others. */
export function usePagedRows(loadRows: LoadRows, rowCount: number, columnCount: number) {
  const pageSize = Math.max(
    MIN_PAGE_ROW_COUNT,
    Math.min(MAX_PAGE_ROW_COUNT, Math.floor(TARGET_PAGE_VALUE_COUNT / Math.max(1, columnCount))),
  );
  const [currentPageIndex, setCurrentPageIndex] = useState(0);
  const [pages, setPages] = useState(new Map<number, Page>());
  const [failure, setFailure] = useState<{error: unknown; source: LoadRows} | null>(null);
  const error = failure?.source === loadRows ? failure.error : null;

  const centerPageIndex = Math.min(
    currentPageIndex,
    Math.max(0, Math.ceil(rowCount / pageSize) - 1),
  );
  const missingPageIndex = [centerPageIndex, centerPageIndex + 1, centerPageIndex - 1].find(
    index => index >= 0 && index * pageSize < rowCount && pages.get(index)?.source !== loadRows,
  );

  useEffect(() => {
    if (missingPageIndex === undefined || error !== null) {
      return undefined;
    }
    let isCurrent = true;
    loadRows(missingPageIndex * pageSize, pageSize).then(
      rows => {
        if (isCurrent) {
          setPages(previous => {
            const nearPages = [...previous].filter(
              ([index]) => Math.abs(index - missingPageIndex) <= 3,
            );
            return new Map(nearPages).set(missingPageIndex, {rows, source: loadRows});
          });
        }
      },
      (thrown: unknown) => {
        if (isCurrent && !isCancellation(thrown)) {
          setFailure({error: thrown, source: loadRows});
        }
      },
    );
    return () => {
      isCurrent = false;
    };
  }, [loadRows, missingPageIndex, pageSize, error]);

  const getRow = useCallback(
    (index: number): GridRow | undefined =>
      pages.get(Math.floor(index / pageSize))?.rows[index % pageSize],
    [pages, pageSize],
  );
  const setFirstVisibleRow = useCallback(
    (index: number) => setCurrentPageIndex(Math.floor(index / pageSize)),
    [pageSize],
  );
  return {
    getRow,
    setFirstVisibleRow,
    latestRows: [...pages.values()].pop()?.rows,
    error,
    retry: () => setFailure(null),
  };
}
