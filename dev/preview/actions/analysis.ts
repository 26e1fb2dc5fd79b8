import {getVectorLayer} from '../../../src/model/layer';
import {getMeasurer} from '../../../src/model/measure/measurer';
import {getFeatures} from '../../../src/model/protocol/features';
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
