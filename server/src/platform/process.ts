import { existsSync } from 'node:fs';
import { systemClock } from './clock';
import { closeContext, openContext, type ServerContext } from './context';
import { assertNotificationsArrive } from './database/notifications';
import { parseEnvironment, type Environment } from './environment';
import { createLogger } from './logger';
import { createSmtpMailer } from './mail/smtp-mailer';

const SHUTDOWN_TIMEOUT_MS = 25_000;

function describeError(error: unknown): string {
  // Node reports a refused connection once for each address of the host.
  if (error instanceof AggregateError) {
    return error.errors.map(describeError).join('; ');
  }
  return error instanceof Error ? error.message : String(error);
}

async function openProductionContext(
  environment: Environment,
): Promise<ServerContext> {
  try {
    await assertNotificationsArrive(environment.config.databaseUrl);
    return await openContext({
      config: environment.config,
      mailer: createSmtpMailer(environment.smtp),
      clock: systemClock,
      logger: createLogger(environment.logLevel),
    });
  } catch (error) {
    throw new Error(
      `The database at DATABASE_URL cannot be used: ${describeError(error)}`,
      { cause: error },
    );
  }
}

/**
 * Runs a production entry point with the real database, mailer and clock.
 * A failure is printed without a stack trace and exits with status 1.
 */
export async function runEntryPoint(
  run: (context: ServerContext, environment: Environment) => Promise<void>,
): Promise<void> {
  try {
    if (existsSync('.env')) {
      process.loadEnvFile();
    }
    const environment = parseEnvironment(process.env);
    await run(await openProductionContext(environment), environment);
  } catch (error) {
    console.error(describeError(error));
    process.exit(1);
  }
}

/** On SIGTERM or SIGINT, drains `service` and then closes the database. */
export function registerShutdownHandler(
  context: ServerContext,
  service: { close(): PromiseLike<unknown> },
): void {
  let isShuttingDown = false;

  async function shutDown(): Promise<void> {
    // npm forwards a terminal's signal, so the same one can arrive twice.
    if (isShuttingDown) {
      return;
    }
    isShuttingDown = true;
    context.logger.info('Shutting down');
    setTimeout(() => process.exit(1), SHUTDOWN_TIMEOUT_MS).unref();
    await service.close();
    await closeContext(context);
  }

  process.on('SIGTERM', () => void shutDown());
  process.on('SIGINT', () => void shutDown());
}
