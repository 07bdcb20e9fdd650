const assert = require('node:assert/strict');
const { test } = require('node:test');

const { ESLint } = require('eslint');

const { ROOT_DIRECTORY } = require('./paths');

const eslint = new ESLint({ cwd: ROOT_DIRECTORY });

async function listViolatedRules(sourceDirectory, code) {
  const filePath = `mobile/src/${sourceDirectory}/example.js`;
  const [{ messages }] = await eslint.lintText(code, { filePath });
  return messages.map(({ ruleId }) => ruleId);
}

const VIOLATIONS = [
  ['components', 'export const a = <b style={() => ({})} />;', 'no-restricted-syntax'],
  ['components', "export const color = '#FFB703';", 'no-restricted-syntax'],
  ['hooks', "export const isWeb = (Platform) => Platform.OS === 'web';", 'no-restricted-syntax'],
  ['hooks', 'export const width = window.innerWidth;', 'no-undef'],
  ['formats', "export const bytes = Buffer.from('a');", 'no-undef'],
  ['formats', "import 'node:fs';", 'import/no-nodejs-modules'],
  ['utils', 'export const sorted = [2, 1].toSorted();', 'no-restricted-properties'],
  ['utils', 'export const segmenter = new Intl.Segmenter();', 'no-restricted-properties'],
  ['document', "import 'react';", 'no-restricted-imports'],
  ['store', "import '../../../dev/paths';", 'import/no-restricted-paths'],
];

for (const [sourceDirectory, code, expectedRule] of VIOLATIONS) {
  test(`ESLint rejects \`${code}\` in ${sourceDirectory}/`, async () => {
    assert.deepEqual(await listViolatedRules(sourceDirectory, code), [expectedRule]);
  });
}
