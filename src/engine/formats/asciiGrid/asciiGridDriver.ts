/** ESRI ASCII grid: https://gdal.org/drivers/raster/aaigrid.html */
import type {GeoTransform} from '../../../model/raster/geoTransform';
import type {RasterDataType} from '../../../model/rasterLayer';
import type {ByteSource} from '../../io/ByteSource';
import {createDamagedError} from '../common/errors';
import {getExtension} from '../common/siblings';
import {defineRasterDriver, readAscii} from '../rasterCommon/rasterDriver';
import {parseDecimal} from '../rasterCommon/sidecars';
import {createTextGridLevel, indexTextGrid} from '../rasterCommon/textGrid';

const MAX_HEADER_BYTES = 1024;
const EXTENSIONS = ['.asc', '.txt', '.grd', '.agr', '.dem'];
/** The first alternative is a UTF-8 byte order mark. */
const HEADER_LINE_PATTERN =
  /(?:\u00ef\u00bb\u00bf)?\s*(ncols|nrows|[xy]llc(?:orner|enter)|cellsize|d[xy]|nodata_value)[ \t]+(\S+)/giy;

function readHeader(source: ByteSource): {values: Map<string, string>; length: number} {
  const matches = [...readAscii(source, 0, MAX_HEADER_BYTES).matchAll(HEADER_LINE_PATTERN)];
  return {
    values: new Map(matches.map(([, key, value]) => [key.toLowerCase(), value])),
    length: matches.reduce((sum, [line]) => sum + line.length, 0),
  };
}

function getGeoTransform(header: Map<string, string>, height: number): GeoTransform {
  const cellWidth = parseDecimal(header.get('cellsize') ?? header.get('dx'));
  const cellHeight = parseDecimal(header.get('cellsize') ?? header.get('dy'));
  const getEdge = (axis: string, cellSize: number) =>
    header.has(`${axis}llcorner`)
      ? parseDecimal(header.get(`${axis}llcorner`))
      : parseDecimal(header.get(`${axis}llcenter`)) - cellSize / 2;
  return [
    getEdge('x', cellWidth),
    cellWidth,
    0,
    getEdge('y', cellHeight) + height * cellHeight,
    0,
    -cellHeight,
  ];
}

function getDataType(hasFloats: boolean, noDataText: string | undefined): RasterDataType {
  const noData = parseDecimal(noDataText);
  if (Number.isFinite(noData) && !Number.isFinite(Math.fround(noData))) {
    return 'Float64';
  }
  const hasIntegerNoData =
    !noDataText || (/^[+-]?\d+$/.test(noDataText) && noData === (noData | 0));
  return hasIntegerNoData && !hasFloats ? 'Int32' : 'Float32';
}

export const asciiGridDriver = defineRasterDriver({
  format: 'ASCII grid',
  identify(name, files) {
    const source = EXTENSIONS.includes(getExtension(name)) ? files.find(name) : null;
    return source !== null && readHeader(source).values.size > 0;
  },
  read(source) {
    const {values: header, length} = readHeader(source);
    const size = {width: Number(header.get('ncols')), height: Number(header.get('nrows'))};
    const geoTransform = getGeoTransform(header, size.height);
    if (!geoTransform.every(Number.isFinite)) {
      throw createDamagedError(source.name, 'the header lacks the size, corner or cell size');
    }
    const index = indexTextGrid(source, length, size);
    const noDataText = header.get('nodata_value');
    const dataType = getDataType(index.hasFloats, noDataText);
    return {
      kind: 'grid',
      dataType,
      noData: noDataText ? parseDecimal(noDataText) : null,
      geoTransform,
      levels: [createTextGridLevel(source, index, {dataType, isBottomUp: false})],
    };
  },
});
