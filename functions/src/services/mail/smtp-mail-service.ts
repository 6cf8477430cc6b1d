import { SECOND_MS } from '@liftgate/domain/time';
import { createTransport } from 'nodemailer';

import type { MailService } from './mail-service';

const SMTP_TIMEOUT_MS = 10 * SECOND_MS;

export interface SmtpOptions {
  /** `smtps://user:password@host:465`, or `smtp://user:password@host:587` for STARTTLS. */
  url: string;
  /** The From header, such as `Liftgate <hello@example.com>`. */
  from: string;
  /** Defaults to true: a server that offers no TLS receives neither the login nor the mail. */
  requireTls?: boolean;
}

export function createSmtpMailService({ url, from, requireTls = true }: SmtpOptions): MailService {
  const transport = createTransport({
    url,
    requireTLS: requireTls,
    connectionTimeout: SMTP_TIMEOUT_MS,
    greetingTimeout: SMTP_TIMEOUT_MS,
    socketTimeout: SMTP_TIMEOUT_MS,
  });
  return {
    async sendMail({ to, subject, text }) {
      await transport.sendMail({ from, to: { name: '', address: to }, subject, text });
    },
  };
}
