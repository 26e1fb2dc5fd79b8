import {
  formatCoordinate,
  formatCoordinates,
  parseCoordinate,
  parseCoordinates,
} from '../../src/model/projections/coordinateText';
import {WEB_MERCATOR, WGS84} from '../../src/model/projections/crs';

test('map units are labeled and given to the centimeter', () => {
  expect(
    formatCoordinates([413309.674, -6181917.776], WEB_MERCATOR, 'dd').replace(/\s/g, ' '),
  ).toBe('E 413 309.67  N -6 181 917.78');
});

test('seconds that round to 60 carry into the minutes', () => {
  expect(formatCoordinate(-37.99999999, 'x', WGS84, 'dms')).toBe('38°00′00.000″ W');
});

test.each([
  ['55.752, 37.6175', [37.6175, 55.752]],
  ['55,752 37,6175', [37.6175, 55.752]],
  ['55.752,37.6175', [37.6175, 55.752]],
  ['37.6175 E 55.752 S', [37.6175, -55.752]],
  [`55°45'07.2"N 37°37'03"W`, [-37.6175, 55.752]],
  ['55 45 7,2 с. ш., 37 37 3 в. д.', [37.6175, 55.752]],
])('%s is a geographic position', (text, [x, y]) => {
  expect(parseCoordinates(text, WGS84)).toEqual([expect.closeTo(x, 9), expect.closeTo(y, 9)]);
});

test.each(['E 413 309.67  N 6 181 917.78', '413309,67; 6181917,78', 'N 6181917.78 E 413309.67'])(
  '%s is a projected position',
  text => {
    expect(parseCoordinates(text, WEB_MERCATOR)).toEqual([413309.67, 6181917.78]);
  },
);

test.each(['', 'north', '91', '55 61', '55.5 30', '-55 N', '55 E'])(
  '%j is not a latitude',
  text => {
    expect(parseCoordinate(text, 'y', WGS84)).toBeNull();
  },
);
