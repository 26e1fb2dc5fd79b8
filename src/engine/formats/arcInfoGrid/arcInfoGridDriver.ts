/** ArcInfo binary grid: https://gdal.org/drivers/raster/arcinfo_grid_format.html */
import {AppError} from '../../../model/errors/AppError';
import type {RasterDataType} from '../../../model/rasterLayer';
import type {ByteSource} from '../../io/ByteSource';
import type {Samples} from '../../raster/RasterReader';
import {createSamples, decodeSamples} from '../../raster/samples';
import {createDataView, readExactly} from '../common/binary';
import {createTruncatedError} from '../common/errors';
import {getExtension, getFileName} from '../common/siblings';
import type {FileSet} from '../driver';
import {defineRasterDriver} from '../rasterCommon/rasterDriver';
import {readColorFile, readProjectionFile} from '../rasterCommon/sidecars';
import {decodeIntegerTile} from './integerTile';

const HEADER_FILE = 'hdr.adf';
const REQUIRED_FILES = [HEADER_FILE, 'w001001.adf', 'w001001x.adf', 'dblbnd.adf'];
const HEADER = {
  cellType: 16,
  isUncompressed: 20,
  cellWidth: 256,
  cellHeight: 264,
  tileColumnsPerFile: 288,
  tileRowsPerFile: 292,
  tileWidth: 296,
  tileHeight: 304,
  size: 308,
};
const FLOAT_CELL_TYPE = 2;
/** Data and index files count lengths and offsets in 16-bit words. */
const WORD_BYTES = 2;
const FILE_HEADER = {wordCount: 24, size: 100};
const INDEX_ENTRY = {offset: 0, wordCount: 4, size: 8};
const INTEGER_NO_DATA = -2147483647;
const FLOAT_NO_DATA = -3.4028234663852886e38;

function getDirectory(name: string): string {
  return name.slice(0, name.lastIndexOf('/') + 1);
}

function readDoubles(source: ByteSource, count: number): Samples {
  return decodeSamples(
    readExactly(source, 0, count * Float64Array.BYTES_PER_ELEMENT),
    'Float64',
    false,
  );
}

function openRequiredFiles(directory: string, files: FileSet): ByteSource[] {
  const missingNames = REQUIRED_FILES.filter(name => !files.find(directory + name));
  if (missingNames.length > 0) {
    const message = `The grid in "${directory}" lacks ${missingNames.join(', ')}`;
    throw new AppError('gridFilesMissing', message, {missingNames: missingNames.join(', ')});
  }
  return REQUIRED_FILES.flatMap(name => files.find(directory + name) ?? []);
}

function assertComplete(source: ByteSource): void {
  const header = createDataView(readExactly(source, 0, FILE_HEADER.size));
  if (header.getUint32(FILE_HEADER.wordCount) * WORD_BYTES > source.size) {
    throw createTruncatedError(source.name);
  }
}

/** Like GDAL, takes the narrowest type that holds the range of `sta.adf` and a no-data value. */
function getIntegerType(statistics: ByteSource | null): {dataType: RasterDataType; noData: number} {
  const [min, max] = statistics ? readDoubles(statistics, 2) : [NaN, NaN];
  if (min >= 0 && max <= 254) {
    return {dataType: 'Byte', noData: 255};
  }
  return min >= -32767 && max <= 32767
    ? {dataType: 'Int16', noData: -32768}
    : {dataType: 'Int32', noData: INTEGER_NO_DATA};
}

/** A large grid is split into a matrix of data files. */
function getDataFileName(fileColumn: number, fileRow: number): string {
  const [column, row] = [fileColumn + 1, Math.abs(fileRow - 1)].map(index =>
    String(index).padStart(3, '0'),
  );
  return `${fileRow < 2 ? 'w' : 'z'}${column}${row}`;
}

