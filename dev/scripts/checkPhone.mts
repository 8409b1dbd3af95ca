/** `npm run check:phone`: the steps of a release build that need neither Xcode nor the Android SDK. */
import { execFileSync, spawnSync } from 'node:child_process';
import { existsSync, mkdirSync, readdirSync, readFileSync, rmSync, statSync } from 'node:fs';
import path from 'node:path';
import { exitWithMessage, ROOT_DIRECTORY } from './prerequisites.mts';

const PLATFORMS = ['ios', 'android'] as const;
type PlatformName = (typeof PLATFORMS)[number];

const OUTPUT_DIRECTORY = 'output/phone';

/** hermes-compiler has a binary for these hosts only. */
const HERMES_DIRECTORIES: Record<string, string> = {
  'linux-x64': 'linux64-bin',
  'darwin-x64': 'osx-bin',
  'darwin-arm64': 'osx-bin',
};

interface CliConfig {
  dependencies: Record<string, { platforms: Record<PlatformName, object | null> } | undefined>;
}

function readJson<Content>(filePath: string): Content {
  return JSON.parse(readFileSync(filePath, 'utf8')) as Content;
}

function runCli(...args: string[]): string {
  const { status, stdout } = spawnSync(process.execPath, ['node_modules/react-native/cli.js', ...args], {
    env: { CLEARWELL_API_URL: 'https://api.example.com', ...process.env },
    encoding: 'utf8',
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  if (status !== 0) {
    exitWithMessage(`${stdout}\nreact-native ${args.join(' ')} failed`);
  }
  return stdout;
}

function formatSize(filePath: string): string {
  return `${(statSync(filePath).size / 1e6).toFixed(1)} MB`;
}

function buildBundle(platform: PlatformName): string {
  const bundlePath = `${OUTPUT_DIRECTORY}/${platform}.js`;
  runCli(
    'bundle',
    `--platform=${platform}`,
    '--dev=false',
    '--minify=false',
    '--entry-file=index.js',
    `--bundle-output=${bundlePath}`,
    `--assets-dest=${OUTPUT_DIRECTORY}/assets-${platform}`,
    `--sourcemap-output=${bundlePath}.map`,
  );
  return bundlePath;
}

function checkSources(bundlePath: string): void {
  const { sources } = readJson<{ sources: string[] }>(`${bundlePath}.map`);
  const forbiddenSources = sources
    .map((source) => path.relative(ROOT_DIRECTORY, source))
    .filter((source) => /^(dev|tests|node_modules\/(react-native-web|react-dom))\//.test(source));
  if (forbiddenSources.length > 0) {
    exitWithMessage(`${bundlePath} contains development code: ${forbiddenSources.join(', ')}`);
  }
  console.log(`${bundlePath}: ${sources.length} modules, none from dev/ or tests/`);
}

function compileBytecode(bundlePath: string): void {
  const host = `${process.platform}-${process.arch}`;
  if (!HERMES_DIRECTORIES[host]) {
    console.warn(`${bundlePath}: not compiled, because Hermes has no compiler for ${host}`);
    return;
  }
  const compilerPath = `node_modules/hermes-compiler/hermesc/${HERMES_DIRECTORIES[host]}/hermesc`;
  const bytecodePath = bundlePath.replace(/\.js$/, '.hbc');
  execFileSync(compilerPath, ['-emit-binary', '-O', '-w', '-out', bytecodePath, bundlePath], {
    stdio: 'inherit',
  });
  console.log(`${bytecodePath}: ${formatSize(bytecodePath)} of Hermes bytecode`);
}

function checkAutolinking(): void {
  const linked = (JSON.parse(runCli('config')) as CliConfig).dependencies;
  const { dependencies } = readJson<{ dependencies: object }>('package.json');
  const nativeNames = Object.keys(dependencies).filter(
    (name) => name !== 'react-native' && existsSync(`node_modules/${name}/android`),
  );
  const unlinkedNames = nativeNames.filter((name) =>
    PLATFORMS.some((platform) => !linked[name]?.platforms[platform]),
  );
  if (unlinkedNames.length > 0) {
    exitWithMessage(`Not autolinked on both platforms: ${unlinkedNames.join(', ')}`);
  }
  console.log(`Autolinking: ${nativeNames.length} native libraries on both platforms`);
}

function checkCodegen(platform: PlatformName): void {
  const outputPath = `${OUTPUT_DIRECTORY}/codegen-${platform}`;
  runCli('codegen', `--platform=${platform}`, `--outputPath=${outputPath}`);
  const fileNames = readdirSync(outputPath, { recursive: true, encoding: 'utf8' });
  if (!fileNames.some((fileName) => fileName.includes('ClearwellBillingSpec'))) {
    exitWithMessage(`Codegen for ${platform} wrote no interface for modules/billing`);
  }
  console.log(`Codegen for ${platform}: passed`);
}

rmSync(OUTPUT_DIRECTORY, { recursive: true, force: true });
mkdirSync(OUTPUT_DIRECTORY, { recursive: true });
checkAutolinking();
for (const platform of PLATFORMS) {
  checkCodegen(platform);
  const bundlePath = buildBundle(platform);
  checkSources(bundlePath);
  compileBytecode(bundlePath);
}
