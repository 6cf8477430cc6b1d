import { NOTIFICATION_EMAIL_DELAY_MS } from '@liftgate/domain/notification-rules';
import { emailUnreadNotifications } from '@liftgate/functions/src/modules/notifications/email-unread-notifications';
import { describe, expect, test } from 'vitest';

import { createOpenRide, createRideScenario, requestRide } from '../support/rides';

describe.each([
  ['emoji', '👩‍👧‍👦🚗'],
  ['right-to-left text', 'مريم-שרה'],
  ['HTML', '<script>alert("&amp;")</script>'],
  ['translation syntax', "{{amount}}$t(unknownNeighbour)$&$'"],
])('%s', (_name, text) => {
  test('is stored as it was typed', async () => {
    const { backend, rider } = await createRideScenario();

    const rideId = await requestRide(backend, rider, { note: text });

    expect(await backend.getDocument(`rides/${rideId}`)).toMatchObject({ note: text });
  });

  test('stays text in the subject and the body of an email', async () => {
    const { backend, driver, rideId } = await createOpenRide();
    await driver.api.accounts.updateDetails({ name: `${text}\r\nBcc: x`, phone: '0171 3920046' });
    await driver.api.offers.offerRide({ rideId });
    backend.clock.advanceTime(NOTIFICATION_EMAIL_DELAY_MS);

    await emailUnreadNotifications(backend);

    expect(backend.mail.sentMessages).toMatchObject([
      { subject: `${text} offered to drive`, text: expect.stringContaining(text) },
    ]);
  });
});
