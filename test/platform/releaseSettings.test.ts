import { spawnSync } from 'node:child_process';
import { checkReleaseSettings } from '../../scripts/checkReleaseSettings';

/** A process of its own, as Metro has under Gradle or Xcode. */
function compileEntry(settings) {
  return spawnSync(
    process.execPath,
    ['-p', "require('@babel/core').transformFileSync('index.js').code"],
    { env: settings, encoding: 'utf8' },
  );
}

test.each([
  undefined,
  '',
  'api.example.com',
  'http://api.example.com',
  'https://',
  'https://api.example.com ',
  'https://api.example.com?key=1',
])('a release refuses %j as its backend', BACKEND_URL => {
  expect(() => checkReleaseSettings({ BACKEND_URL })).toThrow('BACKEND_URL');
});

test('a release refuses a DSN that is no https address', () => {
  const settings = {
    BACKEND_URL: 'https://example.com/api/',
    SENTRY_DSN: 'key',
  };
  expect(() => checkReleaseSettings(settings)).toThrow('SENTRY_DSN');
});

test('compiling the release entry fails without an https backend', () => {
  const { status, stderr } = compileEntry({
    BACKEND_URL: 'http://example.com',
  });
  expect(status).toBe(1);
  expect(stderr).toContain('A release needs BACKEND_URL');
});

test('compiling the release entry writes its settings in', () => {
  const { stdout } = compileEntry({ BACKEND_URL: 'https://api.example.com' });
  expect(stdout).toMatch(/backendUrl: ?"https:\/\/api\.example\.com"/);
  expect(stdout).not.toContain('process.env');
});
