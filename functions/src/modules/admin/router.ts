import { createRouter } from '../../api/trpc';

export const adminRouter = createRouter({});
