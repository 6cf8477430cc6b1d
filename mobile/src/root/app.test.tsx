import { API_VERSION } from '@liftgate/domain/api-version';
import { act, renderAsync, screen, userEvent, waitFor } from '@testing-library/react-native';

import { renderApp } from '../../tests/render-app';
import { setUpServices } from '../../tests/render-screen';
import {
  createMatchedRide,
  createMembership,
  createUserDetails,
  DRIVER_ID,
  RIDER_ID,
} from '../../tests/sample-documents';
import { createMessage } from '../../tests/sample-messages';
import { createApp } from './create-app';

const CHAT_URL = 'liftgate://rides/ride-1/chat';
const documents = { rides: [createMatchedRide()], messages: [createMessage()] };

const findHome = () => screen.findByRole('button', { name: 'Where to?' });
const getStoredText = ({ items }) => [...items.values()].join();

/** Runs the app until Home's ride has been saved to the phone. */
async function renderAppWithSavedRide() {
  const app = await renderApp({ documents });
  await waitFor(() => expect(getStoredText(app.services.storage)).toContain('NB JK 482'));
  return app;
}

describe('the language of mail', () => {
  const SPANISH_DETAILS = {
    userDetails: { [RIDER_ID]: { ...createUserDetails(), language: 'es-MX' } },
  };

  test('becomes the phone’s at launch', async () => {
    const { services } = await renderApp({ documents: SPANISH_DETAILS });
    await findHome();

    expect(services.store.getDocument('userDetails', RIDER_ID).language).toBe('en-GB');
  });

  test('is written once, although another phone changes it back', async () => {
    const { services, putDocuments } = await renderApp({ documents: SPANISH_DETAILS });
    await findHome();

    await putDocuments(SPANISH_DETAILS);

    expect(services.store.getDocument('userDetails', RIDER_ID).language).toBe('es-MX');
  });
});

describe('session states', () => {
  test('a signed-out user sees Sign in', async () => {
    await renderApp({ userId: null });

    expect(screen.getByRole('heading', { name: 'Sign in or join' })).toBeOnTheScreen();
  });

  test.each(['pending', 'rejected', 'suspended', 'left'])(
    'a %s member has no tabs and reads no rides',
    async (status) => {
      const { services } = await renderApp({
        documents: { memberships: [createMembership({ status })] },
      });

      expect(screen.queryByRole('tab', { name: 'Home' })).toBeNull();
      expect(services.store.getListenerCount('rides')).toBe(0);
    },
  );

  test('approval opens Home with no restart', async () => {
    const { putDocuments } = await renderApp({
      documents: { memberships: [createMembership({ status: 'pending' })] },
    });

    await putDocuments({ memberships: [createMembership()] });

    expect(await findHome()).toBeOnTheScreen();
  });

  test('an app older than the API allows requires an update', async () => {
    await renderApp({ api: { 'status.getMinimumApiVersion': () => API_VERSION + 1 } });

    expect(await screen.findByText('Time to update Liftgate')).toBeOnTheScreen();
  });

  test('the update screen opens the app’s store page', async () => {
    const { services } = await renderApp({
      api: { 'status.getMinimumApiVersion': () => API_VERSION + 1 },
    });

    await userEvent.press(await screen.findByRole('button', { name: 'Update Liftgate' }));

    expect(services.links.openUrl).toHaveBeenCalledWith('https://store.example.com/liftgate');
  });

  test('a session that cannot load offline explains why and offers to sign out', async () => {
    await renderApp({ isOnline: false, failures: { memberships: 'pending' } });
    expect(screen.getByText('You’re offline')).toBeOnTheScreen();

    await userEvent.press(screen.getByRole('button', { name: 'Sign out' }));

    expect(await screen.findByRole('heading', { name: 'Sign in or join' })).toBeOnTheScreen();
  });
});

test('a crash shows a screen from which the app starts again', async () => {
  const consoleError = jest.spyOn(console, 'error').mockImplementation(() => {});
  const { services } = setUpServices({
    userId: null,
    api: { 'status.getMinimumApiVersion': () => 1 },
  });
  services.push.onAlertOpened.mockImplementationOnce(() => {
    throw new Error('The native module is missing.');
  });
  const App = createApp(services);
  await renderAsync(<App />);

  await userEvent.press(await screen.findByRole('button', { name: 'Try again' }));

  expect(await screen.findByRole('heading', { name: 'Sign in or join' })).toBeOnTheScreen();
  consoleError.mockRestore();
});

