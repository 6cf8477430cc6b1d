import { accountScreens, publicScreens } from './account-routes';
import { addressScreens } from './address-routes';
import { adminScreens } from './admin-routes';
import { announcementScreens } from './announcement-routes';
import { chatScreens } from './chat-routes';
import { moderationScreens } from './moderation-routes';
import { notificationScreens } from './notification-routes';
import { onboardingScreens } from './onboarding-routes';
import { profileScreens } from './profile-routes';
import { ratingScreens } from './rating-routes';
import { rideScreens } from './ride-routes';
import { seriesScreens } from './series-routes';
import { shortcutScreens } from './shortcut-routes';
import { signInScreens } from './sign-in-routes';
import { TabNavigator } from './tab-navigator';
import { trackingScreens } from './tracking-routes';
import type { RouteName, ScreenDefinition } from './types';
import { walletScreens } from './wallet-routes';

export interface StackDefinition {
  initialRouteName: RouteName;
  screens: ScreenDefinition[];
}

const signedInScreens = [...accountScreens, ...addressScreens, ...publicScreens];

/** One stack for each session state. A screen outside the current stack cannot be opened. */
export const stacks = {
  signedOut: { initialRouteName: 'SignIn', screens: [...signInScreens, ...publicScreens] },
  noCommunity: {
    initialRouteName: 'CommunityChoice',
    screens: [...onboardingScreens, ...signedInScreens],
  },
  unapproved: { initialRouteName: 'Pending', screens: [...onboardingScreens, ...signedInScreens] },
  approved: {
    initialRouteName: 'Tabs',
    screens: [
      { name: 'Tabs', getComponent: () => TabNavigator },
      ...adminScreens,
      ...announcementScreens,
      ...chatScreens,
      ...moderationScreens,
      ...notificationScreens,
      ...profileScreens,
      ...ratingScreens,
      ...rideScreens,
      ...seriesScreens,
      ...shortcutScreens,
      ...trackingScreens,
      ...walletScreens,
      ...signedInScreens,
    ],
  },
} satisfies Record<string, StackDefinition>;

export type StackName = keyof typeof stacks;
