const {pathToFileURL} = require('node:url');
const {transformSync} = require('esbuild');

/** Compiles TypeScript and ES modules for Jest with the compiler that builds the engine. */
module.exports = {
  process(source, filePath) {
    return transformSync(source, {
      loader: filePath.endsWith('.ts') ? 'ts' : 'tsx',
      format: 'cjs',
      target: 'node20',
      jsx: 'automatic',
      supported: {'dynamic-import': false},
      define: {'import.meta.url': JSON.stringify(pathToFileURL(filePath).href)},
      // In an .mjs file esbuild would make a default import the whole CommonJS module.
      sourcefile: filePath.replace(/\.mjs$/, '.js'),
      sourcemap: 'inline',
    });
  },
};
