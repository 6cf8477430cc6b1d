import type { PricedTrip, RideWaypoint } from '@liftgate/domain/documents/ride';
import { createQuote, type Pricing, type Quote } from '@liftgate/domain/fare';
import type { Waypoint } from '@liftgate/domain/geography';
import type { TripInput } from '@liftgate/domain/ride-inputs';

import { ProcedureError } from '../../api/procedure-error';
import type { Services } from '../../services/services';

export async function quoteTrip(
  { routing }: Services,
  trip: TripInput,
  pricing: Pricing,
): Promise<Quote> {
  const route = await routing.getRoute(trip.pickup, trip.destination);
  const quote = createQuote(route, trip.seats, pricing);
  if (quote.distanceKm === 0) throw new ProcedureError('tripTooShort');
  return quote;
}

async function addPublicName({ routing }: Services, waypoint: Waypoint): Promise<RideWaypoint> {
  const { address, lat, lng } = waypoint;
  const nearestAddress = await routing.getNearestAddress({ lat, lng });
  const publicName = nearestAddress?.publicName ?? `${lat.toFixed(2)}, ${lng.toFixed(2)}`;
  return { address, lat, lng, publicName };
}

export async function priceTrip(
  services: Services,
  trip: TripInput,
  pricing: Pricing,
): Promise<PricedTrip> {
  const [quote, pickup, destination] = await Promise.all([
    quoteTrip(services, trip, pricing),
    addPublicName(services, trip.pickup),
    addPublicName(services, trip.destination),
  ]);
  return { ...quote, pickup, destination, seats: trip.seats };
}

export function requireExpectedContribution(quote: Quote, expectedContributionMinor: number): void {
  if (quote.contributionMinor !== expectedContributionMinor) {
    throw new ProcedureError('quoteChanged', {
      contributionMinor: quote.contributionMinor,
      currency: quote.currency,
    });
  }
}
