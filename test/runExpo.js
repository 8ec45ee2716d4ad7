import { execFileSync } from 'node:child_process';

/** Runs Expo's command line offline, as a release would: outside Jest's NODE_ENV. */
export const runExpo = (args, cwd) =>
  execFileSync(process.execPath, [require.resolve('expo/bin/cli'), ...args], {
    cwd,
    stdio: 'pipe',
    env: { ...process.env, NODE_ENV: 'production', CI: '1', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
  });
