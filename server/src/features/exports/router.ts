import { createRouter } from '../../platform/http/trpc';

export const exportsRouter = createRouter({});
