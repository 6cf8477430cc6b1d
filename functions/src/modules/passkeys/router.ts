import { createRouter } from '../../api/trpc';

export const passkeysRouter = createRouter({});
