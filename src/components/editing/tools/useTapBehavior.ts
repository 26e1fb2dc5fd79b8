import {useEffect} from 'react';
import {useWindowDimensions} from 'react-native';
import {listEditableLayers} from '../../../model/editing/shownLayers';
import type {PickTool} from '../../../model/editing/tool';
import {identifyFeatures} from '../../../model/protocol/editing';
import {panView} from '../../../model/viewport';
import {useStore, useWorkspaceContext} from '../../../stores/context/useStore';
import {identifyStore} from '../../../stores/editing/identifyStore';
import {mapPickStore} from '../../../stores/editing/mapPickStore';
import {mapSelectionStore} from '../../../stores/editing/mapSelectionStore';
import {sketchStore} from '../../../stores/editing/sketchStore';
import {mapViewStore} from '../../../stores/map/mapViewStore';
import {workspaceStore} from '../../../stores/workspace/workspaceStore';
import {theme} from '../../../theme';
import {useIsWide, useToast} from '../../controls';
import type {MapTouch} from '../../map/useMapGestures';
import type {ToolBehavior, ToolEnvironment} from './ToolBehavior';

/** With less of the map above a sheet, moving the map would show nothing more. */
const MIN_UNCOVERED_HEIGHT_DP = 160;
const UNCOVERED_TARGET_FRACTION = 0.75;

/** Long enough for the map to be drawn first. */
const PREPARE_DELAY_MS = 1000;

function usePreparedIdentify(): void {
  const context = useWorkspaceContext();
  const layerCount = useStore(workspaceStore, state => listEditableLayers(state.layers).length);
  useEffect(() => {
    // A layer that cannot be read is reported by the map and by the tap itself.
    const prepareIdentify = () => Promise.allSettled([context.getState(identifyStore).prepare()]);
    const timer = setTimeout(prepareIdentify, PREPARE_DELAY_MS);
    return () => clearTimeout(timer);
  }, [context, layerCount]);
}

/** The map without a tool, where a tap identifies, and the pick of a feature or a position. */
export function useTapBehavior(
  {tool, camera}: ToolEnvironment,
  isMapInFront: boolean,
): ToolBehavior {
  const context = useWorkspaceContext();
  const toast = useToast();
  const isWide = useIsWide();
  const windowSize = useWindowDimensions();

  usePreparedIdentify();

  function keepAboveSheet({screenPoint}: MapTouch): void {
    const geometry = camera.geometry.get();
    const uncoveredHeight = geometry.height - windowSize.height / 2;
    if (uncoveredHeight >= MIN_UNCOVERED_HEIGHT_DP && screenPoint[1] > uncoveredHeight) {
      const deltaY = uncoveredHeight * UNCOVERED_TARGET_FRACTION - screenPoint[1];
      context.getState(mapViewStore).setView(panView(geometry, 0, deltaY));
    }
  }

  function keepBesideSheet({screenPoint}: MapTouch): void {
    const geometry = camera.geometry.get();
    const coveredWidth = theme.sizes.sideSheetWidth - (windowSize.width - geometry.width);
    if (screenPoint[0] < coveredWidth) {
      const deltaX = (coveredWidth + geometry.width) / 2 - screenPoint[0];
      context.getState(mapViewStore).setView(panView(geometry, deltaX, 0));
    }
  }

  async function pickAtTouch({target, layerId}: PickTool, touch: MapTouch): Promise<void> {
    const {finish} = context.getState(mapPickStore);
    if (target === 'position') {
      finish({position: await context.getState(sketchStore).resolvePosition(touch)});
      return;
    }
    const {position, scale} = touch;
    const [feature] = await context.engine.call(identifyFeatures, {position, scale, layerId});
    if (feature) {
      finish({feature});
    }
  }

  async function handleTap(touch: MapTouch): Promise<void> {
    const probe = {position: touch.position, scale: touch.scale};
    if (tool?.type === 'pick') {
      await pickAtTouch(tool, touch);
    } else if (isMapInFront) {
      await context.getState(identifyStore).identify(probe);
      if (context.getState(identifyStore).result?.hits.length) {
        const keepUncovered = isWide ? keepBesideSheet : keepAboveSheet;
        keepUncovered(touch);
      }
    } else {
      await context.getState(mapSelectionStore).selectAt(probe, {mode: 'replace', layerId: null});
    }
  }

  return {
    scene: {},
    gestures: {onTap: touch => handleTap(touch).catch(toast.showError)},
    hasCrosshair: tool?.type === 'pick' && tool.target === 'position',
  };
}
