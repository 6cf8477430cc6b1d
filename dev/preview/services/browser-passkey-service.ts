import type { PasskeyService } from '@liftgate/mobile/src/services/passkeys/passkey-service';
import { startAuthentication, startRegistration } from '@simplewebauthn/browser';

function ignoreCancellation(error: Error): null {
  if (error.name === 'NotAllowedError') return null;
  throw error;
}

export const browserPasskeyService: PasskeyService = {
  deviceName: 'Browser preview',
  createCredential: (optionsJSON) => startRegistration({ optionsJSON }).catch(ignoreCancellation),
  getAssertion: (optionsJSON) => startAuthentication({ optionsJSON }).catch(ignoreCancellation),
};
