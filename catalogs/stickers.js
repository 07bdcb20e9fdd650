const iconNamesByCodePoints = require('@iconify-json/fluent-emoji-flat/chars.json');
const iconSet = require('@iconify-json/fluent-emoji-flat/icons.json');
const iconMetadata = require('@iconify-json/fluent-emoji-flat/metadata.json');
const keywordsByEmoji = require('emojilib');

const CATEGORIES = require('./sticker-categories.json');
const { flattenSvg } = require('./svg');

const SKIN_TONE_SUFFIX = /-(medium-light|medium-dark|light|medium|dark)$/;
/** The app is used in classrooms. */
const EXCLUDED_NAMES = new Set(['middle-finger']);

function isSkinToneVariant(name) {
  return SKIN_TONE_SUFFIX.test(name) && name.replace(SKIN_TONE_SUFFIX, '') in iconSet.icons;
}

function buildStickers({ sourceCategories, featured }) {
  const sourceNames = sourceCategories.flatMap((category) => iconMetadata.categories[category]);
  const stickers = {};
  for (const name of new Set([...featured, ...sourceNames])) {
    if (isSkinToneVariant(name) || EXCLUDED_NAMES.has(name)) continue;
    const { body, width = iconSet.width, height = iconSet.height } = iconSet.icons[name];
    const paths = flattenSvg(body);
    if (paths) stickers[name] = { width, height, paths };
  }
  return stickers;
}

/**
 * Projects store sticker ids (`<category id>/<name>`). The icon package is therefore pinned, and a
 * category's `id` and `sourceCategories` must not change.
 */
function buildStickerCategories() {
  return CATEGORIES.map((category) => ({
    id: category.id,
    label: category.label,
    stickers: buildStickers(category),
  }));
}

/** Maps an icon's name to related words, such as "halloween" for `jack-o-lantern`. */
function buildKeywordsByName() {
  const keywordsByName = new Map();
  for (const [emoji, [, ...keywords]] of Object.entries(keywordsByEmoji)) {
    const key = [...emoji].map((character) => character.codePointAt(0).toString(16)).join('-');
    const name = iconNamesByCodePoints[key] ?? iconNamesByCodePoints[key.replaceAll('-fe0f', '')];
    keywordsByName.set(name, keywords.filter((keyword) => /^[a-z]+$/.test(keyword)).join(' '));
  }
  return keywordsByName;
}

function buildStickerSearchIndex(categories) {
  const keywordsByName = buildKeywordsByName();
  return categories.flatMap((category) =>
    Object.keys(category.stickers).map((name) => ({
      id: `${category.id}/${name}`,
      label: name[0].toUpperCase() + name.slice(1).replaceAll('-', ' '),
      keywords: keywordsByName.get(name) ?? '',
    })),
  );
}

module.exports = { buildStickerCategories, buildStickerSearchIndex };
