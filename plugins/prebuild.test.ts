// Reads the native project files that `expo prebuild` writes in a temporary copy.
import { execFileSync } from 'node:child_process';
import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';

const copy = fs.mkdtempSync(path.join(os.tmpdir(), 'prebuild-'));
const file = (name) => fs.readFileSync(path.join(copy, name), 'utf8');
const ios = (name) => file(`ios/SkincareRoutineJournal/${name}`);

function permissions(variant, removed) {
  const tags = file(`android/app/src/${variant}/AndroidManifest.xml`).match(
    /<uses-permission [^>]+>/g,
  );
  return tags
    .filter((tag) => tag.includes('tools:node="remove"') === removed)
    .map((tag) => tag.match(/permission\.(\w+)"/)[1])
    .sort();
}

beforeAll(() => {
  for (const name of [
    'package.json',
    'app.config.ts',
    'assets',
    'plugins',
    'scripts',
    'src/theme',
  ]) {
    fs.cpSync(name, path.join(copy, name), { recursive: true });
  }
  fs.symlinkSync(path.resolve('node_modules'), path.join(copy, 'node_modules'));
  const manifest = { ...JSON.parse(file('package.json')), version: '2.10.3' };
  fs.writeFileSync(path.join(copy, 'package.json'), JSON.stringify(manifest));
  const template = ['--template', path.resolve('node_modules/expo/template.tgz')];
  execFileSync('node', ['scripts/expo.js', 'prebuild', '--no-install', ...template], {
    cwd: copy,
    env: { ...process.env, CI: '1' },
    stdio: 'pipe',
  });
});

afterAll(() => fs.rmSync(copy, { recursive: true }));

test('Android declares and blocks exactly these permissions', () => {
  expect(permissions('main', false)).toEqual([
    'CAMERA',
    'INTERNET',
    'POST_NOTIFICATIONS',
    'RECEIVE_BOOT_COMPLETED',
    'SCHEDULE_EXACT_ALARM',
    'USE_BIOMETRIC',
    'USE_FINGERPRINT',
    'VIBRATE',
  ]);
  expect(permissions('main', true)).toEqual([
    'READ_EXTERNAL_STORAGE',
    'READ_MEDIA_IMAGES',
    'RECEIVE',
    'RECORD_AUDIO',
    'SYSTEM_ALERT_WINDOW',
    'WRITE_EXTERNAL_STORAGE',
  ]);
});

test('an Android release has no INTERNET', () => {
  expect([permissions('release', true), permissions('release', false)]).toEqual([['INTERNET'], []]);
});

test('Android backs up nothing to the cloud, and leaves a phone-to-phone transfer open', () => {
  const manifest = file('android/app/src/main/AndroidManifest.xml');
  expect(manifest).toContain('android:allowBackup="false"');
  expect(manifest).toContain('android:dataExtractionRules="@xml/data_extraction_rules"');
  const rules = file('android/app/src/main/res/xml/data_extraction_rules.xml');
  for (const domain of ['root', 'file', 'database', 'sharedpref', 'external']) {
    expect(rules.split('cloud-backup')[1]).toContain(`<exclude domain="${domain}" path="." />`);
  }
  expect(rules).not.toContain('device-transfer');
});

test("an Android release takes the owner's key or stops, and a debug build keeps its own", () => {
  const gradle = file('android/app/build.gradle');
  const [keys, builds] = gradle.split('signingConfigs {')[1].split('buildTypes {');
  expect(keys).toMatch(/release \{[^}]*storeFile file\(JOURNAL_STORE_FILE\)/);
  expect(keys).toMatch(/debug \{\s*storeFile file\('debug.keystore'\)/);
  const signed = [...builds.matchAll(/(\w+) \{[^{}]*signingConfig signingConfigs\.(\w+)/g)];
  expect(signed.map(([, build, key]) => [build, key])).toEqual([
    ['debug', 'debug'],
    ['release', 'release'],
  ]);
  expect(builds).toMatch(/preReleaseBuild.*\s*throw new GradleException\('A release build needs/);
  for (const name of gradle.match(/JOURNAL_\w+/g)) {
    expect(fs.readFileSync('docs/release.md', 'utf8')).toContain(`${name}=`);
  }
});

test('the build numbers follow the version', () => {
  expect(file('android/app/build.gradle')).toMatch(/versionCode 2010003\s+versionName "2.10.3"/);
  expect(ios('Info.plist')).toMatch(/CFBundleVersion<\/key>\s*<string>2010003</);
});

test("Android leaves the navigation bar's style to the app", () => {
  expect(file('android/app/src/main/res/values/styles.xml')).toMatch(
    /"android:enforceNavigationBarContrast"[^>]*>false</,
  );
});

test('no scanner, push service or update service is built in', () => {
  expect(file('android/gradle.properties')).toContain('expo.camera.barcode-scanner-enabled=false');
  expect(file('ios/Podfile.properties.json')).toContain(
    '"expo.camera.barcode-scanner-enabled": "false"',
  );
  const { expo, dependencies } = JSON.parse(file('package.json'));
  expect(expo.autolinking.android.buildFromSource).toContain('expo-camera');
  expect(dependencies).not.toHaveProperty('expo-updates');
  expect(file('android/app/build.gradle')).not.toContain('google-services');
});

test('iOS excludes Documents from backups at each launch, before the app starts', () => {
  expect(ios('AppDelegate.swift')).toMatch(
    /didFinishLaunchingWithOptions[^]*\.documentDirectory[^]*isExcludedFromBackup = true[^]*reactNativeFactory = factory/,
  );
});

test('iOS has a scene manifest', () => {
  expect(ios('Info.plist')).toMatch(/UIApplicationSceneManifest[^]*EXExpoAppSceneDelegate/);
});

test('iOS has no microphone or push entitlement', () => {
  expect(
    ios('Info.plist')
      .match(/NS\w+UsageDescription/g)
      .sort(),
  ).toEqual([
    'NSCameraUsageDescription',
    'NSFaceIDUsageDescription',
    'NSPhotoLibraryUsageDescription',
  ]);
  expect(ios('Info.plist')).not.toContain('remote-notification');
  expect(ios('SkincareRoutineJournal.entitlements')).not.toContain('aps-environment');
});
