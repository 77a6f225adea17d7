import {execFileSync} from 'node:child_process';
import {existsSync} from 'node:fs';
import path from 'node:path';

import difference from 'lodash/difference';

import {
  listAttributeValues,
  listRequestedPermissions,
  readManifest,
} from './support/androidManifest';
import {
  findCaptures,
  listFiles,
  PROJECT_ROOT,
  readPlist,
  readText,
  resolvePath,
} from './support/projectFiles';
import {getBuildSettings} from './support/xcodeProject';

// Matches `:ios => "15.1"`, `ios.deployment_target = '9.0'` and their variants.
const PODSPEC_IOS_VERSION = /ios[\w.]* *(?:=>|[=:,]) *["'](\d+(?:\.\d+)?)["']/g;
const GRADLE_MIN_SDK = /min_?sdk\D{0,40}(\d\d)\b/gi;

function runAutolinking(command, platform) {
  const output = execFileSync(
    process.execPath,
    [
      require.resolve('expo/bin/autolinking'),
      command,
      '--json',
      `--platform=${platform}`,
    ],
    {cwd: PROJECT_ROOT},
  );
  return JSON.parse(output);
}

/** Returns the directories of the linked podspecs or Gradle projects. */
function listLinkedDirectories(platform) {
  const {dependencies} = runAutolinking('react-native-config', platform);
  const {modules} = runAutolinking('resolve', platform);
  const configs = Object.values(dependencies).map(
    ({platforms}) => platforms[platform],
  );
  if (platform === 'ios') {
    return [
      ...configs.map(({podspecPath}) => path.dirname(podspecPath)),
      ...modules.flatMap(({pods}) => pods).map(({podspecDir}) => podspecDir),
    ];
  }
  return [...configs, ...modules.flatMap(({projects}) => projects)].map(
    ({sourceDir}) => sourceDir,
  );
}

/** Returns the root directories of the libraries and the local modules. */
function listPackageRoots() {
  const {dependencies} = JSON.parse(readText('package.json'));
  const hasLocalModules = existsSync(resolvePath('modules'));
  return [
    ...Object.keys(dependencies)
      .filter(name => name !== 'react-native')
      .map(name => resolvePath('node_modules', name)),
    ...(hasLocalModules ? listFiles('modules', /^[\w-]+$/) : []),
  ];
}

const packageRoots = listPackageRoots();
const podDirectories = listLinkedDirectories('ios');
const gradleDirectories = listLinkedDirectories('android');

describe('iOS libraries', () => {
  const deploymentTarget =
    getBuildSettings('Release').IPHONEOS_DEPLOYMENT_TARGET;

  it('are all autolinked', () => {
    const expected = packageRoots
      .flatMap(root => [root, path.join(root, 'ios')])
      .filter(existsSync)
      .filter(directory => listFiles(directory, /\.podspec$/).length > 0);
    expect(expected).not.toEqual([]);
    expect(difference(expected, podDirectories)).toEqual([]);
  });

  it('are installed for the deployment target of the app', () => {
    expect(readText('ios/Podfile')).toContain(
      `platform :ios, '${deploymentTarget}'`,
    );
  });

  it('have the deployment target as their highest minimum version', () => {
    const minimumVersions = podDirectories
      .flatMap(directory => listFiles(directory, /\.podspec$/))
      .flatMap(file => findCaptures(readText(file), PODSPEC_IOS_VERSION));
    expect(Math.max(...minimumVersions.map(Number))).toBe(
      Number(deploymentTarget),
    );
  });

  it('use the required-reason APIs that the privacy manifest declares', () => {
    const listApiTypes = file =>
      (readPlist(file).NSPrivacyAccessedAPITypes ?? []).map(
        entry => entry.NSPrivacyAccessedAPIType,
      );
    const libraryApiTypes = podDirectories
      .flatMap(directory =>
        listFiles(directory, /\.xcprivacy$/, {recursive: true}),
      )
      .flatMap(listApiTypes);
    expect(new Set(libraryApiTypes)).toEqual(
      new Set(listApiTypes('ios/Eightbook/PrivacyInfo.xcprivacy')),
    );
  });

  // React Native logs an error at launch for a provider without this method.
  it('implement getTurboModule if they declare a module provider', () => {
    const declaresProvider = root =>
      JSON.parse(readText(path.join(root, 'package.json'))).codegenConfig?.ios
        ?.modulesProvider;
    const implementsProvider = root =>
      listFiles(root, /\.mm$/, {recursive: true}).some(file =>
        readText(file).includes('getTurboModule:'),
      );
    const invalidPackages = packageRoots
      .filter(root => existsSync(path.join(root, 'package.json')))
      .filter(root => declaresProvider(root) && !implementsProvider(root));
    expect(invalidPackages).toEqual([]);
  });
});

describe('Android libraries', () => {
  it('are all autolinked', () => {
    const expected = packageRoots
      .map(root => path.join(root, 'android'))
      .filter(existsSync)
      .filter(directory => listFiles(directory, /^build\.gradle/).length > 0);
    expect(expected).not.toEqual([]);
    expect(difference(expected, gradleDirectories)).toEqual([]);
  });

  it('have the minSdkVersion of the app as their highest minimum', () => {
    const [appMinimum] = findCaptures(
      readText('android/gradle.properties'),
      GRADLE_MIN_SDK,
    );
    const libraryMinimums = gradleDirectories
      .flatMap(directory =>
        listFiles(directory, /^(build\.gradle|gradle\.properties)/),
      )
      .flatMap(file => findCaptures(readText(file), GRADLE_MIN_SDK));
    expect(Math.max(...libraryMinimums.map(Number))).toBe(Number(appMinimum));
  });

  it('merge in only permissions that the app requests or removes', async () => {
    const libraryManifests = await Promise.all(
      gradleDirectories
        .map(directory => path.join(directory, 'src/main'))
        .flatMap(directory => listFiles(directory, /^AndroidManifest.*\.xml$/))
        .map(file => readManifest(file)),
    );
    const merged = libraryManifests.flatMap(listRequestedPermissions);
    const declared = listAttributeValues(
      (await readManifest())['uses-permission'],
    );
    expect(merged).not.toEqual([]);
    expect(difference(merged, declared)).toEqual([]);
  });
});
