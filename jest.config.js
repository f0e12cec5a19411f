// Keeps Node's global fetch; jest-expo otherwise installs expo/fetch on top of a stubbed native module.
process.env.EXPO_PUBLIC_USE_RN_FETCH = '1';

const transformedPackages =
  'react-native|@react-native|expo|@expo|@react-navigation|standard-navigation|@gorhom|immer|react-redux';

const createScreenProject = (platform) => ({
  displayName: platform,
  preset: `jest-expo/${platform}`,
  testMatch: ['<rootDir>/src/**/*.test.tsx'],
  setupFilesAfterEnv: ['<rootDir>/test/jest/setup.js'],
  moduleNameMapper: {
    // lib/commonjs is precompiled with an older Reanimated plugin; Metro resolves src/ on iOS and Android.
    '^(react-native-draggable-flatlist|@gorhom/bottom-sheet)$': '$1/src',
  },
  transform: { '\\.mjs$': 'babel-jest', '\\.css$': ['<rootDir>/test/jest/cssTransformer.js', { platform }] },
  transformIgnorePatterns: [
    `/node_modules/(?!(${transformedPackages}))`,
    '/node_modules/react-native-reanimated/plugin/',
    '/node_modules/@react-native/babel-preset/',
  ],
});

const createNodeProject = (displayName, testMatch) => ({
  displayName,
  testMatch,
  testEnvironment: 'node',
  transform: {
    '\\.ts$': [
      'babel-jest',
      {
        configFile: false,
        presets: ['@babel/preset-typescript'],
        plugins: ['@babel/plugin-transform-modules-commonjs'],
      },
    ],
  },
});

module.exports = {
  testTimeout: 60_000,
  projects: [
    createNodeProject('unit', ['<rootDir>/{domain,src,test/sync,test/storage}/**/*.test.ts']),
    {
      ...createNodeProject('server', ['<rootDir>/test/server/**/*.test.ts']),
      setupFilesAfterEnv: ['<rootDir>/test/jest/serverSetup.js'],
    },
    createScreenProject('ios'),
    createScreenProject('android'),
  ],
};
