import { tripStartSchema } from '@liftgate/domain/boarding';
import { coordinatesSchema } from '@liftgate/domain/geography';
import { rideReferenceSchema } from '@liftgate/domain/ride-inputs';

import { createRouter, memberProcedure } from '../../api/trpc';
import { routingProcedure } from '../rate-limits/routing-procedure';
import { completeTrip } from './complete-trip';
import { confirmBoarding } from './confirm-boarding';
import { getDatabaseTime } from './get-database-time';
import { getRemainingRoute } from './get-remaining-route';
import { markArrived } from './mark-arrived';
import { startDriving } from './start-driving';
import { startTrip } from './start-trip';

const rideProcedure = memberProcedure.input(rideReferenceSchema);

export const tripsRouter = createRouter({
  startDriving: rideProcedure.mutation(({ ctx, input }) => startDriving(ctx, input.rideId)),
  markArrived: rideProcedure.mutation(({ ctx, input }) => markArrived(ctx, input.rideId)),
  confirmBoarding: rideProcedure.mutation(({ ctx, input }) => confirmBoarding(ctx, input.rideId)),
  startTrip: memberProcedure
    .input(tripStartSchema)
    .mutation(({ ctx, input }) => startTrip(ctx, input)),
  completeTrip: rideProcedure.mutation(({ ctx, input }) => completeTrip(ctx, input.rideId)),
  getDatabaseTime: memberProcedure.query(({ ctx }) => getDatabaseTime(ctx)),
  getRemainingRoute: routingProcedure
    .input(rideReferenceSchema.extend({ from: coordinatesSchema }))
    .query(({ ctx, input }) => getRemainingRoute(ctx, input)),
});
