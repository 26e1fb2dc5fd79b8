import {useCallback} from 'react';
import {countIds, listIds, type FeatureIds} from '../../../model/featureIds';
import type {Bounds, Geometry} from '../../../model/geometry';
import {getFeatures} from '../../../model/protocol/features';
import {getDisplayBounds} from '../../../model/protocol/map';
import {useWorkspaceContext} from '../../../stores/context/useStore';
import {useLatestResult} from '../../controls';

/** The preview shows the style on this many of the selected features. */
const MAX_SAMPLE_COUNT = 100;

interface SelectionSample {
  geometries: Geometry[];
  /** In the layer CRS. */
  bounds: Bounds | null;
  /** Of the first selected feature. */
  styleId: string | null;
}

export function useSelectionSample(layerId: string, selectedIds: FeatureIds) {
  const {engine} = useWorkspaceContext();
  const loadSample = useCallback(async (): Promise<SelectionSample | null> => {
    if (countIds(selectedIds) === 0) {
      return null;
    }
    const params = {layerId, featureIds: listIds(selectedIds, MAX_SAMPLE_COUNT)};
    const features = await engine.call(getFeatures, params);
    return {
      geometries: features.flatMap(({geometry}) => geometry ?? []),
      bounds: await engine.call(getDisplayBounds, params),
      styleId: features[0]?.styleId ?? null,
    };
  }, [engine, layerId, selectedIds]);
  return useLatestResult(loadSample);
}
