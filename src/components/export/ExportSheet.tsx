import {useMemo, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {countIds} from '../../model/featureIds';
import type {VectorLayer} from '../../model/layer';
import {EXPORT_FORMATS, type ExportFormat, type ExportSource} from '../../model/protocol/export';
import {useStore} from '../../stores/context/useStore';
import {selectionStore} from '../../stores/workspace/selectionStore';
import {SegmentedTabs} from '../controls';
import {ExportForm} from './ExportForm';

interface ExportSheetProps {
  layer: VectorLayer;
  onClose(): void;
}

/** A layer goes back in the format that it came in. GeoPackage loses the least of the rest. */
function getInitialFormat({source}: VectorLayer): ExportFormat {
  return source.type === 'file' && source.format in EXPORT_FORMATS
    ? (source.format as ExportFormat)
    : 'GPKG';
}

/** Exports a layer or its selection. It is open while it is mounted. */
export function ExportSheet({layer, onClose}: ExportSheetProps) {
  const {t} = useTranslation('export');
  const selectedCount = useStore(selectionStore, state => countIds(state.selection[layer.id]));
  const [scope, setScope] = useState<'all' | 'selection'>('all');
  const selectionOnly = scope === 'selection' && selectedCount > 0;
  const source = useMemo<ExportSource>(
    () => ({type: 'layer', layerId: layer.id, selectionOnly}),
    [layer.id, selectionOnly],
  );

  return (
    <ExportForm
      subtitle={t('features', {
        name: layer.name,
        count: selectionOnly ? selectedCount : layer.featureCount,
      })}
      source={source}
      sourceCrs={layer.crs}
      initialFormat={getInitialFormat(layer)}
      onClose={onClose}
    >
      {selectedCount > 0 && (
        <SegmentedTabs
          label={t('scope')}
          options={[
            {value: 'all', label: t('wholeLayer')},
            {value: 'selection', label: t('selection')},
          ]}
          value={scope}
          onChange={setScope}
        />
      )}
    </ExportForm>
  );
}
