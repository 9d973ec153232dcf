// What app.json really produces. A prebuild needs no SDK: it only writes the native projects' text files.
import { execFileSync } from 'node:child_process';
import { cpSync, mkdtempSync, readFileSync, rmSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join, resolve } from 'node:path';

const folder = mkdtempSync(join(tmpdir(), 'prebuild-'));
const read = (path) => readFileSync(join(folder, path), 'utf8');

beforeAll(() => {
  for (const path of ['app.json', 'package.json', 'assets'])
    cpSync(path, join(folder, path), { recursive: true });
  symlinkSync(resolve('node_modules'), join(folder, 'node_modules'), 'junction');
  execFileSync(process.execPath, [resolve('node_modules/expo/bin/cli'), 'prebuild', '--no-install'], {
    cwd: folder,
    env: { ...process.env, CI: '1', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
    stdio: 'pipe',
  });
});

afterAll(() => rmSync(folder, { recursive: true }));

test("Android's cloud backup is off", () => {
  expect(read('android/app/src/main/AndroidManifest.xml')).toContain('android:allowBackup="false"');
});

test('Android asks only for the network and the vibration motor', () => {
  const tags = read('android/app/src/main/AndroidManifest.xml').match(/<uses-permission [^>]+>/g);
  const asked = tags
    .filter((tag) => !tag.includes('tools:node="remove"'))
    .map((tag) => /permission\.(\w+)/.exec(tag)[1]);
  expect(asked.sort()).toEqual(['INTERNET', 'VIBRATE']);
});

test('iOS asks for no permission, and uses scenes', () => {
  const plist = read('ios/ChallengeTracker/Info.plist');
  expect(plist).not.toMatch(/UsageDescription/);
  expect(plist).toContain('UIApplicationSceneManifest');
});
