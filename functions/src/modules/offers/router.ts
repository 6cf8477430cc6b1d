import { createRouter } from '../../api/trpc';

export const offersRouter = createRouter({});
