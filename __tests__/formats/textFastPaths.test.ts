/** Each fast path of the text readers gives what the general code does. */
import {kml} from '@tmcw/togeojson';
import {detect} from 'jschardet';

import {detectEncoding, findEncoding} from '../../src/engine/formats/common/encoding';
import {parsePlainDecimal} from '../../src/engine/formats/common/plainDecimal';
import {readLines} from '../../src/engine/formats/common/textLines';
import {parseXml} from '../../src/engine/formats/common/xml';
import {parseLenientXml, parseWellFormedXml} from '../../src/engine/formats/common/xmlTree';
import {toDocument} from '../../src/engine/formats/kml/KmlDefinitions';
import {readPlacemarkPaths} from '../../src/engine/formats/kml/kmlPaths';
import {createMemorySource} from '../../src/engine/io/ByteSource';
import {readLayer} from './readLayers';

describe('parsePlainDecimal', () => {
  const parseText = (text: string) => parsePlainDecimal(`9${text}9`, 1, text.length + 1);

  test.each(['0', '-0', '  70', '.5', '5.', '-0.000001', '9007199254740991', '0.9007199254740991'])(
    'equals Number for "%s"',
    text => expect(parseText(text)).toBe(Number(text)),
  );

  test('equals Number for 15 significant digits at every magnitude', () => {
    const texts = Array.from({length: 20_000}, (_, index) =>
      (Math.sin(index) * 10 ** (index % 15)).toFixed(15 - (index % 15)),
    );
    expect(texts.filter(text => parseText(text) !== Number(text))).toEqual([]);
  });

  test.each([
    '',
    ' ',
    '-',
    '.',
    '1.2.3',
    '1e3',
    '1,5',
    '1 ',
    '9007199254740993',
    `0.${'0'.repeat(22)}1`,
  ])('leaves "%s" to the caller', text => expect(parseText(text)).toBeNull());
});

test.each([
  ['UTF-8', Buffer.from('Берёзовая улица')],
  ['UTF-8 of one accent', Buffer.from('café')],
  ['UTF-8 that is cut within a letter', Buffer.from('Берёзовая').subarray(0, -1)],
  ['CP1251', Buffer.from('c1e5f0b8e7eee2e0ff20f3ebe8f6e0', 'hex')],
  ['CP1252 that ends like the start of a UTF-8 letter', Buffer.from('café', 'latin1')],
])('detectEncoding equals jschardet for %s', (_name, bytes) => {
  const detectEncodings = ['utf-8', 'windows-1251', 'IBM866', 'windows-1252'];
  const {encoding} = detect(new Uint8Array(bytes), {detectEncodings});
  expect(detectEncoding([bytes])).toBe(findEncoding(encoding!));
});

test('lines that span chunks equal those of String.split', () => {
  const text = `a\n${'b'.repeat(600_000)}\n\n${'line\n'.repeat(60_000)}`;
  const source = createMemorySource('a.txt', new TextEncoder().encode(text));
  expect([...readLines(source, 'utf-8')].join('|')).toBe(text.split('\n').join('|'));
});

test('a MIF with a position on each line equals one with all on one line', async () => {
  const positions = ['1.5 -2', '  3 4.25', '5e1 6', '7 8 9 10', '0.12345678901234567 1'];
  const readGeometry = async (separator: string) => {
    const header = 'Version 300\nTransform 2, 3, 10, 20\nColumns 0\nData\n';
    const text = `${header}Pline 6${separator}${positions.join(separator)}\n`;
    return (await readLayer({'a.mif': text})).features[0].geometry;
  };
  expect(await readGeometry('\n')).toEqual(await readGeometry(', '));
});

describe('the XML tree', () => {
  const text = `<kml xmlns:gx="urn:gx"><Style id="s"><LineStyle><width>2</width></LineStyle></Style>
    <Placemark><name>a &amp; &nbsp; &#1071;\r\nb</name><description><![CDATA[<b>]]></description>
    <styleUrl>#s</styleUrl><TimeSpan><begin>2024</begin></TimeSpan>
    <ExtendedData><Data name="x\ty"><value>1</value></Data></ExtendedData>
    <gx:Track><gx:coord>37 55 0</gx:coord><gx:coord>38 56 0</gx:coord></gx:Track></Placemark></kml>`;

  test('is the same from both parsers', () => {
    expect(parseWellFormedXml(text)).toEqual(parseLenientXml(text, 'a.kml'));
  });

  test('gives togeojson the same features as a DOM', () => {
    expect(kml(toDocument(parseWellFormedXml(text)!))).toEqual(kml(parseXml(text, 'a.kml')));
  });

  test('is read by the lenient parser when it has a bare ampersand', async () => {
    const layer = await readLayer({
      'a.kml': '<kml><Placemark><name>a & b</name></Placemark></kml>',
    });
    expect(layer.rows).toEqual([{name: 'a & b'}]);
  });
});

describe('readPlacemarkPaths', () => {
  const createPath = (name: string, coordinates: string) =>
    `<${name}><coordinates>${coordinates}</coordinates></${name}>`;
  const createPolygon = (...rings: string[]) =>
    `<Polygon>${rings.map(ring => createPath('LinearRing', ring)).join('')}</Polygon>`;
  const line = createPath('LineString', '\n 1,2,3,4\t5.5,6e1 7 x,8,9 0.12345678901234567,1 ');
  const readPaths = (text: string) =>
    readPlacemarkPaths(parseWellFormedXml(text)!.getElementsByTagName('Placemark')[0]);

  test.each([
    ['a line with bad tuples', line],
    ['a line of one position', createPath('LineString', '1,2')],
    ['a ring by itself', createPath('LinearRing', '0,0 1,0 1,1')],
    ['an open ring and a short hole', createPolygon('0,0 4,0 4,4', '1,1 2,2')],
    ['a ring that ends at another altitude', createPolygon('0,0,1 4,0,1 4,4,1 0,0,2')],
    [
      'nested parts',
      `<MultiGeometry>${line}<MultiGeometry>${line}</MultiGeometry></MultiGeometry>`,
    ],
  ])('equals togeojson for %s', (_name, geometry) => {
    const text = `<kml><Placemark>${geometry}</Placemark></kml>`;
    expect(readPaths(text)).toEqual(kml(parseXml(text, 'a.kml')).features[0].geometry);
  });

  test('leaves a placemark with a point to togeojson', () => {
    const parts = line + createPath('Point', '1,2');
    expect(readPaths(`<Placemark><MultiGeometry>${parts}</MultiGeometry></Placemark>`)).toBeNull();
  });
});

test('a placemark within the placemark of a line keeps its geometry', async () => {
  const layer = await readLayer({
    'a.kml': `<kml><Placemark><LineString><coordinates>1,1 2,2</coordinates></LineString>
      <Placemark><Point><coordinates>3,4</coordinates></Point></Placemark></Placemark></kml>`,
  });
  expect(layer.features[1].geometry).toEqual({type: 'Point', coordinates: [3, 4]});
});
