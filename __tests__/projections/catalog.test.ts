import {getCatalog} from '../../src/engine/projections/catalog';
import {searchCatalog} from '../../src/engine/projections/catalogSearch';
import {parseProjString} from '../../src/engine/projections/projString';
import {getAreaCenter} from '../../src/model/projections/areaOfUse';
import {WGS84} from '../../src/model/projections/crs';
import {parseFileLine} from '../../src/model/projections/projectionsFile';
import {createTransformer} from '../../src/model/projections/transform';
import {assets, resolveCode} from './fixtures';

const catalog = getCatalog(assets);
const entries = catalog.lines.map(parseFileLine).filter(line => line.type === 'projection');
const searchCodes = text => searchCatalog(catalog, {text, category: null}).map(entry => entry.epsg);

test('the bundled file has at least 3,000 projections', () => {
  expect(entries.length).toBeGreaterThanOrEqual(3000);
});

test('every bundled projection round-trips the center of its area', () => {
  const failures = entries.filter(({definition, attributes}) => {
    const {method} = parseProjString(definition).definition;
    const crs = {
      id: definition,
      proj4: definition,
      kind: method === 'longlat' ? 'geographic' : 'projected',
    };
    const [longitude, latitude] = getAreaCenter(attributes.area.split(',').map(Number));
    const projected = createTransformer(WGS84, crs).transformPoint(longitude, latitude);
    const [x, y] = createTransformer(crs, WGS84).transformPoint(...projected);
    return !(Math.hypot(((x - longitude + 540) % 360) - 180, y - latitude) < 1e-6);
  });

  expect(failures.map(entry => entry.name)).toEqual([]);
});

test.each([
  ['СК-42', 28400],
  ['СК-95', 20000],
  ['ГСК-2011', 20900],
])('%s has zones 4 to 32 with Russian names', (prefix, baseCode) => {
  for (let zone = 4; zone <= 32; zone++) {
    expect(resolveCode(baseCode + zone).nameRu).toMatch(new RegExp(`^${prefix}.*зона ${zone}$`));
  }
});

test.each([
  ['28407', 28407],
  ['EPSG:32637', 32637],
  ['utm37n', 32637],
  ['ск-42 зона 7', 28407],
  ['web mercator', 3857],
])('a search for %s finds EPSG:%i first', (text, code) => {
  expect(searchCodes(text)[0]).toBe(code);
});
