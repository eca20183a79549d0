function project(platform) {
  const { transform, transformIgnorePatterns } = require(`jest-expo/${platform}/jest-preset`);
  return {
    preset: `jest-expo/${platform}`,
    roots: ['<rootDir>/src'],
    setupFiles: ['react-native-gesture-handler/jestSetup', '<rootDir>/jest.setup.js'],
    // Some packages ship only ES modules, which jest cannot load as they are.
    transform: { '\\.mjs$': transform['\\.[jt]sx?$'] },
    transformIgnorePatterns: transformIgnorePatterns.map((pattern) => `${pattern}(?!.*\\.mjs$)`),
  };
}

module.exports = { projects: [project('ios'), project('android')], testTimeout: 60_000 };
