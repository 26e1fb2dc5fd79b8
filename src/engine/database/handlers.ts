import {getFeatures} from '../../model/protocol/features';
import {handle} from '../runtime/EngineContext';

export const databaseHandlers = [
  handle(getFeatures, async ({layerId, featureIds}, {workspace}) => {
    const database = await workspace.getLayerDatabase(layerId);
    const {fields} = workspace.getVectorLayer(layerId);
    return [...database.readFeatures({fields, featureIds})];
  }),
];
