import { createRouter } from '../../platform/http/trpc';

export const moderationRouter = createRouter({});
