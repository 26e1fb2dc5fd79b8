import {BASIC_SIGN_CATALOG} from '../../src/model/basicSigns';
import {createDefaultStyle, createSolidStroke} from '../../src/model/defaultStyle';
import {drawSwatch, indexGraphics} from '../../src/model/legend/swatch';
import type {Style} from '../../src/model/style';
import {copyStyle, searchSigns} from '../../src/model/styleRules';

const TARGET_STYLE = createDefaultStyle(0);
const RED_STYLE: Style = {
  ...TARGET_STYLE,
  fill: {color: '#ff0000', opacity: 0.5, pattern: 'basic/hatch-grid', patternColor: '#000080'},
  outline: createSolidStroke('#800000', 3),
  symbol: {code: 'basic/star', size: 30, color: '#00ff00', outlineColor: null, rotation: 45},
};

describe('Style as…', () => {
  const polygon = {style: RED_STYLE, geometryKind: 'polygon'} as const;

  test('copies every property between equal geometry types', () => {
    const point = {style: RED_STYLE, geometryKind: 'point'} as const;
    expect(copyStyle(point, {style: TARGET_STYLE, geometryKinds: ['point']})).toEqual(RED_STYLE);
  });

  test('keeps the symbol size of the target when the geometry types differ', () => {
    const {symbol} = copyStyle(polygon, {style: TARGET_STYLE, geometryKinds: ['point']});
    expect(symbol).toMatchObject({size: TARGET_STYLE.symbol.size, code: 'basic/star'});
  });

  test('gives points the fill color of a polygon', () => {
    const {symbol} = copyStyle(polygon, {style: TARGET_STYLE, geometryKinds: ['point']});
    expect(symbol.color).toBe('#ff0000');
  });

  test('gives lines the outline of a polygon', () => {
    const {line} = copyStyle(polygon, {style: TARGET_STYLE, geometryKinds: ['line']});
    expect(line).toEqual(RED_STYLE.outline);
  });
});

test.each([
  ['ASTER', ['basic/asterisk']],
  ['звездочка', ['basic/asterisk']],
  ['крест косой', ['basic/diagonal-cross']],
  ['hatch', []],
])('the search for “%s” among point signs finds %j', (query, expectedCodes) => {
  const signs = searchSigns([BASIC_SIGN_CATALOG], 'point', query);
  expect(signs.map(sign => sign.code)).toEqual(expectedCodes);
});

test('an area swatch has its fill, then a tile for each 8 dp square, then its outline', () => {
  const paths = drawSwatch(
    {type: 'style', geometryKind: 'polygon', style: RED_STYLE},
    {width: 16, height: 8},
    indexGraphics([BASIC_SIGN_CATALOG]),
  );
  expect(paths.map(path => path.stroke ?? path.fill)).toEqual([
    '#ff0000',
    '#000080',
    '#000080',
    '#800000',
  ]);
});
