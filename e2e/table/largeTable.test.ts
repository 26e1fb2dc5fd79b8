import {stallEngineMethod} from '../../dev/preview/actions/engine';
import {importQueuedFiles, openSampleWorkspace} from '../../dev/preview/actions/workspace';
import {countTableRows} from '../../src/model/protocol/table';
import {withTemporaryFile} from '../shell/steps';
import {openApp, waitUntil, type AppDriver} from '../support';

const ROW_COUNT = 5000;

let app: AppDriver;

function createPointsGeoJson(): string {
  const features = Array.from({length: ROW_COUNT}, (_, index) => ({
    type: 'Feature',
    geometry: {type: 'Point', coordinates: [38 + index / ROW_COUNT, 55]},
    properties: {name: `point ${index + 1}`},
  }));
  return JSON.stringify({type: 'FeatureCollection', features});
}

async function expectRowInView(text: string): Promise<void> {
  await waitUntil(async () => {
    const table = await app.getBounds('Attribute table');
    const {y} = await app.getCenter(text);
    expect(y).toBeGreaterThan(table.y);
    expect(y).toBeLessThan(table.y + table.height);
  });
}

async function goToRow(rowNumber: number): Promise<void> {
  await app.tap('Table actions');
  await app.tap('Go to row');
  await app.type('Row number', String(rowNumber));
  await app.tap('Go');
  await expectRowInView(`point ${rowNumber}`);
}

beforeAll(async () => {
  app = await openApp();
  await app.run(openSampleWorkspace, {datasets: []});
  await withTemporaryFile('points.geojson', createPointsGeoJson(), filePath => {
    app.queueFiles([filePath]);
    return app.run(importQueuedFiles);
  });
  await app.tap('Table');
  await app.waitFor('point 1');
});

test('dragging the scroll thumb to the bottom shows the last row', async () => {
  const thumb = await app.getCenter('Scroll through all rows');

  await app.touch.drag([thumb, {x: thumb.x, y: 840}]);

  await expectRowInView(`point ${ROW_COUNT}`);
});

test('"Go to row" shows that row', async () => {
  await goToRow(3210);
});

test('a search that takes long shows its progress, and the other sections respond', async () => {
  await app.run(stallEngineMethod, countTableRows.name);
  await app.tap('Search in the table');

  await app.type('Search in the table', 'point 49');

  await app.waitFor('Reading the rows…');
  await app.tap('Layers');
  await app.waitFor('Actions: points');
});
