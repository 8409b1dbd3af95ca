import { spawn, type ChildProcess } from 'node:child_process';
import { once } from 'node:events';
import { createServer, type AddressInfo } from 'node:net';
import { setTimeout as sleep } from 'node:timers/promises';
import { findPython, ROOT_DIRECTORY } from './prerequisites.mts';

const HEALTH_POLL_INTERVAL_MS = 200;

export interface ServerOptions {
  port: number;
  databaseUrl: string;
  previewUrl: string;
  /** Further arguments for `python -m dev.server`. */
  flags: string[];
  stdout: 'inherit' | number;
}

/** Returns `preferredPort` if it is free, and otherwise a port that the system chooses. */
export async function findFreePort(preferredPort = 0): Promise<number> {
  const listener = createServer().listen(preferredPort);
  try {
    await once(listener, 'listening');
  } catch (error) {
    if (preferredPort === 0) {
      throw error;
    }
    return findFreePort();
  }
  const { port } = listener.address() as AddressInfo;
  await once(listener.close(), 'close');
  return port;
}

function isRunning(child: ChildProcess): boolean {
  return child.exitCode === null && child.signalCode === null;
}

async function isHealthy(port: number): Promise<boolean> {
  const response = await fetch(`http://127.0.0.1:${port}/health`).catch(() => null);
  return response?.ok ?? false;
}

/** Resolves when the development server answers, or with null if it exits first. */
export async function startServer(options: ServerOptions): Promise<ChildProcess | null> {
  const { port, databaseUrl, previewUrl, flags, stdout } = options;
  const server = spawn(findPython(), ['-m', 'dev.server', '--port', String(port), ...flags], {
    cwd: ROOT_DIRECTORY,
    env: { ...process.env, DATABASE_URL: databaseUrl, PREVIEW_URL: previewUrl, PYTHONPATH: 'server' },
    stdio: ['ignore', stdout, stdout],
  });
  process.on('exit', () => server.kill());
  while (isRunning(server)) {
    if (await isHealthy(port)) {
      return server;
    }
    await sleep(HEALTH_POLL_INTERVAL_MS);
  }
  return null;
}

export async function stopServer(server: ChildProcess): Promise<void> {
  if (isRunning(server)) {
    server.kill();
    await once(server, 'exit');
  }
}
