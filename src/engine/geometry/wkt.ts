import {AppError} from '../../model/errors/AppError';
import type {Geometry, Position} from '../../model/geometry';
import {getParts, getPaths} from './parts';

// jsts has a WKT reader and writer, but they lose M values and accept text after the geometry.

const TOKEN_PATTERN = /[a-z]+|[-+]?(?:\d+\.?\d*|\.\d+)(?:e[-+]?\d+)?|\S/gi;
const TYPE_PATTERN = /^((?:MULTI)?(?:POINT|LINESTRING|POLYGON)|GEOMETRYCOLLECTION)(ZM|Z|M)?$/;
const MAX_COLLECTION_DEPTH = 32;
const MAX_ORDINATE_COUNT = 4;

/** Parses OGC well-known text, with optional Z and M. An empty geometry gives null. */
export function parseWkt(text: string): Geometry | null {
  const parser = new WktParser(text);
  const geometry = parser.readGeometry(0);
  parser.expectToken('');
  return geometry;
}

class WktParser {
  private readonly tokens: RegExpMatchArray[];
  private tokenIndex = 0;
  private ordinateCount: number | null = null;

  constructor(private readonly text: string) {
    this.tokens = [...text.matchAll(TOKEN_PATTERN)];
  }

  readGeometry(depth: number): Geometry | null {
    const match = TYPE_PATTERN.exec(this.peekToken());
    if (!match || depth > MAX_COLLECTION_DEPTH) {
      throw this.createError('a geometry type');
    }
    this.tokenIndex++;
    const dimensions = match[2] ?? ['ZM', 'Z', 'M'].find(tag => this.acceptToken(tag)) ?? '';
    if (this.acceptToken('EMPTY')) {
      return null;
    }
    const geometry = this.readBody(match[1], depth);
    const hasM = dimensions.includes('M') || this.ordinateCount === MAX_ORDINATE_COUNT;
    return hasM ? {...geometry, hasM} : geometry;
  }

  expectToken(token: string): void {
    if (!this.acceptToken(token)) {
      throw this.createError(token ? `"${token}"` : 'the end of the text');
    }
  }

  private readBody(type: string, depth: number): Geometry {
    const readLine = () => this.readPath(2);
    const readRings = () => this.readList(() => this.readRing());
    switch (type) {
      case 'POINT':
        return {type: 'Point', coordinates: this.readEnclosedPosition()};
      case 'MULTIPOINT':
        return {
          type: 'MultiPoint',
          coordinates: this.readList(() =>
            this.peekToken() === '(' ? this.readEnclosedPosition() : this.readPosition(),
          ),
        };
      case 'LINESTRING':
        return {type: 'LineString', coordinates: readLine()};
      case 'MULTILINESTRING':
        return {type: 'MultiLineString', coordinates: this.readList(readLine)};
      case 'POLYGON':
        return {type: 'Polygon', coordinates: readRings()};
      case 'MULTIPOLYGON':
        return {type: 'MultiPolygon', coordinates: this.readList(readRings)};
      default:
        return {
          type: 'GeometryCollection',
          geometries: this.readList(() => this.readGeometry(depth + 1)).flatMap(
            member => member ?? [],
          ),
        };
    }
  }

  private readRing(): Position[] {
    const ring = this.readPath(4);
    const last = ring[ring.length - 1];
    if (ring[0][0] !== last[0] || ring[0][1] !== last[1]) {
      this.tokenIndex--;
      throw this.createError('the first position of the ring');
    }
    return ring;
  }

  private readPath(minLength: number): Position[] {
    const path = this.readList(() => this.readPosition());
    if (path.length < minLength) {
      this.tokenIndex--;
      throw this.createError(`at least ${minLength} positions`);
    }
    return path;
  }

  private readList<Item>(readItem: () => Item): Item[] {
    this.expectToken('(');
    const items = [readItem()];
    while (this.acceptToken(',')) {
      items.push(readItem());
    }
    this.expectToken(')');
    return items;
  }

  private readEnclosedPosition(): Position {
    this.expectToken('(');
    const position = this.readPosition();
    this.expectToken(')');
    return position;
  }

  private readPosition(): Position {
    const position: Position = [];
    const maxCount = this.ordinateCount ?? MAX_ORDINATE_COUNT;
    while (position.length < maxCount && Number.isFinite(parseFloat(this.peekToken()))) {
      position.push(Number(this.tokens[this.tokenIndex++][0]));
    }
    if (position.length < (this.ordinateCount ?? 2)) {
      throw this.createError('a number');
    }
    this.ordinateCount = position.length;
    return position;
  }

  /** Returns the next token in upper case, or an empty string at the end. */
  private peekToken(): string {
    return this.tokens[this.tokenIndex]?.[0].toUpperCase() ?? '';
  }

  private acceptToken(token: string): boolean {
    const isMatch = this.peekToken() === token;
    this.tokenIndex += Number(isMatch);
    return isMatch;
  }

  private createError(expected: string): AppError {
    const position = (this.tokens[this.tokenIndex]?.index ?? this.text.length) + 1;
    return new AppError('invalidWkt', `Expected ${expected} at character ${position} of WKT`, {
      position,
    });
  }
}

/** Formats `geometry` as ISO well-known text. Numbers read back exactly. */
export function formatWkt(geometry: Geometry): string {
  return formatMember(geometry, geometry.hasM ?? false);
}

function formatMember(geometry: Geometry, hasM: boolean): string {
  const type = geometry.type.toUpperCase();
  const parts = getParts(geometry);
  const firstPosition = parts.points[0] ?? getPaths(parts)[0]?.[0];
  if (!firstPosition) {
    return `${type} EMPTY`;
  }
  const dimensions = (firstPosition.length > (hasM ? 3 : 2) ? 'Z' : '') + (hasM ? 'M' : '');
  const prefix = dimensions ? `${type} ${dimensions}` : type;
  switch (geometry.type) {
    case 'GeometryCollection':
      return `${prefix} (${geometry.geometries
        .map(member => formatMember(member, hasM))
        .join(', ')})`;
    case 'Point':
      return `${prefix} ${formatCoordinates([geometry.coordinates])}`;
    case 'MultiPoint':
      return `${prefix} ${formatCoordinates(geometry.coordinates.map(position => [position]))}`;
    default:
      return `${prefix} ${formatCoordinates(geometry.coordinates)}`;
  }
}

type NestedCoordinates = Position | NestedCoordinates[];

function formatCoordinates(coordinates: NestedCoordinates): string {
  return typeof coordinates[0] === 'number'
    ? coordinates.join(' ')
    : `(${(coordinates as NestedCoordinates[]).map(formatCoordinates).join(', ')})`;
}
