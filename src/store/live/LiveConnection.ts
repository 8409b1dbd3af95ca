import { getBackoffMs } from '../../utils/api/backoff';
import type { Clock, Http, Socket } from '../../utils/platform/ports';

interface LiveConnectionOptions {
  url: string;
  http: Http;
  clock: Clock;
  getAccessToken(): Promise<string>;
  onHint(): void;
}

/** Holds a connection to the live gateway, and reopens it with backoff. */
export class LiveConnection {
  private socket: Socket | null = null;
  private cancelReconnect: (() => void) | null = null;
  private failureCount = 0;
  private isClosed = false;

  constructor(private readonly options: LiveConnectionOptions) {}

  open(): void {
    const { url, http, getAccessToken, onHint } = this.options;
    const socket = http.openSocket(url, {
      onOpen: () => {
        getAccessToken()
          .then((accessToken) => socket.send(JSON.stringify({ accessToken })))
          .catch(() => socket.close());
      },
      // The first message, `ready`, is a hint too: changes may have happened while there was no connection.
      onMessage: () => {
        this.failureCount = 0;
        onHint();
      },
      onClose: () => this.scheduleReconnect(),
    });
    this.socket = socket;
  }

  close(): void {
    this.isClosed = true;
    this.cancelReconnect?.();
    this.socket?.close();
  }

  private scheduleReconnect(): void {
    if (!this.isClosed) {
      this.failureCount += 1;
      this.cancelReconnect = this.options.clock.startTimer(
        () => this.open(),
        getBackoffMs(this.failureCount),
      );
    }
  }
}
