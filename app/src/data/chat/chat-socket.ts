import {
  CLOSE_CODES,
  HEARTBEAT_INTERVAL_MS,
  SOCKET_PATH,
  type ClientFrame,
  type ServerFrame,
} from '@book-lovers/core/chat/socket-protocol';
import { PROTOCOL_VERSION } from '@book-lovers/core/protocol-version';
import { getRetryDelayMs } from '../api/backoff';

const CONNECT_TIMEOUT_MS = 8000;
const IDLE_TIMEOUT_MS = HEARTBEAT_INTERVAL_MS * 2;
/** After these, only `connect` opens a socket, as on a return to the foreground. */
const FINAL_CLOSE_CODES: number[] = [
  CLOSE_CODES.unauthorized,
  CLOSE_CODES.updateRequired,
  CLOSE_CODES.tooManySockets,
];

export interface SocketConfig {
  serverUrl: string;
  token: string;
  createWebSocket: (url: string) => WebSocket;
  /** Called when an authenticated connection is lost. */
  onConnectionLost?: () => void;
}

/** Keeps one authenticated WebSocket open, reconnecting with backoff. */
export class ChatSocket {
  private webSocket: WebSocket | null = null;
  private isReady = false;
  private retryCount = 0;
  /** The timeout while `webSocket` is set, and the retry delay otherwise. */
  private timer: ReturnType<typeof setTimeout> | undefined;

  constructor(
    private readonly config: SocketConfig,
    private readonly onFrame: (frame: ServerFrame) => void,
  ) {}

  /** Connects at once, unless a connection is already open or opening. */
  connect(): void {
    if (this.webSocket) {
      return;
    }
    const { serverUrl, token, createWebSocket } = this.config;
    const webSocket = createWebSocket(
      serverUrl.replace(/^http/, 'ws') + SOCKET_PATH,
    );
    this.webSocket = webSocket;
    this.restartTimer(() => this.handleFailure(), CONNECT_TIMEOUT_MS);

    webSocket.onopen = () =>
      this.writeFrame({
        type: 'authenticate',
        token,
        protocolVersion: PROTOCOL_VERSION,
      });
    webSocket.onmessage = (event: MessageEvent<string>) => {
      this.handleFrame(JSON.parse(event.data) as ServerFrame);
    };
    webSocket.onerror = () => {
      // A close event follows every error.
    };
    webSocket.onclose = ({ code }) => {
      if (FINAL_CLOSE_CODES.includes(code)) {
        this.disconnect();
      } else {
        this.handleFailure();
      }
    };
  }

  disconnect(): void {
    clearTimeout(this.timer);
    this.isReady = false;
    if (this.webSocket) {
      this.webSocket.onopen = null;
      this.webSocket.onmessage = null;
      this.webSocket.onclose = null;
      this.webSocket.close();
      this.webSocket = null;
    }
  }

  /** Drops `frame` while disconnected: callers resubscribe on the `ready` frame. */
  sendFrame(frame: ClientFrame): void {
    if (this.isReady) {
      this.writeFrame(frame);
    }
  }

  private writeFrame(frame: ClientFrame): void {
    this.webSocket?.send(JSON.stringify(frame));
  }

  private handleFrame(frame: ServerFrame): void {
    this.restartTimer(() => this.handleFailure(), IDLE_TIMEOUT_MS);
    if (frame.type === 'ready') {
      this.isReady = true;
      this.retryCount = 0;
    }
    this.onFrame(frame);
  }

  private handleFailure(): void {
    if (this.isReady) {
      this.config.onConnectionLost?.();
    }
    this.disconnect();
    this.restartTimer(() => this.connect(), getRetryDelayMs(this.retryCount));
    this.retryCount += 1;
  }

  private restartTimer(callback: () => void, delayMs: number): void {
    clearTimeout(this.timer);
    this.timer = setTimeout(callback, delayMs);
  }
}
