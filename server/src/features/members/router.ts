import { createRouter } from '../../platform/http/trpc';

export const membersRouter = createRouter({});
