import type { AddressResult, Coordinates, Route } from '@liftgate/domain/geography';

export interface RoutingService {
  /** Results close to `near` rank first. */
  searchAddresses(query: string, near: Coordinates | null): Promise<AddressResult[]>;
  getNearestAddress(point: Coordinates): Promise<AddressResult | null>;
  /** Returns the driving route, or throws an `ApiError` with a routing reason. */
  getRoute(from: Coordinates, to: Coordinates): Promise<Route>;
}
