const path = require('node:path');

const { getDefaultConfig } = require('expo/metro-config');
const { withNativeWind } = require('nativewind/metro');

// A lazy `import()` of a file above this directory gets the URL `/../src/…`, which no phone can fetch.
process.env.EXPO_NO_METRO_LAZY = '1';

const repositoryRoot = path.dirname(__dirname);
const config = getDefaultConfig(__dirname);
config.watchFolders = ['assets', 'dev', 'node_modules', 'src'].map((name) =>
  path.join(repositoryRoot, name),
);

module.exports = withNativeWind(config, {
  input: path.join(repositoryRoot, 'src/global.css'),
  configPath: path.join(repositoryRoot, 'tailwind.config.js'),
  inlineRem: 16,
  disableTypeScriptGeneration: true,
});
