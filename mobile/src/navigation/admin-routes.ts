import { documentScreens } from './onboarding-routes';
import type { ScreenDefinition } from './types';

export type AdminParams = {
  Admin: { tab?: string } | undefined;
  CommunityCreated: undefined;
  CommunitySettings: undefined;
  SafetySettings: undefined;
  ManageMember: { userId: string };
};

export const adminScreens: ScreenDefinition[] = [
  {
    name: 'Admin',
    getComponent: () => require('../screens/admin/admin-screen').AdminScreen,
    path: 'admin',
  },
  {
    name: 'CommunityCreated',
    getComponent: () => require('../screens/admin/community-created-screen').CommunityCreatedScreen,
    path: 'community-created',
    options: { animation: 'slide_from_bottom' },
  },
  {
    name: 'CommunitySettings',
    getComponent: () =>
      require('../screens/admin/community-settings-screen').CommunitySettingsScreen,
  },
  {
    name: 'SafetySettings',
    getComponent: () => require('../screens/admin/safety-settings-screen').SafetySettingsScreen,
    path: 'admin/safety',
  },
  {
    name: 'ManageMember',
    getComponent: () => require('../screens/admin/manage-member-screen').ManageMemberScreen,
  },
  ...documentScreens,
];
