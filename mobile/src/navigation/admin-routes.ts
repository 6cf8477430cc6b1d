import { AdminScreen } from '../screens/admin/admin-screen';
import { CommunityCreatedScreen } from '../screens/admin/community-created-screen';
import { CommunitySettingsScreen } from '../screens/admin/community-settings-screen';
import { ManageMemberScreen } from '../screens/admin/manage-member-screen';
import { SafetySettingsScreen } from '../screens/admin/safety-settings-screen';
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
  { name: 'Admin', getComponent: () => AdminScreen, path: 'admin' },
  {
    name: 'CommunityCreated',
    getComponent: () => CommunityCreatedScreen,
    path: 'community-created',
    options: { animation: 'slide_from_bottom' },
  },
  { name: 'CommunitySettings', getComponent: () => CommunitySettingsScreen },
  { name: 'SafetySettings', getComponent: () => SafetySettingsScreen, path: 'admin/safety' },
  { name: 'ManageMember', getComponent: () => ManageMemberScreen },
  ...documentScreens,
];
