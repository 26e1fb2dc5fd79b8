import path from 'node:path';
import {importQueuedFiles, openSampleWorkspace} from '../../dev/preview/actions/workspace';
import {PROJECT_DIRECTORY} from '../../dev/projectPaths';
import type {AppDriver} from '../support/AppDriver';

/** Goes from the map to the Analysis screen. */
export async function openAnalysis(app: AppDriver): Promise<void> {
  const t = app.getTranslator('shell');
  if (app.options.device !== 'tablet') {
    await app.tap(t('sections.tools'));
  }
  await app.tap(t('tools.analysis.title'));
}

/** Opens a workspace of one file of `data/`, and its Analysis screen. */
export async function openAnalysisOfFile(app: AppDriver, fileName: string): Promise<void> {
  await app.run(openSampleWorkspace, {datasets: []});
  app.queueFiles([path.join(PROJECT_DIRECTORY, 'e2e/analysis/data', fileName)]);
  await app.run(importQueuedFiles);
  await openAnalysis(app);
}
