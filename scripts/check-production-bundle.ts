import { execFileSync } from 'node:child_process';
import { mkdtempSync, readdirSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import {
  findToolingModules,
  findUnexpectedPermissions,
  getPackageSizes,
  sourceMapSchema,
} from './check-production-bundle-rules';

const PLATFORMS = ['ios', 'android'];
const REPORTED_PACKAGE_COUNT = 10;

function runExpo(...commandArguments: string[]): string {
  return execFileSync('npx', ['expo', ...commandArguments], {
    encoding: 'utf8',
    env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
    stdio: ['ignore', 'pipe', 'inherit'],
  });
}

function checkPermissions(): string[] {
  const config: unknown = JSON.parse(runExpo('config', '--type', 'introspect', '--json'));
  return findUnexpectedPermissions(config).map((name) => `Unexpected permission: ${name}`);
}

function checkSourceMap(outputDirectory: string, platform: string): string[] {
  const directory = join(outputDirectory, '_expo/static/js', platform);
  const fileName = readdirSync(directory).find((name) => name.endsWith('.map'));
  if (!fileName) throw new Error(`No source map in ${directory}`);
  const sourceMap = sourceMapSchema.parse(
    JSON.parse(readFileSync(join(directory, fileName), 'utf8')),
  );

  console.log(`${platform}: ${sourceMap.sources.length} modules. Largest packages by source size:`);
  for (const [name, sizeBytes] of getPackageSizes(sourceMap).slice(0, REPORTED_PACKAGE_COUNT)) {
    console.log(`${String(Math.round(sizeBytes / 1000)).padStart(8)} kB  ${name}`);
  }
  return findToolingModules(sourceMap.sources).map(
    (path) => `The ${platform} bundle contains ${path}`,
  );
}

function checkBundles(): string[] {
  const outputDirectory = mkdtempSync(join(tmpdir(), 'oaktag-bundle-'));
  try {
    const platformOptions = PLATFORMS.flatMap((platform) => ['--platform', platform]);
    runExpo('export', ...platformOptions, '--source-maps', '--output-dir', outputDirectory);
    return PLATFORMS.flatMap((platform) => checkSourceMap(outputDirectory, platform));
  } finally {
    rmSync(outputDirectory, { recursive: true, force: true });
  }
}

const violations = [...checkPermissions(), ...checkBundles()];
if (violations.length > 0) {
  console.error(violations.join('\n'));
  process.exitCode = 1;
} else {
  console.log('No development module and no unexpected permission was found.');
}
