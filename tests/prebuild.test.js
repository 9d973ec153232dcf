// What app.json really produces. A prebuild needs no SDK: it only writes the native projects' text files.
import { execFileSync } from 'node:child_process';
import { cpSync, existsSync, mkdtempSync, readFileSync, rmSync, symlinkSync } from 'node:fs';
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

test("both stores get the release's version and one build number, and iOS declares no encryption", () => {
  const { version } = JSON.parse(read('package.json'));
  const [gradle, plist] = ['android/app/build.gradle', 'ios/ChallengeTracker/Info.plist'].map(read);
  const [, build] = /versionCode (\d+)/.exec(gradle);
  expect(Number(build)).toBeGreaterThan(1);
  expect(gradle).toContain(`versionName "${version}"`);
  expect(plist).toMatch(new RegExp(`CFBundleShortVersionString</key>\\s*<string>${version}<`));
  expect(plist).toMatch(new RegExp(`CFBundleVersion</key>\\s*<string>${build}<`));
  expect(plist).toMatch(/ITSAppUsesNonExemptEncryption<\/key>\s*<false\/>/);
});

/** The manifests that a build merges into the app's: those of every installed package. */
function libraryManifests() {
  return Object.keys(JSON.parse(readFileSync('package-lock.json', 'utf8')).packages)
    .filter((path) => path.startsWith('node_modules'))
    .map((path) => join(path, 'android/src/main/AndroidManifest.xml'))
    .filter((path) => existsSync(path))
    .map((path) => readFileSync(path, 'utf8'));
}

test('Android asks only for the network and the vibration motor, libraries included', () => {
  const manifests = [read('android/app/src/main/AndroidManifest.xml'), ...libraryManifests()];
  const tags = manifests.join().match(/<uses-permission[^>]+>/g);
  const nameOf = (tag) => /android:name="[\w.]*?(\w+)"/.exec(tag)[1];
  const blocked = tags.filter((tag) => tag.includes('tools:node="remove"')).map(nameOf);
  const asked = new Set(tags.map(nameOf).filter((name) => !blocked.includes(name)));
  expect([...asked].sort()).toEqual(['ACCESS_NETWORK_STATE', 'INTERNET', 'VIBRATE']);
});

test('iOS asks for no permission, and uses scenes', () => {
  const plist = read('ios/ChallengeTracker/Info.plist');
  expect(plist).not.toMatch(/UsageDescription/);
  expect(plist).toContain('UIApplicationSceneManifest');
});
