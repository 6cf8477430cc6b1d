import type { ScreenDefinition } from './types';

export type OnboardingParams = {
  CommunityChoice: undefined;
  CreateCommunity: undefined;
  Join: { code?: string } | undefined;
  Apply: undefined;
  Pending: undefined;
};

export const onboardingScreens: ScreenDefinition[] = [];
