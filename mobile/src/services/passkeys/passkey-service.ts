import type { PasskeyAssertion, PasskeyRegistration } from '@liftgate/domain/passkeys';

import type { ApiOutputs } from '../../contexts/api-context';

/** Each method shows the system's passkey sheet, and resolves to null when it is dismissed. */
export interface PasskeyService {
  /** Names a new passkey in the user's list. */
  deviceName: string | null;
  createCredential(
    options: ApiOutputs['passkeys']['createRegistrationOptions'],
  ): Promise<PasskeyRegistration['credential'] | null>;
  getAssertion(
    options: ApiOutputs['passkeys']['createSignInOptions'],
  ): Promise<PasskeyAssertion | null>;
}
