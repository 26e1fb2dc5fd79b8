import {AppError} from '../../../model/errors/AppError';
import type {ReadOptions} from '../../../model/source';
import type {ByteSource} from '../../io/ByteSource';
import {detectFileEncoding} from '../common/encoding';
import {createField} from '../common/FieldCollector';
import {readPrjFile} from '../common/prjFile';
import {getBaseName, getExtension, openEntry} from '../common/siblings';
import {swapAxes} from '../common/swapAxes';
import type {FormatDriver} from '../driver';
import {ColumnProfile, type ColumnReader, type SeparatorUsage} from './ColumnProfile';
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

interface AttributeColumn extends ColumnReader {
  index: number;
}

export const csvDriver: FormatDriver = {
  format: 'CSV',

  identify(name, files) {
    const extension = getExtension(name);
    return (
      EXTENSIONS.includes(extension) ||
      (extension === TEXT_EXTENSION && isCoordinateTable(openEntry(name, files)))
    );
  },

  async open(name, files, options) {
    const {layout, geometryColumns} = inspectCsv(openEntry(name, files), options);
    const {columns, rowCount} = profileColumns(
      layout,
      getGeometryColumnIndexes(layout, geometryColumns),
    );
    return [
      {
        kind: 'vector',
        name: getBaseName(name),
        crs: readPrjFile(name, files).crs,
        fields: columns.map(({index, kind}) => createField(layout.columnNames[index], kind)),
        encoding: layout.encoding,
        estimatedCount: rowCount,
        *readFeatures({withAttributes}) {
          const readGeometry = createGeometryReader(layout, geometryColumns);
          for (const row of readDataRows(layout)) {
            const geometry = readGeometry(row);
            yield {
              geometry: options.swapAxes ? swapAxes(geometry) : geometry,
              values: withAttributes
                ? columns.map(({index, readCell}) =>
                    row.cells[index] ? readCell(row.cells[index]) : null,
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
  source: ByteSource,
  options: ReadOptions,
): {layout: CsvLayout; geometryColumns: GeometryColumns | null} {
  const layout = detectCsvLayout(source, options.encoding ?? detectFileEncoding(source));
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

function isCoordinateTable(source: ByteSource): boolean {
  try {
    const {layout, geometryColumns} = inspectCsv(source, {});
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
    .map(index => ({index, ...profiles[index].createReader(usage)}));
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
