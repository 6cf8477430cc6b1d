import type { ScreenDefinition, TabDefinition } from './types';

export type RideParams = {
  RequestRide: { copyRideId?: string } | undefined;
  RideDetail: { rideId: string };
  CancelRide: { rideId: string };
};

export const rideTabs: TabDefinition[] = [];

export const rideScreens: ScreenDefinition[] = [];
