// Jest settings for code that needs no React Native: models, storage, sync and the stores.
const path = require('node:path');

module.exports = {
  rootDir: path.resolve(__dirname, '../..'),
  roots: ['<rootDir>/src', '<rootDir>/test'],
  moduleNameMapper: { '^@/(.*)$': '<rootDir>/src/$1', '^@test/(.*)$': '<rootDir>/test/$1' },
  transformIgnorePatterns: [
    '/node_modules/(?!(supercluster|kdbush|eventsource-parser|fast-check|pure-rand)/)',
  ],
};
