const {execFileSync} = require('node:child_process');

/** Builds the preview once for all test files. */
module.exports = async function buildPreview({rootDir}) {
  const script = "require('./dev/preview/buildPreview.ts').buildPreview()";
  execFileSync(process.execPath, ['--require', 'tsx/cjs', '--eval', script], {
    cwd: rootDir,
    stdio: 'inherit',
  });
};
