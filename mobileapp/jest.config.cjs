const { transformIgnorePatterns } = require('jest-expo/jest-preset');

const project = (platform) => ({
  displayName: platform,
  preset: `jest-expo/${platform}`,
  testMatch: ['<rootDir>/test/screens/**/*.test.js'],
  setupFiles: ['<rootDir>/test/support/deviceMocks.js'],
  // standard-navigation, which React Navigation uses, ships only as an ES module.
  transformIgnorePatterns: transformIgnorePatterns.map((pattern) =>
    pattern.replace('(?!(', '(?!(standard-navigation|'),
  ),
});

// The first test of a file also compiles the app.
module.exports = { projects: ['ios', 'android'].map(project), testTimeout: 180_000 };
