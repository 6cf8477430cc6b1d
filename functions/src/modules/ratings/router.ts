import { rateRideSchema } from '@liftgate/domain/rating-rules';

import { createRouter, memberProcedure } from '../../api/trpc';
import { rateRide } from './rate-ride';

export const ratingsRouter = createRouter({
  rateRide: memberProcedure
    .input(rateRideSchema)
    .mutation(({ ctx, input }) => rateRide(ctx, input)),
});
