/** Exports both phone bundles, and fails when one is too large or contains a file from dev/. */
import { execFileSync } from 'node:child_process';
import { readFileSync, statSync } from 'node:fs';
import path from 'node:path';

const PLATFORMS = ['android', 'ios'];
const MAX_BYTECODE_BYTES = 7_000_000;
const MAX_ASSET_BYTES = 2_500_000;
const FRONTEND_DIRECTORY = path.resolve(import.meta.dirname, '../frontend');

const getOutputPath = (file) => path.join(FRONTEND_DIRECTORY, 'dist', file);
const readOutputJson = (file) => JSON.parse(readFileSync(getOutputPath(file), 'utf8'));

/** Returns the `bundle` and `assets` of each platform. */
function exportBundles(...extraArguments) {
  const platformArguments = PLATFORMS.flatMap((platform) => ['--platform', platform]);
  execFileSync('npx', ['expo', 'export', ...platformArguments, ...extraArguments], {
    cwd: FRONTEND_DIRECTORY,
    env: {
      ...process.env,
      EXPO_PUBLIC_API_URL: 'https://api.example.com',
      EXPO_PUBLIC_SUPPORT_EMAIL: 'support@example.com',
    },
    stdio: ['ignore', 'ignore', 'inherit'],
  });
  return Object.entries(readOutputJson('metadata.json').fileMetadata);
}

function reportResult(hasPassed, message) {
  console.log(`${hasPassed ? 'ok    ' : 'FAILED'} ${message}`);
  if (!hasPassed) process.exitCode = 1;
}

function checkSize(label, files, maxBytes) {
  const byteCount = files.reduce((sum, file) => sum + statSync(getOutputPath(file)).size, 0);
  reportResult(byteCount <= maxBytes, `${label}: ${byteCount} bytes, limit ${maxBytes}`);
}

for (const [platform, { bundle, assets }] of exportBundles()) {
  checkSize(`${platform} bytecode`, [bundle], MAX_BYTECODE_BYTES);
  checkSize(
    `${platform} assets`,
    assets.map((asset) => asset.path),
    MAX_ASSET_BYTES,
  );
}

// A second export, because a source map moves the debug information out of the measured bytecode.
for (const [platform, { bundle }] of exportBundles('--source-maps')) {
  const devSources = readOutputJson(`${bundle}.map`).sources.filter(
    (source) => source.includes('/dev/') && !source.includes('/node_modules/'),
  );
  reportResult(devSources.length === 0, `${platform} sources from dev/: [${devSources}]`);
}
