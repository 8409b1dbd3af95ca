import WebSocket from 'ws';
import { type AppStore, createAppStore } from '../../../src/store/createAppStore';
import { connectLiveUpdates } from '../../../src/store/live/thunks';
import { answerInvite, inviteMember } from '../../../src/store/members/thunks';
import { savePool } from '../../../src/store/records/poolThunks';
import { saveProperty } from '../../../src/store/records/propertyThunks';
import { selectPool } from '../../../src/store/records/selectors';
import { requestSignInCode, startApp, verifySignInCode } from '../../../src/store/session/thunks';
import { selectPendingCount, selectSyncStatus } from '../../../src/store/sync/selectors';
import type { Socket, SocketListeners } from '../../../src/utils/platform/ports';
import type { Pool, Reading } from '../../../src/utils/records/types';
import { HOUR_MS } from '../../../src/utils/time/localTime';
import { createFakePlatform, type FakePlatform } from '../../fakes/createFakePlatform';
import { logReading, readAllReadings, syncDevices } from '../../support/storeActions';
import type { Deployment } from './Deployment';
import { waitUntil } from './processes';

function openSocket(url: string, { onOpen, onMessage, onClose }: SocketListeners): Socket {
  return new WebSocket(url)
    .on('open', onOpen)
    .on('message', (message) => onMessage(String(message)))
    .on('close', onClose)
    .on('error', () => undefined); // `close` follows.
}

function startTimer(callback: () => void, delayMs: number): () => void {
  const timer = setTimeout(callback, delayMs).unref();
  return () => clearTimeout(timer);
}

/** The real store and sync engine on real timers, so that every retry is the app's own. */
export class Device {
  readonly store: AppStore;
  readonly platform: FakePlatform;
  private clockSkewMs = 0;
  private disconnect: (() => void) | null = null;

  constructor(
    private readonly deployment: Deployment,
    readonly email: string,
  ) {
    this.platform = createFakePlatform({
      server: { baseUrl: deployment.baseUrl, fetch },
      clock: { now: () => Date.now() + this.clockSkewMs, startTimer },
    });
    this.store = createAppStore({ ...this.platform, http: { ...this.platform.http, openSocket } });
  }

  async signIn(): Promise<void> {
    const { email, store } = this;
    await store.dispatch(startApp());
    const requestId = await store.dispatch(requestSignInCode(email));
    const code = await this.deployment.mail.takeCode(email);
    await store.dispatch(verifySignInCode({ email, requestId, code }));
    await syncDevices(this);
  }

  connectToGateway(): void {
    this.disconnect = this.store.dispatch(connectLiveUpdates(this.deployment.liveUrl));
  }

  shutDown(): void {
    this.disconnect?.();
    this.platform.kill();
  }

  /** Makes the next request exchange the refresh token. */
  expireAccessToken(): void {
    this.clockSkewMs += 2 * HOUR_MS;
  }

  /** Creates a property with one pool, and pushes both. */
  async createPool(): Promise<Pool> {
    const { id: propertyId } = await this.store.dispatch(saveProperty({ name: 'Hotel', units: 'us' }));
    const pool = await this.store.dispatch(
      savePool({ propertyId, name: 'Pool', kind: 'pool', volumeGallons: 20_000, surface: 'plaster' }),
    );
    await syncDevices(this);
    return pool;
  }

  /** Returns the membership's id. */
  async addMember({ propertyId }: Pool, member: Device, role: 'editor' | 'viewer'): Promise<string> {
    await this.deployment.grantSeats(this.email);
    const { id } = await this.store.dispatch(inviteMember(propertyId, { email: member.email, role }));
    await member.store.dispatch(answerInvite(id, 'accept'));
    return id;
  }

  logNote(pool: Pool, note: string): Promise<Reading> {
    return logReading(this, pool.id, { ph: 7.5, note });
  }

  /** Returns the notes of the readings that the device shows, sorted. */
  async listNotes(pool: Pool): Promise<string[]> {
    const readings = selectPool(this.store.getState(), pool.id) ? await readAllReadings(this, pool.id) : [];
    return readings.map(({ note }) => note).sort();
  }

  async waitForNote(pool: Pool, note: string): Promise<void> {
    await waitUntil(`${this.email} shows "${note}"`, async () => (await this.listNotes(pool)).includes(note));
  }

  async waitForSyncFailure(): Promise<void> {
    await waitUntil('a sync fails', () => selectSyncStatus(this.store.getState()).failure);
  }

  async waitForEmptyOutbox(): Promise<void> {
    await waitUntil('the outbox is empty', () => selectPendingCount(this.store.getState()) === 0);
  }
}
