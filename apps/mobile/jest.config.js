const { availableParallelism } = require('node:os');

const TRANSFORMED_PACKAGES = [
  '@?react-native',
  '@?expo',
  'standard-navigation',
  'marked',
  'github-slugger',
  '@jsamr',
  'until-async',
  'rettime',
  '@open-draft',
];

function createProject(platform, testMatch) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch,
    clearMocks: true,
    setupFilesAfterEnv: ['<rootDir>/test/native-mocks.ts'],
    transform: { '\\.mjs$': 'babel-jest' },
    transformIgnorePatterns: [
      `/node_modules/(?!(.*/node_modules/)?(${TRANSFORMED_PACKAGES.join('|')}))`,
      '/react-native-(reanimated|worklets)/plugin/',
      '/@react-native/babel-preset/',
    ],
    moduleNameMapper: {
      '^@/(.*)$': '<rootDir>/src/$1',
      '^@test/(.*)$': '<rootDir>/test/$1',
      // The Node builds, so that msw intercepts the requests of axios.
      '^axios$': require.resolve('axios'),
      '^msw/node$': require.resolve('msw/node').replace(/\.mjs$/, '.js'),
    },
  };
}

// Components and adapters (.test.tsx) run under both presets; platform-independent rules run once.
module.exports = {
  // The first test of a file includes transforming the modules that load lazily.
  testTimeout: 120_000,
  // Jest's default leaves one of two cores idle.
  maxWorkers: Math.min(4, availableParallelism()),
  workerIdleMemoryLimit: '1500MB',
  projects: [
    createProject('ios', ['<rootDir>/**/*.test.ts?(x)']),
    createProject('android', ['<rootDir>/**/*.test.tsx']),
  ],
};
