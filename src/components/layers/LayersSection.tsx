import Layers from 'lucide-react-native/icons/layers';
import Maximize from 'lucide-react-native/icons/maximize';
import Plus from 'lucide-react-native/icons/plus';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {getLanguage} from '../../i18n';
import {getShortCrsName} from '../../model/projections/displayName';
import {useStore, useWorkspaceContext} from '../../stores/context/useStore';
import {mapViewStore} from '../../stores/map/mapViewStore';
import {layoutStore} from '../../stores/shell/layoutStore';
import {workspaceStore} from '../../stores/workspace/workspaceStore';
import {theme} from '../../theme';
import {Button, Card, EmptyState, IconButton, ScreenBody, ScreenHeader, Text} from '../controls';
import {NewLayerSheet} from '../editing/NewLayerSheet';
import {ShareWorkspaceButton} from '../layout/ShareWorkspaceButton';
import {useOpenWorkspace} from '../layout/useOpenWorkspace';
import {BaseMapSection} from '../online/BaseMapSection';
import {OfflineBanner} from '../online/OfflineBanner';
import {LayerList} from './LayerList';
import {ListScrollView} from './ListScrollView';

function useHasLayers(): boolean {
  return useStore(workspaceStore, state => state.layers.length > 0);
}

function useMapProjectionText(): string {
  const {t} = useTranslation('shell');
  const crs = useStore(workspaceStore, state => state.mapProjection?.crs);
  return crs
    ? t('layers.mapProjection', {name: getShortCrsName(crs, getLanguage())})
    : t('layers.noMapProjection');
}

function ZoomToAllButton() {
  const {t} = useTranslation('shell');
  const context = useWorkspaceContext();
  const zoomToAll = () => {
    context.getState(layoutStore).showSection('map');
    context.getState(mapViewStore).zoomToAll();
  };
  return (
    <IconButton
      icon={Maximize}
      label={t('layers.zoomToAll')}
      disabled={!useHasLayers()}
      onPress={zoomToAll}
    />
  );
}

function AddLayerButtons({isMainAction = true}: {isMainAction?: boolean}) {
  const {t} = useTranslation('shell');
  const openDataSheet = useStore(layoutStore, state => state.openDataSheet);
  const [isNewLayerOpen, setNewLayerOpen] = useState(false);
  return (
    <>
      <Button
        variant="secondary"
        label={t('layers.newLayer')}
        onPress={() => setNewLayerOpen(true)}
      />
      <Button
        grow
        variant={isMainAction ? 'primary' : 'secondary'}
        icon={Plus}
        label={t('layers.addData')}
        onPress={openDataSheet}
      />
      {isNewLayerOpen && <NewLayerSheet onClose={() => setNewLayerOpen(false)} />}
    </>
  );
}

/** The phone's Layers section. */
export function LayersSection({onBack}: {onBack(): void}) {
  const {t} = useTranslation('shell');
  return (
    <>
      <ScreenHeader
        title={t('sections.layers')}
        subtitle={useMapProjectionText()}
        onBack={onBack}
        actions={<ZoomToAllButton />}
      />
      <ScreenBody scroll={false} top={<OfflineBanner />} footer={<AddLayerButtons />}>
        <ListScrollView contentStyle={styles.sectionContent}>
          {useHasLayers() ? (
            <Card padded={false}>
              <LayerList />
            </Card>
          ) : (
            <EmptyState
              icon={Layers}
              title={t('layers.emptyTitle')}
              message={t('layers.emptyMessage')}
            />
          )}
          <BaseMapSection />
        </ListScrollView>
      </ScreenBody>
    </>
  );
}

/** The tablet's side panel. */
export function LayersPanel() {
  const {t} = useTranslation('shell');
  const hasLayers = useHasLayers();
  return (
    <>
      <ScreenHeader
        title={useOpenWorkspace()?.name ?? ''}
        subtitle={useMapProjectionText()}
        actions={
          <>
            <ZoomToAllButton />
            <ShareWorkspaceButton />
          </>
        }
      />
      <ScreenBody scroll={false} footer={<AddLayerButtons isMainAction={hasLayers} />}>
        <ListScrollView contentStyle={styles.panelContent}>
          {hasLayers ? (
            <LayerList />
          ) : (
            <Text variant="secondary" color="textTertiary" style={styles.padded}>
              {t('layers.panelHint')}
            </Text>
          )}
          <View style={styles.padded}>
            <BaseMapSection />
          </View>
        </ListScrollView>
      </ScreenBody>
    </>
  );
}

const styles = StyleSheet.create({
  sectionContent: {
    flexGrow: 1,
    width: '100%',
    maxWidth: theme.sizes.maxContentWidth,
    alignSelf: 'center',
    padding: theme.spacing.lg,
    gap: theme.spacing.lg,
  },
  panelContent: {flexGrow: 1},
  padded: {padding: theme.spacing.lg},
});
