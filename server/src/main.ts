import { fileURLToPath } from 'node:url';
import { createServer } from './create-server';
import { registerWebApp } from './platform/http/web-app';
import { registerShutdownHandler, runEntryPoint } from './platform/process';

const WEB_APP_DIRECTORY = fileURLToPath(
  new URL('../../app/dist', import.meta.url),
);

await runEntryPoint(async (context, { host, port }) => {
  const server = await createServer(context);
  await registerWebApp(server, WEB_APP_DIRECTORY);
  const url = await server.listen({ host, port });
  registerShutdownHandler(context, server);
  context.logger.info({ url }, 'Listening');
});
