import {useCallback} from 'react';
import type {VertexPath} from '../../../model/editing/paths';
import type {Selection} from '../../../model/feature';
import {getOutlines} from '../../../model/protocol/editing';
import {useStore, useWorkspaceContext} from '../../../stores/context/useStore';
import {workspaceStore} from '../../../stores/workspace/workspaceStore';
import {useLatestResult} from '../../controls';

const NO_OUTLINES: VertexPath[][] = [];

/** Returns the paths of `features`, by layer, in the map CRS. The argument must be memoized. */
export function useOutlines(features: Selection | null): VertexPath[][] {
  const {engine, reportError} = useWorkspaceContext();
  const layers = useStore(workspaceStore, state => features && state.layers);
  const {value} = useLatestResult(
    // Every edit replaces `layers`, which reloads the outlines.
    useCallback(
      async () =>
        features && layers ? engine.call(getOutlines, {features}).catch(reportError) : undefined,
      [engine, reportError, features, layers],
    ),
  );
  return (features && value) || NO_OUTLINES;
}
