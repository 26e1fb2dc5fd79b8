import {AppError} from '../../../model/errors/AppError';
import type {Geometry} from '../../../model/geometry';
import {parseCoordinate, type Axis} from '../../../model/projections/coordinateText';
import {WGS84} from '../../../model/projections/crs';
import {parseWkt} from '../../geometry/wkt';
import type {DelimitedRow} from '../common/delimitedRows';
import {parsePlainDecimal} from '../common/plainDecimal';
import {createCellError} from './ColumnProfile';
import type {CsvLayout} from './csvLayout';
import type {GeometryColumns} from './geometryColumns';
import {isMissingValue, parseSpelledNumber} from './spelledNumbers';

export function createMissingGeometryError(fileName: string): AppError {
  return new AppError('geometryColumnsNotFound', `${fileName} has no coordinate columns`, {
    fileName,
  });
}

/** Parses a number, in which a lone separator is decimal, or degrees, minutes and seconds. */
export function parseCoordinateCell(cell: string, axis: Axis): number | null {
  const plainNumber = parsePlainDecimal(cell, 0, cell.length);
  if (plainNumber !== null) {
    return plainNumber;
  }
  const number = parseSpelledNumber(cell);
  return number ? Number(number.text) : parseCoordinate(cell.slice(0, 100), axis, WGS84);
}

export function getGeometryColumnIndexes(
  layout: CsvLayout,
  columns: GeometryColumns | null,
): number[] {
  const names = columns ? ('wkt' in columns ? [columns.wkt] : [columns.x, columns.y]) : [];
  return names.map(name => layout.columnNames.indexOf(name));
}

/** Returns a function that builds the geometry of a row; blank cells give none. */
export function createGeometryReader(
  layout: CsvLayout,
  columns: GeometryColumns | null,
): (row: DelimitedRow) => Geometry | null {
  const fileName = layout.source.name;
  const indexes = getGeometryColumnIndexes(layout, columns);
  if (indexes.length === 0 || indexes.includes(-1)) {
    throw createMissingGeometryError(fileName);
  }
  const createError = ({cells, lineNumber}: DelimitedRow, index: number) =>
    createCellError('invalidCoordinate', {
      fileName,
      lineNumber,
      columnName: layout.columnNames[index],
      value: cells[index] ?? cells.join(layout.delimiter),
    });

  function readOrdinate(row: DelimitedRow, index: number, axis: Axis): number | null {
    const cell = row.cells[index];
    if (cell === '') {
      return null;
    }
    // A row that ends before its coordinates is a footnote or a broken row, not a feature.
    const value = cell === undefined ? null : parseCoordinateCell(cell, axis);
    if (value === null && !isMissingValue(cell ?? '')) {
      throw createError(row, index);
    }
    return value;
  }

  function readPoint(row: DelimitedRow): Geometry | null {
    const x = readOrdinate(row, indexes[0], 'x');
    const y = readOrdinate(row, indexes[1], 'y');
    return x === null || y === null ? null : {type: 'Point', coordinates: [x, y]};
  }

  function readWkt(row: DelimitedRow): Geometry | null {
    const cell = row.cells[indexes[0]] ?? '';
    try {
      return cell === '' || isMissingValue(cell) ? null : parseWkt(cell.replace(/^SRID=\d+;/i, ''));
    } catch {
      throw createError(row, indexes[0]);
    }
  }

  return indexes.length === 1 ? readWkt : readPoint;
}
