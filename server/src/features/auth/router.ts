import { createRouter } from '../../platform/http/trpc';

export const authRouter = createRouter({});
