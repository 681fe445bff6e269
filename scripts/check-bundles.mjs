// Exports the iOS and Android release bundles and fails if one holds development or test code.
import { execFileSync } from 'node:child_process';
import { readdirSync, readFileSync, statSync } from 'node:fs';
import path from 'node:path';

const OUTPUT_DIRECTORY = 'dist';
const PLATFORMS = ['ios', 'android'];
const FORBIDDEN_SOURCE_PATTERN = /^\/?(dev|e2e|simulation|benchmarks|src\/testing)\//;
const TEST_LOGIN_PREFIX = 'dev-token';

const platformFlags = PLATFORMS.flatMap((platform) => ['--platform', platform]);
execFileSync(
  'npx',
  ['expo', 'export', ...platformFlags, '--source-maps', '--output-dir', OUTPUT_DIRECTORY],
  {
    stdio: 'inherit',
  },
);

for (const platform of PLATFORMS) {
  const directory = path.join(OUTPUT_DIRECTORY, '_expo/static/js', platform);
  const bundlePath = path.join(
    directory,
    readdirSync(directory).find((name) => name.endsWith('.hbc')),
  );
  const { sources } = JSON.parse(readFileSync(`${bundlePath}.map`, 'utf8'));

  if (!sources.includes('/src/App.tsx')) {
    throw new Error(`${bundlePath}.map does not list /src/App.tsx, so its paths cannot be checked`);
  }
  const forbiddenSources = sources.filter((source) => FORBIDDEN_SOURCE_PATTERN.test(source));
  if (forbiddenSources.length > 0) {
    throw new Error(`${bundlePath} contains ${forbiddenSources.join(', ')}`);
  }
  if (readFileSync(bundlePath).includes(TEST_LOGIN_PREFIX)) {
    throw new Error(`${bundlePath} contains the string "${TEST_LOGIN_PREFIX}"`);
  }
  const sizeMb = (statSync(bundlePath).size / 1e6).toFixed(1);
  console.log(
    `${platform}: ${sizeMb} MB of bytecode from ${sources.length} modules, none from dev/`,
  );
}
