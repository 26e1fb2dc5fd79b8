import {AppError} from '../../../model/errors/AppError';
import type {ReadOptions} from '../../../model/source';
import {detectFileEncoding} from '../common/encoding';
import {createField} from '../common/FieldCollector';
import {readPrjFile} from '../common/prjFile';
import {scanEncodingOnce, scanOnce} from '../common/scanOnce';
import {getBaseName, getExtension, openEntry} from '../common/siblings';
import {swapAxes} from '../common/swapAxes';
import type {FileSet, FormatDriver} from '../driver';
import {ColumnProfile, readCell, type ColumnFormat, type SeparatorUsage} from './ColumnProfile';
import {
  createGeometryReader,
  createMissingGeometryError,
  getGeometryColumnIndexes,
  parseCoordinateCell,
} from './csvGeometry';
import {detectCsvLayout, readDataRows, type CsvLayout} from './csvLayout';
import {findGeometryColumns, type GeometryColumns} from './geometryColumns';
import {parseSpelledNumber} from './spelledNumbers';

const EXTENSIONS = ['.csv', '.tsv'];
/** Excel saves "Unicode text" under this extension, but so does every note beside a dataset. */
const TEXT_EXTENSION = '.txt';

interface AttributeColumn {
  index: number;
  format: ColumnFormat;
}

export const csvDriver: FormatDriver = {
  format: 'CSV',

  identify(name, files) {
    const extension = getExtension(name);
    return (
      EXTENSIONS.includes(extension) ||
      (extension === TEXT_EXTENSION && isCoordinateTable(name, files))
    );
  },

  async open(name, files, options) {
    const {layout, geometryColumns} = inspectCsv(name, files, options);
    const geometryIndexes = getGeometryColumnIndexes(layout, geometryColumns);
    const {columns, rowCount} = scanOnce(
      files,
      [name, 'schema', layout.encoding, geometryIndexes],
      () => profileColumns(layout, geometryIndexes),
    );
    return [
      {
        kind: 'vector',
        name: getBaseName(name),
        crs: readPrjFile(name, files).crs,
        fields: columns.map(({index, format}) =>
          createField(layout.columnNames[index], format.kind),
        ),
        encoding: layout.encoding,
        estimatedCount: rowCount,
        *readFeatures({withAttributes}) {
          const readGeometry = createGeometryReader(layout, geometryColumns);
          for (const row of readDataRows(layout)) {
            const geometry = readGeometry(row);
            yield {
              geometry: options.swapAxes ? swapAxes(geometry) : geometry,
              values: withAttributes
                ? columns.map(({index, format}) =>
                    row.cells[index] ? readCell(row.cells[index], format) : null,
                  )
                : [],
            };
          }
        },
      },
    ];
  },
};

/**
 * Reads the top of a table. `geometryColumns` is null when the user has to choose them.
 * @throws `geometryColumnsNotFound` when no two columns could be coordinates.
 */
export function inspectCsv(
  name: string,
  files: FileSet,
  options: ReadOptions,
): {layout: CsvLayout; geometryColumns: GeometryColumns | null} {
  const source = openEntry(name, files);
  const encoding =
    options.encoding ?? scanEncodingOnce(files, name, () => detectFileEncoding(source));
  const layout = detectCsvLayout(source, encoding);
  const geometryColumns =
    options.geometryColumns ?? findGeometryColumns(layout.columnNames, layout.sampleRows);
  if (!geometryColumns && !hasCoordinateCells(layout)) {
    throw createMissingGeometryError(source.name);
  }
  return {layout, geometryColumns};
}

function hasCoordinateCells({sampleRows}: CsvLayout): boolean {
  const isCoordinate = (cell: string) =>
    (parseCoordinateCell(cell, 'x') ?? parseCoordinateCell(cell, 'y')) !== null;
  return sampleRows.some(cells => cells.filter(isCoordinate).length >= 2);
}

function isCoordinateTable(name: string, files: FileSet): boolean {
  try {
    const {layout, geometryColumns} = inspectCsv(name, files, {});
    return (
      geometryColumns !== null ||
      layout.sampleRows.every(cells => hasCoordinateCells({...layout, sampleRows: [cells]}))
    );
  } catch (error) {
    // Text that is no table is not a dataset, rather than a damaged one.
    if (error instanceof AppError) {
      return false;
    }
    throw error;
  }
}

/** Reads the whole table to find the type of each column that is not geometry. */
function profileColumns(
  layout: CsvLayout,
  geometryIndexes: number[],
): {columns: AttributeColumn[]; rowCount: number} {
  const profiles = layout.columnNames.map(name => new ColumnProfile(layout.source.name, name));
  const attributeIndexes = profiles
    .map((_, index) => index)
    .filter(index => !geometryIndexes.includes(index));
  let rowCount = 0;
  for (const {cells, lineNumber} of readDataRows(layout)) {
    for (const index of attributeIndexes) {
      profiles[index].addCell(cells[index] ?? '', lineNumber);
    }
    rowCount++;
  }
  const usage = getSeparatorUsage(layout, profiles, geometryIndexes);
  const columns = attributeIndexes
    // A delimiter at the end of each row makes a column with neither a name nor values.
    .filter(index => !(layout.isUnnamed[index] && profiles[index].isEmpty))
    .map(index => ({index, format: profiles[index].getFormat(usage)}));
  return {columns, rowCount};
}

/** Gathers what the whole file shows about its separators, to settle numbers such as `1,234`. */
function getSeparatorUsage(
  layout: CsvLayout,
  profiles: ColumnProfile[],
  geometryIndexes: number[],
): SeparatorUsage {
  const usages = profiles.filter(profile => profile.isNumeric).map(profile => profile.usage);
  const coordinates = layout.sampleRows.flatMap(cells =>
    geometryIndexes.map(index => parseSpelledNumber(cells[index] ?? '')),
  );
  const decimal = new Set([
    ...usages.flatMap(usage => [...usage.decimal]),
    ...coordinates.flatMap(number => number?.decimalSeparator ?? number?.ambiguousSeparator ?? []),
  ]);
  const group = new Set(usages.flatMap(usage => [...usage.group]));
  if (!decimal.has(',') && !group.has('.')) {
    decimal.add('.');
  }
  // Between commas, a comma in a quoted number marks thousands unless the file shows otherwise.
  if (!decimal.has(',') && layout.delimiter.startsWith(',')) {
    group.add(',');
  }
  return {decimal, group};
}
