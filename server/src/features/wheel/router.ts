import { createRouter } from '../../platform/http/trpc';

export const wheelRouter = createRouter({});
