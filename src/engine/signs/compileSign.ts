/** Compiles an SVG file to a sign. docs/signs.md describes the conventions that it reads. */
import {createSolidStroke} from '../../model/defaultStyle';
import {AppError, getErrorMessage} from '../../model/errors/AppError';
import {MAX_SIGN_FILE_BYTES} from '../../model/limits';
import type {StrokeStyle, Style} from '../../model/style';
import {SIGN_COLOR, type Sign, type SignGraphic, type SignKind} from '../../model/symbols';
import {assertDocumentSize} from '../formats/common/errors';
import {getChildElements, readXmlFile, type XmlElement} from '../formats/common/xml';
import type {ByteSource} from '../io/ByteSource';
import {getNumberAttribute, parseNumberList} from './svgPathData';
import {parsePaint, readSvgShapes, type SvgShape} from './svgShapes';

const DEFAULT_COLOR = '#000000';
const DEFAULT_POINT_SIZE = 20;
/** Drawing programs write the page size, which says nothing about the size on a map. */
const MAX_POINT_SIZE = 48;
/** Shapes of these classes describe the style and are not part of the graphic. */
const STYLE_CLASSES = ['line', 'casing', 'area'];

interface Drawing {
  code: string;
  color: string;
  shapes: SvgShape[];
  graphic: SignGraphic | null;
}

function resolvePaint(paint: string | null, {color}: Drawing): string | null {
  return paint === SIGN_COLOR ? color : paint;
}

function readStroke(className: string, drawing: Drawing): StrokeStyle {
  const shape = drawing.shapes.find(candidate => candidate.className === className);
  const color = resolvePaint(shape?.stroke ?? null, drawing);
  const dash = parseNumberList(shape?.dashArray ?? null);
  const stroke = createSolidStroke(color ?? drawing.color, shape && color ? shape.strokeWidth : 0);
  return {...stroke, dash: dash.length > 0 ? dash : null};
}

function createLineStyle(drawing: Drawing): Partial<Style> {
  const {code, graphic} = drawing;
  const line = readStroke('line', drawing);
  const casing = readStroke('casing', drawing);
  const casingWidth = Number(((casing.width - line.width) / 2).toFixed(2));
  return {
    line: {
      ...line,
      casing: casingWidth > 0 ? {color: casing.color, width: casingWidth} : null,
      marker: graphic && {
        code,
        size: Math.max(graphic.width, graphic.height),
        interval: graphic.width,
      },
    },
  };
}

function createAreaStyle(drawing: Drawing): Partial<Style> {
  const background = drawing.shapes.find(shape => shape.className === 'area')?.fill ?? null;
  const pattern = drawing.graphic && drawing.code;
  return {
    fill: {
      color: resolvePaint(background, drawing),
      opacity: 1,
      pattern,
      patternColor: drawing.color,
    },
    outline: readStroke('area', drawing),
  };
}

function createPointStyle({code, color}: Drawing, root: XmlElement): Partial<Style> {
  const givenSize = Math.max(getNumberAttribute(root, 'width'), getNumberAttribute(root, 'height'));
  const size = givenSize > 0 && givenSize <= MAX_POINT_SIZE ? givenSize : DEFAULT_POINT_SIZE;
  return {symbol: {code, size, color, outlineColor: null, rotation: 0}};
}

const STYLE_FACTORIES = {point: createPointStyle, line: createLineStyle, area: createAreaStyle};

function readViewBox(root: XmlElement): number[] {
  const viewBox = root.hasAttribute('viewBox')
    ? parseNumberList(root.getAttribute('viewBox'))
    : [0, 0, getNumberAttribute(root, 'width'), getNumberAttribute(root, 'height')];
  if (!(viewBox[2] > 0 && viewBox[3] > 0)) {
    throw new Error('no viewBox');
  }
  return viewBox;
}

/** Native drawing code throws on such a number, and JSON would store it as null. */
function assertFiniteNumbers(sign: Sign): void {
  JSON.stringify(sign, (property, value) => {
    if (typeof value === 'number' && !Number.isFinite(value)) {
      throw new Error(`a number is not finite: property=${property}`);
    }
    return value;
  });
}

function readSign(root: XmlElement, code: string, defaultName: string): Sign {
  const [left, top, width, height] = readViewBox(root);
  const [anchorX = left + width / 2, anchorY = top + height / 2] = parseNumberList(
    root.getAttribute('data-anchor'),
  );
  const shapes = readSvgShapes(root, `translate(${-left} ${-top})`);
  if (shapes.length === 0) {
    throw new Error('no shapes');
  }
  const declaredKind = root.getAttribute('data-kind');
  const kind: SignKind =
    declaredKind === 'line' || declaredKind === 'area' ? declaredKind : 'point';
  const graphicShapes = shapes
    .filter(({className}) => kind === 'point' || !STYLE_CLASSES.includes(className ?? ''))
    .map(({path, fill, fillRule, stroke, strokeWidth}) => ({
      path,
      fill,
      fillRule,
      stroke,
      strokeWidth,
    }));
  const graphic: SignGraphic | null =
    graphicShapes.length > 0
      ? {width, height, anchor: [anchorX - left, anchorY - top], shapes: graphicShapes}
      : null;
  const color = parsePaint(root.getAttribute('color') ?? undefined) ?? DEFAULT_COLOR;
  const getTitle = (language: string) =>
    getChildElements(root, 'title').find(title => title.getAttribute('xml:lang') === language)
      ?.textContent || defaultName;
  const style = STYLE_FACTORIES[kind]({code, color, shapes, graphic}, root);
  const sign = {code, kind, name: {en: getTitle('en'), ru: getTitle('ru')}, graphic, style};
  assertFiniteNumbers(sign);
  return sign;
}

/** The sign's code is `<catalogId>/<file name without extension>`. */
export function compileSign(file: ByteSource, catalogId: string): Sign {
  assertDocumentSize(file, MAX_SIGN_FILE_BYTES);
  const name = file.name.replace(/\.svg$/i, '');
  const root = readXmlFile(file).documentElement as XmlElement;
  try {
    return readSign(root, `${catalogId}/${name}`, name.slice(name.lastIndexOf('/') + 1));
  } catch (error) {
    const detail = getErrorMessage(error);
    throw new AppError(
      'signUnsupported',
      `cannot use SVG as a sign: file=${file.name}, ${detail}`,
      {
        fileName: file.name,
        detail,
      },
    );
  }
}
