import type { Quote } from '@liftgate/domain/fare';
import type { TripInput } from '@liftgate/domain/ride-inputs';

import type { MemberContext } from '../../api/trpc';
import { getCommunity } from '../communities/get-community';
import { quoteTrip } from './price-trip';

export async function getQuote(
  { services, communityId }: MemberContext,
  trip: TripInput,
): Promise<Quote> {
  const { pricing } = await getCommunity(services, communityId);
  return quoteTrip(services, trip, pricing);
}
