import type { MemberClient } from '../../dev/member-client';
import { startStubServer } from './books-helpers';
import { createOpenLibraryConfig, type StubResponse } from './stub-server';
import { startIsolatedServer } from './test-server';

export const HARBOUR_ISBN = '9780306406157';
export const HARBOUR = { title: 'Quill Harbour', authors: ['Ann Lee'] };

/** A reply of search.json, in the shape of recorded ones. */
export function createSearchResponse(...documents: object[]): StubResponse {
  const docs = documents.map((fields) => ({
    key: '/works/OL7W',
    title: 'The Quill Harbour',
    author_name: ['Ann Lee', 'Энн Ли'],
    first_publish_year: 1990,
    cover_i: 42,
    number_of_pages_median: 320,
    isbn: ['0306406152', HARBOUR_ISBN],
    ...fields,
  }));
  return {
    body: { numFound: docs.length, start: 0, numFoundExact: true, docs },
  };
}

/** Starts a server whose Open Library is a stub. */
export async function startLookupServer(
  getResponse: (url: URL) => StubResponse | null = () =>
    createSearchResponse({}),
) {
  const openLibrary = await startStubServer(getResponse);
  const server = await startIsolatedServer({
    config: { openLibrary: createOpenLibraryConfig(openLibrary.url) },
  });

  /** Calls the procedure until it has nothing more to do, as the app does. */
  async function viewBooks(
    viewer: MemberClient,
    bookIds: string[],
    needsDescription = false,
  ) {
    let hasMore = true;
    while (hasMore) {
      server.clock.advanceTime(1000);
      ({ hasMore } = await viewer.api.catalogue.lookUpBookDetails.mutate({
        bookIds,
        needsDescription,
      }));
    }
  }

  return {
    server,
    member: await server.createMember(),
    viewBooks,
    listQueries: () =>
      openLibrary.requests.map(
        ({ url }) => url.searchParams.get('q') ?? url.pathname,
      ),
  };
}
