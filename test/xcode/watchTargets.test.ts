import {
  CONFIGURATION_NAMES,
  getBuildPhaseFilePaths,
  getBuildSettings,
  getFilePath,
  getObject,
  getObjectIds,
  getTarget,
  listSwiftFiles,
  readIosFile,
  readPlist,
  readPngHeader,
} from './xcodeProject';

const APP_GROUP_ID = 'group.$(APP_BUNDLE_ID)';

function listImportedModules(swiftFilePaths) {
  const moduleNames = swiftFilePaths.flatMap(
    filePath => readIosFile(filePath).match(/(?<=^import )\w+/gm) ?? [],
  );
  return [...new Set(moduleNames)].sort();
}

describe.each([
  {
    name: 'WatchApp',
    hostName: 'StressRecovery',
    productType: 'com.apple.product-type.application',
    bundleId: '$(APP_BUNDLE_ID).watchkitapp',
    sourceDirectories: ['WatchApp'],
    embedPhase: {
      name: 'Embed Watch Content',
      dstSubfolderSpec: 16,
      dstPath: '$(CONTENTS_FOLDER_PATH)/Watch',
    },
    infoPlistEntries: {
      WKApplication: true,
      WKCompanionAppBundleIdentifier: '$(APP_BUNDLE_ID)',
      WKBackgroundModes: ['mindfulness'],
    },
  },
  {
    name: 'Complications',
    hostName: 'WatchApp',
    productType: 'com.apple.product-type.app-extension',
    bundleId: '$(APP_BUNDLE_ID).watchkitapp.complications',
    sourceDirectories: ['Complications', 'WatchApp/Shared'],
    embedPhase: { name: 'Embed Foundation Extensions', dstSubfolderSpec: 13, dstPath: '' },
    infoPlistEntries: {
      NSExtension: { NSExtensionPointIdentifier: 'com.apple.widgetkit-extension' },
    },
  },
])('$name target', ({ name, hostName, ...expected }) => {
  const target = getTarget(name);
  const hostTarget = getTarget(hostName);
  const sourcePaths = getBuildPhaseFilePaths(target, 'PBXSourcesBuildPhase');

  it('has its product type', () => {
    expect(target.productType).toBe(expected.productType);
  });

  it(`is a dependency of ${hostName}`, () => {
    const dependencies = hostTarget.dependencies.map(getObject);

    expect(dependencies.map(dependency => getObject(dependency.target).name)).toEqual([name]);
  });

  // Xcode reports a dependency cycle if a script phase comes between them.
  it(`is embedded in ${hostName} directly after the Resources phase`, () => {
    const phases = hostTarget.buildPhases.map(getObject);
    const nextPhase = phases[phases.findIndex(({ isa }) => isa === 'PBXResourcesBuildPhase') + 1];

    expect({ ...nextPhase, files: nextPhase.files.map(getObject) }).toMatchObject({
      ...expected.embedPhase,
      isa: 'PBXCopyFilesBuildPhase',
      files: [{ fileRef: target.productReference }],
    });
  });

  it('compiles every Swift file of its directories', () => {
    expect(sourcePaths).toEqual(expected.sourceDirectories.flatMap(listSwiftFiles));
  });

  it('links only WatchCore', () => {
    const { files } = target.buildPhases
      .map(getObject)
      .find(({ isa }) => isa === 'PBXFrameworksBuildPhase');
    const productIds = files.map(fileId => getObject(fileId).productRef);

    expect(productIds).toEqual(target.packageProductDependencies);
    expect(productIds.map(getObject)).toMatchObject([{ productName: 'WatchCore' }]);
  });

  it('bundles a privacy manifest that declares no data collection', () => {
    const manifestPath = `${name}/PrivacyInfo.xcprivacy`;

    expect(getBuildPhaseFilePaths(target, 'PBXResourcesBuildPhase')).toContain(manifestPath);
    expect(readPlist(manifestPath)).toMatchObject({
      NSPrivacyCollectedDataTypes: [],
      NSPrivacyTracking: false,
    });
  });

  it('uses no UserDefaults, for which its privacy manifest declares no reason', () => {
    const matchingPaths = [...sourcePaths, ...listSwiftFiles('WatchCore/Sources')].filter(
      filePath => /UserDefaults|@AppStorage/.test(readIosFile(filePath)),
    );

    expect(matchingPaths).toEqual([]);
  });

  describe.each(CONFIGURATION_NAMES)('%s configuration', configurationName => {
    const settings = getBuildSettings(target, configurationName);
    const infoPlist = readPlist(settings.INFOPLIST_FILE);

    it('builds for watchOS 10', () => {
      expect(settings).toMatchObject({ SDKROOT: 'watchos', TARGETED_DEVICE_FAMILY: 4 });
      expect(Number(settings.WATCHOS_DEPLOYMENT_TARGET)).toBe(10);
    });

    it('derives its bundle ID from APP_BUNDLE_ID', () => {
      expect(settings.PRODUCT_BUNDLE_IDENTIFIER).toBe(expected.bundleId);
    });

    it('is not a top-level product of the archive', () => {
      expect(settings.SKIP_INSTALL).toBe('YES');
    });

    it('inherits no linker settings from React Native', () => {
      expect(settings).toMatchObject({ OTHER_LDFLAGS: '', LIBRARY_SEARCH_PATHS: '' });
    });

    it('has the version numbers of the phone app', () => {
      const { CFBundleShortVersionString, CFBundleVersion } = readPlist(
        'StressRecovery/Info.plist',
      );

      expect(infoPlist).toMatchObject({ CFBundleShortVersionString, CFBundleVersion });
    });

    it('has the Info.plist entries of its product type', () => {
      expect(infoPlist).toMatchObject(expected.infoPlistEntries);
    });

    it('is entitled to the app group that its Info.plist names', () => {
      expect(infoPlist.AppGroupIdentifier).toBe(APP_GROUP_ID);
      expect(readPlist(settings.CODE_SIGN_ENTITLEMENTS)).toEqual({
        'com.apple.security.application-groups': [APP_GROUP_ID],
      });
    });
  });
});

