import {readSourceGeometry} from '../../src/engine/import/readSourceGeometry';
import {createMemorySource} from '../../src/engine/io/ByteSource';
import {MAX_FEATURE_COUNT} from '../../src/model/limits';
import {createDbf} from '../formats/shapefileFixture';

const SHAPE_HEADER_BYTES = 100;
const INDEX_RECORD_BYTES = 8;
const POINT_TYPE = 1;
const DBF_HEADER_BYTES = 65;
const DBF_RECORD_BYTES = 21;

function createShapeFile(contentBytes: number): Buffer {
  const file = Buffer.alloc(SHAPE_HEADER_BYTES + contentBytes);
  file.writeInt32BE(9994, 0);
  file.writeInt32BE(file.length / 2, 24);
  file.writeInt32LE(POINT_TYPE, 32);
  return file;
}

test('a shapefile with one feature too many is refused', async () => {
  const count = MAX_FEATURE_COUNT + 1;
  const dbf = Buffer.concat([createDbf([])], DBF_HEADER_BYTES + count * DBF_RECORD_BYTES);
  dbf.writeUInt32LE(count, 4);
  const bytesByName = {
    'wells.shp': createShapeFile(0),
    'wells.shx': createShapeFile(count * INDEX_RECORD_BYTES),
    'wells.dbf': dbf,
  };
  const access = {openFile: ({name}) => createMemorySource(name, bytesByName[name])};
  const files = Object.entries(bytesByName).map(([name, {length}]) => ({name, size: length}));
  const options = {encoding: 'utf-8'};
  const source = {files, format: 'SHP', entry: 'wells.shp', layerName: null, options};

  await expect(readSourceGeometry(access, source)).rejects.toMatchObject({
    code: 'tooManyFeatures',
    parameters: {fileName: 'wells.shp', limit: MAX_FEATURE_COUNT},
  });
});
