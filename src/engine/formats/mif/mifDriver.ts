import type {AttributeValue} from '../../../model/feature';
import type {ByteSource} from '../../io/ByteSource';
import {parseCompactDate, parseCompactDateTime, parseCompactTime} from '../common/dates';
import {readDelimitedRows, type DelimitedRow} from '../common/delimitedRows';
import {decodeAscii, detectEncoding, readByteChunks} from '../common/encoding';
import {createLineError, createTruncatedError} from '../common/errors';
import {parseLogicalText, parseNumericText} from '../common/fields';
import {scanEncodingOnce} from '../common/scanOnce';
import {findSibling, getBaseName, isFirstPresentSibling, openSiblings} from '../common/siblings';
import {LineCursor, readLines, readNormalizedChunks} from '../common/textLines';
import type {FormatDriver, SourceFeature} from '../driver';
import {findCharsetEncoding} from '../mapinfo/charsets';
import type {MapInfoField} from '../mapinfo/fieldTypes';
import {StyleCache} from '../mapinfo/styleClauses';
import {findMifCharset, parseMifHeader, type MifHeader} from './mifHeader';
import {readMifObject} from './mifObjects';
import {MifTokens} from './MifTokens';

const FORMAT = 'MIF';
const EXTENSIONS = ['.mif', '.mid'];
const HEAD_BYTES = 4096;
const LINE_FEED = 0x0a;

interface MifDataset {
  mif: ByteSource;
  /** Null for a table without columns. */
  mid: ByteSource | null;
  header: MifHeader;
  encoding: string;
  styles: StyleCache;
}

export const mifDriver: FormatDriver = {
  format: FORMAT,

  identify: (name, files) => isFirstPresentSibling(name, files, EXTENSIONS),

  async open(name, files, options) {
    const mif =
      findSibling(name, files, '.mif') ?? openSiblings(name, files, FORMAT, EXTENSIONS)[0];
    const charset = findMifCharset(decodeAscii(mif.readRange(0, HEAD_BYTES)));
    const encoding =
      options.encoding ??
      findCharsetEncoding(charset) ??
      scanEncodingOnce(files, name, () =>
        detectEncoding(readAllChunks([findSibling(name, files, '.mid'), mif])),
      );
    const header = parseMifHeader(readLines(mif, encoding), mif.name);
    const mid = header.fields.length > 0 ? openSiblings(name, files, FORMAT, EXTENSIONS)[1] : null;
    const dataset = {mif, mid, header, encoding, styles: new StyleCache()};
    const {coordSys, version} = header;
    return [
      {
        kind: 'vector',
        name: getBaseName(name),
        crs: coordSys ? {type: 'mapInfo', coordSys} : null,
        metadata: {...(coordSys && {coordSys}), charset, version},
        fields: header.fields,
        encoding,
        estimatedCount: mid ? countLines(mid) : 0,
        readFeatures: ({withAttributes}) => readFeatures(dataset, withAttributes),
      },
    ];
  },
};

function* readAllChunks(sources: (ByteSource | null)[]): Generator<Uint8Array> {
  for (const source of sources) {
    yield* source ? readByteChunks(source) : [];
  }
}

function countLines(source: ByteSource): number {
  let count = 0;
  for (const chunk of readByteChunks(source)) {
    for (let at = chunk.indexOf(LINE_FEED); at >= 0; at = chunk.indexOf(LINE_FEED, at + 1)) {
      count++;
    }
  }
  return count;
}

function isBlank(row: DelimitedRow): boolean {
  return row.cells.length === 1 && row.cells[0].trim() === '';
}

function* readMidRows(mid: ByteSource, {header, encoding}: MifDataset): Generator<DelimitedRow> {
  const fieldCount = header.fields.length;
  for (const row of readDelimitedRows(
    readNormalizedChunks(mid, encoding),
    header.delimiter,
    mid.name,
  )) {
    if (row.cells.length >= fieldCount) {
      yield row;
    } else if (!isBlank(row)) {
      throw createLineError(
        mid.name,
        row.lineNumber,
        `expected ${fieldCount} values, found ${row.cells.length}`,
      );
    }
  }
}

/** The rows are read even without attributes, since only their count shows a cut-off file. */
function* readFeatures(dataset: MifDataset, withAttributes: boolean): Generator<SourceFeature> {
  const {mif, mid, header, encoding, styles} = dataset;
  const tokens = new MifTokens(new LineCursor(mif, encoding), header, mif.name);
  const rows = mid && readMidRows(mid, dataset);
  while (tokens.peekToken()) {
    const {geometry, clauses, textObject} = readMifObject(tokens);
    const row: DelimitedRow | undefined = rows?.next().value;
    if (mid && !row) {
      throw createTruncatedError(mid.name);
    }
    const values =
      row && withAttributes
        ? header.fields.map((field, index) => parseValue(row.cells[index], field))
        : [];
    yield {geometry, values, style: styles.getStyle(clauses), textObject};
  }
  for (const row of rows ?? []) {
    if (!isBlank(row)) {
      throw createTruncatedError(mif.name);
    }
  }
}

function parseValue(cell: string, field: MapInfoField): AttributeValue {
  const text = cell.trim();
  switch (field.sourceType) {
    case 'Char':
      return cell;
    case 'Logical':
      return parseLogicalText(text);
    case 'Date':
      return parseCompactDate(text);
    case 'Time':
      return parseCompactTime(text);
    case 'DateTime':
      return parseCompactDateTime(text);
    default:
      return parseNumericText(text, field.type);
  }
}
