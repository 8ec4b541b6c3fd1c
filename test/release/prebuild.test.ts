import { execFileSync } from 'node:child_process';
import { cpSync, mkdtempSync, readFileSync, rmSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { afterAll, beforeAll, describe, expect, test } from 'vitest';

import { ROOT_DIRECTORY } from '../../scripts/directories';
import { EXPO_ENVIRONMENT } from '../../scripts/expoEnvironment';

const INFO_PLIST_PATH = 'ios/RampCall/Info.plist';
const MANIFEST_PATH = 'android/app/src/main/AndroidManifest.xml';

// Prebuild rewrites package.json, so it runs on a copy.
const projectDirectory = mkdtempSync(path.join(tmpdir(), 'ramp-call-prebuild-'));

beforeAll(() => {
  for (const name of ['package.json', 'app.config.ts', 'plugins', 'assets/brand']) {
    cpSync(path.join(ROOT_DIRECTORY, name), path.join(projectDirectory, name), { recursive: true });
  }
  symlinkSync(
    path.join(ROOT_DIRECTORY, 'node_modules'),
    path.join(projectDirectory, 'node_modules'),
  );
  execFileSync('npx', ['expo', 'prebuild', '--no-install'], {
    cwd: projectDirectory,
    env: { ...process.env, ...EXPO_ENVIRONMENT },
  });
});

afterAll(() => rmSync(projectDirectory, { recursive: true }));

function readProjectFile(relativePath: string) {
  return readFileSync(path.join(projectDirectory, relativePath), 'utf8');
}

describe('the iOS project', () => {
  test('asks for location only while the app is in use', () => {
    expect(readProjectFile(INFO_PLIST_PATH).match(/NS\w+UsageDescription/g)).toEqual([
      // The development client adds this one, and a build phase removes it from release builds.
      'NSLocalNetworkUsageDescription',
      'NSLocationWhenInUseUsageDescription',
    ]);
  });

  test('keeps AsyncStorage out of backups', () => {
    expect(readProjectFile(INFO_PLIST_PATH)).toMatch(/ExcludeFromBackup<\/key>\s*<true\/>/);
  });

  test('opens rampcall links', () => {
    expect(readProjectFile(INFO_PLIST_PATH)).toContain('<string>rampcall</string>');
  });
});

describe('the Android project', () => {
  test('requests only foreground location, notifications and install-time permissions', () => {
    const permissions = readProjectFile(MANIFEST_PATH)
      .split('\n')
      .filter((line) => line.includes('<uses-permission') && !line.includes('tools:node="remove"'))
      .map((line) => line.match(/android\.permission\.(\w+)/)?.[1]);

    expect(permissions).toEqual([
      'ACCESS_COARSE_LOCATION',
      'ACCESS_FINE_LOCATION',
      'INTERNET',
      'POST_NOTIFICATIONS',
      'VIBRATE',
    ]);
  });

  test('disables cloud backups', () => {
    expect(readProjectFile(MANIFEST_PATH)).toContain('android:allowBackup="false"');
  });

  test('keeps AsyncStorage out of device transfers', () => {
    const resourceName = readProjectFile(MANIFEST_PATH).match(/dataExtractionRules="@(.+?)"/)?.[1];

    expect(readProjectFile(`android/app/src/main/res/${resourceName}.xml`)).toContain(
      '<device-transfer><exclude domain="database" path="." />',
    );
  });

  test('opens rampcall links', () => {
    expect(readProjectFile(MANIFEST_PATH)).toContain('android:scheme="rampcall"');
  });
});
