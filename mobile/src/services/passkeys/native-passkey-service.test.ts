import Constants from 'expo-constants';
import { get, isSupported } from 'react-native-passkeys';

import { createNativePasskeyService } from './native-passkey-service';

jest.mock('expo-constants', () => ({ expoConfig: { extra: { environment: {} } } }));
jest.mock('react-native-passkeys', () => ({ get: jest.fn(), isSupported: jest.fn() }));

const OPTIONS = { challenge: 'challenge', rpId: 'liftgate.example' };

function createService({ domain = OPTIONS.rpId, isPhoneSupported = true } = {}) {
  Constants.expoConfig.extra.environment.PASSKEY_DOMAIN = domain;
  isSupported.mockReturnValue(isPhoneSupported);
  return createNativePasskeyService();
}

test.each([{ domain: '' }, { isPhoneSupported: false }])('there is no service with %o', (setup) => {
  expect(createService(setup)).toBeNull();
});

test.each([
  [
    'iOS',
    Object.assign(new Error('Der Vorgang wurde abgebrochen.'), { code: 'ERR_USER_CANCELLED' }),
  ],
  ['Android', Object.assign(new Error('UserCancelled'), { code: 'Passkey Get' })],
])('a sheet dismissed on %s gives null', async (_platform, error) => {
  get.mockRejectedValue(error);

  expect(await createService().getAssertion(OPTIONS)).toBeNull();
});

test('any other failure is thrown', async () => {
  get.mockRejectedValue(new Error('NoCredentials'));

  await expect(createService().getAssertion(OPTIONS)).rejects.toThrow('NoCredentials');
});
