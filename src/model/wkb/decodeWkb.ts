import type {Geometry, Position} from '../geometry';
import {
  ISO_Z_OFFSET,
  WKB_COUNT_SIZE,
  WKB_HEADER_SIZE,
  WKB_LITTLE_ENDIAN,
  WKB_ORDINATE_SIZE,
  WKB_TYPE,
} from './wkbTypes';

/** PostGIS EWKB marks dimensions and an embedded SRID in the high bits of the type code. */
const EWKB_Z_FLAG = 0x80000000;
const EWKB_M_FLAG = 0x40000000;
const EWKB_SRID_FLAG = 0x20000000;
const EWKB_TYPE_MASK = 0x0fffffff;

const MAX_NESTING_DEPTH = 32;

class WkbDecoder {
  srid: number | null = null;
  hasM = false;
  private offset = 0;
  private isLittleEndian = true;
  private ordinateCount = 2;
  private readonly view: DataView;

  constructor(bytes: Uint8Array) {
    this.view = new DataView(bytes.buffer, bytes.byteOffset, bytes.byteLength);
  }

  readGeometry(depth: number): Geometry {
    const type = this.readHeader();
    switch (type) {
      case WKB_TYPE.Point:
        return {type: 'Point', coordinates: this.readPoint()};
      case WKB_TYPE.LineString:
        return {type: 'LineString', coordinates: this.readPositions()};
      case WKB_TYPE.Polygon:
        return {type: 'Polygon', coordinates: this.readRings()};
      case WKB_TYPE.MultiPoint:
        return {
          type: 'MultiPoint',
          coordinates: this.readMembers(WKB_TYPE.Point, () => this.readPoint()),
        };
      case WKB_TYPE.MultiLineString:
        return {
          type: 'MultiLineString',
          coordinates: this.readMembers(WKB_TYPE.LineString, () => this.readPositions()),
        };
      case WKB_TYPE.MultiPolygon:
        return {
          type: 'MultiPolygon',
          coordinates: this.readMembers(WKB_TYPE.Polygon, () => this.readRings()),
        };
      case WKB_TYPE.GeometryCollection:
        if (depth >= MAX_NESTING_DEPTH) {
          throw new Error(`WKB collection is nested deeper than ${MAX_NESTING_DEPTH} levels`);
        }
        return {
          type: 'GeometryCollection',
          geometries: this.readList(() => this.readGeometry(depth + 1)),
        };
      default:
        throw new Error(`unsupported WKB geometry: type=${type}`);
    }
  }

  private readHeader(): number {
    this.isLittleEndian = this.view.getUint8(this.offset) === WKB_LITTLE_ENDIAN;
    const code = this.view.getUint32(this.offset + 1, this.isLittleEndian);
    this.offset += WKB_HEADER_SIZE;
    if (code & EWKB_SRID_FLAG) {
      this.srid = this.readCount();
    }
    const isoCode = code & EWKB_TYPE_MASK;
    // 1 is Z, 2 is M and 3 is both.
    const isoDimensions = Math.floor(isoCode / ISO_Z_OFFSET);
    const hasZ = (code & EWKB_Z_FLAG) !== 0 || isoDimensions % 2 === 1;
    this.hasM = (code & EWKB_M_FLAG) !== 0 || isoDimensions >= 2;
    this.ordinateCount = 2 + Number(hasZ) + Number(this.hasM);
    return isoCode % ISO_Z_OFFSET;
  }

  private readCount(): number {
    const count = this.view.getUint32(this.offset, this.isLittleEndian);
    this.offset += WKB_COUNT_SIZE;
    return count;
  }

  /** A false count ends in a RangeError at the end of the data, before memory grows past it. */
  private readList<Item>(readItem: () => Item): Item[] {
    const items: Item[] = [];
    for (let remaining = this.readCount(); remaining > 0; remaining--) {
      items.push(readItem());
    }
    return items;
  }

  private readMembers<Member>(expectedType: number, readMember: () => Member): Member[] {
    return this.readList(() => {
      const type = this.readHeader();
      if (type !== expectedType) {
        throw new Error(`unexpected WKB member: type=${type}, expectedType=${expectedType}`);
      }
      return readMember();
    });
  }

  private readRings(): Position[][] {
    return this.readList(() => this.readPositions());
  }

  private readPositions(): Position[] {
    return this.readList(() => this.readPosition());
  }

  private readPoint(): Position {
    const position = this.readPosition();
    return Number.isNaN(position[0]) ? [] : position;
  }

  private readPosition(): Position {
    const position = [this.readOrdinate(), this.readOrdinate()];
    while (position.length < this.ordinateCount) {
      position.push(this.readOrdinate());
    }
    return position;
  }

  private readOrdinate(): number {
    const ordinate = this.view.getFloat64(this.offset, this.isLittleEndian);
    this.offset += WKB_ORDINATE_SIZE;
    return ordinate;
  }
}

/** Decodes ISO WKB or PostGIS EWKB of either byte order, with the SRID that EWKB may embed. */
export function decodeExtendedWkb(bytes: Uint8Array): {geometry: Geometry; srid: number | null} {
  const decoder = new WkbDecoder(bytes);
  const geometry = decoder.readGeometry(0);
  if (decoder.hasM) {
    geometry.hasM = true;
  }
  return {geometry, srid: decoder.srid};
}

export function decodeWkb(bytes: Uint8Array): Geometry {
  return decodeExtendedWkb(bytes).geometry;
}
