import {useCallback, useMemo} from 'react';
import type {VertexPath} from '../../../model/editing/paths';
import {buildSketchGeometry, isDraft, type Tool} from '../../../model/editing/tool';
import type {Selection} from '../../../model/feature';
import {
  findShapeProblem,
  type MapProbe,
  type ShapeProblem,
  type SnapPoint,
} from '../../../model/protocol/editing';
import {useStore, useWorkspaceContext} from '../../../stores/context/useStore';
import {featureEditStore} from '../../../stores/editing/featureEditStore';
import {sketchStore} from '../../../stores/editing/sketchStore';
import {toolStore} from '../../../stores/editing/toolStore';
import {selectionStore} from '../../../stores/workspace/selectionStore';
import {useLatestResult} from '../../controls';
import {useOutlines} from './useOutlines';

// What the engine says about the active tool. A failure shows again when the user acts on it.

/** `probe` must be memoized. */
export function useSnapPoint(probe: MapProbe | null): SnapPoint | null {
  const findSnap = useStore(sketchStore, state => state.findSnap);
  const isSnapping = useStore(toolStore, state => state.options.isSnapping);
  const activeProbe = isSnapping ? probe : null;
  const {value} = useLatestResult(
    useCallback(async () => activeProbe && findSnap(activeProbe), [activeProbe, findSnap]),
  );
  return (activeProbe && value) ?? null;
}

export function useShapeProblem(tool: Tool | null): ShapeProblem | null {
  const {engine} = useWorkspaceContext();
  const findProblem = useStore(featureEditStore, state => state.findProblem);
  const {value} = useLatestResult(
    useCallback(async () => {
      if (tool?.type === 'measure') {
        const geometry = buildSketchGeometry(tool);
        return geometry && engine.call(findShapeProblem, {geometry});
      }
      return tool && isDraft(tool) ? findProblem(tool) : null;
    }, [tool, engine, findProblem]),
  );
  return (tool && value) ?? null;
}

/** Returns the selected and the newly drawn features, or null while the mask is off. */
export function useUnmaskedShapes(): VertexPath[][] | null {
  const isMaskShown = useStore(toolStore, state => state.options.isMaskShown);
  const selection = useStore(selectionStore, state => (isMaskShown ? state.selection : null));
  const drawnFeatures = useStore(featureEditStore, state => state.drawnFeatures);
  const features = useMemo(
    (): Selection | null => selection && {...drawnFeatures, ...selection},
    [selection, drawnFeatures],
  );
  const outlines = useOutlines(features);
  return isMaskShown ? outlines : null;
}
