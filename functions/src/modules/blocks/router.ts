import { blockSchema } from '@liftgate/domain/blocks';
import { memberReferenceSchema } from '@liftgate/domain/community-inputs';

import { createRouter, memberProcedure } from '../../api/trpc';
import { blockMember } from './block-member';
import { unblockMember } from './unblock-member';

export const blocksRouter = createRouter({
  blockMember: memberProcedure
    .input(blockSchema)
    .mutation(({ ctx, input }) => blockMember(ctx, input)),
  unblockMember: memberProcedure
    .input(memberReferenceSchema)
    .mutation(({ ctx, input }) => unblockMember(ctx, input.userId)),
});
