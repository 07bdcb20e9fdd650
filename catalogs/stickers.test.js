const assert = require('node:assert/strict');
const { createHash } = require('node:crypto');
const { test } = require('node:test');

const iconSet = require('@iconify-json/fluent-emoji-flat/icons.json');
const sharp = require('sharp');

const { buildStickerCategories, buildStickerSearchIndex } = require('./stickers');

const categories = buildStickerCategories();
const searchIndex = buildStickerSearchIndex(categories);

function rasterizeSvg(svgBody) {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="32" height="32">${svgBody}</svg>`;
  return sharp(Buffer.from(svg)).flatten({ background: 'gray' }).raw().toBuffer();
}

function formatSolidPath({ d, fill, opacity = 1, evenOdd }) {
  const fillRule = evenOdd ? 'evenodd' : 'nonzero';
  return `<path d="${d}" fill="${fill}" opacity="${opacity}" fill-rule="${fillRule}"/>`;
}

test('the catalog has at least 1,200 stickers', () => {
  assert.ok(searchIndex.length >= 1200, `stickerCount=${searchIndex.length}`);
});

// Projects store these ids. Update the hash only for a change that adds ids and removes none.
test('sticker ids do not change', () => {
  const ids = searchIndex.map(({ id }) => id).sort();

  assert.equal(
    createHash('sha256').update(ids.join()).digest('hex'),
    '7efa0f6d8a19fa1c92b5dca298063378bedd8fc77b55180043ac4dbfacc690a5',
  );
});

test('the search index labels a sticker with its name', () => {
  assert.equal(searchIndex.find(({ id }) => id === 'smileys/red-heart').label, 'Red heart');
});

test('every sticker rasterizes like its source SVG', async () => {
  const maxChannelDifference = 24;
  const stickers = categories.flatMap((category) => Object.entries(category.stickers));

  for (const [name, { paths }] of stickers) {
    const [expected, actual] = await Promise.all([
      rasterizeSvg(iconSet.icons[name].body),
      rasterizeSvg(paths.map(formatSolidPath).join('')),
    ]);
    const isMatch = expected.every(
      (value, index) => Math.abs(value - actual[index]) <= maxChannelDifference,
    );
    assert.ok(isMatch, `Pixels differ for sticker name=${name}`);
  }
});
