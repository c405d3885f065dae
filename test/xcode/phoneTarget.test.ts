import { spawnSync } from 'node:child_process';
import { existsSync, readdirSync } from 'node:fs';

import appConfig from '../../app.json';
import {
  CONFIGURATION_NAMES,
  getBuildPhaseFilePaths,
  getBuildSettings,
  getObject,
  getTarget,
  listSwiftFiles,
  readIosFile,
  readPlist,
  readPngHeader,
  resolveIosPath,
} from './xcodeProject';

const ASSET_CATALOG = 'StressRecovery/Images.xcassets';

const target = getTarget('StressRecovery');
const infoPlist = readPlist('StressRecovery/Info.plist');
const fontFileNames = readdirSync(resolveIosPath('../assets/fonts'))
  .filter(fileName => fileName.endsWith('.ttf'))
  .sort();

describe.each(CONFIGURATION_NAMES)('phone target, %s configuration', configurationName => {
  const settings = getBuildSettings(target, configurationName);

  it('takes its bundle ID from APP_BUNDLE_ID', () => {
    expect(settings.PRODUCT_BUNDLE_IDENTIFIER).toBe('$(APP_BUNDLE_ID)');
  });

  it('requires iOS 17, which introduced time in daylight', () => {
    expect(Number(settings.IPHONEOS_DEPLOYMENT_TARGET)).toBe(17);
  });

  it('targets only the iPhone device family', () => {
    expect(settings.TARGETED_DEVICE_FAMILY).toBe(1);
  });

  it('has only the HealthKit and background delivery entitlements', () => {
    expect(readPlist(settings.CODE_SIGN_ENTITLEMENTS)).toEqual({
      'com.apple.developer.healthkit': true,
      'com.apple.developer.healthkit.background-delivery': true,
    });
  });

  it('exposes react-native-notifications to Swift', () => {
    expect(readIosFile(settings.SWIFT_OBJC_BRIDGING_HEADER)).toContain('"RNNotifications.h"');
  });
});

describe('phone target sources', () => {
  it('compiles every Swift file of its directory', () => {
    expect(getBuildPhaseFilePaths(target, 'PBXSourcesBuildPhase')).toEqual(
      listSwiftFiles('StressRecovery'),
    );
  });

  it('mounts the component that app.json names', () => {
    expect(readIosFile('StressRecovery/ReactNativeHost.swift')).toContain(
      `withModuleName: "${appConfig.name}"`,
    );
  });
});

describe('phone target build phases', () => {
  it('fails a Release build with the HTTP COACH_URL of .env.example', () => {
    const { shellPath, shellScript } = target.buildPhases
      .map(getObject)
      .find(phase => phase.name === 'Check COACH_URL');
    const env = {
      PATH: process.env.PATH,
      SRCROOT: resolveIosPath('.'),
      CONFIGURATION: 'Release',
      ENVFILE: '.env.example',
    };

    expect(spawnSync(shellPath, ['-c', shellScript], { encoding: 'utf8', env })).toMatchObject({
      status: 1,
      stderr: expect.stringContaining('requires an https:// COACH_URL'),
    });
  });
});

describe('phone target resources', () => {
  const resourcePaths = getBuildPhaseFilePaths(target, 'PBXResourcesBuildPhase');

  it.each(fontFileNames)('bundles %s', fileName => {
    expect(resourcePaths).toContain(`../assets/fonts/${fileName}`);
  });

  it('bundles the privacy manifest', () => {
    expect(resourcePaths).toContain('StressRecovery/PrivacyInfo.xcprivacy');
  });

  it('declares no tracking and no collected data', () => {
    expect(readPlist('StressRecovery/PrivacyInfo.xcprivacy')).toMatchObject({
      NSPrivacyTracking: false,
      NSPrivacyCollectedDataTypes: [],
    });
  });

  it('has a 1024 by 1024 icon without alpha', () => {
    expect(readPngHeader(`${ASSET_CATALOG}/AppIcon.appiconset/AppIcon.png`)).toEqual({
      width: 1024,
      height: 1024,
      hasAlpha: false,
    });
  });

  it.each([
    `${infoPlist.UILaunchScreen.UIColorName}.colorset`,
    `${infoPlist.UILaunchScreen.UIImageName}.imageset`,
  ])('has the launch screen asset %s', assetName => {
    expect(existsSync(resolveIosPath(`${ASSET_CATALOG}/${assetName}/Contents.json`))).toBe(true);
  });
});

describe('phone Info.plist', () => {
  it('has the display name Stress Recovery', () => {
    expect(infoPlist.CFBundleDisplayName).toBe('Stress Recovery');
  });

  it('supports only portrait orientation', () => {
    expect(infoPlist.UISupportedInterfaceOrientations).toEqual(['UIInterfaceOrientationPortrait']);
  });

  it('has usage descriptions only for reading and writing health data', () => {
    const usageEntries = Object.entries(infoPlist).filter(([key]) =>
      key.endsWith('UsageDescription'),
    );

    expect(Object.fromEntries(usageEntries)).toEqual({
      NSHealthShareUsageDescription: expect.stringContaining('stress score'),
      NSHealthUpdateUsageDescription: expect.stringContaining('water and caffeine'),
    });
  });

  it('permits the background refresh task', () => {
    expect(infoPlist).toMatchObject({
      UIBackgroundModes: ['fetch'],
      BGTaskSchedulerPermittedIdentifiers: ['com.transistorsoft.fetch'],
    });
  });

  it('registers every font file', () => {
    expect(infoPlist.UIAppFonts).toEqual(fontFileNames);
  });

  it('allows plain HTTP only on the local network', () => {
    expect(infoPlist.NSAppTransportSecurity).toEqual({
      NSAllowsArbitraryLoads: false,
      NSAllowsLocalNetworking: true,
    });
  });
});
