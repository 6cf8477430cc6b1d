import type { Waypoint } from '@liftgate/domain/geography';

import type { RideDraft } from '../hooks/rides/use-ride-draft';
import { DriveScreen } from '../screens/drive/drive-screen';
import { HomeScreen } from '../screens/home/home-screen';
import { UpcomingRidesScreen } from '../screens/home/upcoming-rides-screen';
import { CancelRideScreen } from '../screens/rides/cancel-ride-screen';
import { RequestRideScreen } from '../screens/rides/request-ride-screen';
import { RideScreen } from '../screens/rides/ride-screen';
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
  { name: 'Home', getComponent: () => HomeScreen },
  { name: 'Drive', getComponent: () => DriveScreen },
];

export const rideScreens: ScreenDefinition[] = [
  { name: 'RequestRide', getComponent: () => RequestRideScreen },
  { name: 'RideDetail', getComponent: () => RideScreen, path: 'rides/:rideId' },
  { name: 'CancelRide', getComponent: () => CancelRideScreen },
  { name: 'UpcomingRides', getComponent: () => UpcomingRidesScreen },
];
