import { createRouter } from '../../api/trpc';

export const addressesRouter = createRouter({});
