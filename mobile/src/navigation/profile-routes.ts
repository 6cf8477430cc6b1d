import { VehicleScreen } from '../screens/profile/vehicle-screen';
import type { ScreenDefinition, TabDefinition } from './types';

export type ProfileParams = {
  Vehicle: undefined;
  MemberProfile: { userId: string };
};

export const profileTabs: TabDefinition[] = [];

export const profileScreens: ScreenDefinition[] = [
  { name: 'Vehicle', getComponent: () => VehicleScreen, path: 'vehicle' },
];
