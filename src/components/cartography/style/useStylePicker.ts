import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {identifyFeatures} from '../../../model/protocol/editing';
import {styleStore, type StyleSource} from '../../../stores/cartography/styleStore';
import {useWorkspaceContext} from '../../../stores/context/useStore';
import {useBackHandler, useToast} from '../../controls';
import type {MapTouch} from '../../map/useMapGestures';

/** The "Style as…" mode, which ends with the first tap on a feature. */
export function useStylePicker(onPick: (source: StyleSource) => void) {
  const {t} = useTranslation('cartography');
  const context = useWorkspaceContext();
  const toast = useToast();
  const [isPicking, setPicking] = useState(false);
  useBackHandler(isPicking, () => setPicking(false));

  async function pickStyle({position, scale}: MapTouch): Promise<void> {
    const [hit] = await context.engine.call(identifyFeatures, {position, scale, layerId: null});
    const source = hit && (await context.getState(styleStore).readFeatureStyle(hit));
    if (source) {
      onPick(source);
      setPicking(false);
    } else {
      toast.show({message: t('styleAs.nothingThere'), tone: 'info'});
    }
  }

  function handleTap(touch: MapTouch): void {
    if (isPicking) {
      pickStyle(touch).catch(toast.showError);
    }
  }

  return {isPicking, setPicking, handleTap};
}
