import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';
import plist from '@expo/plist';
import { XML } from 'expo/config-plugins';
import samples from '../../data/samples.json';
import { PROJECT_ROOT, runAutolinking, runExpo } from './expoCommands';

const PREBUILD_INPUTS = [
  'app.json',
  'package.json',
  'assets',
  'data',
  'modules/tala-engine/plugin',
  'modules/tala-engine/scripts',
];

// Prebuild replaces ios/ and android/, so it runs on a copy of the project.
const projectCopy = fs.mkdtempSync(path.join(os.tmpdir(), 'samam-prebuild-'));
const androidAppDirectory = path.join(projectCopy, 'android/app');

function readGeneratedFile(relativePath) {
  return fs.readFileSync(path.join(projectCopy, relativePath), 'utf8');
}

function readInfoPlist() {
  return plist.parse(readGeneratedFile('ios/Samam/Info.plist'));
}

function findAndroidLibraryDirectories() {
  const expoProjects = runAutolinking('resolve', 'android').modules.flatMap(
    ({ projects = [] }) => projects,
  );
  const { dependencies } = runAutolinking('react-native-config', 'android');
  return [
    path.join(PROJECT_ROOT, 'node_modules/react-native/ReactAndroid'),
    ...expoProjects.map(({ sourceDir }) => sourceDir),
    ...Object.values(dependencies).map(({ platforms }) => platforms.android.sourceDir),
  ];
}

/** Returns the manifests that Gradle merges for `buildType`, the app's main manifest first. */
function readManifests(buildType) {
  const manifestPaths = [androidAppDirectory, ...findAndroidLibraryDirectories()]
    .flatMap((directory) => [`${directory}/src/main`, `${directory}/src/${buildType}`])
    .map((sourceSetDirectory) => path.join(sourceSetDirectory, 'AndroidManifest.xml'))
    .filter((manifestPath) => fs.existsSync(manifestPath));
  return Promise.all(
    manifestPaths.map(
      async (manifestPath) => (await XML.readXMLAsync({ path: manifestPath })).manifest,
    ),
  );
}

async function listPermissions(buildType) {
  const manifests = await readManifests(buildType);
  const declarations = manifests.flatMap((manifest) => manifest['uses-permission'] ?? []);
  const getName = ({ $ }) => $['android:name'];
  const removedNames = declarations.filter(({ $ }) => $['tools:node'] === 'remove').map(getName);
  const declaredNames = new Set(declarations.map(getName));
  return [...declaredNames].filter((name) => !removedNames.includes(name)).sort();
}

function listAndroidLibrarySources() {
  return findAndroidLibraryDirectories()
    .map((directory) => path.join(directory, 'src/main'))
    .filter((directory) => fs.existsSync(directory))
    .flatMap((directory) =>
      fs.readdirSync(directory, { recursive: true }).map((file) => path.join(directory, file)),
    )
    .filter((sourcePath) => /\.(java|kt)$/.test(sourcePath));
}

beforeAll(() => {
  for (const input of PREBUILD_INPUTS) {
    fs.cpSync(path.join(PROJECT_ROOT, input), path.join(projectCopy, input), { recursive: true });
  }
  fs.symlinkSync(path.join(PROJECT_ROOT, 'node_modules'), path.join(projectCopy, 'node_modules'));
  runExpo(['prebuild', '--no-install'], projectCopy);
});

afterAll(() => fs.rmSync(projectCopy, { recursive: true }));

test('embeds every sample in the generated C++', () => {
  const source = readGeneratedFile('modules/tala-engine/generated/EmbeddedSamples.cpp');

  expect(samples.filter(({ file }) => !source.includes(`"${file}"`))).toEqual([]);
});

describe('the Android project', () => {
  test('has three permissions in release, counting those of libraries', async () => {
    expect(await listPermissions('release')).toEqual([
      'android.permission.FOREGROUND_SERVICE',
      'android.permission.FOREGROUND_SERVICE_MEDIA_PLAYBACK',
      'android.permission.VIBRATE',
    ]);
  });

  test.each(['permission', 'uses-permission'])(
    'removes the <%s> element of AndroidX Core from a release',
    async (elementName) => {
      const manifestPath = path.join(androidAppDirectory, 'src/release/AndroidManifest.xml');

      const { manifest } = await XML.readXMLAsync({ path: manifestPath });

      expect(manifest[elementName].map(({ $ }) => $)).toContainEqual({
        'android:name': '${applicationId}.DYNAMIC_RECEIVER_NOT_EXPORTED_PERMISSION',
        'tools:node': 'remove',
      });
    },
  );

  test('registers receivers only in files that do not need the permission of AndroidX Core', () => {
    const callerPaths = listAndroidLibrarySources().filter((sourcePath) =>
      /\bregisterReceiver\(/.test(fs.readFileSync(sourcePath, 'utf8')),
    );

    expect(callerPaths.map((callerPath) => path.basename(callerPath)).sort()).toEqual([
      'AudioFocus.kt',
      'DevSupportManagerBase.kt',
    ]);
  });

  test('can reach Metro in a development build', async () => {
    expect(await listPermissions('debug')).toContain('android.permission.INTERNET');
  });

  test('has one service in release: private media playback', async () => {
    const manifests = await readManifests('release');

    const services = manifests.flatMap(({ application }) => application?.[0].service ?? []);

    expect(services.map(({ $ }) => $)).toEqual([
      {
        'android:name': 'app.samam.talaengine.PlaybackService',
        'android:exported': 'false',
        'android:foregroundServiceType': 'mediaPlayback',
      },
    ]);
  });

  test('includes the stored data in the phone’s backup', async () => {
    const [appManifest] = await readManifests('release');

    expect(appManifest.application[0].$['android:allowBackup']).toBe('true');
  });

  test('requires API level 26, which AudioFocusRequest needs', () => {
    expect(readGeneratedFile('android/gradle.properties')).toMatch(/^android.minSdkVersion=26$/m);
  });
});

describe('the iOS project', () => {
  test('has audio as its only background mode', () => {
    expect(readInfoPlist().UIBackgroundModes).toEqual(['audio']);
  });

  test('has no permission prompt but the one that expo-dev-client strips from a release', () => {
    const promptKeys = Object.keys(readInfoPlist()).filter((key) => /UsageDescription$/.test(key));

    expect(promptKeys).toEqual(['NSLocalNetworkUsageDescription']);
    expect(readGeneratedFile('ios/Samam.xcodeproj/project.pbxproj')).toContain(
      'Delete :NSLocalNetworkUsageDescription',
    );
  });

  test('includes the stored data in the phone’s backup', () => {
    expect(readInfoPlist().RCTAsyncStorageExcludeFromBackup).toBe(false);
  });

  test('adopts the scene lifecycle, which the iOS 27 SDK requires', () => {
    expect(readInfoPlist()).toHaveProperty('UIApplicationSceneManifest');
  });

  test('links with -ObjC, which keeps the class that registers the module', () => {
    expect(readGeneratedFile('ios/Samam.xcodeproj/project.pbxproj')).toContain('"-ObjC"');
  });
});
