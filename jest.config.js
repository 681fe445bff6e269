const esModulePackages = [
  '(jest-)?react-native',
  '@react-native',
  '@react-navigation',
  '@reduxjs',
  '@shopify/flash-list',
  'expo',
  '@expo',
  'immer',
  'nativewind',
  'react-redux',
  'standard-navigation',
];

const sharedConfig = {
  roots: ['<rootDir>/src'],
  moduleNameMapper: {
    '\\.css$': '<rootDir>/src/testing/emptyModule.js',
    '^@/(.*)$': '<rootDir>/src/$1',
  },
};

function createScreenProject(platform) {
  return {
    ...sharedConfig,
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: ['**/*.test.tsx'],
    // React's scheduler needs the real setImmediate.
    fakeTimers: { enableGlobally: true, doNotFake: ['setImmediate'] },
    transformIgnorePatterns: [`node_modules/(?!${esModulePackages.join('|')})`],
    setupFiles: ['react-native-gesture-handler/jestSetup'],
    setupFilesAfterEnv: ['<rootDir>/src/testing/setupScreens.tsx'],
  };
}

module.exports = {
  testTimeout: 30_000,
  projects: [
    {
      ...sharedConfig,
      displayName: 'node',
      testMatch: ['**/*.test.ts'],
      transform: {
        '\\.tsx?$': ['babel-jest', { configFile: false, presets: ['babel-preset-expo'] }],
      },
    },
    createScreenProject('ios'),
    createScreenProject('android'),
  ],
};
