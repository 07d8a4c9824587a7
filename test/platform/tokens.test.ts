import { createKeychainTokens } from '../../src/services/native/tokens';

const ERROR_CODE = {
  AUTH_INVALIDATED: 'E_AUTH_INVALIDATED',
  INTERNAL_ERROR: 'E_INTERNAL_ERROR',
};

const readFrom = getGenericPassword =>
  createKeychainTokens({ ERROR_CODE, getGenericPassword }).read();

test('the keychain gives its token, or none', async () => {
  expect(await readFrom(async () => ({ password: 'token' }))).toBe('token');
  expect(await readFrom(async () => false)).toBeNull();
});

test.each(Object.values(ERROR_CODE))('after %s there is none', async code => {
  expect(await readFrom(() => Promise.reject({ code }))).toBeNull();
});

test('a keychain that is only locked does not end the session', async () => {
  const locked = { code: 'E_AUTH_INTERACTION_NOT_ALLOWED' };

  await expect(readFrom(() => Promise.reject(locked))).rejects.toBe(locked);
});
