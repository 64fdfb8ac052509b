import type { Connectivity } from './connectivity';
import { fetchWithTimeout } from './fetch-with-timeout';

export interface Connection {
  serverUrl: string;
  connectivity: Connectivity;
}

/** Updates `connection.connectivity` by requesting `/health`. */
export function probeServer(connection: Connection): void {
  fetchWithTimeout(connection, `${connection.serverUrl}/health`).catch(() => {
    // The failure is already recorded in `connectivity`.
  });
}
