import type {Geometry, Position} from '../geometry';
import {
  ISO_M_OFFSET,
  ISO_Z_OFFSET,
  WKB_COUNT_SIZE,
  WKB_HEADER_SIZE,
  WKB_LITTLE_ENDIAN,
  WKB_ORDINATE_SIZE,
  WKB_TYPE,
} from './wkbTypes';
import {forEachPart} from '../geometryParts';

const INITIAL_CAPACITY = 4096;

/** Writes little-endian ISO WKB into one buffer that it reuses for every geometry. */
export class WkbEncoder {
  private bytes = new Uint8Array(INITIAL_CAPACITY);
  private view = new DataView(this.bytes.buffer);
  private offset = 0;
  private hasZ = false;
  private hasM = false;

  /** The result is valid until the next call. It starts with `prefixLength` bytes for the caller. */
  encode(geometry: Geometry, prefixLength = 0): Uint8Array {
    this.hasM = geometry.hasM === true;
    this.hasZ = getOrdinateCount(geometry) > (this.hasM ? 3 : 2);
    this.offset = prefixLength;
    this.writeGeometry(geometry);
    return this.bytes.subarray(0, this.offset);
  }

  private writeGeometry(geometry: Geometry): void {
    this.writeHeader(WKB_TYPE[geometry.type]);
    switch (geometry.type) {
      case 'Point':
        // WKB has no empty point; NaN ordinates are the convention of GDAL and PostGIS.
        return this.writeOrdinates([
          geometry.coordinates.length ? geometry.coordinates : [NaN, NaN],
        ]);
      case 'LineString':
        return this.writePositions(geometry.coordinates);
      case 'Polygon':
        return this.writeList(geometry.coordinates, ring => this.writePositions(ring));
      case 'MultiPoint':
        return this.writeList(geometry.coordinates, coordinates =>
          this.writeGeometry({type: 'Point', coordinates}),
        );
      case 'MultiLineString':
        return this.writeList(geometry.coordinates, coordinates =>
          this.writeGeometry({type: 'LineString', coordinates}),
        );
      case 'MultiPolygon':
        return this.writeList(geometry.coordinates, coordinates =>
          this.writeGeometry({type: 'Polygon', coordinates}),
        );
      case 'GeometryCollection':
        return this.writeList(geometry.geometries, member => this.writeGeometry(member));
    }
  }

  private writeHeader(type: number): void {
    this.reserve(WKB_HEADER_SIZE);
    const code = type + (this.hasZ ? ISO_Z_OFFSET : 0) + (this.hasM ? ISO_M_OFFSET : 0);
    this.view.setUint8(this.offset, WKB_LITTLE_ENDIAN);
    this.view.setUint32(this.offset + 1, code, true);
    this.offset += WKB_HEADER_SIZE;
  }

  private writeCount(count: number): void {
    this.reserve(WKB_COUNT_SIZE);
    this.view.setUint32(this.offset, count, true);
    this.offset += WKB_COUNT_SIZE;
  }

  private writeList<Item>(items: Item[], writeItem: (item: Item) => void): void {
    this.writeCount(items.length);
    items.forEach(writeItem);
  }

  private writePositions(positions: Position[]): void {
    this.writeCount(positions.length);
    this.writeOrdinates(positions);
  }

  /** A vertex that lacks the Z or M of the rest of its geometry gets 0. */
  private writeOrdinates(positions: Position[]): void {
    const ordinateCount = 2 + Number(this.hasZ) + Number(this.hasM);
    this.reserve(positions.length * ordinateCount * WKB_ORDINATE_SIZE);
    const {view} = this;
    let {offset} = this;
    for (let vertex = 0; vertex < positions.length; vertex++) {
      const position = positions[vertex];
      view.setFloat64(offset, position[0], true);
      view.setFloat64(offset + WKB_ORDINATE_SIZE, position[1], true);
      offset += 2 * WKB_ORDINATE_SIZE;
      for (let index = 2; index < ordinateCount; index++, offset += WKB_ORDINATE_SIZE) {
        view.setFloat64(offset, index < position.length ? position[index] : 0, true);
      }
    }
    this.offset = offset;
  }

  private reserve(byteCount: number): void {
    if (this.offset + byteCount > this.bytes.length) {
      const bytes = new Uint8Array(2 * (this.offset + byteCount));
      bytes.set(this.bytes);
      this.bytes = bytes;
      this.view = new DataView(bytes.buffer);
    }
  }
}

function getOrdinateCount(geometry: Geometry): number {
  let ordinateCount = 2;
  forEachPart(geometry, positions => {
    for (const position of positions) {
      ordinateCount = Math.max(ordinateCount, position.length);
    }
  });
  return ordinateCount;
}

const sharedEncoder = new WkbEncoder();

/** Returns the geometry as little-endian ISO WKB in a buffer of its own. */
export function encodeWkb(geometry: Geometry): Uint8Array {
  return sharedEncoder.encode(geometry).slice();
}
