import type {TextObject} from '../../../model/feature';
import type {Bounds, Position} from '../../../model/geometry';
import {getPathsBounds} from '../../../model/geometryParts';
import {hasFlag} from '../../formats/common/binary';
import {formatClause, parseClauseArguments} from '../../formats/mapinfo/styleClauses';
import {FONT_FLAG, OBJECT_TYPE, TEXT_FLAG} from '../../formats/tab/mapLayout';
import {encodeWithin} from '../encodings';
import {getTextWidth} from '../mapinfo/objects';
import {writeIntegers, type ObjectContext, type WrittenObject} from './ObjectContext';
import {splitColor} from './ToolRegistry';

const ANGLE_UNITS_PER_DEGREE = 10;
const MAX_TEXT_BYTES = 2 ** 15 - 1;
const WHITE = 0xffffff;
const CIRCLE_SHAPE = 34;

const LAYOUT_FLAGS: [RegExp, number][] = [
  [/^Spacing 1\.5/im, TEXT_FLAG.spacingOneAndHalf],
  [/^Spacing 2/im, TEXT_FLAG.spacingDouble],
  [/^Justify Center/im, TEXT_FLAG.center],
  [/^Justify Right/im, TEXT_FLAG.right],
  [/^Label Line Simple/im, TEXT_FLAG.simpleLine],
  [/^Label Line Arrow/im, TEXT_FLAG.arrowLine],
];

/** Converts the font style bits of a clause to those of a `.map`. */
function toMapStyle(bits: number): number {
  return (bits % FONT_FLAG.box) + Math.floor(bits / FONT_FLAG.box) * FONT_FLAG.halo;
}

function toAngleUnits(degrees: number): number {
  return Math.round((((degrees % 360) + 360) % 360) * ANGLE_UNITS_PER_DEGREE);
}

/** A multipoint takes only a vector symbol, so a font or bitmap symbol becomes a circle. */
export function getVectorSymbol(clause: string): string {
  const [, color, size, extra] = parseClauseArguments(clause);
  return extra === undefined ? clause : formatClause('Symbol', [CIRCLE_SHAPE, color, size]);
}

/** The `Symbol` clause decides between a vector, font and bitmap symbol. */
export function writePoint(
  {object, grid, tools, clauses}: ObjectContext,
  point: Position,
): WrittenObject {
  const [x, y] = grid.convert(point);
  const bounds: Bounds = [x, y, x, y];
  const [shape, color, size, font, style, angle] = parseClauseArguments(clauses.symbol);
  if (typeof shape === 'string') {
    object.writeBytes([0, Number(font)]);
    writeIntegers(object, [x, y]);
    object.writeUint8(tools.getIndex('symbol', formatClause('Symbol', [0, color, size])));
    object.writeUint8(tools.getIndex('font', shape));
    return {type: OBJECT_TYPE.customSymbol, bounds};
  }
  if (typeof font === 'string') {
    object.writeBytes([shape, Number(size)]);
    object.writeInt16(toMapStyle(Number(style ?? 0)));
    object.writeBytes([...splitColor(Number(color)), 0, 0, 0]);
    object.writeInt16(toAngleUnits(Number(angle ?? 0)));
    writeIntegers(object, [x, y]);
    object.writeUint8(tools.getIndex('font', font));
    return {type: OBJECT_TYPE.fontSymbol, bounds};
  }
  writeIntegers(object, [x, y]);
  object.writeUint8(tools.getIndex('symbol', clauses.symbol));
  return {type: OBJECT_TYPE.symbol, bounds};
}

/** Returns the corners of a text's frame, rotated about `anchor`. */
function getTextFrame([x, y]: Position, textObject: TextObject): Position[] {
  const radians = (toAngleUnits(textObject.angle) / ANGLE_UNITS_PER_DEGREE) * (Math.PI / 180);
  const [cosine, sine] = [Math.cos(radians), Math.sin(radians)];
  return [0, getTextWidth(textObject)].flatMap(along =>
    [0, textObject.height].map(up => [
      x + along * cosine - up * sine,
      y + along * sine + up * cosine,
    ]),
  );
}

export function writeText(
  context: ObjectContext,
  anchor: Position,
  textObject: TextObject,
): WrittenObject {
  const {object, coordinates, grid, tools, clauses, encode} = context;
  const {text, angle, height, mapInfoClauses = ''} = textObject;
  const bounds = getPathsBounds([getTextFrame(anchor, textObject).map(grid.convert)]) as Bounds;
  const [fontName, clauseStyle = 0, , foreground = 0, background] = parseClauseArguments(
    clauses.text,
  );
  const styleBits = toMapStyle(Number(clauseStyle));
  const hasBox = background !== undefined && !hasFlag(styleBits, FONT_FLAG.halo);
  const lineEnd = /^Label Line \w+ (\S+) (\S+)/im.exec(mapInfoClauses)?.slice(1).map(Number);
  const center = [Math.round((bounds[0] + bounds[2]) / 2), Math.round((bounds[1] + bounds[3]) / 2)];

  const bytes = encodeWithin(text, MAX_TEXT_BYTES, encode);
  object.writeInt32(bytes.length > 0 ? coordinates.reserve(bytes.length) : 0);
  coordinates.writeBytes(bytes);
  object.writeInt16(bytes.length);
  object.writeInt16(
    LAYOUT_FLAGS.reduce(
      (bits, [pattern, flag]) => bits + (pattern.test(mapInfoClauses) ? flag : 0),
      0,
    ),
  );
  object.writeInt16(toAngleUnits(angle));
  object.writeInt16(styleBits + (hasBox ? FONT_FLAG.box : 0));
  object.writeBytes([
    ...splitColor(Number(foreground)),
    ...splitColor(Number(background ?? WHITE)),
  ]);
  writeIntegers(object, [
    ...(lineEnd ? grid.convert(lineEnd) : center),
    Math.round(height * grid.scales[1]),
  ]);
  object.writeUint8(tools.getIndex('font', String(fontName)));
  writeIntegers(object, bounds);
  object.writeUint8(tools.getIndex('pen', clauses.line));
  return {type: OBJECT_TYPE.text, bounds};
}
