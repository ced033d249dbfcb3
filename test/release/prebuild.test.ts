import { AndroidConfig } from 'expo/config-plugins';
import { existsSync, readdirSync, readFileSync, rmSync } from 'node:fs';
import path from 'node:path';

import packageJson from '@/package.json';

import { PROJECT_DIRECTORY, runPrebuild } from './prebuild';

const MANIFEST_PATH = 'android/app/src/main/AndroidManifest.xml';
const LIBRARY_MANIFEST_PATH = 'android/src/main/AndroidManifest.xml';

let outputDirectory: string;

function readOutput(relativePath: string) {
  return readFileSync(path.join(outputDirectory, relativePath), 'utf8');
}

function readInfoPlistString(key: string) {
  const pattern = new RegExp(`<key>${key}</key>\\s*<string>(.*)</string>`);
  return pattern.exec(readOutput('ios/Sowbook/Info.plist'))?.[1];
}

async function readPermissions(manifestPath: string) {
  const { manifest } =
    await AndroidConfig.Manifest.readAndroidManifestAsync(manifestPath);
  return (manifest['uses-permission'] ?? []).map(permission => permission.$);
}

function listLibraryManifestPaths() {
  const modulesDirectory = path.join(PROJECT_DIRECTORY, 'node_modules');
  const packageNames = new Set([
    ...Object.keys(packageJson.dependencies),
    // Expo also links the modules that its dependencies depend on.
    ...readdirSync(modulesDirectory).filter(name => name.startsWith('expo-')),
  ]);
  return [...packageNames]
    .map(name => path.join(modulesDirectory, name, LIBRARY_MANIFEST_PATH))
    .filter(manifestPath => existsSync(manifestPath));
}

/** The app's and its npm libraries' permissions, less those that the app removes. */
async function listMergedPermissions() {
  const manifestPaths = [
    path.join(outputDirectory, MANIFEST_PATH),
    ...listLibraryManifestPaths(),
  ];
  const permissions = (
    await Promise.all(manifestPaths.map(readPermissions))
  ).flat();
  const names = new Set(permissions.map(item => item['android:name']));
  for (const permission of permissions) {
    if (permission['tools:node'] === 'remove') {
      names.delete(permission['android:name']);
    }
  }
  return [...names].sort();
}

describe('release build', () => {
  beforeAll(() => {
    outputDirectory = runPrebuild('all');
  });
  afterAll(() => rmSync(outputDirectory, { recursive: true }));

  it('keeps only the camera and reminder permissions on Android', async () => {
    expect(await listMergedPermissions()).toEqual([
      'android.permission.CAMERA',
      'android.permission.POST_NOTIFICATIONS',
      'android.permission.RECEIVE_BOOT_COMPLETED',
      'android.permission.WRITE_EXTERNAL_STORAGE',
    ]);
  });

  it.each([
    'android.permission.INTERNET',
    'android.permission.ACCESS_NETWORK_STATE',
    'android.permission.RECORD_AUDIO',
    'android.permission.SYSTEM_ALERT_WINDOW',
    'com.google.android.c2dm.permission.RECEIVE',
  ])('removes %s from Maven libraries too', name => {
    expect(readOutput(MANIFEST_PATH)).toContain(
      `<uses-permission android:name="${name}" tools:node="remove"/>`
    );
  });

  it('limits the storage permission to Android 9 and earlier', () => {
    expect(readOutput(MANIFEST_PATH)).toContain(
      'WRITE_EXTERNAL_STORAGE" android:maxSdkVersion="28"'
    );
  });

  it('disables Android cloud backup', () => {
    expect(readOutput(MANIFEST_PATH)).toContain('android:allowBackup="false"');
  });

  it('has no iOS entitlement, such as push', () => {
    expect(readOutput('ios/Sowbook/Sowbook.entitlements')).toContain('<dict/>');
  });

  it('declares only the camera and photo library usage on iOS', () => {
    expect(
      readOutput('ios/Sowbook/Info.plist').match(/\w+UsageDescription/g)
    ).toEqual(['NSCameraUsageDescription', 'NSPhotoLibraryUsageDescription']);
  });

  it.each(['NSCameraUsageDescription', 'NSPhotoLibraryUsageDescription'])(
    'states the purpose in %s',
    key => {
      expect(readInfoPlistString(key)).toMatch(/^Sowbook .*photo.*observation/);
    }
  );

  it('sets the Android identifier, version and build number', () => {
    const buildScript = readOutput('android/app/build.gradle');

    expect(buildScript).toContain("applicationId 'app.sowbook.mobile'");
    expect(buildScript).toContain(`versionName "${packageJson.version}"`);
    expect(buildScript).toMatch(/versionCode [1-9]\d*/);
  });

  it('sets the iOS identifier, version and build number', () => {
    expect(readOutput('ios/Sowbook.xcodeproj/project.pbxproj')).toContain(
      'PRODUCT_BUNDLE_IDENTIFIER = "app.sowbook.mobile"'
    );
    expect(readInfoPlistString('CFBundleShortVersionString')).toBe(
      packageJson.version
    );
    expect(readInfoPlistString('CFBundleVersion')).toMatch(/^[1-9]\d*$/);
  });

  it('locks both systems to portrait', () => {
    expect(readOutput(MANIFEST_PATH)).toContain('screenOrientation="portrait"');
    expect(readOutput('ios/Sowbook/Info.plist')).not.toContain('Landscape');
  });

  it('follows the system appearance on both systems', () => {
    expect(readInfoPlistString('UIUserInterfaceStyle')).toBe('Automatic');
    expect(readOutput('android/app/src/main/res/values/styles.xml')).toContain(
      'name="AppTheme" parent="Theme.AppCompat.DayNight'
    );
  });

  it.each([
    ['values', '#182D49'],
    ['values-night', '#7DBCEC'],
  ])('sets the Android accent color in %s to %s', (directory, color) => {
    expect(
      readOutput(`android/app/src/main/res/${directory}/colors.xml`)
    ).toContain(`<color name="colorAccent">${color}</color>`);
  });

  it.each([
    'android/app/src/main/res/mipmap-xxxhdpi/ic_launcher_foreground.webp',
    'android/app/src/main/res/mipmap-xxxhdpi/ic_launcher_monochrome.webp',
    'android/app/src/main/res/drawable-xxxhdpi/notification_icon.png',
    'android/app/src/main/res/drawable-xxxhdpi/splashscreen_logo.png',
    'ios/Sowbook/Images.xcassets/AppIcon.appiconset/App-Icon-1024x1024@1x.png',
    'ios/Sowbook/Images.xcassets/SplashScreenLogo.imageset/image@3x.png',
  ])('generates %s', imagePath => {
    expect(existsSync(path.join(outputDirectory, imagePath))).toBe(true);
  });
});

describe('development build', () => {
  beforeAll(() => {
    outputDirectory = runPrebuild('android', 'development');
  });
  afterAll(() => rmSync(outputDirectory, { recursive: true }));

  it('keeps the network permission for Metro', async () => {
    expect(await listMergedPermissions()).toContain(
      'android.permission.INTERNET'
    );
  });

  it('has its own identifier', () => {
    expect(readOutput('android/app/build.gradle')).toContain(
      "applicationId 'app.sowbook.mobile.dev'"
    );
  });
});
