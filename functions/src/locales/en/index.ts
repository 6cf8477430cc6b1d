import { NOTIFICATION_TEXTS } from '@liftgate/domain/notification-texts';

import documents from './documents.json';
import notificationEmail from './notification-email.json';
import signIn from './sign-in.json';
import statement from './statement.json';

export const en = {
  ...NOTIFICATION_TEXTS.en,
  ...documents,
  ...notificationEmail,
  ...signIn,
  ...statement,
};
