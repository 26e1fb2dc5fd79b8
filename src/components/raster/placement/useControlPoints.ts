import {useEffect, useState} from 'react';
import type {ControlPoint} from '../../../model/raster/geoTransform';
import type {RasterLayer} from '../../../model/rasterLayer';
import {useStore, useWorkspaceContext} from '../../../stores/context/useStore';
import {rasterStore} from '../../../stores/raster/rasterStore';

/** The control points being edited. They are stored as a draft until the screen is left. */
export function useControlPoints({id: layerId, controlPoints}: RasterLayer) {
  const {reportError, closeSignal} = useWorkspaceContext();
  const {loadPlacementDraft, savePlacementDraft} = useStore(rasterStore, state => state);
  const [draft, setDraft] = useState<ControlPoint[] | null>(null);

  useEffect(() => {
    loadPlacementDraft(layerId).then(stored => setDraft(current => current ?? stored), reportError);
    return () => {
      if (!closeSignal.aborted) {
        savePlacementDraft(layerId, null).catch(reportError);
      }
    };
  }, [layerId, loadPlacementDraft, savePlacementDraft, reportError, closeSignal]);

  function setPoints(points: ControlPoint[]): void {
    setDraft(points);
    savePlacementDraft(layerId, points).catch(reportError);
  }

  return {points: draft ?? controlPoints, setPoints, isChanged: draft !== null};
}
