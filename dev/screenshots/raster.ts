import {mkdtempSync, rmSync, writeFileSync} from 'node:fs';
import os from 'node:os';
import path from 'node:path';
import {startImagePlacement} from '../preview/actions/raster';
import {openSampleWorkspace} from '../preview/actions/workspace';
import type {ScreenshotScenarios} from '../screenshotScenario';

/** Finger movements, in dp, that bring the crosshairs to four corners in turn. */
const AIMING_DRAGS = [
  {x: 50, y: 40},
  {x: -100, y: 0},
  {x: 0, y: -80},
  {x: 100, y: 0},
];
const SCAN_SIZE = 150;

export const scenarios: ScreenshotScenarios = {
  async grid(app, capture) {
    const t = app.getTranslator('raster');
    const shell = app.getTranslator('shell');
    await app.run(openSampleWorkspace, {datasets: ['relief', 'river', 'streets']});
    await capture('map-grid');
    if (app.options.device !== 'tablet') {
      await app.tap(shell('sections.layers'));
    }
    await app.tap(app.getTranslator('common')('actionsFor', {name: 'relief'}));
    await app.tap(shell('layers.properties'));
    await app.find(t('display.hillshade')).scrollIntoViewIfNeeded();
    await capture('layers-raster-display');
    await app.tap(t('statistics.compute'));
    await app.tap(t('pyramid.build'));
    await app.waitFor(t('pyramid.saved'));
    await capture('layers-raster-pyramid');
  },

  async placement(app, capture) {
    const t = app.getTranslator('raster');
    await app.run(openSampleWorkspace, {datasets: ['parcels', 'river']});
    await capture('map-before-placement');
    // A picture of the map serves as the scanned plan.
    const mapCenter = await app.getCenter(app.getTranslator('map')('canvas'));
    const clip = {
      x: mapCenter.x - SCAN_SIZE / 2,
      y: mapCenter.y - SCAN_SIZE / 2,
      width: SCAN_SIZE,
      height: SCAN_SIZE,
    };
    const directory = mkdtempSync(path.join(os.tmpdir(), 'mensula-scan-'));
    const scanPath = path.join(directory, 'plan.png');
    writeFileSync(scanPath, await app.page.screenshot({clip}));
    app.queueFiles([scanPath]);
    await app.run(startImagePlacement).finally(() => rmSync(directory, {recursive: true}));
    await capture('open-data-placement-empty');
    for (const {x, y} of AIMING_DRAGS) {
      for (const name of [t('placement.image'), t('placement.map')]) {
        const center = await app.getCenter(app.page.getByRole('group', {name}));
        await app.touch.drag([center, {x: center.x + x, y: center.y + y}], {holdMs: 150});
        await app.waitForIdle();
      }
      await app.tap(t('placement.addPoint'));
    }
    await capture('open-data-placement-points');
    await app.tap(t('placement.point', {number: 1}));
    await capture('open-data-placement-typed');
  },
};
