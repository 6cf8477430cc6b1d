import {
  rideCancellationSchema,
  rideRequestSchema,
  tripSchema,
} from '@liftgate/domain/ride-inputs';

import { createRouter, memberProcedure } from '../../api/trpc';
import { cancelRide } from './cancel-ride';
import { getQuote } from './get-quote';
import { requestRide } from './request-ride';

export const ridesRouter = createRouter({
  getQuote: memberProcedure.input(tripSchema).query(({ ctx, input }) => getQuote(ctx, input)),
  requestRide: memberProcedure
    .input(rideRequestSchema)
    .mutation(({ ctx, input }) => requestRide(ctx, input)),
  cancelRide: memberProcedure
    .input(rideCancellationSchema)
    .mutation(({ ctx, input }) => cancelRide(ctx, input)),
});
