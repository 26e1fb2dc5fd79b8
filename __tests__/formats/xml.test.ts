import {readFixture, readLayer, readLayers} from './readLayers';

describe('KML', () => {
  const readPlaces = () => readLayer(readFixture('kml'));

  test('extended data and the folder become typed fields', async () => {
    expect((await readPlaces()).rows[0]).toEqual({
      name: 'А-101',
      description: '<b>Шоссе</b>',
      lanes: 4,
      code: '007',
      folder: 'Дороги',
    });
  });

  test('coordinates may have spaces after their commas', async () => {
    expect((await readPlaces()).features[0].geometry).toEqual({
      type: 'LineString',
      coordinates: [
        [37.5, 55.5],
        [37.6, 55.6],
      ],
    });
  });

  test('a shared line style is the style of the feature', async () => {
    expect((await readPlaces()).features[0].style?.line).toMatchObject({
      color: '#ff0000',
      width: 3,
    });
  });

  test('a MultiGeometry of polygons is a MultiPolygon', async () => {
    expect((await readPlaces()).features[1].geometry?.type).toBe('MultiPolygon');
  });

  test('the prolog declares the encoding', async () => {
    const text =
      '<?xml version="1.0" encoding="windows-1251"?><kml><Placemark><name>\xdf</name></Placemark></kml>';
    expect((await readLayer({'a.kml': Buffer.from(text, 'latin1')})).rows).toEqual([{name: 'Я'}]);
  });

  test('deep nesting is refused', async () => {
    await expect(readLayer({'a.kml': '<Folder>'.repeat(100_000)})).rejects.toMatchObject({
      code: 'nestingTooDeep',
    });
  });

  test('a file that is cut after a whole placemark is refused', async () => {
    await expect(readLayer({'a.kml': '<kml><Placemark></Placemark>'})).rejects.toMatchObject({
      parameters: {fileName: 'a.kml'},
    });
  });
});

describe('GPX', () => {
  const readWalk = () => readLayers(readFixture('gpx'));

  test('each kind of object that is present is a layer', async () => {
    expect((await readWalk()).map(layer => layer.name)).toEqual(['walk_waypoints', 'walk_tracks']);
  });

  test('a waypoint has its elevation as a number and its name as text', async () => {
    expect((await readWalk())[0].rows).toEqual([
      {ele: 151.5, time: '2024-01-31T10:00:00Z', name: '1'},
    ]);
  });

  test('a track point without elevation takes the one before it', async () => {
    expect((await readWalk())[1].features[0].geometry).toEqual({
      type: 'MultiLineString',
      coordinates: [
        [
          [37.5, 55.5, 150],
          [37.6, 55.6, 150],
        ],
        [
          [37.7, 55.7, 160],
          [37.8, 55.8, 170],
        ],
      ],
    });
  });
});
