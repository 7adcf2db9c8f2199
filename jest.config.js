const phone = (platform) => ({
  displayName: platform,
  preset: `jest-expo/${platform}`,
  transform: { '\\.mjs$': 'babel-jest' },
  testMatch: ['**/*.test.js'],
  modulePathIgnorePatterns: ['<rootDir>/dist'],
  setupFiles: ['react-native-gesture-handler/jestSetup'],
  setupFilesAfterEnv: ['<rootDir>/testing/setup.js'],
});

module.exports = { projects: [phone('ios'), phone('android')], testTimeout: 60_000 };
