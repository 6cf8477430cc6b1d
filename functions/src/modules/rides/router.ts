import {
  rideCancellationSchema,
  rideRequestSchema,
  tripSchema,
} from '@liftgate/domain/ride-inputs';

import { createRouter, memberProcedure } from '../../api/trpc';
import { routingProcedure } from '../rate-limits/routing-procedure';
import { cancelRide } from './cancel-ride';
import { getQuote } from './get-quote';
import { requestRide } from './request-ride';

export const ridesRouter = createRouter({
  getQuote: routingProcedure.input(tripSchema).query(({ ctx, input }) => getQuote(ctx, input)),
  requestRide: routingProcedure
    .input(rideRequestSchema)
    .mutation(({ ctx, input }) => requestRide(ctx, input)),
  cancelRide: memberProcedure
    .input(rideCancellationSchema)
    .mutation(({ ctx, input }) => cancelRide(ctx, input)),
});
