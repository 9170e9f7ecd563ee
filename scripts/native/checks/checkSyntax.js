const swiftLanguage = require('@ast-grep/lang-swift');
const { parse, registerDynamicLanguage } = require('@ast-grep/napi');
const plist = require('@expo/plist').default;
const { XMLValidator } = require('fast-xml-parser');
const { spawnSync } = require('node:child_process');
const path = require('node:path');

const { findFiles, readText } = require('../projectFiles');

const PLIST_PATTERN = /\.(plist|entitlements|xcprivacy)$/;
const XML_PATTERN = /\.(plist|entitlements|xcprivacy|xml|storyboard|xcscheme)$/;

registerDynamicLanguage({ swift: swiftLanguage });

function checkKotlin(root) {
  const files = findFiles(path.join(root, 'android'), /\.kt$/);
  const result = spawnSync('ktlint', ['--log-level=error', ...files], { encoding: 'utf8' });
  if (result.error) {
    return [`Could not run ktlint from PATH: ${result.error.message}`];
  }
  return result.status === 0 ? [] : [result.stdout + result.stderr];
}

function findInvalidNodes(node) {
  // The parser recovers from a missing token by inserting a node without text.
  const isInvalid = node.kind() === 'ERROR' || node.text() === '';
  return isInvalid ? [node] : node.children().flatMap(findInvalidNodes);
}

function checkSwift(root) {
  return findFiles(path.join(root, 'ios'), /\.swift$/).flatMap(file =>
    findInvalidNodes(parse('swift', readText(file)).root()).map(
      node => `${file}:${node.range().start.line + 1}: syntax error`,
    ),
  );
}

function checkXmlFile(file) {
  const text = readText(file);
  const result = XMLValidator.validate(text);
  if (result !== true) {
    return [`${file}:${result.err.line}: ${result.err.msg}`];
  }
  try {
    if (PLIST_PATTERN.test(file)) {
      plist.parse(text);
    }
    return [];
  } catch (error) {
    return [`${file}: ${error.message}`];
  }
}

function checkXml(root) {
  return ['android', 'ios']
    .flatMap(directory => findFiles(path.join(root, directory), XML_PATTERN))
    .flatMap(checkXmlFile);
}

module.exports = { checkKotlin, checkSwift, checkXml };
