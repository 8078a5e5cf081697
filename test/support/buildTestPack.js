const { execFileSync } = require('node:child_process');

const { TEST_PACK_DIRECTORY } = require('./testPackDirectory');

/** Builds the sample pack, so that the tests give the same result with or without the sources. */
module.exports = function buildTestPack() {
  execFileSync('npm', ['run', 'content:build', '--', '--sample', '--output', TEST_PACK_DIRECTORY]);
};
