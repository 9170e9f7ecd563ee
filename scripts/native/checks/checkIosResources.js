const plist = require('@expo/plist').default;
const fs = require('node:fs');
const path = require('node:path');

const { findCaptures, findFiles, readText } = require('../projectFiles');
const { readXcodeProject } = require('./readXcodeProject');

function checkInfoPlist(file, target) {
  const text = readText(file);
  const { UIAppFonts: fonts = [], UILaunchStoryboardName: storyboard } = plist.parse(text);
  const expectedNames = [
    ...fonts,
    ...(storyboard ? [`${storyboard}.storyboard`] : []),
    ...findCaptures(text, /\$\(PRODUCT_MODULE_NAME\)\.(\w+)/g).map(name => `${name}.swift`),
  ];
  const memberNames = [...target.sourceFiles, ...target.resourceFiles].map(member =>
    path.basename(member),
  );
  return expectedNames
    .filter(name => !memberNames.includes(name))
    .map(name => `${file} refers to ${name}, which is not in the target ${target.name}`);
}

function checkAssetImages(contentsFile) {
  const { images = [] } = JSON.parse(readText(contentsFile));
  return images
    .flatMap(({ filename }) => filename ?? [])
    .filter(filename => !fs.existsSync(path.join(path.dirname(contentsFile), filename)))
    .map(filename => `${contentsFile} refers to the missing image ${filename}`);
}

function checkStoryboard(file, assetNames) {
  return findCaptures(readText(file), /<(?:image|namedColor) name="([^"]+)"/g)
    .filter(name => !assetNames.includes(name))
    .map(name => `${file} refers to the missing asset ${name}`);
}

function checkIosResources(root) {
  const iosDirectory = path.join(root, 'ios');
  const contentsFiles = findFiles(iosDirectory, /\.xcassets\/.*Contents\.json$/);
  const assetNames = contentsFiles.map(file => path.parse(path.dirname(file)).name);
  return [
    ...readXcodeProject(root).targets.flatMap(target =>
      target.infoPlists.flatMap(file => checkInfoPlist(file, target)),
    ),
    ...contentsFiles.flatMap(checkAssetImages),
    ...findFiles(iosDirectory, /\.storyboard$/).flatMap(file => checkStoryboard(file, assetNames)),
  ];
}

module.exports = { checkIosResources };
