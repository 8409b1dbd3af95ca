import { type ChildProcess, execFile, spawn, type SpawnOptions } from 'node:child_process';
import { once } from 'node:events';
import { type AddressInfo, createServer } from 'node:net';
import { setTimeout as sleep } from 'node:timers/promises';
import { promisify } from 'node:util';

export const LOOPBACK_HOST = '127.0.0.1';

const WAIT_TIMEOUT_MS = 120_000;
const POLL_INTERVAL_MS = 100;

/** Returns the first truthy result of `getValue`. */
export async function waitUntil<Value>(
  description: string,
  getValue: () => Value | Promise<Value>,
): Promise<NonNullable<Value>> {
  const deadlineMs = Date.now() + WAIT_TIMEOUT_MS;
  while (Date.now() < deadlineMs) {
    const value = await getValue();
    if (value) {
      return value;
    }
    await sleep(POLL_INTERVAL_MS);
  }
  throw new Error(`Timed out after ${WAIT_TIMEOUT_MS} ms waiting until ${description}`);
}

export async function allocatePort(): Promise<number> {
  const server = createServer().listen(0, LOOPBACK_HOST);
  await once(server, 'listening');
  const { port } = server.address() as AddressInfo;
  await once(server.close(), 'close');
  return port;
}

/** Returns the standard output. Throws if the exit status is not 0. */
export async function runCommand([file, ...args]: string[], options: SpawnOptions = {}): Promise<string> {
  const { stdout } = await promisify(execFile)(file, args, options);
  return stdout.trim();
}

/** A child process that can be stopped and started again. */
export class Service {
  log = '';
  private child: ChildProcess | null = null;

  constructor(
    private readonly command: string[],
    private readonly options: SpawnOptions,
  ) {}

  start(): void {
    const [file, ...args] = this.command;
    this.child = spawn(file, args, { ...this.options, stdio: ['ignore', 'ignore', 'pipe'] });
    this.child.stderr.on('data', (chunk) => (this.log += chunk));
  }

  async stop(signal: NodeJS.Signals = 'SIGTERM'): Promise<void> {
    if (this.child?.kill(signal)) {
      await once(this.child, 'exit');
    }
  }

  /** Kills the processes that this one has forked. */
  async killChildren(): Promise<void> {
    const processIds = await runCommand(['pgrep', '-P', String(this.child.pid)]);
    processIds.split('\n').forEach((processId) => process.kill(Number(processId), 'SIGKILL'));
  }
}