/** Returns null for a tile that holds only no-data. */
function readTileBytes(files: FileSet, path: string, tileIndex: number): Uint8Array | null {
  const data = files.find(`${path}.adf`);
  const index = files.find(`${path}x.adf`);
  const entryOffset = FILE_HEADER.size + tileIndex * INDEX_ENTRY.size;
  if (!data || !index || entryOffset >= index.size) {
    return null;
  }
  const entry = createDataView(readExactly(index, entryOffset, INDEX_ENTRY.size));
  const length = entry.getUint32(INDEX_ENTRY.wordCount) * WORD_BYTES;
  // The tile repeats its length in its first word.
  return length === 0
    ? null
    : readExactly(data, (entry.getUint32(INDEX_ENTRY.offset) + 1) * WORD_BYTES, length);
}

function findColorFile(directory: string, files: FileSet): ByteSource | null {
  const name = files.names.find(
    candidate => getDirectory(candidate) === directory && getExtension(candidate) === '.clr',
  );
  return files.find(name ?? `${directory.slice(0, -1)}.clr`);
}

export const arcInfoGridDriver = defineRasterDriver({
  format: 'ArcInfo grid',
  // An incomplete grid is identified once, by its first file, so that the rest can be named.
  identify: (name, files) =>
    getExtension(name) === '.adf' &&
    REQUIRED_FILES.find(required => files.find(getDirectory(name) + required)) ===
      getFileName(name).toLowerCase(),
  read(_source, name, files) {
    const directory = getDirectory(name);
    const [headerFile, dataFile, indexFile, boundsFile] = openRequiredFiles(directory, files);
    [dataFile, indexFile].forEach(assertComplete);
    const header = createDataView(readExactly(headerFile, 0, HEADER.size));
    const [minX, minY, maxX, maxY] = readDoubles(boundsFile, 4);
    const cellWidth = header.getFloat64(HEADER.cellWidth);
    const cellHeight = header.getFloat64(HEADER.cellHeight);
    const tileSize = {
      width: header.getInt32(HEADER.tileWidth),
      height: header.getInt32(HEADER.tileHeight),
    };
    const columnsPerFile = header.getInt32(HEADER.tileColumnsPerFile);
    const rowsPerFile = header.getInt32(HEADER.tileRowsPerFile);
    const isFloat = header.getInt32(HEADER.cellType) === FLOAT_CELL_TYPE;
    const {dataType, noData} = isFloat
      ? {dataType: 'Float32' as const, noData: FLOAT_NO_DATA}
      : getIntegerType(files.find(`${directory}sta.adf`));

    async function readBlock(column: number, row: number): Promise<Samples> {
      const samples = createSamples(dataType, tileSize.width * tileSize.height).fill(noData);
      const path =
        directory +
        getDataFileName(Math.floor(column / columnsPerFile), Math.floor(row / rowsPerFile));
      const bytes = readTileBytes(
        files,
        path,
        (row % rowsPerFile) * columnsPerFile + (column % columnsPerFile),
      );
      if (bytes && (isFloat || header.getInt32(HEADER.isUncompressed))) {
        const values = decodeSamples(bytes, isFloat ? 'Float32' : 'Int32', false).subarray(
          0,
          samples.length,
        );
        samples.set(values.map(value => (value === INTEGER_NO_DATA ? noData : value)));
      } else if (bytes) {
        decodeIntegerTile(bytes, tileSize, samples);
      }
      return samples;
    }

    const size = {
      width: Math.round((maxX - minX) / cellWidth),
      height: Math.round((maxY - minY) / cellHeight),
    };
    return {
      name: getFileName(directory.slice(0, -1)).replace(/\.zip$/i, '') || 'grid',
      kind: 'grid',
      dataType,
      noData,
      palette: isFloat ? null : readColorFile(findColorFile(directory, files)),
      geoTransform: [minX, cellWidth, 0, maxY, 0, -cellHeight],
      crs: readProjectionFile(files.find(`${directory}prj.adf`)),
      levels: [{...size, blockWidth: tileSize.width, blockHeight: tileSize.height, readBlock}],
    };
  },
});
