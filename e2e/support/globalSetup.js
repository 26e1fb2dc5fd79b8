const {execFileSync} = require('node:child_process');

/**
 * Builds the preview once for all test files. React's development mode, whose warnings also fail a
 * test, takes a third more CPU time; `PREVIEW_MODE=development` selects it.
 */
module.exports = async function buildPreview({rootDir}) {
  const mode = process.env.PREVIEW_MODE === 'development' ? 'development' : 'production';
  const script = `require('./dev/preview/buildPreview.ts').buildPreview('${mode}')`;
  execFileSync(process.execPath, ['--require', 'tsx/cjs', '--eval', script], {
    cwd: rootDir,
    stdio: 'inherit',
  });
};
