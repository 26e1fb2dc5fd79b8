import Flatbush from 'flatbush';
import type {LabelOverride, TextObject} from '../../model/feature';
import type {Bounds, Geometry} from '../../model/geometry';
import {forEachPart, GEOMETRY_KIND_BY_PART, type GeometryExtent} from '../../model/geometryParts';
import {appendWkbParts, type WkbLocation} from './appendWkbParts';
import {assembleGeometry} from './assembleGeometry';
import {ensureCapacity, PackedGeometries, type PackedPart} from './PackedGeometries';

/** The index is rebuilt once a linear scan of this many edited features would be needed. */
const MAX_UNINDEXED_COUNT = 2000;
/** Spare room, so that the first edits of a large layer copy none of its arrays. */
const SPARE_CAPACITY_SHARE = 0.02;

/** What the map needs of one feature. The geometry may be little-endian ISO WKB. */
export interface StoreEntry {
  geometry: Geometry | WkbLocation | PackedPart | null;
  styleId?: string | null;
  labelOverride?: LabelOverride | null;
  textObject?: TextObject | null;
}

/**
 * The XY geometry of a layer in typed arrays, with a spatial index. A feature keeps its index in
 * the store under edits. A deleted feature, like one without geometry, has no parts.
 */
export class GeometryStore extends PackedGeometries {
  /** By feature index; undefined is the default style. */
  styleIds: (string | undefined)[] = [];
  /** By feature index. */
  labelOverrides = new Map<number, LabelOverride>();
  textObjects = new Map<number, TextObject>();

  /** Ids ascend up to this index; `indexesOfUnsortedIds` has the rest. */
  private sortedCount = 0;
  private indexesOfUnsortedIds = new Map<number, number>();
  private deletedIndexes = new Set<number>();
  private spatialIndex: Flatbush | null = null;
  private unindexed = new Set<number>();

  /** Returns the index of the feature, or -1 when it does not exist. */
  indexOf(featureId: number): number {
    const index = this.findIndex(featureId);
    return this.isDeleted(index) ? -1 : index;
  }

  /** False while `loadVertices` can give only approximate positions, which must not be stored. */
  hasExactVertices(): boolean {
    return true;
  }

  isDeleted(index: number): boolean {
    return this.deletedIndexes.has(index);
  }

  /** Makes room for this many features of one part. Growing would leave copies behind. */
  reserveFeatures(featureCount: number): void {
    const capacity = Math.ceil(featureCount * (1 + SPARE_CAPACITY_SHARE));
    this.featureIds = ensureCapacity(this.featureIds, capacity);
    this.partStarts = ensureCapacity(this.partStarts, capacity);
    this.partEnds = ensureCapacity(this.partEnds, capacity);
    this.featureBounds = ensureCapacity(this.featureBounds, capacity * 4);
    this.partKinds = ensureCapacity(this.partKinds, capacity);
    this.vertexStarts = ensureCapacity(this.vertexStarts, this.partKinds.length + 1);
  }

  /** Adds the feature, or replaces the one with this id. */
  setFeature(featureId: number, entry: StoreEntry): void {
    const existingIndex = this.findIndex(featureId);
    const index = existingIndex >= 0 ? existingIndex : this.addFeatureId(featureId);
    if (existingIndex >= 0) {
      this.deletedIndexes.delete(index);
      this.labelOverrides.delete(index);
      this.textObjects.delete(index);
    }
    this.setGeometry(index, entry.geometry);
    if (entry.styleId || existingIndex >= 0) {
      this.styleIds[index] = entry.styleId ?? undefined;
    }
    if (entry.labelOverride) {
      this.labelOverrides.set(index, entry.labelOverride);
    }
    if (entry.textObject) {
      this.textObjects.set(index, entry.textObject);
    }
  }

  deleteFeature(featureId: number): void {
    const index = this.findIndex(featureId);
    if (index >= 0) {
      this.setFeature(featureId, {geometry: null});
      this.deletedIndexes.add(index);
    }
  }

