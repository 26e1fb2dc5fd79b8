import {useNavigation} from '@react-navigation/native';
import ChartPie from 'lucide-react-native/icons/chart-pie';
import Columns from 'lucide-react-native/icons/columns-3';
import Crosshair from 'lucide-react-native/icons/crosshair';
import Funnel from 'lucide-react-native/icons/funnel';
import Palette from 'lucide-react-native/icons/palette';
import Pencil from 'lucide-react-native/icons/pencil';
import ScanSearch from 'lucide-react-native/icons/scan-search';
import Share from 'lucide-react-native/icons/share';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import Table from 'lucide-react-native/icons/table-2';
import Trash from 'lucide-react-native/icons/trash';
import Type from 'lucide-react-native/icons/type';
import {useTranslation} from 'react-i18next';
import type {Layer} from '../../model/layer';
import {isOnlineFeatureLayer} from '../../model/onlineLayer';
import {isRasterLayer} from '../../model/rasterLayer';
import {useWorkspaceContext} from '../../stores/context/useStore';
import {mapViewStore} from '../../stores/map/mapViewStore';
import {layoutStore} from '../../stores/shell/layoutStore';
import {ActionMenu, ErrorCard} from '../controls';
import {OnlineLayerProblem} from '../online/OnlineLayerStatus';
import {ActionTiles, type TileAction} from './ActionTiles';
import {describeLayer} from './describeLayer';
import type {LayerSheetName} from './LayerSheet';
import {OpacitySlider} from './OpacitySlider';
import {useLayerActions} from './useLayerActions';

interface LayerMenuProps {
  layer: Layer;
  onOpenSheet(sheet: LayerSheetName): void;
  onClose(): void;
}

export function LayerMenu({layer, onOpenSheet, onClose}: LayerMenuProps) {
  const {t} = useTranslation(['shell', 'common']);
  const navigation = useNavigation();
  const context = useWorkspaceContext();
  const {renameLayer, removeLayer} = useLayerActions(layer);
  const layerId = layer.id;

  function listTiles(): TileAction[] {
    if (layer.kind === 'thematic') {
      return [
        {
          icon: ChartPie,
          label: t('layers.editTheme'),
          onPress: () => navigation.navigate('Thematic', {layerId}),
        },
      ];
    }
    if (isRasterLayer(layer) && (!layer.geoTransform || layer.controlPoints.length > 0)) {
      return [
        {
          icon: Crosshair,
          label: t('layers.place'),
          onPress: () => navigation.navigate('ImagePlacement', {layerId}),
        },
      ];
    }
    if (layer.kind !== 'vector' && !isOnlineFeatureLayer(layer)) {
      return [];
    }
    const disabled = layer.state !== 'ready';
    const commonTiles = [
      {
        icon: Palette,
        label: t('layers.style'),
        onPress: () => navigation.navigate('Style', {layerId}),
      },
      {
        icon: Type,
        label: t('layers.labels'),
        disabled,
        onPress: () => navigation.navigate('Labels', {layerId}),
      },
      {
        icon: Table,
        label: t('layers.table'),
        onPress: () => context.getState(layoutStore).showTable(layerId),
      },
    ];
    if (layer.kind !== 'vector') {
      return commonTiles;
    }
    return [
      ...commonTiles,
      {icon: Funnel, label: t('layers.filter'), disabled, onPress: () => onOpenSheet('filter')},
      {icon: Columns, label: t('layers.fields'), disabled, onPress: () => onOpenSheet('fields')},
      {icon: Share, label: t('layers.export'), disabled, onPress: () => onOpenSheet('export')},
    ];
  }

  function zoomToLayer() {
    context.getState(layoutStore).showSection('map');
    context.getState(mapViewStore).zoomToLayer(layerId);
  }

  const tiles = listTiles().map(tile => ({
    ...tile,
    onPress: () => {
      onClose();
      tile.onPress();
    },
  }));
  return (
    <ActionMenu
      title={layer.name}
      subtitle={describeLayer(layer)}
      onClose={onClose}
      actions={[
        {
          icon: ScanSearch,
          label: t('layers.zoom'),
          disabled: !layer.bounds && layer.kind !== 'thematic',
          onPress: zoomToLayer,
        },
        {
          icon: SlidersHorizontal,
          label: t('layers.properties'),
          onPress: () => navigation.navigate('LayerProperties', {layerId}),
        },
        {icon: Pencil, label: t('common:rename'), onPress: renameLayer},
        {icon: Trash, label: t('common:remove'), destructive: true, onPress: removeLayer},
      ]}
    >
      <ErrorCard error={layer.error} />
      <OnlineLayerProblem layer={layer} />
      {tiles.length > 0 && <ActionTiles actions={tiles} />}
      <OpacitySlider layer={layer} />
    </ActionMenu>
  );
}
