import {createDamagedError, createLineError, createTruncatedError} from '../common/errors';
import {assertFieldCount, makeNamesUnique} from '../common/fields';
import {parseFieldLine, type MapInfoField} from '../mapinfo/fieldTypes';

/** MapInfo Data Interchange Format, appendix J of the MapInfo Professional User Guide. */
export interface MifHeader {
  version: string;
  delimiter: string;
  coordSys: string | null;
  /** Multipliers of X and Y, then their displacements. */
  transform: number[];
  fields: MapInfoField[];
  /** The number of lines up to and including `Data`. */
  lineCount: number;
}

const KEYWORD_PATTERN =
  /^(version|charset|delimiter|unique|index|coordsys|transform|columns|data)\b/i;
const MAX_HEADER_LINE_COUNT = 10_000;

export function findMifCharset(head: string): string {
  return /^[ \t]*Charset[ \t]+"?([\w-]+)/im.exec(head)?.[1] ?? 'Neutral';
}

export function parseMifHeader(lines: Iterable<string>, fileName: string): MifHeader {
  const clauses = new Map<string, string>();
  const fields: MapInfoField[] = [];
  let keyword = '';
  let fieldCount = 0;
  let lineCount = 0;
  for (const rawLine of lines) {
    const line = rawLine.trim();
    if (++lineCount > MAX_HEADER_LINE_COUNT) {
      throw createDamagedError(fileName, 'the header has no Data line');
    }
    if (line && fields.length < fieldCount) {
      const field = parseFieldLine(line);
      if (!field) {
        throw createLineError(fileName, lineCount, 'expected a field name and type');
      }
      fields.push(field);
    } else if (line) {
      // A line without a keyword continues the clause before it.
      keyword = KEYWORD_PATTERN.exec(line)?.[1].toLowerCase() ?? keyword;
      clauses.set(keyword, `${clauses.get(keyword) ?? ''} ${line}`.trim());
      if (keyword === 'columns') {
        fieldCount = readNumbers(clauses.get(keyword))[0] ?? 0;
        assertFieldCount(fieldCount, fileName);
      } else if (keyword === 'data') {
        return createHeader(clauses, fields, lineCount);
      }
    }
  }
  throw createTruncatedError(fileName);
}

function readNumbers(clause = ''): number[] {
  return clause
    .split(/[\s,]+/)
    .slice(1)
    .map(Number)
    .filter(Number.isFinite);
}

function createHeader(
  clauses: Map<string, string>,
  fields: MapInfoField[],
  lineCount: number,
): MifHeader {
  const [scaleX, scaleY, offsetX = 0, offsetY = 0] = readNumbers(clauses.get('transform'));
  const delimiter = /"(.+)"/.exec(clauses.get('delimiter') ?? '')?.[1] ?? '\t';
  return {
    version: String(readNumbers(clauses.get('version'))[0] ?? 300),
    delimiter: delimiter === '\\t' ? '\t' : delimiter,
    coordSys: clauses.get('coordsys') ?? null,
    transform: [scaleX || 1, scaleY || 1, offsetX, offsetY],
    fields: makeNamesUnique(fields),
    lineCount,
  };
}
