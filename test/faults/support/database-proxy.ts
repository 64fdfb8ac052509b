import { once } from 'node:events';
import { connect, createServer } from 'node:net';
import { pipeline, Transform } from 'node:stream';
import pg from 'pg';
import { onTestFinished } from 'vitest';

/** The type byte of PostgreSQL's NotificationResponse message. */
const NOTIFICATION_TYPE = 'A'.charCodeAt(0);

/** Forwards a loopback port to PostgreSQL, so that a fault affects one test alone. */
export async function startDatabaseProxy(
  databaseUrl: string,
  { dropsNotifications = false } = {},
) {
  // An unconnected client exposes the parsed URL with pg's defaults applied.
  const { host, port } = new pg.Client(databaseUrl);
  const target = host.startsWith('/')
    ? { path: `${host}/.s.PGSQL.${port}` }
    : { host, port };
  const heldChunks: (() => void)[] = [];
  let isPaused = false;

  const createFilter = () =>
    new Transform({
      transform(chunk, _encoding, callback) {
        if (dropsNotifications && chunk[0] === NOTIFICATION_TYPE) {
          callback();
        } else if (isPaused) {
          heldChunks.push(() => callback(null, chunk));
        } else {
          callback(null, chunk);
        }
      },
    });
  const proxy = createServer({ noDelay: true }, (client) => {
    const upstream = connect(target);
    pipeline(client, createFilter(), upstream, createFilter(), client, () =>
      upstream.destroy(),
    );
  });
  await once(proxy.listen(0, '127.0.0.1'), 'listening');
  onTestFinished(() => void proxy.close());

  const url = new URL(databaseUrl);
  url.searchParams.set('host', '127.0.0.1');
  url.searchParams.set('port', String(proxy.address().port));
  return {
    url: url.href,
    pauseTraffic() {
      isPaused = true;
    },
    resumeTraffic() {
      isPaused = false;
      heldChunks.splice(0).forEach((forwardChunk) => forwardChunk());
    },
  };
}
