import { MINIMUM_API_VERSION } from '@liftgate/domain/api-version';

import { createRouter, publicProcedure } from '../../api/trpc';

export const statusRouter = createRouter({
  getMinimumApiVersion: publicProcedure.query(() => MINIMUM_API_VERSION),
});
