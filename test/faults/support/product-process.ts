import { execFileSync, spawn } from 'node:child_process';
import { once } from 'node:events';
import { tmpdir } from 'node:os';
import { createInterface } from 'node:readline';
import { fileURLToPath } from 'node:url';
import { levels } from 'pino';
import { onTestFinished } from 'vitest';

const BUILD_DIRECTORY = new URL('../../../server/dist/', import.meta.url);

/** Runs a production entry point until the test ends, and waits until it listens. */
export async function startProductProcess(
  entryName: 'main' | 'worker',
  env: Record<string, string>,
) {
  const entryPath = fileURLToPath(new URL(`${entryName}.js`, BUILD_DIRECTORY));
  // Another working directory keeps a developer's .env out of the test.
  const child = spawn(process.execPath, [entryPath], {
    cwd: tmpdir(),
    env,
    stdio: ['ignore', 'pipe', 'pipe'],
  });
  const exitCode = once(child, 'close').then(([code]) => code);

  let errorOutput = '';
  child.stderr.on('data', (chunk) => (errorOutput += chunk));
  child.stderr.pipe(process.stderr);

  function sendSignal(signal: NodeJS.Signals) {
    child.kill(signal);
    return exitCode;
  }
  onTestFinished(() => sendSignal('SIGKILL'));

  const logMessages: string[] = [];
  const loggedErrors: unknown[] = [];
  const url = await new Promise<string>((resolve, reject) => {
    exitCode.then((code) =>
      reject(
        new Error(`${entryName} exited with code ${code}: ${errorOutput}`),
      ),
    );
    createInterface(child.stdout).on('line', (line) => {
      const record = JSON.parse(line);
      logMessages.push(record.msg);
      if (record.level >= levels.values.error) {
        loggedErrors.push(record);
      }
      if (record.msg === 'Listening') {
        resolve(record.url);
      }
    });
  });

  return {
    url,
    logMessages,
    loggedErrors,
    sendSignal,
    isRunning: () => child.exitCode === null && child.signalCode === null,
    getResidentMegabytes: () =>
      Number(execFileSync('ps', ['-o', 'rss=', '-p', String(child.pid)])) /
      1024,
  };
}
