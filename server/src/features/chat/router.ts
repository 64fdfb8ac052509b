import { createRouter } from '../../platform/http/trpc';

export const chatRouter = createRouter({});
