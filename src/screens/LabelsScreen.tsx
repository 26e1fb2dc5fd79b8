import {useTranslation} from 'react-i18next';
import {LocalLabelsEditor} from '../components/cartography/labels/LocalLabelsEditor';
import {Screen} from '../components/controls';
import {useLayer} from '../components/layers/useLayer';
import {OnlineLabelsEditor} from '../components/online/OnlineLabelsEditor';
import {PagesLayerScreen} from '../components/online/PagesLayerScreen';
import {isOnlineFeatureLayer} from '../model/onlineLayer';
import type {ScreenProps} from '../navigation/routes';

export function LabelsScreen({route}: ScreenProps<'Labels'>) {
  const {t} = useTranslation('cartography');
  const layer = useLayer(route.params.layerId);
  const title = t('labels.title');
  if (layer && isOnlineFeatureLayer(layer)) {
    return <PagesLayerScreen title={title} layer={layer} Editor={OnlineLabelsEditor} />;
  }
  return layer?.kind === 'vector' ? <LocalLabelsEditor layer={layer} /> : <Screen title={title} />;
}
