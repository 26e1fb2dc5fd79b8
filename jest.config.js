const {existsSync, readFileSync} = require('node:fs');
const {availableParallelism} = require('node:os');
const path = require('node:path');
const {packages} = require('./package-lock.json');

/** Jest loads only CommonJS, so packages of ES modules are compiled like the project's files. */
function listEsModulePackages() {
  return Object.keys(packages).filter(directory => {
    const manifestPath = path.join(__dirname, directory, 'package.json');
    return existsSync(manifestPath) && JSON.parse(readFileSync(manifestPath)).type === 'module';
  });
}

module.exports = {
  testEnvironment: 'node',
  roots: ['<rootDir>/__tests__'],
  testMatch: ['**/*.test.ts'],
  globalSetup: '<rootDir>/dev/jest/buildEngineSetup.js',
  setupFiles: ['<rootDir>/dev/jest/workerGlobals.js'],
  testTimeout: 60000,
  // Jest's default is one worker on two cores, which leaves one idle while a test waits.
  maxWorkers: Math.max(2, availableParallelism() - 1),
  transform: {'\\.(ts|tsx|js|mjs)$': '<rootDir>/dev/jest/esbuildTransformer.js'},
  transformIgnorePatterns: [
    `<rootDir>/(?!(${listEsModulePackages().join('|')})/)node_modules/.*\\.js$`,
    '<rootDir>/dev/jest/',
  ],
};
