import { readFile } from 'node:fs/promises';

import { addApplicant, addDriver, addRider } from '../../dev/seed/builders/communities';
import { createRide } from '../../dev/seed/builders/rides';
import { addVirtualAuthenticator } from './support/authenticator';
import { expect, test } from './support/fixtures';
import { openLink } from './support/phone';
import { pressButton } from './support/user-actions';

async function signOut(page) {
  await pressButton(page, 'Sign out');
  await expect(page.getByText('Sign out?')).toBeVisible();
  await pressButton(page, 'Sign out');
  await expect(page.getByText('Sign in or join')).toBeVisible();
}

function readStorage(page) {
  return page.evaluate(() => JSON.stringify({ ...sessionStorage, ...localStorage }));
}

test('a passkey signs in until it is removed', async ({ community, openPhone }) => {
  const page = await openPhone(await addRider(community), { path: 'account' });
  await addVirtualAuthenticator(page);
  await pressButton(page, 'Add a passkey');
  await expect(page.getByText('Browser preview')).toBeVisible();
  await signOut(page);

  await pressButton(page, 'Use a passkey');
  await expect(page.getByText('Where to?')).toBeVisible();

  await openLink(page, 'account');
  await expect(page.getByText(/^Last used/)).toBeVisible();
  await pressButton(page, 'Remove the passkey for Browser preview');
  await pressButton(page, 'Remove');
  await expect(page.getByText('Skip the email code')).toBeVisible();
  await signOut(page);

  await pressButton(page, 'Use a passkey');
  await expect(page.getByText(/no longer linked to an account/)).toBeVisible();
});

test("signing out leaves nothing of the user in the phone's storage", async ({
  community,
  openPhone,
}) => {
  const rider = await addRider(community);
  const ride = await createRide({ rider, driver: await addDriver(community), status: 'matched' });
  const page = await openPhone(rider, { path: 'account' });
  await expect.poll(() => readStorage(page)).toContain(ride.pickup.address);

  await signOut(page);
  await page.reload();
  await expect(page.getByText('Sign in or join')).toBeVisible();

  const storage = await readStorage(page);
  for (const value of [rider.id, rider.name, rider.email, ride.pickup.address, community.id]) {
    expect(storage).not.toContain(value);
  }
});

test('deleting an account signs out each of its phones', async ({ community, openPhone }) => {
  const rider = await addRider(community);
  // The rules refuse whatever a phone still has in flight when the account is deleted.
  const expectedWarning = /FirebaseError/;
  const page = await openPhone(rider, { path: 'account', expectedWarning });
  const otherPhone = await openPhone(rider, { expectedWarning });
  await expect(otherPhone.getByText('Where to?')).toBeVisible();

  await pressButton(page, /^Delete account/);
  await pressButton(page, 'Delete my account');
  await pressButton(page, 'Delete for good');

  await expect(page.getByText('Your account has been deleted')).toBeVisible();
  for (const phone of [page, otherPhone]) {
    await expect(phone.getByText('Sign in or join')).toBeVisible();
    expect(await readStorage(phone)).not.toContain(rider.id);
  }
});

test('an applicant exports their data', async ({ community, openPhone }) => {
  const applicant = await addApplicant(community);
  const page = await openPhone(applicant, { path: 'account' });

  const download = page.waitForEvent('download');
  await pressButton(page, /^Export my data/);

  expect(JSON.parse(await readFile(await (await download).path(), 'utf8'))).toMatchObject({
    userDetails: { email: applicant.email },
    memberships: { name: applicant.name, status: 'pending' },
  });
});
