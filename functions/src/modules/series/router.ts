import { createRouter } from '../../api/trpc';

export const seriesRouter = createRouter({});
