import type { NavigatorScreenParams } from '@react-navigation/native';
import type {
  NativeStackNavigationOptions,
  NativeStackScreenProps,
} from '@react-navigation/native-stack';
import type { ComponentType } from 'react';

import type { AccountParams } from './account-routes';
import type { AddressParams } from './address-routes';
import type { AdminParams } from './admin-routes';
import type { AnnouncementParams } from './announcement-routes';
import type { ChatParams } from './chat-routes';
import type { ModerationParams } from './moderation-routes';
import type { NotificationParams } from './notification-routes';
import type { OnboardingParams } from './onboarding-routes';
import type { ProfileParams } from './profile-routes';
import type { RatingParams } from './rating-routes';
import type { RideParams } from './ride-routes';
import type { SeriesParams } from './series-routes';
import type { ShortcutParams } from './shortcut-routes';
import type { SignInParams } from './sign-in-routes';
import type { TrackingParams } from './tracking-routes';
import type { WalletParams } from './wallet-routes';

export type TabParams = {
  Home: undefined;
  Drive: undefined;
  History: undefined;
  Wallet: undefined;
  Profile: undefined;
};

export type RootParams = { Tabs: NavigatorScreenParams<TabParams> | undefined } & AccountParams &
  AddressParams &
  AdminParams &
  AnnouncementParams &
  ChatParams &
  ModerationParams &
  NotificationParams &
  OnboardingParams &
  ProfileParams &
  RatingParams &
  RideParams &
  SeriesParams &
  ShortcutParams &
  SignInParams &
  TrackingParams &
  WalletParams;

export type RouteName = keyof RootParams;

export type ScreenProps<Name extends RouteName> = NativeStackScreenProps<RootParams, Name>;

export type ScreenDefinition = {
  [Name in RouteName]: {
    name: Name;
    /**
     * Must `require` the screen. A release build evaluates an `import` at launch if anything that
     * it depends on declares a side effect, which is true of nearly every screen.
     */
    getComponent: () => ComponentType<ScreenProps<Name>>;
    /** The deep link after `liftgate://`, such as `rides/:rideId`. */
    path?: string;
    options?: NativeStackNavigationOptions;
  };
}[RouteName];

export interface TabDefinition {
  name: keyof TabParams;
  getComponent: () => ComponentType;
}
