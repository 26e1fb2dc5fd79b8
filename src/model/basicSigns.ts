import {SIGN_COLOR, SIGN_OUTLINE_COLOR} from './symbols';
import type {Sign, SignCatalog, SignGraphic, SignShape} from './symbols';

const MARKER_BOX = 12;
const HATCH_TILE = 8;

function createFigure(path: string): SignShape {
  return {path, fill: SIGN_COLOR, stroke: SIGN_OUTLINE_COLOR, strokeWidth: 1.2};
}

function createStrokes(path: string, strokeWidth: number): SignShape {
  return {path, fill: null, stroke: SIGN_COLOR, strokeWidth};
}

function createMarker(shape: SignShape, anchorY = MARKER_BOX / 2): SignGraphic {
  return {
    width: MARKER_BOX,
    height: MARKER_BOX,
    anchor: [MARKER_BOX / 2, anchorY],
    shapes: [shape],
  };
}

function createPointSign(id: string, en: string, ru: string, graphic: SignGraphic): Sign {
  return {code: `basic/${id}`, kind: 'point', name: {en, ru}, graphic};
}

function createFigureSign(id: string, en: string, ru: string, path: string): Sign {
  return createPointSign(id, en, ru, createMarker(createFigure(path)));
}

function createStrokeSign(id: string, en: string, ru: string, path: string): Sign {
  return createPointSign(id, en, ru, createMarker(createStrokes(path, 1.6)));
}

function createHatchSign(id: string, en: string, ru: string, path: string, width = 0.8): Sign {
  const shapes = [createStrokes(path, width)];
  const graphic: SignGraphic = {width: HATCH_TILE, height: HATCH_TILE, anchor: [0, 0], shapes};
  return {code: `basic/${id}`, kind: 'area', name: {en, ru}, graphic};
}

export const CIRCLE_SIGN_CODE = 'basic/circle';
export const CIRCLE_GRAPHIC = createMarker(createFigure('M0 6a6 6 0 1 0 12 0a6 6 0 1 0-12 0z'));

const RISING_LINES = 'M-1 1l2-2M-1 9l10-10M7 9l2-2';
const FALLING_LINES = 'M-1 7l2 2M-1-1l10 10M7-1l2 2';
const STAR = 'M6 0l1.6 3.9 4.1.3-3.1 2.7.9 4L6 8.7l-3.5 2.2.9-4L.3 4.2l4.1-.3z';
const PIN = 'M6 12C4 9 2 6.8 2 4a4 4 0 0 1 8 0c0 2.8-2 5-4 8z';

/** Figures and hatches that default styles and MapInfo styles use without loading a catalog. */
export const BASIC_SIGN_CATALOG: SignCatalog = {
  id: 'basic',
  name: {en: 'Basic', ru: 'Основные'},
  bundled: true,
  signs: [
    createPointSign('circle', 'Circle', 'Круг', CIRCLE_GRAPHIC),
    createFigureSign('square', 'Square', 'Квадрат', 'M1 1h10v10H1z'),
    createFigureSign('diamond', 'Diamond', 'Ромб', 'M6 0l6 6-6 6-6-6z'),
    createFigureSign('triangle', 'Triangle', 'Треугольник', 'M6 0l5.6 9.6H.4z'),
    createFigureSign(
      'triangle-down',
      'Inverted triangle',
      'Треугольник вниз',
      'M6 12L.4 2.4h11.2z',
    ),
    createFigureSign('star', 'Star', 'Звезда', STAR),
    createPointSign('pin', 'Pin', 'Булавка', createMarker(createFigure(PIN), MARKER_BOX)),
    createStrokeSign('cross', 'Cross', 'Крест', 'M6 1v10M1 6h10'),
    createStrokeSign('diagonal-cross', 'Diagonal cross', 'Косой крест', 'M2 2l8 8M10 2l-8 8'),
    createStrokeSign('asterisk', 'Asterisk', 'Звёздочка', 'M6 1v10M1.7 3.5l8.6 5M10.3 3.5l-8.6 5'),
    createStrokeSign('arrow', 'Arrowhead', 'Стрелка', 'M3 2l5 4-5 4'),
    createStrokeSign('tick', 'Tick', 'Штрих', 'M6 1v10'),
    createHatchSign('hatch-horizontal', 'Horizontal hatch', 'Горизонтальная штриховка', 'M0 4h8'),
    createHatchSign('hatch-vertical', 'Vertical hatch', 'Вертикальная штриховка', 'M4 0v8'),
    createHatchSign('hatch-rising', 'Rising hatch', 'Штриховка с наклоном вправо', RISING_LINES),
    createHatchSign('hatch-falling', 'Falling hatch', 'Штриховка с наклоном влево', FALLING_LINES),
    createHatchSign('hatch-grid', 'Grid', 'Сетка', 'M0 4h8M4 0v8'),
    createHatchSign('hatch-cross', 'Diagonal grid', 'Косая сетка', RISING_LINES + FALLING_LINES),
    createHatchSign('hatch-dots', 'Dots', 'Точки', 'M2 2h.01M6 6h.01', 1.4),
  ],
};
