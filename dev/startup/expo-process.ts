import { spawn, type ChildProcess } from 'node:child_process';
import { createRequire } from 'node:module';
import { PORTS } from './ports';

const APP_DIRECTORY = new URL('../../app/', import.meta.url);

/** A phone needs Expo's online checks and its terminal QR code; a browser does not. */
const LOOPBACK_VARIABLES = {
  EXPO_OFFLINE: '1',
  EXPO_NO_DEPENDENCY_VALIDATION: '1',
  EXPO_UNSTABLE_HEADLESS: '1',
  BROWSER: 'none',
};

export function startExpo(serverUrl: string, isLan: boolean): ChildProcess {
  const cliPath = createRequire(APP_DIRECTORY).resolve('expo/bin/cli');
  const hostOption = isLan ? '--lan' : '--localhost';
  return spawn(
    process.execPath,
    [cliPath, 'start', hostOption, '--port', String(PORTS.Expo)],
    {
      cwd: APP_DIRECTORY,
      stdio: [isLan ? 'inherit' : 'ignore', 'inherit', 'inherit'],
      env: {
        ...process.env,
        ...(isLan ? {} : LOOPBACK_VARIABLES),
        EXPO_NO_TELEMETRY: '1',
        EXPO_PUBLIC_SERVER_URL: serverUrl,
      },
    },
  );
}
