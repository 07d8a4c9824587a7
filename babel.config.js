const path = require('node:path');
const { checkReleaseSettings } = require('./scripts/checkReleaseSettings');

const INLINE_SETTINGS = 'transform-inline-environment-variables';
const is = file => filename => filename === path.join(__dirname, file);

// Every release compiles index.js, whether npm, Gradle or Xcode drives it.
const refuseBadSettings = () => ({ pre: () => checkReleaseSettings() });

module.exports = {
  presets: ['module:@react-native/babel-preset'],
  plugins: [
    // zod ships `export * as`, which React Native's preset does not transform.
    '@babel/plugin-transform-export-namespace-from',
    'react-native-worklets/plugin',
  ],
  overrides: [
    { test: is('index.js'), plugins: [refuseBadSettings, INLINE_SETTINGS] },
    { test: is('dev/phone/index.js'), plugins: [INLINE_SETTINGS] },
  ],
};
