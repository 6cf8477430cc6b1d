import {
  NOTIFICATION_EMAIL_DELAY_MS,
  NOTIFICATION_RETENTION_MS,
  NOTIFICATION_RULES,
} from '@liftgate/domain/notification-rules';
import { MINUTE_MS } from '@liftgate/domain/time';
import { describe, expect, test } from 'vitest';

import { createMember } from '../../../../tests/support/members';
import { createTestBackend, START_TIME } from '../../../../tests/support/test-backend';
import { deleteOldNotifications } from './delete-old-notifications';
import {
  EMAIL_LEASE_MS,
  emailUnreadNotifications,
  MAX_EMAIL_AGE_MS,
} from './email-unread-notifications';
import { writeNotification } from './write-notification';

async function createNotifiedMember(types = ['driverArrived']) {
  const backend = createTestBackend();
  const [member, actor] = await Promise.all([
    createMember(backend),
    createMember(backend, { name: 'Séan O’Neill' }),
  ]);
  const params = {
    scheduledAt: START_TIME + 40 * MINUTE_MS,
    amountMinor: 615,
    currency: 'EUR',
    passenger: 'Ada',
  };
  await backend.database.runTransaction(async (transaction) => {
    for (const type of types) {
      writeNotification(transaction, backend, {
        userId: member.id,
        actorId: actor.id,
        type,
        params,
      });
    }
  });

  async function runEmailJobAfter(durationMs) {
    backend.clock.advanceTime(durationMs);
    await emailUnreadNotifications(backend);
    return backend.mail.sentMessages;
  }
  return { backend, member, runEmailJobAfter };
}

describe('emailUnreadNotifications', () => {
  test('emails an important notification once it has been unread for 2 minutes', async () => {
    const { member, runEmailJobAfter } = await createNotifiedMember();

    expect(await runEmailJobAfter(2 * MINUTE_MS - 1)).toEqual([]);
    expect(await runEmailJobAfter(1)).toMatchObject([
      { to: member.email, subject: 'Séan has arrived' },
    ]);
  });

  test('gives the pickup time in the community’s time zone', async () => {
    const { runEmailJobAfter } = await createNotifiedMember();

    const [email] = await runEmailJobAfter(NOTIFICATION_EMAIL_DELAY_MS);

    expect(email.text).toMatch(/Pickup: Mon, Feb 1, 2027, 7:40/);
  });

  test('writes in the member’s language, with the formats of their region', async () => {
    const { backend, member, runEmailJobAfter } = await createNotifiedMember(['paymentFailed']);
    await backend.database.collection('userDetails').doc(member.id).update({ language: 'es-ES' });

    const [email] = await runEmailJobAfter(NOTIFICATION_EMAIL_DELAY_MS);

    expect(email.text).toMatch(/^Tu pago de 6,15\s€ falló.*Recogida: lun, 1 feb 2027, 7:40/s);
  });

  test('fills in the text of every important type, and emails no other', async () => {
    const { runEmailJobAfter } = await createNotifiedMember(Object.keys(NOTIFICATION_RULES));

    const emails = await runEmailJobAfter(NOTIFICATION_EMAIL_DELAY_MS);

    const importantRules = Object.values(NOTIFICATION_RULES).filter((rule) => rule.isImportant);
    expect(emails).toHaveLength(importantRules.length);
    expect(emails.filter(({ text }) => /\{\{|\.title|\.body/.test(text))).toEqual([]);
    expect(emails.map(({ subject }) => subject)).toContain('Your payment of €6.15 failed');
  });

  test('sends nothing for a notification that was read', async () => {
    const { backend, runEmailJobAfter } = await createNotifiedMember();
    const [{ id }] = await backend.listDocuments('notifications');
    await backend.database.doc(`notifications/${id}`).update({ read: true });

    expect(await runEmailJobAfter(NOTIFICATION_EMAIL_DELAY_MS)).toEqual([]);
  });

  test('skips only the topics that the user switched off', async () => {
    const { backend, member, runEmailJobAfter } = await createNotifiedMember([
      'driverArrived',
      'applicationApproved',
    ]);
    await backend.database.doc(`userDetails/${member.id}`).update({ mutedEmailTopics: ['rides'] });

    expect(await runEmailJobAfter(NOTIFICATION_EMAIL_DELAY_MS)).toMatchObject([
      { subject: 'You’re in' },
    ]);
  });

  test('sends one email across overlapping and later runs', async () => {
    const { backend, runEmailJobAfter } = await createNotifiedMember();
    backend.clock.advanceTime(NOTIFICATION_EMAIL_DELAY_MS);

    await Promise.all([emailUnreadNotifications(backend), emailUnreadNotifications(backend)]);

    expect(await runEmailJobAfter(EMAIL_LEASE_MS)).toHaveLength(1);
  });

  test('tries again after the mail server fails', async () => {
    const { backend, runEmailJobAfter } = await createNotifiedMember();
    backend.mail.isFailing = true;
    await runEmailJobAfter(NOTIFICATION_EMAIL_DELAY_MS);
    backend.mail.isFailing = false;

    expect(await runEmailJobAfter(EMAIL_LEASE_MS)).toHaveLength(1);
  });

  test('gives up on a notification older than 6 hours', async () => {
    const { backend, runEmailJobAfter } = await createNotifiedMember();

    expect(await runEmailJobAfter(MAX_EMAIL_AGE_MS + 1)).toEqual([]);
    expect(await backend.listDocuments('notifications')).toMatchObject([{ emailAt: null }]);
  });
});

test('deleteOldNotifications deletes a notification after 90 days', async () => {
  const { backend } = await createNotifiedMember();
  const counts = [];

  for (const durationMs of [NOTIFICATION_RETENTION_MS - 1, 1]) {
    backend.clock.advanceTime(durationMs);
    await deleteOldNotifications(backend);
    counts.push((await backend.listDocuments('notifications')).length);
  }

  expect(counts).toEqual([1, 0]);
});
