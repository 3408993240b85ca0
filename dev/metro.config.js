const path = require('node:path');

const { createMetroConfig } = require('../scripts/createMetroConfig');

// A lazy `import()` of a file above this directory gets the URL `/../src/…`, which no phone can fetch.
process.env.EXPO_NO_METRO_LAZY = '1';

const config = createMetroConfig(__dirname);
config.watchFolders = ['assets', 'dev', 'node_modules', 'src'].map((name) =>
  path.join(__dirname, '..', name),
);

module.exports = config;
