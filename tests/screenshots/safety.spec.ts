import { MAX_WRONG_BOARDING_CODES } from '@liftgate/domain/boarding';

import { addDriver, addRider } from '../../dev/seed/builders/communities';
import { createRide, getBoardingCode } from '../../dev/seed/builders/rides';
import { expect, test } from '../e2e/support/fixtures';
import { getButton, getShownText } from '../e2e/support/locators';
import { openLink } from '../e2e/support/phone';
import { openRequestForm } from '../e2e/support/rides';
import { pressButton } from '../e2e/support/user-actions';
import { CHILD, listWrongCodes } from '../support/passengers';
import { capture, captureWhenShown } from './support/capture';

test('a child’s ride', async ({ community, openPhone }) => {
  const rider = await addRider(community);
  const driver = await addDriver(community);
  await community.admin.api.admin.updateSafetySettings({ gatehousePhone: '0171 3920099' });
  const { id: rideId } = await createRide({ rider, passenger: CHILD });
  const driverPhone = await openPhone(driver, { path: 'drive' });
  await captureWhenShown(driverPhone, 'For a child', 'safety-open-request');

  await driver.api.offers.offerRide({ rideId });
  await rider.api.offers.acceptOffer({ rideId, driverId: driver.id });
  const riderPhone = await openPhone(rider, { path: `rides/${rideId}` });
  await getButton(riderPhone, 'Share the code').scrollIntoViewIfNeeded();
  await capture(riderPhone, 'safety-ride-detail');

  await openLink(riderPhone, `rides/${rideId}/tracking`);
  await openLink(driverPhone, `rides/${rideId}/tracking`);
  await pressButton(driverPhone, 'Start driving');
  await pressButton(driverPhone, 'Arrived');
  await expect(getShownText(riderPhone, 'Live')).toBeVisible();
  await captureWhenShown(riderPhone, /^Waiting for Ada/, 'safety-rider-code', { small: true });
  await captureWhenShown(driverPhone, 'Start trip', 'safety-driver-pickup', { small: true });

  const [firstCode, ...otherCodes] = listWrongCodes(
    await getBoardingCode(rideId),
    MAX_WRONG_BOARDING_CODES,
  );
  await pressButton(driverPhone, 'Start trip');
  await driverPhone.getByLabel('4-digit code').fill(firstCode);
  await pressButton(driverPhone, 'Check code and start');
  await captureWhenShown(driverPhone, '4 tries left', 'safety-wrong-code');

  for (const boardingCode of otherCodes) {
    await expect(driver.api.trips.startTrip({ rideId, boardingCode })).rejects.toThrow(
      /boardingCode/,
    );
  }
  await captureWhenShown(driverPhone, 'Too many wrong codes', 'safety-driver-locked');
  await captureWhenShown(riderPhone, 'Too many wrong codes', 'safety-rider-locked');

  await rider.api.trips.confirmBoarding({ rideId });
  await pressButton(driverPhone, 'Start trip');
  await pressButton(riderPhone, 'Safety');
  await captureWhenShown(riderPhone, 'Call the gatehouse', 'safety-sheet');
});

test('choosing a passenger', async ({ community, openPhone }) => {
  const page = await openPhone(await addRider(community));
  await openRequestForm(page, 'Albert-Einstein-Gymnasium');
  await pressButton(page, 'For someone else');
  await page.getByLabel('Passenger’s name').fill('Ada');
  await page.getByRole('switch', { name: 'They’re a child' }).click();
  await captureWhenShown(page, 'Needs a child seat', 'safety-passenger');
  await pressButton(page, 'Done');
  await captureWhenShown(page, 'For Ada', 'safety-request');
});

test('the safety settings', async ({ community, openPhone }) => {
  const page = await openPhone(community.admin, { path: 'admin?tab=rules' });
  await captureWhenShown(page, 'Children’s rides', 'safety-admin');
  await pressButton(page, 'Edit safety settings');
  await captureWhenShown(page, 'Who to call', 'safety-settings');
});
