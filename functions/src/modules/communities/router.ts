import { createRouter } from '../../api/trpc';

export const communitiesRouter = createRouter({});
