const moduleNameMapper = { '^@/(.*)$': '<rootDir>/src/$1', '^@test/(.*)$': '<rootDir>/test/$1' };

function createNodeProject(displayName, testMatch) {
  return {
    displayName,
    testEnvironment: 'node',
    testMatch,
    moduleNameMapper,
    transform: { '\\.ts$': ['babel-jest', { caller: { name: 'metro', platform: 'ios' } }] },
  };
}

function createNativeProject(platform) {
  const preset = require(`jest-expo/${platform}/jest-preset`);
  const [nodeModulesPattern, ...otherPatterns] = preset.transformIgnorePatterns;
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: ['<rootDir>/src/**/*.test.{ts,tsx}'],
    moduleNameMapper,
    resolver: 'react-native-worklets/jest/resolver.js',
    setupFiles: ['react-native-gesture-handler/jestSetup', '<rootDir>/test/setup/nativeMocks.ts'],
    setupFilesAfterEnv: ['<rootDir>/test/setup/resetDeviceState.ts'],
    // The firebase package ships ES modules, which Jest loads only after Babel.
    transform: { '\\.mjs$': 'babel-jest' },
    transformIgnorePatterns: [
      nodeModulesPattern.replace('(?!(', '(?!(firebase|@firebase|'),
      ...otherPatterns,
    ],
  };
}

module.exports = {
  // A cold first render under a native preset takes several seconds.
  testTimeout: 60_000,
  projects: [
    createNodeProject('node', ['<rootDir>/{domain,functions,dev}/**/*.test.ts']),
    createNativeProject('ios'),
    createNativeProject('android'),
    createNodeProject('backend', ['<rootDir>/test/backend/**/*.test.ts']),
    createNodeProject('samples', ['<rootDir>/test/samples/**/*.test.ts']),
  ],
};
