import { ApplyScreen } from '../screens/communities/apply-screen';
import { CommunityChoiceScreen } from '../screens/communities/community-choice-screen';
import { CreateCommunityScreen } from '../screens/communities/create-community-screen';
import { CurrencyScreen } from '../screens/communities/currency-screen';
import { JoinScreen } from '../screens/communities/join-screen';
import { PendingScreen } from '../screens/communities/pending-screen';
import { DocumentImageScreen } from '../screens/documents/document-image-screen';
import type { ScreenDefinition } from './types';

export type OnboardingParams = {
  CommunityChoice: undefined;
  /** The Currency screen returns its result in `currency`. */
  CreateCommunity: { currency: string } | undefined;
  Currency: { selected: string };
  Join: { code?: string } | undefined;
  /** A null `inviteCode` resubmits the user's rejected application. */
  Apply: { inviteCode: string | null };
  Pending: undefined;
  DocumentImage: { documentId: string; title: string };
};

/** For applicants and admins alike. */
export const documentScreens: ScreenDefinition[] = [
  { name: 'DocumentImage', getComponent: () => DocumentImageScreen },
];

export const onboardingScreens: ScreenDefinition[] = [
  { name: 'CommunityChoice', getComponent: () => CommunityChoiceScreen },
  { name: 'CreateCommunity', getComponent: () => CreateCommunityScreen },
  { name: 'Currency', getComponent: () => CurrencyScreen },
  { name: 'Join', getComponent: () => JoinScreen, path: 'join' },
  { name: 'Apply', getComponent: () => ApplyScreen },
  { name: 'Pending', getComponent: () => PendingScreen },
  ...documentScreens,
];
