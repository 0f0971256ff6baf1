import assert from 'node:assert/strict';
import { cp, mkdtemp, readdir, readFile, rm, symlink } from 'node:fs/promises';
import { createRequire } from 'node:module';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { after, before, test } from 'node:test';

import { buildSignInDeepLink } from '@thenabouts/domain';

import { themes } from '@/constants/theme';

import { PROJECT_ROOT } from '../support/backendProcess';
import { runExpoCli } from './expoCli';

const requireModule = createRequire(import.meta.url);
const plist = requireModule('@expo/plist').default;
const { AndroidConfig } = requireModule('expo/config-plugins');

const PROJECT_FILES = ['app.json', 'app.config.ts', 'package.json', 'assets'];
const LINK_SCHEME = new URL(buildSignInDeepLink('')).protocol.replace(':', '');

let directory;
let manifest;
let infoPlist;

const readGeneratedFile = (path) => readFile(join(directory, path), 'utf8');

function listPermissions({ isBlocked }) {
  return manifest.manifest['uses-permission']
    .filter(({ $ }) => ($['tools:node'] === 'remove') === isBlocked)
    .map(({ $ }) => $['android:name'].replace('android.permission.', ''))
    .sort();
}

before(async () => {
  directory = await mkdtemp(join(tmpdir(), 'thenabouts-prebuild-'));
  for (const name of PROJECT_FILES) {
    await cp(join(PROJECT_ROOT, name), join(directory, name), { recursive: true });
  }
  await symlink(join(PROJECT_ROOT, 'node_modules'), join(directory, 'node_modules'));
  await runExpoCli(['prebuild', '--no-install'], directory);

  manifest = await AndroidConfig.Manifest.readAndroidManifestAsync(
    join(directory, 'android/app/src/main/AndroidManifest.xml'),
  );
  infoPlist = plist.parse(await readGeneratedFile('ios/Thenabouts/Info.plist'));
});

after(() => rm(directory, { recursive: true, force: true }));

test('Android declares exactly the permissions that the app uses', () => {
  assert.deepEqual(listPermissions({ isBlocked: false }), [
    'ACCESS_COARSE_LOCATION',
    'ACCESS_FINE_LOCATION',
    'CAMERA',
    'FOREGROUND_SERVICE',
    'FOREGROUND_SERVICE_MEDIA_PLAYBACK',
    'HIGH_SAMPLING_RATE_SENSORS',
    'INTERNET',
    'MODIFY_AUDIO_SETTINGS',
    'RECORD_AUDIO',
    'VIBRATE',
    // expo-image-picker needs it to open the camera on Android 9 and older.
    'WRITE_EXTERNAL_STORAGE',
  ]);
});

test('Android blocks the unused permissions that libraries declare', () => {
  assert.deepEqual(listPermissions({ isBlocked: true }), [
    'ACTIVITY_RECOGNITION',
    'READ_EXTERNAL_STORAGE',
    'SYSTEM_ALERT_WINDOW',
    'USE_BIOMETRIC',
    'USE_FINGERPRINT',
  ]);
});

test('iOS has a text of our own for each permission, and none for background location', () => {
  const keys = Object.keys(infoPlist).filter(
    // A build phase of expo-dev-client removes its local network text from release builds.
    (key) => key.endsWith('UsageDescription') && key !== 'NSLocalNetworkUsageDescription',
  );
  assert.deepEqual(keys.sort(), [
    'NSCameraUsageDescription',
    'NSLocationWhenInUseUsageDescription',
    'NSMicrophoneUsageDescription',
    'NSMotionUsageDescription',
    'NSPhotoLibraryUsageDescription',
  ]);
  for (const key of keys) assert.match(infoPlist[key], /^Thenabouts uses /);
});

test('audio can play in the background', () => {
  assert.deepEqual(infoPlist.UIBackgroundModes, ['audio']);
  const { service } = AndroidConfig.Manifest.getMainApplicationOrThrow(manifest);
  assert.deepEqual(
    service.map(({ $ }) => $['android:foregroundServiceType']),
    ['mediaPlayback'],
  );
});

test('iOS adopts the scene life cycle', () => {
  const { UISceneConfigurations } = infoPlist.UIApplicationSceneManifest;
  const [configuration] = UISceneConfigurations.UIWindowSceneSessionRoleApplication;
  assert.equal(configuration.UISceneDelegateClassName, 'EXExpoAppSceneDelegate');
});

