import { randomUUID } from 'node:crypto';

import { expect, test } from '../e2e/support/fixtures';
import { waitForSignInCode } from '../e2e/support/inbox';
import { getButton } from '../e2e/support/locators';
import { restartOffline } from '../e2e/support/restart';
import { pressButton } from '../e2e/support/user-actions';
import { capture } from './support/capture';

test('sign in', async ({ openPhone }) => {
  const email = `maya.${randomUUID().slice(0, 4)}@example.com`;
  const page = await openPhone(null);
  const emailField = page.getByLabel('Email', { exact: true });
  await expect(emailField).toBeVisible();
  await capture(page, 'sign-in', { small: true });

  await emailField.fill('maya@example');
  await pressButton(page, 'Email me a code');
  await capture(page, 'sign-in-invalid');

  await emailField.fill(email);
  await pressButton(page, 'Email me a code');
  await page.getByLabel('Sign-in code').fill('481');
  await capture(page, 'sign-in-code', { small: true });

  const wrongCode = (await waitForSignInCode(email)) === '000000' ? '111111' : '000000';
  await page.getByLabel('Sign-in code').fill(wrongCode);
  await expect(page.getByRole('alert')).toBeVisible();
  await capture(page, 'sign-in-code-wrong');
});

test('update required', async ({ openPhone }) => {
  const page = await openPhone(null);
  await page.route('**/status.getMinimumApiVersion', (route) =>
    route.fulfill({
      json: { result: { data: 1000 } },
      headers: { 'access-control-allow-origin': '*' },
    }),
  );
  await page.reload();
  await expect(page.getByText('Time to update Liftgate')).toBeVisible();
  await capture(page, 'update-required', { small: true });
});

test('an offline start with nothing cached', async ({ community, openPhone }) => {
  const page = await openPhone(community.admin);
  await expect(getButton(page, 'Where to?')).toBeVisible();
  await page.addInitScript(
    (userId) => sessionStorage.removeItem(`user.${userId}.queryCache`),
    community.admin.id,
  );
  await restartOffline(page);
  await expect(getButton(page, 'Sign out')).toBeVisible();
  await capture(page, 'session-offline');
});
