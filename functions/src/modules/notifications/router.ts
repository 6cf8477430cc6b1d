import { createRouter } from '../../api/trpc';

export const notificationsRouter = createRouter({});
