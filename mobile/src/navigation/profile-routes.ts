import { HomeAddressScreen } from '../screens/profile/home-address-screen';
import { MemberProfileScreen } from '../screens/profile/member-profile-screen';
import { PersonalDetailsScreen } from '../screens/profile/personal-details-screen';
import { OwnProfileScreen } from '../screens/profile/own-profile-screen';
import { VehicleScreen } from '../screens/profile/vehicle-screen';
import type { ScreenDefinition, TabDefinition } from './types';

export type ProfileParams = {
  PersonalDetails: undefined;
  HomeAddress: undefined;
  Vehicle: undefined;
  MemberProfile: { userId: string };
};

export const profileTabs: TabDefinition[] = [
  { name: 'Profile', getComponent: () => OwnProfileScreen },
];

export const profileScreens: ScreenDefinition[] = [
  { name: 'PersonalDetails', getComponent: () => PersonalDetailsScreen, path: 'personal-details' },
  { name: 'HomeAddress', getComponent: () => HomeAddressScreen, path: 'home-address' },
  { name: 'Vehicle', getComponent: () => VehicleScreen, path: 'vehicle' },
  { name: 'MemberProfile', getComponent: () => MemberProfileScreen, path: 'members/:userId' },
];
