import { signInCodeRequestSchema, signInCodeVerificationSchema } from '@liftgate/domain/sign-in';
import { HOUR_MS } from '@liftgate/domain/time';

import { createRouter, publicProcedure } from '../../api/trpc';
import { createInstanceRateLimit } from '../rate-limits/instance-rate-limit';
import { requestSignInCode } from './request-sign-in-code';
import { verifySignInCode } from './verify-sign-in-code';

/** High, because a whole estate can share one network address. */
export const MAX_CODES_PER_NETWORK_ADDRESS_PER_HOUR = 300;

const limitCodeRate = createInstanceRateLimit({
  maxCount: MAX_CODES_PER_NETWORK_ADDRESS_PER_HOUR,
  windowMs: HOUR_MS,
});

export const authRouter = createRouter({
  requestSignInCode: publicProcedure.input(signInCodeRequestSchema).mutation(({ ctx, input }) => {
    // The limit for each email address does not stop one caller from mailing many of them.
    if (ctx.networkAddress) limitCodeRate(ctx.networkAddress, ctx.services.clock.getTime());
    return requestSignInCode(ctx.services, input);
  }),
  verifySignInCode: publicProcedure
    .input(signInCodeVerificationSchema)
    .mutation(({ ctx, input }) => verifySignInCode(ctx.services, input)),
});
