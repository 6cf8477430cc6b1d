import { SAMPLE_WAYPOINTS } from '../../dev/fakes/server/sample-waypoints';
import { resolveFromRoot } from '../../dev/scripts/paths';
import { addDriver, addMember, addRider } from '../../dev/seed/builders/communities';
import { createPastRide, createRide } from '../../dev/seed/builders/rides';
import { getLocalTime } from '../../dev/seed/builders/time';
import { PROFILES } from '../../dev/seed/profiles';
import { addVirtualAuthenticator } from '../e2e/support/authenticator';
import { expect, test } from '../e2e/support/fixtures';
import { openLink } from '../e2e/support/phone';
import { pressButton } from '../e2e/support/user-actions';
import { capture } from './support/capture';

async function addReviewedDriver(community) {
  const driver = await addDriver(community);
  const reviews = [
    [PROFILES.longName, 4, 'Lovely chat, and he waited while we found the second shoe.'],
    [PROFILES.lena, 5, ''],
    [PROFILES.maya, 5, 'Right on time, and the kids loved the dog.'],
  ];
  for (const [index, [profile, stars, comment]] of reviews.entries()) {
    const rider = await addRider(community, profile);
    const scheduledAt = getLocalTime(index - reviews.length, '07:40');
    const { id: rideId } = await createPastRide({ rider, driver, scheduledAt });
    await rider.api.ratings.rateRide({ rideId, stars, comment });
    await driver.api.ratings.rateRide({ rideId, stars: 5, comment: '' });
  }
  return driver;
}

async function pressAndWait(page, buttonName, expectedText) {
  await pressButton(page, buttonName);
  await expect(page.getByText(expectedText).first()).toBeVisible();
}

test('the profile of a driver', async ({ community, openPhone }) => {
  const driver = await addReviewedDriver(community);
  await driver.api.accounts.updateHome({ home: SAMPLE_WAYPOINTS.home });
  const page = await openPhone(driver, { path: 'profile' });
  await expect(page.getByText('Blue Škoda Octavia · 5 seats')).toBeVisible();
  await capture(page, 'profile', { small: true });

  await pressAndWait(page, /^Vehicle/, 'Remove vehicle');
  await capture(page, 'vehicle-saved');
  await pressButton(page, 'Back');
  await pressAndWait(page, /^Home address/, 'Change address');
  await capture(page, 'home-address', { small: true });
  await pressButton(page, 'Back');
  await pressAndWait(page, /^Your reviews/, PROFILES.longName.name);
  await capture(page, 'member-profile', { small: true });
});

test('the profile of a new member', async ({ community, openPhone }) => {
  const page = await openPhone(await addMember(community, PROFILES.longName), { path: 'profile' });
  await expect(page.getByText('Add your car to offer rides')).toBeVisible();
  await capture(page, 'profile-new', { small: true });

  await pressAndWait(page, /^Vehicle/, 'Save vehicle');
  await capture(page, 'vehicle-new', { small: true });
  await pressAndWait(page, 'Save vehicle', 'Please fill this in.');
  await capture(page, 'vehicle-errors');
  await pressButton(page, 'Back');
  await pressAndWait(page, /^Home address/, 'Set home address');
  await capture(page, 'home-address-unset');
  await pressButton(page, 'Back');
  await pressAndWait(page, 'Edit your details', 'Save details');
  await capture(page, 'personal-details', { small: true });
  await pressAndWait(page, 'Add a photo', 'Take a photo');
  await capture(page, 'personal-details-photo');

  const fileChooser = page.waitForEvent('filechooser');
  await pressButton(page, 'Choose from your photos');
  await (await fileChooser).setFiles(resolveFromRoot('mobile/assets/icon.png'));
  await expect(page.getByText('Change photo')).toBeVisible();
  await capture(page, 'personal-details-with-photo');
});

test('a neighbour with no reviews, and a former one', async ({ community, openPhone }) => {
  const page = await openPhone(await addMember(community), {
    path: `members/${community.admin.id}`,
  });
  await expect(page.getByText('No reviews yet')).toBeVisible();
  await capture(page, 'member-profile-empty');

  await openLink(page, 'members/former-neighbour');
  await expect(page.getByText('Former neighbour')).toBeVisible();
  await capture(page, 'member-profile-gone');
});

test('account and privacy', async ({ community, openPhone }) => {
  const rider = await addRider(community);
  await createRide({ rider, driver: await addDriver(community), status: 'matched' });
  const page = await openPhone(rider, { path: 'account' });
  await expect(page.getByText('Skip the email code')).toBeVisible();
  await capture(page, 'account', { small: true });

  await pressAndWait(page, /^Privacy/, 'Your ID document');
  await capture(page, 'privacy');
  await pressButton(page, 'Back');
  await pressAndWait(page, /^Delete account/, 'This can’t be undone');
  await capture(page, 'delete-account', { small: true });
  await pressAndWait(page, 'Delete my account', 'Delete your account?');
  await capture(page, 'delete-account-confirm');
  await pressAndWait(page, 'Delete for good', 'See rides');
  await capture(page, 'delete-account-refused');
  await pressButton(page, 'Back');

  await addVirtualAuthenticator(page);
  await pressAndWait(page, 'Add a passkey', 'Browser preview');
  await capture(page, 'account-passkey');
  await page.context().setOffline(true);
  await expect(page.getByRole('button', { name: 'Add a passkey' })).toBeDisabled();
  await capture(page, 'account-offline');
});
