import { createRouter } from '../../api/trpc';

export const ridesRouter = createRouter({});
