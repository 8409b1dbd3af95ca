/** `npm run dev`: starts the development server, the browser preview and Metro, and stops them together. */
import { spawn } from 'node:child_process';
import path from 'node:path';
import { createServer } from 'vite';
import { TEST_LOGINS } from '../testLogins.ts';
import { exitWithMessage, getDatabaseUrl, PREVIEW_CONFIG_PATH, ROOT_DIRECTORY } from './prerequisites.mts';
import { findFreePort, startServer } from './serverProcess.mts';

const METRO_PORT = 8081;

async function startApi(port: number, previewUrl: string): Promise<void> {
  const flags = process.env.API_HOST ? ['--host', process.env.API_HOST] : [];
  const server = await startServer({
    port,
    previewUrl,
    flags,
    databaseUrl: getDatabaseUrl(),
    stdout: 'inherit',
  });
  if (!server) {
    // The server has already printed the reason.
    process.exit(1);
  }
  server.on('exit', () => exitWithMessage('The server stopped.'));
}

async function startPreview(port: number, apiUrl: string): Promise<void> {
  process.env.VITE_API_URL = apiUrl;
  const preview = await createServer({
    configFile: PREVIEW_CONFIG_PATH,
    server: { port, strictPort: true },
    clearScreen: false,
  });
  await preview.listen();
}

/** Returns Metro's address, or the reason that it was not started. Debug builds expect its standard port. */
async function startMetro(apiPort: number): Promise<string> {
  if ((await findFreePort(METRO_PORT)) !== METRO_PORT) {
    return `not started, because port ${METRO_PORT} is in use`;
  }
  const cliPath = path.join(ROOT_DIRECTORY, 'node_modules/react-native/cli.js');
  const metro = spawn(process.execPath, [cliPath, 'start', '--no-interactive'], {
    env: { ...process.env, API_PORT: String(apiPort) },
    stdio: ['ignore', 'ignore', 'inherit'],
  });
  process.on('exit', () => metro.kill());
  return `http://localhost:${METRO_PORT}`;
}

// A signal's default action would skip the `exit` handlers that stop the child processes.
for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) {
  process.on(signal, () => process.exit(0));
}

const apiPort = await findFreePort(Number(process.env.API_PORT ?? 8000));
const previewPort = await findFreePort(Number(process.env.PREVIEW_PORT ?? 5173));
const apiUrl = `http://localhost:${apiPort}`;
const previewUrl = `http://localhost:${previewPort}`;

await startApi(apiPort, previewUrl);
await startPreview(previewPort, apiUrl);
const metroStatus = await startMetro(apiPort);

const loginLines = Object.values(TEST_LOGINS).map(
  ({ email, description }) => `  ${email.padEnd(20)} ${description}`,
);
console.log(`
Clearwell is running. Press Ctrl+C to stop it.

  Preview  ${previewUrl}
  API      ${apiUrl}
  Metro    ${metroStatus}

Test logins. The emailed code appears beside the phone in the preview, and at ${apiUrl}/dev/mailbox

${loginLines.join('\n')}
`);
