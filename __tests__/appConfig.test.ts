import { execFileSync } from 'node:child_process';
import { existsSync, readFileSync } from 'node:fs';

import { WIDGET_NAME } from '@/lib/device/widget';

interface ManifestElement {
  $: Record<string, string>;
}

const config = JSON.parse(
  execFileSync('npx', ['expo', 'config', '--type', 'introspect', '--json'], { encoding: 'utf8' }),
);
const { android, ios } = config._internal.modResults;
const { manifest } = android.manifest;

/** Gradle merges these into the app's manifest, which introspection does not. */
function listLibraryPermissions() {
  const { packages } = JSON.parse(readFileSync('package-lock.json', 'utf8'));
  return Object.keys(packages)
    .map((packagePath) => `./${packagePath}/android/src/main/AndroidManifest.xml`)
    .filter((path) => existsSync(path))
    .flatMap((path) => [
      ...readFileSync(path, 'utf8').matchAll(/<uses-permission\s[^>]*android:name="(.+?)"/g),
    ])
    .map(([, name]) => name);
}

function listEffectivePermissions() {
  const names = new Set(listLibraryPermissions());
  for (const { $: attributes } of manifest['uses-permission'] as ManifestElement[]) {
    if (attributes['tools:node'] === 'remove') names.delete(attributes['android:name']);
    else names.add(attributes['android:name']);
  }
  return [...names].map((name) => name.replace('android.permission.', '')).sort();
}

describe('the Android manifest', () => {
  it('requests only the permissions that docs/phone.md explains', () => {
    expect(listEffectivePermissions()).toEqual([
      'ACCESS_NETWORK_STATE',
      'DETECT_SCREEN_CAPTURE',
      'INTERNET',
      'POST_NOTIFICATIONS',
      'RECEIVE_BOOT_COMPLETED',
      'SCHEDULE_EXACT_ALARM',
      'USE_BIOMETRIC',
      'USE_FINGERPRINT',
      'VIBRATE',
    ]);
  });

  it('turns backup off', () => {
    expect(manifest.application[0].$['android:allowBackup']).toBe('false');
  });

  it('declares the receiver of the widget', () => {
    expect(manifest.application[0].receiver).toMatchObject([
      { $: { 'android:name': `.widget.${WIDGET_NAME}`, 'android:exported': 'false' } },
    ]);
  });
});

describe('the Face ID permission text', () => {
  it('defaults to English', () => {
    expect(ios.infoPlist.NSFaceIDUsageDescription).toBe('Folga uses Face ID to unlock the app.');
  });

  it('is translated into Portuguese', () => {
    expect(config.locales['pt-BR'].ios.NSFaceIDUsageDescription).toBe(
      'O Folga usa o Face ID para desbloquear o app.',
    );
  });
});

describe('app.json', () => {
  const assetPaths = readFileSync('app.json', 'utf8').match(/\.\/assets\/[^"]+/g) ?? [];

  it.each(assetPaths)('names the existing file %s', (path) => {
    expect(existsSync(path)).toBe(true);
  });
});
