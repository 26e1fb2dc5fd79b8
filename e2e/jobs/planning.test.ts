import {openAnalysis} from '../analysis/openAnalysis';
import {applyTheme, chooseFields, openThemeWizard} from '../cartography/steps';
import {createReport, openReports} from '../reports/steps';
import {createWorkspace, pickFiles} from '../shell/steps';
import {runQuery, showSql} from '../sql/steps';
import {getSampleFiles, openApp, type AppDriver} from '../support';
import {JOB_TIMEOUT_MS, printReport} from './steps';

/** Computed with GDAL by `data/generate.py`. */
const EXPECTED_UNSERVED_POPULATION = 7108;
const COVERAGE_SQL = `WITH zones AS (SELECT ST_Union(geom) AS zone FROM schools_buffer),
shares AS (
  SELECT name_en, pop, geom,
    coalesce(ST_Area(ST_Difference(geom, zone)), 0) / ST_Area(geom) AS share
  FROM districts, zones)
SELECT name_en, round(pop * share) AS outside, pop - round(pop * share) AS inside, geom
FROM shares`;

async function openData(app: AppDriver): Promise<void> {
  await pickFiles(app, getSampleFiles('districts'));
  await app.waitFor('Actions: districts');
  await pickFiles(app, getSampleFiles('schools'));
  await app.waitFor('Swap axes');
  await app.tap('Add layer');
  await app.waitFor('Actions: schools');
}

async function bufferSchools(app: AppDriver): Promise<void> {
  await openAnalysis(app);
  await app.type('Distance', '500');
  await app.tap('Run');
  await app.waitFor('Layer “schools_buffer” added');
  await app.tap(app.getTranslator('analysis')('result.showMap'));
}

async function findUnservedPopulation(app: AppDriver): Promise<void> {
  await showSql(app);
  await runQuery(app, COVERAGE_SQL);
  await app.waitFor('Old Town');
  await app.tap('Save as layer');
  await app.type('Layer name', 'coverage');
  await app.tap('Save');
  await app.waitFor('Layer “coverage” added');

  await runQuery(app, 'SELECT sum(outside) AS people FROM coverage');
  await app.waitFor('people');
  const total = Number((await app.page.getByRole('cell').last().innerText()).replace(/,/g, ''));
  expect(total / EXPECTED_UNSERVED_POPULATION).toBeCloseTo(1, 2);
}

async function createTheme(
  app: AppDriver,
  type: 'ranges' | 'pies',
  fieldNames: string[],
): Promise<void> {
  await openThemeWizard(app);
  await app.tap('coverage');
  await app.tap('Next');
  await app.tap(app.getTranslator('shell')(`layers.themes.${type}`));
  await app.tap('Next');
  await chooseFields(app, fieldNames);
  await applyTheme(app);
}

test(
  'planning: the population farther than 500 m from a school is found, mapped and printed',
  async () => {
    const app = await openApp();
    await createWorkspace(app, 'Schools');
    await openData(app);
    await bufferSchools(app);
    await findUnservedPopulation(app);
    await createTheme(app, 'ranges', ['outside']);
    await createTheme(app, 'pies', ['inside', 'outside']);
    await app.waitFor('inside');
    await openReports(app);
    await createReport(app);
    await app.waitFor('Frame: Legend');
    await printReport(app, 'Schools.pdf');
  },
  JOB_TIMEOUT_MS,
);
