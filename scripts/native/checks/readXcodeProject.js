const { parse } = require('@bacons/xcode/json');
const path = require('node:path');

const { readText } = require('../projectFiles');

/** Returns `[id, absolute path]` for every file reference that belongs in the repository. */
function resolveFileReferences(objects, id, parentDirectory, sourceRoot) {
  const object = objects[id];
  const baseDirectory = { '<group>': parentDirectory, SOURCE_ROOT: sourceRoot }[object?.sourceTree];
  // The SDK, the build and `pod install` provide the other files.
  if (!baseDirectory || object.path === 'Pods') {
    return [];
  }
  const objectPath = path.join(baseDirectory, object.path ?? '');
  return object.children
    ? object.children.flatMap(child =>
        resolveFileReferences(objects, child, objectPath, sourceRoot),
      )
    : [[id, objectPath]];
}

function readXcodeProject(root) {
  const sourceRoot = path.join(root, 'ios');
  const text = readText(path.join(sourceRoot, 'Doseday.xcodeproj/project.pbxproj'));
  const { objects, rootObject } = parse(text);
  const project = objects[rootObject];
  const filePaths = new Map(
    resolveFileReferences(objects, project.mainGroup, sourceRoot, sourceRoot),
  );

  const getPhaseFiles = (target, phaseType) =>
    target.buildPhases
      .filter(id => objects[id]?.isa === phaseType)
      .flatMap(id => objects[id].files)
      .flatMap(id => filePaths.get(objects[id]?.fileRef) ?? []);
  const getSettingPaths = (target, setting) => [
    ...new Set(
      objects[target.buildConfigurationList].buildConfigurations
        .flatMap(id => objects[id].buildSettings[setting] ?? [])
        .map(relativePath => path.join(sourceRoot, relativePath)),
    ),
  ];

  const targets = project.targets
    .map(id => ({ id, ...objects[id] }))
    .map(target => ({
      id: target.id,
      name: target.name,
      sourceFiles: getPhaseFiles(target, 'PBXSourcesBuildPhase'),
      resourceFiles: getPhaseFiles(target, 'PBXResourcesBuildPhase'),
      infoPlists: getSettingPaths(target, 'INFOPLIST_FILE'),
      entitlementFiles: getSettingPaths(target, 'CODE_SIGN_ENTITLEMENTS'),
    }));
  return { text, objects, filePaths: [...filePaths.values()], targets };
}

module.exports = { readXcodeProject };
