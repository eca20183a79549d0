// What the phone builds will ask for. A new library can add to it unseen, so the whole list is pinned.
import { execFileSync } from 'node:child_process';
import { existsSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { Platform } from 'react-native';
import { dependencies } from '../package.json';

const APP = join(__dirname, '..');

function nativeConfig() {
  const command = [require.resolve('expo/bin/cli'), 'config', '--type', 'introspect', '--json'];
  const env = { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' };
  const config = JSON.parse(execFileSync(process.execPath, command, { cwd: APP, env, encoding: 'utf8' }));
  return config._internal.modResults[Platform.OS];
}

/** Gradle merges these into the app's manifest, so Expo's introspection leaves them out. */
function permissionsOfLibrary(name) {
  const manifest = [APP, join(APP, '..')]
    .map((folder) => join(folder, 'node_modules', name, 'android/src/main/AndroidManifest.xml'))
    .find(existsSync);
  const xml = manifest ? readFileSync(manifest, 'utf8') : '';
  return [...xml.matchAll(/<uses-permission[^>]*android:name="([^"]+)"/g)].map(
    ([, permission]) => permission,
  );
}

if (Platform.OS === 'ios') {
  test('iOS gives a reason of our own for each permission, and allows plain HTTP only nearby', () => {
    const { infoPlist, entitlements } = nativeConfig();
    const reasons = Object.entries(infoPlist).filter(([key]) => key.endsWith('UsageDescription'));
    expect(Object.fromEntries(reasons)).toEqual({
      NSLocalNetworkUsageDescription: expect.stringContaining('results server'),
      NSLocationWhenInUseUsageDescription: expect.stringContaining('meets near you'),
      // Never asked for. The App Store refuses a build that holds expo-location and lacks this text.
      NSMotionUsageDescription: expect.stringContaining('never'),
      NSPhotoLibraryAddUsageDescription: expect.stringContaining('share cards'),
      NSPhotoLibraryUsageDescription: expect.stringContaining('share card'),
    });
    expect(infoPlist.NSAppTransportSecurity).toEqual({ NSAllowsLocalNetworking: true });
    expect(infoPlist.UIBackgroundModes).toBeUndefined();
    expect(entitlements).toEqual({});
  });
} else {
  test('Android holds only the permissions in use, allows plain HTTP, and backs up nothing', () => {
    const { manifest } = nativeConfig().manifest;
    const permissions = new Set(Object.keys(dependencies).flatMap(permissionsOfLibrary));
    for (const { $ } of manifest['uses-permission']) {
      if ($['tools:node'] === 'remove') permissions.delete($['android:name']);
      else permissions.add($['android:name']);
    }
    expect([...permissions].map((name) => name.replace('android.permission.', '')).sort()).toEqual([
      'ACCESS_COARSE_LOCATION',
      'ACCESS_FINE_LOCATION',
      'ACCESS_NETWORK_STATE',
      'ACCESS_WIFI_STATE',
      'INTERNET',
      'READ_EXTERNAL_STORAGE',
      'VIBRATE',
      'WRITE_EXTERNAL_STORAGE',
    ]);
    expect(manifest.application[0].$).toMatchObject({
      'android:usesCleartextTraffic': 'true',
      'android:allowBackup': 'false',
    });
  });
}
