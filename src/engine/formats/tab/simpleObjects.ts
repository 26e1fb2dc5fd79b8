import type {Bounds} from '../../../model/geometry';
import {hasFlag} from '../common/binary';
import {
  createArc,
  createBox,
  createEllipse,
  createRectangle,
  getTextAnchor,
  getTextWidth,
  type MapInfoObject,
} from '../mapinfo/shapes';
import {formatClause} from '../mapinfo/styleClauses';
import type {BlockCursor} from './BlockCursor';
import type {MapHeader} from './mapHeader';
import {FONT_FLAG, OBJECT_TYPE, TEXT_FLAG} from './mapLayout';
import type {ToolTable} from './ToolTable';

/** What an object reader works with. `object` stands after the object's type and id. */
export interface ObjectContext {
  object: BlockCursor;
  coordinates: BlockCursor;
  header: MapHeader;
  tools: ToolTable;
  decode(bytes: Uint8Array): string;
}

const ANGLE_UNITS_PER_DEGREE = 10;
const COLOR_BYTES = 3;

function readBox(cursor: BlockCursor): Bounds {
  return createBox(cursor.readPosition(), cursor.readPosition());
}

function readAngle(cursor: BlockCursor): number {
  return cursor.readInt16() / ANGLE_UNITS_PER_DEGREE;
}

/** Converts the font style bits of a `.map` to those of a clause. */
function toClauseStyle(bits: number): number {
  return (bits % FONT_FLAG.box) + Math.floor(bits / FONT_FLAG.halo) * FONT_FLAG.box;
}

export function readSymbol({object, tools}: ObjectContext): MapInfoObject {
  const coordinates = object.readPosition();
  return {
    geometry: {type: 'Point', coordinates},
    clauses: {symbol: tools.getSymbol(object.readUint8()).clause},
  };
}

export function readFontSymbol({object, tools}: ObjectContext): MapInfoObject {
  const shape = object.readUint8();
  const size = object.readUint8();
  const style = toClauseStyle(object.readInt16());
  const color = object.readColor();
  object.skip(COLOR_BYTES);
  const angle = readAngle(object);
  const coordinates = object.readPosition();
  const symbol = formatClause('Symbol', [
    shape,
    color,
    size,
    tools.getFontName(object.readUint8()),
    style,
    angle,
  ]);
  return {geometry: {type: 'Point', coordinates}, clauses: {symbol}};
}

export function readCustomSymbol({object, tools}: ObjectContext): MapInfoObject {
  object.skip(1);
  const style = object.readUint8();
  const coordinates = object.readPosition();
  const {color, size} = tools.getSymbol(object.readUint8());
  // The bitmap's file name is stored as a font name.
  const symbol = formatClause('Symbol', [
    tools.getFontName(object.readUint8()),
    color,
    size,
    style,
  ]);
  return {geometry: {type: 'Point', coordinates}, clauses: {symbol}};
}

export function readLine({object, tools}: ObjectContext): MapInfoObject {
  const coordinates = object.readPositions(2);
  return {
    geometry: {type: 'LineString', coordinates},
    clauses: {pen: tools.getPen(object.readUint8())},
  };
}

/** Reads a rectangle, rounded rectangle or ellipse. */
export function readBoxShape({object, header, tools}: ObjectContext, type: number): MapInfoObject {
  const cornerSize =
    type === OBJECT_TYPE.roundedRectangle
      ? [header.xAxis, header.yAxis].map(axis => axis.toDistance(object.readGridValue()))
      : undefined;
  const box = readBox(object);
  return {
    geometry: type === OBJECT_TYPE.ellipse ? createEllipse(box) : createRectangle(box, cornerSize),
    clauses: {pen: tools.getPen(object.readUint8()), brush: tools.getBrush(object.readUint8())},
  };
}

export function readArc({object, header: {xAxis, yAxis}, tools}: ObjectContext): MapInfoObject {
  // The angles are those of the integer grid, so each flipped axis mirrors and reverses the arc.
  let [start, end] = [readAngle(object), readAngle(object)];
  if (xAxis.isFlipped) {
    [start, end] = [180 - end, 180 - start];
  }
  if (yAxis.isFlipped) {
    [start, end] = [-end, -start];
  }
  const geometry = createArc(readBox(object), start, end);
  object.skip(2 * object.positionBytes);
  return {geometry, clauses: {pen: tools.getPen(object.readUint8())}};
}

export function readText({
  object,
  coordinates,
  header,
  tools,
  decode,
}: ObjectContext): MapInfoObject {
  const textAddress = object.readInt32();
  const textLength = object.readInt16();
  const layoutBits = object.readInt16();
  const angle = readAngle(object);
  const styleBits = object.readInt16();
  const foreground = object.readColor();
  const background = object.readColor();
  const lineEnd = object.readPosition();
  const height = Math.abs(header.yAxis.toDistance(object.readGridValue()));
  const fontName = tools.getFontName(object.readUint8());
  const box = readBox(object);
  const pen = tools.getPen(object.readUint8());

  let text = '';
  if (textLength !== 0) {
    coordinates.seek(textAddress);
    text = decode(coordinates.readBytes(textLength));
  }
  const hasBackground = hasFlag(styleBits, FONT_FLAG.box) || hasFlag(styleBits, FONT_FLAG.halo);
  const colors = hasBackground ? [foreground, background] : [foreground];
  const font = formatClause('Font', [fontName, toClauseStyle(styleBits), 0, ...colors]);
  const mapInfoClauses = formatTextClauses(layoutBits, lineEnd.join(' '));
  return {
    geometry: {type: 'Point', coordinates: getTextAnchor(box, height, angle)},
    clauses: mapInfoClauses.includes('Label Line') ? {font, pen} : {font},
    textObject: {
      text,
      angle,
      height,
      width: getTextWidth(box, height, angle),
      ...(mapInfoClauses && {mapInfoClauses}),
    },
  };
}

/** Returns one clause a line. */
function formatTextClauses(layoutBits: number, lineEnd: string): string {
  const clausesByFlag: [number, string][] = [
    [TEXT_FLAG.spacingOneAndHalf, 'Spacing 1.5'],
    [TEXT_FLAG.spacingDouble, 'Spacing 2.0'],
    [TEXT_FLAG.center, 'Justify Center'],
    [TEXT_FLAG.right, 'Justify Right'],
    [TEXT_FLAG.simpleLine, `Label Line Simple ${lineEnd}`],
    [TEXT_FLAG.arrowLine, `Label Line Arrow ${lineEnd}`],
  ];
  return clausesByFlag
    .flatMap(([flag, clause]) => (hasFlag(layoutBits, flag) ? [clause] : []))
    .join('\n');
}
