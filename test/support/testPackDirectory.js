const { resolve } = require('node:path');

module.exports = { TEST_PACK_DIRECTORY: resolve(__dirname, '../../build/test-pack') };
