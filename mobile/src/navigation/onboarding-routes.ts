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
  {
    name: 'DocumentImage',
    getComponent: () => require('../screens/documents/document-image-screen').DocumentImageScreen,
  },
];

export const onboardingScreens: ScreenDefinition[] = [
  {
    name: 'CommunityChoice',
    getComponent: () =>
      require('../screens/communities/community-choice-screen').CommunityChoiceScreen,
  },
  {
    name: 'CreateCommunity',
    getComponent: () =>
      require('../screens/communities/create-community-screen').CreateCommunityScreen,
  },
  {
    name: 'Currency',
    getComponent: () => require('../screens/communities/currency-screen').CurrencyScreen,
  },
  {
    name: 'Join',
    getComponent: () => require('../screens/communities/join-screen').JoinScreen,
    path: 'join',
  },
  { name: 'Apply', getComponent: () => require('../screens/communities/apply-screen').ApplyScreen },
  {
    name: 'Pending',
    getComponent: () => require('../screens/communities/pending-screen').PendingScreen,
  },
  ...documentScreens,
];
