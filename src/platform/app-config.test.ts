import { execFileSync } from 'node:child_process';
import { existsSync, readFileSync } from 'node:fs';

import packageJson from '../../package.json';

const config = JSON.parse(
  execFileSync('node_modules/.bin/expo', ['config', '--type', 'introspect', '--json'], {
    encoding: 'utf8',
    env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
  }),
);
const { ios, android } = config._internal.modResults;
const usageDescriptionKeys = Object.keys(ios.infoPlist)
  .filter((key) => key.endsWith('UsageDescription'))
  .sort();

/** Returns the permissions that Gradle merges in from the manifests of the npm dependencies. */
function readDependencyPermissions() {
  return Object.keys(packageJson.dependencies)
    .map((name) => `node_modules/${name}/android/src/main/AndroidManifest.xml`)
    .filter(existsSync)
    .flatMap((path) => [
      ...readFileSync(path, 'utf8').matchAll(/<uses-permission[^>]*android:name="([^"]+)"/g),
    ])
    .map(([, name]) => name);
}

it('declares only the Android permissions that the app uses', () => {
  const permissions = new Set(readDependencyPermissions());
  for (const { $: attributes } of android.manifest.manifest['uses-permission']) {
    if (attributes['tools:node'] === 'remove') {
      permissions.delete(attributes['android:name']);
    } else {
      permissions.add(attributes['android:name']);
    }
  }

  expect([...permissions].sort()).toEqual([
    'android.permission.ACCESS_COARSE_LOCATION',
    'android.permission.ACCESS_FINE_LOCATION',
    'android.permission.ACCESS_NETWORK_STATE',
    'android.permission.CAMERA',
    'android.permission.INTERNET',
    'android.permission.POST_NOTIFICATIONS',
    'android.permission.VIBRATE',
  ]);
});

it('declares only the iOS permissions that the app uses', () => {
  expect(usageDescriptionKeys).toEqual([
    'NSCameraUsageDescription',
    'NSLocalNetworkUsageDescription',
    'NSLocationWhenInUseUsageDescription',
    'NSPhotoLibraryUsageDescription',
  ]);
});

it('translates every iOS permission text into Vietnamese', () => {
  expect(Object.keys(config.locales.vi.ios).sort()).toEqual(usageDescriptionKeys);
});

it('declares no iOS entitlement', () => {
  expect(ios.entitlements).toEqual({});
});
