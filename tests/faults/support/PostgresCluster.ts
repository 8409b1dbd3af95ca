import { spawn, type SpawnOptions } from 'node:child_process';
import { once } from 'node:events';
import { chown, mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { allocatePort, LOOPBACK_HOST, runCommand } from './processes';

/** PostgreSQL refuses to run as root. */
async function getUnprivilegedIds(): Promise<Pick<SpawnOptions, 'uid' | 'gid'>> {
  const getId = async (flag: string) => Number(await runCommand(['id', flag, 'nobody']));
  return process.getuid() === 0 ? { uid: await getId('-u'), gid: await getId('-g') } : {};
}

/** A PostgreSQL server in a temporary directory, which a test may crash. */
export class PostgresCluster {
  private constructor(
    private readonly binDirectory: string,
    private readonly options: SpawnOptions & { cwd: string },
    private readonly port: number,
  ) {}

  static async create(): Promise<PostgresCluster> {
    const binDirectory = await runCommand(['pg_config', '--bindir']);
    const directory = await mkdtemp(path.join(tmpdir(), 'clearwell-postgres-'));
    const { uid, gid } = await getUnprivilegedIds();
    await chown(directory, uid ?? -1, gid ?? -1);
    const cluster = new PostgresCluster(binDirectory, { cwd: directory, uid, gid }, await allocatePort());
    await cluster.runTool(
      'initdb',
      '-D',
      'data',
      '-U',
      'clearwell',
      '-A',
      'trust',
      '-E',
      'UTF8',
      '--no-sync',
    );
    await cluster.start();
    return cluster;
  }

  async start(): Promise<void> {
    const settings = `-p ${this.port} -h ${LOOPBACK_HOST} -k ''`;
    await this.runTool('pg_ctl', 'start', '-D', 'data', '-l', 'postgres.log', '-o', settings);
  }

  /** `immediate` skips the shutdown checkpoint, so the next start runs crash recovery. */
  async stop(mode: 'fast' | 'immediate'): Promise<void> {
    await this.runTool('pg_ctl', 'stop', '-D', 'data', '-m', mode);
  }

  async destroy(): Promise<void> {
    await this.stop('immediate');
    await rm(this.options.cwd, { recursive: true });
  }

  /** Returns the URL of a new, empty database. */
  async createDatabase(name: string): Promise<string> {
    const serverUrl = `postgresql://clearwell@${LOOPBACK_HOST}:${this.port}`;
    await this.runSql(`${serverUrl}/postgres`, `CREATE DATABASE ${name}`);
    return `${serverUrl}/${name}`;
  }

  runSql(databaseUrl: string, statement: string): Promise<string> {
    return this.runTool('psql', '-XAt', '-c', statement, databaseUrl);
  }

  /** Blocks writes to `tableName` until the returned function is called. */
  async lockTable(databaseUrl: string, tableName: string): Promise<() => void> {
    const session = spawn(path.join(this.binDirectory, 'psql'), ['-XqAt', databaseUrl]);
    session.stdin.write(`BEGIN; LOCK TABLE ${tableName} IN SHARE MODE; SELECT 'locked';\n`);
    await once(session.stdout, 'data');
    return () => void session.stdin.end();
  }

  private runTool(name: string, ...args: string[]): Promise<string> {
    return runCommand([path.join(this.binDirectory, name), ...args], this.options);
  }
}
