import {useTranslation} from 'react-i18next';
import {Screen} from '../components/controls';
import {PlacementEditor} from '../components/raster/placement/PlacementEditor';
import {isRasterLayer} from '../model/rasterLayer';
import type {ScreenProps} from '../navigation/routes';
import {useStore} from '../stores/context/useStore';
import {workspaceStore} from '../stores/workspace/workspaceStore';

export function ImagePlacementScreen({route}: ScreenProps<'ImagePlacement'>) {
  const {t} = useTranslation('raster');
  const {t: tShell} = useTranslation('shell');
  const layer = useStore(workspaceStore, state =>
    state.layers.find(({id}) => id === route.params.layerId),
  );
  return layer && isRasterLayer(layer) ? (
    <PlacementEditor layer={layer} />
  ) : (
    <Screen title={t('placement.title')} subtitle={tShell('properties.layerRemoved')} />
  );
}
