import {readFileSync} from 'node:fs';
import {importFiles, listSiblings} from '../../dev/headless';
import {getOutputText} from '../../src/model/scripts/consoleLines';
import {scriptRunStore} from '../../src/stores/scripts/scriptRunStore';

/** Runs `code` as the Scripts screen would, and returns the run with its printed text. */
export async function runPython(context, code: string, timeoutMs?: number) {
  await context.getState(scriptRunStore).runScript({id: 'test', name: 'Test', code}, timeoutMs);
  const {run} = context.getState(scriptRunStore);
  return {...run, text: getOutputText(run.output).trimEnd()};
}

/** Returns the fenced code blocks of `language` in a page of `docs/`. */
export function readExamples(pageName: string, language: string): string[] {
  const page = readFileSync(`docs/${pageName}`, 'utf8');
  return [...page.matchAll(new RegExp(`^\`\`\`${language}\n([^]*?)^\`\`\``, 'gm'))].map(
    match => match[1],
  );
}

export async function importSampleFiles(context, fileNames: string[]): Promise<void> {
  await importFiles(
    context,
    fileNames.flatMap(name => listSiblings(`dev/sample-data/${name}`)),
  );
}
