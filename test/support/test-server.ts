import { afterAll, onTestFinished } from 'vitest';
import {
  startScratchServer,
  type ScratchServerOptions,
} from '../../dev/scratch-server';

function startServerFromTemplate(options?: ScratchServerOptions) {
  const templateName = process.env.TEST_TEMPLATE_DATABASE;
  return startScratchServer({ templateName, ...options });
}

/** Starts a server that the tests of one file share. Await it at the top level. */
export async function startSharedServer(options?: ScratchServerOptions) {
  const server = await startServerFromTemplate(options);
  afterAll(() => server.close());
  return server;
}

/** Starts a server for the current test alone. */
export async function startIsolatedServer(options?: ScratchServerOptions) {
  const server = await startServerFromTemplate(options);
  onTestFinished(() => server.close());
  return server;
}
