import { type AppStore, createAppStore } from '../../src/store/createAppStore';
import { requestSignInCode, startApp, verifySignInCode } from '../../src/store/session/thunks';
import { runSync } from '../../src/store/sync/thunks';
import { createFakePlatform, type FakePlatform } from '../fakes/createFakePlatform';
import { FakeDisk } from '../fakes/FakeDisk';
import type { RealServer } from '../support/RealServer';

export interface DeviceEnvironment {
  server: RealServer;
  getServerNowMs(): number;
  /** Runs after the server has answered a request of `device`. Throws to lose the response. */
  onResponse(device: SimulatedDevice, request: Request): Promise<void>;
}

/** A phone with the real store and sync engine. It syncs only when the schedule says so. */
export class SimulatedDevice {
  readonly disk = new FakeDisk();
  clockSkewMs = 0;
  platform: FakePlatform;
  store: AppStore;

  constructor(
    readonly email: string,
    private readonly environment: DeviceEnvironment,
  ) {
    this.platform = this.createPlatform(true);
    this.store = createAppStore(this.platform);
  }

  async signIn(): Promise<void> {
    const { email, store } = this;
    await store.dispatch(startApp());
    const requestId = await store.dispatch(requestSignInCode(email));
    const code = await this.environment.server.getSignInCode(email);
    await store.dispatch(verifySignInCode({ email, requestId, code }));
    await this.sync();
  }

  sync(): Promise<void> {
    return this.store.dispatch(runSync());
  }

  async setOnline(isOnline: boolean): Promise<void> {
    this.platform.connectivity.setOnline(isOnline);
    await this.sync();
  }

  /** Kills the app if it is still running, and starts it on the same disk. */
  async restart(): Promise<void> {
    this.platform.kill();
    this.platform = this.createPlatform(this.platform.connectivity.isOnline);
    this.store = createAppStore(this.platform);
    await this.store.dispatch(startApp());
    await this.sync();
  }

  private createPlatform(isOnline: boolean): FakePlatform {
    const { environment, disk } = this;
    const sendRequest = async (request: Request): Promise<Response> => {
      const response = await environment.server.fetch(request);
      await environment.onResponse(this, request);
      return response;
    };
    return createFakePlatform({
      disk,
      isOnline,
      server: { baseUrl: environment.server.baseUrl, fetch: sendRequest },
      clock: {
        now: () => environment.getServerNowMs() + this.clockSkewMs,
        startTimer: () => () => undefined,
      },
    });
  }
}
