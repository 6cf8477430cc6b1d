import { NOTIFICATION_TEXTS } from '@liftgate/domain/notification-texts';

import account from './account.json';
import addresses from './addresses.json';
import admin from './admin.json';
import announcements from './announcements.json';
import app from './app.json';
import chat from './chat.json';
import common from './common.json';
import communities from './communities.json';
import commutes from './commutes.json';
import drive from './drive.json';
import { errors } from './errors';
import history from './history.json';
import home from './home.json';
import licence from './licence.json';
import moderation from './moderation.json';
import notifications from './notifications.json';
import overview from './overview.json';
import profile from './profile.json';
import ratings from './ratings.json';
import rides from './rides.json';
import safety from './safety.json';
import savedAddresses from './saved-addresses.json';
import series from './series.json';
import signIn from './sign-in.json';
import tracking from './tracking.json';
import trustedDrivers from './trusted-drivers.json';
import validation from './validation.json';
import wallet from './wallet.json';

export const es = {
  account,
  addresses,
  admin,
  announcements,
  app,
  chat,
  common,
  communities,
  commutes,
  drive,
  errors,
  history,
  home,
  licence,
  moderation,
  notifications,
  notificationTexts: NOTIFICATION_TEXTS.es,
  overview,
  profile,
  ratings,
  rides,
  safety,
  savedAddresses,
  series,
  signIn,
  tracking,
  trustedDrivers,
  validation,
  wallet,
};
