import { once } from 'node:events';

import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';
import { expect, onTestFinished, test } from 'vitest';

import { createSmtpMailService } from './smtp-mail-service';

const FROM = 'Liftgate <hello@liftgate.example>';
const MESSAGE = { to: 'maya@example.com', subject: 'Grüße', text: '<b>Hello</b> O’Neill' };

/** Starts a server on loopback that offers no TLS. */
async function startServer() {
  const received = [];
  const smtpServer = new SMTPServer({
    disabledCommands: ['STARTTLS', 'AUTH'],
    disableReverseLookup: true,
    closeTimeout: 1,
    async onData(stream, { envelope }, done) {
      const recipients = envelope.rcptTo.map(({ address }) => address);
      received.push({ recipients, mail: await simpleParser(stream) });
      done();
    },
  });
  const server = smtpServer.listen(0, '127.0.0.1');
  onTestFinished(() => smtpServer.close());
  await once(server, 'listening');
  return { received, url: `smtp://127.0.0.1:${server.address().port}` };
}

test('delivers a message as plain text', async () => {
  const { received, url } = await startServer();

  await createSmtpMailService({ url, from: FROM, requireTls: false }).sendMail(MESSAGE);

  expect(received).toMatchObject([
    {
      recipients: [MESSAGE.to],
      mail: { subject: MESSAGE.subject, text: expect.stringContaining(MESSAGE.text), html: false },
    },
  ]);
});

test('keeps emoji, right-to-left text and markup in the subject', async () => {
  const { received, url } = await startServer();
  const subject = '👩‍👧 مريم <b>offered</b> to drive';

  await createSmtpMailService({ url, from: FROM, requireTls: false }).sendMail({
    ...MESSAGE,
    subject,
  });

  expect(received[0].mail.subject).toBe(subject);
});

test('a line break in the subject adds no header', async () => {
  const { received, url } = await startServer();

  await createSmtpMailService({ url, from: FROM, requireTls: false }).sendMail({
    ...MESSAGE,
    subject: 'Hello\r\nCc: jonas@example.com',
  });

  expect(received[0].mail.headers.has('cc')).toBe(false);
});

test('by default, sends nothing to a server without TLS', async () => {
  const { received, url } = await startServer();

  await expect(createSmtpMailService({ url, from: FROM }).sendMail(MESSAGE)).rejects.toMatchObject({
    code: 'ETLS',
  });

  expect(received).toEqual([]);
});
