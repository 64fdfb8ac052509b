import {
  bookDetailsLookupSchema,
  bookSearchSchema,
  isbnLookupSchema,
  pagedBookSearchSchema,
} from '@book-lovers/core/books/book-query';
import { createRouter } from '../../platform/http/trpc';
import { memberProcedure } from '../auth/procedures';
import { lookUpBookDetails } from './details/look-up-details';
import type { ExternalCatalogue } from './providers/external-catalogue';
import { lookUpExternalBooks } from './providers/look-up-books';
import { lookUpIsbn } from './providers/look-up-isbn';
import { searchBooks } from './search/find-books';
import { listMostReadBooks } from './search/most-read-books';

export function createCatalogueRouter(externalCatalogues: ExternalCatalogue[]) {
  return createRouter({
    searchBooks: memberProcedure
      .input(pagedBookSearchSchema)
      .query(({ ctx, input }) =>
        searchBooks(ctx.database, input.query, input.pageCount),
      ),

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
      .query(({ ctx, input }) =>
        lookUpIsbn(ctx, externalCatalogues, input.isbn13),
      ),

    lookUpBookDetails: memberProcedure
      .input(bookDetailsLookupSchema)
      .mutation(({ ctx, input }) =>
        lookUpBookDetails(ctx, ctx.memberId, input),
      ),

    listMostReadBooks: memberProcedure.query(({ ctx }) =>
      listMostReadBooks(ctx.database),
    ),
  });
}
