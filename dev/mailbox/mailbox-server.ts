import { formatCount } from '@book-lovers/core/text/format-count';
import fastify, { type FastifyInstance } from 'fastify';
import { sendDueDigests } from '../../server/src/features/digests/send-due-digests';
import type { ServerContext } from '../../server/src/platform/context';
import type { Mail } from '../../server/src/platform/mail/mailer';
import { renderMailboxPage } from './mailbox-page';

const LOOPBACK_HOSTNAMES = ['localhost', '127.0.0.1'];
const TERMINAL_CONTROL_CHARACTER = /(?!\n)\p{Cc}/gu;

export function printMail({ to, subject, text }: Mail): void {
  const output = `\nMail to ${to}: ${subject}\n${text.replace(/^/gm, '  | ')}\n`;
  console.log(output.replace(TERMINAL_CONTROL_CHARACTER, ''));
}

export function createMailboxServer(
  context: ServerContext,
  mails: Mail[],
): FastifyInstance {
  const app = fastify({ forceCloseConnections: true });

  // The page shows sign-in codes, so refuse a DNS name rebound to loopback.
  app.addHook('onRequest', async (request, reply) => {
    if (!LOOPBACK_HOSTNAMES.includes(request.hostname)) {
      await reply.code(403).send();
    }
  });

  app.get('/', (_request, reply) =>
    reply.type('text/html').send(renderMailboxPage(mails)),
  );

  app.post('/digests', async (_request, reply) => {
    const { sentCount } = await sendDueDigests(context, {
      ignoreSchedule: true,
    });
    const status = `Sent ${formatCount(sentCount, 'digest')}. Only a member who has digests on and has news gets one.`;
    return reply.type('text/html').send(renderMailboxPage(mails, status));
  });

  return app;
}
