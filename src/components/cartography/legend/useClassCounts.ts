import {useCallback} from 'react';
import type {VectorLayer} from '../../../model/layer';
import {countThemeClasses} from '../../../model/protocol/thematic';
import type {Theme} from '../../../model/thematicLayer';
import {useWorkspaceContext} from '../../../stores/context/useStore';
import {useLatestResult} from '../../controls';

/**
 * Returns the feature count of each class, kept current under edits. Undefined for a theme without
 * classes, while counting, and after a failure, which the map itself reports.
 */
export function useClassCounts(base: VectorLayer, theme: Theme): number[] | undefined {
  const {engine} = useWorkspaceContext();
  const countClasses = useCallback(
    async () =>
      theme.type === 'ranges' || theme.type === 'individual'
        ? engine.call(countThemeClasses, {layerId: base.id, theme})
        : undefined,
    [engine, base, theme],
  );
  const {value, isCurrent} = useLatestResult(countClasses);
  return isCurrent ? value : undefined;
}
