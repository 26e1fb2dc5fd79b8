import {useTranslation} from 'react-i18next';
import {StyleEditor} from '../components/cartography/style/StyleEditor';
import {Screen} from '../components/controls';
import {useLayer} from '../components/layers/useLayer';
import {OnlineStyleEditor} from '../components/online/OnlineStyleEditor';
import {PagesLayerScreen} from '../components/online/PagesLayerScreen';
import {isOnlineFeatureLayer} from '../model/onlineLayer';
import type {ScreenProps} from '../navigation/routes';

export function StyleScreen({route}: ScreenProps<'Style'>) {
  const {t} = useTranslation('cartography');
  const layer = useLayer(route.params.layerId);
  const title = t('style.title');
  if (layer && isOnlineFeatureLayer(layer)) {
    return <PagesLayerScreen title={title} layer={layer} Editor={OnlineStyleEditor} />;
  }
  return layer?.kind === 'vector' ? <StyleEditor layer={layer} /> : <Screen title={title} />;
}
