import type { FastifyInstance } from 'fastify';
import { z } from 'zod';
import type { ServerContext } from '../../platform/context';
import { html } from '../../platform/mail/html';
import { renderDocument, STYLES } from '../../platform/mail/layout';
import { unsubscribeByToken } from './preferences';

const ROUTE = '/unsubscribe/:token';
const HTML_TYPE = 'text/html; charset=utf-8';

const CONFIRMATION_PAGE = renderDocument(
  'Stop your digests?',
  html`
    <p style="${STYLES.body}">
      You will no longer get a mail when someone shelves one of your books.
    </p>
    <form method="post">
      <button style="${STYLES.button}">Unsubscribe</button>
    </form>
  `,
);

const SUCCESS_PAGE = renderDocument(
  'You are unsubscribed',
  html`<p style="${STYLES.body}">
    You can switch digests on again in Profile.
  </p>`,
);

const NOT_FOUND_PAGE = renderDocument(
  'This link no longer works',
  html`<p style="${STYLES.body}">You can switch digests off in Profile.</p>`,
);

export function buildUnsubscribeUrl(publicUrl: string, token: string): string {
  return publicUrl + ROUTE.replace(':token', token);
}

/** RFC 8058. Mail scanners follow links, so only the POST unsubscribes. */
export async function registerUnsubscribeRoutes(
  app: FastifyInstance,
  context: ServerContext,
): Promise<void> {
  await app.register((scope, _options, done) => {
    // The body is multipart or URL-encoded, and carries no information.
    scope.addContentTypeParser(
      '*',
      { parseAs: 'string' },
      scope.defaultTextParser,
    );

    scope.get(ROUTE, (_request, reply) =>
      reply.type(HTML_TYPE).send(CONFIRMATION_PAGE),
    );

    scope.post<{ Params: { token: string } }>(ROUTE, async (request, reply) => {
      const token = z.uuid().safeParse(request.params.token).data;
      if (token && (await unsubscribeByToken(context, token))) {
        return reply.type(HTML_TYPE).send(SUCCESS_PAGE);
      }
      return reply.code(404).type(HTML_TYPE).send(NOT_FOUND_PAGE);
    });
    done();
  });
}
