/** Runs the server's Python in server/, with the given arguments and the default `DATABASE_URL`. */
import { spawnSync } from 'node:child_process';
import path from 'node:path';
import { findPython, getDatabaseUrl, ROOT_DIRECTORY } from './prerequisites.mts';

const { status } = spawnSync(findPython(), process.argv.slice(2), {
  cwd: path.join(ROOT_DIRECTORY, 'server'),
  env: { ...process.env, DATABASE_URL: getDatabaseUrl() },
  stdio: 'inherit',
});
process.exit(status ?? 1);
