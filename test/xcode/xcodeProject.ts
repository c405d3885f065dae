import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { parse as parseProject } from '@bacons/xcode/json';
import { flattenBuildSettings, parseFile as parseXcconfig } from '@bacons/xcode/xcconfig';
import plist from 'plist';

// Every path that this module accepts or returns is relative to ios/.

export const CONFIGURATION_NAMES = ['Debug', 'Release'];

export function resolveIosPath(relativePath) {
  return path.resolve(__dirname, '../../ios', relativePath);
}

export function readIosFile(relativePath) {
  return readFileSync(resolveIosPath(relativePath), 'utf8');
}

export function readPlist(relativePath) {
  return plist.parse(readIosFile(relativePath));
}

/** Reads a PNG file's IHDR chunk. Bit 2 of its color type marks an alpha channel. */
export function readPngHeader(relativePath) {
  const bytes = readFileSync(resolveIosPath(relativePath));
  return {
    width: bytes.readUInt32BE(16),
    height: bytes.readUInt32BE(20),
    hasAlpha: (bytes.readUInt8(25) & 0b100) !== 0,
  };
}

/** Returns the sorted paths of the Swift files under `directory`. */
export function listSwiftFiles(directory) {
  return readdirSync(resolveIosPath(directory), { recursive: true })
    .filter(fileName => fileName.endsWith('.swift'))
    .map(fileName => path.join(directory, fileName))
    .sort();
}

const { objects, rootObject } = parseProject(
  readIosFile('StressRecovery.xcodeproj/project.pbxproj'),
);

export function getObject(objectId) {
  return objects[objectId];
}

export function getObjectIds(isa) {
  return Object.keys(objects).filter(objectId => objects[objectId].isa === isa);
}

export function getTarget(name) {
  const target = getObject(rootObject)
    .targets.map(getObject)
    .find(candidate => candidate.name === name);
  if (!target) {
    throw new Error(`The Xcode project has no target named ${name}`);
  }
  return target;
}

/** Joins the `path` of a file reference or group with those of its ancestor groups. */
export function getFilePath(objectId) {
  const parentId = getObjectIds('PBXGroup').find(groupId =>
    getObject(groupId).children.includes(objectId),
  );
  return path.join(parentId ? getFilePath(parentId) : '', getObject(objectId).path ?? '');
}

/** Returns the sorted paths of the files in the build phase of `target` whose type is `isa`. */
export function getBuildPhaseFilePaths(target, isa) {
  const buildPhase = target.buildPhases.map(getObject).find(phase => phase.isa === isa);
  return buildPhase.files.map(fileId => getFilePath(getObject(fileId).fileRef)).sort();
}

function getConfiguration(projectOrTarget, configurationName) {
  return getObject(projectOrTarget.buildConfigurationList)
    .buildConfigurations.map(getObject)
    .find(configuration => configuration.name === configurationName);
}

/**
 * Merges the project's xcconfig, the project's settings and the settings of `target`, in Xcode's
 * order of precedence. Variables are not expanded, and CocoaPods' generated xcconfig is omitted.
 */
export function getBuildSettings(target, configurationName) {
  const projectConfiguration = getConfiguration(getObject(rootObject), configurationName);
  return {
    ...readXcconfig(getFilePath(projectConfiguration.baseConfigurationReference)),
    ...projectConfiguration.buildSettings,
    ...getConfiguration(target, configurationName).buildSettings,
  };
}

export function readXcconfig(relativePath) {
  return flattenBuildSettings(parseXcconfig(resolveIosPath(relativePath)));
}
