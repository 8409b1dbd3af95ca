import { createInstallationDatabase, loadAdapter } from './loadAdapter';

function setUp(initialItems: Record<string, string> = {}) {
  const items = new Map(Object.entries(initialItems));
  const keychain = {
    getAllGenericPasswordServices: async () => [...items.keys()],
    getGenericPasswordForOptions: async ({ service }) =>
      items.has(service) && { password: items.get(service) },
    resetGenericPasswordForOptions: async ({ service }) => items.delete(service),
    setGenericPasswordForOptions: jest.fn(async ({ service }, _username, password) => {
      items.set(service, password);
      return { service } as object | false;
    }),
  };
  const installation = createInstallationDatabase();
  const { createSecureStorage } = loadAdapter('secureStorage', { RNKeychainManager: keychain });
  const startApp = () => createSecureStorage(installation);
  return { storage: startApp(), startApp, keychain, installation };
}

it('keeps an item across restarts', async () => {
  const { storage, startApp } = setUp();

  await storage.setItem('session', 'token');

  expect(await startApp().getItem('session')).toBe('token');
});

it('returns null for a removed item', async () => {
  const { storage } = setUp();
  await storage.setItem('session', 'token');

  await storage.removeItem('session');

  expect(await storage.getItem('session')).toBeNull();
});

it('discards the items of a previous installation', async () => {
  const { storage } = setUp({ session: 'previous token' });

  expect(await storage.getItem('session')).toBeNull();
});

it('keeps the items when the installation database cannot be read', async () => {
  const { storage, installation } = setUp();
  await storage.setItem('session', 'token');
  installation.getItem.mockRejectedValueOnce(new Error('database is locked'));

  await expect(storage.getItem('session')).rejects.toThrow('database is locked');
  expect(await storage.getItem('session')).toBe('token');
});

it('stores items on this device only, without a biometric prompt', async () => {
  const { storage, keychain } = setUp();

  await storage.setItem('session', 'token');

  expect(keychain.setGenericPasswordForOptions.mock.calls[0][0]).toMatchObject({
    accessible: 'AccessibleAfterFirstUnlockThisDeviceOnly',
    storage: 'KeystoreAESGCM_NoAuth',
  });
});

it('rejects when the keychain does not store the item', async () => {
  const { storage, keychain } = setUp();
  keychain.setGenericPasswordForOptions.mockResolvedValueOnce(false);

  await expect(storage.setItem('session', 'token')).rejects.toThrow('did not store');
});
