import { randomUUID } from 'node:crypto';
import { mkdirSync, openSync, readFileSync, rmSync } from 'node:fs';
import path from 'node:path';
import { build, preview } from 'vite';
import { getDatabaseUrl, PREVIEW_CONFIG_PATH, ROOT_DIRECTORY } from '../../../dev/scripts/prerequisites.mts';
import { findFreePort, startServer, stopServer } from '../../../dev/scripts/serverProcess.mts';

const runDirectory = path.resolve(ROOT_DIRECTORY, process.env.E2E_RUN_DIRECTORY!);

async function startOwnServer(port: number, previewUrl: string) {
  const databaseUrl = new URL(getDatabaseUrl());
  databaseUrl.pathname = `/clearwell_e2e_${randomUUID().slice(0, 8)}`;
  const logPath = path.join(runDirectory, 'server.log');
  const server = await startServer({
    port,
    previewUrl,
    databaseUrl: databaseUrl.href,
    flags: ['--drop-database-on-exit'],
    stdout: openSync(logPath, 'w'),
  });
  if (!server) {
    throw new Error(`The development server did not start:\n${readFileSync(logPath, 'utf8')}`);
  }
  return () => stopServer(server);
}

async function startOwnPreview(port: number) {
  const outDir = path.join(runDirectory, 'preview');
  const config = {
    configFile: PREVIEW_CONFIG_PATH,
    logLevel: 'error',
    build: { outDir },
    preview: { port, strictPort: true },
  } as const;
  await build(config);
  const server = await preview(config);
  return async () => {
    await server.close();
    rmSync(outDir, { recursive: true });
  };
}

/** Starts a server and a preview for this run, unless `E2E_API_URL` or `E2E_PREVIEW_URL` names a running one. */
export default async function setUpRun() {
  mkdirSync(runDirectory, { recursive: true });
  const { E2E_API_URL, E2E_PREVIEW_URL } = process.env;
  const [apiPort, previewPort] = await Promise.all([findFreePort(), findFreePort()]);
  const previewUrl = (process.env.E2E_PREVIEW_URL ??= `http://localhost:${previewPort}`);
  process.env.VITE_API_URL = process.env.E2E_API_URL ??= `http://localhost:${apiPort}`;

  const stopFunctions = await Promise.all([
    E2E_API_URL ? null : startOwnServer(apiPort, previewUrl),
    E2E_PREVIEW_URL ? null : startOwnPreview(previewPort),
  ]);
  return () => Promise.all(stopFunctions.map((stop) => stop?.()));
}
