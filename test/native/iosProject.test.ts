import {existsSync} from 'node:fs';

import {
  findCaptures,
  listFiles,
  readPlist,
  readText,
  resolvePath,
} from './support/projectFiles';
import {getBuildSettings, listBuildPhaseFiles} from './support/xcodeProject';

const PRIVACY_MANIFEST_PATH = 'ios/Eightbook/PrivacyInfo.xcprivacy';

const infoPlist = readPlist('ios/Eightbook/Info.plist');

describe('Xcode project', () => {
  it.each(['Debug', 'Release'])('builds %s for iPhone and iPad', name => {
    expect(getBuildSettings(name)).toMatchObject({
      PRODUCT_BUNDLE_IDENTIFIER: 'app.eightbook.studio',
      TARGETED_DEVICE_FAMILY: '1,2',
    });
  });

  it('has the version of package.json', () => {
    const {version} = JSON.parse(readText('package.json'));
    expect(getBuildSettings('Release').MARKETING_VERSION).toBe(version);
  });

  it('compiles every Swift file of the app', () => {
    expect(listBuildPhaseFiles('Sources').sort()).toEqual(
      listFiles('ios/Eightbook', /\.swift$/),
    );
  });

  it.each(listBuildPhaseFiles('Resources'))('finds the resource %s', file => {
    expect(existsSync(file)).toBe(true);
  });

  it('signs a release for distribution from the environment', () => {
    expect(getBuildSettings('Release')).toMatchObject({
      '"CODE_SIGN_IDENTITY[sdk=iphoneos*]"': 'Apple Distribution',
      CODE_SIGN_STYLE: 'Manual',
      DEVELOPMENT_TEAM: '$(EIGHTBOOK_IOS_TEAM_ID)',
      PROVISIONING_PROFILE_SPECIFIER: '$(EIGHTBOOK_IOS_PROVISIONING_PROFILE)',
    });
  });
});

describe('permissions', () => {
  it.each([
    'NSCameraUsageDescription',
    'NSHealthShareUsageDescription',
    // App Store Connect requires this key even for read-only HealthKit access.
    'NSHealthUpdateUsageDescription',
    'NSMicrophoneUsageDescription',
    'NSPhotoLibraryAddUsageDescription',
    'NSPhotoLibraryUsageDescription',
    'NSSpeechRecognitionUsageDescription',
  ])('explains %s in a sentence', key => {
    expect(infoPlist[key]).toMatch(/^Eightbook .+\.$/);
  });

  it('compiles the camera and microphone permission handlers', () => {
    expect(readText('ios/Podfile')).toContain(
      "setup_permissions(['Camera', 'Microphone'])",
    );
  });

  it.each(['Debug', 'Release'])('entitles %s to HealthKit only', name => {
    const entitlementsPath = getBuildSettings(name).CODE_SIGN_ENTITLEMENTS;
    expect(readPlist(`ios/${entitlementsPath}`)).toEqual({
      'com.apple.developer.healthkit': true,
    });
  });

  it('declares no background mode', () => {
    expect(infoPlist.UIBackgroundModes).toBeUndefined();
  });

  it('blocks cleartext requests to the internet', () => {
    expect(infoPlist.NSAppTransportSecurity.NSAllowsArbitraryLoads).toBe(false);
  });
});

describe('privacy manifest', () => {
  it('is copied into the app', () => {
    expect(listBuildPhaseFiles('Resources')).toContain(
      resolvePath(PRIVACY_MANIFEST_PATH),
    );
  });

  it('declares no tracking and no collected data', () => {
    expect(readPlist(PRIVACY_MANIFEST_PATH)).toMatchObject({
      NSPrivacyCollectedDataTypes: [],
      NSPrivacyTracking: false,
      NSPrivacyTrackingDomains: [],
    });
  });
});

describe('document type', () => {
  const typeIdentifier = 'app.eightbook.studio.package';

  it('is exported for the .eightbook extension', () => {
    expect(infoPlist.UTExportedTypeDeclarations).toMatchObject([
      {
        UTTypeIdentifier: typeIdentifier,
        UTTypeConformsTo: expect.arrayContaining(['public.data']),
        UTTypeTagSpecification: {
          'public.filename-extension': ['eightbook'],
          'public.mime-type': ['application/vnd.eightbook+zip'],
        },
      },
    ]);
  });

  it('is owned by the app', () => {
    expect(infoPlist.CFBundleDocumentTypes).toMatchObject([
      {LSHandlerRank: 'Owner', LSItemContentTypes: [typeIdentifier]},
    ]);
  });

  it('opens as a copy, which needs no security scope', () => {
    expect(infoPlist.LSSupportsOpeningDocumentsInPlace).toBe(false);
  });
});

describe('window', () => {
  const scenes = infoPlist.UIApplicationSceneManifest.UISceneConfigurations;

  it('names the scene delegate that the installed Expo exports', () => {
    const [scene] = scenes.UIWindowSceneSessionRoleApplication;
    const source = readText(
      'node_modules/expo/ios/AppDelegates/ExpoAppSceneDelegate.swift',
    );
    expect(findCaptures(source, /@objc\((\w+)\)/g)).toContain(
      scene.UISceneDelegateClassName,
    );
  });

  it('loads no storyboard on an external display, so it is mirrored', () => {
    const [scene] =
      scenes.UIWindowSceneSessionRoleExternalDisplayNonInteractive;
    expect(scene.UISceneStoryboardFile).toBeUndefined();
  });

  it('allows all four orientations', () => {
    expect(new Set(infoPlist.UISupportedInterfaceOrientations).size).toBe(4);
  });

  it('shows light status bar content on every screen', () => {
    expect(infoPlist).toMatchObject({
      UIStatusBarStyle: 'UIStatusBarStyleLightContent',
      UIViewControllerBasedStatusBarAppearance: false,
    });
  });
});
