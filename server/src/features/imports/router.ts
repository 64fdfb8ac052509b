import { createRouter } from '../../platform/http/trpc';

export const importsRouter = createRouter({});
