import {runQuery, showSql} from '../../e2e/sql/steps';
import {findEditor, replaceCode} from '../../e2e/support/codeEditor';
import {openSampleWorkspace} from '../preview/actions/workspace';
import type {ScreenshotScenarios} from '../screenshotScenario';

const JOIN_QUERY = `SELECT p.cad_num, p.pop, p.status
FROM parcels p
JOIN wells w
  ON ST_DWithin(p.geom, w.geom, 50)
WHERE p.pop > 10`;
const ENDLESS_QUERY = `WITH RECURSIVE n(i) AS (
  SELECT 1 UNION ALL SELECT i FROM n
) SELECT count(*) FROM n`;

export const scenarios: ScreenshotScenarios = {
  async sqlWindow(app, capture) {
    const t = app.getTranslator('sql');
    const common = app.getTranslator('common');
    await app.run(openSampleWorkspace, {datasets: ['parcels', 'wells']});
    await showSql(app);
    await findEditor(app).getByText('SELECT').waitFor();
    await capture('sql-empty');
    await app.tap(t('library'));
    await capture('sql-examples');
    await app.tap(common('close'));
    await runQuery(app, JOIN_QUERY);
    await app.waitFor('cad_num');
    await capture('sql-filled');
    await app.tap(t('saveAsLayer'));
    await capture('sql-save-layer');
    await app.tap(common('cancel'));
    await app.tap(t('export'));
    await app.waitFor(app.getTranslator('export')('nothingLost'));
    await capture('sql-export');
    await app.tap(common('close'));
    await app.tap(t('functions'));
    await capture('sql-functions');
    await app.tap(common('close'));
    await app.tap(t('fields'));
    await capture('sql-fields');
    await app.tap(common('close'));
    await replaceCode(app, 'SELECT * FROM parcels WHERE ');
    await app.page.keyboard.type('s');
    await app.waitFor('status');
    await capture('sql-completion');
    await runQuery(app, 'SELECT * FROM wells w, parcels p\nWHERE w.obj Within p.obj');
    await app.waitFor(t('errorPosition', {line: 2, column: 13}));
    await app.tap(t('keys.editing'));
    await capture('sql-error');
    await app.tap(t('keys.editing'));
    await runQuery(app, "UPDATE parcels SET status = 'done'\nWHERE fid <= 25");
    await app.waitFor(t('updated', {count: 25, name: 'parcels'}));
    await capture('sql-update');
    await runQuery(app, ENDLESS_QUERY);
    await app.waitFor(t('running'));
    await capture('sql-working');
    await app.tap(common('cancel'));
    await app.tap(t('library'));
    await capture('sql-history');
  },

  async layerFilter(app, capture) {
    const t = app.getTranslator('sql');
    const shell = app.getTranslator('shell');
    await app.run(openSampleWorkspace, {datasets: ['parcels']});
    if (app.options.device !== 'tablet') {
      await app.tap(shell('sections.layers'));
    }
    await app.tap(app.getTranslator('common')('actionsFor', {name: 'parcels'}));
    await app.tap(shell('layers.filter'));
    await app.type(t('filter.label'), 'popul > 100');
    await app.waitFor(/«popul»|“popul”/);
    await capture('layers-filter-error');
    await app.type(t('filter.label'), 'pop > 100');
    await app.waitFor(/: \d+ (of|из) /);
    await capture('layers-filter-filled');
  },
};
