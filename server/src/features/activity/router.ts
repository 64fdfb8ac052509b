import { createRouter } from '../../platform/http/trpc';

export const activityRouter = createRouter({});
