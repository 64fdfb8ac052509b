import PQueue from 'p-queue';
import { getStreamKey, type Stream } from './stream';

const MAX_CONCURRENT_SENDS_PER_STREAM = 3;

const queuesByStreamKey = new Map<string, PQueue>();

/**
 * Sends to one stream wait for its counter's row lock. Queuing them here stops a
 * busy room from holding every pooled connection, which would stall delivery.
 */
export function queueSend<Result>(
  stream: Stream,
  send: () => Promise<Result>,
): Promise<Result> {
  const streamKey = getStreamKey(stream);
  let queue = queuesByStreamKey.get(streamKey);
  if (!queue) {
    queue = new PQueue({ concurrency: MAX_CONCURRENT_SENDS_PER_STREAM });
    queue.once('idle', () => queuesByStreamKey.delete(streamKey));
    queuesByStreamKey.set(streamKey, queue);
  }
  return queue.add(send, { throwOnTimeout: true });
}
