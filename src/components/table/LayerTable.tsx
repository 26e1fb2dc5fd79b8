import Funnel from 'lucide-react-native/icons/funnel';
import ListChecks from 'lucide-react-native/icons/list-checks';
import SearchX from 'lucide-react-native/icons/search-x';
import Table from 'lucide-react-native/icons/table-2';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import type {VectorLayer} from '../../model/layer';
import type {FeaturePages} from '../../model/protocol/online';
import {useStore} from '../../stores/context/useStore';
import {tableStore} from '../../stores/table/tableStore';
import {layerImportStore} from '../../stores/workspace/layerImportStore';
import {theme} from '../../theme';
import {
  Banner,
  DeferredMount,
  EmptyState,
  ErrorCard,
  LoadingView,
  ProgressCard,
  ScreenBody,
  SearchField,
  useBackHandler,
} from '../controls';
import {AttributeGrid} from './AttributeGrid';
import {SelectionBar} from './SelectionBar';
import {useTableRefresh} from './useTableRefresh';

function LayerImportProgress({layerId}: {layerId: string}) {
  const {t} = useTranslation('table');
  const fraction = useStore(layerImportStore, state => state.progressByLayerId[layerId] || null);
  return <ProgressCard working label={t('layerLoading')} fraction={fraction} />;
}

function TableContent({layer, featurePages}: Omit<LayerTableProps, 'active'>) {
  const {t} = useTranslation('table');
  const {result, error, isRefreshing, refresh} = useStore(tableStore, state => state);
  if (layer.state === 'loading' || layer.error || error) {
    return (
      <ScreenBody>
        {layer.state === 'loading' && <LayerImportProgress layerId={layer.id} />}
        <ErrorCard error={layer.error ?? error} onRetry={layer.error ? undefined : refresh} />
      </ScreenBody>
    );
  }
  if (result?.query.layerId !== layer.id || result.query.featurePages !== featurePages) {
    return isRefreshing ? null : <LoadingView />;
  }
  if (result.rowCount === 0) {
    const key = layer.featureCount === 0 ? 'noRows' : 'noMatches';
    return (
      <ScreenBody>
        <EmptyState
          icon={key === 'noRows' ? Table : SearchX}
          title={t(`${key}.title`)}
          message={t(`${key}.message`)}
        />
      </ScreenBody>
    );
  }
  // The grid starts anew, from its first row, when its columns change.
  return (
    <DeferredMount key={JSON.stringify(layer.fields)}>
      <AttributeGrid layer={layer} result={result} />
    </DeferredMount>
  );
}

interface LayerTableProps {
  layer: VectorLayer;
  /** Set for the loaded features of an online layer, which are read-only. */
  featurePages?: FeaturePages;
  active: boolean;
}

export function LayerTable({layer, featurePages, active}: LayerTableProps) {
  const {t} = useTranslation('table');
  const {
    isSearchOpen,
    searchText,
    onlySelection,
    isRefreshing,
    setRowOptions,
    toggleSearch,
    cancelRefresh,
  } = useStore(tableStore, state => state);
  useTableRefresh(layer, active, featurePages);
  useBackHandler(active && isSearchOpen, toggleSearch);
  return (
    <>
      {isSearchOpen && (
        <View style={styles.search}>
          <SearchField
            autoFocus
            placeholder={t('search')}
            value={searchText}
            onChangeText={text => setRowOptions({searchText: text})}
          />
        </View>
      )}
      {layer.filter !== null && (
        <Banner tone="accent" icon={Funnel} message={t('showingFilter', {filter: layer.filter})} />
      )}
      {onlySelection && (
        <Banner
          tone="info"
          icon={ListChecks}
          message={t('showingSelection')}
          action={{label: t('showAllRows'), onPress: () => setRowOptions({onlySelection: false})}}
        />
      )}
      <View style={styles.content}>
        <TableContent layer={layer} featurePages={featurePages} />
        <View style={styles.progress}>
          <ProgressCard working={isRefreshing} label={t('updating')} onCancel={cancelRefresh} />
        </View>
      </View>
      <SelectionBar layer={layer} />
    </>
  );
}

const styles = StyleSheet.create({
  search: {
    paddingHorizontal: theme.spacing.md,
    paddingVertical: 6,
    backgroundColor: theme.colors.surface,
  },
  content: {flex: 1},
  progress: {
    position: 'absolute',
    left: theme.spacing.md,
    right: theme.spacing.md,
    bottom: theme.spacing.md,
  },
});
