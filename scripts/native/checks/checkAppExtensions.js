const plist = require('@expo/plist').default;

const { readText } = require('../projectFiles');
const { readXcodeProject } = require('./readXcodeProject');

const PLUG_INS_SUBFOLDER_SPEC = 13;
const VERSION_SETTINGS = ['MARKETING_VERSION', 'CURRENT_PROJECT_VERSION'];

function readAppGroups({ entitlementFiles }) {
  return entitlementFiles
    .flatMap(file => plist.parse(readText(file))['com.apple.security.application-groups'] ?? [])
    .join();
}

/** Returns the violations of what Xcode and App Store Connect require of `extension`. */
function checkExtension(objects, app, extension) {
  const getSettings = (target, name) =>
    objects[objects[target.id].buildConfigurationList].buildConfigurations.map(
      id => objects[id].buildSettings[name],
    );
  const embeddedProducts = objects[app.id].buildPhases
    .filter(id => objects[id].dstSubfolderSpec === PLUG_INS_SUBFOLDER_SPEC)
    .flatMap(id => objects[id].files)
    .map(id => objects[id].fileRef);
  const dependencies = objects[app.id].dependencies.map(id => objects[id].target);
  const [appBundleId] = getSettings(app, 'PRODUCT_BUNDLE_IDENTIFIER');

  return [
    !embeddedProducts.includes(objects[extension.id].productReference) && 'is not embedded in',
    !dependencies.includes(extension.id) && 'is not a dependency of',
    readAppGroups(extension) !== readAppGroups(app) && 'has a different App Group from',
    !getSettings(extension, 'PRODUCT_BUNDLE_IDENTIFIER').every(id =>
      id.startsWith(`${appBundleId}.`),
    ) && 'needs a PRODUCT_BUNDLE_IDENTIFIER prefixed with that of',
    ...VERSION_SETTINGS.map(
      name =>
        getSettings(extension, name).join() !== getSettings(app, name).join() &&
        `has a different ${name} from`,
    ),
  ]
    .filter(Boolean)
    .map(violation => `${extension.name} ${violation} ${app.name}`);
}

function checkAppExtensions(root) {
  const { objects, targets } = readXcodeProject(root);
  const findTargets = type =>
    targets.filter(({ id }) => objects[id].productType === `com.apple.product-type.${type}`);
  const [app] = findTargets('application');
  return findTargets('app-extension').flatMap(extension => checkExtension(objects, app, extension));
}

module.exports = { checkAppExtensions };
