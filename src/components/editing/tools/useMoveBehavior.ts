import {useMemo} from 'react';
import {createTransformer} from '../../../model/projections/transform';
import {useStore} from '../../../stores/context/useStore';
import {mapViewStore} from '../../../stores/map/mapViewStore';
import type {ToolBehavior, ToolEnvironment} from './ToolBehavior';
import {useOutlines} from './useOutlines';

export function useMoveBehavior({tool, mapCrs}: ToolEnvironment): ToolBehavior | null {
  const panTo = useStore(mapViewStore, state => state.panTo);
  const draft = tool && 'anchor' in tool ? tool : null;
  const outlines = useOutlines(
    useMemo(() => draft && {[draft.layerId]: draft.featureIds}, [draft]),
  );
  const paths = useMemo(() => outlines.flat(), [outlines]);
  if (!draft) {
    return null;
  }
  const anchor = createTransformer(draft.crs, mapCrs).transformPoint(
    draft.anchor[0],
    draft.anchor[1],
  );
  return {
    scene: {moving: {anchor, paths}, guideOrigins: [anchor]},
    gestures: {onTap: touch => panTo(touch.position)},
    hasCrosshair: true,
  };
}
