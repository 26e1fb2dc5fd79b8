import type {Position} from '../../src/model/geometry';

/** Builds shapefiles that no correct writer would: a polygon's rings stay in the given order. */

const POLYGON_TYPE = 5;
const FIELD_WIDTH = 20;

interface TableOptions {
  languageDriverId?: number;
  fieldName?: Uint8Array;
  deletedIndexes?: number[];
}

function createPolygonRecord(rings: Position[][] | null): Buffer {
  if (!rings) {
    return Buffer.alloc(4);
  }
  const header = Buffer.alloc(44);
  header.writeInt32LE(POLYGON_TYPE, 0);
  header.writeInt32LE(rings.length, 36);
  header.writeInt32LE(rings.flat().length, 40);
  const starts = Int32Array.from(rings, (_, index) => rings.slice(0, index).flat().length);
  return Buffer.concat([
    header,
    Buffer.from(starts.buffer),
    Buffer.from(Float64Array.from(rings.flat(2)).buffer),
  ]);
}

function createPair(first: number, second: number): Buffer {
  const pair = Buffer.alloc(8);
  pair.writeInt32BE(first, 0);
  pair.writeInt32BE(second, 4);
  return pair;
}

function addHeader(parts: Buffer[]): Buffer {
  const file = Buffer.concat([Buffer.alloc(100), ...parts]);
  file.writeInt32BE(9994, 0);
  file.writeInt32BE(file.length / 2, 24);
  file.writeInt32LE(POLYGON_TYPE, 32);
  return file;
}

export function createDbf(values: Uint8Array[], options: TableOptions = {}): Buffer {
  const header = Buffer.alloc(65);
  header[0] = 3;
  header.writeUInt32LE(values.length, 4);
  header.writeUInt16LE(header.length, 8);
  header.writeUInt16LE(1 + FIELD_WIDTH, 10);
  header[29] = options.languageDriverId ?? 0;
  header.set(options.fieldName ?? Buffer.from('name'), 32);
  header.write('C', 43);
  header[48] = FIELD_WIDTH;
  header[64] = 0x0d;
  const records = values.map((value, index) => {
    const record = Buffer.alloc(1 + FIELD_WIDTH, ' ');
    record.write(options.deletedIndexes?.includes(index) ? '*' : ' ');
    record.set(value, 1);
    return record;
  });
  return Buffer.concat([header, ...records]);
}

export function createShapefile(
  polygons: (Position[][] | null)[],
  dbf = createDbf(polygons.map((_, index) => Buffer.from(`row ${index}`))),
) {
  const records = polygons
    .map(createPolygonRecord)
    .map((content, index) => Buffer.concat([createPair(index + 1, content.length / 2), content]));
  const entries = records.map((record, index) =>
    createPair((100 + Buffer.concat(records.slice(0, index)).length) / 2, (record.length - 8) / 2),
  );
  return {'test.shp': addHeader(records), 'test.shx': addHeader(entries), 'test.dbf': dbf};
}

/** Returns a clockwise square, which is an outer ring in a shapefile. */
export function createSquare(min: number, max: number): Position[] {
  return [
    [min, min],
    [min, max],
    [max, max],
    [max, min],
    [min, min],
  ];
}
