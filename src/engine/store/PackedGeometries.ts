import type {Bounds, Position} from '../../model/geometry';
import type {PartKind} from '../../model/geometryParts';

const INITIAL_CAPACITY = 256;

/** A geometry of one part, for readers that can spare the array of each position. */
export interface PackedPart {
  kind: PartKind;
  /** X, Y pairs of little-endian doubles, at any byte offset. A ring must be closed. */
  bytes: Uint8Array;
}

export const BYTES_PER_VERTEX = 2 * Float64Array.BYTES_PER_ELEMENT;

type NumberArray = Float64Array | Uint32Array | Uint16Array | Uint8Array;

export function ensureCapacity<Values extends NumberArray>(values: Values, length: number): Values {
  if (length <= values.length) {
    return values;
  }
  const ArrayType = values.constructor as new (length: number) => Values;
  const grown = new ArrayType(Math.max(length, values.length * 2));
  grown.set(values);
  return grown;
}

/**
 * Geometries in flat arrays. Feature `i` has the parts `partStarts[i]` to `partEnds[i] - 1`; part
 * `p` has the vertices `vertexStarts[p]` to `vertexStarts[p + 1] - 1`; vertex `v` is at
 * `coordinates[2 * v]` and `coordinates[2 * v + 1]`. The arrays have spare capacity and are
 * replaced when they grow. Call `loadVertices` before reading a feature's vertices.
 */
export class PackedGeometries {
  count = 0;
  partCount = 0;
  vertexCount = 0;
  featureIds = new Uint32Array(INITIAL_CAPACITY);
  partStarts = new Uint32Array(INITIAL_CAPACITY);
  partEnds = new Uint32Array(INITIAL_CAPACITY);
  /** minX, minY, maxX, maxY of each feature; Infinity to -Infinity without parts. */
  featureBounds = new Float64Array(INITIAL_CAPACITY * 4);
  /** A `PartKind` for each part. */
  partKinds = new Uint8Array(INITIAL_CAPACITY);
  vertexStarts = new Uint32Array(INITIAL_CAPACITY + 1);
  coordinates = new Float64Array(INITIAL_CAPACITY * 2);
  /** A view of `coordinates`. A new one for each part would be garbage. */
  private coordinateBytes = new Uint8Array(0);

  /** Returns null for a feature without parts. */
  getBounds(index: number): Bounds | null {
    const hasParts = this.partStarts[index] < this.partEnds[index];
    return hasParts
      ? (Array.from(this.featureBounds.subarray(index * 4, index * 4 + 4)) as Bounds)
      : null;
  }

  countVertices(index: number): number {
    return this.vertexStarts[this.partEnds[index]] - this.vertexStarts[this.partStarts[index]];
  }

  /**
   * Makes `vertexStarts` and `coordinates` valid for a feature until the next call, to within
   * `maxError` layer units. Here they always are; see `CompactGeometryStore`.
   */
  loadVertices(_index: number, _maxError = 0): void {}

  /** The buffers to transfer when the object is posted to another worker. */
  getBuffers(): ArrayBuffer[] {
    const {featureIds, partStarts, partEnds, featureBounds, partKinds, vertexStarts} = this;
    return [
      featureIds,
      partStarts,
      partEnds,
      featureBounds,
      partKinds,
      vertexStarts,
      this.coordinates,
    ].map(values => values.buffer);
  }

  /** Adds a part to the open feature. Returns where in `coordinates` to write its vertices. */
  appendPart(kind: PartKind, vertexCount: number): number {
    const offset = this.vertexCount * 2;
    if (vertexCount > 0) {
      this.vertexCount += vertexCount;
      this.coordinates = ensureCapacity(this.coordinates, this.vertexCount * 2);
      if (this.partCount === this.partKinds.length) {
        this.partKinds = ensureCapacity(this.partKinds, this.partCount + 1);
        this.vertexStarts = ensureCapacity(this.vertexStarts, this.partKinds.length + 1);
      }
      this.partKinds[this.partCount++] = kind;
      this.vertexStarts[this.partCount] = this.vertexCount;
    }
    return offset;
  }

  /** Makes room for this many more vertices, which spares copying them as the array grows. */
  reserveVertices(vertexCount: number): void {
    this.coordinates = ensureCapacity(this.coordinates, (this.vertexCount + vertexCount) * 2);
  }

  protected appendPackedPart({kind, bytes}: PackedPart): void {
    const offset = this.appendPart(kind, bytes.length / BYTES_PER_VERTEX);
    if (this.coordinateBytes.buffer !== this.coordinates.buffer) {
      this.coordinateBytes = new Uint8Array(this.coordinates.buffer);
    }
    // Every platform that has a WebView is little-endian.
    this.coordinateBytes.set(bytes, offset * Float64Array.BYTES_PER_ELEMENT);
  }

  protected appendPositions(positions: Position[], kind: PartKind): void {
    let offset = this.appendPart(kind, positions.length);
    const {coordinates} = this;
    for (const position of positions) {
      coordinates[offset++] = position[0];
      coordinates[offset++] = position[1];
    }
  }

  protected appendFeature(featureId: number): number {
    if (this.count === this.featureIds.length) {
      this.featureIds = ensureCapacity(this.featureIds, this.count + 1);
      this.partStarts = ensureCapacity(this.partStarts, this.count + 1);
      this.partEnds = ensureCapacity(this.partEnds, this.count + 1);
      this.featureBounds = ensureCapacity(this.featureBounds, (this.count + 1) * 4);
    }
    this.featureIds[this.count] = featureId;
    return this.count++;
  }

  /** The parts appended until `endFeature` replace those of the feature. */
  protected beginFeature(index: number): void {
    this.partStarts[index] = this.partCount;
  }

  protected endFeature(index: number): void {
    const {coordinates, featureBounds} = this;
    let minX = Infinity;
    let minY = Infinity;
    let maxX = -Infinity;
    let maxY = -Infinity;
    const end = this.vertexCount * 2;
    for (let offset = this.vertexStarts[this.partStarts[index]] * 2; offset < end; offset += 2) {
      const x = coordinates[offset];
      const y = coordinates[offset + 1];
      minX = x < minX ? x : minX;
      minY = y < minY ? y : minY;
      maxX = x > maxX ? x : maxX;
      maxY = y > maxY ? y : maxY;
    }
    this.partEnds[index] = this.partCount;
    featureBounds[index * 4] = minX;
    featureBounds[index * 4 + 1] = minY;
    featureBounds[index * 4 + 2] = maxX;
    featureBounds[index * 4 + 3] = maxY;
  }
}
