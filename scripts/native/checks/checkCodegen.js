const fs = require('node:fs');
const os = require('node:os');
const path = require('node:path');

const {
  findCaptures,
  findFiles,
  readPackageJson,
  readText,
  runReactNative,
} = require('../projectFiles');

const IOS_OUTPUT = 'build/generated/ios/ReactCodegen';
const ANDROID_OUTPUT = 'android/app/build/generated/source/codegen/java';

/** Returns the Objective-C instance method signatures in `source`, without whitespace. */
function findMethodSignatures(source) {
  return findCaptures(source, /^- (\([^;{]+)/gm).map(signature => signature.replace(/\s/g, ''));
}

function checkIosModules(root, outputDirectory, { name, ios }) {
  const header = readText(path.join(outputDirectory, IOS_OUTPUT, name, `${name}.h`));
  const sources = findFiles(path.join(root, 'ios'), /\.mm$/).map(readText);

  return Array.from(header.matchAll(/@protocol (\w+)Spec <(.*?)@end/gs)).flatMap(
    ([, moduleName, protocol]) => {
      const className = ios.modulesProvider[moduleName];
      const source = sources.find(text => text.includes(`@implementation ${className}\n`));
      if (!source) {
        return [`No class from codegenConfig.ios.modulesProvider implements ${moduleName}`];
      }
      const implemented = findMethodSignatures(source);
      return findMethodSignatures(protocol)
        .filter(signature => !implemented.includes(signature))
        .map(signature => `${className} does not implement ${signature}`);
    },
  );
}

function checkAndroidModules(root, outputDirectory, { android }) {
  const packagePath = android.javaPackageName.replaceAll('.', '/');

  return findFiles(path.join(root, 'android'), /\.kt$/).flatMap(file => {
    const source = readText(file);
    const implemented = findCaptures(source, /override fun (\w+)\(/g);
    return findCaptures(source, /: (Native\w+Spec)\(/g).flatMap(specName => {
      const specFile = path.join(outputDirectory, ANDROID_OUTPUT, packagePath, `${specName}.java`);
      return findCaptures(readText(specFile), /public abstract \S+ (\w+)\(/g)
        .filter(method => !implemented.includes(method))
        .map(method => `${file} does not override ${specName}.${method}`);
    });
  });
}

/** Runs codegen, and checks that the native modules implement every generated method. */
function checkCodegen(root) {
  const { codegenConfig } = readPackageJson(root);
  const outputDirectory = fs.mkdtempSync(path.join(os.tmpdir(), 'doseday-codegen-'));
  try {
    runReactNative(root, ['codegen', '--platform', 'all', '--outputPath', outputDirectory]);
    return [
      ...checkIosModules(root, outputDirectory, codegenConfig),
      ...checkAndroidModules(root, outputDirectory, codegenConfig),
    ];
  } finally {
    fs.rmSync(outputDirectory, { recursive: true });
  }
}

module.exports = { checkCodegen };
