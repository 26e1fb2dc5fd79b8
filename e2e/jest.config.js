const {availableParallelism} = require('node:os');
const {transform, transformIgnorePatterns} = require('../jest.config');

module.exports = {
  rootDir: '..',
  roots: ['<rootDir>/e2e'],
  testEnvironment: '<rootDir>/e2e/support/environment.js',
  testMatch: ['**/*.test.ts'],
  transform,
  transformIgnorePatterns,
  globalSetup: '<rootDir>/e2e/support/globalSetup.js',
  testTimeout: 120000,
  // Each worker drives a Chromium, which uses more than one core.
  maxWorkers: Math.max(2, Math.floor(availableParallelism() * 0.75)),
};
