import { mkdtemp, readFile, rm, symlink } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { MailServer } from './MailServer';
import { PostgresCluster } from './PostgresCluster';
import { allocatePort, LOOPBACK_HOST, runCommand, Service, waitUntil } from './processes';

const ROOT_DIRECTORY = path.join(__dirname, '../../..');
const SERVER_ENTRIES = ['.venv', 'alembic.ini', 'clearwell', 'gunicorn.conf.py', 'migrations'];

/** Returns a stand-in for server/, so that the backup file is written outside the repository. */
async function createWorkingDirectory(): Promise<string> {
  const directory = await mkdtemp(path.join(tmpdir(), 'clearwell-server-'));
  for (const name of SERVER_ENTRIES) {
    await symlink(path.join(ROOT_DIRECTORY, 'server', name), path.join(directory, name));
  }
  return directory;
}

function waitForHealth(baseUrl: string): Promise<boolean> {
  const isHealthy = () =>
    fetch(`${baseUrl}/health`).then(
      ({ ok }) => ok,
      () => false,
    );
  return waitUntil(`${baseUrl} is healthy`, isHealthy);
}

/** The three production processes on loopback, with a PostgreSQL cluster and an SMTP server of their own. */
export class Deployment {
  readonly api: Service;
  readonly worker: Service;
  readonly gateway: Service;
  readonly baseUrl: string;
  readonly liveUrl: string;
  private readonly options: { cwd: string; env: NodeJS.ProcessEnv };

  private constructor(
    readonly postgres: PostgresCluster,
    readonly mail: MailServer,
    directory: string,
    [apiPort, livePort]: number[],
  ) {
    this.baseUrl = `http://${LOOPBACK_HOST}:${apiPort}`;
    this.liveUrl = `ws://${LOOPBACK_HOST}:${livePort}`;
    const env = {
      PATH: process.env.PATH,
      SECRET_KEY: 'a secret key that only the tests use',
      SMTP_HOST: LOOPBACK_HOST,
      SMTP_PORT: String(mail.port),
      SMTP_SECURITY: 'none',
      MAIL_FROM: 'Clearwell <no-reply@example.com>',
      TERMS_URL: 'https://example.com/terms',
      PRIVACY_URL: 'https://example.com/privacy',
      LIVE_PORT: String(livePort),
    };
    this.options = { cwd: directory, env };
    this.api = new Service(['.venv/bin/gunicorn', '--bind', `${LOOPBACK_HOST}:${apiPort}`], this.options);
    this.worker = new Service(['.venv/bin/python', '-m', 'clearwell.worker'], this.options);
    this.gateway = new Service(['.venv/bin/python', '-m', 'clearwell.live'], this.options);
  }

  static async create(): Promise<Deployment> {
    const [smtpPort, ...ports] = await Promise.all([allocatePort(), allocatePort(), allocatePort()]);
    const directory = await createWorkingDirectory();
    return new Deployment(await PostgresCluster.create(), new MailServer(smtpPort), directory, ports);
  }

  async start(): Promise<void> {
    await this.mail.start();
    await this.switchToEmptyDatabase('clearwell');
    await runCommand(['.venv/bin/alembic', 'upgrade', 'head'], this.options);
    await this.startServices();
  }

  async destroy(): Promise<void> {
    await this.stopServices();
    await Promise.all([this.mail.stop(), this.postgres.destroy(), rm(this.options.cwd, { recursive: true })]);
  }

  async startServices(): Promise<void> {
    [this.api, this.worker, this.gateway].forEach((service) => service.start());
    await Promise.all([this.baseUrl, this.liveUrl.replace('ws', 'http')].map(waitForHealth));
  }

  async stopServices(): Promise<void> {
    await Promise.all([this.api, this.worker, this.gateway].map((service) => service.stop()));
  }

  async switchToEmptyDatabase(name: string): Promise<void> {
    this.options.env.DATABASE_URL = await this.postgres.createDatabase(name);
  }

  /** Runs the shell block of docs/deployment.md that starts with `firstWord`, exactly as it is written. */
  async runDocumentedCommands(firstWord: string): Promise<void> {
    const manual = await readFile(path.join(ROOT_DIRECTORY, 'docs/deployment.md'), 'utf8');
    const blocks = [...manual.matchAll(/```sh\n(.*?)```/gs)].map(([, block]) => block);
    const script = blocks.find((block) => block.startsWith(firstWord));
    if (!script) {
      throw new Error(`docs/deployment.md has no sh block that starts with ${firstWord}`);
    }
    await runCommand(['sh', '-ec', script], this.options);
  }

  runSql(statement: string): Promise<string> {
    return this.postgres.runSql(this.options.env.DATABASE_URL, statement);
  }

  /** Starts a push, and runs `injectFault` after it has written its records and before it commits. */
  async interruptPush(startPush: () => Promise<unknown>, injectFault: () => Promise<void>): Promise<void> {
    const unlockTable = await this.postgres.lockTable(this.options.env.DATABASE_URL, 'processed_changes');
    try {
      await startPush();
      await waitUntil('the push is blocked', () =>
        this.runSql("SELECT pid FROM pg_stat_activity WHERE wait_event_type = 'Lock'"),
      );
      await injectFault();
    } finally {
      unlockTable();
    }
  }

  /** Production has no way to grant Pro without a store. */
  async grantSeats(email: string): Promise<void> {
    await this.runSql(
      `UPDATE users SET pro_until = now() + interval '1 year', seat_limit = 5 WHERE email = '${email}'`,
    );
  }

  /** Returns the notes of the pool's readings that are not deleted, sorted. */
  async listNotes(poolId: string): Promise<string[]> {
    const output = await this.runSql(
      `SELECT note FROM readings WHERE pool_id = '${poolId}' AND deleted_at IS NULL`,
    );
    return output.split('\n').filter(Boolean).sort();
  }
}
