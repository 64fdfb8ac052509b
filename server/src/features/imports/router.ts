import { importRequestSchema } from '@book-lovers/core/imports/import-protocol';
import { createRouter } from '../../platform/http/trpc';
import { memberProcedure } from '../auth/procedures';
import { importBooks } from './import-books';
import { listImports, undoImport } from './past-imports';

export const importsRouter = createRouter({
  importBooks: memberProcedure
    .input(importRequestSchema)
    .mutation(({ ctx, input }) => importBooks(ctx, ctx.memberId, input)),

  listImports: memberProcedure.query(({ ctx }) =>
    listImports(ctx.database, ctx.memberId),
  ),

  undoImport: memberProcedure
    .input(importRequestSchema.pick({ importId: true }))
    .mutation(({ ctx, input }) =>
      undoImport(ctx, ctx.memberId, input.importId),
    ),
});
