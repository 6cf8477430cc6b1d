import { MINUTE_MS } from '@liftgate/domain/time';

import { memberProcedure } from '../../api/trpc';
import { createInstanceRateLimit } from './instance-rate-limit';

export const MAX_ROUTING_CALLS_PER_MINUTE = 120;

const limitRoutingRate = createInstanceRateLimit({
  maxCount: MAX_ROUTING_CALLS_PER_MINUTE,
  windowMs: MINUTE_MS,
});

/** For a procedure that computes a route. A refused call counts, because it can compute one too. */
export const routingProcedure = memberProcedure.use(({ ctx, next }) => {
  limitRoutingRate(ctx.userId, ctx.services.clock.getTime());
  return next();
});
