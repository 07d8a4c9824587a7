const ES_MODULE_PACKAGES = ['nanoid', 'p-queue', 'p-timeout'];

module.exports = {
  testEnvironment: 'node',
  roots: ['<rootDir>/test'],
  testMatch: ['**/*.test.ts'],
  // Reading a global through Jest's sandbox is slow, and these are read in tight loops.
  sandboxInjectedGlobals: ['Math', 'Number', 'Array', 'Float32Array'],
  maxWorkers: '100%',
  testTimeout: 30_000,
  transformIgnorePatterns: [
    `/node_modules/(?!(${ES_MODULE_PACKAGES.join('|')})/)`,
  ],
};
