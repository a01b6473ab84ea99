const UNTRANSPILED_PACKAGES = [
  '@expo',
  '@react-native',
  '@react-navigation',
  '@shopify/flash-list',
  'd3-',
  'expo',
  'internmap',
  'lucide-react-native',
  'react-native',
  'standard-navigation',
];

function createProject(platform) {
  const { transform } = require(`jest-expo/${platform}/jest-preset`);
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    roots: ['<rootDir>/src', '<rootDir>/test'],
    testMatch: ['**/*.test.js'],
    resolver: 'react-native-worklets/jest/resolver.js',
    moduleNameMapper: {
      '^@/(.*)$': '<rootDir>/src/$1',
      '^@test/(.*)$': '<rootDir>/test/$1',
      // The tests call the real server, which takes the build that has Node's HTTP adapter.
      '^axios$': require.resolve('axios'),
    },
    transform: { '\\.mjs$': transform['\\.[jt]sx?$'] },
    transformIgnorePatterns: [
      `/node_modules/(?!(${UNTRANSPILED_PACKAGES.join('|')}))`,
      '/node_modules/react-native-reanimated/plugin/',
      '/node_modules/@react-native/babel-preset/',
    ],
    setupFiles: ['react-native-gesture-handler/jestSetup.js'],
    setupFilesAfterEnv: ['<rootDir>/test/setup.js'],
  };
}

module.exports = {
  projects: [createProject('ios'), createProject('android')],
  globalSetup: './test/globalSetup.js',
  globalTeardown: './test/globalTeardown.js',
  testTimeout: 90_000,
  // Every screen test file loads the whole app, and a worker keeps that memory.
  workerIdleMemoryLimit: '1500MB',
};
