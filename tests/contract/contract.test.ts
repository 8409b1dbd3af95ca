import { SERVER_START_TIMEOUT_MS } from '../support/RealServer';
import { describeAuthContract } from './authContract';
import { describeRoleContract } from './roleContract';
import { type ContractServer, SERVER_FACTORIES } from './servers';
import { describeSyncContract } from './syncContract';

describe.each(SERVER_FACTORIES)('%s', (_name, startServer) => {
  let server: ContractServer;

  beforeAll(async () => {
    server = await startServer();
  }, SERVER_START_TIMEOUT_MS);

  afterAll(() => server.stop());

  describe('sign-in', () => describeAuthContract(() => server));
  describe('sync', () => describeSyncContract(() => server));
  describe('roles', () => describeRoleContract(() => server));
});
