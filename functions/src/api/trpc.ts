import { initTRPC, type TRPCError } from '@trpc/server';
import { ZodError } from 'zod';

import { requireApproved } from '../modules/memberships/require-membership';
import type { Services } from '../services/services';
import { ProcedureError } from './procedure-error';

const MAX_REPORTED_FIELDS = 20;

export interface ApiContext {
  services: Services;
  /** The uid of the verified ID token, or `null` without one. */
  userId: string | null;
  /** The caller's IPv4 address or IPv6 prefix. Absent for a call made in the same process. */
  networkAddress?: string;
}

export interface UserContext extends ApiContext {
  userId: string;
}

export interface MemberContext extends UserContext {
  communityId: string;
}

/** Replaces any other error, whose message could describe the server's internals. */
export function toProcedureError(error: TRPCError): ProcedureError {
  if (error instanceof ProcedureError) return error;
  // Checked first, because a schema also throws when a service's response is not as expected.
  if (error.code === 'INTERNAL_SERVER_ERROR') return new ProcedureError('internal');
  if (!(error.cause instanceof ZodError)) return new ProcedureError('invalidInput');

  const issues = error.cause.issues.slice(0, MAX_REPORTED_FIELDS);
  return new ProcedureError('invalidInput', {
    fields: issues.map(({ path }) => path.join('.')).join(', '),
  });
}

const trpc = initTRPC.context<ApiContext>().create({
  isDev: false,
  errorFormatter({ shape, error }) {
    const { message, reason, details } = toProcedureError(error);
    return { ...shape, message, data: { ...shape.data, reason, details } };
  },
});

export const createRouter = trpc.router;
export const publicProcedure = trpc.procedure;

const tokenProcedure = publicProcedure.use(({ ctx, next }) => {
  if (ctx.userId === null) throw new ProcedureError('signedOut');
  return next({ ctx: { userId: ctx.userId } });
});

/** An ID token outlives its account by up to an hour, so the user document decides. */
export const userProcedure = tokenProcedure.use(async ({ ctx, next }) => {
  const user = (await ctx.services.database.collection('users').doc(ctx.userId).get()).data();
  if (!user || user.deletedAt !== null) throw new ProcedureError('signedOut');
  return next();
});

export const memberProcedure = tokenProcedure.use(async ({ ctx, next }) => {
  const snapshot = await ctx.services.database.collection('memberships').doc(ctx.userId).get();
  const membership = requireApproved(snapshot.data());
  return next({ ctx: { membership, communityId: membership.communityId } });
});

export const adminProcedure = memberProcedure.use(({ ctx, next }) => {
  if (ctx.membership.role !== 'admin') throw new ProcedureError('notAdmin');
  if (ctx.membership.isSuspensionPending) throw new ProcedureError('suspensionPending');
  return next();
});
