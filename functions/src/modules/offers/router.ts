import { rideReferenceSchema } from '@liftgate/domain/ride-inputs';
import { idSchema } from '@liftgate/domain/schemas';

import { createRouter, memberProcedure } from '../../api/trpc';
import { acceptOffer } from './accept-offer';
import { offerRide } from './offer-ride';
import { withdrawOffer } from './withdraw-offer';

export const offersRouter = createRouter({
  offerRide: memberProcedure
    .input(rideReferenceSchema)
    .mutation(({ ctx, input }) => offerRide(ctx, input.rideId)),
  withdrawOffer: memberProcedure
    .input(rideReferenceSchema)
    .mutation(({ ctx, input }) => withdrawOffer(ctx, input.rideId)),
  acceptOffer: memberProcedure
    .input(rideReferenceSchema.extend({ driverId: idSchema }))
    .mutation(({ ctx, input }) => acceptOffer(ctx, input)),
});
