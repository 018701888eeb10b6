import { execFileSync } from 'node:child_process';
import fs from 'node:fs';
import { PNG } from 'pngjs';
import { beforeAll, expect, it } from 'vitest';
import permissions from '@/i18n/en/permissions.json';
import { LANGUAGE_CODES } from '@/i18n/languages';
import { SERVICE_TYPE } from '@/platform/shared/names';
import { dependencies } from '../../package.json';

// The configuration after every plugin has run: what `expo prebuild` would write.
let config: any;
let infoPlist: any;
let manifest: any;

beforeAll(() => {
  const env = { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' };
  const args = ['node_modules/expo/bin/cli', 'config', '--type', 'introspect', '--json'];
  config = JSON.parse(execFileSync(process.execPath, args, { env, encoding: 'utf8' }));
  infoPlist = config._internal.modResults.ios.infoPlist;
  manifest = config._internal.modResults.android.manifest.manifest;
});

/** Gradle adds these to the app's own. */
function libraryPermissions() {
  return Object.keys(dependencies)
    .map((name) => `node_modules/${name}/android/src/main/AndroidManifest.xml`)
    .filter((file) => fs.existsSync(file))
    .flatMap((file) => [
      ...fs.readFileSync(file, 'utf8').matchAll(/<uses-permission[^>]*?android:name="([^"]+)"/g),
    ])
    .map(([, name]) => name!);
}

it('is one app on phones and tablets, in any orientation', () => {
  expect([config.ios.bundleIdentifier, config.android.package]).toEqual([
    'app.creativenotes',
    'app.creativenotes',
  ]);
  expect(config.ios.supportsTablet).toBe(true);
  expect(infoPlist.UISupportedInterfaceOrientations).toHaveLength(4);
});

it('has icons of the size that the stores ask for', () => {
  for (const file of [config.icon, config.android.adaptiveIcon.foregroundImage]) {
    expect(PNG.sync.read(fs.readFileSync(file))).toMatchObject({ width: 1024, height: 1024 });
  }
});

it('asks Android for no more than the features need', () => {
  const declared: Record<string, string>[] = manifest['uses-permission'].map(({ $ }: any) => $);
  const asked = new Set([...libraryPermissions(), ...declared.map((entry) => entry['android:name']!)]);
  for (const entry of declared) if (entry['tools:node'] === 'remove') asked.delete(entry['android:name']!);
  expect([...asked].map((name) => name.replace('android.permission.', '')).sort()).toEqual([
    'ACCESS_NETWORK_STATE',
    'ACCESS_WIFI_STATE',
    'CAMERA',
    'CHANGE_WIFI_MULTICAST_STATE',
    'DETECT_SCREEN_CAPTURE',
    'FOREGROUND_SERVICE',
    'FOREGROUND_SERVICE_MICROPHONE',
    'INTERNET',
    'MODIFY_AUDIO_SETTINGS',
    'READ_EXTERNAL_STORAGE',
    'RECORD_AUDIO',
    'USE_BIOMETRIC',
    'USE_FINGERPRINT',
    'VIBRATE',
    'WAKE_LOCK',
    'WRITE_EXTERNAL_STORAGE',
  ]);
});

it('gives iOS the app’s own reason for each permission, in every language', () => {
  const keys = Object.keys(infoPlist).filter((key) => key.endsWith('UsageDescription'));
  expect(keys.map((key) => infoPlist[key]).sort()).toEqual(Object.values(permissions.usage).sort());
  expect([...infoPlist.CFBundleLocalizations].sort()).toEqual([...LANGUAGE_CODES].sort());
  for (const language of LANGUAGE_CODES.filter((code) => code !== 'en')) {
    expect(Object.keys(config.locales[language].ios).sort()).toEqual(keys.sort());
  }
});

it('may look for its own kind on the local network, and run in the background only for sound', () => {
  expect(infoPlist.NSBonjourServices).toContain(`_${SERVICE_TYPE}._tcp`);
  expect(infoPlist.UIBackgroundModes).toEqual(['audio']);
  expect(manifest.application[0].service.map(({ $ }: any) => $['android:foregroundServiceType'])).toEqual([
    'microphone',
  ]);
});

it('sends nothing to a backup or an update server, and shows no file to other apps', () => {
  expect(manifest.application[0].$['android:allowBackup']).toBe('false');
  expect(config._internal.modResults.ios.expoPlist.EXUpdatesEnabled).toBe(false);
  expect(config._internal.modResults.ios.entitlements).toEqual({});
  expect(infoPlist.UIFileSharingEnabled).toBeUndefined();
});
