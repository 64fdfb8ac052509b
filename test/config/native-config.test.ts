import { createRequire } from 'node:module';
import { expect, test } from 'vitest';
import { runPrebuild } from './prebuild';

const require = createRequire(import.meta.url);
const { XML } = require('expo/config-plugins');
const plist = require('@expo/plist').default;

const readOutput = await runPrebuild({
  EXPO_PUBLIC_SERVER_URL: 'https://books.example',
  BUILD_NUMBER: '41',
});
const readIosOutput = (name) => readOutput(`ios/BookLoversSocial/${name}`);
const infoPlist = plist.parse(readIosOutput('Info.plist'));
const gradleScript = readOutput('android/app/build.gradle');
const { manifest } = await XML.parseXMLAsync(
  readOutput('android/app/src/main/AndroidManifest.xml'),
);
const [application] = manifest.application;
const intentFilters = application.activity[0]['intent-filter'];

test('Android requests only the camera and the network', () => {
  const permissions = manifest['uses-permission']
    .filter(({ $ }) => $['tools:node'] !== 'remove')
    .map(({ $ }) => $['android:name']);

  expect(permissions.sort()).toEqual([
    'android.permission.CAMERA',
    'android.permission.INTERNET',
  ]);
});

test('iOS describes a use for the camera and for saving a card, and no other', () => {
  const usageKeys = Object.keys(infoPlist).filter((key) =>
    key.endsWith('UsageDescription'),
  );

  expect(usageKeys.sort()).toEqual([
    'NSCameraUsageDescription',
    'NSPhotoLibraryAddUsageDescription',
  ]);
});

test("ML Kit's log uploader is removed from the Android manifest", () => {
  expect(application.service).toEqual([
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
  expect(infoPlist.CFBundleURLTypes[0].CFBundleURLSchemes).toContain(
    'booklovers',
  );
  expect(intentFilters.flatMap(({ data = [] }) => data)).toContainEqual({
    $: { 'android:scheme': 'booklovers' },
  });
});

test("iOS claims the server's HTTPS links", () => {
  const entitlements = plist.parse(
    readIosOutput('BookLoversSocial.entitlements'),
  );

  expect(entitlements['com.apple.developer.associated-domains']).toEqual([
    'applinks:books.example',
  ]);
});

test('Android claims HTTPS links to an invite, a book and a group', () => {
  const { data } = intentFilters.find(({ $ }) => $?.['android:autoVerify']);

  expect(
    data.map(
      ({ $ }) =>
        `${$['android:scheme']}://${$['android:host']}${$['android:pathPrefix']}`,
    ),
  ).toEqual([
    'https://books.example/invite/',
    'https://books.example/books/',
    'https://books.example/groups/',
  ]);
});

test('iOS adopts the scene life cycle', () => {
  const { UISceneConfigurations } = infoPlist.UIApplicationSceneManifest;

  expect(
    UISceneConfigurations.UIWindowSceneSessionRoleApplication,
  ).toMatchObject([{ UISceneDelegateClassName: 'EXExpoAppSceneDelegate' }]);
});

test('neither platform backs up the store', () => {
  expect(readIosOutput('AppDelegate.swift')).toContain(
    'isExcludedFromBackup = true',
  );
  expect(application.$['android:allowBackup']).toBe('false');
});

test('the privacy manifest declares the address and no tracking', () => {
  const privacyManifest = plist.parse(readIosOutput('PrivacyInfo.xcprivacy'));

  expect(privacyManifest.NSPrivacyTracking).toBe(false);
  expect(privacyManifest.NSPrivacyCollectedDataTypes).toContainEqual(
    expect.objectContaining({
      NSPrivacyCollectedDataType: 'NSPrivacyCollectedDataTypeEmailAddress',
      NSPrivacyCollectedDataTypeTracking: false,
    }),
  );
});

test('BUILD_NUMBER numbers both builds', () => {
  expect(infoPlist.CFBundleVersion).toBe('41');
  expect(gradleScript).toContain('versionCode 41');
});

test('an Android release is not signed with the debug key', () => {
  const releaseBlock = gradleScript.match(/release \{[^}]*\}/)[0];

  expect(releaseBlock).not.toContain('signingConfig');
});
