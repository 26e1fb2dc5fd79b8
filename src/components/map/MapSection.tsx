import MapIcon from 'lucide-react-native/icons/map';
import Plus from 'lucide-react-native/icons/plus';
import {memo} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useStore} from '../../stores/context/useStore';
import {mapViewStore} from '../../stores/map/mapViewStore';
import {layoutStore} from '../../stores/shell/layoutStore';
import {workspaceStore} from '../../stores/workspace/workspaceStore';
import {theme} from '../../theme';
import {MapLegend} from '../cartography/MapLegend';
import {DeferredMount, EmptyState, useDeferredFlag} from '../controls';
import {useMapTools} from '../editing/useMapTools';
import {useMapToolMode} from '../layout/useMapToolMode';
import {useBaseMapLogoCorner} from '../online/baseMapLogo';
import {BaseMapUnderlay} from '../online/BaseMapUnderlay';
import {MapAttribution} from '../online/MapAttribution';
import {CenterMark} from './CenterMark';
import {MapCanvas, type MapCanvasProps} from './MapCanvas';
import {ScaleBar} from './ScaleBar';
import {useMapCamera} from './useMapCamera';
import {useThumbnailWriter} from './useThumbnailWriter';

/** One element, so that React skips the legend as a tool follows a gesture. */
const LEGEND = <MapLegend />;

interface MapSectionProps {
  /** True above the phone's table, where the map shows no search field, legend or tool bar. */
  compact: boolean;
}

/** The workspace's one map. It fills its parent and stays mounted. */
export const MapSection = memo(({compact}: MapSectionProps) => {
  const isEmpty = useStore(workspaceStore, state => state.layers.length === 0);
  return isEmpty ? <EmptyMap /> : <WorkspaceMap compact={compact} />;
});

function EmptyMap() {
  const {t} = useTranslation('shell');
  const openDataSheet = useStore(layoutStore, state => state.openDataSheet);
  return (
    <EmptyState
      icon={MapIcon}
      title={t('layers.emptyTitle')}
      message={t('layers.emptyMessage')}
      action={{label: t('layers.addData'), icon: Plus, onPress: () => openDataSheet()}}
    />
  );
}

/** Subscribes to the view, so that the tools around it are not rendered during a gesture. */
function WorkspaceCanvas(props: MapCanvasProps) {
  const view = useStore(mapViewStore, state => state.view);
  const setView = useStore(mapViewStore, state => state.setView);
  const setSize = useStore(mapViewStore, state => state.setSize);
  return <MapCanvas {...props} view={view} onViewChange={setView} onSizeChange={setSize} />;
}

function WorkspaceMap({compact}: MapSectionProps) {
  const writeThumbnail = useThumbnailWriter();
  const camera = useMapCamera();
  const logoCorner = useBaseMapLogoCorner();
  const tools = useMapTools(camera);
  const mode = useDeferredFlag(!compact && tools.mode !== null) ? tools.mode : null;
  useMapToolMode(mode !== null);

  return (
    <View style={styles.fill}>
      {mode?.header}
      <View style={styles.fill}>
        <WorkspaceCanvas
          {...tools.gestures}
          showSelection
          camera={camera}
          onPicture={writeThumbnail}
          underlay={<BaseMapUnderlay camera={camera} />}
          uncoveredCorner={logoCorner}
        >
          {tools.canvasOverlay}
        </WorkspaceCanvas>
        {!compact && !mode && <CenterMark />}
        {tools.viewOverlay}
        <View style={styles.controls}>
          <DeferredMount>
            <View style={styles.top}>
              {!compact && !mode && tools.searchField}
              {!compact && !mode && LEGEND}
            </View>
            <View
              style={[
                styles.scaleBar,
                logoCorner && {bottom: logoCorner.height - theme.spacing.sm},
              ]}
            >
              <ScaleBar />
              <MapAttribution />
            </View>
            {!compact && <View style={styles.toolBar}>{tools.toolBar}</View>}
          </DeferredMount>
        </View>
      </View>
      {mode?.panel}
    </View>
  );
}

const styles = StyleSheet.create({
  fill: {flex: 1},
  controls: {position: 'absolute', inset: theme.spacing.md, pointerEvents: 'box-none'},
  top: {flexShrink: 1, maxWidth: 440, gap: theme.spacing.sm, zIndex: 1, pointerEvents: 'box-none'},
  scaleBar: {
    position: 'absolute',
    left: 0,
    bottom: 0,
    alignItems: 'flex-start',
    pointerEvents: 'none',
  },
  toolBar: {
    position: 'absolute',
    right: 0,
    top: 0,
    bottom: 0,
    justifyContent: 'flex-end',
    alignItems: 'flex-end',
    gap: theme.spacing.sm,
    pointerEvents: 'box-none',
  },
});
