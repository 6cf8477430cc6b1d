import { SAMPLE_WAYPOINTS } from '../../dev/fakes/server/sample-waypoints';
import { updateDevState } from '../../dev/functions/dev-state';
import { addDriver, addMember, addRider, prepareToRide } from '../../dev/seed/builders/communities';
import { createPastRide, createRide } from '../../dev/seed/builders/rides';
import { getLocalTime } from '../../dev/seed/builders/time';
import { PROFILES } from '../../dev/seed/profiles';
import { expect, test } from '../e2e/support/fixtures';
import { getShownText } from '../e2e/support/locators';
import { openLink } from '../e2e/support/phone';
import { pressButton } from '../e2e/support/user-actions';
import { capture, captureWhenShown } from './support/capture';

const { airport, school, station, shoppingCentre } = SAMPLE_WAYPOINTS;
const PAST_TRIPS = [
  [-150, station],
  [-120, airport],
  [-90, school],
  [-62, airport],
  [-60, shoppingCentre],
  [-30, school],
  [-2, station],
];

test('a member with earnings and history', async ({ community, openPhone }) => {
  const member = await addDriver(community, PROFILES.maya);
  await prepareToRide(member);
  const rider = await addRider(community, PROFILES.lena);
  const driver = await addDriver(community);
  let drivenRide;
  for (const [dayOffset, destination] of PAST_TRIPS) {
    const scheduledAt = getLocalTime(dayOffset, '17:30');
    drivenRide = await createPastRide({ rider, driver: member, destination, scheduledAt });
  }
  await rider.api.ratings.rateRide({ rideId: drivenRide.id, stars: 5 });
  const ride = await createPastRide({
    rider: member,
    driver,
    scheduledAt: getLocalTime(-1, '07:40'),
  });

  const page = await openPhone(member);
  await captureWhenShown(page, 'How was your ride with Jonas?', 'rating-prompt');
  await openLink(page, `rides/${ride.id}/rate`);
  await captureWhenShown(page, 'Tap a star to rate', 'rate-empty');
  await page.getByRole('radio', { name: '5 stars' }).click();
  await page.getByLabel('Comment (optional)').fill('Right on time, and the kids loved the dog.');
  await captureWhenShown(page, 'Excellent', 'rate', { small: true });
  await pressButton(page, 'Send rating · +2 karma');
  await expect(getShownText(page, 'How was your ride with Lena?')).toBeVisible();
  await openLink(page, `rides/${ride.id}/rate`);
  await captureWhenShown(page, 'You rated Jonas', 'rate-sent');

  await openLink(page, 'karma');
  await captureWhenShown(page, 'You got five stars', 'karma', { small: true });

  await openLink(page, 'wallet');
  await captureWhenShown(page, 'Rode with Jonas', 'wallet', { small: true });
  await pressButton(page, 'Statement');
  await captureWhenShown(page, 'Share a CSV statement', 'wallet-statement');
  await pressButton(page, 'Close');
  await getShownText(page, 'Transactions').hover();
  await page.mouse.wheel(0, 500);
  await capture(page, 'wallet-transactions');

  await openLink(page, `receipts/${ride.id}`);
  await captureWhenShown(page, 'You saved', 'receipt', { small: true });
  await openLink(page, `receipts/${drivenRide.id}`);
  await pressButton(page, 'Refund this payment');
  await capture(page, 'receipt-refund');
  await pressButton(page, /^Refund €/);
  await captureWhenShown(page, 'Refunded on', 'receipt-refunded');
  await openLink(page, 'card');
  await captureWhenShown(page, 'Replace card', 'card');

  await openLink(page, 'history');
  await captureWhenShown(page, 'As rider', 'history', { small: true });
  await pressButton(page, 'Any date');
  await captureWhenShown(page, 'Choose dates', 'history-date-choices');
  await pressButton(page, 'Choose dates');
  await page.getByRole('checkbox', { name: 'As driver' }).click();
  await captureWhenShown(page, 'From', 'history-filtered', { small: true });
  await page.getByRole('checkbox', { name: 'As rider' }).click();
  await page.context().setOffline(true);
  await captureWhenShown(page, /^You’re offline\. Reconnect.*/, 'history-offline');
});

test('a new member', async ({ community, openPhone }) => {
  const page = await openPhone(await addMember(community), { path: 'wallet' });
  await captureWhenShown(page, 'No transactions yet', 'wallet-empty');
  await openLink(page, 'history');
  await captureWhenShown(page, 'No rides yet', 'history-empty');
  await openLink(page, 'karma');
  await captureWhenShown(page, 'No karma yet', 'karma-empty');
  await openLink(page, 'card');
  await captureWhenShown(page, 'Choose a test card', 'card-test-sheet');
  await pressButton(page, 'Cancel');
  await captureWhenShown(page, 'No card yet', 'card-empty');
  await openLink(page, 'payout-account');
  await page.getByLabel('Account details').fill('DE89 3704 0044 0532 0310 00');
  await pressButton(page, 'Save payout account');
  await captureWhenShown(page, /^That IBAN.*/, 'payout-account-error', { small: true });
});

test('a failed charge', async ({ community, openPhone }) => {
  const rider = await addRider(community);
  const driver = await addDriver(community, PROFILES.longName);
  updateDevState({ shouldDeclineNextCharge: true });
  const ride = await createRide({ rider, driver, status: 'completed' });

  const page = await openPhone(rider, { path: 'wallet' });
  await captureWhenShown(page, 'Pay now', 'wallet-failed', { small: true });
  await openLink(page, `receipts/${ride.id}`);
  await captureWhenShown(page, 'Reference', 'receipt-failed');
});

test('direct payment', async ({ community, openPhone }) => {
  updateDevState({ paymentMode: 'direct' });
  const rider = await addRider(community);
  const driver = await addDriver(community);
  await createRide({ rider, driver, status: 'completed' });

  const riderPage = await openPhone(rider, { path: 'wallet' });
  await captureWhenShown(riderPage, 'Jonas Keller', 'wallet-direct-rider', { small: true });
  await openLink(riderPage, 'card');
  await captureWhenShown(riderPage, 'You pay your driver directly', 'card-direct');
  await openLink(riderPage, 'home');
  await captureWhenShown(riderPage, 'How to pay', 'home-payment-rider', { small: true });

  const driverPage = await openPhone(driver, { path: 'wallet' });
  await captureWhenShown(driverPage, 'Mark as received', 'wallet-direct-driver');
  await openLink(driverPage, 'payout-account');
  await captureWhenShown(driverPage, 'Bank transfer', 'payout-account-direct');
  await openLink(driverPage, 'home');
  await captureWhenShown(driverPage, 'Confirm payment', 'home-payment-driver');
});
