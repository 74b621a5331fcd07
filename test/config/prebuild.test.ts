import { execFileSync } from 'node:child_process';
import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';

import { version } from '../../package.json';

const PROJECT_ROOT = path.join(__dirname, '../..');
const PREBUILD_INPUTS = ['package.json', 'app.config.js', 'assets', 'modules', 'plugins'];

let outputDirectory;

/** Removes the whitespace between XML tags. */
function readOutput(relativePath) {
  return fs.readFileSync(path.join(outputDirectory, relativePath), 'utf8').replace(/>\s+</g, '><');
}

function hasOutput(relativePath) {
  return fs.existsSync(path.join(outputDirectory, relativePath));
}

/** Splits the permissions of an Android source set by whether the manifest merger removes them. */
function readPermissions(sourceSet) {
  const manifest = readOutput(`android/app/src/${sourceSet}/AndroidManifest.xml`);
  const permissions = { requested: [], removed: [] };
  for (const [tag, name] of manifest.matchAll(/<uses-permission android:name="(.+?)".*?>/g)) {
    permissions[tag.includes('tools:node="remove"') ? 'removed' : 'requested'].push(name);
  }
  return permissions;
}

beforeAll(() => {
  outputDirectory = fs.mkdtempSync(path.join(os.tmpdir(), 'stillstep-prebuild-'));
  for (const name of PREBUILD_INPUTS) {
    fs.cpSync(path.join(PROJECT_ROOT, name), path.join(outputDirectory, name), { recursive: true });
  }
  fs.symlinkSync(
    path.join(PROJECT_ROOT, 'node_modules'),
    path.join(outputDirectory, 'node_modules'),
    'junction',
  );
  execFileSync(process.execPath, [require.resolve('expo/bin/cli'), 'prebuild', '--no-install'], {
    cwd: outputDirectory,
    env: { ...process.env, CI: '1', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
    stdio: 'pipe',
  });
}, 180_000);

afterAll(() => fs.rmSync(outputDirectory, { recursive: true }));

describe('Android project', () => {
  const readManifest = () => readOutput('android/app/src/main/AndroidManifest.xml');

  it('disables backup', () => {
    expect(readManifest()).toContain('android:allowBackup="false"');
  });

  it.each(['cloud-backup', 'device-transfer'])('excludes all storage from %s', (section) => {
    const [, resourceName] = readManifest().match(/android:dataExtractionRules="@xml\/(\w+)"/);
    const rules = readOutput(`android/app/src/main/res/xml/${resourceName}.xml`);
    const [sectionXml] = rules.match(new RegExp(`<${section}>.*</${section}>`));
    const exclusions = [...sectionXml.matchAll(/<exclude domain="(\w+)" path="\." \/>/g)];
    expect(exclusions.map(([, domain]) => domain)).toEqual([
      'root',
      'file',
      'database',
      'sharedpref',
      'external',
    ]);
  });

  it('removes INTERNET from release builds', () => {
    expect(readPermissions('release').removed).toEqual(['android.permission.INTERNET']);
  });

  it('requests only INTERNET, which debug builds need, and VIBRATE', () => {
    expect(readPermissions('main').requested).toEqual([
      'android.permission.INTERNET',
      'android.permission.VIBRATE',
    ]);
  });

  it.each([
    'android.permission.READ_EXTERNAL_STORAGE',
    'android.permission.WRITE_EXTERNAL_STORAGE',
    'android.permission.SYSTEM_ALERT_WINDOW',
    'com.google.android.c2dm.permission.RECEIVE',
  ])('removes %s when a library requests it', (permission) => {
    expect(readPermissions('main').removed).toContain(permission);
  });

  it('allows a 64 MB AsyncStorage database', () => {
    expect(readOutput('android/gradle.properties')).toMatch(/^AsyncStorage_db_size_in_MB=64$/m);
  });

  it('disables the update service', () => {
    expect(readManifest()).toContain('"expo.modules.updates.ENABLED" android:value="false"');
  });

  it('is locked to portrait', () => {
    expect(readManifest()).toContain('android:screenOrientation="portrait"');
  });

  it('has the application id', () => {
    expect(readOutput('android/app/build.gradle')).toContain("applicationId 'app.stillstep'");
  });

  it('takes its version from package.json', () => {
    expect(readOutput('android/app/build.gradle')).toContain(`versionName "${version}"`);
  });

  it.each([
    ['values', '#F2EBFA'],
    ['values-night', '#02011A'],
  ])('has a splash background in %s', (directoryName, color) => {
    expect(readOutput(`android/app/src/main/res/${directoryName}/colors.xml`)).toContain(
      `<color name="splashscreen_background">${color}</color>`,
    );
  });

  it('replaces the white window background', () => {
    expect(readOutput('android/app/src/main/res/values/styles.xml')).toContain(
      '<item name="android:windowBackground">@color/activityBackground</item>',
    );
  });

  it.each([
    'mipmap-xxxhdpi/ic_launcher_foreground.webp',
    'mipmap-xxxhdpi/ic_launcher_monochrome.webp',
    'drawable-xxxhdpi/notification_icon.png',
    'drawable-xxxhdpi/splashscreen_logo.png',
    'drawable-night-xxxhdpi/splashscreen_logo.png',
  ])('has the image %s', (relativePath) => {
    expect(hasOutput(`android/app/src/main/res/${relativePath}`)).toBe(true);
  });
});

describe('iOS project', () => {
  const readInfoPlist = () => readOutput('ios/Stillstep/Info.plist');
  const readPrivacyManifest = () => readOutput('ios/Stillstep/PrivacyInfo.xcprivacy');
  const readXcodeProject = () => readOutput('ios/Stillstep.xcodeproj/project.pbxproj');

  it('has no push entitlement', () => {
    expect(readOutput('ios/Stillstep/Stillstep.entitlements')).not.toContain('aps-environment');
  });

  it('excludes AsyncStorage from backup', () => {
    expect(readInfoPlist()).toContain('<key>RCTAsyncStorageExcludeFromBackup</key><true/>');
  });

  it('declares no tracking', () => {
    expect(readPrivacyManifest()).toContain('<key>NSPrivacyTracking</key><false/>');
  });

  it('declares no collected data', () => {
    expect(readPrivacyManifest()).toContain('<key>NSPrivacyCollectedDataTypes</key><array/>');
  });

  it('describes one protected resource, adding to the photo library', () => {
    expect(readInfoPlist().match(/NS\w+UsageDescription/g)).toEqual([
      'NSPhotoLibraryAddUsageDescription',
    ]);
  });

  it('disables the update service', () => {
    expect(readOutput('ios/Stillstep/Supporting/Expo.plist')).toContain(
      '<key>EXUpdatesEnabled</key><false/>',
    );
  });

  it("follows the system's interface style", () => {
    expect(readInfoPlist()).toContain('<key>UIUserInterfaceStyle</key><string>Automatic</string>');
  });

  it('has the bundle identifier', () => {
    expect(readXcodeProject()).toMatch(/PRODUCT_BUNDLE_IDENTIFIER = "?app\.stillstep"?;/);
  });

  it('supports iPhone and iPad', () => {
    expect(readXcodeProject()).toContain('TARGETED_DEVICE_FAMILY = "1,2";');
  });

  it('takes its version from package.json', () => {
    expect(readInfoPlist()).toContain(
      `<key>CFBundleShortVersionString</key><string>${version}</string>`,
    );
  });

  it('replaces the white root view background', () => {
    expect(readInfoPlist()).toContain(
      `<key>RCTRootViewBackgroundColor</key><integer>${0xff02011a}</integer>`,
    );
  });

  it.each([
    'AppIcon.appiconset/App-Icon-1024x1024@1x.png',
    'SplashScreenLogo.imageset/image@3x.png',
    'SplashScreenLogo.imageset/dark_image@3x.png',
  ])('has the image %s', (relativePath) => {
    expect(hasOutput(`ios/Stillstep/Images.xcassets/${relativePath}`)).toBe(true);
  });
});
