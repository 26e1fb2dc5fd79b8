import {useCallback, useEffect, useMemo, useRef, useState} from 'react';
import {useTranslation} from 'react-i18next';
import type {Field} from '../../model/feature';
import {createIdTest} from '../../model/featureIds';
import type {VectorLayer} from '../../model/layer';
import {useStore, useWorkspaceContext} from '../../stores/context/useStore';
import {mapViewStore} from '../../stores/map/mapViewStore';
import {zoomToPagesFeature} from '../../stores/online/pagesLayer';
import {tableStore, type TableResult} from '../../stores/table/tableStore';
import {selectionStore} from '../../stores/workspace/selectionStore';
import {ColumnMenu} from './ColumnMenu';
import {DataGrid, type DataGridHandle, type GridRow} from './DataGrid';
import {EditCellSheet, type EditedCell} from './EditCellSheet';
import {StatisticsSheet} from './StatisticsSheet';
import {useSelectedIds} from './useTableLayer';

/**
 * A layer's rows. A tap selects a row and zooms to it; a tap in a selected row edits the cell.
 * In an online layer a tap only zooms.
 */
export function AttributeGrid({layer, result}: {layer: VectorLayer; result: TableResult}) {
  const {t} = useTranslation('table');
  const context = useWorkspaceContext();
  const select = useStore(selectionStore, state => state.select);
  const grid = useRef<DataGridHandle>(null);
  const [editedCell, setEditedCell] = useState<EditedCell | null>(null);
  const [menuField, setMenuField] = useState<Field | null>(null);
  const [statisticsField, setStatisticsField] = useState<Field | null>(null);
  const {id: layerId, fields} = layer;
  const {query, rowCount} = result;

  const selectedIds = useSelectedIds(layerId);
  const isSelected = useMemo(() => createIdTest(selectedIds), [selectedIds]);
  const columns = useMemo(() => fields.map(({name, type}) => ({title: name, type})), [fields]);
  const loadRows = useCallback(
    (offset: number, limit: number) =>
      context.getState(tableStore).loadRows(result.query, offset, limit),
    [context, result],
  );

  useEffect(
    () =>
      context.getStore(tableStore).subscribe(({scrollRequest}, previous) => {
        if (scrollRequest && scrollRequest !== previous.scrollRequest) {
          grid.current?.scrollToRow(scrollRequest.rowIndex);
        }
      }),
    [context],
  );

  const toggleRow = useCallback(
    (row: GridRow) => select(layerId, [row.id], 'toggle'),
    [select, layerId],
  );
  const editCell = useCallback(
    (row: GridRow, columnIndex: number) =>
      setEditedCell({
        featureId: row.id,
        field: fields[columnIndex],
        value: row.values[columnIndex],
      }),
    [fields],
  );
  const pressCell = useCallback(
    (row: GridRow, columnIndex: number) => {
      if (isSelected(row.id)) {
        editCell(row, columnIndex);
      } else {
        toggleRow(row);
        context.getState(mapViewStore).zoomToFeatures(layerId, [row.id]);
      }
    },
    [context, layerId, isSelected, editCell, toggleRow],
  );
  const {featurePages} = query;
  const rowHandlers = featurePages
    ? {
        onCellPress: (row: GridRow) =>
          zoomToPagesFeature(context, featurePages, row.id).catch(context.reportError),
      }
    : {onToggleRow: toggleRow, onCellPress: pressCell, onCellLongPress: editCell};

  return (
    <>
      <DataGrid
        ref={grid}
        label={t('gridLabel')}
        columns={columns}
        rowCount={rowCount}
        loadRows={loadRows}
        orderKey={JSON.stringify(query)}
        sort={
          query.sort && {
            columnIndex: fields.findIndex(({column}) => column === query.sort?.column),
            isDescending: query.sort.isDescending,
          }
        }
        isRowSelected={row => isSelected(row.id)}
        onHeaderPress={columnIndex => setMenuField(fields[columnIndex])}
        {...rowHandlers}
      />
      {editedCell && (
        <EditCellSheet layer={layer} cell={editedCell} onClose={() => setEditedCell(null)} />
      )}
      {menuField && (
        <ColumnMenu
          field={menuField}
          onShowStatistics={() => setStatisticsField(menuField)}
          onClose={() => setMenuField(null)}
        />
      )}
      {statisticsField && (
        <StatisticsSheet
          query={query}
          field={statisticsField}
          onClose={() => setStatisticsField(null)}
        />
      )}
    </>
  );
}
