import type {Bounds, Geometry} from '../../../model/geometry';
import {
  assemblePolygons,
  createCollection,
  createLineGeometry,
  createPointGeometry,
  createPolygonGeometry,
} from '../common/rings';
import {
  createArc,
  createBox,
  createEllipse,
  createRectangle,
  getTextAnchor,
  type MapInfoObject,
} from '../mapinfo/shapes';
import {formatClause, parseClauseArguments, type StyleClauses} from '../mapinfo/styleClauses';
import type {MifTokens} from './MifTokens';

const STYLE_KEYWORDS = {pen: 'Pen', brush: 'Brush', symbol: 'Symbol', font: 'Font'} as const;

/** What follows the coordinates of an object. */
interface TrailingClauses {
  clauses: StyleClauses;
  angle: number;
  textClauses: string[];
}

export function readMifObject(tokens: MifTokens): MapInfoObject {
  if (tokens.acceptKeyword('text')) {
    return readText(tokens);
  }
  if (!tokens.acceptKeyword('collection')) {
    return readShape(tokens);
  }
  const parts = tokens.readList(() => readShape(tokens));
  return {
    geometry: createCollection(parts.map(part => part.geometry)),
    clauses: parts.reduce((clauses, part) => ({...part.clauses, ...clauses}), {}),
  };
}

function readBox(tokens: MifTokens): Bounds {
  return createBox(tokens.readPosition(), tokens.readPosition());
}

function readShape(tokens: MifTokens): MapInfoObject {
  return {geometry: readGeometry(tokens), clauses: readTrailingClauses(tokens).clauses};
}

function readGeometry(tokens: MifTokens): Geometry | null {
  const readPaths = () => tokens.readList(() => tokens.readPath()).filter(path => path.length > 0);
  const keyword = tokens.readToken();
  switch (keyword.toLowerCase()) {
    case 'none':
      return null;
    case 'point':
      return {type: 'Point', coordinates: tokens.readPosition()};
    case 'multipoint':
      return createPointGeometry(tokens.readPath());
    case 'line':
      return createLineGeometry([[tokens.readPosition(), tokens.readPosition()]]);
    case 'pline':
      return createLineGeometry(
        tokens.acceptKeyword('multiple') ? readPaths() : [tokens.readPath()],
      );
    case 'region':
      return createPolygonGeometry(assemblePolygons(readPaths()));
    case 'rect':
      return createRectangle(readBox(tokens));
    case 'roundrect':
      return createRectangle(readBox(tokens), Array<number>(2).fill(tokens.readNumber()));
    case 'ellipse':
      return createEllipse(readBox(tokens));
    case 'arc':
      return createArc(readBox(tokens), tokens.readNumber(), tokens.readNumber());
    default:
      throw tokens.createError('an object type', keyword);
  }
}

function readText(tokens: MifTokens): MapInfoObject {
  const text = tokens.readString();
  const box = readBox(tokens);
  const {clauses, angle, textClauses} = readTrailingClauses(tokens);
  const [width, height] = [box[2] - box[0], box[3] - box[1]];
  return {
    geometry: {type: 'Point', coordinates: getTextAnchor(box, height, angle)},
    clauses,
    textObject: {
      text,
      angle,
      height,
      width,
      ...(textClauses.length > 0 && {mapInfoClauses: textClauses.join('\n')}),
    },
  };
}

function readTrailingClauses(tokens: MifTokens): TrailingClauses {
  const result: TrailingClauses = {clauses: {}, angle: 0, textClauses: []};
  for (;;) {
    const keyword = tokens.peekToken().toLowerCase();
    if (keyword === 'pen' || keyword === 'brush' || keyword === 'symbol' || keyword === 'font') {
      tokens.readToken();
      result.clauses[keyword] = formatClause(
        STYLE_KEYWORDS[keyword],
        parseClauseArguments(tokens.readArguments()),
      );
    } else if (tokens.acceptKeyword('angle')) {
      result.angle = tokens.readNumber();
    } else if (tokens.acceptKeyword('spacing')) {
      result.textClauses.push(`Spacing ${tokens.readNumber().toFixed(1)}`);
    } else if (tokens.acceptKeyword('justify')) {
      result.textClauses.push(`Justify ${readCapitalizedWord(tokens)}`);
    } else if (tokens.acceptKeyword('label')) {
      tokens.acceptKeyword('line');
      result.textClauses.push(
        `Label Line ${readCapitalizedWord(tokens)} ${tokens.readPosition().join(' ')}`,
      );
    } else if (tokens.acceptKeyword('center')) {
      tokens.readPosition();
    } else if (!tokens.acceptKeyword('smooth')) {
      return result;
    }
  }
}

function readCapitalizedWord(tokens: MifTokens): string {
  const word = tokens.readToken();
  return word[0].toUpperCase() + word.slice(1).toLowerCase();
}
