import { signInCodeRequestSchema, signInCodeVerificationSchema } from '@liftgate/domain/sign-in';

import { createRouter, publicProcedure } from '../../api/trpc';
import { requestSignInCode } from './request-sign-in-code';
import { verifySignInCode } from './verify-sign-in-code';

export const authRouter = createRouter({
  requestSignInCode: publicProcedure
    .input(signInCodeRequestSchema)
    .mutation(({ ctx, input }) => requestSignInCode(ctx.services, input)),
  verifySignInCode: publicProcedure
    .input(signInCodeVerificationSchema)
    .mutation(({ ctx, input }) => verifySignInCode(ctx.services, input)),
});
