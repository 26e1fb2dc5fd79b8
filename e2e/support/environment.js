const {TestEnvironment} = require('jest-environment-node');

/** Tells `index.ts` which test has failed, so that it can save a screenshot. */
module.exports = class EndToEndEnvironment extends TestEnvironment {
  handleTestEvent(event) {
    if (event.name === 'test_start') {
      this.global.failedTestName = undefined;
    } else if (event.name === 'test_fn_failure') {
      this.global.failedTestName = event.test.name;
    }
  }
};
