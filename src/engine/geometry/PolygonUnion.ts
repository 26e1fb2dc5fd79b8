import Flatbush from 'flatbush';
import {doBoundsIntersect, type Bounds} from '../../model/geometry';
import {mergeAllBounds} from '../../model/mapBounds';
import {computePathBounds} from './bounds';
import {assemblePolygons} from './edgeGraph/assemblePolygons';
import {EdgeGraph, getRingWeight, isPositiveWinding, packRing} from './edgeGraph/EdgeGraph';
import type {PolygonRings, Ring} from './parts';

/** So few polygons go into one graph however much they overlap. */
const MAX_DENSE_BATCH_SIZE = 16;
/** Bounds the memory of a graph before shared edges cancel. */
const MAX_SPARSE_BATCH_SIZE = 2000;
/** A parcel's bounds meet about nine others, its own included. */
const MAX_SPARSE_NEIGHBOR_COUNT = 16;
const DENSITY_SAMPLE_SIZE = 16;

/** A polygon at a quarter of the memory of its positions. */
interface PackedPolygon {
  bounds: Bounds;
  rings: {coordinates: number[]; weight: number}[];
}

/**
 * The union of many valid polygons.
 *
 * Fast path, "clusters": polygons whose bounds do not connect are merged separately, in graphs
 * that fit the processor's cache. Fast path, "cascade": n polygons that all overlap cross each
 * other n² times, so they are merged in small groups first, which discards most of their edges.
 */
export class PolygonUnion {
  private readonly polygons: PackedPolygon[] = [];
  private mergedCount = 0;

  add(rings: PolygonRings): void {
    this.polygons.push({
      bounds: computePathBounds([rings[0]]),
      rings: rings.map((ring, index) => ({
        coordinates: packRing(ring),
        weight: getRingWeight(ring, index === 0),
      })),
    });
  }

  build(onProgress: (fraction: number) => void): PolygonRings[] {
    return this.mergeAll(this.polygons, onProgress);
  }

  private mergeAll(
    polygons: PackedPolygon[],
    onProgress: (fraction: number) => void,
  ): PolygonRings[] {
    const isOneCluster = polygons.length <= MAX_DENSE_BATCH_SIZE || isDense(polygons);
    const clusters = isOneCluster ? [polygons] : findClusters(polygons);
    return clusters.flatMap(cluster => this.mergeCluster(cluster, onProgress));
  }

  private mergeCluster(
    cluster: PackedPolygon[],
    onProgress: (fraction: number) => void,
  ): PolygonRings[] {
    const batchSize =
      cluster.length > MAX_DENSE_BATCH_SIZE && isDense(cluster)
        ? Math.max(MAX_DENSE_BATCH_SIZE, Math.ceil(cluster.length / 4))
        : MAX_SPARSE_BATCH_SIZE;
    if (cluster.length > batchSize) {
      return this.mergeBatches(splitSpatially(cluster, batchSize), onProgress);
    }
    const graph = new EdgeGraph();
    for (const {rings} of cluster) {
      rings.forEach(({coordinates, weight}) => graph.addCoordinates(coordinates, weight));
    }
    this.mergedCount += cluster.length;
    onProgress(this.mergedCount / (this.polygons.length || 1));
    return graph.buildPolygons(isPositiveWinding).polygons;
  }

  /**
   * Fast path, "finished rings": a ring of one batch's union that no other batch reaches stays out
   * of the last graph. Parcels whose edges do not match leave five such holes each.
   */
  private mergeBatches(
    batches: PackedPolygon[][],
    onProgress: (fraction: number) => void,
  ): PolygonRings[] {
    const batchIndex = new Flatbush(batches.length);
    batches.forEach(batch => batchIndex.add(...computeBatchBounds(batch)));
    batchIndex.finish();
    const graph = new EdgeGraph();
    const finishedRings: Ring[] = [];
    for (const batch of batches) {
      for (const ring of this.mergeAll(batch, onProgress).flat()) {
        // Every ring is within the bounds of its own batch.
        if (batchIndex.search(...computePathBounds([ring])).length > 1) {
          graph.addRing(ring, 1);
        } else {
          finishedRings.push(ring);
        }
      }
    }
    return assemblePolygons(
      graph.buildPolygons(isPositiveWinding).polygons.flat().concat(finishedRings),
    );
  }
}

function computeBatchBounds(polygons: PackedPolygon[]): Bounds {
  return mergeAllBounds(polygons.map(({bounds}) => bounds)) as Bounds;
}

function isDense(polygons: PackedPolygon[]): boolean {
  let neighborCount = 0;
  for (let sample = 0; sample < DENSITY_SAMPLE_SIZE; sample++) {
    const {bounds} = polygons[Math.floor((sample * polygons.length) / DENSITY_SAMPLE_SIZE)];
    for (const other of polygons) {
      neighborCount += Number(doBoundsIntersect(bounds, other.bounds));
    }
  }
  return neighborCount > DENSITY_SAMPLE_SIZE * MAX_SPARSE_NEIGHBOR_COUNT;
}

/** Groups the polygons that are connected through intersecting bounds. */
function findClusters(polygons: PackedPolygon[]): PackedPolygon[][] {
  const index = new Flatbush(polygons.length);
  polygons.forEach(({bounds}) => index.add(...bounds));
  index.finish();
  const isAssigned = new Uint8Array(polygons.length);
  const clusters: PackedPolygon[][] = [];
  for (let seed = 0; seed < polygons.length; seed++) {
    if (isAssigned[seed]) {
      continue;
    }
    isAssigned[seed] = 1;
    const cluster = [polygons[seed]];
    // The loop also visits the members that it appends.
    for (const {bounds} of cluster) {
      for (const neighbor of index.search(...bounds, other => !isAssigned[other])) {
        isAssigned[neighbor] = 1;
        cluster.push(polygons[neighbor]);
      }
    }
    clusters.push(cluster);
  }
  return clusters;
}

/** Halves `polygons` across their longer side until no batch exceeds `batchSize`. */
function splitSpatially(polygons: PackedPolygon[], batchSize: number): PackedPolygon[][] {
  if (polygons.length <= batchSize) {
    return [polygons];
  }
  const [minX, minY, maxX, maxY] = computePathBounds([polygons.map(({bounds}) => bounds)]);
  const axis = maxX - minX > maxY - minY ? 0 : 1;
  const sorted = polygons.slice().sort((first, second) => first.bounds[axis] - second.bounds[axis]);
  const middle = Math.ceil(sorted.length / 2);
  return [sorted.slice(0, middle), sorted.slice(middle)].flatMap(half =>
    splitSpatially(half, batchSize),
  );
}