describe('stored data', () => {
  async function restartWithSilentBackend({ auth, storage }) {
    await screen.unmountAsync();
    const collections = ['userDetails', 'memberships', 'communities', 'rides', 'users'];
    return renderApp({
      services: { storage, auth: { ...auth, onUserChange: () => () => {} } },
      failures: Object.fromEntries(collections.map((name) => [name, 'pending'])),
    });
  }

  test('a returning user sees Home and their ride before Auth or Firestore answers', async () => {
    const { services } = await renderAppWithSavedRide();

    await restartWithSilentBackend(services);

    expect(await screen.findByRole('button', { name: /Today, 07:40/ })).toBeOnTheScreen();
  });

  test('a ride that only Home had listed opens with no answer from Firestore', async () => {
    const { services } = await renderAppWithSavedRide();
    const { openUrl } = await restartWithSilentBackend(services);

    await openUrl('liftgate://rides/ride-1');

    expect(await screen.findByText('NB JK 482')).toBeOnTheScreen();
  });

  test('signing out deletes all stored data and alerts', async () => {
    const { services } = await renderAppWithSavedRide();

    await act(() => services.auth.signOut());

    expect([...services.storage.items.keys()]).toEqual([]);
    expect(services.push.clearAlerts).toHaveBeenCalled();
    expect(services.sharing.deleteSharedFiles).toHaveBeenCalled();
  });

  test('losing membership deletes the community’s data and ends its listeners', async () => {
    const { services, putDocuments } = await renderAppWithSavedRide();

    await putDocuments({ memberships: [createMembership({ status: 'suspended' })] });

    expect(getStoredText(services.storage)).not.toContain('NB JK 482');
    expect(services.store.getListenerCount('rides')).toBe(0);
  });

  test('losing membership closes an open dialog', async () => {
    const { openUrl, putDocuments } = await renderApp({ documents });
    await openUrl(CHAT_URL);
    await userEvent.paste(screen.getByLabelText('Message Jonas'), 'An unsent draft');
    await userEvent.press(screen.getByRole('button', { name: 'Back' }));
    const keepEditingButton = screen.getByRole('button', { name: 'Keep editing' });

    await putDocuments({ memberships: [createMembership({ status: 'suspended' })] });

    expect(keepEditingButton).not.toBeOnTheScreen();
  });

  test('the previous user’s data is deleted when Auth restores another user', async () => {
    const { storage } = (await renderAppWithSavedRide()).services;
    await screen.unmountAsync();

    await renderApp({ userId: DRIVER_ID, services: { storage } });

    expect([...storage.items.keys()].filter((key) => key.includes(RIDER_ID))).toEqual([]);
  });
});

describe('deep links', () => {
  test('a link opens its screen, and Back leads to Home', async () => {
    const { openUrl } = await renderApp({ documents });
    await openUrl(CHAT_URL);
    expect(await screen.findByText('Leaving the house now.')).toBeOnTheScreen();

    await userEvent.press(screen.getByRole('button', { name: 'Back' }));

    expect(await findHome()).toBeOnTheScreen();
  });

  test('a link that arrives when signed out opens after the sign-in', async () => {
    const { openUrl, services } = await renderApp({ documents, userId: null });
    await openUrl(CHAT_URL);

    await act(() => services.auth.signInWithToken(RIDER_ID));

    expect(await screen.findByText('Leaving the house now.')).toBeOnTheScreen();
  });

  test('a link to another ride’s chat does not carry the draft over', async () => {
    const rides = [createMatchedRide(), createMatchedRide({ id: 'ride-2' })];
    const { openUrl } = await renderApp({ documents: { rides } });
    await openUrl(CHAT_URL);
    await userEvent.paste(screen.getByLabelText('Message Jonas'), 'For the first ride');

    await openUrl('liftgate://rides/ride-2/chat');

    expect(screen.getByLabelText('Message Jonas')).toHaveDisplayValue('');
  });

  test.each(['liftgate://unknown', 'liftgate://rides/a%2Fb', 'https://example.com/wallet'])(
    '%s leaves the user on Home',
    async (url) => {
      const { openUrl } = await renderApp();

      await openUrl(url);

      expect(await findHome()).toBeOnTheScreen();
    },
  );
});
