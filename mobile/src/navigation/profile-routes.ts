import type { ScreenDefinition, TabDefinition } from './types';

export type ProfileParams = {
  PersonalDetails: undefined;
  HomeAddress: undefined;
  Vehicle: undefined;
  MemberProfile: { userId: string };
};

export const profileTabs: TabDefinition[] = [
  {
    name: 'Profile',
    getComponent: () => require('../screens/profile/own-profile-screen').OwnProfileScreen,
  },
];

export const profileScreens: ScreenDefinition[] = [
  {
    name: 'PersonalDetails',
    getComponent: () => require('../screens/profile/personal-details-screen').PersonalDetailsScreen,
    path: 'personal-details',
  },
  {
    name: 'HomeAddress',
    getComponent: () => require('../screens/profile/home-address-screen').HomeAddressScreen,
    path: 'home-address',
  },
  {
    name: 'Vehicle',
    getComponent: () => require('../screens/profile/vehicle-screen').VehicleScreen,
    path: 'vehicle',
  },
  {
    name: 'MemberProfile',
    getComponent: () => require('../screens/profile/member-profile-screen').MemberProfileScreen,
    path: 'members/:userId',
  },
];
