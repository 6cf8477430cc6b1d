import { addressQuerySchema } from '@liftgate/domain/address-search';
import { coordinatesSchema } from '@liftgate/domain/geography';

import { createRouter, userProcedure } from '../../api/trpc';
import { findCommunityGate } from './find-community-gate';
import { limitLookupRate } from './limit-lookup-rate';

/** Needs no membership, since the creator of a community searches for its gate. */
const lookupProcedure = userProcedure.use(({ ctx, next }) => {
  limitLookupRate(ctx.userId, ctx.services.clock.getTime());
  return next();
});

export const addressesRouter = createRouter({
  searchAddresses: lookupProcedure
    .input(addressQuerySchema)
    .query(async ({ ctx, input }) =>
      ctx.services.routing.searchAddresses(input.query, await findCommunityGate(ctx)),
    ),
  listNotableDestinations: lookupProcedure.query(async ({ ctx }) => {
    const gate = await findCommunityGate(ctx);
    return gate ? ctx.services.routing.listNotableDestinations(gate) : [];
  }),
  getNearestAddress: lookupProcedure
    .input(coordinatesSchema)
    .query(({ ctx, input }) => ctx.services.routing.getNearestAddress(input)),
  getCoveredArea: lookupProcedure.query(({ ctx }) => ctx.services.routing.getCoveredArea()),
});
