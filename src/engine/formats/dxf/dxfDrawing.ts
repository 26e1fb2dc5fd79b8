import type {Position} from '../../../model/geometry';
import {BYTES_PER_MEGABYTE} from '../../../model/limits';
import type {ByteSource} from '../../io/ByteSource';
import {
  decodeAscii,
  detectFileEncoding,
  findBomEncoding,
  findEncoding,
  UTF_8,
} from '../common/encoding';
import {
  assertDocumentSize,
  createLineError,
  createTruncatedError,
  createUnsupportedError,
} from '../common/errors';
import {LineCursor} from '../common/textLines';
import {DxfEntity, GROUP} from './DxfEntity';

// The dxf-parser package is not used: it never returns from a damaged table, omits hatches and
// attributes, and drops the extrusion direction without which mirrored entities land elsewhere.

/** The limit of what is held in memory: one entity, or all blocks together. */
const MAX_HELD_DXF_BYTES = 60 * BYTES_PER_MEGABYTE;

const HEAD_BYTES = 8192;
const BINARY_SIGNATURE = 'AutoCAD Binary DXF';
/** AutoCAD 2007, from which on text is UTF-8 whatever the code page. */
const FIRST_UTF_8_VERSION = 1021;
/** What exporters write without regard to the text, so it declares nothing. */
const DEFAULT_CODE_PAGE = 'windows-1252';
const STRUCTURE_TYPES = ['SECTION', 'BLOCK', 'LAYER'];
const PARENT_TYPES = new Map([
  ['VERTEX', 'POLYLINE'],
  ['ATTRIB', 'INSERT'],
]);

export interface DxfBlock {
  basePoint: Position;
  entities: DxfEntity[];
}

type Container = 'drawing' | 'block' | null;

export interface DxfDrawing {
  /** Yields the entities outside the blocks. */
  readEntities(): Iterable<DxfEntity>;
  /** By uppercase name. */
  blocks: Map<string, DxfBlock>;
  /** AutoCAD color indexes by layer name. */
  layerColors: Map<string, number>;
  /** The number of records up to and including the last one of a block or layer. */
  definitionRecordCount: number;
}

export function getDxfEncoding(source: ByteSource): string {
  const bytes = source.readRange(0, HEAD_BYTES);
  const head = decodeAscii(bytes);
  if (
    findBomEncoding(bytes) ||
    Number(/\$ACADVER\s+1\s+AC(\d+)/.exec(head)?.[1]) >= FIRST_UTF_8_VERSION
  ) {
    return findBomEncoding(bytes) ?? UTF_8;
  }
  const declared = findEncoding(/\$DWGCODEPAGE\s+3\s+(\S+)/.exec(head)?.[1] ?? DEFAULT_CODE_PAGE);
  return declared && declared !== DEFAULT_CODE_PAGE ? declared : detectFileEncoding(source);
}

/** True for the codes of coordinates, sizes, counts and flags. */
function isNumericCode(code: number): boolean {
  return (code >= 10 && code <= 99) || (code >= 210 && code <= 239) || (code >= 420 && code <= 429);
}

/** Returns null for a blank line. */
function parseCode(lines: LineCursor, fileName: string): number | null {
  const code =
    lines.parsePlainDecimal() ?? (lines.getLine().trim() ? Number(lines.getLine()) : null);
  if (code !== null && !Number.isInteger(code)) {
    throw createLineError(fileName, lines.lineNumber, 'expected a group code');
  }
  return code;
}

function parseNumericValue(lines: LineCursor, code: number, fileName: string): number {
  const value =
    lines.parsePlainDecimal() ?? Number.parseFloat(lines.getLine().replace(',', '.') || '0');
  if (!Number.isFinite(value)) {
    throw createLineError(fileName, lines.lineNumber, `expected a number for group ${code}`);
  }
  return value;
}

