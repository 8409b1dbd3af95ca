import { spawnSync } from 'node:child_process';
import path from 'node:path';

export const ROOT_DIRECTORY = path.resolve(import.meta.dirname, '../..');
export const PREVIEW_CONFIG_PATH = path.join(ROOT_DIRECTORY, 'dev/preview/vite.config.mts');

/** Connects through the local socket as the current user, which a default PostgreSQL installation allows. */
const DEFAULT_DATABASE_URL = 'postgresql:///clearwell';

const INSTALL_COMMAND =
  'python3 -m venv server/.venv && server/.venv/bin/pip install -r server/requirements-dev.txt';

/** Ends the script with one line and no stack trace. */
export function exitWithMessage(message: string): never {
  console.error(message);
  process.exit(1);
}

export function getDatabaseUrl(): string {
  return process.env.DATABASE_URL || DEFAULT_DATABASE_URL;
}

/** Returns the interpreter of the server's virtual environment, after checking that its packages exist. */
export function findPython(): string {
  const python = path.join(ROOT_DIRECTORY, 'server/.venv/bin/python');
  const probe = 'from importlib.metadata import version; version("flask"); version("flask-cors")';
  if (spawnSync(python, ['-c', probe]).status !== 0) {
    exitWithMessage(`The server's packages are missing. Run: ${INSTALL_COMMAND}`);
  }
  return python;
}
