import { cpSync, existsSync, readFileSync, symlinkSync } from 'node:fs';
import path from 'node:path';

import plist from '@expo/plist';
import { AndroidConfig } from 'expo/config-plugins';
import { globSync } from 'tinyglobby';

import { dependencies } from '../../package.json';
import { run, temporaryFolder } from './support';

const LANGUAGES = ['en', 'es', 'de', 'fr', 'pt-BR', 'ja'];

// In a copy, so that the developer's own ios/ and android/ are left alone.
const project = temporaryFolder();
const read = (file) => readFileSync(path.join(project, file), 'utf8');

beforeAll(() => {
  for (const name of ['app.config.ts', 'assets/icons', 'package.json', 'plugins', 'src']) {
    cpSync(name, path.join(project, name), { recursive: true });
  }
  symlinkSync(path.resolve('node_modules'), path.join(project, 'node_modules'));
  run('npx', ['expo', 'prebuild', '--no-install'], { cwd: project });
});

/** The packages that CocoaPods or Gradle will be told to build. */
function linkedOn(platform) {
  const ask = (command) =>
    JSON.parse(run('npx', ['expo-modules-autolinking', command, '--platform', platform, '--json']));
  return [
    ...ask('resolve').modules.map(({ packageName }) => packageName),
    ...Object.keys(ask('react-native-config').dependencies),
  ];
}

function dependenciesWith(pattern) {
  const found = Object.keys(dependencies).filter(
    (name) =>
      name !== 'react-native' && globSync(pattern, { cwd: `node_modules/${name}` }).length > 0,
  );
  expect(found).toContain('react-native-vision-camera');
  return found;
}

describe('iOS', () => {
  const USAGE_KEYS = [
    'NSCameraUsageDescription',
    'NSMicrophoneUsageDescription',
    'NSPhotoLibraryAddUsageDescription',
    'NSPhotoLibraryUsageDescription',
  ];
  const info = () => plist.parse(read('ios/PetCamera/Info.plist'));
  const xcodeProject = () => read('ios/PetCamera.xcodeproj/project.pbxproj');
  const stringsIn = (language) =>
    Object.fromEntries(
      read(`ios/PetCamera/Supporting/${language}.lproj/InfoPlist.strings`)
        .split('\n')
        .map((line) => /^(\w+) = "([^"]+)";$/.exec(line).slice(1)),
    );

  test('asks only for the camera, the microphone and the album', () => {
    const asked = Object.keys(info()).filter((key) => key.endsWith('UsageDescription'));
    // The development build looks for Metro on the local network. A build phase takes that out.
    expect(asked.sort()).toEqual([...USAGE_KEYS, 'NSLocalNetworkUsageDescription'].sort());
    expect(xcodeProject()).toContain('Strip Local Network Keys for Release');
    expect(info().UIBackgroundModes).toBeUndefined();
    expect(plist.parse(read('ios/PetCamera/PetCamera.entitlements'))).toEqual({});
  });

  test.each(USAGE_KEYS)('words %s in six languages', (key) => {
    const wordings = LANGUAGES.map((language) => stringsIn(language)[key]);
    expect(new Set(wordings.filter(Boolean)).size).toBe(6);
    expect(info()[key]).toBe(stringsIn('en')[key]);
  });

  test('ships the six languages', () => {
    expect(info().CFBundleLocalizations).toEqual(LANGUAGES);
    for (const language of LANGUAGES) {
      expect(xcodeProject()).toContain(`${language}.lproj/InfoPlist.strings`);
    }
  });

  test('takes the clips’ folder out of backups before the app starts', () => {
    expect(read('ios/PetCamera/AppDelegate.swift')).toMatch(
      /didFinishLaunching.*documentsDirectory.*isExcludedFromBackup = true.*startReactNative/s,
    );
    expect(info().UIFileSharingEnabled).toBeFalsy();
  });

  test('needs iOS 17.4', () => {
    expect(JSON.parse(read('ios/Podfile.properties.json'))['ios.deploymentTarget']).toBe('17.4');
    const ofApp = xcodeProject()
      .split('isa = XCBuildConfiguration')
      .filter((settings) => settings.includes('PRODUCT_BUNDLE_IDENTIFIER'))
      .map((settings) => /IPHONEOS_DEPLOYMENT_TARGET = "?([\d.]+)/.exec(settings)[1]);
    expect(ofApp).toEqual(['17.4', '17.4']);
  });

  test('links every native library', () => {
    expect(read('ios/Podfile')).toMatch(/use_expo_modules!.*use_native_modules!/s);
    expect(linkedOn('ios')).toEqual(
      expect.arrayContaining(dependenciesWith(['*.podspec', '{ios,apple}/*.podspec'])),
    );
  });
});

