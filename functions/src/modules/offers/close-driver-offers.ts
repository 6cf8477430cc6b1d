import type { Services } from '../../services/services';
import { closeSeriesOffers } from '../series-offers/close-series-offers';
import { withdrawPendingOffers } from './withdraw-offer';

/** Ends the driver's arrangements and withdraws their pending offers. Idempotent. */
export async function closeDriverOffers(services: Services, driverId: string): Promise<void> {
  await closeSeriesOffers(services, 'driverId', driverId, driverId);
  await withdrawPendingOffers(services, driverId);
}
