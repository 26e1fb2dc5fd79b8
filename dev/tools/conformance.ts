/** Usage: npm run conformance -- DIRECTORY... */
import path from 'node:path';

import {buildEngine} from '../../scripts/buildEngine';
import {getErrorMessage} from '../../src/model/errors/AppError';
import type {ConformanceCase} from '../conformance/conformanceCase';
import {findCases} from '../conformance/findCases';
import {Mismatches} from '../conformance/Mismatches';
import {openHeadlessApp, type HeadlessApp} from '../headless';

async function runCase(app: HeadlessApp, conformanceCase: ConformanceCase): Promise<string[]> {
  const mismatches = new Mismatches();
  try {
    if (!conformanceCase.isWorkspaceFree) {
      await app.createWorkspace();
    }
    await conformanceCase.check(app, mismatches);
    return mismatches.messages;
  } catch (error) {
    return [...mismatches.messages, getErrorMessage(error)];
  }
}

async function runConformance(directories: string[]): Promise<void> {
  // npm runs scripts in the package root, but the user's paths start where npm was called.
  const cases = directories.flatMap(directory =>
    findCases(path.resolve(process.env.INIT_CWD ?? '.', directory)),
  );
  if (cases.length === 0) {
    throw new Error('no cases found; usage: npm run conformance -- DIRECTORY');
  }
  await buildEngine();
  const app = await openHeadlessApp();
  let failedCount = 0;
  try {
    for (const conformanceCase of cases) {
      const messages = await runCase(app, conformanceCase);
      messages.forEach(message => console.log(`FAIL ${conformanceCase.name}: ${message}`));
      failedCount += messages.length > 0 ? 1 : 0;
    }
  } finally {
    await app.close();
  }
  console.log(`${cases.length - failedCount} passed, ${failedCount} failed`);
  process.exitCode = failedCount > 0 ? 1 : 0;
}

runConformance(process.argv.slice(2)).catch(error => {
  console.error(getErrorMessage(error));
  process.exitCode = 1;
});
