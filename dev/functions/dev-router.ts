import { UNDER_WAY_STATUSES } from '@liftgate/domain/ride-status';
import { runJobs } from '@liftgate/functions/src/jobs/run-jobs';
import { findOrCreateUser } from '@liftgate/functions/src/modules/auth/find-or-create-user';
import { initTRPC } from '@trpc/server';
import { z } from 'zod';

import { getCurrentLeg, listDriverRides } from './current-leg';
import { devClock } from './dev-clock';
import { getDevServices } from './dev-services';
import { readDevState, updateDevState } from './dev-state';
import { listEmails } from './inbox';
import { offerAsNeighbour } from './sample-neighbour';

const LISTED_EMAIL_COUNT = 20;

const { router, procedure } = initTRPC.create();
const userProcedure = procedure.input(z.strictObject({ userId: z.string() }));

/** The dev panel's API. It has no authentication, and is never deployed. */
export const devRouter = router({
  getState: procedure.query(() => ({ ...readDevState(), serverTime: devClock.getTime() })),

  updateState: procedure
    .input(
      z.strictObject({
        routing: z.enum(['region', 'fake', 'failing']).optional(),
        shouldDeclineNextCharge: z.boolean().optional(),
      }),
    )
    .mutation(({ input }) => updateDevState(input)),

  advanceClock: procedure
    .input(z.strictObject({ durationMs: z.int().positive() }))
    .mutation(({ input }) => {
      devClock.advanceTime(input.durationMs);
      return runJobs(getDevServices());
    }),

  runJobs: procedure.mutation(() => runJobs(getDevServices())),

  createSignInToken: procedure
    .input(z.strictObject({ email: z.email() }))
    .mutation(async ({ input }) => {
      const services = getDevServices();
      return services.auth.createCustomToken(await findOrCreateUser(services, input.email));
    }),

  offerAsNeighbour: userProcedure.mutation(({ input }) => offerAsNeighbour(input.userId)),

  getCurrentPolyline: userProcedure.query(async ({ input }) => {
    const [ride] = await listDriverRides(input.userId, UNDER_WAY_STATUSES);
    if (!ride) throw new Error('Tap “Start driving” on a ride first.');
    return (await getCurrentLeg(ride)).polyline;
  }),

  listEmails: procedure.query(() => listEmails().slice(0, LISTED_EMAIL_COUNT)),
});

export type DevRouter = typeof devRouter;
