import { existsSync } from 'node:fs';

import {
  getFilePath,
  getObject,
  getObjectIds,
  readIosFile,
  readXcconfig,
  resolveIosPath,
} from './xcodeProject';

describe('Xcode project', () => {
  it('defines every object ID that it references', () => {
    const objectIds = readIosFile('StressRecovery.xcodeproj/project.pbxproj').match(
      /\b[0-9A-F]{24}\b/g,
    );

    expect(objectIds.filter(objectId => !getObject(objectId))).toEqual([]);
  });

  it('references only files that exist, apart from those of CocoaPods', () => {
    const missingPaths = getObjectIds('PBXFileReference')
      .filter(fileId => getObject(fileId).sourceTree === '<group>')
      .map(getFilePath)
      .filter(filePath => !filePath.startsWith('Pods/') && !existsSync(resolveIosPath(filePath)));

    expect(missingPaths).toEqual([]);
  });

  it.each(['APP_BUNDLE_ID', 'DEVELOPMENT_TEAM', 'MARKETING_VERSION', 'CURRENT_PROJECT_VERSION'])(
    'sets %s only in App.xcconfig',
    settingName => {
      const overriddenNames = getObjectIds('XCBuildConfiguration').flatMap(configurationId =>
        Object.keys(getObject(configurationId).buildSettings),
      );

      expect(readXcconfig('App.xcconfig')).toHaveProperty(settingName);
      expect(overriddenNames).not.toContain(settingName);
    },
  );
});

describe('Podfile', () => {
  const podfile = readIosFile('Podfile');

  it('integrates only the phone target', () => {
    expect(podfile.match(/^\s*target '.+'/gm)).toEqual(["target 'StressRecovery'"]);
  });

  it('links pods as static libraries', () => {
    expect(podfile).not.toContain('use_frameworks!');
  });

  it('keeps the interop layer that WatermelonDB and react-native-notifications need', () => {
    expect(podfile).not.toContain('RCT_REMOVE_LEGACY_MODULE_INTEROP');
  });
});
