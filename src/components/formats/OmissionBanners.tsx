import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import {useTranslation} from 'react-i18next';
import type {Layer} from '../../model/layer';
import {listOmissions} from '../../model/omissions';
import {Banner} from '../controls';

/** Tells what the layer's file holds that was not read. */
export function OmissionBanners({layer}: {layer: Layer}) {
  const {t} = useTranslation('formats');
  return listOmissions(layer).map(({kind, items}) => (
    <Banner
      key={kind}
      rounded
      icon={TriangleAlert}
      message={t(`omissions.${kind}`, {name: layer.name, items})}
    />
  ));
}
