import { createRouter } from '../../api/trpc';

export const tripsRouter = createRouter({});
