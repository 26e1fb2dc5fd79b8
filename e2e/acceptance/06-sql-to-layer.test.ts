import {
  getLayers,
  importQueuedFiles,
  openSampleWorkspace,
} from '../../dev/preview/actions/workspace';
import {runQuery, showSql} from '../sql/steps';
import {openApp} from '../support';
import {mkdtempSync, rmSync, writeFileSync} from 'node:fs';
import {tmpdir} from 'node:os';
import path from 'node:path';

const POPULATIONS = {Ashby: 1500, Bexley: 1000, Corby: 4200, Dorking: 12};

const directory = mkdtempSync(path.join(tmpdir(), 'mensula-sql-'));
afterAll(() => rmSync(directory, {recursive: true}));

function writePolygons(): string {
  const features = Object.entries(POPULATIONS).map(([name, pop], x) => ({
    type: 'Feature',
    properties: {name, pop},
    geometry: {
      type: 'Polygon',
      coordinates: [
        [
          [x, 50],
          [x + 1, 50],
          [x + 1, 51],
          [x, 50],
        ],
      ],
    },
  }));
  const filePath = path.join(directory, 't.geojson');
  writeFileSync(filePath, JSON.stringify({type: 'FeatureCollection', features}));
  return filePath;
}

test('a query shows only the matching rows, and Save as layer adds them', async () => {
  const app = await openApp();
  await app.run(openSampleWorkspace, {datasets: []});
  app.queueFiles([writePolygons()]);
  await app.run(importQueuedFiles);
  await showSql(app);

  await runQuery(app, 'SELECT * FROM t WHERE pop > 1000');

  await app.waitFor('Corby');
  expect(await app.findAll(/^(Ashby|Bexley|Corby|Dorking)$/).allTextContents()).toEqual([
    'Ashby',
    'Corby',
  ]);

  await app.tap('Save as layer');
  await app.type('Layer name', 'Large');
  await app.tap('Save');

  await app.waitFor('Layer “Large” added');
  expect((await app.run(getLayers))[0]).toMatchObject({
    name: 'Large',
    featureCount: 2,
    geometryKinds: ['polygon'],
    bounds: [0, 50, 3, 51],
  });
});
