import {findCells, selectRows} from '../../e2e/table/steps';
import {openSampleWorkspace} from '../preview/actions/workspace';
import type {ScreenshotScenarios} from '../screenshotScenario';

export const scenarios: ScreenshotScenarios = {
  async noLayers(app, capture) {
    await app.run(openSampleWorkspace, {datasets: []});
    await app.tap(app.getTranslator('shell')('sections.table'));
    await capture('table-empty');
  },

  async parcels(app, capture) {
    const t = app.getTranslator('table');
    const common = app.getTranslator('common');
    await app.run(openSampleWorkspace, {datasets: ['river', 'parcels']});
    await app.tap(app.getTranslator('shell')('sections.table'));
    await selectRows(app, [1, 2, 3, 4]);
    await app.tap(t('selection.zoom'));
    await capture('table-filled');

    await app.tap(t('selection.edit'));
    await app.tap(t('edit.field'));
    await capture('table-choose-field');
    await app.tap('surveyed');
    await app.type(t('edit.newValue'), '31.13.2026');
    await capture('table-edit-selection-invalid');
    await app.type(t('edit.newValue'), '31.12.2026');
    await app.tap(t('edit.apply', {count: 4}));
    await app.waitFor(t('edit.updated', {count: 4}));
    await capture('table-saved');
    await app.tap(common('undo'));

    await app.tap(findCells(app, 1).first());
    await capture('table-edit-cell');
    await app.tap(common('close'));

    await app.tap(t('menu'));
    await capture('table-menu');
    await app.tap(common('close'));

    await app.tap('pop');
    await capture('table-column-menu');
    await app.tap(t('column.statistics'));
    await app.waitFor(t('statistics.median'));
    await capture('table-statistics');
    await app.tap(common('close'));

    await app.tap(t('search'));
    await app.type(t('search'), '50:58');
    await app.waitFor(t('noMatches.title'));
    await capture('table-no-matches');
  },
};
