import fastifyStatic from '@fastify/static';
import type { FastifyInstance } from 'fastify';

const CONTENT_HASH = /[0-9a-f]{32}[^/\\]*$/;

/** Serves the exported web app, and its page for every client-side route. */
export async function registerWebApp(
  app: FastifyInstance,
  rootDirectory: string,
): Promise<void> {
  await app.register(fastifyStatic, {
    root: rootDirectory,
    preCompressed: true,
    cacheControl: false,
    setHeaders(response, filePath) {
      response.setHeader(
        'cache-control',
        CONTENT_HASH.test(filePath)
          ? 'public, max-age=31536000, immutable'
          : 'no-cache',
      );
    },
  });

  app.setNotFoundHandler((request, reply) => {
    const isPageRequest =
      request.method === 'GET' && request.headers.accept?.includes('text/html');
    return isPageRequest
      ? reply.sendFile('index.html')
      : reply.code(404).send({ message: 'Not found' });
  });
}
