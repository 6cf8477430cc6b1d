import { passkeyAssertionSchema, passkeyRegistrationSchema } from '@liftgate/domain/passkeys';
import { idSchema } from '@liftgate/domain/schemas';
import { z } from 'zod';

import { createRouter, publicProcedure, userProcedure } from '../../api/trpc';
import { listPasskeys } from './list-passkeys';
import { createRegistrationOptions, registerPasskey } from './register-passkey';
import { removePasskey } from './remove-passkey';
import { createSignInOptions, signInWithPasskey } from './sign-in-with-passkey';

export const passkeysRouter = createRouter({
  createRegistrationOptions: userProcedure.mutation(({ ctx }) => createRegistrationOptions(ctx)),
  registerPasskey: userProcedure
    .input(passkeyRegistrationSchema)
    .mutation(({ ctx, input }) => registerPasskey(ctx, input)),
  listPasskeys: userProcedure.query(({ ctx }) => listPasskeys(ctx.services, ctx.userId)),
  removePasskey: userProcedure
    .input(z.strictObject({ passkeyId: idSchema }))
    .mutation(({ ctx, input }) => removePasskey(ctx, input.passkeyId)),
  createSignInOptions: publicProcedure.mutation(({ ctx }) => createSignInOptions(ctx.services)),
  signInWithPasskey: publicProcedure
    .input(passkeyAssertionSchema)
    .mutation(({ ctx, input }) => signInWithPasskey(ctx.services, input)),
});
