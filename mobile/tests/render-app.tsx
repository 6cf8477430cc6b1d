import { act, renderAsync } from '@testing-library/react-native';

import { AppProviders } from '../src/root/app-providers';
import { SessionRoot } from '../src/root/session-root';
import { setUpServices, type TestAppOptions } from './render-screen';

/** The calls that the app and its Home screen make at launch. */
const LAUNCH_API = {
  'status.getMinimumApiVersion': () => 1,
  'addresses.listNotableDestinations': () => [],
};

/** Renders the whole app, with every screen and the persisted cache. */
export async function renderApp(options: TestAppOptions = {}) {
  const testApp = setUpServices({ ...options, api: { ...LAUNCH_API, ...options.api } });
  const { services } = testApp;

  await renderAsync(
    <AppProviders services={services}>
      <SessionRoot />
    </AppProviders>,
  );

  return { ...testApp, openUrl: (url: string) => act(async () => services.links.emitUrl(url)) };
}
