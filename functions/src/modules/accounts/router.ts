import { createRouter } from '../../api/trpc';

export const accountsRouter = createRouter({});
