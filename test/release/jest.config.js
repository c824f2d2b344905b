const { projects } = require('../../jest.config');

// These make real builds, which take minutes, so a plain `jest` leaves them out.
module.exports = {
  ...projects.find(({ displayName }) => displayName === 'node'),
  displayName: 'release',
  rootDir: '../..',
  testMatch: ['**/test/release/*.check.ts'],
  testTimeout: 20 * 60_000,
  maxWorkers: 1,
};
