import type { FastifyInstance } from 'fastify';
import { z } from 'zod';
import type { ServerContext } from '../../../platform/context';
import { COVER_ROUTE } from './cover-path';
import { CoverStore } from './cover-store';

const parametersSchema = z.object({
  coverId: z.coerce.number().pipe(z.int32()),
});

/** Needs no session: an image request carries no token, and a cover is no member's data. */
export function registerCoverRoute(
  app: FastifyInstance,
  context: ServerContext,
): void {
  const coverStore = new CoverStore(context);

  app.get(COVER_ROUTE, async (request, reply) => {
    const parameters = parametersSchema.safeParse(request.params);
    try {
      const image = parameters.success
        ? await coverStore.getCover(parameters.data.coverId)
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
