/** `npm run query -- "SQL" [FILE...]` runs one statement on files, through the app's own code. */
import {existsSync} from 'node:fs';
import path from 'node:path';
import {buildEngine} from '../../scripts/buildEngine';
import {describeError, i18n} from '../../src/i18n';
import {getTextPosition} from '../../src/model/editor/lines';
import {AppError, serializeError} from '../../src/model/errors/AppError';
import type {ImportCandidate} from '../../src/model/protocol/import';
import {getResultRows, runSql} from '../../src/model/protocol/sql';
import {getErrorRange} from '../../src/model/sql/errorRange';
import {isSameName} from '../../src/model/uniqueName';
import {runWithTimeout} from '../../src/stores/sql/runWithTimeout';
import type {WorkspaceContext} from '../../src/stores/context';
import {workspaceStore} from '../../src/stores/workspace/workspaceStore';
import {importFiles, listSiblings, openHeadlessApp} from '../headless';

const USAGE = 'Usage: npm run query -- "SQL" [FILE...]';
const PAGE_ROW_COUNT = 10_000;
const SIBLING_EXTENSIONS: Record<string, string[]> = {
  '.shp': ['.shx', '.dbf', '.prj', '.cpg'],
  '.tab': ['.dat', '.map', '.id', '.ind', '.dbf'],
  '.mif': ['.mid'],
  '.csv': ['.csvt', '.prj', '.cpg'],
  '.dxf': ['.prj'],
};

/** npm runs a script in the project's directory, and paths are relative to the caller's. */
function resolveArgument(filePath: string): string {
  return path.resolve(process.env.INIT_CWD ?? '.', filePath);
}

/** The app would ask for a projection here. */
function createCrsError({name, missingCrsFile}: ImportCandidate): AppError {
  const code = missingCrsFile ? 'crsFileMissing' : 'crsNotRecognized';
  return new AppError(code, `Layer ${name} has no known CRS`, {
    layerName: name,
    fileName: missingCrsFile ?? '',
  });
}

async function openFile(context: WorkspaceContext, filePath: string): Promise<void> {
  const candidatesWithoutCrs: ImportCandidate[] = [];
  const layers = await importFiles(context, listDatasetFiles(filePath), {
    answerQuestion(question) {
      if (question.type === 'chooseCrs' && !question.candidate.crs) {
        candidatesWithoutCrs.push(question.candidate);
        return [];
      }
      return question.type === 'chooseLayers' ? question.candidates : [question.candidate];
    },
  });
  if (candidatesWithoutCrs.length > 0) {
    throw createCrsError(candidatesWithoutCrs[0]);
  }
  const {name} = path.parse(filePath);
  const {layers: allLayers, updateLayer} = context.getState(workspaceStore);
  if (layers.length === 1 && !allLayers.some(layer => isSameName(layer.name, name))) {
    await updateLayer(layers[0].id, {name});
  }
}

/** Leaves out other datasets of the same base name, such as `roads.tab` beside `roads.shp`. */
function listDatasetFiles(filePath: string): string[] {
  const extensions = SIBLING_EXTENSIONS[path.extname(filePath).toLowerCase()] ?? [];
  const siblings = listSiblings(filePath).filter(sibling =>
    extensions.includes(path.extname(sibling).toLowerCase()),
  );
  return [filePath, ...siblings];
}

async function runQuery(context: WorkspaceContext, sql: string) {
  const {engine} = context;
  const controller = new AbortController();
  const outcome = await runWithTimeout(controller, signal => engine.call(runSql, {sql}, {signal}));
  if (outcome.kind === 'update') {
    await context.getState(workspaceStore).applyChanges(outcome.changes);
    return {columns: ['updated'], rows: [[outcome.updatedCount]]};
  }
  const {resultId, columns, rowCount} = outcome;
  const pages = [];
  for (let offset = 0; offset < rowCount; offset += PAGE_ROW_COUNT) {
    pages.push(
      await engine.call(getResultRows, {
        resultId,
        offset,
        limit: PAGE_ROW_COUNT,
        geometryFormat: 'wkt',
      }),
    );
  }
  return {columns: columns.map(column => column.name), rows: pages.flat()};
}

function formatError(error: unknown, sql: string): string {
  const {title, body} = describeError(error);
  const range = getErrorRange(serializeError(error));
  const position =
    range && i18n.t('errorPosition', {ns: 'sql', ...getTextPosition(sql, range.start)});
  return [title, body, position].filter(Boolean).join('\n');
}

async function main([sql, ...fileArguments]: string[]): Promise<number> {
  const filePaths = fileArguments.map(resolveArgument);
  const missingPath = filePaths.find(filePath => !existsSync(filePath));
  if (sql === undefined || missingPath) {
    console.error(missingPath ? `There is no file ${missingPath}` : USAGE);
    return 1;
  }
  await Promise.all([buildEngine(), i18n.changeLanguage('en')]);
  const app = await openHeadlessApp();
  try {
    const context = await app.createWorkspace();
    const siblingPaths = filePaths.flatMap(filePath => listDatasetFiles(filePath).slice(1));
    for (const filePath of new Set(
      filePaths.filter(candidate => !siblingPaths.includes(candidate)),
    )) {
      await openFile(context, filePath);
    }
    console.log(JSON.stringify(await runQuery(context, sql)));
    return 0;
  } catch (error) {
    console.error(formatError(error, sql));
    return 1;
  } finally {
    await app.close();
  }
}

main(process.argv.slice(2)).then(exitCode => {
  process.exitCode = exitCode;
});
