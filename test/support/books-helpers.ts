import type { BookReference } from '@book-lovers/core/books/book';
import { onTestFinished } from 'vitest';
import type { ScratchServer } from '../../dev/scratch-server';
import { resolveBooks } from '../../server/src/features/books/resolve-books';
import { openStubServer } from './stub-server';

/** Resolves `references` in one transaction and returns their book ids. */
export function resolveReferences(
  server: ScratchServer,
  references: BookReference[],
) {
  return server.context.database
    .transaction()
    .execute((transaction) => resolveBooks(transaction, references));
}

export async function resolveReference(
  server: ScratchServer,
  reference: BookReference,
) {
  const [bookId] = await resolveReferences(server, [reference]);
  return bookId as string;
}

export function readBookRow(server: ScratchServer, bookId: string) {
  return server.context.database
    .selectFrom('book')
    .selectAll()
    .where('id', '=', bookId)
    .executeTakeFirstOrThrow();
}

/** Starts a stub server for the current test. */
export async function startStubServer(
  ...parameters: Parameters<typeof openStubServer>
) {
  const stubServer = await openStubServer(...parameters);
  onTestFinished(stubServer.close);
  return stubServer;
}
