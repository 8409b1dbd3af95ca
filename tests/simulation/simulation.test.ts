import { RealServer, SERVER_START_TIMEOUT_MS } from '../support/RealServer';
import { runSchedule } from './Simulation';

/** A schedule makes a few hundred requests. */
jest.setTimeout(120_000);

let server: RealServer;

beforeAll(async () => {
  server = await RealServer.start();
}, SERVER_START_TIMEOUT_MS);

afterAll(() => server.stop());

it.each([1, 2, 3, 4, 5])(
  'ends with every device equal to the server and no save lost, for seed %d',
  async (seed) => {
    await expect(runSchedule(server, seed)).resolves.toBeUndefined();
  },
);
