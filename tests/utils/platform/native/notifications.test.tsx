import { createInstallationDatabase, emitNativeEvent, loadAdapter } from './loadAdapter';

const HOUR_MS = 3_600_000;
const [NOT_DETERMINED, DENIED, AUTHORIZED] = [-1, 0, 1];
const [DISMISSED, PRESS] = [0, 1];
const INEXACT_ALARM = 1;

const DELIVERED = { id: 'retest', data: { poolId: 'pool-1', fireAtMs: '1' } };

function buildReminder(overrides = {}) {
  return {
    id: 'retest',
    title: 'Retest',
    body: 'Spa',
    poolId: 'pool-1',
    fireAtMs: Date.now() + HOUR_MS,
    ...overrides,
  };
}

function setUp(
  os: 'ios' | 'android',
  { status = AUTHORIZED, initialNotification = null as object | null } = {},
) {
  const scheduled = new Map();
  const NotifeeApiModule = {
    addListener() {},
    removeListeners() {},
    getConstants: () => ({ ANDROID_API_LEVEL: 36 }),
    getNotificationSettings: async () => ({ authorizationStatus: status }),
    requestPermission: async () => ({ authorizationStatus: status }),
    getInitialNotification: async () => initialNotification && { notification: initialNotification },
    createChannel: async () => undefined,
    getTriggerNotificationIds: async () => [...scheduled.keys()],
    createTriggerNotification: async (notification, trigger) =>
      scheduled.set(notification.id, { ...notification, trigger }),
    cancelTriggerNotification: async (id) => scheduled.delete(id),
    cancelAllNotificationsWithIds: async (ids) => ids.forEach((id) => scheduled.delete(id)),
  };
  const { createNotifications } = loadAdapter('notifications', { NotifeeApiModule }, os);
  return { notifications: createNotifications(createInstallationDatabase()), scheduled };
}

async function collectTaps(notifications) {
  const poolIds: string[] = [];
  notifications.subscribeToTaps((poolId) => poolIds.push(poolId));
  await new Promise(setImmediate);
  return poolIds;
}

describe('permission', () => {
  it.each([
    ['ios', NOT_DETERMINED, 'undetermined'],
    ['android', DENIED, 'undetermined'],
    ['android', AUTHORIZED, 'granted'],
  ] as const)('on %s, reads status %i before any request as %s', async (os, status, expected) => {
    expect(await setUp(os, { status }).notifications.getPermission()).toBe(expected);
  });

  it('stays denied after the user refuses', async () => {
    const { notifications } = setUp('android', { status: DENIED });

    expect(await notifications.requestPermission()).toBe('denied');
    expect(await notifications.getPermission()).toBe('denied');
  });
});

describe.each(['ios', 'android'] as const)('scheduling on %s', (os) => {
  it('cancels the notifications that the new list lacks', async () => {
    const { notifications, scheduled } = setUp(os);

    await Promise.all([
      notifications.replaceScheduled([buildReminder({ id: 'old' }), buildReminder({ id: 'kept' })]),
      notifications.replaceScheduled([buildReminder({ id: 'kept' }), buildReminder({ id: 'new' })]),
    ]);

    expect([...scheduled.keys()]).toEqual(['kept', 'new']);
  });

  it('skips a time that has passed', async () => {
    const { notifications, scheduled } = setUp(os);

    await notifications.replaceScheduled([
      buildReminder({ id: 'past', fireAtMs: Date.now() - 1 }),
      buildReminder(),
    ]);

    expect([...scheduled.keys()]).toEqual(['retest']);
  });

  it('keeps the 64 earliest notifications', async () => {
    const { notifications, scheduled } = setUp(os);
    const earlier = Array.from({ length: 64 }, (_, index) => buildReminder({ id: `earlier-${index}` }));

    await notifications.replaceScheduled([
      buildReminder({ id: 'last', fireAtMs: Date.now() + 2 * HOUR_MS }),
      ...earlier,
    ]);

    expect([...scheduled.keys()]).toEqual(earlier.map(({ id }) => id));
  });
});

it('uses an alarm that needs no exact-alarm permission', async () => {
  const { notifications, scheduled } = setUp('android');
  const reminder = buildReminder();

  await notifications.replaceScheduled([reminder]);

  expect(scheduled.get('retest').trigger).toMatchObject({
    timestamp: reminder.fireAtMs,
    alarmManager: { type: INEXACT_ALARM },
  });
});

it.each([
  ['ios', '<b>Spa & pool'],
  ['android', '&lt;b&gt;Spa &amp; pool'],
] as const)("keeps a pool's name as text on %s", async (os, expectedBody) => {
  const { notifications, scheduled } = setUp(os);

  await notifications.replaceScheduled([buildReminder({ body: '<b>Spa & pool' })]);

  expect(scheduled.get('retest').body).toBe(expectedBody);
});

describe('taps', () => {
  it.each([
    [PRESS, ['pool-1']],
    [DISMISSED, []],
  ])('reports event type %i in the foreground as %j', async (type, expectedPoolIds) => {
    const poolIds = await collectTaps(setUp('ios').notifications);

    emitNativeEvent('app.notifee.notification-event', { type, detail: { notification: DELIVERED } });

    expect(poolIds).toEqual(expectedPoolIds);
  });

  it('reports the notification that launched the app', async () => {
    const { notifications } = setUp('android', { initialNotification: DELIVERED });

    expect(await collectTaps(notifications)).toEqual(['pool-1']);
  });

  it.each([null, DELIVERED])(
    'reports a tap before the subscription once, with initial notification %j',
    async (initialNotification) => {
      const { notifications } = setUp('ios', { initialNotification });

      emitNativeEvent('app.notifee.notification-event-background', {
        type: PRESS,
        detail: { notification: DELIVERED },
      });

      expect(await collectTaps(notifications)).toEqual(['pool-1']);
    },
  );
});
