/** Exports the production Hermes bundles, and checks their size and that they hold no dev code. */
import { execSync } from 'node:child_process';
import { readFileSync } from 'node:fs';
import path from 'node:path';

const PROJECT_DIRECTORY = path.join(__dirname, '..');
const OUTPUT_DIRECTORY = path.join(PROJECT_DIRECTORY, 'dist');
const PLATFORMS = ['ios', 'android'] as const;
const API_URL = 'https://api.lahor.example';
const MAX_BUNDLE_BYTES = 6_000_000;
const DEV_CODE_PATTERN = /(^|\/)(dev|test|e2e)\/|\.test\.tsx?$/;

type Platform = (typeof PLATFORMS)[number];

interface ExportMetadata {
  fileMetadata: Record<Platform, { bundle: string }>;
}

function readOutputFile(filePath: string): Buffer {
  return readFileSync(path.join(OUTPUT_DIRECTORY, filePath));
}

/** Prints the size of the bundle at `bundlePath` and returns its violations. */
function checkBundle(platform: Platform, bundlePath: string): string[] {
  const bundle = readOutputFile(bundlePath);
  const { sources } = JSON.parse(readOutputFile(`${bundlePath}.map`).toString()) as {
    sources: string[];
  };
  console.log(`${platform}: ${(bundle.length / 1e6).toFixed(2)} MB, ${sources.length} modules`);

  const violations = sources
    .filter((source) => !source.includes('node_modules/') && DEV_CODE_PATTERN.test(source))
    .map((source) => `contains ${source}`);
  if (bundle.length >= MAX_BUNDLE_BYTES) {
    violations.push(`has ${bundle.length} bytes; the limit is ${MAX_BUNDLE_BYTES}`);
  }
  if (!bundle.includes(API_URL)) violations.push(`lacks EXPO_PUBLIC_API_URL (${API_URL})`);
  return violations.map((violation) => `The ${platform} bundle ${violation}.`);
}

execSync('npx expo export --platform ios --platform android --source-maps', {
  cwd: PROJECT_DIRECTORY,
  env: { ...process.env, NODE_ENV: 'production', EXPO_OFFLINE: '1', EXPO_PUBLIC_API_URL: API_URL },
  stdio: ['ignore', 'ignore', 'inherit'],
});

const { fileMetadata } = JSON.parse(readOutputFile('metadata.json').toString()) as ExportMetadata;
const violations = PLATFORMS.flatMap((platform) =>
  checkBundle(platform, fileMetadata[platform].bundle),
);
for (const violation of violations) console.error(violation);
if (violations.length > 0) process.exitCode = 1;
