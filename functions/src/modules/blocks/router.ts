import { memberReferenceSchema } from '@liftgate/domain/community-inputs';

import { createRouter, memberProcedure } from '../../api/trpc';
import { blockMember } from './block-member';
import { unblockMember } from './unblock-member';

export const blocksRouter = createRouter({
  blockMember: memberProcedure
    .input(memberReferenceSchema)
    .mutation(({ ctx, input }) => blockMember(ctx, input.userId)),
  unblockMember: memberProcedure
    .input(memberReferenceSchema)
    .mutation(({ ctx, input }) => unblockMember(ctx, input.userId)),
});
