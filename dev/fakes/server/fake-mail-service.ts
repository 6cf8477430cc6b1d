import type { MailMessage, MailService } from '@liftgate/functions/src/services/mail/mail-service';

export interface FakeMailService extends MailService {
  sentMessages: MailMessage[];
  isFailing: boolean;
}

export function createFakeMailService(): FakeMailService {
  const service: FakeMailService = {
    sentMessages: [],
    isFailing: false,
    async sendMail(message) {
      if (service.isFailing) throw new Error('sendMail failed because isFailing is true');
      service.sentMessages.push(message);
    },
  };
  return service;
}
