import Constants from 'expo-constants';
import { create, get, isSupported } from 'react-native-passkeys';

import type { PasskeyService } from './passkey-service';

/** iOS reports a dismissed sheet in the error's code, and Android in its message. */
function ignoreCancellation(error: Error & { code?: string }): null {
  if (error.code === 'ERR_USER_CANCELLED' || error.message.includes('UserCancelled')) return null;
  throw error;
}

/** Returns null when the build has no relying-party domain, or the phone has no passkeys. */
export function createNativePasskeyService(): PasskeyService | null {
  if (!Constants.expoConfig?.extra?.environment?.PASSKEY_DOMAIN || !isSupported()) return null;
  return {
    deviceName: Constants.deviceName ?? null,
    createCredential: (options) => create(options).catch(ignoreCancellation),
    getAssertion: ({ challenge, rpId, timeout, userVerification }) =>
      get({ challenge, rpId, timeout, userVerification }).catch(ignoreCancellation),
  };
}
