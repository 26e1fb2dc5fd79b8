import type {Position} from '../../../model/geometry';
import {toRadians} from '../common/curves';
import {GROUP, type DxfEntity} from './DxfEntity';
import {getObjectTransform} from './dxfTransform';

/** Text as three points, so that any transformation also rotates and scales it. */
export interface TextFrame {
  text: string;
  /** The anchor, a point along the baseline, and a point one text height above the anchor. */
  points: Position[];
}

const SPECIAL_CHARACTERS: Record<string, string> = {
  d: '°',
  p: '±',
  c: '⌀',
  '%': '%',
  u: '',
  o: '',
  k: '',
};
const MTEXT_CODE_PATTERN =
  /\\([\\{}])|\\([PX~])|\\S([^;]{0,100});|\\[ACcFfHpQTW][^;]{0,200};|\\[LlOoKkN]|[{}]/g;

/** Resolves the escapes of names and single-line text. */
export function decodeDxfText(text: string): string {
  return text
    .replace(/\\U\+([\da-f]{4})/gi, (_, code: string) => String.fromCharCode(parseInt(code, 16)))
    .replace(/%%([dpc%uok])/gi, (_, code: string) => SPECIAL_CHARACTERS[code.toLowerCase()])
    .replace(/\^([IJ ])/g, (_, code: string) => ({I: '\t', J: '\n'}[code] ?? '^'));
}

/** Removes the formatting codes of an `MTEXT`. */
export function decodeFormattedText(text: string): string {
  return decodeDxfText(text).replace(
    MTEXT_CODE_PATTERN,
    (_, literal?: string, spacing?: string, stack?: string) => {
      if (spacing) {
        return spacing === '~' ? ' ' : '\n';
      }
      return literal ?? stack?.replace(/[#^]/, '/') ?? '';
    },
  );
}

export function createTextFrame(
  text: string,
  [x, y, z]: Position,
  radians: number,
  height: number,
): TextFrame {
  const [cosine, sine] = [Math.cos(radians), Math.sin(radians)];
  return {
    text,
    points: [
      [x, y, z],
      [x + cosine, y + sine, z],
      [x - height * sine, y + height * cosine, z],
    ],
  };
}

export function readTextFrame(entity: DxfEntity): TextFrame {
  const height = entity.getNumber(GROUP.size, 1);
  const angle = toRadians(entity.getNumber(GROUP.angle));
  if (entity.type === 'MTEXT') {
    const pieces = entity.groups.filter(
      ({code}) => code === GROUP.textPrefix || code === GROUP.text,
    );
    const [directionX, directionY] = entity.getPoint(GROUP.secondPoint);
    const radians = entity.hasGroup(GROUP.secondPoint) ? Math.atan2(directionY, directionX) : angle;
    return createTextFrame(
      decodeFormattedText(pieces.map(({value}) => value).join('')),
      entity.getPoint(),
      radians,
      height,
    );
  }
  const text = decodeDxfText(entity.getText(entity.type === 'ATTDEF' ? GROUP.name : GROUP.text));
  const frame = createTextFrame(text, entity.getPoint(), angle, height);
  return {text, points: frame.points.map(getObjectTransform(entity))};
}
