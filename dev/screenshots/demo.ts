import {createReport, openReports} from '../../e2e/reports/steps';
import {showLayers} from '../../e2e/shell/steps';
import {runQuery, showSql} from '../../e2e/sql/steps';
import {selectRows} from '../../e2e/table/steps';
import type {Language} from '../../src/i18n';
import {setMapView} from '../preview/actions/map';
import {loadDemoWorkspace} from '../preview/actions/workspace';
import {getDemoLayerName} from '../preview/demoWorkspace';
import type {ScreenshotScenarios} from '../screenshotScenario';

const STREET_VIEW = {centerX: 484_150, centerY: 6_106_100, scale: 1.1};
const TOWN_VIEW = {centerX: 484_050, centerY: 6_105_850, scale: 3.6};

function buildNearWellsQuery(language: Language): string {
  return `SELECT p.cad_num, p.pop, p.status
FROM ${getDemoLayerName('parcels', language)} p
JOIN ${getDemoLayerName('wells', language)} w
  ON ST_DWithin(p.geom, w.geom, 50)
ORDER BY p.pop DESC`;
}

/** The demo town, as the README shows it. */
export const scenarios: ScreenshotScenarios = {
  async town(app, capture) {
    const shell = app.getTranslator('shell');
    const {language} = app.options;
    await app.run(loadDemoWorkspace);
    await capture('map-filled');
    await app.tap(app.getTranslator('cartography')('legend.title'));
    await capture('map-demo-legend');
    await app.run(setMapView, STREET_VIEW);
    await capture('map-streets');
    await app.tap(app.getTranslator('cartography')('legend.title'));

    await showLayers(app);
    await app.tap(
      app.getTranslator('common')('actionsFor', {name: getDemoLayerName('parcels', language)}),
    );
    await app.tap(shell('layers.table'));
    await app.tap('pop');
    await app.tap(app.getTranslator('table')('column.sortDescending'));
    await selectRows(app, [1, 2, 3, 4]);
    await app.tap(app.getTranslator('table')('selection.zoom'));
    await capture('table-demo');

    await showSql(app);
    await runQuery(app, buildNearWellsQuery(language));
    await app.waitFor('cad_num');
    await capture('sql-demo');

    await app.tap(shell('sections.table'));
    await app.tap(app.getTranslator('table')('selection.clear'));
    await app.run(setMapView, TOWN_VIEW);
    await openReports(app);
    await createReport(app);
    await capture('reports-demo');
  },
};
