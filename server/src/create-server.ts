import { MAX_IMPORT_FILE_BYTES } from '@book-lovers/core/limits';
import type { FastifyInstance } from 'fastify';
import { registerCoverRoute } from './features/catalogue/covers/cover-route';
import { createExternalCatalogues } from './features/catalogue/providers/external-catalogues';
import { loadCatalogue } from './features/catalogue/loading/load-catalogue';
import { registerSocketRoute } from './features/chat/delivery/socket-route';
import { registerUnsubscribeRoutes } from './features/digests/unsubscribe-routes';
import { startPeopleIndex } from './features/discovery/people-index';
import { registerPageRoutes } from './features/pages/page-routes';
import type { ServerContext } from './platform/context';
import { createHttpServer } from './platform/http/http-server';
import { registerTrpcRoutes } from './platform/http/trpc-routes';
import { createAppRouter } from './router';

/** An import's rows are larger as JSON than as CSV, by their field names. */
const BODY_LIMITS = {
  'imports.importBooks': MAX_IMPORT_FILE_BYTES * 2,
};

/** Builds the API and the socket. The caller listens and closes. */
export async function createServer(
  context: ServerContext,
): Promise<FastifyInstance> {
  await loadCatalogue(context);
  const peopleIndex = startPeopleIndex(context);
  const app = await createHttpServer(context, {
    isReady: () => peopleIndex.isReady(),
  });
  app.addHook('onClose', () => peopleIndex.close());

  const router = createAppRouter({
    externalCatalogues: createExternalCatalogues(context),
    peopleIndex,
  });
  await registerSocketRoute(app, context);
  await registerTrpcRoutes(app, context, { router, bodyLimits: BODY_LIMITS });
  await registerPageRoutes(app, context);
  await registerUnsubscribeRoutes(app, context);
  registerCoverRoute(app, context);
  return app;
}
