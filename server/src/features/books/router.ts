import { createRouter } from '../../platform/http/trpc';

export const booksRouter = createRouter({});
