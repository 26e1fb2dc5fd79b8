import {
  identifyFeatures,
  prepareIdentify,
  type FeatureHit,
  type FeatureReference,
  type MapProbe,
} from '../../model/protocol/editing';
import type {RasterCell} from '../../model/protocol/raster';
import {defineWorkspaceStore} from '../context';
import {mapViewStore} from '../map/mapViewStore';
import {rasterStore} from '../raster/rasterStore';
import {selectionStore} from '../workspace/selectionStore';

export interface TapResult {
  probe: MapProbe;
  hits: FeatureHit[];
  cells: RasterCell[];
}

interface IdentifyState {
  /** What the last tap found; null once its sheet is closed. */
  result: TapResult | null;
  /** The feature whose sheet is open; null shows the list. */
  feature: FeatureReference | null;
  /** Selects the topmost feature under the tap, or clears the selection without one. */
  identify(probe: MapProbe): Promise<void>;
  /** Spares the first tap its start-up cost. */
  prepare(): Promise<void>;
  showFeature(feature: FeatureReference): void;
  showList(): void;
  close(): void;
}

export const identifyStore = defineWorkspaceStore<IdentifyState>((context, set, get) => {
  let latestProbe: MapProbe | null = null;

  function selectFeature(feature: FeatureReference | undefined): void {
    const selection = feature ? {[feature.layerId]: [feature.featureId]} : {};
    context.getState(selectionStore).setSelection(selection);
  }

  return {
    result: null,
    feature: null,

    async identify(probe) {
      latestProbe = probe;
      const hits = await context.engine.call(identifyFeatures, {...probe, layerId: null});
      if (probe !== latestProbe) {
        return;
      }
      const result: TapResult = {probe, hits, cells: []};
      selectFeature(hits[0]);
      set({result, feature: hits.length === 1 ? hits[0] : null});
      // The raster worker may be busy with tiles, so the features do not wait for it.
      const cells = await context.getState(rasterStore).readCells(probe.position);
      if (cells.length > 0 && get().result === result) {
        set({result: {...result, cells}});
      }
    },

    async prepare() {
      const {view} = context.getState(mapViewStore);
      if (view) {
        await context.engine.call(prepareIdentify, {scale: view.scale});
      }
    },

    showFeature(feature) {
      selectFeature(feature);
      set({feature});
    },

    showList: () => set({feature: null}),

    close() {
      latestProbe = null;
      set({result: null, feature: null});
    },
  };
});
