// Serves the dev entry. The environment keeps Expo's CLI off the network. Extra arguments go to `expo start`.
import { spawn } from 'node:child_process';
import { createRequire } from 'node:module';

const expoCliPath = createRequire(import.meta.url).resolve('expo/bin/cli');
const child = spawn(process.execPath, [expoCliPath, 'start', 'dev', '--localhost', ...process.argv.slice(2)], {
  stdio: 'inherit',
  env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', EXPO_UNSTABLE_HEADLESS: '1' },
});
process.on('SIGTERM', () => child.kill());
child.on('exit', (code) => process.exit(code ?? 0));
