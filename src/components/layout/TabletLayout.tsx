import {StyleSheet, View} from 'react-native';
import {useStore} from '../../stores/context/useStore';
import {layoutStore} from '../../stores/shell/layoutStore';
import {theme} from '../../theme';
import {ErrorBoundary, SafeFrame} from '../controls';
import {LayersPanel} from '../layers/LayersSection';
import {MapSection} from '../map/MapSection';
import {MapStatusLine} from '../map/MapStatusLine';
import {OfflineBanner} from '../online/OfflineBanner';
import {DockedPanel} from './DockedPanel';
import {NavigationRail} from './NavigationRail';
import {RetainedView} from './RetainedView';

/** Rail, layers, map, docked panel and status line, all at once. */
export function TabletLayout() {
  const isSidePanelOpen = useStore(layoutStore, state => state.isSidePanelOpen);
  return (
    <SafeFrame>
      <View style={styles.columns}>
        <NavigationRail />
        <RetainedView visible={isSidePanelOpen} style={styles.sidePanel}>
          <LayersPanel />
        </RetainedView>
        <View style={styles.main}>
          <OfflineBanner />
          <View style={styles.map}>
            <ErrorBoundary>
              <MapSection compact={false} />
            </ErrorBoundary>
          </View>
          <DockedPanel />
        </View>
      </View>
      <MapStatusLine />
    </SafeFrame>
  );
}

const styles = StyleSheet.create({
  columns: {flex: 1, flexDirection: 'row'},
  sidePanel: {
    width: 360,
    backgroundColor: theme.colors.surface,
    borderRightColor: theme.colors.border,
    borderRightWidth: 1,
  },
  main: {flex: 1},
  // Above the keyboard, the docked panel leaves the map only its search field.
  map: {flex: 1, minHeight: 66, overflow: 'hidden'},
});
