import {useTranslation} from 'react-i18next';
import {ErrorCard, Screen} from '../components/controls';
import {OmissionBanners} from '../components/formats/OmissionBanners';
import {LayerDisplaySection} from '../components/layers/LayerDisplaySection';
import {LayerEncodingField} from '../components/layers/LayerEncodingField';
import {LayerSourceSection} from '../components/layers/LayerSourceSection';
import {OnlineLayerProperties} from '../components/online/OnlineLayerProperties';
import {LayerProjectionSection} from '../components/projections/LayerProjectionSection';
import {RasterProperties} from '../components/raster/RasterProperties';
import {isVectorLayer} from '../model/layer';
import {isRasterLayer} from '../model/rasterLayer';
import type {ScreenProps} from '../navigation/routes';
import {useStore} from '../stores/context/useStore';
import {workspaceStore} from '../stores/workspace/workspaceStore';

export function LayerPropertiesScreen({route}: ScreenProps<'LayerProperties'>) {
  const {t} = useTranslation('shell');
  const layer = useStore(workspaceStore, state =>
    state.layers.find(({id}) => id === route.params.layerId),
  );
  if (!layer) {
    return <Screen title={t('layers.properties')} subtitle={t('properties.layerRemoved')} />;
  }
  return (
    <Screen title={t('layers.properties')} subtitle={layer.name}>
      <ErrorCard error={layer.error} />
      <OmissionBanners layer={layer} />
      <LayerSourceSection layer={layer} />
      {isVectorLayer(layer) && <LayerEncodingField layer={layer} />}
      <OnlineLayerProperties layer={layer} />
      <LayerProjectionSection layer={layer} />
      {isRasterLayer(layer) && <RasterProperties layer={layer} />}
      <LayerDisplaySection layer={layer} />
    </Screen>
  );
}
