import {recordOmission} from '../../../model/omissions';
import {decodeText, findEncoding, UTF_8} from '../common/encoding';
import {createSiblingMismatchError} from '../common/errors';
import {readPrjFile} from '../common/prjFile';
import {
  findSibling,
  getBaseName,
  getExtension,
  isFirstPresentSibling,
  openSiblings,
  replaceExtension,
} from '../common/siblings';
import {DbfFile} from '../dbf/DbfFile';
import {MEMO_TYPE} from '../dbf/dbfLayout';
import {detectDbfEncoding, openDbfTable, type AttributeTable} from '../dbf/dbfTable';
import {openMemoFile} from '../dbf/memoFile';
import type {FileSet, FormatDriver, SourceFeature} from '../driver';
import {ShpFile} from './ShpFile';

const FORMAT = 'SHP';
const REQUIRED_EXTENSIONS = ['.shp', '.shx', '.dbf'];
/** Main files of other formats that keep their attributes in a `.dbf`. */
const OTHER_DBF_OWNERS = ['.tab', '.map', '.id'];
const MAX_CPG_BYTES = 256;

export const shpDriver: FormatDriver = {
  format: FORMAT,

  identify(name, files) {
    const isForeignTable =
      getExtension(name) === '.dbf' &&
      // `relief.tif.vat.dbf` is the attribute table of a raster.
      (getExtension(replaceExtension(name, '')) === '.vat' ||
        OTHER_DBF_OWNERS.some(extension => findSibling(name, files, extension)));
    return !isForeignTable && isFirstPresentSibling(name, files, REQUIRED_EXTENSIONS);
  },

  async open(name, files, options) {
    const [shp, shx, dbf] = openSiblings(name, files, FORMAT, REQUIRED_EXTENSIONS);
    const shapes = new ShpFile(shp, shx);
    const dbfFile = new DbfFile(dbf);
    if (shapes.recordCount !== dbfFile.recordCount) {
      throw createSiblingMismatchError(shapes, dbfFile);
    }
    const encoding = options.encoding ?? getEncoding(name, files, dbfFile);
    const readMemo = openMemoFile(name, files);
    const table = openDbfTable(dbfFile, encoding, readMemo);
    const unreadFields = table.fields.filter(
      (_, index) => !readMemo && dbfFile.columns[index].type === MEMO_TYPE,
    );
    return [
      {
        kind: 'vector',
        name: getBaseName(name),
        ...readPrjFile(name, files),
        fields: table.fields,
        encoding,
        metadata: recordOmission(
          'unreadMemoFields',
          unreadFields.map(field => field.name).join(', '),
        ),
        estimatedCount: shapes.recordCount,
        readFeatures: ({withAttributes}) =>
          readFeatures(shapes.readSlices(), table, withAttributes),
        readPackedFeatures: store => readFeatures(shapes.readPackedSlices(store), table, false),
        readPackedRows: () => readFeatures(shapes.readLosslessSlices(), table, true),
      },
    ];
  },
};

function getEncoding(name: string, files: FileSet, dbfFile: DbfFile): string {
  const cpg = findSibling(name, files, '.cpg');
  const cpgEncoding = cpg && findEncoding(decodeText(cpg.readRange(0, MAX_CPG_BYTES), UTF_8));
  const textColumns = dbfFile.columns.filter(column => column.type === 'C');
  const names = dbfFile.columns.map(column => column.nameBytes);
  return cpgEncoding ?? dbfFile.declaredEncoding ?? detectDbfEncoding(dbfFile, textColumns, names);
}

function* readFeatures<Shape>(
  slices: Iterable<Shape[]>,
  table: AttributeTable,
  withAttributes: boolean,
): Generator<SourceFeature<Shape>> {
  const readRow = table.createRowReader(withAttributes);
  let index = 0;
  for (const geometries of slices) {
    for (const geometry of geometries) {
      const values = readRow(index++);
      if (values) {
        yield {geometry, values};
      }
    }
  }
}
