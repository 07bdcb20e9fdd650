const assert = require('node:assert/strict');
const { test } = require('node:test');

const fontkit = require('fontkit');

const { dependencies } = require('../mobile/package.json');
const { buildOutputs } = require('./outputs');

const outputs = buildOutputs();

function readAppCatalog(fileName) {
  return JSON.parse(outputs[`mobile/src/generated/${fileName}`]);
}

test('the font catalog has at least 100 families', () => {
  assert.ok(readAppCatalog('fonts.json').length >= 100);
});

test('a family lists only the variants that it has', () => {
  const caveat = readAppCatalog('fonts.json').find(({ family }) => family === 'Caveat');

  assert.deepEqual(caveat.variants, ['regular', 'bold']);
});

test('a server font file holds the face that its path names', () => {
  const font = fontkit.create(outputs['backend/fonts/open-sans/bold-italic.ttf']);

  assert.equal(font.postscriptName, 'OpenSans-BoldItalic');
});

test('a server font has its license beside it', () => {
  assert.match(outputs['backend/fonts/open-sans/LICENSE.txt'], /SIL Open Font License/);
});

test('every family has a name outline', () => {
  const previews = readAppCatalog('fontPreviews.json');

  for (const { family } of readAppCatalog('fonts.json')) {
    const { path, width, height } = previews[family];
    assert.ok(path.startsWith('M') && width > 0 && height > 0, `Empty outline: family=${family}`);
  }
});

test('the license list names every dependency of the app', () => {
  const names = readAppCatalog('licenses.json').map(({ name }) => name);

  assert.deepEqual(
    Object.keys(dependencies).filter((name) => !names.includes(name)),
    [],
  );
});