/** Yields each run of groups that starts with code 0, up to the `EOF` record. */
function* readRecords(source: ByteSource, encoding: string): Generator<DxfEntity> {
  const lines = new LineCursor(source, encoding);
  let record = new DxfEntity('', []);
  let code: number | null = null;
  while (lines.advanceLine()) {
    record.textLength += lines.end - lines.start + 1;
    assertDocumentSize({name: source.name, size: record.textLength}, MAX_HELD_DXF_BYTES);
    if (code === null) {
      code = parseCode(lines, source.name);
      continue;
    }
    if (code === 0) {
      yield record;
      record = new DxfEntity(lines.getLine().trim().toUpperCase(), []);
      if (record.type === 'EOF') {
        return;
      }
    } else {
      const value = isNumericCode(code)
        ? parseNumericValue(lines, code, source.name)
        : lines.getLine();
      record.groups.push({code, value});
    }
    code = null;
  }
  throw createTruncatedError(source.name);
}

/** Yields the records with each vertex or attribute in the `children` of the entity before it. */
function* readNestedRecords(source: ByteSource, encoding: string): Generator<DxfEntity> {
  let previous = new DxfEntity('', []);
  for (const record of readRecords(source, encoding)) {
    if (previous.type === PARENT_TYPES.get(record.type)) {
      previous.children.push(record);
      previous.textLength += record.textLength;
      assertDocumentSize({name: source.name, size: previous.textLength}, MAX_HELD_DXF_BYTES);
    } else if (record.type !== 'SEQEND') {
      yield previous;
      previous = record;
    }
  }
  yield previous;
}

/** Returns where the entities after `record` belong, given where those before it did. */
function getNextContainer(record: DxfEntity, container: Container): Container {
  switch (record.type) {
    case 'SECTION':
      return record.getText(GROUP.name).trim() === 'ENTITIES' ? 'drawing' : null;
    case 'BLOCK':
      return 'block';
    case 'ENDSEC':
    case 'ENDBLK':
      return null;
    default:
      return container;
  }
}

/** Yields each record with its container, which is null for a record that is not an entity. */
function* locateRecords(records: Iterable<DxfEntity>): Generator<[DxfEntity, Container]> {
  let container: Container = null;
  for (const record of records) {
    container = getNextContainer(record, container);
    yield [record, STRUCTURE_TYPES.includes(record.type) ? null : container];
  }
}

function* filterDrawingEntities(records: Iterable<DxfEntity>): Generator<DxfEntity> {
  for (const [record, container] of locateRecords(records)) {
    if (container === 'drawing') {
      yield record;
    }
  }
}

/**
 * Reads the blocks and layers. They normally precede the entities, so that a second call needs only
 * the start of the file: pass it the `definitionRecordCount` of the first as `maxRecordCount`.
 * @param onEntity Called for each entity outside the blocks.
 */
export function readDxfDrawing(
  source: ByteSource,
  encoding: string,
  {
    maxRecordCount = Infinity,
    onEntity,
  }: {maxRecordCount?: number; onEntity?: (entity: DxfEntity) => void},
): DxfDrawing {
  if (decodeAscii(source.readRange(0, HEAD_BYTES)).startsWith(BINARY_SIGNATURE)) {
    throw createUnsupportedError(source.name, 'binary DXF');
  }
  const blocks = new Map<string, DxfBlock>();
  const layerColors = new Map<string, number>();
  let blockEntities: DxfEntity[] = [];
  let blockTextLength = 0;
  let recordCount = 0;
  let definitionRecordCount = 0;
  for (const [record, container] of locateRecords(readNestedRecords(source, encoding))) {
    if (++recordCount > maxRecordCount) {
      break;
    }
    if (container === 'drawing') {
      onEntity?.(record);
    } else if (container === 'block') {
      blockEntities.push(record);
      blockTextLength += record.textLength;
      assertDocumentSize({name: source.name, size: blockTextLength}, MAX_HELD_DXF_BYTES);
      definitionRecordCount = recordCount;
    } else if (record.type === 'BLOCK') {
      blockEntities = [];
      const block = {basePoint: record.getPoint(), entities: blockEntities};
      blocks.set(record.getText(GROUP.name).toUpperCase(), block);
      definitionRecordCount = recordCount;
    } else if (record.type === 'LAYER') {
      layerColors.set(record.getText(GROUP.name), Math.abs(record.getNumber(GROUP.color)));
      definitionRecordCount = recordCount;
    }
  }
  const readEntities = () => filterDrawingEntities(readNestedRecords(source, encoding));
  return {blocks, layerColors, definitionRecordCount, readEntities};
}
