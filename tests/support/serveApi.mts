/** Serves the real API on an empty database of its own, prints its address, and stops when stdin closes. */
import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { devNull } from 'node:os';
import { openSync } from 'node:fs';
import { exitWithMessage, getDatabaseUrl } from '../../dev/scripts/prerequisites.mts';
import { findFreePort, startServer, stopServer } from '../../dev/scripts/serverProcess.mts';

const databaseUrl = new URL(getDatabaseUrl());
databaseUrl.pathname = `/clearwell_sync_${randomUUID().slice(0, 8)}`;
const port = await findFreePort();
const server = await startServer({
  port,
  previewUrl: '',
  databaseUrl: databaseUrl.href,
  flags: ['--no-demo-data', '--drop-database-on-exit'],
  stdout: openSync(process.env.SERVER_LOG_PATH ?? devNull, 'a'),
});
if (!server) {
  exitWithMessage(
    'The development server did not start. Check DATABASE_URL, or set SERVER_LOG_PATH for its log.',
  );
}
console.log(`http://127.0.0.1:${port}`);
await once(process.stdin.resume(), 'end');
await stopServer(server);
