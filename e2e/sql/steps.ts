import type {AppDriver} from '../support/AppDriver';
import {replaceCode} from '../support/codeEditor';

export async function showSql(app: AppDriver): Promise<void> {
  await app.tap(app.getTranslator('shell')('sections.sql'));
}

export async function runQuery(app: AppDriver, sql: string): Promise<void> {
  await replaceCode(app, sql);
  await app.tap(app.getTranslator('common')('run'));
}
