import { createRouter } from '../../api/trpc';

export const authRouter = createRouter({});
