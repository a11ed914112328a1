// *.test.tsx runs under both phone presets. *.test.ts runs in Node, on both sides of the date line.
const nodeProject = require('./test/jest/nodeProject');

process.env.TZ = 'UTC';

const UNCOMPILED_PACKAGE_PREFIXES = [
  'react-native',
  '@react-native',
  'expo',
  '@expo',
  '@react-navigation',
  'standard-navigation',
  '@shopify/flash-list',
  'supercluster',
  'kdbush',
  'eventsource-parser',
];

const phoneProjects = ['ios', 'android'].map((platform) => ({
  displayName: platform,
  preset: `jest-expo/${platform}`,
  roots: nodeProject.roots,
  testMatch: ['**/*.test.tsx'],
  // A real timer would set state inside or outside act(), depending on the machine's load.
  fakeTimers: { enableGlobally: true },
  resolver: 'react-native-reanimated/jest/resolver',
  setupFilesAfterEnv: ['<rootDir>/test/jest/setupNativeModules.ts'],
  transformIgnorePatterns: [
    `/node_modules/(?!(${UNCOMPILED_PACKAGE_PREFIXES.join('|')}))`,
    '/node_modules/@react-native/babel-preset/',
  ],
}));

// Honolulu is UTC-10. Auckland is UTC+13 in January and changes its clocks in April and September.
const timeZoneProjects = ['Pacific/Honolulu', 'Pacific/Auckland'].map((timeZone) => ({
  ...nodeProject,
  displayName: timeZone,
  testMatch: ['<rootDir>/src/**/*.test.ts'],
  testEnvironment: '<rootDir>/test/jest/TimeZoneEnvironment.js',
  testEnvironmentOptions: { timeZone },
}));

const buildProject = {
  ...nodeProject,
  displayName: 'build',
  testMatch: ['<rootDir>/test/build/*.test.ts'],
};

module.exports = {
  projects: [...phoneProjects, ...timeZoneProjects, buildProject],
  maxWorkers: '100%',
  testTimeout: 60_000,
};
