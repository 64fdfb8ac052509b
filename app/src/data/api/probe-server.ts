import { updateConnectivity, type Connectivity } from './connectivity';
import { fetchWithTimeout } from './fetch-with-timeout';

export interface Connection {
  serverUrl: string;
  connectivity: Connectivity;
}

/** Updates `connection.connectivity` by requesting `/health`. Never rejects. */
export async function probeServer(connection: Connection): Promise<void> {
  const url = `${connection.serverUrl}/health`;
  // A failure is already recorded in `connectivity`.
  const response = await fetchWithTimeout(connection, url).catch(() => null);
  if (response?.ok) {
    updateConnectivity(connection.connectivity, { failingUrl: null });
  }
}
