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
import {readLines} from '../common/textLines';
import {DxfEntity, GROUP} from './DxfEntity';

// The dxf-parser package is not used: it never returns from a damaged table, omits hatches and
// attributes, and drops the extrusion direction without which mirrored entities land elsewhere.

/** All entities are held in memory. */
const MAX_DXF_BYTES = 60 * BYTES_PER_MEGABYTE;

const HEAD_BYTES = 8192;
const BINARY_SIGNATURE = 'AutoCAD Binary DXF';
/** AutoCAD 2007, from which on text is UTF-8 whatever the code page. */
const FIRST_UTF_8_VERSION = 1021;
/** What exporters write without regard to the text, so it declares nothing. */
const DEFAULT_CODE_PAGE = 'windows-1252';
const PARENT_TYPES = new Map([
  ['VERTEX', 'POLYLINE'],
  ['ATTRIB', 'INSERT'],
]);
/** The codes of coordinates, sizes, counts and flags. */
const NUMERIC_CODE_RANGES = [
  [10, 99],
  [210, 239],
  [420, 429],
];

export interface DxfBlock {
  basePoint: Position;
  entities: DxfEntity[];
}

export interface DxfDrawing {
  entities: DxfEntity[];
  /** By uppercase name. */
  blocks: Map<string, DxfBlock>;
  /** AutoCAD color indexes by layer name. */
  layerColors: Map<string, number>;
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

/** Yields each run of groups that starts with code 0, up to the `EOF` record. */
function* readRecords(source: ByteSource, encoding: string): Generator<DxfEntity> {
  let record = new DxfEntity('', []);
  let code: number | null = null;
  let lineNumber = 0;
  for (const line of readLines(source, encoding)) {
    lineNumber++;
    if (code === null) {
      code = line.trim() === '' ? null : Number(line);
      if (code !== null && !Number.isInteger(code)) {
        throw createLineError(source.name, lineNumber, 'expected a group code');
      }
      continue;
    }
    if (code === 0) {
      yield record;
      record = new DxfEntity(line.trim().toUpperCase(), []);
      if (record.type === 'EOF') {
        return;
      }
    } else {
      const value = isNumericCode(code) ? Number.parseFloat(line.replace(',', '.') || '0') : line;
      if (typeof value === 'number' && !Number.isFinite(value)) {
        throw createLineError(source.name, lineNumber, `expected a number for group ${code}`);
      }
      record.groups.push({code, value});
    }
    code = null;
  }
  throw createTruncatedError(source.name);
}

function isNumericCode(code: number): boolean {
  return NUMERIC_CODE_RANGES.some(([first, last]) => code >= first && code <= last);
}

/** A vertex or attribute goes into the entity that it follows. */
function addEntity(entities: DxfEntity[], entity: DxfEntity): void {
  const previous = entities.at(-1);
  const isChild = previous && previous.type === PARENT_TYPES.get(entity.type);
  (isChild ? previous.children : entities).push(entity);
}

export function readDxfDrawing(source: ByteSource, encoding: string): DxfDrawing {
  if (decodeAscii(source.readRange(0, HEAD_BYTES)).startsWith(BINARY_SIGNATURE)) {
    throw createUnsupportedError(source.name, 'binary DXF');
  }
  assertDocumentSize(source, MAX_DXF_BYTES);
  const drawing: DxfDrawing = {entities: [], blocks: new Map(), layerColors: new Map()};
  let target: DxfEntity[] | null = null;
  for (const record of readRecords(source, encoding)) {
    const name = record.getText(GROUP.name);
    if (record.type === 'SECTION') {
      target = name.trim() === 'ENTITIES' ? drawing.entities : null;
    } else if (record.type === 'BLOCK') {
      target = [];
      drawing.blocks.set(name.toUpperCase(), {basePoint: record.getPoint(), entities: target});
    } else if (record.type === 'ENDSEC' || record.type === 'ENDBLK') {
      target = null;
    } else if (record.type === 'LAYER') {
      drawing.layerColors.set(name, Math.abs(record.getNumber(GROUP.color)));
    } else if (target && record.type !== 'SEQEND') {
      addEntity(target, record);
    }
  }
  return drawing;
}
