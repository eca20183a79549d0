import { createRequire } from 'node:module';
import { join } from 'node:path';
import { APP, run } from './run.js';

// CI turns off Metro's file watching; the other two keep Expo off the network.
const EXPO_ENV = { CI: '1', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', NODE_ENV: 'production' };

export function exportApp(platforms, outputDir, ...flags) {
  const platformFlags = platforms.flatMap((platform) => ['--platform', platform]);
  // Not through npx, which overlooks local packages while a global install runs this script.
  const expo = createRequire(join(APP, 'package.json')).resolve('expo/bin/cli');
  run(process.execPath, [expo, 'export', ...platformFlags, '--output-dir', outputDir, ...flags], {
    cwd: APP,
    env: EXPO_ENV,
  });
}
