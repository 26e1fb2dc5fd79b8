import {useTranslation} from 'react-i18next';
import {formatFileSize, formatNumber} from '../../i18n';
import type {Layer} from '../../model/layer';
import {isRasterLayer} from '../../model/rasterLayer';
import {ListGroup, ListRow} from '../controls';
import {describeFeatureCount, describeLayerType} from './describeLayer';
import {useLayerActions} from './useLayerActions';

export function LayerSourceSection({layer}: {layer: Layer}) {
  const {t} = useTranslation(['shell', 'common']);
  const {renameLayer} = useLayerActions(layer);
  const source = layer.kind === 'vector' || isRasterLayer(layer) ? layer.source : null;
  const file = source?.type === 'file' ? source : null;
  return (
    <ListGroup title={t('properties.source')}>
      <ListRow chevron title={t('common:name')} value={layer.name} onPress={renameLayer} />
      <ListRow title={t('properties.type')} value={describeLayerType(layer)} />
      {file && <ListRow title={t('properties.file')} value={file.entry} />}
      {file?.layerName && <ListRow title={t('properties.sourceLayer')} value={file.layerName} />}
      {file && (
        <ListRow
          title={t('properties.size')}
          value={formatFileSize(file.files.reduce((sum, {size}) => sum + size, 0))}
        />
      )}
      {layer.kind === 'vector' && (
        <ListRow title={t('properties.content')} value={describeFeatureCount(layer)} />
      )}
      {layer.kind === 'vector' && (
        <ListRow title={t('properties.fieldCount')} value={formatNumber(layer.fields.length)} />
      )}
    </ListGroup>
  );
}
