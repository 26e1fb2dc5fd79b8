import Contrast from 'lucide-react-native/icons/contrast';
import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import MousePointer from 'lucide-react-native/icons/mouse-pointer-2';
import PenTool from 'lucide-react-native/icons/pen-tool';
import Ruler from 'lucide-react-native/icons/ruler';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, useWindowDimensions, View} from 'react-native';
import {WGS84} from '../../model/projections/crs';
import {useStore, useWorkspaceContext} from '../../stores/context/useStore';
import {locationStore} from '../../stores/editing/locationStore';
import {toolLaunchStore} from '../../stores/editing/toolLaunchStore';
import {toolStore} from '../../stores/editing/toolStore';
import {mapViewStore} from '../../stores/map/mapViewStore';
import {selectionStore} from '../../stores/workspace/selectionStore';
import {theme} from '../../theme';
import {IconButton, useKeyboardVisible, useToast} from '../controls';
import {DrawLayerSheet} from './layer/DrawLayerSheet';
import {LocationStatus} from './LocationStatus';
import {useDraftGuard} from './useDraftGuard';
import {useIsLocationOffered} from './useLocation';

/** A lower window has no room for a column of tools. */
const MIN_COLUMN_WINDOW_HEIGHT = 560;
const BUTTON = {variant: 'plain', size: theme.sizes.mapTouchTarget} as const;

function LocationButton() {
  const {t} = useTranslation('editing');
  const context = useWorkspaceContext();
  const toast = useToast();
  const {isWatching, locate, stop} = useStore(locationStore, state => state);
  const [shownView, setShownView] = useState<unknown>(null);

  /** A second press, before the map has been moved, switches the location off. */
  async function showLocation(): Promise<void> {
    if (isWatching && (shownView === null || shownView === context.getState(mapViewStore).view)) {
      stop();
      return;
    }
    setShownView(null);
    const {longitude, latitude} = await locate();
    context.getState(mapViewStore).zoomToPosition([longitude, latitude], WGS84);
    setShownView(context.getState(mapViewStore).view);
  }

  return (
    <View style={styles.group}>
      <IconButton
        {...BUTTON}
        icon={LocateFixed}
        label={t('tools.location')}
        active={isWatching}
        onPress={() => showLocation().catch(toast.showError)}
      />
    </View>
  );
}

/** The floating buttons that start the tools. */
export function ToolBar() {
  const {t} = useTranslation('editing');
  const {startSelecting, startMeasuring} = useStore(toolLaunchStore, state => state);
  const isMaskShown = useStore(toolStore, state => state.options.isMaskShown);
  const toggleOption = useStore(toolStore, state => state.toggleOption);
  const hasSelection = useStore(selectionStore, state => Object.keys(state.selection).length > 0);
  const isLocationOffered = useIsLocationOffered();
  const guardDraft = useDraftGuard();
  const [isChoosingLayer, setChoosingLayer] = useState(false);
  const direction = useWindowDimensions().height < MIN_COLUMN_WINDOW_HEIGHT && styles.row;
  const isKeyboardVisible = useKeyboardVisible();

  return (
    <>
      <View style={[styles.groups, direction, isKeyboardVisible && styles.hidden]}>
        <View role="toolbar" aria-label={t('tools.label')} style={[styles.group, direction]}>
          <IconButton
            {...BUTTON}
            icon={MousePointer}
            label={t('tools.select')}
            active={hasSelection}
            onPress={startSelecting}
          />
          <IconButton
            {...BUTTON}
            icon={Ruler}
            label={t('tools.measure')}
            onPress={startMeasuring}
          />
          <IconButton
            {...BUTTON}
            icon={PenTool}
            label={t('tools.draw')}
            onPress={() => guardDraft(() => setChoosingLayer(true))}
          />
          <IconButton
            {...BUTTON}
            icon={Contrast}
            label={t('tools.mask')}
            active={isMaskShown}
            onPress={() => toggleOption('isMaskShown')}
          />
        </View>
        {isLocationOffered && <LocationButton />}
      </View>
      <LocationStatus />
      {isChoosingLayer && <DrawLayerSheet onClose={() => setChoosingLayer(false)} />}
    </>
  );
}

const styles = StyleSheet.create({
  groups: {gap: theme.spacing.sm, pointerEvents: 'box-none'},
  group: {
    padding: 2,
    backgroundColor: theme.colors.surface,
    borderRadius: theme.radii.lg,
    boxShadow: theme.shadows.floating,
  },
  row: {flexDirection: 'row'},
  hidden: {display: 'none'},
});
