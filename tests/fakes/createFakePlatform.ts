import { randomUUID } from 'node:crypto';
import type { Connectivity, Http, Platform, Socket, SocketListeners } from '../../src/utils/platform/ports';
import { FakeClock } from './FakeClock';
import { type AccessHook, FakeDisk } from './FakeDisk';
import {
  Emitter,
  FakeBilling,
  FakeDateTimePicker,
  FakeFilePicker,
  FakeHtmlViewer,
  FakeNotifications,
  FakePdfExporter,
  FakeSharing,
  FakeSingleSignOn,
} from './fakeServices';

export interface FakePlatformOptions {
  /** Without one, every request fails as if the server were unreachable. */
  server?: Pick<Http, 'fetch'> & { baseUrl?: string };
  clock?: Pick<FakeClock, 'now' | 'startTimer'>;
  /** How far the device's clock is ahead of `clock`. */
  clockSkewMs?: number;
  utcOffsetMinutes?: number;
  disk?: FakeDisk;
  isOnline?: boolean;
}

/** The server's side of a socket is `listeners`. */
class FakeSocket implements Socket {
  readonly sentMessages: string[] = [];
  isClosed = false;

  constructor(
    readonly url: string,
    readonly listeners: SocketListeners,
  ) {}

  send(message: string): void {
    this.sentMessages.push(message);
  }

  close(): void {
    this.isClosed = true;
  }
}

class FakeConnectivity implements Connectivity {
  private readonly changes = new Emitter<boolean>();

  constructor(public isOnline: boolean) {}

  subscribe(listener: (isOnline: boolean) => void) {
    listener(this.isOnline);
    return this.changes.subscribe(listener);
  }

  setOnline(isOnline: boolean): void {
    this.isOnline = isOnline;
    this.changes.emit(isOnline);
  }
}

let idCount = 0;

/** Ascending ids keep records in order of creation although the fake clock stands still. */
function createAscendingId(): string {
  idCount += 1;
  return `${idCount.toString(16).padStart(8, '0')}${randomUUID().slice(8)}`;
}

export type FakePlatform = ReturnType<typeof createFakePlatform>;

/** One process of the app on a fake phone. Pass its `disk` to a new one to restart the app. */
export function createFakePlatform(options: FakePlatformOptions = {}) {
  const {
    server,
    clock = new FakeClock(),
    disk = new FakeDisk(),
    clockSkewMs = 0,
    utcOffsetMinutes = 0,
  } = options;
  const connectivity = new FakeConnectivity(options.isOnline ?? true);
  const sockets: FakeSocket[] = [];
  let remainingWriteCount = Infinity;
  const isKilled = () => remainingWriteCount < 0;

  const checkAccess: AccessHook = ({ kind, databaseName }) => {
    // redux-persist writes on a real timer and logs a failure, so its writes are not counted and hang instead.
    if (databaseName === 'preferences') {
      return isKilled() ? new Promise(() => undefined) : undefined;
    }
    remainingWriteCount -= kind === 'write' ? 1 : 0;
    return isKilled() ? Promise.reject(new Error('The process was killed')) : undefined;
  };

  const ports = {
    ...disk.createPorts(checkAccess),
    http: {
      baseUrl: server?.baseUrl ?? 'https://api.example.com',
      fetch: (request) =>
        server && connectivity.isOnline && !isKilled()
          ? server.fetch(request)
          : Promise.reject(new TypeError('Network request failed')),
      openSocket: (url, listeners) => {
        const socket = new FakeSocket(url, listeners);
        sockets.push(socket);
        return socket;
      },
    },
    clock: {
      now: () => clock.now() + clockSkewMs,
      getUtcOffsetMinutes: () => utcOffsetMinutes,
      startTimer: (callback, delayMs) => clock.startTimer(() => !isKilled() && callback(), delayMs),
    },
    connectivity,
    /** `lifecycle.emit(true)` brings the app to the foreground. */
    lifecycle: new Emitter<boolean>(),
    ids: { createId: createAscendingId },
    locale: {
      getUnitSystem: () => 'us',
      getPaperSize: () => 'letter',
      uses24HourClock: () => false,
    } as Platform['locale'],
    billing: new FakeBilling(),
    pdfExporter: new FakePdfExporter(),
    sharing: new FakeSharing(),
    singleSignOn: new FakeSingleSignOn(),
    notifications: new FakeNotifications(),
    filePicker: new FakeFilePicker(),
    HtmlViewer: FakeHtmlViewer,
    DateTimePicker: FakeDateTimePicker,
  } satisfies Platform;

  return {
    ...ports,
    disk,
    sockets,
    isKilled,
    /** From the write after the next `writeCount`, the process reaches neither the disk nor the network. */
    killAfterWrites: (writeCount: number): void => {
      remainingWriteCount = Math.min(remainingWriteCount, writeCount);
    },
    kill: (): void => {
      remainingWriteCount = -1;
    },
  };
}
