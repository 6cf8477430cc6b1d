import { expect, test } from '../e2e/support/fixtures';
import { getButton } from '../e2e/support/locators';
import { launchApp, openLink } from '../e2e/support/phone';
import { restartOffline, waitUntilStored } from '../e2e/support/restart';
import { capture } from './support/capture';

/** Each screen that loads data, by its deep link. No read answers, so any id will do. */
const SCREEN_PATHS = {
  home: 'home',
  drive: 'drive',
  history: 'history',
  wallet: 'wallet',
  profile: 'profile',
  ride: 'rides/any',
  tracking: 'rides/any/tracking',
  chat: 'rides/any/chat',
  rate: 'rides/any/rate',
  series: 'series/any',
  'series-drive': 'series/any/drive',
  receipt: 'receipts/any',
  card: 'card',
  'payout-account': 'payout-account',
  karma: 'karma',
  'member-profile': 'members/any',
  vehicle: 'vehicle',
  licence: 'licence',
  account: 'account',
  notifications: 'notifications',
  announcements: 'announcements',
  'saved-addresses': 'saved-places',
  'trusted-drivers': 'trusted-drivers',
  commutes: 'commutes',
  'sent-reports': 'reports',
  'blocked-members': 'blocked',
  'admin-applicants': 'admin?tab=applicants',
  'admin-reports': 'admin?tab=reports',
  'admin-licences': 'admin?tab=licences',
  'admin-overview': 'admin?tab=overview',
  'admin-members': 'admin?tab=members',
  'admin-announcements': 'admin?tab=announcements',
  'admin-invite': 'admin?tab=invite',
  'admin-activity': 'admin?tab=activity',
};

const API_URL_PATTERN = /\/trpc\//;
const SERVER_ERROR_RESPONSE = {
  status: 503,
  json: { error: { message: 'Injected API fault.', code: -32603, data: {} } },
  headers: { 'access-control-allow-origin': '*' },
};

test.describe.configure({ timeout: 480_000 });

test.beforeEach(({ community }) =>
  community.admin.api.admin.updateSafetySettings({ isLicenceCheckRequired: true }),
);

async function captureEveryScreen(page, state, indicator) {
  await expect(getButton(page, 'Where to?')).toBeVisible();
  for (const [name, path] of Object.entries(SCREEN_PATHS)) {
    await openLink(page, path);
    await expect
      .soft(indicator.filter({ visible: true }).last(), `${state} state of ${name}`)
      .toBeVisible({ timeout: 5_000 });
    await capture(page, `state-${state}-${name}`);
    // Otherwise the stack grows by a screen each time, and every later step slows down.
    await openLink(page, 'home');
  }
}

test('every screen while loading', async ({ community, openPhone }) => {
  const page = await openPhone(community.admin, { readFault: 'pending' });
  await page.route(API_URL_PATTERN, () => {});

  await captureEveryScreen(page, 'loading', page.getByRole('progressbar', { name: 'Loading' }));
});

test('every screen after a failed load', async ({ community, openPhone }) => {
  const page = await openPhone(community.admin, {
    readFault: 'error',
    expectedWarning: /Injected read fault/,
  });
  await page.route(API_URL_PATTERN, (route) => route.fulfill(SERVER_ERROR_RESPONSE));

  await captureEveryScreen(page, 'error', getButton(page, 'Try again'));
});

test('every screen offline with nothing cached', async ({ community, openPhone }) => {
  const page = await openPhone(community.admin, { readFault: 'pending' });
  await expect(getButton(page, 'Where to?')).toBeVisible();
  await waitUntilStored(page, 'radiusKm');
  await restartOffline(page);

  await captureEveryScreen(page, 'offline', page.getByText(/^This will load as soon as/));
});

// `openPhone` would fail the test on the error that React logs.
test('a crash', async ({ community, context }) => {
  const page = await launchApp(context, community.admin, { readFault: 'corrupt' });

  await expect(getButton(page, 'Try again')).toBeVisible();
  await capture(page, 'crash', { small: true });
});
