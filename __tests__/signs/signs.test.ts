import {compileBundledCatalogs} from '../../scripts/build/symbols';
import {createMemorySource} from '../../src/engine/io/ByteSource';
import {compileSign} from '../../src/engine/signs/compileSign';

function compileSvg(content, attributes = 'viewBox="0 0 10 10"') {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" ${attributes}>${content}</svg>`;
  return compileSign(createMemorySource('Колодец.svg', Buffer.from(svg)), 'user');
}

describe('the bundled catalogs', () => {
  const signs = compileBundledCatalogs().flatMap(catalog => catalog.signs);
  const findSign = code => signs.find(sign => sign.code === code);

  test('hold at least 300 signs', () => {
    expect(signs.length).toBeGreaterThanOrEqual(300);
  });

  test('hold no sign twice', () => {
    const drawings = signs.map(({code, graphic, style}) =>
      JSON.stringify([graphic, style]).replaceAll(code, ''),
    );

    expect(new Set(drawings).size).toBe(signs.length);
  });

  test('name every sign in Russian', () => {
    expect(signs.filter(sign => !/[а-я]/i.test(sign.name.ru))).toEqual([]);
  });

  test('anchor a tree at the corner of its foot', () => {
    expect(findSign('topographic/lone-conifer').graphic.anchor).toEqual([12, 22]);
  });

  test('give a paved road its casing', () => {
    expect(findSign('topographic/paved-road').style.line).toMatchObject({
      width: 2.6,
      casing: {width: 0.7},
      marker: null,
    });
  });
});

test('a file without titles is named after itself', () => {
  expect(compileSvg('<path d="M0 0H5V5z"/>')).toMatchObject({
    code: 'user/Колодец',
    name: {en: 'Колодец', ru: 'Колодец'},
  });
});

test('transforms and the viewBox origin are applied to paths and stroke widths', () => {
  const {graphic} = compileSvg(
    '<g transform="scale(2)" stroke="red"><line x1="5" y1="5" x2="6" y2="5"/></g>',
    'viewBox="10 10 8 8"',
  );

  expect(graphic.shapes).toMatchObject([{path: 'M0 0L2 0', stroke: '#ff0000', strokeWidth: 2}]);
});

test('a class rule colours a shape', () => {
  const {graphic} = compileSvg(
    '<style>.a,.b{fill:rgb(0,128,255);}</style><circle class="b" r="2"/>',
  );

  expect(graphic.shapes[0].fill).toBe('#0080ff');
});

test('a script in a file does not reach the sign', () => {
  const sign = compileSvg('<script>alert(1)</script><path onclick="alert(2)" d="M0 0H5V5z"/>');

  expect(JSON.stringify(sign)).not.toContain('alert');
});

test.each([
  ['text', '<text>A</text>'],
  ['a gradient', '<rect width="5" height="5" fill="url(#g)"/>'],
  ['a coordinate that is not finite', '<path d="M0 0L1e999 5"/>'],
  ['a stroke width that is not finite', '<path d="M0 0H5" stroke="red" stroke-width="1e999"/>'],
  ['markup in path data', '<path d="M0 0&quot;/&gt;"/>'],
])('a file with %s is refused by name', (_name, content) => {
  expect(() => compileSvg(content)).toThrow(
    expect.objectContaining({
      code: 'signUnsupported',
      parameters: expect.objectContaining({fileName: 'Колодец.svg'}),
    }),
  );
});
