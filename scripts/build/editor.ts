import path from 'node:path';
import {bundleScript, copyAsset, type BuildStep} from './buildStep';

/** Builds the Monaco page. The font is inlined, since a page at a file URL may not load one. */
export const buildEditorAssets: BuildStep = async outputDirectory => {
  await Promise.all([
    copyAsset('src/engine/editor/editor.html', outputDirectory),
    bundleScript('src/engine/editor/page.ts', path.join(outputDirectory, 'editor.js'), {
      minifyIdentifiers: true,
      loader: {'.ttf': 'dataurl'},
    }),
  ]);
};