describe('Android', () => {
  const manifestAt = async (folder) =>
    (await AndroidConfig.Manifest.readAndroidManifestAsync(`${folder}/AndroidManifest.xml`))
      .manifest;
  const appFolder = path.join(project, 'android/app/src/main');

  test('asks for no permission that it does not use, nor lets a library', async () => {
    const libraryFolders = linkedOn('android')
      .map((name) => `node_modules/${name}/android/src/main`)
      .filter((folder) => existsSync(`${folder}/AndroidManifest.xml`));
    const entries = (await Promise.all([appFolder, ...libraryFolders].map(manifestAt)))
      .flatMap((manifest) => manifest['uses-permission'] ?? [])
      .map(({ $ }) => ({ name: $['android:name'], removed: $['tools:node'] === 'remove' }));
    const asked = new Set(entries.map(({ name }) => name));
    for (const { name } of entries.filter(({ removed }) => removed)) asked.delete(name);

    expect([...asked].sort()).toEqual([
      // The video player and the image loader read it. It shows no prompt.
      'android.permission.ACCESS_NETWORK_STATE',
      'android.permission.CAMERA',
      'android.permission.INTERNET',
      'android.permission.RECORD_AUDIO',
      'android.permission.VIBRATE',
      'android.permission.WRITE_EXTERNAL_STORAGE',
    ]);
  });

  test('asks to write to storage only on versions where saving to the album needs it', async () => {
    const { $ } = (await manifestAt(appFolder))['uses-permission'].find(({ $ }) =>
      $['android:name'].endsWith('WRITE_EXTERNAL_STORAGE'),
    );
    expect($['android:maxSdkVersion']).toBe('32');
  });

  test('is left out of backups', async () => {
    expect((await manifestAt(appFolder)).application[0].$['android:allowBackup']).toBe('false');
  });

  test('offers the six languages', () => {
    const offered = read('android/app/src/main/res/xml/locales_config.xml').match(
      /(?<=name=")[^"]+/g,
    );
    expect(offered).toEqual(LANGUAGES);
  });

  test('needs Android 9', () => {
    expect(read('android/gradle.properties')).toMatch(/^android\.minSdkVersion=28$/m);
  });

  test('links every native library', () => {
    expect(read('android/settings.gradle')).toMatch(/autolinkLibraries.*useExpoModules/s);
    expect(linkedOn('android')).toEqual(
      expect.arrayContaining(dependenciesWith('android/build.gradle{,.kts}')),
    );
  });
});

test('prebuild has nothing to change in package.json', () => {
  expect(JSON.parse(read('package.json'))).toEqual(
    JSON.parse(readFileSync('package.json', 'utf8')),
  );
});

test('native libraries are installed once each, at versions that suit this Expo', () => {
  expect(run('npx', ['expo', 'install', '--check'])).toContain('up to date');
  expect(run('npx', ['expo-modules-autolinking', 'verify'])).toContain('Everything is fine');
});

test('Skia’s install script has put its native libraries in place', () => {
  const libs = globSync('*/*', {
    cwd: 'node_modules/@shopify/react-native-skia/libs',
    onlyDirectories: true,
    expandDirectories: false,
  });
  expect(libs).toEqual(expect.arrayContaining(['ios/libskia.xcframework/', 'android/arm64-v8a/']));
});
