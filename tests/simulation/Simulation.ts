import { savePool } from '../../src/store/records/poolThunks';
import { saveProperty } from '../../src/store/records/propertyThunks';
import { selectAllPools } from '../../src/store/records/selectors';
import { getResponseData } from '../../src/utils/api/client';
import type { Session } from '../../src/utils/api/types';
import { HOUR_MS } from '../../src/utils/time/localTime';
import { createClient, createSession, type RealServer } from '../support/RealServer';
import { checkInvariants } from './invariants';
import { Ledger } from './Ledger';
import { Random } from './Random';
import { type DeviceEnvironment, SimulatedDevice } from './SimulatedDevice';
import { MEMBER_ACTIONS, OWNER_ACTIONS } from './userActions';

const STEP_COUNT = 60;
/** Each purge moves the clock 91 days, and a session lasts a year. */
const MAX_PURGE_COUNT = 2;
const LOST_RESPONSE_PROBABILITY = 0.12;
const SAVE_DURING_SYNC_PROBABILITY = 0.08;

type Step = (device: SimulatedDevice) => void | Promise<void>;

/** One seeded schedule: two devices of a property's owner and one of a member, against the real server. */
class Simulation implements DeviceEnvironment {
  private readonly ledger = new Ledger();
  private readonly ownerDevices: SimulatedDevice[];
  private readonly memberDevice: SimulatedDevice;
  private propertyId = '';
  private membershipId: string | null = null;
  private serverOffsetMs = 0;
  private purgeCount = 0;
  private areFaultsEnabled = false;

  /** Each step with its weight. */
  private readonly steps: [number, Step][] = [
    [22, (device) => this.actAsUser(device)],
    [10, (device) => device.sync()],
    [4, (device) => device.setOnline(!device.platform.connectivity.isOnline)],
    [4, (device) => device.platform.killAfterWrites(this.random.getInteger(8))],
    [1, (device) => void (device.clockSkewMs = this.random.getInteger(4 * HOUR_MS) - 2 * HOUR_MS)],
    [2, () => this.changeMembership()],
    [1, () => this.purge()],
  ];

  constructor(
    readonly server: RealServer,
    private readonly random: Random,
    private readonly owner: Session,
    private readonly member: Session,
  ) {
    this.ownerDevices = [
      new SimulatedDevice(owner.user.email, this),
      new SimulatedDevice(owner.user.email, this),
    ];
    this.memberDevice = new SimulatedDevice(member.user.email, this);
  }

  private get devices(): SimulatedDevice[] {
    return [...this.ownerDevices, this.memberDevice];
  }

  getServerNowMs(): number {
    return Date.now() + this.serverOffsetMs;
  }

  async onResponse(device: SimulatedDevice, request: Request): Promise<void> {
    if (!this.areFaultsEnabled || request.url.endsWith('/config')) {
      return;
    }
    if (this.random.isHit(SAVE_DURING_SYNC_PROBABILITY)) {
      await this.actAsUser(device);
    }
    if (this.random.isHit(LOST_RESPONSE_PROBABILITY)) {
      throw new TypeError('Network request failed');
    }
  }

  async run(): Promise<void> {
    await this.setUp();
    this.areFaultsEnabled = true;
    const weightedSteps = this.steps.flatMap(([weight, step]) => Array<Step>(weight).fill(step));
    for (let stepIndex = 0; stepIndex < STEP_COUNT; stepIndex += 1) {
      const device = this.random.pickItem(this.devices) ?? this.memberDevice;
      await this.random.pickItem(weightedSteps)?.(device);
      if (device.platform.isKilled()) {
        await device.restart();
      }
    }
    this.areFaultsEnabled = false;
    await this.settle();
    await checkInvariants({
      api: createClient(this.server, this.owner),
      propertyId: this.propertyId,
      ledger: this.ledger,
      activeDevices: this.membershipId ? this.devices : this.ownerDevices,
      revokedDevices: this.membershipId ? [] : [this.memberDevice],
    });
  }

  private async setUp(): Promise<void> {
    await this.measureServerOffset();
    for (const device of this.devices) {
      await device.signIn();
      if (!this.propertyId) {
        const { id: propertyId } = await device.store.dispatch(saveProperty({ name: 'Hotel', units: 'us' }));
        const poolFields = { name: 'Pool', kind: 'pool', volumeGallons: 20_000, surface: 'plaster' } as const;
        await device.store.dispatch(savePool({ propertyId, ...poolFields }));
        await device.sync();
        this.propertyId = propertyId;
        await this.changeMembership();
      }
    }
  }

  /** Brings every device online with no kill pending, and lets all changes travel. */
  private async settle(): Promise<void> {
    for (const device of this.devices) {
      device.platform.kill();
      device.platform.connectivity.setOnline(true);
      await device.restart();
    }
    for (const device of this.devices) {
      await device.sync();
    }
  }

  private async actAsUser(device: SimulatedDevice): Promise<void> {
    const { random, ledger } = this;
    const pools = selectAllPools(device.store.getState());
    const pool = random.isHit(0.5) ? pools[0] : random.pickItem(pools);
    const action = random.pickItem(device === this.memberDevice ? MEMBER_ACTIONS : OWNER_ACTIONS);
    try {
      await (pool && action?.({ device, pool, random, ledger }));
    } catch (error) {
      if (!device.platform.isKilled()) {
        throw error;
      }
    }
  }

  /** Invites the member if they have no access. Otherwise changes their role or removes them. */
  private async changeMembership(): Promise<void> {
    const { server, random, owner, member, propertyId, membershipId } = this;
    if (!membershipId) {
      this.membershipId = await server.addMember({ propertyId, owner, member, role: 'editor' });
    } else if (random.isHit(0.3)) {
      await server.removeMember(owner, membershipId);
      this.membershipId = null;
    } else {
      await createClient(server, owner).PATCH('/memberships/{membershipId}', {
        params: { path: { membershipId } },
        body: { role: random.isHit(0.5) ? 'viewer' : 'editor' },
      });
    }
  }

  private async purge(): Promise<void> {
    if (this.purgeCount < MAX_PURGE_COUNT) {
      this.purgeCount += 1;
      await this.server.purgeDeletedRecords();
      await this.measureServerOffset();
    }
  }

  private async measureServerOffset(): Promise<void> {
    const { serverTime } = await getResponseData(createClient(this.server, this.owner).GET('/sync/status'));
    this.serverOffsetMs = Date.parse(serverTime) - Date.now();
  }
}

/** Throws an assertion error if the devices end up apart from the server, or a confirmed save is lost. */
export async function runSchedule(server: RealServer, seed: number): Promise<void> {
  const owner = await createSession(server, `owner-${seed}@example.com`);
  const member = await createSession(server, `member-${seed}@example.com`);
  await new Simulation(server, new Random(seed), owner, member).run();
}
