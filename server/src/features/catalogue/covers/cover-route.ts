import type { FastifyInstance } from 'fastify';
import { z } from 'zod';
import type { ServerContext } from '../../../platform/context';
import { COVER_ROUTE } from '@book-lovers/core/books/cover-path';
import { CoverStore } from './cover-store';

const parametersSchema = z.object({
  coverId: z.coerce.number().pipe(z.int32()),
});

/** A private entry's cover has `download=false`, so that Open Library never hears of it. */
const querySchema = z.object({ download: z.stringbool().catch(true) });

/** Needs no session: an image request carries no token, and a cover is no member's data. */
export function registerCoverRoute(
  app: FastifyInstance,
  context: ServerContext,
): void {
  const coverStore = new CoverStore(context);

  app.get(COVER_ROUTE, async (request, reply) => {
    const parameters = parametersSchema.safeParse(request.params);
    const { download } = querySchema.parse(request.query);
    try {
      const image = parameters.success
        ? await coverStore.getCover(parameters.data.coverId, download)
        : null;
      if (!image) {
        return reply.code(404).send({ message: 'Cover not found' });
      }
      return reply
        .type('image/jpeg')
        .header('cache-control', 'public, max-age=31536000, immutable')
        .send(image);
    } catch (err) {
      context.logger.warn({ err }, 'Loading a cover failed');
      return reply.code(502).send({ message: 'Cover unavailable' });
    }
  });
}