describe('watch app', () => {
  it('has a 1024×1024 icon without alpha', () => {
    const iconDirectory = 'WatchApp/Assets.xcassets/AppIcon.appiconset';
    const [{ filename }] = JSON.parse(readIosFile(`${iconDirectory}/Contents.json`)).images;

    expect(readPngHeader(`${iconDirectory}/${filename}`)).toEqual({
      width: 1024,
      height: 1024,
      hasAlpha: false,
    });
  });

  it('bundles its asset catalog', () => {
    expect(getBuildPhaseFilePaths(getTarget('WatchApp'), 'PBXResourcesBuildPhase')).toContain(
      'WatchApp/Assets.xcassets',
    );
  });

  it('is what the shared WatchApp scheme launches', () => {
    const scheme = readIosFile('StressRecovery.xcodeproj/xcshareddata/xcschemes/WatchApp.xcscheme');
    const [, targetId] = scheme.match(/<LaunchAction.*?BlueprintIdentifier = "(\w+)"/s);

    expect(getObject(targetId).name).toBe('WatchApp');
  });

  // `pod install` writes the pods' privacy reasons to the manifest of the first application target.
  it('follows the phone app in the target list', () => {
    const [project] = getObjectIds('PBXProject').map(getObject);

    expect(getObject(project.targets[0]).name).toBe('StressRecovery');
  });
});

describe('WatchCore', () => {
  it('is a local package of the project', () => {
    expect(getObjectIds('PBXFileReference').map(getFilePath)).toContain('WatchCore');
  });

  it('imports only modules that exist on Linux', () => {
    expect(listImportedModules(listSwiftFiles('WatchCore/Sources'))).toEqual([
      'Foundation',
      'Observation',
    ]);
  });
});
