const path = require('node:path');

const { createMetroConfig } = require('../scripts/createMetroConfig.cjs');

const config = createMetroConfig(__dirname);
config.watchFolders = [path.resolve(__dirname, '..')];

module.exports = config;
