const moduleNameMapper = {
  '\\.css$': '<rootDir>/test/support/emptyStylesheet.js',
  '^@/(.*)$': '<rootDir>/src/$1',
  '^@test/(.*)$': '<rootDir>/test/$1',
  '^@dev/(.*)$': '<rootDir>/dev/$1',
};
const roots = ['<rootDir>/src', '<rootDir>/dev', '<rootDir>/test'];

// Tests of local dates and clock changes expect this zone on every machine.
process.env.TZ = 'Europe/London';

/** Rules, stores and services hold no React Native code, so they run once, on Node. */
const logicProject = {
  displayName: 'logic',
  roots,
  testEnvironment: 'node',
  testMatch: ['<rootDir>/{src,dev}/**/*.test.ts'],
  moduleNameMapper,
  transform: {
    '\\.[jt]sx?$': ['babel-jest', { configFile: false, presets: ['babel-preset-expo'] }],
  },
  transformIgnorePatterns: ['/node_modules/(?!fast-check|pure-rand|expo)'],
};

function createScreenProject(platform) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    roots,
    testMatch: ['<rootDir>/test/screens/**/*.test.tsx'],
    moduleNameMapper,
    resolver: 'react-native-reanimated/jest/resolver',
    setupFilesAfterEnv: ['<rootDir>/test/support/mockNativeModules.ts'],
  };
}

module.exports = {
  projects: [logicProject, createScreenProject('ios'), createScreenProject('android')],
  // A file's first test also transforms and loads the routes that it opens.
  testTimeout: 180_000,
  workerIdleMemoryLimit: '1500MB',
};
