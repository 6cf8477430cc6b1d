import { screen, userEvent } from '@testing-library/react-native';

import { renderScreen } from '../../../tests/render-screen';
import { createMembership, createUser, NOW_MS, RIDER_ID } from '../../../tests/sample-documents';
import { createRefusal } from '../../../tests/test-api';
import { SignInScreen } from '../sign-in/sign-in-screen';
import { AccountScreen } from './account-screen';
import { DeleteAccountScreen } from './delete-account-screen';
import { PrivacyScreen } from './privacy-screen';

const CREDENTIAL = { id: 'credential' };
const PASSKEY = { id: 'passkey-1', name: 'Pixel 9', createdAt: NOW_MS, lastUsedAt: null };

const pressButton = (name) => userEvent.press(screen.getByRole('button', { name }));

function createPasskeyService(answer = jest.fn().mockResolvedValue(CREDENTIAL)) {
  return { deviceName: 'Pixel 9', createCredential: answer, getAssertion: answer };
}

describe('Account and privacy', () => {
  test.each([
    ['no membership', { [RIDER_ID]: null }],
    ['a pending application', [createMembership({ status: 'pending' })]],
    ['a suspension', [createMembership({ status: 'suspended' })]],
  ])('offers sign-out, export and deletion to a user with %s', async (_state, memberships) => {
    await renderScreen(AccountScreen, { documents: { memberships } });

    for (const name of ['Sign out', /^Export my data/, /^Delete account/]) {
      expect(screen.getByRole('button', { name })).toBeEnabled();
    }
  });

  test('signs out after a confirmation, also offline', async () => {
    const { services } = await renderScreen(AccountScreen, { isOnline: false });

    await pressButton('Sign out');
    await pressButton('Sign out');

    expect(services.auth.signOut).toHaveBeenCalled();
  });

  test('shares the export as a JSON file', async () => {
    const api = { 'accounts.exportData': () => ({ json: '{"users":{}}' }) };
    const { services } = await renderScreen(AccountScreen, { api });

    await pressButton(/^Export my data/);

    expect(services.sharing.shareFile).toHaveBeenCalledWith({
      fileName: 'liftgate-data.json',
      mimeType: 'application/json',
      text: '{"users":{}}',
    });
  });

  test('shows why an export failed', async () => {
    const api = { 'accounts.exportData': jest.fn().mockRejectedValue(new Error('Timeout')) };
    await renderScreen(AccountScreen, { api });

    await pressButton(/^Export my data/);

    expect(await screen.findByText(/Check your connection/)).toBeOnTheScreen();
  });
});

describe('Passkeys', () => {
  async function renderPasskeys(storedPasskeys, answer) {
    let passkeys = storedPasskeys;
    const api = {
      'passkeys.listPasskeys': () => passkeys,
      'passkeys.createRegistrationOptions': () => ({}),
      'passkeys.registerPasskey': jest.fn(({ name }) => (passkeys = [{ ...PASSKEY, name }])),
      'passkeys.removePasskey': () => (passkeys = []),
    };
    await renderScreen(AccountScreen, {
      api,
      services: { passkeys: createPasskeyService(answer) },
    });
    return api;
  }

  test('are hidden when the build has none', async () => {
    await renderScreen(AccountScreen);

    expect(screen.queryByText('Passkeys')).toBeNull();
  });

  test("a new one is listed under the phone's name", async () => {
    await renderPasskeys([]);

    await pressButton('Add a passkey');

    expect(await screen.findByText('Pixel 9')).toBeOnTheScreen();
  });

  test('dismissing the system sheet registers nothing and shows no error', async () => {
    const api = await renderPasskeys([], jest.fn().mockResolvedValue(null));

    await pressButton('Add a passkey');

    expect(api['passkeys.registerPasskey']).not.toHaveBeenCalled();
    expect(screen.queryByRole('alert')).toBeNull();
  });

  test('a failure on the phone is explained', async () => {
    await renderPasskeys([], jest.fn().mockRejectedValue(new Error('NotConfigured')));

    await pressButton('Add a passkey');

    expect(await screen.findByRole('alert')).toHaveTextContent(/couldn’t create a passkey/);
  });

  test('one is removed after a confirmation', async () => {
    await renderPasskeys([PASSKEY]);
    await screen.findByText('Pixel 9');

    await pressButton('Remove the passkey for Pixel 9');
    await pressButton('Remove');

    expect(await screen.findByText('Skip the email code')).toBeOnTheScreen();
  });
});

describe('Passkey sign-in', () => {
  async function signIn(signInWithPasskey) {
    const view = await renderScreen(SignInScreen, {
      userId: null,
      api: {
        'passkeys.createSignInOptions': () => ({}),
        'passkeys.signInWithPasskey': signInWithPasskey,
      },
      services: { passkeys: createPasskeyService() },
    });
    await pressButton('Use a passkey');
    return view;
  }

  test('is hidden when the build has no passkeys', async () => {
    await renderScreen(SignInScreen, { userId: null });

    expect(screen.queryByRole('button', { name: 'Use a passkey' })).toBeNull();
  });

  test("signs in with the server's token", async () => {
    const { services } = await signIn(() => ({ customToken: RIDER_ID }));

    expect(services.auth.signInWithToken).toHaveBeenCalledWith(RIDER_ID);
  });

  test('explains a removed passkey and stays signed out', async () => {
    const { services } = await signIn(jest.fn().mockRejectedValue(createRefusal('passkeyUnknown')));

    expect(await screen.findByRole('alert')).toHaveTextContent(/no longer linked/);
    expect(services.auth.signInWithToken).not.toHaveBeenCalled();
  });
});

describe('Delete account', () => {
  async function answerDialog(buttonName, deleteAccount = jest.fn()) {
    const api = { 'accounts.deleteAccount': deleteAccount };
    const view = await renderScreen(DeleteAccountScreen, { api });
    await pressButton('Delete my account');
    await pressButton(buttonName);
    return { ...view, deleteAccount };
  }

  test('deletes after the confirmation', async () => {
    const { deleteAccount } = await answerDialog('Delete for good');

    expect(deleteAccount).toHaveBeenCalledTimes(1);
  });

  test('deletes nothing when the confirmation is cancelled', async () => {
    const { deleteAccount } = await answerDialog('Cancel');

    expect(deleteAccount).not.toHaveBeenCalled();
  });

  test('links the last admin to Admin', async () => {
    const refuse = jest.fn().mockRejectedValue(createRefusal('lastAdmin'));
    const { navigate } = await answerDialog('Delete for good', refuse);

    await userEvent.press(await screen.findByRole('button', { name: 'Open Admin' }));

    expect(navigate).toHaveBeenCalledWith('Admin');
  });

  test('is disabled while offline', async () => {
    await renderScreen(DeleteAccountScreen, { isOnline: false });

    expect(screen.getByRole('button', { name: 'Delete my account' })).toBeDisabled();
  });

  test('a deletion on another phone signs this one out', async () => {
    const { services, putDocuments } = await renderScreen(PrivacyScreen);

    await putDocuments({ users: [createUser({ deletedAt: NOW_MS })] });

    expect(await screen.findByText('Your account has been deleted')).toBeOnTheScreen();
    expect(services.auth.signOut).toHaveBeenCalledTimes(1);
  });
});

test('Privacy credits OpenStreetMap, also when signed out', async () => {
  const { services } = await renderScreen(PrivacyScreen, { userId: null });

  await pressButton('© OpenStreetMap contributors');

  expect(services.links.openUrl).toHaveBeenCalledWith('https://www.openstreetmap.org/copyright');
});
