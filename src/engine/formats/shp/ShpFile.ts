import {parseShp} from 'shpjs';

import {getErrorMessage} from '../../../model/errors/AppError';
import type {Geometry} from '../../../model/geometry';
import {reuseRangeBuffer, type ByteSource} from '../../io/ByteSource';
import type {GeometryStore} from '../../store/GeometryStore';
import {loadFileInPlace} from '../../store/loadFileInPlace';
import type {PackedPart} from '../../store/PackedGeometries';
import {createDataView, readExactly} from '../common/binary';
import {createDamagedError, createRecordError, createTruncatedError} from '../common/errors';
import {packRecords} from './packRecords';
import {
  completeGeometry,
  findShapeType,
  measureRecord,
  type ShapeRecord,
  type ShapeType,
} from './shapeRecord';
import {
  BYTES_PER_WORD,
  SHAPE_TYPE,
  SHP_FILE_CODE,
  SHP_HEADER,
  SHP_PARTS,
  SHP_RECORD_HEADER,
  XY_BYTES,
} from './shpLayout';

/** Small slices let parsed positions die young, which keeps garbage collection cheap. */
const SLICE_BYTES = 32 * 1024;

/** Records that follow each other in the file. */
interface RecordSlice {
  bytes: Uint8Array;
  records: (ShapeRecord | null)[];
  firstIndex: number;
}

/** The geometries of a `.shp`, in the order of its `.shx`. */
export class ShpFile {
  readonly name: string;
  readonly recordCount: number;
  private readonly shp: ByteSource;
  private readonly shx: ByteSource;
  private readonly shapeType: ShapeType;

  constructor(shp: ByteSource, shx: ByteSource) {
    const code = readHeader(shp).getInt32(SHP_HEADER.shapeType, true);
    const shapeType = findShapeType(code);
    if (!shapeType) {
      throw createDamagedError(shp.name, `unknown shape type ${code}`);
    }
    const indexLength = readHeader(shx).getUint32(SHP_HEADER.fileLength) * BYTES_PER_WORD;
    if (indexLength > shx.size || indexLength < SHP_HEADER.size) {
      throw createTruncatedError(shx.name);
    }
    this.name = shp.name;
    this.shp = shp;
    this.shx = shx;
    this.shapeType = shapeType;
    this.recordCount = Math.floor((indexLength - SHP_HEADER.size) / SHP_RECORD_HEADER.size);
  }

  /** Yields the geometries of all records, a slice at a time. */
  *readSlices(): Generator<(Geometry | null)[]> {
    for (const slice of this.splitRecords(this.shp)) {
      yield this.parseRecords(slice);
    }
  }

  /** Like `readSlices`, but leaves the coordinates of simple records as bytes. */
  *readPackedSlices(store: GeometryStore): Generator<(Geometry | PackedPart | null)[]> {
    const {code} = this.shapeType;
    const isMostlyVertices = code === SHAPE_TYPE.polygon || code === SHAPE_TYPE.polyline;
    const shp = isMostlyVertices ? loadFileInPlace(this.shp, store) : this.shp;
    store.reserveVertices(Math.floor(shp.size / XY_BYTES));
    yield* this.packSlices(shp);
  }

  /** Like `readPackedSlices`, but parses every record of a file with Z or M. */
  readLosslessSlices(): Generator<(Geometry | PackedPart | null)[]> {
    const {code, baseType} = this.shapeType;
    return code === baseType ? this.packSlices(this.shp) : this.readSlices();
  }

  private *packSlices(shp: ByteSource): Generator<(Geometry | PackedPart | null)[]> {
    for (const slice of this.splitRecords(shp)) {
      const parts = packRecords(slice.bytes, slice.records, this.shapeType);
      yield parts.includes(null) ? this.readMixedSlice(slice) : parts;
    }
  }

  /** Copies the slice, since a parsed ring may gain a vertex and so overwrite a slice in place. */
  private readMixedSlice(slice: RecordSlice): (Geometry | PackedPart | null)[] {
    return packRecords(slice.bytes.slice(), slice.records, this.shapeType).map(
      (part, index) => part ?? this.parseRecords(extractRecord(slice, index))[0],
    );
  }

  /** The bytes of a slice are valid until the next is read. */
  private *splitRecords(file: ByteSource): Generator<RecordSlice> {
    const shp = reuseRangeBuffer(file);
    const indexLength = this.recordCount * SHP_RECORD_HEADER.size;
    const index = createDataView(readExactly(this.shx, SHP_HEADER.size, indexLength));
    for (let firstIndex = 0; firstIndex < this.recordCount; ) {
      const slice = this.readSlice(shp, index, firstIndex);
      firstIndex += slice.records.length;
      yield slice;
    }
  }

