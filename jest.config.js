module.exports = {
  testEnvironment: 'node',
  roots: ['<rootDir>/__tests__'],
  testMatch: ['**/*.test.ts'],
  globalSetup: '<rootDir>/dev/jest/buildEngineSetup.js',
  testTimeout: 60000,
  transform: {'\\.(ts|tsx|js|mjs)$': '<rootDir>/dev/jest/esbuildTransformer.js'},
  // These packages ship only ES modules.
  transformIgnorePatterns: [
    'node_modules/(?!(flatbush|flatqueue|jsts|nanoid|quick-lru|robust-predicates|but-unzip|parsedbf|@sqlite.org)/)',
    '<rootDir>/dev/jest/',
  ],
};
