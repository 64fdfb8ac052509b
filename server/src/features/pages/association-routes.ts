import type { FastifyInstance } from 'fastify';
import type { ServerConfig } from '../../platform/config';

/** The Android manifest lists the same prefixes, in `app/app.config.ts`. */
const APP_LINK_PATTERNS = ['/invite/*', '/books/*', '/groups/*'];

function buildAppleAssociation({ appleAppId }: ServerConfig): object | null {
  if (!appleAppId) {
    return null;
  }
  const components = APP_LINK_PATTERNS.map((pattern) => ({ '/': pattern }));
  return { applinks: { details: [{ appIDs: [appleAppId], components }] } };
}

function buildAndroidAssociation({ androidApp }: ServerConfig): object | null {
  if (!androidApp) {
    return null;
  }
  return [
    {
      relation: ['delegate_permission/common.handle_all_urls'],
      target: {
        namespace: 'android_app',
        package_name: androidApp.packageName,
        sha256_cert_fingerprints: androidApp.certificateFingerprints,
      },
    },
  ];
}

/** Publishes the files that let an HTTPS link open the installed app. */
export function registerAssociationRoutes(
  app: FastifyInstance,
  config: ServerConfig,
): void {
  const files = {
    'apple-app-site-association': buildAppleAssociation(config),
    'assetlinks.json': buildAndroidAssociation(config),
  };
  for (const [fileName, content] of Object.entries(files)) {
    app.get(`/.well-known/${fileName}`, (_request, reply) =>
      content
        ? reply.send(content)
        : reply.code(404).send({ message: 'Not found' }),
    );
  }
}
