import { NOTIFICATION_EMAIL_DELAY_MS } from '@liftgate/domain/notification-rules';
import { describe, expect, test } from 'vitest';

import { createMember } from '../../../../tests/support/members';
import { sendMessage, writeMessage } from '../../../../tests/support/messages';
import { createCompletedRide, createMatchedRide } from '../../../../tests/support/rides';
import { emailUnreadNotifications } from '../notifications/email-unread-notifications';
import { notifyMissedMessages } from './notify-message';

const listChatNotifications = (backend) =>
  backend.listDocuments('notifications', { type: 'messageReceived' });

describe('notifyMessage', () => {
  test('counts unread messages in one notification to the other party', async () => {
    const { backend, rider, driver, rideId } = await createMatchedRide();

    await sendMessage(backend, rideId, rider);
    const messageId = await sendMessage(backend, rideId, rider);

    expect(await listChatNotifications(backend)).toMatchObject([
      { userId: driver.id, actorId: rider.id, rideId, params: { count: 2, messageId } },
    ]);
  });

  test('counts from one again after the notification is read', async () => {
    const { backend, rider, rideId } = await createMatchedRide();
    await sendMessage(backend, rideId, rider);
    const [{ id }] = await listChatNotifications(backend);
    await backend.database.doc(`notifications/${id}`).update({ read: true });

    await sendMessage(backend, rideId, rider);

    expect(await listChatNotifications(backend)).toMatchObject([
      { read: false, params: { count: 1 } },
    ]);
  });

  test('counts a message once when it is called again and the job runs', async () => {
    const { backend, rider, rideId } = await createMatchedRide();
    const messageId = await sendMessage(backend, rideId, rider);

    await rider.api.chat.notifyMessage({ messageId });
    await notifyMissedMessages(backend);

    expect(await listChatNotifications(backend)).toMatchObject([{ params: { count: 1 } }]);
  });

  test('sends one email for a run of unread messages, without their text', async () => {
    const { backend, rider, rideId } = await createMatchedRide();

    for (const body of ['Gate code 4711', 'Gate code 4711, again']) {
      await sendMessage(backend, rideId, rider, body);
      backend.clock.advanceTime(NOTIFICATION_EMAIL_DELAY_MS);
      await emailUnreadNotifications(backend);
    }

    const emails = backend.mail.sentMessages.filter(({ subject }) => subject.includes('message'));
    expect(emails).toHaveLength(1);
    expect(emails[0].text).not.toContain('4711');
  });

  test('does not notify a recipient who is no longer approved', async () => {
    const { backend, rider, driver, rideId } = await createCompletedRide();
    await backend.database.doc(`memberships/${driver.id}`).update({ status: 'suspended' });

    await sendMessage(backend, rideId, rider);

    expect(await listChatNotifications(backend)).toEqual([]);
  });

  test('refuses everyone but the sender', async () => {
    const { backend, rider, driver, rideId } = await createMatchedRide();
    const messageId = await writeMessage(backend, rideId, rider);
    const callers = [
      backend.createCaller(null),
      (await createMember(backend, { status: 'pending' })).api,
      (await createMember(backend, { role: 'admin' })).api,
      driver.api,
    ];

    const reasons = await Promise.all(
      callers.map((api) => api.chat.notifyMessage({ messageId }).catch((error) => error.reason)),
    );

    expect(reasons).toEqual(['signedOut', 'notMember', 'notFound', 'notFound']);
  });
});

test('the job notifies of a message whose sender never called the API', async () => {
  const { backend, rider, driver, rideId } = await createMatchedRide();
  await writeMessage(backend, rideId, driver);

  await notifyMissedMessages(backend);

  expect(await listChatNotifications(backend)).toMatchObject([{ userId: rider.id }]);
});

describe('account data', () => {
  async function createChat() {
    const scenario = await createCompletedRide();
    const { backend, rider, driver, rideId } = scenario;
    await sendMessage(backend, rideId, rider, 'From the rider');
    await sendMessage(backend, rideId, driver, 'From the driver');
    return scenario;
  }

  test('an export holds only the messages that the user wrote', async () => {
    const { rider } = await createChat();

    const { json } = await rider.api.accounts.exportData();

    expect(JSON.parse(json).messages).toMatchObject([{ body: 'From the rider' }]);
  });

  test('a deletion removes both sides of the chat', async () => {
    const { backend, rider } = await createChat();

    await rider.api.accounts.deleteAccount();

    expect(await backend.listDocuments('messages')).toEqual([]);
  });
});
