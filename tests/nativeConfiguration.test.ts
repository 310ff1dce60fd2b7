import { execFileSync } from 'node:child_process';
import { cpSync, existsSync, mkdtempSync, readFileSync, rmSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join, resolve } from 'node:path';

import plist from '@expo/plist';
import { AndroidConfig } from 'expo/config-plugins';

import { LOCALES } from '@/core/locale';
import { common } from '@/i18n/catalogues/common';
import { colors } from '@/theme/colors';

const REPOSITORY_ROOT = resolve(__dirname, '..');
const PREBUILD_INPUTS = ['app.json', 'package.json', 'plugins', 'modules', 'assets/images'];
const MAIN_MANIFEST = 'android/app/src/main/AndroidManifest.xml';
const RELEASE_MANIFEST = 'android/app/src/release/AndroidManifest.xml';
const RESOURCE_DIRECTORY = 'android/app/src/main/res';

let projectRoot: string;

function runExpoScript(scriptName: string, ...scriptArguments: string[]) {
  return execFileSync(process.execPath, [join('node_modules/expo/bin', scriptName), ...scriptArguments], {
    cwd: projectRoot,
    env: { ...process.env, CI: '1', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
    encoding: 'utf8',
    stdio: 'pipe',
  });
}

function runAutolinking(command: string, platform: string) {
  return JSON.parse(runExpoScript('autolinking', command, '--platform', platform, '--json'));
}

function readProjectFile(path: string) {
  return readFileSync(join(projectRoot, path), 'utf8');
}

async function readManifest(path: string) {
  return (await AndroidConfig.Manifest.readAndroidManifestAsync(resolve(projectRoot, path))).manifest;
}

async function readApplication() {
  return (await readManifest(MAIN_MANIFEST)).application[0];
}

/** Returns the manifests of the linked npm packages. Those of Maven artifacts exist only in a Gradle build. */
function findLibraryManifests() {
  const expoProjects = runAutolinking('resolve', 'android').modules.flatMap(({ projects }) => projects);
  const { dependencies } = runAutolinking('react-native-config', 'android');
  const otherProjects = Object.values(dependencies).map(({ platforms }) => platforms.android);
  return [...expoProjects, ...otherProjects]
    .map(({ sourceDir }) => join(sourceDir, 'src/main/AndroidManifest.xml'))
    .filter((path) => existsSync(path));
}

/** Applies the manifest merger's rules to `uses-permission`. `manifestPaths` is in ascending priority. */
async function mergePermissions(manifestPaths: string[]) {
  const permissions = new Set<string>();
  for (const path of manifestPaths) {
    for (const { $: attributes } of (await readManifest(path))['uses-permission'] ?? []) {
      if (attributes['tools:node'] === 'remove') permissions.delete(attributes['android:name']);
      else permissions.add(attributes['android:name']);
    }
  }
  return [...permissions].sort();
}

beforeAll(() => {
  projectRoot = mkdtempSync(join(tmpdir(), 'manam-prebuild-'));
  for (const path of PREBUILD_INPUTS) cpSync(join(REPOSITORY_ROOT, path), join(projectRoot, path), { recursive: true });
  symlinkSync(join(REPOSITORY_ROOT, 'node_modules'), join(projectRoot, 'node_modules'), 'junction');
  runExpoScript('cli', 'prebuild', '--no-install');
});

afterAll(() => rmSync(projectRoot, { recursive: true, force: true }));

describe('Android', () => {
  test('cloud backup is off', async () => {
    expect((await readApplication()).$['android:allowBackup']).toBe('false');
  });

  test('the release build has only the permissions of the reminder and of haptics', async () => {
    expect(await mergePermissions([...findLibraryManifests(), MAIN_MANIFEST, RELEASE_MANIFEST])).toEqual([
      'android.permission.POST_NOTIFICATIONS',
      'android.permission.RECEIVE_BOOT_COMPLETED',
      'android.permission.SCHEDULE_EXACT_ALARM',
      'android.permission.VIBRATE',
    ]);
  });

  test('the debug build keeps INTERNET, for Metro', async () => {
    const permissions = await mergePermissions([MAIN_MANIFEST, 'android/app/src/debug/AndroidManifest.xml']);
    expect(permissions).toContain('android.permission.INTERNET');
  });

  test.each([
    'com.google.android.c2dm.permission.RECEIVE',
    'com.google.android.finsky.permission.BIND_GET_INSTALL_REFERRER_SERVICE',
    'android.permission.READ_APP_BADGE',
    'android.permission.WAKE_LOCK',
  ])('%s, which a Maven dependency declares, is removed', async (name) => {
    const permissions = (await readManifest(MAIN_MANIFEST))['uses-permission'];
    expect(permissions).toContainEqual({ $: { 'android:name': name, 'tools:node': 'remove' } });
  });

  test('notifications have their own icon', async () => {
    expect((await readApplication())['meta-data']).toContainEqual({
      $: {
        'android:name': 'expo.modules.notifications.default_notification_icon',
        'android:resource': '@drawable/notification_icon',
      },
    });
  });

  test('native dialogs are dark with a gold accent', () => {
    expect(readProjectFile(`${RESOURCE_DIRECTORY}/values/strings.xml`)).toMatch(/user_interface_style"[^>]*>dark</);
    expect(readProjectFile(`${RESOURCE_DIRECTORY}/values/styles.xml`)).toContain('"colorAccent">@color/colorPrimary<');
    expect(readProjectFile(`${RESOURCE_DIRECTORY}/values/colors.xml`)).toContain(`"colorPrimary">${colors.gold}<`);
  });

  test('right-to-left layout is supported, and expo-localization does not override it', async () => {
    expect((await readApplication()).$['android:supportsRtl']).toBe('true');
    expect(readProjectFile(`${RESOURCE_DIRECTORY}/values/strings.xml`)).not.toContain('ExpoLocalization_');
  });

  test.each(LOCALES)('the locale %s is declared with its app name', (locale) => {
    expect(readProjectFile(`${RESOURCE_DIRECTORY}/xml/locales_config.xml`)).toContain(`android:name="${locale}"`);
    expect(readProjectFile(`${RESOURCE_DIRECTORY}/values-b+${locale}/strings.xml`)).toContain(common[locale].appName);
  });
});

describe('iOS', () => {
  function readInfoPlist() {
    return plist.parse(readProjectFile('ios/Manam/Info.plist'));
  }

  test('the backup exclusion is linked as an app delegate subscriber', () => {
    expect(runAutolinking('resolve', 'apple').modules).toContainEqual(
      expect.objectContaining({ appDelegateSubscribers: ['BackupExclusionSubscriber'], debugOnly: false }),
    );
  });

  test('the directory that is excluded from backups is the default one of expo-sqlite', () => {
    const subscriberSource = readProjectFile('modules/backup-exclusion/ios/BackupExclusionSubscriber.swift');
    expect(subscriberSource).toMatch(
      /documentsDirectory\.appendingPathComponent\("SQLite".*isExcludedFromBackup = true/s,
    );
    expect(readProjectFile('node_modules/expo-sqlite/ios/SQLiteModule.swift')).toContain(
      'documentDirectory?.appendingPathComponent("SQLite")',
    );
  });

  test('there is no entitlement, such as aps-environment', () => {
    expect(plist.parse(readProjectFile('ios/Manam/Manam.entitlements'))).toEqual({});
  });

  test.each([
    ['background mode', /^UIBackgroundModes$/],
    ['file sharing', /^UIFileSharingEnabled$/],
    ['expo-localization override of forceRTL', /^ExpoLocalization_/],
  ])('Info.plist declares no %s', (_description, keyPattern) => {
    expect(Object.keys(readInfoPlist())).not.toContainEqual(expect.stringMatching(keyPattern));
  });

  test('the only permission prompt is the one that "Save Image" in the share sheet needs', () => {
    const promptKeys = Object.keys(readInfoPlist()).filter((key) => key.endsWith('UsageDescription'));
    expect(promptKeys).toEqual(['NSPhotoLibraryAddUsageDescription']);
  });

  test('native controls are dark', () => {
    expect(readInfoPlist().UIUserInterfaceStyle).toBe('Dark');
  });

  test.each(LOCALES)('the locale %s is declared with its app name', (locale) => {
    expect(readInfoPlist().CFBundleLocalizations).toContain(locale);
    expect(readProjectFile(`ios/Manam/Supporting/${locale}.lproj/InfoPlist.strings`)).toContain(common[locale].appName);
  });
});
