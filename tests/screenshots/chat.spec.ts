import { getDevServices } from '../../dev/functions/dev-services';
import { addDriver, addRider } from '../../dev/seed/builders/communities';
import { sendMessage } from '../../dev/seed/builders/messages';
import { createRide } from '../../dev/seed/builders/rides';
import { PROFILES } from '../../dev/seed/profiles';
import { expect, test } from '../e2e/support/fixtures';
import { getButton } from '../e2e/support/locators';
import { pressButton } from '../e2e/support/user-actions';
import { capture } from './support/capture';

test('chat', async ({ community, openPhone }) => {
  const [rider, driver] = [await addRider(community), await addDriver(community)];
  const ride = await createRide({ rider, driver, status: 'driverArriving' });
  const page = await openPhone(rider, { path: `rides/${ride.id}/chat` });
  await expect(page.getByText('Say hello')).toBeVisible();
  await capture(page, 'chat-empty');

  await sendMessage(driver, ride.id, 'Morning! Leaving the house now.');
  await sendMessage(rider, ride.id, 'Great, we’re just finding the second shoe');
  await sendMessage(driver, ride.id, 'No rush. I’ll wait by the gatehouse.');
  await expect(page.getByText('No rush.')).toBeVisible();
  await page.context().setOffline(true);
  await pressButton(page, 'Send “Coming out now”');
  await capture(page, 'chat-offline', { small: true });

  await page.getByLabel('Message Jonas').fill('Too long. '.repeat(101));
  await capture(page, 'chat-too-long');
  await page.getByLabel('Message Jonas').clear();

  await getDevServices().database.doc(`rides/${ride.id}`).update({ chatClosesAt: 1 });
  await page.context().setOffline(false);
  await expect(getButton(page, /Not sent/)).toBeVisible();
  await capture(page, 'chat-closed');
});

test('a long chat opens at its end and loads earlier pages', async ({ community, openPhone }) => {
  const rider = await addRider(community, PROFILES.longName);
  const driver = await addDriver(community);
  const ride = await createRide({ rider, driver, status: 'matched' });
  for (let index = 1; index <= 45; index++) {
    await sendMessage(index % 3 === 0 ? driver : rider, ride.id, `Message number ${index}`);
  }
  const page = await openPhone(driver, { path: `rides/${ride.id}/chat` });
  const getMessage = (index) => page.getByText(`Message number ${index}`, { exact: true });
  await expect(getMessage(45)).toBeInViewport();
  await capture(page, 'chat-long', { small: true });

  await page.mouse.move(200, 400);
  await expect(async () => {
    await page.mouse.wheel(0, -800);
    await expect(getMessage(1)).toBeInViewport({ timeout: 500 });
  }).toPass();
  await pressButton(page, 'Send “On my way”');
  await expect(page.getByRole('group', { name: /On my way/ })).toBeInViewport();
});
