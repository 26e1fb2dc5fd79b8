import type {FrameType} from '../../src/model/reports/report';
import type {AppDriver} from '../support/AppDriver';

/** Goes from the map to the Reports screen. */
export async function openReports(app: AppDriver): Promise<void> {
  const t = app.getTranslator('shell');
  if (app.options.device !== 'tablet') {
    await app.tap(t('sections.tools'));
  }
  await app.tap(t('tools.reports.title'));
}

export function getFrameLabel(app: AppDriver, type: FrameType): string {
  const t = app.getTranslator('reports');
  return t('frameLabel', {name: t(`frames.${type}`)});
}

/** Goes from the Reports screen to the editor of a new report in the default layout. */
export async function createReport(app: AppDriver): Promise<void> {
  await app.tap(app.getTranslator('reports')('new'));
  await app.tap(app.getTranslator('common')('create'));
  await app.waitFor(getFrameLabel(app, 'map'));
  await app.waitForIdle();
}
