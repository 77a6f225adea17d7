import {IOSConfig} from 'expo/config-plugins';
import mapValues from 'lodash/mapValues';

import {PROJECT_ROOT, resolvePath} from './projectFiles';

const {getPbxproj, unquote} = IOSConfig.XcodeUtils;

const project = getPbxproj(PROJECT_ROOT);
const {objects} = project.hash.project;

export function getBuildSettings(buildConfiguration) {
  const {buildSettings} = IOSConfig.Target.getXCBuildConfigurationFromPbxproj(
    project,
    {buildConfiguration},
  );
  return mapValues(buildSettings, value => unquote(String(value)));
}

/** Returns the absolute file paths of the Sources or Resources phase. */
export function listBuildPhaseFiles(phaseName) {
  const [phase] = Object.values(objects[`PBX${phaseName}BuildPhase`]);
  return phase.files.map(({value}) => {
    const {fileRef} = objects.PBXBuildFile[value];
    return resolvePath('ios', unquote(objects.PBXFileReference[fileRef].path));
  });
}
