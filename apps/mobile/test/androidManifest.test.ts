import { execFileSync } from 'node:child_process';
import path from 'node:path';

import type { AndroidConfig } from 'expo/config-plugins';

let manifest: AndroidConfig.Manifest.AndroidManifest['manifest'];

beforeAll(() => {
  const output = execFileSync('npx', ['expo', 'config', '--type', 'introspect', '--json'], {
    cwd: path.join(__dirname, '..'),
    encoding: 'utf8',
  });
  ({ manifest } = JSON.parse(output)._internal.modResults.android.manifest);
});

it('keeps the activity when a pedal connects', () => {
  const changes = manifest.application![0]!.activity![0]!.$['android:configChanges']!.split('|');

  expect(changes).toEqual(expect.arrayContaining(['keyboard', 'keyboardHidden', 'navigation']));
});

it('declares only the permissions that the app uses', () => {
  const permissions = manifest['uses-permission']!.map(({ $ }) => $).filter(
    (permission) => permission['tools:node'] !== 'remove',
  );

  expect(permissions).toMatchObject([
    { 'android:name': 'android.permission.INTERNET' },
    { 'android:name': 'android.permission.WRITE_EXTERNAL_STORAGE', 'android:maxSdkVersion': '28' },
    { 'android:name': 'android.permission.MODIFY_AUDIO_SETTINGS' },
  ]);
});
