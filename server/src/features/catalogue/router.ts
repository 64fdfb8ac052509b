import { bookReferenceSchema } from '@book-lovers/core/books/book';
import {
  bookSearchSchema,
  isbnLookupSchema,
} from '@book-lovers/core/books/book-query';
import { createRouter } from '../../platform/http/trpc';
import { memberProcedure } from '../auth/procedures';
import type { ExternalCatalogue } from './providers/external-catalogue';
import { lookUpExternalBooks } from './providers/look-up-books';
import { findBookByIsbn, searchBooks } from './search/find-books';
import { listMostReadBooks } from './search/most-read-books';
import { resolveBooks } from '../books/resolve-books';

export function createCatalogueRouter(externalCatalogues: ExternalCatalogue[]) {
  return createRouter({
    searchBooks: memberProcedure
      .input(bookSearchSchema)
      .query(({ ctx, input }) => searchBooks(ctx.database, input.query)),

    listExternalSources: memberProcedure.query(() =>
      externalCatalogues.map((catalogue) => catalogue.source),
    ),

    searchExternalBooks: memberProcedure
      .input(bookSearchSchema)
      .query(({ ctx, input }) =>
        lookUpExternalBooks(ctx, externalCatalogues, {
          kind: 'text',
          value: input.query,
        }),
      ),

    findBookByIsbn: memberProcedure
      .input(isbnLookupSchema)
      .query(async ({ ctx, input }) => {
        const storedBook = await findBookByIsbn(ctx.database, input.isbn13);
        if (storedBook) {
          return storedBook;
        }
        const { books } = await lookUpExternalBooks(ctx, externalCatalogues, {
          kind: 'isbn',
          value: input.isbn13,
        });
        return books[0] ?? null;
      }),

    /** Records the ISBN of a book that the member already has. Adding a book does the same. */
    learnIsbn: memberProcedure
      .input(bookReferenceSchema.extend(isbnLookupSchema.shape))
      .mutation(async ({ ctx, input }) => {
        await ctx.database
          .transaction()
          .execute((transaction) => resolveBooks(transaction, [input]));
      }),

    listMostReadBooks: memberProcedure.query(({ ctx }) =>
      listMostReadBooks(ctx.database),
    ),
  });
}
