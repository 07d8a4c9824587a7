const path = require('node:path');
const { checkReleaseSettings } = require('./scripts/checkReleaseSettings');

const is = file => filename => filename === path.join(__dirname, file);
const inlineSettings = { plugins: ['transform-inline-environment-variables'] };

// Every release compiles index.js, whether npm, Gradle or Xcode drives it.
function releaseSettings() {
  checkReleaseSettings();
  return inlineSettings;
}

module.exports = {
  presets: ['module:@react-native/babel-preset'],
  plugins: [
    // zod ships `export * as`, which React Native's preset does not transform.
    '@babel/plugin-transform-export-namespace-from',
    'react-native-worklets/plugin',
  ],
  overrides: [
    { test: is('index.js'), presets: [releaseSettings] },
    { test: is('dev/phone/index.js'), ...inlineSettings },
  ],
};
