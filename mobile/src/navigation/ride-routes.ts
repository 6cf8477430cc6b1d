import type { Waypoint } from '@liftgate/domain/geography';

import type { RideDraft } from '../hooks/rides/use-ride-draft';
import type { ScreenDefinition, TabDefinition } from './types';

export type RideParams = {
  RequestRide:
    | {
        copyRideId?: string;
        isReturn?: boolean;
        draft?: RideDraft;
        destination?: Waypoint;
        scheduledAt?: number;
      }
    | undefined;
  RideDetail: { rideId: string };
  CancelRide: { rideId: string };
  UpcomingRides: undefined;
};

export const rideTabs: TabDefinition[] = [
  { name: 'Home', getComponent: () => require('../screens/home/home-screen').HomeScreen },
  { name: 'Drive', getComponent: () => require('../screens/drive/drive-screen').DriveScreen },
];

export const rideScreens: ScreenDefinition[] = [
  {
    name: 'RequestRide',
    getComponent: () => require('../screens/rides/request-ride-screen').RequestRideScreen,
  },
  {
    name: 'RideDetail',
    getComponent: () => require('../screens/rides/ride-screen').RideScreen,
    path: 'rides/:rideId',
  },
  {
    name: 'CancelRide',
    getComponent: () => require('../screens/rides/cancel-ride-screen').CancelRideScreen,
  },
  {
    name: 'UpcomingRides',
    getComponent: () => require('../screens/home/upcoming-rides-screen').UpcomingRidesScreen,
  },
];
