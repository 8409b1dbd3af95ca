/** Regenerates the API description and its types, and fails if that changes them. */
import { execSync } from 'node:child_process';
import { readFileSync } from 'node:fs';
import { exitWithMessage } from './prerequisites.mts';

const GENERATED_PATHS = ['server/openapi.json', 'src/utils/api/schema.d.ts'];

const previousTexts = GENERATED_PATHS.map((path) => readFileSync(path, 'utf8'));
execSync('npm run --silent generate:api', { stdio: ['ignore', 'ignore', 'inherit'] });
const stalePaths = GENERATED_PATHS.filter(
  (path, index) => readFileSync(path, 'utf8') !== previousTexts[index],
);

if (stalePaths.length > 0) {
  exitWithMessage(`Out of date, and now regenerated: ${stalePaths.join(', ')}. Commit the result.`);
}
