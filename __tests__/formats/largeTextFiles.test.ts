import {BYTES_PER_MEGABYTE} from '../../src/model/limits';
import {readLayer, readLayers} from './readLayers';

/** Makes the reader split the document before the next record. */
const PADDING = `<!-- <Placemark> ${' '.repeat(BYTES_PER_MEGABYTE)} -->`;

function createPlacemark(name: string, data: Record<string, string>): string {
  const values = Object.entries(data).map(
    ([field, value]) => `<SimpleData name="${field}">${value}</SimpleData>`,
  );
  return `<Placemark id="a>b"><name>${name}</name><styleUrl>#pair</styleUrl>
    <ExtendedData><SchemaData>${values.join('')}</SchemaData></ExtendedData>
    <gx:Track><gx:coord>37 55 0</gx:coord></gx:Track></Placemark>`;
}

describe('a KML that is read in parts', () => {
  const text = `<kml xmlns:gx="http://www.google.com/kml/ext/2.2"><Document>
    <Schema><SimpleField name="code" type="string"/><SimpleField name="lit" type="bool"/></Schema>
    <StyleMap id="pair"><Pair><styleUrl>#red</styleUrl></Pair></StyleMap>
    <Folder><name>Roads</name>
      ${createPlacemark('first', {code: '1', lit: '1', lanes: '2', ref: '7'})}${PADDING}
      ${createPlacemark('second', {code: '2', lit: '1', lanes: '4', ref: 'M7'})}
    </Folder>${PADDING}${createPlacemark('third', {})}
    <Style id="red"><LineStyle><color>ff0000ff</color></LineStyle></Style>
    </Document></kml>`;
  let layer;

  beforeAll(async () => {
    layer = await readLayer({'a.kml': text});
  });

  test('keeps the folder of each placemark', () => {
    expect(layer.rows.map(row => row.folder)).toEqual(['Roads', 'Roads', null]);
  });

  test('applies the schema to a later part', () => {
    expect(layer.rows[1]).toMatchObject({code: '2', lit: true});
  });

  test('takes field types from the values of all parts', () => {
    expect(layer.rows[0]).toMatchObject({lanes: 2, ref: '7'});
  });

  test('applies a style that a later part defines', () => {
    expect(layer.features[0].style.line.color).toBe('#ff0000');
  });

  test('is refused when it is cut off between placemarks', async () => {
    const cutText = text.slice(0, text.lastIndexOf('<Placemark id'));
    await expect(readLayer({'a.kml': cutText})).rejects.toMatchObject({code: 'fileDamaged'});
  });
});

test('a KML folder keeps a name that spans two chunks of the file', async () => {
  const name = 'n'.repeat(BYTES_PER_MEGABYTE / 2);
  const text = `<kml><Folder><name>${name}</name>${PADDING}<Placemark/></Folder></kml>`;
  expect((await readLayer({'a.kml': text})).rows[0].folder).toHaveLength(name.length);
});

test('a GPX of 45 MB has all its waypoints', async () => {
  const text = `<gpx>${`<wpt lat="55" lon="37"/>${PADDING}`.repeat(45)}</gpx>`;
  const [layer] = await readLayers({'a.gpx': text});
  expect(layer.features).toHaveLength(45);
});

test('a DXF of 65 MB has all its entities', async () => {
  const point = `0\nPOINT\n10\n1\n20\n2\n999\n${'-'.repeat(BYTES_PER_MEGABYTE)}\n`;
  const text = `0\nSECTION\n2\nENTITIES\n${point.repeat(65)}0\nENDSEC\n0\nEOF\n`;
  expect((await readLayer({'a.dxf': text}, {encoding: 'utf-8'})).features).toHaveLength(65);
});
