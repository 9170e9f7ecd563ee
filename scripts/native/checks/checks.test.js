const fs = require('node:fs');
const os = require('node:os');
const path = require('node:path');

const { findFiles, PROJECT_ROOT, readText } = require('../projectFiles');
const { checkAndroidReferences } = require('./checkAndroidReferences');
const { checkAppExtensions } = require('./checkAppExtensions');
const { checkIosResources } = require('./checkIosResources');
const { checkSwift, checkXml } = require('./checkSyntax');
const { checkXcodeProject } = require('./checkXcodeProject');

const ANDROID_MAIN = 'android/app/src/main';
const XCODE_PROJECT = 'ios/Doseday.xcodeproj/project.pbxproj';

let root;

const deleteFile = file => () => fs.rmSync(path.join(root, file), { recursive: true });
const writeFile = (file, text) => () => fs.writeFileSync(path.join(root, file), text);
const replaceText = (file, pattern, replacement) => () =>
  writeFile(file, readText(path.join(root, file)).replace(pattern, replacement))();

beforeEach(() => {
  root = fs.mkdtempSync(path.join(os.tmpdir(), 'doseday-checks-'));
  const files = ['android', 'assets', 'ios'].flatMap(directory =>
    findFiles(path.join(PROJECT_ROOT, directory), /./),
  );
  for (const file of [...files, path.join(PROJECT_ROOT, 'package.json')]) {
    fs.cpSync(file, path.join(root, path.relative(PROJECT_ROOT, file)));
  }
  fs.symlinkSync(path.join(PROJECT_ROOT, 'node_modules'), path.join(root, 'node_modules'));
});

afterEach(() => fs.rmSync(root, { recursive: true }));

test.each([
  ['an unclosed Swift block', checkSwift, writeFile('ios/A.swift', 'func a() {\n'), 'A.swift'],
  ['an invalid Swift expression', checkSwift, writeFile('ios/A.swift', 'let = 1'), 'A.swift'],
  ['an unclosed XML element', checkXml, writeFile('android/a.xml', '<a><b></a>'), 'a.xml'],
  [
    'a plist key without a value',
    checkXml,
    replaceText('ios/Doseday/Info.plist', '<string>Doseday</string>', ''),
    'Info.plist',
  ],
  [
    'a missing Android resource',
    checkAndroidReferences,
    deleteFile(`${ANDROID_MAIN}/res/raw/harp.mp3`),
    '@raw/harp',
  ],
  [
    'a missing Android component',
    checkAndroidReferences,
    deleteFile(`${ANDROID_MAIN}/java/com/doseday/app/refresh/RefreshJobService.kt`),
    'RefreshJobService',
  ],
  ['a missing Xcode file', checkXcodeProject, deleteFile('assets/sounds/harp.wav'), 'harp.wav'],
  ['a source file in no target', checkXcodeProject, writeFile('ios/A.swift', ''), 'A.swift'],
  [
    'a dangling Xcode object id',
    checkXcodeProject,
    replaceText(XCODE_PROJECT, /productReference = \w+/, `productReference = ${'A'.repeat(24)}`),
    'A'.repeat(24),
  ],
  [
    'a missing widget preview',
    checkAndroidReferences,
    replaceText(`${ANDROID_MAIN}/res/xml/doseday_widget.xml`, 'widget_preview', 'preview'),
    '@drawable/preview',
  ],
  [
    'an extension that is not embedded',
    checkAppExtensions,
    replaceText(XCODE_PROJECT, 'dstSubfolderSpec = 13', 'dstSubfolderSpec = 10'),
    'is not embedded',
  ],
  [
    'an extension that the app does not depend on',
    checkAppExtensions,
    replaceText(XCODE_PROJECT, /\w+ \/\* PBXTargetDependency \*\/,/, ''),
    'is not a dependency',
  ],
  [
    'an extension with another version',
    checkAppExtensions,
    replaceText(XCODE_PROJECT, /MARKETING_VERSION = [^;]+/, 'MARKETING_VERSION = 99.0.0'),
    'MARKETING_VERSION',
  ],
  [
    'an extension with an unrelated bundle identifier',
    checkAppExtensions,
    replaceText(XCODE_PROJECT, 'com.doseday.app.widget', 'com.doseday.widget'),
    'PRODUCT_BUNDLE_IDENTIFIER',
  ],
  [
    'an extension outside the App Group',
    checkAppExtensions,
    replaceText('ios/DosedayWidget/DosedayWidget.entitlements', 'group.com', 'group.org'),
    'App Group',
  ],
  [
    'a font in no target',
    checkIosResources,
    replaceText('ios/Doseday/Info.plist', 'Inter-Bold', 'Inter-Black'),
    'Inter-Black.ttf',
  ],
  [
    'a missing asset image',
    checkIosResources,
    deleteFile('ios/Doseday/Images.xcassets/LaunchLogo.imageset/logo@2x.png'),
    'logo@2x.png',
  ],
  [
    'a missing storyboard color',
    checkIosResources,
    deleteFile('ios/Doseday/Images.xcassets/LaunchBackground.colorset'),
    'LaunchBackground',
  ],
])('reports %s', (_defect, check, injectDefect, expectedText) => {
  expect(check(root)).toEqual([]);

  injectDefect();

  expect(check(root)).toContainEqual(expect.stringContaining(expectedText));
});
