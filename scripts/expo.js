import { APP, run } from './run.js';

// CI turns off Metro's file watching; the other two keep Expo off the network.
const EXPO_ENV = { CI: '1', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', NODE_ENV: 'production' };

export function exportApp(platforms, outputDir, ...flags) {
  const platformFlags = platforms.flatMap((platform) => ['--platform', platform]);
  run('npx', ['expo', 'export', ...platformFlags, '--output-dir', outputDir, ...flags], {
    cwd: APP,
    env: EXPO_ENV,
  });
}
