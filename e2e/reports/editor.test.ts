import {getReportFrames} from '../../dev/preview/actions/reports';
import {openSampleWorkspace} from '../../dev/preview/actions/workspace';
import type {FrameType} from '../../src/model/reports/report';
import {openApp} from '../support';
import type {AppDriver} from '../support/AppDriver';
import {createReport, openReports} from './steps';

async function openEditor(): Promise<AppDriver> {
  const app = await openApp();
  await app.run(openSampleWorkspace, {datasets: ['wells']});
  await openReports(app);
  await createReport(app);
  return app;
}

async function getFrame(app: AppDriver, type: FrameType) {
  return (await app.run(getReportFrames)).find(frame => frame.type === type);
}

test('a frame that is dragged near the page margin snaps to it', async () => {
  const app = await openEditor();
  const arrow = await app.getBounds('Frame: North arrow');
  const map = await app.getBounds('Frame: Map');
  const start = await app.getCenter('Frame: North arrow');

  await app.touch.drag([start, {x: map.x + arrow.width / 2 + 3, y: map.y + 100}]);

  expect(await getFrame(app, 'northArrow')).toMatchObject({x: 12, width: 12, height: 18});
});

test('a corner handle resizes the selected frame', async () => {
  const app = await openEditor();
  await app.tap('Frame: Map');
  const {x, y, width, height} = await app.getBounds('Frame: Map');

  await app.touch.drag([
    {x: x + width, y: y + height},
    {x: x + width / 2, y: y + height / 2},
  ]);

  expect(await getFrame(app, 'map')).toMatchObject({x: 12, y: 26, width: 93});
});

test('Undo restores a deleted frame', async () => {
  const app = await openEditor();
  await app.tap('Frame: Legend');
  await app.tap('Delete frame');
  await app.waitForAbsence('Frame: Legend');

  await app.tap('Undo');

  await app.waitFor('Frame: Legend');
});

test('an added frame can be sent behind the others', async () => {
  const app = await openEditor();
  await app.tap('Add frame');
  await app.tap('Table');

  await app.tap('Send to back');

  expect((await app.run(getReportFrames))[0].type).toBe('table');
});

test('panning the map of a frame keeps its typed scale', async () => {
  const app = await openEditor();
  await app.tap('Frame: Map');
  await app.tap('Frame settings');
  await app.type('Scale, 1 to', '12345');
  const before = await getFrame(app, 'map');
  await app.tap('Pan and zoom');
  await app.waitFor('Map canvas');
  await app.waitForIdle();

  const center = await app.getCenter('Map canvas');
  await app.touch.drag([center, {x: center.x + 80, y: center.y}]);
  await app.waitForIdle();
  await app.tap('Apply');

  const after = await getFrame(app, 'map');
  expect(after).toMatchObject({props: {extent: {denominator: 12345}}});
  expect(after).not.toEqual(before);
});