test('both platforms open the scheme of the sign-in link', () => {
  assert.deepEqual(AndroidConfig.Scheme.getSchemesFromManifest(manifest), [LINK_SCHEME]);
  const schemes = infoPlist.CFBundleURLTypes.flatMap((type) => type.CFBundleURLSchemes);
  assert.ok(schemes.includes(LINK_SCHEME), `schemes: ${schemes}`);
});

test('both platforms have the application id and stay in portrait', async () => {
  assert.match(
    await readGeneratedFile('android/app/build.gradle'),
    /applicationId 'org\.thenabouts\.app'/,
  );
  assert.match(
    await readGeneratedFile('ios/Thenabouts.xcodeproj/project.pbxproj'),
    /PRODUCT_BUNDLE_IDENTIFIER = "?org\.thenabouts\.app"?;/,
  );
  const activity = AndroidConfig.Manifest.getMainActivityOrThrow(manifest);
  assert.equal(activity.$['android:screenOrientation'], 'portrait');
  assert.doesNotMatch(infoPlist.UISupportedInterfaceOrientations.join(), /Landscape/);
});

test('neither platform allows cleartext traffic to the internet', () => {
  assert.equal(infoPlist.NSAppTransportSecurity.NSAllowsArbitraryLoads, false);
  const application = AndroidConfig.Manifest.getMainApplicationOrThrow(manifest);
  assert.equal(application.$['android:usesCleartextTraffic'], undefined);
});

test('Android backups follow the rules of expo-secure-store, which leave the session out', () => {
  const { $ } = AndroidConfig.Manifest.getMainApplicationOrThrow(manifest);
  assert.equal($['android:fullBackupContent'], '@xml/secure_store_backup_rules');
  assert.equal($['android:dataExtractionRules'], '@xml/secure_store_data_extraction_rules');
});

test('Android compiles expo-camera without ML Kit, which its prebuilt library includes', async () => {
  assert.match(
    await readGeneratedFile('android/gradle.properties'),
    /^expo\.camera\.barcode-scanner-enabled=false$/m,
  );
  const { expo } = JSON.parse(await readGeneratedFile('package.json'));
  assert.deepEqual(expo.autolinking.android.buildFromSource, ['expo-camera']);
});

test('the privacy manifest declares the collected data and no tracking', async () => {
  const privacy = plist.parse(await readGeneratedFile('ios/Thenabouts/PrivacyInfo.xcprivacy'));
  assert.equal(privacy.NSPrivacyTracking, false);
  assert.deepEqual(
    privacy.NSPrivacyCollectedDataTypes.map(({ NSPrivacyCollectedDataType }) =>
      NSPrivacyCollectedDataType.replace('NSPrivacyCollectedDataType', ''),
    ),
    [
      'EmailAddress',
      'Name',
      'UserID',
      'PreciseLocation',
      'PhotosorVideos',
      'AudioData',
      'OtherUserContent',
    ],
  );
  assert.equal(privacy.NSPrivacyAccessedAPITypes.length, 4);
});

test('the Podfile has the hook that MapLibre needs', async () => {
  assert.match(await readGeneratedFile('ios/Podfile'), /\$MLRN\.post_install\(installer\)/);
});

test('the icons are generated, and the splash screen has the background of each theme', async () => {
  const resourceDirectory = 'android/app/src/main/res';
  const launcher = await readGeneratedFile(
    `${resourceDirectory}/mipmap-anydpi-v26/ic_launcher.xml`,
  );
  assert.match(launcher, /<background.*<foreground.*<monochrome/s);
  const iconSet = await readdir(
    join(directory, 'ios/Thenabouts/Images.xcassets/AppIcon.appiconset'),
  );
  assert.equal(iconSet.filter((name) => name.endsWith('.png')).length, 2);

  for (const [name, { colors }] of Object.entries({
    values: themes.light,
    'values-night': themes.dark,
  })) {
    assert.match(
      await readGeneratedFile(`${resourceDirectory}/${name}/colors.xml`),
      new RegExp(`"splashscreen_background">${colors.background}<`, 'i'),
    );
  }
});
