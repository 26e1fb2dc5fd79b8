import Funnel from 'lucide-react-native/icons/funnel';
import ListChecks from 'lucide-react-native/icons/list-checks';
import Plus from 'lucide-react-native/icons/plus';
import SearchX from 'lucide-react-native/icons/search-x';
import Table from 'lucide-react-native/icons/table-2';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import type {VectorLayer} from '../../model/layer';
import {useStore} from '../../stores/context/useStore';
import {layoutStore} from '../../stores/shell/layoutStore';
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
import {useTableLayer} from './useTableLayer';
import {useTableRefresh} from './useTableRefresh';

function LayerImportProgress({layerId}: {layerId: string}) {
  const {t} = useTranslation('table');
  const fraction = useStore(layerImportStore, state => state.progressByLayerId[layerId] || null);
  return <ProgressCard working label={t('layerLoading')} fraction={fraction} />;
}

function TableContent({layer}: {layer: VectorLayer}) {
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
  if (result?.query.layerId !== layer.id) {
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

function LayerTable({layer, active}: {layer: VectorLayer; active: boolean}) {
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
  useTableRefresh(layer, active);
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
        <TableContent layer={layer} />
        <View style={styles.progress}>
          <ProgressCard working={isRefreshing} label={t('updating')} onCancel={cancelRefresh} />
        </View>
      </View>
      <SelectionBar layer={layer} />
    </>
  );
}

/** The attribute table. It fills its parent, and asks the engine for rows only while `active`. */
export function TablePanel({active}: {active: boolean}) {
  const {t} = useTranslation(['table', 'shell']);
  const layer = useTableLayer();
  const openDataSheet = useStore(layoutStore, state => state.openDataSheet);
  if (layer) {
    return <LayerTable key={layer.id} layer={layer} active={active} />;
  }
  return (
    <ScreenBody>
      <EmptyState
        icon={Table}
        title={t('noLayers.title')}
        message={t('noLayers.message')}
        action={{icon: Plus, label: t('shell:layers.addData'), onPress: openDataSheet}}
      />
    </ScreenBody>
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
