import type {PickTool} from '../../model/editing/tool';
import type {Position} from '../../model/geometry';
import type {Crs} from '../../model/projections/crs';
import type {FeatureReference} from '../../model/protocol/editing';
import {defineWorkspaceStore} from '../context';
import {toolStore} from './toolStore';

interface PickResult {
  feature?: FeatureReference;
  position?: Position;
}

/** Asks the user for something on the workspace's map. A request that is left resolves to null. */
interface MapPickActions {
  /** With `layerId`, only features of that layer are accepted. */
  pickFeature(title: string, layerId?: string): Promise<FeatureReference | null>;
  /** Resolves to a position in `crs`. */
  pickPosition(title: string, crs: Crs): Promise<Position | null>;
  /** Answers the open request. */
  finish(result: PickResult): void;
}

export const mapPickStore = defineWorkspaceStore<MapPickActions>(context => {
  let answer: PickResult = {};

  function requestPick(tool: PickTool): Promise<PickResult> {
    context.getState(toolStore).start(tool);
    answer = {};
    return new Promise(resolve => {
      const unsubscribe = context.getStore(toolStore).subscribe(state => {
        if (state.tool !== tool) {
          unsubscribe();
          resolve(answer);
        }
      });
    });
  }

  return {
    async pickFeature(title, layerId) {
      const crs = context.repository.state.mapProjection?.crs;
      const result =
        crs &&
        (await requestPick({
          type: 'pick',
          target: 'feature',
          title,
          layerId: layerId ?? null,
          crs,
        }));
      return result?.feature ?? null;
    },

    async pickPosition(title, crs) {
      const {position} = await requestPick({
        type: 'pick',
        target: 'position',
        title,
        layerId: null,
        crs,
      });
      return position ?? null;
    },

    finish(result) {
      answer = result;
      context.getState(toolStore).close();
    },
  };
});
