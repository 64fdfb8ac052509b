import {
  clientFrameSchema,
  CLOSE_CODES,
  HEARTBEAT_INTERVAL_MS,
  type ClientFrame,
} from '@book-lovers/core/chat/socket-protocol';
import { isSupportedProtocolVersion } from '@book-lovers/core/protocol-version';
import type { WebSocket } from '@fastify/websocket';
import type { ServerContext } from '../../../platform/context';
import { findSession } from '../../auth/sessions';
import { sendFrame, type Connection } from './connection';
import type { Hub } from './hub';

const MAX_FRAMES_PER_HEARTBEAT = 200;
const MAX_SUBSCRIPTION_COUNT = 20;

function parseFrame(data: Buffer): ClientFrame | undefined {
  try {
    return clientFrameSchema.parse(JSON.parse(data.toString()));
  } catch {
    return undefined;
  }
}

/** Runs the protocol on one socket: authentication, limits and heartbeat. */
export function acceptSocket(
  context: ServerContext,
  hub: Hub,
  socket: WebSocket,
): void {
  let connection: Connection | undefined;
  let hasReceivedToken = false;
  let isAwaitingPong = false;
  let frameCount = 0;

  function closeForViolation(reason: string): void {
    socket.close(CLOSE_CODES.policyViolation, reason);
  }

  async function authenticateSocket(
    token: string,
    protocolVersion: number | undefined,
  ): Promise<void> {
    const session = await findSession(context, token);
    if (!session?.displayName) {
      socket.close(CLOSE_CODES.unauthorized, 'Invalid session token');
    } else if (!isSupportedProtocolVersion(protocolVersion)) {
      socket.close(CLOSE_CODES.updateRequired, 'Unsupported protocolVersion');
    } else if (socket.readyState === socket.OPEN) {
      const { sessionId, memberId } = session;
      connection = { socket, sessionId, memberId, streamKeys: new Set() };
      sendFrame(connection, { type: 'ready' });
      hub.addConnection(connection);
    }
  }

  function countFrame(): void {
    frameCount += 1;
    if (frameCount > MAX_FRAMES_PER_HEARTBEAT) {
      closeForViolation('Frame rate limit exceeded');
    }
  }

  function handleFrame(frame: ClientFrame | undefined): void {
    if (!frame) {
      closeForViolation('Invalid frame');
    } else if (frame.type === 'authenticate' && !hasReceivedToken) {
      hasReceivedToken = true;
      authenticateSocket(frame.token, frame.protocolVersion).catch(
        (err: unknown) => {
          context.logger.warn({ err }, 'Socket authentication failed');
          socket.close(CLOSE_CODES.internalError);
        },
      );
    } else if (frame.type === 'subscribe' && connection) {
      hub.subscribe(connection, frame);
      if (connection.streamKeys.size > MAX_SUBSCRIPTION_COUNT) {
        closeForViolation(`More than ${MAX_SUBSCRIPTION_COUNT} subscriptions`);
      }
    } else if (frame.type === 'unsubscribe' && connection) {
      hub.unsubscribe(connection, frame.channel);
    } else {
      closeForViolation(`Unexpected frame type: ${frame.type}`);
    }
  }

  function checkHeartbeat(): void {
    if (!connection || isAwaitingPong) {
      socket.terminate();
      return;
    }
    frameCount = 0;
    isAwaitingPong = true;
    socket.ping();
    // The WebSocket API hides pings, so the client needs a frame of its own.
    sendFrame(connection, { type: 'heartbeat' });
  }

  const heartbeatTimer = setInterval(checkHeartbeat, HEARTBEAT_INTERVAL_MS);

  socket.on('message', (data: Buffer) => {
    countFrame();
    if (socket.readyState === socket.OPEN) {
      handleFrame(parseFrame(data));
    }
  });
  socket.on('ping', countFrame);
  socket.on('pong', () => {
    isAwaitingPong = false;
  });
  socket.on('close', () => {
    clearInterval(heartbeatTimer);
    if (connection) {
      hub.removeConnection(connection);
    }
  });
}
