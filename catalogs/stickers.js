const iconSet = require('@iconify-json/fluent-emoji-flat/icons.json');
const iconMetadata = require('@iconify-json/fluent-emoji-flat/metadata.json');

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

function buildStickerSearchIndex(categories) {
  return categories.flatMap((category) =>
    Object.keys(category.stickers).map((name) => ({
      id: `${category.id}/${name}`,
      label: name[0].toUpperCase() + name.slice(1).replaceAll('-', ' '),
    })),
  );
}

module.exports = { buildStickerCategories, buildStickerSearchIndex };
