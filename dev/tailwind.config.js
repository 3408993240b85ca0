const rootConfig = require('../tailwind.config');

// NativeWind finds this file, and its own output, from the working directory. A phone therefore
// gets no styles unless Expo is started inside dev/, as `npm run dev:app` does.
module.exports = {
  ...rootConfig,
  content: { relative: true, files: ['../src/**/*.{ts,tsx}', './*.tsx', './panel/*.tsx'] },
};
