import { createRouter } from '../../platform/http/trpc';

export const digestsRouter = createRouter({});
