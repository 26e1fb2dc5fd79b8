import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Layers from 'lucide-react-native/icons/layers';
import Search from 'lucide-react-native/icons/search';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {countIds} from '../../model/featureIds';
import {isVectorLayer} from '../../model/layer';
import {useStore} from '../../stores/context/useStore';
import {isTableLayer, tableStore, type TableLayer} from '../../stores/table/tableStore';
import {workspaceStore} from '../../stores/workspace/workspaceStore';
import {IconButton, OptionSheet, ScreenHeader, Text} from '../controls';
import {describeFeatureCount, describeLayerType} from '../layers/describeLayer';
import {getLayerIcon} from '../layers/layerIcon';
import {LayerSheet, type LayerSheetName} from '../layers/LayerSheet';
import {TableMenu} from './TableMenu';
import {useSelectedIds, useTableLayer} from './useTableLayer';

/** Returns `18,406 rows · 4 selected`. */
function useRowSummary(layer: TableLayer | undefined): string | undefined {
  const {t} = useTranslation('table');
  const result = useStore(tableStore, state => state.result);
  const selectedCount = countIds(useSelectedIds(layer?.id));
  if (!layer) {
    return undefined;
  }
  const resultCount = result?.query.layerId === layer.id ? result.rowCount : undefined;
  const total = isVectorLayer(layer) ? layer.featureCount : resultCount;
  if (total === undefined) {
    return undefined;
  }
  const shown = resultCount ?? total;
  const rows = shown < total ? t('shownRowCount', {shown, total}) : t('rowCount', {count: total});
  return selectedCount > 0 ? `${rows} · ${t('selectedCount', {count: selectedCount})}` : rows;
}

function LayerChooser({layer, onClose}: {layer: TableLayer; onClose(): void}) {
  const {t} = useTranslation('table');
  const layers = useStore(workspaceStore, state => state.layers);
  const showLayer = useStore(tableStore, state => state.showLayer);
  const options = layers.filter(isTableLayer).map(option => ({
    value: option.id,
    label: option.name,
    description: isVectorLayer(option) ? describeFeatureCount(option) : describeLayerType(option),
    icon: getLayerIcon(option),
  }));
  return (
    <OptionSheet
      visible
      title={t('chooseLayer')}
      options={options}
      value={layer.id}
      onChange={showLayer}
      onClose={onClose}
    />
  );
}

function TableButtons({layer, variant}: {layer: TableLayer; variant?: 'plain'}) {
  const {t} = useTranslation('table');
  const isSearchOpen = useStore(tableStore, state => state.isSearchOpen);
  const toggleSearch = useStore(tableStore, state => state.toggleSearch);
  const [overlay, setOverlay] = useState<'menu' | LayerSheetName | null>(null);
  const closeOverlay = () => setOverlay(null);
  const disabled = layer.state !== 'ready';
  const searchButton = (
    <IconButton
      icon={Search}
      label={t(isSearchOpen ? 'closeSearch' : 'search')}
      variant={variant}
      active={isSearchOpen}
      disabled={disabled}
      onPress={toggleSearch}
    />
  );
  if (!isVectorLayer(layer)) {
    return searchButton;
  }
  return (
    <>
      {searchButton}
      <IconButton
        icon={Ellipsis}
        label={t('menu')}
        variant={variant}
        disabled={disabled}
        onPress={() => setOverlay('menu')}
      />
      {overlay === 'menu' && (
        <TableMenu layer={layer} onOpenSheet={setOverlay} onClose={closeOverlay} />
      )}
      {overlay !== null && overlay !== 'menu' && (
        <LayerSheet name={overlay} layer={layer} onClose={closeOverlay} />
      )}
    </>
  );
}

/** The header of the phone's Table section. */
export function TableHeader({onBack}: {onBack(): void}) {
  const {t} = useTranslation('table');
  const layer = useTableLayer();
  const [isChooserOpen, setChooserOpen] = useState(false);
  return (
    <>
      <ScreenHeader
        title={layer?.name ?? t('title')}
        subtitle={useRowSummary(layer)}
        titleAction={layer && {label: t('chooseLayer'), onPress: () => setChooserOpen(true)}}
        onBack={onBack}
        actions={layer && <TableButtons layer={layer} />}
      />
      {layer && isChooserOpen && (
        <LayerChooser layer={layer} onClose={() => setChooserOpen(false)} />
      )}
    </>
  );
}

/** The same summary and buttons, for the tab bar of the tablet's docked panel. */
export function DockedTableActions() {
  const {t} = useTranslation('table');
  const layer = useTableLayer();
  const summary = useRowSummary(layer);
  const [isChooserOpen, setChooserOpen] = useState(false);
  if (!layer) {
    return null;
  }
  return (
    <>
      <Text variant="secondary" color="textSecondary" numberOfLines={1} style={styles.summary}>
        {summary}
      </Text>
      <IconButton
        icon={Layers}
        label={t('chooseLayer')}
        variant="plain"
        onPress={() => setChooserOpen(true)}
      />
      <TableButtons layer={layer} variant="plain" />
      {isChooserOpen && <LayerChooser layer={layer} onClose={() => setChooserOpen(false)} />}
    </>
  );
}

const styles = StyleSheet.create({summary: {flexShrink: 1, marginRight: 4}});
