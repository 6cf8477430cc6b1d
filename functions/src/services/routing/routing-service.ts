import type { AddressSuggestion, CoveredArea } from '@liftgate/domain/address-search';
import type { Coordinates, Route } from '@liftgate/domain/geography';

export interface RouteOptions {
  /** `from` is a moving vehicle's position, so it can be on a road where no car can stop. */
  startsAtVehicle?: boolean;
}

export interface RoutingService {
  /** Results close to `near`, or else to the centre of the covered area, rank first. */
  searchAddresses(query: string, near: Coordinates | null): Promise<AddressSuggestion[]>;
  /** Returns the nearest school, station, airport and the like. */
  listNotableDestinations(near: Coordinates): Promise<AddressSuggestion[]>;
  /** Returns the building at `point` or else its street, and `null` away from any named road. */
  getNearestAddress(point: Coordinates): Promise<AddressSuggestion | null>;
  getCoveredArea(): Promise<CoveredArea>;
  /** Returns the driving route, or throws a `ProcedureError` with a routing reason. */
  getRoute(from: Coordinates, to: Coordinates, options?: RouteOptions): Promise<Route>;
}
