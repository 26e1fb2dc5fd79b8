import {BYTES_PER_MEGABYTE} from '../../../model/limits';
import {createMemorySource, type ByteSource} from '../../io/ByteSource';
import {createDataView, readExactly} from '../common/binary';
import {createTextDecoder, decodeAscii, decodeText, detectEncoding} from '../common/encoding';
import {
  findSibling,
  getBaseName,
  getExtension,
  getFileName,
  isFirstPresentSibling,
  openSiblings,
} from '../common/siblings';
import {DbfFile} from '../dbf/DbfFile';
import {DBF_VERSION} from '../dbf/dbfLayout';
import {detectDbfEncoding, type AttributeTable} from '../dbf/dbfTable';
import type {FileSet, FormatDriver, SourceFeature} from '../driver';
import {findCharsetEncoding} from '../mapinfo/charsets';
import type {MapInfoObject} from '../mapinfo/shapes';
import {StyleCache} from '../mapinfo/styleClauses';
import {readRasterTable} from '../rasterTab/rasterTable';
import {openTabAttributes} from './datTable';
import {MapFile} from './MapFile';
import {readMapHeader} from './mapHeader';
import {ID_ENTRY_BYTES, UNCOMPRESSED_POSITION_BYTES} from './mapLayout';
import {findDataFileName, parseTabFields, parseTabHeader, type TabHeader} from './tabHeader';

const FORMAT = 'TAB';
const EXTENSIONS = ['.tab', '.map', '.id', '.dat'];
const MAX_HEADER_BYTES = BYTES_PER_MEGABYTE;

export const tabDriver: FormatDriver = {
  format: FORMAT,

  identify(name, files) {
    // Other formats use `.dat` too; MapInfo's starts with the dBASE version byte.
    const isForeignData =
      getExtension(name) === '.dat' && files.find(name)?.readRange(0, 1)[0] !== DBF_VERSION;
    // A grid's raster table is claimed by no driver, since the grid itself is the dataset.
    return (
      !isForeignData &&
      isFirstPresentSibling(name, files, EXTENSIONS) &&
      !readRasterTable(name, files)
    );
  },

  async open(name, files, options) {
    const tab =
      findSibling(name, files, '.tab') ?? openSiblings(name, files, FORMAT, EXTENSIONS)[0];
    const headerBytes = tab.readRange(0, MAX_HEADER_BYTES);
    const header = parseTabHeader(decodeAscii(headerBytes), tab.name);
    const [map, id, data] = openTableFiles(name, files, header, headerBytes);
    const dataFile = new DbfFile(data);
    const encoding =
      options.encoding ??
      findCharsetEncoding(header.charset) ??
      detectTableEncoding(tab, headerBytes, dataFile);
    const fields = parseTabFields(decodeText(headerBytes, encoding), tab.name);
    const table = openTabAttributes(dataFile, fields, header, encoding);
    const mapHeader = readMapHeader(map);
    const styles = new StyleCache();
    const openMapFile = (source: ByteSource) =>
      new MapFile(source, mapHeader, createTextDecoder(encoding));
    return [
      {
        kind: 'vector',
        name: getBaseName(name),
        crs: {type: 'mapInfo', coordSys: mapHeader.coordSys},
        metadata: {
          coordSys: mapHeader.coordSys,
          datumParameters: mapHeader.datumParameters.join(', '),
          charset: header.charset,
          version: header.version,
        },
        fields: table.fields,
        encoding,
        estimatedCount: table.recordCount,
        readFeatures: ({withAttributes}) => {
          const mapFile = openMapFile(map);
          return readFeatures(mapFile.readObject.bind(mapFile), id, table, styles, withAttributes);
        },
        readPackedFeatures(store) {
          store.reserveVertices(Math.floor(map.size / UNCOMPRESSED_POSITION_BYTES));
          const mapFile = openMapFile(
            map.readCopy ? createMemorySource(map.name, map.readCopy()) : map,
          );
          return readFeatures(mapFile.readPackedObject.bind(mapFile), id, table, styles, false);
        },
      },
    ];
  },
};

/** Returns the `.map`, the `.id` and the attribute file, which the header may give another name. */
function openTableFiles(
  name: string,
  files: FileSet,
  header: TabHeader,
  headerBytes: Uint8Array,
): ByteSource[] {
  const directory = name.slice(0, -getFileName(name).length);
  const encoding = findCharsetEncoding(header.charset) ?? detectEncoding([headerBytes]);
  const dataFileName = findDataFileName(decodeText(headerBytes, encoding));
  const namedFile = dataFileName && files.find(directory + dataFileName);
  const dataExtensions = namedFile ? [] : [header.tableType === 'dbf' ? '.dbf' : '.dat'];
  const sources = openSiblings(name, files, FORMAT, [
    '.tab',
    '.map',
    '.id',
    ...dataExtensions,
  ]).slice(1);
  return namedFile ? [...sources, namedFile] : sources;
}

function detectTableEncoding(tab: ByteSource, headerBytes: Uint8Array, dataFile: DbfFile): string {
  const fields = parseTabFields(decodeAscii(headerBytes), tab.name);
  const textColumns = dataFile.columns.filter((_, index) => fields[index]?.type === 'char');
  return detectDbfEncoding(dataFile, textColumns, [headerBytes]);
}

function* readFeatures<Shape>(
  readObject: (address: number, recordNumber: number) => MapInfoObject<Shape>,
  id: ByteSource,
  table: AttributeTable,
  styles: StyleCache,
  withAttributes: boolean,
): Generator<SourceFeature<Shape>> {
  const addresses = createDataView(readExactly(id, 0, table.recordCount * ID_ENTRY_BYTES));
  const readRow = table.createRowReader(withAttributes);
  for (let index = 0; index < table.recordCount; index++) {
    const values = readRow(index);
    if (values) {
      const address = addresses.getInt32(index * ID_ENTRY_BYTES, true);
      const {geometry, clauses, textObject} = readObject(address, index + 1);
      yield {geometry, values, style: styles.getStyle(clauses), textObject};
    }
  }
}
