import type {AppDriver} from '../support/AppDriver';
import {replaceCode} from '../support/codeEditor';

export async function showScripts(app: AppDriver): Promise<void> {
  const t = app.getTranslator('shell');
  if (app.options.device !== 'tablet') {
    await app.tap(t('sections.tools'));
  }
  await app.tap(t('tools.scripts.title'));
}

export async function createScript(app: AppDriver, title: string): Promise<void> {
  await app.tap(app.getTranslator('scripts')('new'));
  await app.tap(title);
}

export async function runCode(app: AppDriver, code: string): Promise<void> {
  await replaceCode(app, code);
  await app.tap(app.getTranslator('common')('run'));
}
