const { getDefaultConfig, mergeConfig } = require('@react-native/metro-config');

const { BACKEND_URL, SENTRY_DSN } = process.env;

module.exports = mergeConfig(getDefaultConfig(__dirname), {
  // Babel writes these into the entry file, so a copy cached with other values is wrong.
  cacheVersion: JSON.stringify([BACKEND_URL, SENTRY_DSN]),
});
