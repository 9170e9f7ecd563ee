const fs = require('node:fs');
const path = require('node:path');

const { findCaptures, findFiles, readText } = require('../projectFiles');
const { readXcodeProject } = require('./readXcodeProject');

function checkObjectIds(root, { text, objects }) {
  const schemes = findFiles(path.join(root, 'ios'), /\.xcscheme$/).map(readText);
  const ids = new Set(findCaptures([text, ...schemes].join('\n'), /\b([0-9A-FX]{24})\b/g));
  return [...ids].filter(id => !objects[id]).map(id => `No project object has the id ${id}`);
}

function checkFilesExist({ filePaths, targets }) {
  const settingFiles = targets.flatMap(target => [
    ...target.infoPlists,
    ...target.entitlementFiles,
  ]);
  return [...new Set([...filePaths, ...settingFiles])]
    .filter(file => !fs.existsSync(file))
    .map(file => `The project refers to the missing file ${file}`);
}

function checkTargetMembership(root, { targets }) {
  const memberFiles = targets.flatMap(target => [...target.sourceFiles, ...target.resourceFiles]);
  return [
    ...findFiles(path.join(root, 'ios'), /\.(swift|mm?|storyboard|xcprivacy)$/),
    ...findFiles(path.join(root, 'assets'), /\.(ttf|wav)$/),
  ]
    .filter(file => !memberFiles.includes(file))
    .map(file => `${file} belongs to no target`);
}

function checkXcodeProject(root) {
  const project = readXcodeProject(root);
  return [
    ...checkObjectIds(root, project),
    ...checkFilesExist(project),
    ...checkTargetMembership(root, project),
  ];
}

module.exports = { checkXcodeProject };