  /** Returns the indexes of the features whose bounds meet `bounds`, in no particular order. */
  search([minX, minY, maxX, maxY]: Bounds): number[] {
    if (this.count === 0) {
      return [];
    }
    const {unindexed, featureBounds} = this;
    const spatialIndex = this.spatialIndex ?? this.buildIndex();
    const isMatch = (index: number) =>
      featureBounds[index * 4] <= maxX &&
      featureBounds[index * 4 + 1] <= maxY &&
      featureBounds[index * 4 + 2] >= minX &&
      featureBounds[index * 4 + 3] >= minY &&
      this.partStarts[index] < this.partEnds[index];
    // Rounding keeps the order of numbers, so bounds that meet still do in the index's 32 bits,
    // and those strictly inside there need no exact test, whose reads miss the processor's cache.
    const [left, bottom, right, top] = [minX, minY, maxX, maxY].map(Math.fround);
    const indexes = spatialIndex.search(left, bottom, right, top, (index, x0, y0, x1, y1) => {
      const isInside = left < x0 && x0 <= x1 && x1 < right && bottom < y0 && y1 < top;
      return !(unindexed.size > 0 && unindexed.has(index)) && (isInside || isMatch(index));
    });
    unindexed.forEach(index => isMatch(index) && indexes.push(index));
    return indexes;
  }

  /** Returns the XY geometry; a Multi geometry of one part comes back as its simple type. */
  getGeometry(index: number): Geometry | null {
    return assembleGeometry(this, index);
  }

  /** Scans all features for their exact bounds and kinds. */
  computeExtent(): GeometryExtent {
    const bounds: Bounds = [Infinity, Infinity, -Infinity, -Infinity];
    const hasPartKind = GEOMETRY_KIND_BY_PART.map(() => false);
    for (let index = 0; index < this.count; index++) {
      bounds[0] = Math.min(bounds[0], this.featureBounds[index * 4]);
      bounds[1] = Math.min(bounds[1], this.featureBounds[index * 4 + 1]);
      bounds[2] = Math.max(bounds[2], this.featureBounds[index * 4 + 2]);
      bounds[3] = Math.max(bounds[3], this.featureBounds[index * 4 + 3]);
      for (let part = this.partStarts[index]; part < this.partEnds[index]; part++) {
        hasPartKind[this.partKinds[part]] = true;
      }
    }
    const kinds = GEOMETRY_KIND_BY_PART.filter((_, partKind) => hasPartKind[partKind]);
    return {bounds: bounds[0] <= bounds[2] ? bounds : null, geometryKinds: [...new Set(kinds)]};
  }

  private setGeometry(index: number, geometry: StoreEntry['geometry']): void {
    this.beginFeature(index);
    if (geometry && 'byteOffset' in geometry) {
      appendWkbParts(this, geometry);
    } else if (geometry && 'bytes' in geometry) {
      this.appendPackedPart(geometry);
    } else if (geometry) {
      forEachPart(geometry, (positions, kind) => this.appendPositions(positions, kind));
    }
    this.endFeature(index);
    if (this.spatialIndex && this.unindexed.add(index).size > MAX_UNINDEXED_COUNT) {
      this.spatialIndex = null;
      this.unindexed.clear();
    }
  }

  private addFeatureId(featureId: number): number {
    const index = this.appendFeature(featureId);
    if (index === this.sortedCount && (index === 0 || this.featureIds[index - 1] < featureId)) {
      this.sortedCount++;
    } else {
      this.indexesOfUnsortedIds.set(featureId, index);
    }
    return index;
  }

  private findIndex(featureId: number): number {
    let low = 0;
    let high = this.sortedCount - 1;
    while (low <= high && featureId <= this.featureIds[high]) {
      const middle = Math.floor((low + high) / 2);
      if (this.featureIds[middle] === featureId) {
        return middle;
      }
      if (this.featureIds[middle] < featureId) {
        low = middle + 1;
      } else {
        high = middle - 1;
      }
    }
    return this.indexesOfUnsortedIds.get(featureId) ?? -1;
  }

  private buildIndex(): Flatbush {
    const {featureBounds} = this;
    const spatialIndex = new Flatbush(this.count, undefined, Float32Array);
    for (let offset = 0; offset < this.count * 4; offset += 4) {
      spatialIndex.add(
        featureBounds[offset],
        featureBounds[offset + 1],
        featureBounds[offset + 2],
        featureBounds[offset + 3],
      );
    }
    spatialIndex.finish();
    this.spatialIndex = spatialIndex;
    return spatialIndex;
  }
}
