import { once } from 'node:events';
import { parseArgs } from 'node:util';
import { ensureStarterCatalogue } from '@book-lovers/catalogue/starter-catalogue';
import { createServer } from '../server/src/create-server';
import { createWorker } from '../server/src/create-worker';
import { closeContext, openContext } from '../server/src/platform/context';
import { createConsoleLogger } from './console-logger';
import { DEMO_MEMBERS } from './demo/demo-members';
import { hasMembers, seedDemoCommunity } from './demo/seed-demo-community';
import { createFakeClock } from './fakes/fake-clock';
import { createFakeMailer } from './fakes/fake-mailer';
import { createMailboxServer, printMail } from './mailbox/mailbox-server';
import { createDevConfig, findLanAddress } from './startup/dev-config';
import { ensureDatabase } from './startup/ensure-database';
import { startExpo } from './startup/expo-process';
import { assertPortsFree, PORTS } from './startup/ports';
import { assertNoRealMembers, recordDevAddress } from './startup/real-members';
import { StartupError } from './startup/startup-error';

const LOOPBACK_ADDRESS = '127.0.0.1';

function printAddresses(hostname: string): void {
  console.log(`
Book Lovers Social is running. Ctrl-C stops it.

  App       http://${hostname}:${PORTS.Expo}
  Mailbox   http://localhost:${PORTS.mailbox}

Sign in with any address, or as the demo member ${DEMO_MEMBERS[0].email}.
The code appears here and in the mailbox.
The first visit takes about a minute, while the app is bundled.
`);
}

async function runDevEnvironment(isLan: boolean): Promise<void> {
  const hostname = isLan ? findLanAddress() : 'localhost';
  const config = createDevConfig(hostname);
  await assertPortsFree(PORTS);
  await ensureDatabase(config.databaseUrl);
  await assertNoRealMembers(config.databaseUrl);
  await ensureStarterCatalogue();

  const clock = createFakeClock();
  const mailer = createFakeMailer(async (mail) => {
    await recordDevAddress(config.databaseUrl, mail.to);
    printMail(mail);
  });
  const context = await openContext({
    config,
    clock,
    mailer,
    logger: createConsoleLogger(),
  });

  const api = await createServer(context);
  // Links in mail and invites name the API's origin, which serves the app in production.
  api.get('/*', (request, reply) =>
    reply.redirect(`http://${hostname}:${PORTS.Expo}${request.url}`),
  );
  await api.listen({
    host: isLan ? '0.0.0.0' : LOOPBACK_ADDRESS,
    port: PORTS.API,
  });
  if (!(await hasMembers(context.database))) {
    await seedDemoCommunity({
      context,
      clock,
      url: `http://${LOOPBACK_ADDRESS}:${PORTS.API}`,
    });
  }

  const worker = await createWorker(context);
  await worker.listen({ host: LOOPBACK_ADDRESS, port: PORTS.worker });
  const mailbox = createMailboxServer(context, mailer.sentMails);
  await mailbox.listen({ host: LOOPBACK_ADDRESS, port: PORTS.mailbox });

  const expo = startExpo(config.publicUrl, isLan);
  for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) {
    process.on(signal, () => expo.kill());
  }
  printAddresses(hostname);

  await once(expo, 'exit');
  // A stalled upload would otherwise block the exit, which has no timeout here.
  api.server.closeAllConnections();
  await Promise.all([api.close(), worker.close(), mailbox.close()]);
  await closeContext(context);
  process.exitCode = expo.exitCode ?? 0;
}

const { values } = parseArgs({
  options: { lan: { type: 'boolean', default: false } },
});
try {
  await runDevEnvironment(values.lan);
} catch (error) {
  console.error(error instanceof StartupError ? error.message : error);
  process.exit(1);
}
