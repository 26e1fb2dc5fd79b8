import CopyPlus from 'lucide-react-native/icons/copy-plus';
import MousePointer2 from 'lucide-react-native/icons/mouse-pointer-2';
import SearchX from 'lucide-react-native/icons/search-x';
import Share from 'lucide-react-native/icons/share';
import {useCallback, useMemo, useState} from 'react';
import {useTranslation} from 'react-i18next';
import type {QueryRows} from '../../stores/sql/queryTarget';
import {Button, EmptyState, IconButton, Row, ScreenBody} from '../controls';
import {QueryExportSheet} from '../export/QueryExportSheet';
import {DataGrid, type GridColumn, type LoadRows} from '../table/DataGrid';
import {StatusLine} from './StatusLine';
import {useResultActions} from './useResultActions';

interface ResultTableProps {
  rows: QueryRows;
  durationMs: number;
  /** Where height is scarce, the actions are icons in the status line. */
  compact: boolean;
}

export function ResultTable({rows, durationMs, compact}: ResultTableProps) {
  const {t} = useTranslation('sql');
  const {selectOnMap, saveAsLayer} = useResultActions(rows);
  const [isExporting, setExporting] = useState(false);
  const columns = useMemo<GridColumn[]>(
    () =>
      rows.columns.map(({name, type}) => ({
        title: name,
        type: type === 'geometry' ? 'char' : type,
      })),
    [rows],
  );
  const loadRows = useCallback<LoadRows>(
    async (offset, limit) =>
      (await rows.loadRows(offset, limit)).map((values, index) => ({id: offset + index, values})),
    [rows],
  );

  const status = {
    message: t('rows', {count: rows.rowCount}),
    detail: rows.measureMethods.map(method => t(`measured.${method}`)).join(', '),
    durationMs,
  };
  if (rows.rowCount === 0) {
    return (
      <ScreenBody top={<StatusLine {...status} />}>
        <EmptyState icon={SearchX} title={t('noRows.title')} message={t('noRows.message')} />
      </ScreenBody>
    );
  }
  const select = {label: t('selectOnMap'), disabled: !rows.findFeatures, onPress: selectOnMap};
  const save = {label: t('saveAsLayer'), onPress: saveAsLayer};
  return (
    <ScreenBody
      scroll={false}
      top={
        <StatusLine {...status}>
          <Row gap="xs">
            {compact && <IconButton variant="plain" icon={MousePointer2} {...select} />}
            {compact && <IconButton variant="plain" icon={CopyPlus} {...save} />}
            <IconButton
              variant="plain"
              icon={Share}
              label={t('export')}
              onPress={() => setExporting(true)}
            />
          </Row>
        </StatusLine>
      }
      footer={
        !compact && (
          <>
            <Button grow variant="secondary" {...select} />
            <Button grow {...save} />
          </>
        )
      }
    >
      <DataGrid
        label={t('results')}
        columns={columns}
        rowCount={rows.rowCount}
        loadRows={loadRows}
      />
      {isExporting && (
        <QueryExportSheet
          name={t('defaultLayerName')}
          crs={rows.crs}
          build={rows.buildLayer}
          onClose={() => setExporting(false)}
        />
      )}
    </ScreenBody>
  );
}
