import { MINUTE_MS } from '@liftgate/domain/time';

import { memberProcedure } from '../../api/trpc';
import { createInstanceRateLimit } from './instance-rate-limit';

export const MAX_ROUTING_CALLS_PER_MINUTE = 120;
export const MAX_DETOUR_CALLS_PER_MINUTE = 20;

function createLimitedProcedure(maxCallsPerMinute: number) {
  const recordUse = createInstanceRateLimit({ maxCount: maxCallsPerMinute, windowMs: MINUTE_MS });
  return memberProcedure.use(({ ctx, next }) => {
    recordUse(ctx.userId, ctx.services.clock.getTime());
    return next();
  });
}

/** For a procedure that computes a route. A refused call counts, because it can compute one too. */
export const routingProcedure = createLimitedProcedure(MAX_ROUTING_CALLS_PER_MINUTE);

/** For a procedure that computes routes for a whole list of rides. */
export const detourProcedure = createLimitedProcedure(MAX_DETOUR_CALLS_PER_MINUTE);
