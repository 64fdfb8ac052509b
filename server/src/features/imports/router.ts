import { importRequestSchema } from '@book-lovers/core/imports/import-protocol';
import { MAX_IMPORT_ROW_COUNT } from '@book-lovers/core/limits';
import { z } from 'zod';
import { createRouter } from '../../platform/http/trpc';
import { bulkProcedure, memberProcedure } from '../auth/procedures';
import { importBooks } from './import-books';
import { listImports, undoImport } from './past-imports';
import { findBooksByIsbn } from './resolve-entries';

const isbnListSchema = z
  .array(z.string().regex(/^\d{13}$/))
  .max(MAX_IMPORT_ROW_COUNT);

export const importsRouter = createRouter({
  findBooksByIsbn: bulkProcedure
    .input(z.object({ isbns: isbnListSchema }))
    .query(({ ctx, input }) => findBooksByIsbn(ctx.database, input.isbns)),

  importBooks: bulkProcedure
    .input(importRequestSchema)
    .mutation(({ ctx, input }) => importBooks(ctx, ctx.memberId, input)),

  listImports: memberProcedure.query(({ ctx }) =>
    listImports(ctx.database, ctx.memberId),
  ),

  undoImport: bulkProcedure
    .input(importRequestSchema.pick({ importId: true }))
    .mutation(({ ctx, input }) =>
      undoImport(ctx, ctx.memberId, input.importId),
    ),
});
