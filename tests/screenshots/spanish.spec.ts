import { addDriver, addRider } from '../../dev/seed/builders/communities';
import { createPastRide, createRide } from '../../dev/seed/builders/rides';
import { getLocalTime } from '../../dev/seed/builders/time';
import { PROFILES } from '../../dev/seed/profiles';
import { expect, test } from '../e2e/support/fixtures';
import { getButton, getShownText } from '../e2e/support/locators';
import { openLink } from '../e2e/support/phone';
import { capture, captureWhenShown } from './support/capture';

const SPANISH_PHONE = { locale: 'es-ES' };

async function captureLink(page, path, text, name) {
  await openLink(page, path);
  await captureWhenShown(page, text, `spanish-${name}`, { small: true });
}

test('a rider’s screens in Spanish', async ({ community, openPhone }) => {
  const rider = await addRider(community);
  const driver = await addDriver(community);
  await createPastRide({ rider, driver, scheduledAt: getLocalTime(-1, '07:40') });
  const ride = await createRide({ rider, driver, seats: 2, scheduledAt: getLocalTime(1, '07:40') });
  const page = await openPhone(rider, SPANISH_PHONE);

  await expect(getShownText(page, '1 oferta')).toBeVisible();
  await capture(page, 'spanish-home', { small: true });
  await getButton(page, /^Viaje a/)
    .first()
    .click();
  await expect(getShownText(page, 'Tu aporte')).toBeVisible();
  await capture(page, 'spanish-request-ride', { small: true });
  await page.reload();
  await expect(getButton(page, '¿Adónde?').or(getButton(page, 'Atrás')).first()).toBeVisible();

  await captureLink(page, `rides/${ride.id}`, 'Elige quién te lleva', 'ride-offers');
  await captureLink(page, 'history', 'Completado', 'history');
  const trip = await createRide({ rider, driver, status: 'driverArriving' });
  await captureLink(page, `rides/${trip.id}/tracking`, /Jonas/, 'tracking');
});

test('a driver’s screens in Spanish', async ({ community, openPhone }) => {
  const driver = await addDriver(community);
  const rider = await addRider(community, PROFILES.longName);
  const pastRide = await createPastRide({ rider, driver, scheduledAt: getLocalTime(-1, '07:40') });
  await createRide({ rider, seats: 2, scheduledAt: getLocalTime(1, '07:40') });
  const page = await openPhone(driver, SPANISH_PHONE);
  await expect(getButton(page, '¿Adónde?')).toBeVisible();

  await captureLink(page, 'drive', 'Ofrecer', 'drive');
  await captureLink(page, 'wallet', /^Llevaste a/, 'wallet');
  await captureLink(page, 'profile', /^Residencia verificada/, 'profile');
  await captureLink(page, `rides/${pastRide.id}`, 'Valorar este viaje', 'ride-completed');
});

test('Admin in Spanish', async ({ community, openPhone }) => {
  const page = await openPhone(community.admin, SPANISH_PHONE);
  await expect(getButton(page, '¿Adónde?')).toBeVisible();

  await captureLink(page, 'admin?tab=rules', 'Tarifas y reservas', 'admin-rules');
});
