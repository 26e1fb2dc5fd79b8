import type {ReadOptions} from '../../../model/source';

export type GeometryColumns = NonNullable<ReadOptions['geometryColumns']>;

const WKT_PATTERN =
  /^(?:SRID=\d+;)?\s*(?:(?:MULTI)?(?:POINT|LINESTRING|POLYGON)|GEOMETRYCOLLECTION)\s*(?:ZM?|M)?\s*(?:\(|EMPTY)/i;

/** Pairs of easting and northing names, the least ambiguous first. `х` and `у` are Cyrillic. */
const AXIS_NAMES = [
  [
    /^(?:.* )?(?:lon|lng|long|longitude|долгота)(?: .*)?$/,
    /^(?:.* )?(?:lat|latitude|широта)(?: .*)?$/,
  ],
  [/^(?:east|easting|восток)$/, /^(?:north|northing|север)$/],
  [
    /^(?:(?:point|coord|коорд\S*) ?)?[xх](?: ?(?:coord\S*|m|м))?$/,
    /^(?:(?:point|coord|коорд\S*) ?)?[yу](?: ?(?:coord\S*|m|м))?$/,
  ],
  [/^e$/, /^n$/],
];

export function isWkt(cell: string): boolean {
  return WKT_PATTERN.test(cell);
}

/** Drops units, as in `X, м` and `Lat (deg)`. */
function normalizeName(name: string): string {
  return name
    .slice(0, 100)
    .toLowerCase()
    .replace(/[,([].*/s, '')
    .replace(/[\s_.-]+/g, ' ')
    .trim();
}

export function findCoordinateColumns(names: string[]): GeometryColumns | null {
  const normalized = names.map(normalizeName);
  for (const patterns of AXIS_NAMES) {
    const [xIndex, yIndex] = patterns.map(pattern =>
      normalized.findIndex(name => pattern.test(name)),
    );
    if (xIndex >= 0 && yIndex >= 0 && xIndex !== yIndex) {
      return {x: names[xIndex], y: names[yIndex]};
    }
  }
  return null;
}

/** Finds a column whose cells are WKT, or else two columns named like coordinates. */
export function findGeometryColumns(
  names: string[],
  sampleRows: string[][],
): GeometryColumns | null {
  const wkt = names.find(
    (name, index) => /^wkt$/i.test(name) || sampleRows.some(cells => isWkt(cells[index] ?? '')),
  );
  return wkt ? {wkt} : findCoordinateColumns(names);
}

export function isGeographicName(name: string): boolean {
  return AXIS_NAMES[0].some(pattern => pattern.test(normalizeName(name)));
}
