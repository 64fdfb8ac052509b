import { once } from 'node:events';
import { createServer, type IncomingHttpHeaders } from 'node:http';
import type { AddressInfo } from 'node:net';
import type { BookReference } from '@book-lovers/core/books/book';
import { onTestFinished } from 'vitest';
import type { ScratchServer } from '../../dev/scratch-server';
import { resolveBooks } from '../../server/src/features/books/resolve-books';

export interface StubResponse {
  status?: number;
  headers?: Record<string, string>;
  body?: object;
}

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

/** Starts a loopback HTTP server for one test. A null response never answers. */
export async function startStubServer(
  getResponse: (url: URL) => StubResponse | null,
) {
  const requests: { url: URL; headers: IncomingHttpHeaders }[] = [];
  const server = createServer((request, response) => {
    const url = new URL(request.url ?? '', 'http://127.0.0.1');
    requests.push({ url, headers: request.headers });
    const stub = getResponse(url);
    if (stub) {
      const { status = 200, headers, body = {} } = stub;
      response.writeHead(status, headers);
      response.end(Buffer.isBuffer(body) ? body : JSON.stringify(body));
    }
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  onTestFinished(() => {
    server.closeAllConnections();
    server.close();
  });
  const { port } = server.address() as AddressInfo;
  return { url: `http://127.0.0.1:${port}`, requests };
}

export function createOpenLibraryConfig(stubUrl: string) {
  return {
    contact: 'ops@books.example',
    baseUrl: stubUrl,
    coversBaseUrl: stubUrl,
  };
}
