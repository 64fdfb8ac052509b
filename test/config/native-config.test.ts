import { execFileSync } from 'node:child_process';
import { existsSync } from 'node:fs';
import { expect, test } from 'vitest';

const APP_DIRECTORY = new URL('../../app/', import.meta.url);

const config = JSON.parse(
  execFileSync('npx', ['expo', 'config', '--type', 'introspect', '--json'], {
    cwd: APP_DIRECTORY,
    encoding: 'utf8',
    env: { ...process.env, EXPO_NO_TELEMETRY: '1', EXPO_OFFLINE: '1' },
  }),
);
const { manifest } = config._internal.modResults.android.manifest;
const { infoPlist } = config._internal.modResults.ios;

test('Android requests only the camera and the network', () => {
  const permissions = manifest['uses-permission']
    .filter(({ $ }) => $['tools:node'] !== 'remove')
    .map(({ $ }) => $['android:name']);

  expect(permissions.sort()).toEqual([
    'android.permission.CAMERA',
    'android.permission.INTERNET',
  ]);
});

test('iOS describes a use for the camera alone', () => {
  const usageKeys = Object.keys(infoPlist).filter((key) =>
    key.endsWith('UsageDescription'),
  );

  expect(usageKeys).toEqual(['NSCameraUsageDescription']);
});

test("ML Kit's log uploader is removed from the Android manifest", () => {
  expect(manifest.application[0].service).toEqual([
    {
      $: {
        'android:name':
          'com.google.android.datatransport.runtime.backends.TransportBackendDiscovery',
        'tools:node': 'remove',
      },
    },
  ]);
});

test('both platforms register the link scheme', () => {
  const intentFilters = manifest.application[0].activity[0]['intent-filter'];

  expect(infoPlist.CFBundleURLTypes[0].CFBundleURLSchemes).toContain(
    'booklovers',
  );
  expect(intentFilters.flatMap(({ data = [] }) => data)).toContainEqual({
    $: { 'android:scheme': 'booklovers' },
  });
});

test('the icon and splash images exist', () => {
  const [, splash] = config.plugins.find(
    ([name]) => name === 'expo-splash-screen',
  );
  const paths = [
    config.icon,
    config.android.adaptiveIcon.foregroundImage,
    splash.image,
  ];

  expect(
    paths.filter((path) => !existsSync(new URL(path, APP_DIRECTORY))),
  ).toEqual([]);
});
