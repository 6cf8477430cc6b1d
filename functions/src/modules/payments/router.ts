import { createRouter } from '../../api/trpc';

export const paymentsRouter = createRouter({});
