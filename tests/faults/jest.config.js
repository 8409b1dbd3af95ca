const { projects } = require('../../jest.config');

module.exports = {
  ...projects.find(({ displayName }) => displayName === 'logic'),
  displayName: 'faults',
  rootDir: '../..',
  testMatch: ['<rootDir>/tests/faults/*.faults.ts'],
  testTimeout: 300_000,
};
