import type {Bounds} from '../../model/geometry';
import {appendWkbParts} from './appendWkbParts';
import {GeometryStore} from './GeometryStore';
import {ensureCapacity} from './PackedGeometries';

const MAX_STEP = 0xffff;

/**
 * A store for a layer whose coordinates do not fit a phone's memory. It keeps each vertex in a
 * quarter of the space, as 16-bit steps across the bounds of its feature, and reads the exact
 * geometry when that is too coarse. `coordinates` holds only the feature of `loadVertices`.
 */
export class CompactGeometryStore extends GeometryStore {
  /** Returns a feature's WKB. Null until the layer's import ends, and then the steps must do. */
  readExactGeometry: ((featureId: number) => Uint8Array) | null = null;

  private steps = new Uint16Array(0);
  /** As `vertexStarts`, for `steps`. */
  private stepStarts = new Uint32Array(1);

  /** @param keepsSteps False saves their memory in a store that only searches the snapshot. */
  constructor(private readonly keepsSteps = true) {
    super();
  }

  override hasExactVertices(): boolean {
    return this.readExactGeometry !== null;
  }

  override getBuffers(): ArrayBuffer[] {
    return [...super.getBuffers(), this.steps.buffer, this.stepStarts.buffer];
  }

  override reserveFeatures(featureCount: number): void {
    super.reserveFeatures(featureCount);
    this.stepStarts = ensureCapacity(this.stepStarts, this.vertexStarts.length);
  }

  override reserveVertices(vertexCount: number): void {
    if (this.keepsSteps) {
      this.steps = ensureCapacity(this.steps, (this.stepStarts[this.partCount] + vertexCount) * 2);
    }
  }

  override countVertices(index: number): number {
    return this.stepStarts[this.partEnds[index]] - this.stepStarts[this.partStarts[index]];
  }

  /** Sorts the indexes, so that exact geometries are read in the order of the file. */
  override search(bounds: Bounds): number[] {
    return super.search(bounds).sort((first, second) => first - second);
  }

  override loadVertices(index: number, maxError = 0): void {
    const {featureBounds, stepStarts, steps} = this;
    const minX = featureBounds[index * 4];
    const minY = featureBounds[index * 4 + 1];
    const stepX = (featureBounds[index * 4 + 2] - minX) / MAX_STEP;
    const stepY = (featureBounds[index * 4 + 3] - minY) / MAX_STEP;
    const firstVertex = stepStarts[this.partStarts[index]];
    for (let part = this.partStarts[index]; part <= this.partEnds[index]; part++) {
      this.vertexStarts[part] = stepStarts[part] - firstVertex;
    }
    const stepSize = Math.max(stepX, stepY);
    if (this.readExactGeometry && stepSize > (this.keepsSteps ? maxError : 0)) {
      this.loadWkb(this.readExactGeometry(this.featureIds[index]));
      return;
    }
    // `coordinates` grew to the largest feature when that was added.
    const {coordinates} = this;
    const end = this.countVertices(index) * 2;
    for (let offset = 0; offset < end; offset += 2) {
      // A point is its own bounds, and needs no steps.
      coordinates[offset] = stepX ? minX + steps[firstVertex * 2 + offset] * stepX : minX;
      coordinates[offset + 1] = stepY ? minY + steps[firstVertex * 2 + offset + 1] * stepY : minY;
    }
  }

  protected override beginFeature(index: number): void {
    super.beginFeature(index);
    this.vertexCount = 0;
    this.vertexStarts[this.partCount] = 0;
  }

  protected override endFeature(index: number): void {
    super.endFeature(index);
    const firstVertex = this.stepStarts[this.partStarts[index]];
    this.stepStarts = ensureCapacity(this.stepStarts, this.partCount + 1);
    for (let part = this.partStarts[index] + 1; part <= this.partCount; part++) {
      this.stepStarts[part] = firstVertex + this.vertexStarts[part];
    }
    if (this.keepsSteps) {
      this.appendSteps(index, firstVertex);
    }
  }

  private appendSteps(index: number, firstVertex: number): void {
    this.steps = ensureCapacity(this.steps, (firstVertex + this.vertexCount) * 2);
    const {coordinates, featureBounds, steps} = this;
    for (let axis = 0; axis < 2; axis++) {
      const min = featureBounds[index * 4 + axis];
      const stepsPerUnit = MAX_STEP / (featureBounds[index * 4 + axis + 2] - min || 1);
      for (let offset = axis; offset < this.vertexCount * 2; offset += 2) {
        steps[firstVertex * 2 + offset] = Math.round((coordinates[offset] - min) * stepsPerUnit);
      }
    }
  }

  private loadWkb(wkb: Uint8Array): void {
    let length = 0;
    appendWkbParts(
      {
        coordinates: this.coordinates,
        appendPart(_kind, vertexCount) {
          const offset = length;
          length += vertexCount * 2;
          return offset;
        },
      },
      wkb,
    );
  }
}
