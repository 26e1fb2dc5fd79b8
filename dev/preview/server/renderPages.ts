import {readdirSync, readFileSync} from 'node:fs';
import path from 'node:path';
import {FONT_DIRECTORY} from '../../projectPaths';
import {DEVICES} from '../devices';

export const PAGE_DIRECTORY = path.join(__dirname, '../pages');

/** A line of the dev controls, such as the address of a stand-in server. */
export interface PreviewNote {
  label: string;
  value: string;
}

function getFontFaceRules(): string {
  return readdirSync(FONT_DIRECTORY)
    .filter(fileName => fileName.endsWith('.ttf'))
    .map(fileName => {
      const family = path.basename(fileName, '.ttf');
      return `@font-face {font-family: '${family}'; src: url('/fonts/${fileName}');}`;
    })
    .join('\n');
}

/** Returns a page of `pages/` with the bundled fonts and `window.pageData` added to its head. */
export function renderPage(fileName: string, notes: PreviewNote[]): string {
  const pageData = JSON.stringify({devices: DEVICES, notes}).replaceAll('<', '\\u003c');
  return readFileSync(path.join(PAGE_DIRECTORY, fileName), 'utf8').replace(
    '</head>',
    () => `<style>${getFontFaceRules()}</style><script>pageData = ${pageData};</script></head>`,
  );
}
