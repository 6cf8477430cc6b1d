import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { onlineManager } from '@tanstack/react-query';
import { act, renderAsync } from '@testing-library/react-native';
import type { ComponentType } from 'react';

import { AppProviders } from '../src/root/app-providers';
import { DataProvider } from '../src/root/data-provider';
import { SessionProvider } from '../src/root/session-provider';
import { UserScopeContext } from '../src/contexts/session-context';
import type { AppServices } from '../src/services/app-services';
import type { CollectionName } from '../src/services/document-store';
import { createUserStorage } from '../src/services/user-storage';
import type { Documents } from './memory-store';
import {
  createCommunity,
  createMembership,
  createUser,
  createUserDetails,
  DRIVER_ID,
  NOW_MS,
  RIDER_ID,
} from './sample-documents';
import type { ApiHandlers } from './test-api';
import { createTestServices } from './test-services';

export interface TestAppOptions {
  /** Added to the defaults: the community, both sample users, and an approved membership. */
  documents?: Documents;
  api?: ApiHandlers;
  /** Defaults to `RIDER_ID`. Null is signed out. */
  userId?: string | null;
  isOnline?: boolean;
  nowMs?: number;
  /** Collections whose listeners never answer (`'pending'`) or end with an error. */
  failures?: Partial<Record<CollectionName, Error | 'pending'>>;
  services?: Partial<AppServices>;
}

export function setUpServices(options: TestAppOptions = {}) {
  const { api = {}, userId = RIDER_ID, isOnline = true, nowMs = NOW_MS } = options;
  const services = { ...createTestServices({ api, userId, nowMs }), ...options.services };
  const memberId = userId ?? RIDER_ID;

  services.store.putDocuments({
    communities: [createCommunity()],
    memberships: [createMembership({ userId: memberId })],
    userDetails: { [memberId]: createUserDetails() },
    users: [RIDER_ID, DRIVER_ID, memberId].map((id) => createUser({ id })),
  });
  services.store.putDocuments(options.documents ?? {});
  for (const [collection, failure] of Object.entries(options.failures ?? {})) {
    services.store.setFailure(collection, failure);
  }
  onlineManager.setOnline(isOnline);

  return {
    services,
    /** Changes documents as the server would, and waits for the screen to follow. */
    putDocuments: (documents: Documents) => act(async () => services.store.putDocuments(documents)),
    setOnline: (isNowOnline: boolean) => act(async () => onlineManager.setOnline(isNowOnline)),
    setNow: (timeMs: number) => act(async () => services.clock.setNow(timeMs)),
  };
}

const Stack = createNativeStackNavigator();
const PreviousScreen = () => null;

/**
 * Renders one screen in a real navigator, above a blank one. The returned `navigate` mock receives
 * the name and params of each other route that the screen opens, and `goBack` each return.
 */
export async function renderScreen(
  Screen: ComponentType<never>,
  { params, ...options }: TestAppOptions & { params?: object } = {},
) {
  const testApp = setUpServices(options);
  const { services } = testApp;
  const navigate = jest.fn();
  const goBack = jest.fn();

  const navigator = (
    <NavigationContainer
      initialState={{ routes: [{ name: 'Previous' }, { name: 'Subject', params }] }}
      onStateChange={(state) => state?.routes.length === 1 && goBack()}
      onUnhandledAction={({ payload }) =>
        payload?.params ? navigate(payload.name, payload.params) : navigate(payload?.name)
      }
    >
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        <Stack.Screen name="Previous" component={PreviousScreen} />
        <Stack.Screen name="Subject" component={Screen} />
      </Stack.Navigator>
    </NavigationContainer>
  );

  const userId = await services.auth.getUserId();
  const scope = userId && {
    id: 1,
    userId,
    storage: createUserStorage(services.storage, userId),
    reset: jest.fn(),
  };

  await renderAsync(
    <AppProviders services={services}>
      <DataProvider storage={null}>
        {scope ? (
          <UserScopeContext value={scope}>
            <SessionProvider>{navigator}</SessionProvider>
          </UserScopeContext>
        ) : (
          navigator
        )}
      </DataProvider>
    </AppProviders>,
  );

  return { ...testApp, navigate, goBack };
}
