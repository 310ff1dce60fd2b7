// Exports the Android and iOS bundles into dist/ and checks their size and contents.
import { execFileSync } from 'node:child_process';
import { readdirSync, readFileSync, statSync } from 'node:fs';
import { join } from 'node:path';

const MAX_EXPORT_BYTES = 14_000_000;
const PREVIEW_ONLY_PATTERN = /^\/?(dev|tests|scripts)\/|node_modules\/(react-native-web|sql\.js)\//;

function exportBundle(platform: string, outputDirectory: string): void {
  // The Hermes compiler in the npm package has no build for Arm Linux.
  const bytecodeOptions = process.platform === 'linux' && process.arch === 'arm64' ? ['--no-bytecode'] : [];
  const options = ['--platform', platform, '--output-dir', outputDirectory, '--source-maps', ...bytecodeOptions];
  execFileSync(process.execPath, [require.resolve('expo/bin/cli'), 'export', ...options], {
    stdio: 'inherit',
    env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
  });
}

function checkExport(platform: string, outputDirectory: string): void {
  const filePaths = readdirSync(outputDirectory, { recursive: true, encoding: 'utf8' })
    .map((relativePath) => join(outputDirectory, relativePath))
    .filter((filePath) => statSync(filePath).isFile());
  const sourcePaths = filePaths
    .filter((filePath) => filePath.endsWith('.map'))
    .flatMap((filePath) => (JSON.parse(readFileSync(filePath, 'utf8')) as { sources: string[] }).sources);
  const byteCount = filePaths
    .filter((filePath) => !filePath.endsWith('.map'))
    .reduce((total, filePath) => total + statSync(filePath).size, 0);
  console.log(`${platform}: ${(byteCount / 1_000_000).toFixed(2)} MB, ${sourcePaths.length} modules`);

  if (!sourcePaths.includes('/src/App.tsx')) throw new Error(`The ${platform} source map does not list /src/App.tsx`);
  const previewOnlyPaths = sourcePaths.filter((sourcePath) => PREVIEW_ONLY_PATTERN.test(sourcePath));
  if (previewOnlyPaths.length > 0) throw new Error(`The ${platform} bundle contains ${previewOnlyPaths.join(', ')}`);
  if (byteCount > MAX_EXPORT_BYTES)
    throw new Error(`The ${platform} export has ${byteCount} bytes, over ${MAX_EXPORT_BYTES}`);
}

for (const platform of ['android', 'ios']) {
  const outputDirectory = join('dist', platform);
  exportBundle(platform, outputDirectory);
  checkExport(platform, outputDirectory);
}
