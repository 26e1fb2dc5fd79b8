import {useTranslation} from 'react-i18next';
import {LabelsEditor} from '../components/cartography/labels/LabelsEditor';
import {useVectorLayer} from '../components/cartography/useVectorLayer';
import {Screen} from '../components/controls';
import type {ScreenProps} from '../navigation/routes';

export function LabelsScreen({route}: ScreenProps<'Labels'>) {
  const {t} = useTranslation('cartography');
  const layer = useVectorLayer(route.params.layerId);
  return layer ? <LabelsEditor layer={layer} /> : <Screen title={t('labels.title')} />;
}
