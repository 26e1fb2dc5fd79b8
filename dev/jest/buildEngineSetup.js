const {execSync} = require('node:child_process');

/** Jest's global set-up: integration tests load the built engine page. */
module.exports = () => {
  execSync('npm run --silent build:engine', {stdio: ['ignore', 'ignore', 'inherit']});
};
