import { clientIdSchema } from '@liftgate/domain/schemas';
import { z } from 'zod';

import { createRouter, memberProcedure } from '../../api/trpc';
import { notifyMessage } from './notify-message';

export const chatRouter = createRouter({
  notifyMessage: memberProcedure
    .input(z.strictObject({ messageId: clientIdSchema }))
    .mutation(({ ctx, input }) => notifyMessage(ctx, input.messageId)),
});
