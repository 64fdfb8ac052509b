import { randomUUID } from 'node:crypto';
import type { BookReference } from '@book-lovers/core/books/book';
import { toBook } from '@book-lovers/core/books/book-wording';
import { onTestFinished } from 'vitest';
import type { ScratchServer } from '../../dev/scratch-server';
import { resolveBooks } from '../../server/src/features/books/resolve-books';
import { beginWheelWrite } from '../../server/src/features/wheel/wheel-write';
import { insertEntries } from '../../server/src/features/wheel/write-entries';
import { openStubServer } from './stub-server';
import { createTestEntry } from './wheel-contents';

/** Resolves `references` in one transaction and returns their book ids. */
export function resolveReferences(
  server: ScratchServer,
  references: BookReference[],
) {
  return server.context.database
    .transaction()
    .execute((transaction) => resolveBooks(transaction, references));
}

/** Puts distinct `references` on a new member's shelf by the bulk path, and returns their book ids. */
export async function shelveReferences(
  server: ScratchServer,
  references: BookReference[],
) {
  const member = await server.createMember();
  return server.context.database.transaction().execute(async (transaction) => {
    const write = await beginWheelWrite(transaction, member.id, new Date());
    const bookIds = await resolveBooks(transaction, references, member.id);
    const entries = references.map((reference, index) =>
      createTestEntry({
        id: randomUUID(),
        book: toBook({ ...reference, id: bookIds[index] }),
      }),
    );
    await insertEntries(write, entries);
    return bookIds;
  });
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
