import {StyleSheet, View} from 'react-native';
import {useStore} from '../../stores/context/useStore';
import {layoutStore} from '../../stores/shell/layoutStore';
import {theme} from '../../theme';
import {SafeFrame, useBackHandler, useIsCramped, useIsWide, useKeyboardVisible} from '../controls';
import {LayersSection} from '../layers/LayersSection';
import {MapSection} from '../map/MapSection';
import {MapStatusLine} from '../map/MapStatusLine';
import {OfflineBanner} from '../online/OfflineBanner';
import {SqlSection} from '../sql/SqlSection';
import {TableHeader} from '../table/TableHeader';
import {ToolsSection} from '../tools/ToolsSection';
import {MapAboveTable} from './MapAboveTable';
import {MapHeader} from './MapHeader';
import {RetainedView} from './RetainedView';
import {SectionBar} from './SectionBar';

/** One section at a time. The map stays laid out beneath the sections that cover it. */
export function PhoneLayout() {
  const section = useStore(layoutStore, state => state.section);
  const showSection = useStore(layoutStore, state => state.showSection);
  const isToolShown = useStore(layoutStore, state => state.isMapToolActive) && section === 'map';
  const isLandscape = useIsWide();
  const isCramped = useIsCramped();
  const hasSectionBar = !useKeyboardVisible() && !isToolShown;
  const isTableShown = section === 'table';
  const isMapCovered = section !== 'map' && !isTableShown;
  const showMap = () => showSection('map');
  useBackHandler(section !== 'map', showMap);

  return (
    <SafeFrame>
      <View style={[styles.fill, isLandscape && styles.landscape]}>
        <View style={styles.fill}>
          <View collapsable={false} aria-hidden={isMapCovered} style={styles.fill}>
            {isTableShown && <TableHeader onBack={showMap} />}
            {!isTableShown && !isToolShown && <MapHeader />}
            {!isTableShown && !isToolShown && <OfflineBanner />}
            <MapAboveTable isTableVisible={isTableShown} isLandscape={isLandscape}>
              <MapSection compact={isTableShown} />
            </MapAboveTable>
            {!isTableShown && !isToolShown && !isCramped && <MapStatusLine />}
          </View>
          <RetainedView visible={section === 'layers'} style={styles.cover} onBack={showMap}>
            <LayersSection onBack={showMap} />
          </RetainedView>
          <RetainedView visible={section === 'sql'} style={styles.cover} onBack={showMap}>
            <SqlSection docked={false} active={section === 'sql'} />
          </RetainedView>
          <RetainedView visible={section === 'tools'} style={styles.cover} onBack={showMap}>
            <ToolsSection onBack={showMap} />
          </RetainedView>
        </View>
        {hasSectionBar && (
          <SectionBar section={section} vertical={isLandscape} onSelect={showSection} />
        )}
      </View>
    </SafeFrame>
  );
}

const styles = StyleSheet.create({
  fill: {flex: 1},
  landscape: {flexDirection: 'row-reverse'},
  cover: {position: 'absolute', inset: 0, backgroundColor: theme.colors.background},
});
