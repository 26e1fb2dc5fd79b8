import {
  buildReshapeChanges,
  findFeaturesInPolygon,
  findNearestVertex,
  findShapeProblem,
  findSnapPoint,
  findUnselectedFeatures,
  getFeatureDetails,
  getFeatureTitles,
  getOutlines,
  identifyFeatures,
  listVertices,
  prepareIdentify,
} from '../../model/protocol/editing';
import {handle} from '../runtime/EngineContext';
import {sendLargeChanges} from '../runtime/sendLargeChanges';
import {findFeatureHits, prepareLayers, readFeatureDetails, readHits} from './identify';
import {readOutlines} from './outlines';
import {reshapeFeatures} from './reshapeFeatures';
import {selectInPolygon, selectUnselected} from './selectFeatures';
import {findProblem} from './shapeProblem';
import {findNearestFeatureVertex, findSnap} from './snap';
import {listVertexRows} from './vertexRows';

export const editingHandlers = [
  handle(identifyFeatures, ({layerId, ...probe}, context) =>
    findFeatureHits(context, probe, layerId),
  ),
  handle(prepareIdentify, ({scale}, context) => prepareLayers(context, scale)),
  handle(getFeatureTitles, ({layerId, featureIds}, context) =>
    readHits(context, layerId, featureIds),
  ),
  handle(getFeatureDetails, (feature, context) => readFeatureDetails(context, feature)),
  handle(findFeaturesInPolygon, (params, context) => selectInPolygon(context, params)),
  handle(findUnselectedFeatures, ({layerIds}, context) => selectUnselected(context, layerIds)),
  handle(findSnapPoint, (params, context) => findSnap(context, params)),
  handle(findNearestVertex, (params, context) => findNearestFeatureVertex(context, params)),
  handle(getOutlines, ({features}, context) => readOutlines(context, features)),
  handle(listVertices, async ({layerId, featureId, limit}, {workspace}) => {
    const store = await workspace.getGeometryStore(layerId);
    const index = store.indexOf(featureId);
    const geometry = index < 0 ? null : store.getGeometry(index);
    return geometry ? listVertexRows(geometry, workspace.getVectorLayer(layerId).crs, limit) : [];
  }),
  handle(findShapeProblem, ({geometry}) => findProblem(geometry)),
  handle(buildReshapeChanges, async ({layerId, reshape}, context) =>
    sendLargeChanges(context, await reshapeFeatures(context, layerId, reshape)),
  ),
];
