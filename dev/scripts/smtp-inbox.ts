import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';

import type { Email } from '../functions/inbox';

/** Starts an SMTP server on loopback that takes any mail and delivers none. */
export async function startSmtpInbox(
  port: number,
  onEmail: (email: Email) => void,
  { offersTls = false } = {},
): Promise<SMTPServer> {
  const server = new SMTPServer({
    disabledCommands: offersTls ? [] : ['STARTTLS'],
    logger: false,
    authOptional: true,
    disableReverseLookup: true,
    onData(stream, { envelope }, callback) {
      simpleParser(stream).then(({ subject = '', text = '' }) => {
        for (const { address } of envelope.rcptTo) {
          onEmail({ to: address, subject, text, receivedAt: Date.now() });
        }
        callback();
      }, callback);
    },
  });
  await new Promise<void>((resolve) => server.listen(port, '127.0.0.1', resolve));
  return server;
}
