import { createRouter } from '../../api/trpc';

export const ratingsRouter = createRouter({});
