import {type Bounds, type Geometry, mergeBounds} from '../../model/geometry';
import {getGeometryBounds} from '../../model/geometryParts';
import {createTransformer} from '../../model/projections/transform';
import type {AnalysisPreview, AnalysisRequest} from '../../model/protocol/analysis';
import {expandBoundsByMeters, simplifyGeometry} from '../geometry';
import {padBounds} from '../geometry/bounds';
import {countVertices} from '../geometry/parts';
import type {EngineContext} from '../runtime/EngineContext';
import type {GeometryStore} from '../store/GeometryStore';
import {type AnalysisInput, AnalysisRun} from './AnalysisRun';
import {analyzeFeatures} from './analyze';
import {findInputIds, getMapCrs, openInput} from './openInput';

interface SampleLimits {
  featureCount: number;
  vertexCount: number;
}

const INPUT_LIMITS: SampleLimits = {featureCount: 200, vertexCount: 10_000};
const OTHER_LIMITS: SampleLimits = {featureCount: 2000, vertexCount: 100_000};
/** A larger result is simplified, since the app's thread draws it. */
const MAX_PREVIEW_VERTEX_COUNT = 15_000;
const SIMPLIFY_STEPS_PER_EXTENT = 1000;
/** The search window starts at this fraction of the searched extent and doubles. */
const INITIAL_WINDOW_FRACTION = 1 / 1024;

interface Sample {
  featureIds: number[];
  bounds: Bounds | null;
}

/** Runs `request` on the input features nearest to the middle of the input. */
export async function createPreview(
  context: EngineContext,
  {operation, input, other}: AnalysisRequest,
): Promise<AnalysisPreview> {
  const mapCrs = getMapCrs(context, input.layerId);
  const inputLayer = context.workspace.getVectorLayer(input.layerId);
  const inputStore = await context.workspace.getGeometryStore(input.layerId);
  const inputIds = await findInputIds(context, input);
  const sample = sampleFeatures(
    inputStore,
    inputIds,
    findExtent(inputStore, inputIds),
    INPUT_LIMITS,
  );

  let otherInput: AnalysisInput | null = null;
  if (other) {
    const measuresDistance = operation.type === 'query' && operation.relation === 'withinDistance';
    const otherLayer = context.workspace.getVectorLayer(other.layerId);
    const reach =
      sample.bounds &&
      expandBoundsByMeters(
        sample.bounds,
        inputLayer.crs,
        measuresDistance ? operation.distanceMeters : 0,
      );
    const window = reach?.every(Number.isFinite)
      ? createTransformer(inputLayer.crs, otherLayer.crs).transformBounds(reach)
      : otherLayer.bounds;
    const otherStore = await context.workspace.getGeometryStore(other.layerId);
    const {featureIds} = sampleFeatures(
      otherStore,
      await findInputIds(context, other),
      window,
      OTHER_LIMITS,
    );
    otherInput = await openInput(context, other.layerId, featureIds);
  }

  const run = new AnalysisRun(mapCrs);
  const output = analyzeFeatures(
    run,
    operation,
    await openInput(context, input.layerId, sample.featureIds),
    otherInput,
  );
  const toMap = createTransformer(output.crs, mapCrs);
  const geometries = [...output.features].flatMap(({geometry}) =>
    geometry ? toMap.transformGeometry(geometry) : [],
  );
  const bounds = geometries.map(getGeometryBounds).reduce(mergeBounds, null);
  const sampleBounds =
    sample.bounds && createTransformer(inputLayer.crs, mapCrs).transformBounds(sample.bounds);
  const inputCount = inputIds?.length ?? inputLayer.featureCount;
  return {
    geometries: bounds ? limitVertexCount(geometries, bounds) : [],
    bounds: mergeBounds(sampleBounds, operation.type === 'buffer' ? bounds : null),
    sampleCount: sample.featureIds.length,
    inputCount,
    measureMethods: run.getReport().measureMethods,
  };
}

function findExtent(store: GeometryStore, featureIds: number[] | null): Bounds | null {
  if (!featureIds) {
    return store.computeExtent().bounds;
  }
  return featureIds
    .map(featureId => store.getBounds(store.indexOf(featureId)))
    .reduce(mergeBounds, null);
}

/** Returns the features of `extent` that are nearest to its center, up to `limits`. */
function sampleFeatures(
  store: GeometryStore,
  featureIds: number[] | null,
  extent: Bounds | null,
  limits: SampleLimits,
): Sample {
  const sample: Sample = {featureIds: [], bounds: null};
  if (!extent) {
    return sample;
  }
  const allowedIds = featureIds && new Set(featureIds);
  const searchWindow = (window: Bounds) =>
    store.search(window).filter(index => !allowedIds || allowedIds.has(store.featureIds[index]));
  const [x, y] = [(extent[0] + extent[2]) / 2, (extent[1] + extent[3]) / 2];
  const size = Math.max(extent[2] - extent[0], extent[3] - extent[1]);
  let indices: number[] = [];
  for (
    let fraction = INITIAL_WINDOW_FRACTION;
    indices.length < limits.featureCount && fraction <= 1;
    fraction *= 2
  ) {
    const window = padBounds([x, y, x, y], size * fraction);
    indices = searchWindow(
      window.map((value, side) => (side < 2 ? Math.max : Math.min)(value, extent[side])) as Bounds,
    );
  }

  const {featureBounds} = store;
  const getDistance = (index: number) =>
    Math.max(
      Math.abs(featureBounds[index * 4] + featureBounds[index * 4 + 2] - 2 * x),
      Math.abs(featureBounds[index * 4 + 1] + featureBounds[index * 4 + 3] - 2 * y),
    );
  let vertexCount = 0;
  for (const index of indices.sort((first, second) => getDistance(first) - getDistance(second))) {
    if (sample.featureIds.length >= limits.featureCount || vertexCount >= limits.vertexCount) {
      break;
    }
    sample.featureIds.push(store.featureIds[index]);
    sample.bounds = mergeBounds(sample.bounds, store.getBounds(index));
    vertexCount += store.countVertices(index);
  }
  return sample;
}

function limitVertexCount(geometries: Geometry[], [minX, minY, maxX, maxY]: Bounds): Geometry[] {
  const vertexCount = geometries.reduce((count, geometry) => count + countVertices(geometry), 0);
  const tolerance = Math.max(maxX - minX, maxY - minY) / SIMPLIFY_STEPS_PER_EXTENT;
  return vertexCount > MAX_PREVIEW_VERTEX_COUNT
    ? geometries.flatMap(geometry => simplifyGeometry(geometry, tolerance) ?? [])
    : geometries;
}
