import type {SerializedError} from '../../model/errors/AppError';
import {getMeasurer} from '../../model/measure/measurer';
import {
  isQueryableOnlineLayer,
  type OnlineFeatureLayer,
  type WmsLayer,
} from '../../model/onlineLayer';
import {createTransformer} from '../../model/projections/transform';
import {identifyInPages, readFeatureInfo, type FeatureInfo} from '../../model/protocol/online';
import {getScaleDenominator, isInScaleRange, type Point} from '../../model/viewport';
import type {MapProjection} from '../../model/workspace';
import {formatFeatureInfoUrl} from '../../online/ogcRequests';
import type {WorkspaceContext} from '../context';
import {coverageStore} from './coverageStore';
import {createServiceClient} from './createServiceClient';
import {containsBox} from './loadFeatureFrame';
import {toProblem} from './onlineFrame';
import {getFeatureDecoding} from './readLayerFeatures';

const TOLERANCE_DP = 10;

export interface LayerInfo extends FeatureInfo {
  layerId: string;
  layerName: string;
  problem: SerializedError | null;
}

interface MapPoint {
  /** In the map CRS. */
  point: Point;
  projection: MapProjection;
  /** Map units per dp. */
  scale: number;
}

function queryWms(
  context: WorkspaceContext,
  layer: WmsLayer,
  {point, projection, scale}: MapPoint,
  signal?: AbortSignal,
) {
  const {transformPoint} = createTransformer(projection.crs, layer.crs);
  const [x, y] = transformPoint(...point);
  const [aboveX, aboveY] = transformPoint(point[0], point[1] + scale);
  const url = formatFeatureInfoUrl(layer, [x, y], Math.hypot(aboveX - x, aboveY - y));
  return createServiceClient(context).readReply({url, signal}, file =>
    context.engine.call(readFeatureInfo, file),
  );
}

/** Searches what is cached, so it works offline. */
async function searchCoverage(
  context: WorkspaceContext,
  layer: OnlineFeatureLayer,
  target: MapPoint,
): Promise<FeatureInfo> {
  const {crs} = target.projection;
  const point = createTransformer(crs, layer.crs).transformPoint(...target.point);
  const coverages = await context.getState(coverageStore).listCoverages(layer);
  const nearbyCoverages = coverages.filter(({box}) => containsBox(box, [...point, ...point]));
  const coverage = nearbyCoverages.find(({isComplete}) => isComplete) ?? nearbyCoverages.at(0);
  return context.engine.call(identifyInPages, {
    pages: coverage?.pages ?? [],
    decoding: getFeatureDecoding(layer),
    point,
    toleranceMeters:
      TOLERANCE_DP * target.scale * getMeasurer(crs).getGroundMetersPerUnit(target.point).y,
  });
}

/** Returns a pending answer for each online layer that is drawn, topmost first. */
export function identifyOnlineFeatures(
  context: WorkspaceContext,
  target: MapPoint,
  signal?: AbortSignal,
): Promise<LayerInfo>[] {
  const denominator = getScaleDenominator(target.scale, target.projection);
  return context.repository.state.layers
    .filter(isQueryableOnlineLayer)
    .filter(layer => isInScaleRange(layer.scaleRange, denominator))
    .map(async layer => {
      const base = {layerId: layer.id, layerName: layer.name};
      try {
        const info =
          layer.kind === 'wms'
            ? queryWms(context, layer, target, signal)
            : searchCoverage(context, layer, target);
        return {...base, ...(await info), problem: null};
      } catch (error) {
        return {...base, records: [], text: '', problem: toProblem(error)};
      }
    });
}
