import {mkdtempSync, rmSync} from 'node:fs';
import os from 'node:os';
import path from 'node:path';
import {createNodeServices} from '../../dev/node/createNodeServices';
import {ENGINE_BUILD_DIRECTORY} from '../../scripts/engineBuildDirectory';
import {installEngine} from '../../src/bridge/installEngine';
import {parseSearchCoordinates} from '../../src/model/editing/parseSearchCoordinates';
import {WEB_MERCATOR, WGS84} from '../../src/model/projections/crs';
import type {Geocoder} from '../../src/services/geocoder';
import {createGazetteer} from '../../src/storage/gazetteer/createGazetteer';

describe('the bundled gazetteer', () => {
  const dataDirectory = mkdtempSync(path.join(os.tmpdir(), 'mensula-gazetteer-'));
  let geocoder: Geocoder;

  beforeAll(async () => {
    const services = createNodeServices(dataDirectory, {engineDirectory: ENGINE_BUILD_DIRECTORY});
    await installEngine(services.files);
    geocoder = createGazetteer(services);
  });

  afterAll(() => rmSync(dataDirectory, {recursive: true}));

  test.each([
    ['моск', 'Москва'],
    ['МОСКВА', 'Москва'],
    ['mosc', 'Moscow'],
    ['орел', 'Орёл'],
    ['казан', 'Казань'],
    ['санкт пет', 'Санкт-Петербург'],
    ['sao paulo', 'São Paulo'],
  ])('%s finds %s first', async (text, expectedName) => {
    expect((await geocoder.search(text))[0].name).toBe(expectedName);
  });

  test('gives the position of a place', async () => {
    const [moscow] = await geocoder.search('Moscow');
    expect([moscow.lon, moscow.lat]).toEqual([expect.closeTo(37.62, 1), expect.closeTo(55.75, 1)]);
  });

  test('lists larger places first', async () => {
    const names = (await geocoder.search('нижний')).map(place => place.name);
    expect(names.slice(0, 2)).toEqual(['Нижний Новгород', 'Нижний Тагил']);
  });

  test.each(['', 'щщщ', '%', "' OR 1=1 --"])('finds nothing for "%s"', async text => {
    expect(await geocoder.search(text)).toEqual([]);
  });
});

describe('parseSearchCoordinates', () => {
  test('reads degrees first, latitude before longitude', () => {
    expect(parseSearchCoordinates('55.75, 37.6', WEB_MERCATOR)[0]).toEqual({
      position: [37.6, 55.75],
      crs: WGS84,
    });
  });

  test('reads degrees, minutes and seconds', () => {
    expect(parseSearchCoordinates('55°45′00″N 37°30′00″E', WEB_MERCATOR)).toEqual([
      {position: [37.5, 55.75], crs: WGS84},
    ]);
  });

  test('reads map units', () => {
    expect(parseSearchCoordinates('4187538 7509245', WEB_MERCATOR)).toEqual([
      {position: [4187538, 7509245], crs: WEB_MERCATOR},
    ]);
  });
});
