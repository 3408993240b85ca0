const moduleNameMapper = {
  '^@/(.*)$': '<rootDir>/src/$1',
  '^@test/(.*)$': '<rootDir>/test/$1',
  '^@dev/(.*)$': '<rootDir>/dev/$1',
};

/** Rules, stores and services hold no React Native code, so they run once, on Node. */
const logicProject = {
  displayName: 'logic',
  testEnvironment: 'node',
  testMatch: ['<rootDir>/{src,dev}/**/*.test.ts'],
  moduleNameMapper,
  transform: {
    '\\.[jt]sx?$': ['babel-jest', { configFile: false, presets: ['babel-preset-expo'] }],
  },
  transformIgnorePatterns: ['/node_modules/(?!fast-check|pure-rand|expo)'],
};

module.exports = { projects: [logicProject] };
