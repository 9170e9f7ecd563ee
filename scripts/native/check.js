// Checks the native projects as far as is possible without Xcode and the Android SDK.
const { checkAndroidReferences } = require('./checks/checkAndroidReferences');
const { checkAppExtensions } = require('./checks/checkAppExtensions');
const { checkAutolinking } = require('./checks/checkAutolinking');
const { checkCodegen } = require('./checks/checkCodegen');
const { checkIosResources } = require('./checks/checkIosResources');
const { checkKotlin, checkSwift, checkXml } = require('./checks/checkSyntax');
const { checkXcodeProject } = require('./checks/checkXcodeProject');
const { PROJECT_ROOT } = require('./projectFiles');

// Each check takes the project root and returns its error messages.
const CHECKS = {
  Codegen: checkCodegen,
  Autolinking: checkAutolinking,
  'Kotlin syntax and style': checkKotlin,
  'Swift syntax': checkSwift,
  'XML and plist syntax': checkXml,
  'Android references': checkAndroidReferences,
  'Xcode project': checkXcodeProject,
  'iOS app extensions': checkAppExtensions,
  'iOS resources': checkIosResources,
};

function runCheck(check) {
  try {
    return check(PROJECT_ROOT);
  } catch (error) {
    return [[error.message, error.stdout].filter(Boolean).join('\n')];
  }
}

for (const [name, check] of Object.entries(CHECKS)) {
  const errors = runCheck(check);
  console.log(`${errors.length === 0 ? 'PASS' : 'FAIL'} ${name}`);
  for (const error of errors) {
    console.log(`  ${error}`);
    process.exitCode = 1;
  }
}
