import { createWorker } from './create-worker';
import { registerShutdownHandler, runEntryPoint } from './platform/process';

await runEntryPoint(async (context, { host, workerPort }) => {
  const worker = await createWorker(context);
  const url = await worker.listen({ host, port: workerPort });
  registerShutdownHandler(context, worker);
  context.logger.info({ url }, 'Listening');
});
