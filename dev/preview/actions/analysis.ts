import type {AnalysisRequest} from '../../../src/model/protocol/analysis';
import {getVectorLayer} from '../../../src/model/layer';
import {getMeasurer} from '../../../src/model/measure/measurer';
import {getFeatures} from '../../../src/model/protocol/features';
import {analysisStore} from '../../../src/stores/analysis/analysisStore';
import {workspaceStore} from '../../../src/stores/workspace/workspaceStore';
import {defineAction} from '../defineAction';

/** Returns the area of each feature of a small layer, in square meters. */
export const measureFeatureAreas = defineAction(
  'measureFeatureAreas',
  async (context, {layerId}: {layerId: string}) => {
    const {crs, lastFeatureId} = getVectorLayer(context.getState(workspaceStore).layers, layerId);
    const featureIds = Array.from({length: lastFeatureId}, (_, index) => index + 1);
    const features = await context.engine.call(getFeatures, {layerId, featureIds});
    return features.map(({geometry}) =>
      geometry ? getMeasurer(crs).measureArea(geometry).value : 0,
    );
  },
);

/** Does what the Run button does, and throws its failure. */
export const runAnalysisRequest = defineAction(
  'runAnalysisRequest',
  async (context, request: AnalysisRequest) => {
    await context.getState(analysisStore).run(request, 'result');
    const {error} = context.getState(analysisStore);
    if (error) {
      throw error;
    }
  },
);
