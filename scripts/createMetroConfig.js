const path = require('node:path');

const { getSentryExpoConfig } = require('@sentry/react-native/metro');
const { withNativeWind } = require('nativewind/metro');

const repositoryRoot = path.dirname(__dirname);

/** Returns the Metro configuration of the Expo project at `projectRoot`: the root one or dev/. */
function createMetroConfig(projectRoot) {
  const config = getSentryExpoConfig(projectRoot, {
    includeWebReplay: false,
    includeWebFeedback: false,
  });
  config.transformer.getTransformOptions = async () => ({
    transform: {
      // A module is evaluated on first use, so start-up skips whatever Today does not call.
      inlineRequires: true,
      // It adds a getter for each export and serves tree shaking, which drops NativeWind's stylesheet.
      experimentalImportSupport: false,
    },
  });

  return withNativeWind(config, {
    input: path.join(repositoryRoot, 'src/global.css'),
    configPath: path.join(repositoryRoot, 'tailwind.config.js'),
    inlineRem: 16,
    disableTypeScriptGeneration: true,
  });
}

module.exports = { createMetroConfig };
