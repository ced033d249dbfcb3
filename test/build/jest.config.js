module.exports = {
  testEnvironment: 'node',
  rootDir: '../..',
  roots: ['<rootDir>/test/build'],
  // A cold export compiles both bundles to Hermes bytecode.
  testTimeout: 900_000,
};