  /** Reads the records from `firstIndex` on, as long as they follow each other in the file. */
  private readSlice(shp: ByteSource, index: DataView, firstIndex: number): RecordSlice {
    const getOffset = (at: number) => index.getUint32(at * SHP_RECORD_HEADER.size) * BYTES_PER_WORD;
    const offset = getOffset(firstIndex);
    if (offset === 0) {
      return {bytes: new Uint8Array(0), records: [null], firstIndex};
    }
    const slice = readSliceBytes(shp, offset);
    const view = createDataView(slice);
    const records: (ShapeRecord | null)[] = [];
    let cursor = 0;
    while (
      firstIndex + records.length < this.recordCount &&
      getOffset(firstIndex + records.length) === offset + cursor &&
      cursor + SHP_RECORD_HEADER.size <= slice.length
    ) {
      const start = cursor + SHP_RECORD_HEADER.size;
      const end = start + view.getUint32(cursor + SHP_RECORD_HEADER.contentLength) * BYTES_PER_WORD;
      if (end > slice.length) {
        break;
      }
      try {
        records.push(measureRecord(view, start, end, this.shapeType));
      } catch (error) {
        throw createRecordError(this.name, firstIndex + records.length + 1, getErrorMessage(error));
      }
      cursor = end;
    }
    return {bytes: slice.subarray(0, cursor), records, firstIndex};
  }

  private parseRecords({bytes: slice, records, firstIndex}: RecordSlice): (Geometry | null)[] {
    if (records.every(record => !record)) {
      return records.map(() => null);
    }
    const view = createDataView(slice);
    let recordIndex = 0;
    try {
      const parsed = parseShp(this.simplifyShapeType(slice, records));
      return records.map((record, index) => {
        recordIndex = index;
        return record && parsed[index]
          ? completeGeometry(parsed[index], view, record, this.shapeType)
          : null;
      });
    } catch (error) {
      throw createRecordError(this.name, firstIndex + recordIndex + 1, getErrorMessage(error));
    }
  }

  /**
   * Presents polygons and multipatches to shpjs as polylines, and everything as XY. It assigns
   * holes by bounding box, drops the ones it cannot assign, and reads neither M nor multipatches.
   */
  private simplifyShapeType(slice: Uint8Array, records: (ShapeRecord | null)[]): ArrayBuffer {
    const {baseType} = this.shapeType;
    const copy = new Uint8Array(SHP_HEADER.size + slice.length);
    copy.set(slice, SHP_HEADER.size);
    const isPoints = baseType === SHAPE_TYPE.point || baseType === SHAPE_TYPE.multipoint;
    createDataView(copy).setInt32(
      SHP_HEADER.shapeType,
      isPoints ? baseType : SHAPE_TYPE.polyline,
      true,
    );
    if (baseType === SHAPE_TYPE.multipatch) {
      records.forEach(record => record && removePatchTypes(copy.subarray(SHP_HEADER.size), record));
    }
    return copy.buffer;
  }
}

/** Returns at least the whole record at `offset`. */
function readSliceBytes(shp: ByteSource, offset: number): Uint8Array {
  const recordHeader = createDataView(readExactly(shp, offset, SHP_RECORD_HEADER.size));
  const contentLength = recordHeader.getUint32(SHP_RECORD_HEADER.contentLength) * BYTES_PER_WORD;
  const preferredLength = Math.min(SLICE_BYTES, shp.size - offset);
  const length = Math.max(SHP_RECORD_HEADER.size + contentLength, preferredLength);
  return readExactly(shp, offset, length);
}

/** Returns a slice of only the record at `index`. */
function extractRecord({bytes, records, firstIndex}: RecordSlice, index: number): RecordSlice {
  const record = records[index];
  const offset = (record?.start ?? 0) - SHP_RECORD_HEADER.size;
  return {
    bytes: bytes.subarray(offset, record?.end),
    records: [
      record && {
        ...record,
        start: record.start - offset,
        end: record.end - offset,
        pointsOffset: record.pointsOffset - offset,
      },
    ],
    firstIndex: firstIndex + index,
  };
}

function removePatchTypes(slice: Uint8Array, record: ShapeRecord): void {
  const typesOffset = record.start + SHP_PARTS.parts + record.partCount * 4;
  slice.copyWithin(typesOffset, record.pointsOffset, record.end);
}

function readHeader(source: ByteSource): DataView {
  const header = createDataView(readExactly(source, 0, SHP_HEADER.size));
  if (header.getInt32(SHP_HEADER.fileCode) !== SHP_FILE_CODE) {
    throw createDamagedError(source.name, 'not a shapefile header');
  }
  return header;
}
