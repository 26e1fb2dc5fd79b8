import MapPin from 'lucide-react-native/icons/map-pin';
import {useTranslation} from 'react-i18next';
import {listEditableLayers} from '../../../model/editing/shownLayers';
import {hasQueryableOnlineLayer} from '../../../model/onlineLayer';
import {useStore} from '../../../stores/context/useStore';
import {identifyStore} from '../../../stores/editing/identifyStore';
import {workspaceStore} from '../../../stores/workspace/workspaceStore';
import {ListGroup, Sheet} from '../../controls';
import {getLayerIcon} from '../../layers/layerIcon';
import {OnlineFeatureInfo} from '../../online/OnlineFeatureInfo';
import {RasterCellList} from '../../raster/RasterCellList';
import {FeatureSheet} from './FeatureSheet';
import {HitRow} from './HitRow';

/** What the last tap found: one feature, or a list by layer. */
export function TapResultSheet() {
  const {t} = useTranslation('editing');
  const {result, feature, showFeature, showList, close} = useStore(identifyStore, state => state);
  const allLayers = useStore(workspaceStore, state => state.layers);
  if (!result) {
    return null;
  }
  const {hits, cells} = result;
  const layers = listEditableLayers(allLayers).filter(({id}) =>
    hits.some(hit => hit.layerId === id),
  );
  const featureLayer = layers.find(({id}) => id === feature?.layerId);
  if (feature && featureLayer) {
    return (
      <FeatureSheet
        key={`${feature.layerId} ${feature.featureId}`}
        layer={featureLayer}
        featureId={feature.featureId}
        cells={cells}
        onShowList={hits.length > 1 ? showList : undefined}
      />
    );
  }
  if (layers.length === 0 && cells.length === 0) {
    return hasQueryableOnlineLayer(allLayers) ? (
      <OnlineFeatureInfo point={result.probe.position} onClose={close} />
    ) : null;
  }
  return (
    <Sheet
      modal={false}
      icon={MapPin}
      title={t('identify.title')}
      subtitle={hits.length > 0 ? t('identify.found', {count: hits.length}) : undefined}
      onClose={close}
    >
      {layers.map(layer => (
        <ListGroup key={layer.id} title={layer.name}>
          {hits
            .filter(hit => hit.layerId === layer.id)
            .map(hit => (
              <HitRow
                key={hit.featureId}
                chevron
                hit={hit}
                icon={getLayerIcon(layer)}
                onPress={() => showFeature(hit)}
              />
            ))}
        </ListGroup>
      ))}
      {cells.length > 0 && <RasterCellList cells={cells} />}
    </Sheet>
  );
}
