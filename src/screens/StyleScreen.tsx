import {useTranslation} from 'react-i18next';
import {StyleEditor} from '../components/cartography/style/StyleEditor';
import {useVectorLayer} from '../components/cartography/useVectorLayer';
import {Screen} from '../components/controls';
import type {ScreenProps} from '../navigation/routes';

export function StyleScreen({route}: ScreenProps<'Style'>) {
  const {t} = useTranslation('cartography');
  const layer = useVectorLayer(route.params.layerId);
  return layer ? <StyleEditor layer={layer} /> : <Screen title={t('style.title')} />;
}
