import type { AddressSuggestion } from '@liftgate/domain/address-search';
import { getDistanceKm, POLYLINE_PRECISION } from '@liftgate/domain/geography';
import { ProcedureError } from '@liftgate/functions/src/api/procedure-error';
import type { RoutingService } from '@liftgate/functions/src/services/routing/routing-service';
import polyline from '@mapbox/polyline';

import { SAMPLE_WAYPOINTS } from './sample-waypoints';

export interface FakeRoutingService extends RoutingService {
  distanceKm: number;
  durationMin: number;
  isFailing: boolean;
}

const ADDRESSES: AddressSuggestion[] = Object.values(SAMPLE_WAYPOINTS).map((waypoint) => ({
  ...waypoint,
  publicName: waypoint.address.replace(/ \d+$/, ''),
  locality: 'Neubrandenburg',
  kind: /\d$/.test(waypoint.address) ? 'house' : 'venue',
  isApproximate: false,
}));

/** Every route is a straight line of `distanceKm` and `durationMin`: 10 km and 20 min at first. */
export function createFakeRoutingService(): FakeRoutingService {
  const service: FakeRoutingService = {
    distanceKm: 10,
    durationMin: 20,
    isFailing: false,
    async searchAddresses(query) {
      const lowerCaseQuery = query.toLowerCase();
      return ADDRESSES.filter(({ address }) => address.toLowerCase().includes(lowerCaseQuery));
    },
    async listNotableDestinations() {
      return ADDRESSES.filter(({ address }) => !address.startsWith(SAMPLE_WAYPOINTS.gate.address));
    },
    async getCoveredArea() {
      const { lat, lng } = SAMPLE_WAYPOINTS.station;
      return { name: 'Neubrandenburg', center: { lat, lng } };
    },
    async getNearestAddress(point) {
      const byDistance = ADDRESSES.toSorted(
        (first, second) => getDistanceKm(point, first) - getDistanceKm(point, second),
      );
      return byDistance[0] ?? null;
    },
    async getRoute(from, to) {
      if (service.isFailing) throw new ProcedureError('routeUnavailable');
      const points = [from, to].map(({ lat, lng }): [number, number] => [lat, lng]);
      return {
        distanceKm: service.distanceKm,
        durationMin: service.durationMin,
        polyline: polyline.encode(points, POLYLINE_PRECISION),
      };
    },
  };
  return service;
}
