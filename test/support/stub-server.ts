import { once } from 'node:events';
import { createServer, type IncomingHttpHeaders } from 'node:http';
import type { AddressInfo } from 'node:net';

export interface StubResponse {
  status?: number;
  headers?: Record<string, string>;
  body?: object;
}

/** Starts a loopback HTTP server. A null response never answers. */
export async function openStubServer(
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
  const { port } = server.address() as AddressInfo;
  return {
    url: `http://127.0.0.1:${port}`,
    requests,
    close() {
      server.closeAllConnections();
      server.close();
    },
  };
}

export function createOpenLibraryConfig(stubUrl: string) {
  return {
    contact: 'ops@books.example',
    baseUrl: stubUrl,
    coversBaseUrl: stubUrl,
  };
}
