import {useTranslation} from 'react-i18next';
import {formatPercent} from '../../i18n';
import type {Layer} from '../../model/layer';
import {Slider} from '../controls';
import {useLayerActions} from './useLayerActions';

export function OpacitySlider({layer}: {layer: Layer}) {
  const {t} = useTranslation('shell');
  const {updateLayer} = useLayerActions(layer);
  return (
    <Slider
      label={t('layers.opacity')}
      value={layer.opacity}
      min={0}
      max={1}
      step={0.05}
      formatValue={formatPercent}
      onCommit={opacity => updateLayer({opacity})}
    />
  );
}
