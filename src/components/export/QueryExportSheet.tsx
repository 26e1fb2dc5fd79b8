import {useEffect, useMemo, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {WGS84, type Crs} from '../../model/projections/crs';
import type {ExportSource} from '../../model/protocol/export';
import type {LayerContent} from '../../model/protocol/import';
import {useStore} from '../../stores/context/useStore';
import {exportStore, type QueryContentBuilder} from '../../stores/export/exportStore';
import {ErrorCard, ProgressCard} from '../controls';
import {ExportForm} from './ExportForm';

interface QueryExportSheetProps {
  name: string;
  /** Null when the result has no geometry. */
  crs: Crs | null;
  /** Must keep its identity while the sheet is open. */
  build: QueryContentBuilder;
  onClose(): void;
}

/** Exports the result of a query. It is open while it is mounted. */
export function QueryExportSheet({name, crs, build, onClose}: QueryExportSheetProps) {
  const {t} = useTranslation('export');
  const stageContent = useStore(exportStore, state => state.stageContent);
  const [content, setContent] = useState<LayerContent | null>(null);
  const [progress, setProgress] = useState<number | null>(null);
  const [error, setError] = useState<unknown>(null);

  useEffect(() => {
    const controller = new AbortController();
    const {signal} = controller;
    stageContent(build, {signal, onProgress: setProgress}).then(
      setContent,
      thrown => signal.aborted || setError(thrown),
    );
    return () => controller.abort();
  }, [build, stageContent]);

  const source = useMemo<ExportSource | null>(
    () => content && {type: 'content', name, crs: crs ?? WGS84, content},
    [content, name, crs],
  );
  return (
    <ExportForm
      subtitle={content ? t('rows', {name, count: content.featureCount}) : name}
      source={source}
      sourceCrs={crs}
      initialFormat={crs ? 'GPKG' : 'CSV'}
      onClose={onClose}
    >
      <ProgressCard
        working={!content && !error}
        label={t('preparing')}
        fraction={progress}
        onCancel={onClose}
      />
      <ErrorCard error={error} />
    </ExportForm>
  );
}
