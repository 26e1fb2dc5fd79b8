import DxfParser, {type IEntity} from 'dxf-parser';

import type {Position} from '../../../model/geometry';
import {BYTES_PER_MEGABYTE} from '../../../model/limits';
import {readAllBytes, type ByteSource} from '../../io/ByteSource';
import {
  decodeAscii,
  decodeText,
  detectFileEncoding,
  findBomEncoding,
  findEncoding,
  UTF_8,
} from '../common/encoding';
import {
  assertDocumentSize,
  createDamagedError,
  createTruncatedError,
  createUnsupportedError,
  toFileError,
} from '../common/errors';
import {DxfEntity, type Group} from './DxfEntity';

/** The parser holds every line in memory. */
export const MAX_DXF_BYTES = 60 * BYTES_PER_MEGABYTE;

const HEAD_BYTES = 8192;
const BINARY_SIGNATURE = 'AutoCAD Binary DXF';
/** AutoCAD 2007, from which on text is UTF-8 whatever the code page. */
const FIRST_UTF_8_VERSION = 1021;
/** What exporters write without regard to the text, so it declares nothing. */
const DEFAULT_CODE_PAGE = 'windows-1252';

const ENTITY_TYPES = [
  '3DFACE',
  'ARC',
  'ATTDEF',
  'ATTRIB',
  'CIRCLE',
  'DIMENSION',
  'ELLIPSE',
  'HATCH',
  'HELIX',
  'INSERT',
  'LEADER',
  'LINE',
  'LWPOLYLINE',
  'MLINE',
  'MTEXT',
  'POINT',
  'POLYLINE',
  'SOLID',
  'SPLINE',
  'TEXT',
  'TRACE',
  'VERTEX',
];
const PARENT_TYPES: Record<string, string> = {VERTEX: 'POLYLINE', ATTRIB: 'INSERT'};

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

type HandlerClass = Parameters<DxfParser['registerEntityHandler']>[0];
type Handler = InstanceType<HandlerClass>;
type Scanner = Parameters<Handler['parseEntity']>[0];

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

/**
 * Keeps all groups of an entity. The parser's own handlers omit hatches and attributes, and drop
 * the extrusion direction of most types, without which mirrored entities land elsewhere.
 */
function createHandlerClass(type: string): HandlerClass {
  return class {
    ForEntityName = type as Handler['ForEntityName'];

    parseEntity(scanner: Scanner): IEntity {
      const groups: Group[] = [];
      for (let group = scanner.next(); group.code !== 0; group = scanner.next()) {
        if (Number.isNaN(group.code) || Number.isNaN(group.value)) {
          throw new RangeError(`a ${type} has a group that is not a number`);
        }
        groups.push(group);
      }
      return new DxfEntity(type, groups) as unknown as IEntity;
    }
  };
}

/** Moves vertices and attributes into the entity that they follow. */
function nestEntities(parsed: IEntity[] = []): DxfEntity[] {
  const entities: DxfEntity[] = [];
  for (const entity of parsed) {
    if (entity instanceof DxfEntity) {
      const previous = entities.at(-1);
      (previous && previous.type === PARENT_TYPES[entity.type] ? previous.children : entities).push(
        entity,
      );
    }
  }
  return entities;
}

export function readDxfDrawing(source: ByteSource, encoding: string): DxfDrawing {
  if (decodeAscii(source.readRange(0, HEAD_BYTES)).startsWith(BINARY_SIGNATURE)) {
    throw createUnsupportedError(source.name, 'binary DXF');
  }
  assertDocumentSize(source, MAX_DXF_BYTES);
  const text = decodeText(readAllBytes(source), encoding).trimStart();
  if (!/^\d+\s*[\r\n]/.test(text.slice(0, HEAD_BYTES))) {
    throw createDamagedError(source.name, 'the first line is not a group code');
  }
  if (!/^\s*EOF\s*$/m.test(text.slice(-HEAD_BYTES))) {
    throw createTruncatedError(source.name);
  }
  const parser = new DxfParser();
  ENTITY_TYPES.forEach(type => parser.registerEntityHandler(createHandlerClass(type)));
  try {
    const parsed = parser.parse(text);
    const blocks = Object.entries(parsed?.blocks ?? {}).map(
      ([name, {position, entities}]): [string, DxfBlock] => [
        name.toUpperCase(),
        {
          basePoint: [position?.x ?? 0, position?.y ?? 0, position?.z ?? 0],
          entities: nestEntities(entities),
        },
      ],
    );
    const layers = Object.entries(parsed?.tables?.layer?.layers ?? {});
    return {
      entities: nestEntities(parsed?.entities),
      blocks: new Map(blocks),
      layerColors: new Map(layers.map(([name, layer]) => [name, layer.colorIndex])),
    };
  } catch (error) {
    throw toFileError(error, source.name);
  }
}
