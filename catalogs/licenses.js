const fs = require('node:fs');
const { createRequire } = require('node:module');
const path = require('node:path');

const MOBILE_DIRECTORY = path.join(__dirname, '../mobile');
/** Expo and React Native list their build tools as dependencies; none of them is in the app. */
const BUILD_TOOL_PATTERNS = [
  /^@babel\/(?!runtime$)/,
  /^@expo\/(cli|config|env|fingerprint|image-utils|json-file|local-build|metro|plist|prebuild|schema)/,
  /^@react-native\/(codegen|community-cli-plugin|gradle-plugin)$/,
  /^@types\//,
  /^(babel-|jest-|hermes-compiler$|lightningcss$|metro-source-map$|yargs$)/,
];

function readPackageJson(packageDirectory) {
  return require(path.join(packageDirectory, 'package.json'));
}

/** `require.resolve` cannot do this: many packages do not export their package.json. */
function findPackageDirectory(packageName, dependentDirectory) {
  return createRequire(path.join(dependentDirectory, 'package.json'))
    .resolve.paths(`${packageName}/package.json`)
    .map((modulesDirectory) => path.join(modulesDirectory, packageName))
    .find((packageDirectory) => fs.existsSync(packageDirectory));
}

function findRuntimePackageDirectories() {
  const directories = new Set([MOBILE_DIRECTORY]);
  // Iterating a Set also visits the entries added during the iteration.
  for (const directory of directories) {
    Object.keys(readPackageJson(directory).dependencies ?? {})
      .filter((packageName) => !BUILD_TOOL_PATTERNS.some((pattern) => pattern.test(packageName)))
      .forEach((packageName) => directories.add(findPackageDirectory(packageName, directory)));
  }
  directories.delete(MOBILE_DIRECTORY);
  return [...directories];
}

function readPackageLicense(packageDirectory) {
  const { name, license } = readPackageJson(packageDirectory);
  const fileName = fs.readdirSync(packageDirectory).find((entry) => /^licen[cs]e/i.test(entry));
  const text = fileName
    ? fs.readFileSync(path.join(packageDirectory, fileName), 'utf8')
    : `${name} is distributed under the ${license} license.`;
  return { name, license, text };
}

/** Lists `{ name, license, text }` for the stickers, the fonts and the app's runtime packages. */
function buildLicenses(fontFamilies) {
  const licenses = [
    {
      name: 'Fluent Emoji (stickers)',
      license: 'MIT',
      text: fs.readFileSync(path.join(__dirname, 'sticker-license.txt'), 'utf8'),
    },
    readPackageLicense(findPackageDirectory('emojilib', __dirname)),
    ...fontFamilies.map(({ family, license, licenseText }) => ({
      name: `${family} (font)`,
      license,
      text: licenseText,
    })),
    ...findRuntimePackageDirectories().map(readPackageLicense),
  ];
  // A package that is installed in two versions is listed once.
  const licensesByName = new Map(licenses.map((entry) => [entry.name, entry]));
  return [...licensesByName.values()];
}

module.exports = { buildLicenses };
