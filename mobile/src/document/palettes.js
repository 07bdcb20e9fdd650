// A palette is a list of `#RRGGBB` colors, of which the first is the background.
import { colord } from 'colord';

import { DECORATIONS } from '../constants/decorations';
import { CHARCOAL, WHITE } from '../constants/swatches';
import {
  getBackgroundColor,
  getContrastRatio,
  getReadableColor,
  MIN_TEXT_CONTRAST,
  normalizeColor,
} from './colors';
import { applyChanges, replaceLayers, updateLayers } from './layerOperations';
import { isQrCode } from './qrCodeLayer';

// One of these reaches `MIN_TEXT_CONTRAST` on any single color.
const NEUTRAL_COLORS = [WHITE, CHARCOAL, '#000000'];
const LIGHTNESS_STEPS = [-0.08, 0.08, -0.16, 0.16];
const GRADIENT_MIX = 0.3;
const NOTE_WHITE_MIX = 0.75;
const MIN_PAPER_BRIGHTNESS = 0.92;
// Exceeds any difference in `getLogContrast`, so every color is used before one is used again.
const REUSE_COST = 4;

/** Returns the layer's props with `mapColor` applied to each color that a palette replaces. */
function mapLayerColors(layer, mapColor) {
  const { kind, props } = layer;
  const mapProps = (...names) =>
    applyChanges(
      props,
      Object.fromEntries(
        names.filter((name) => props[name]).map((name) => [name, mapColor(props[name])]),
      ),
    );

  switch (kind) {
    case 'text':
      return mapProps('color', 'outlineColor', 'highlightColor');
    case 'shape':
      // A QR code in a pale color would not scan.
      if (isQrCode(layer)) return props;
      return props.strokeWidth > 0 ? mapProps('fill', 'stroke') : mapProps('fill');
    case 'image':
      // A white or cream border stands for photo paper.
      return props.border === 'none' ||
        colord(props.borderColor).brightness() >= MIN_PAPER_BRIGHTNESS
        ? props
        : mapProps('borderColor');
    case 'drawing': {
      const mapStroke = (stroke) =>
        stroke.tool === 'brush' ? { ...stroke, color: mapColor(stroke.color) } : stroke;
      return { ...props, strokes: props.strokes.map(mapStroke) };
    }
    default: {
      const { categoryId, color } = DECORATIONS[props.stickerId] ?? {};
      if (!categoryId || categoryId === 'nature') return props;
      const newColor = mapColor(props.color ?? color);
      // A note stays pale enough to write on.
      const noteColor = normalizeColor(colord(newColor).mix(WHITE, NOTE_WHITE_MIX));
      return applyChanges(props, { color: categoryId === 'notes' ? noteColor : newColor });
    }
  }
}

function listReplaceableColors(page) {
  const colors = new Set();
  for (const layer of page.layers) {
    mapLayerColors(layer, (color) => colors.add(color));
  }
  return [...colors];
}

const getLogContrast = (color, otherColor) => Math.log(getContrastRatio(color, otherColor));

/**
 * Gives each source color the palette color that stands out from the new background about as much
 * as it did from the old one. Unused palette colors are preferred, so that layers stay distinct.
 */
function matchColors(sourceColors, sourceBackground, [background, ...colors]) {
  const options = colors.map((color) => ({
    color,
    contrast: getLogContrast(color, background),
    useCount: 0,
  }));
  const sources = sourceColors
    .filter((color) => color !== sourceBackground)
    .map((color) => ({ color, contrast: getLogContrast(color, sourceBackground) }))
    .sort((first, second) => second.contrast - first.contrast);

  const matches = new Map([[sourceBackground, background]]);
  for (const source of sources) {
    const getCost = ({ contrast, useCount }) =>
      Math.abs(contrast - source.contrast) + REUSE_COST * useCount;
    const [option] = options.sort((first, second) => getCost(first) - getCost(second));
    option.useCount += 1;
    matches.set(source.color, option.color);
  }
  return matches;
}

function recolorBackground(background, palette) {
  const [color] = palette;
  if (background?.type !== 'gradient') return { type: 'solid', ...background, color };
  const endColor = normalizeColor(colord(color).mix(palette.at(-1), GRADIENT_MIX));
  return { ...background, color, endColor };
}

/** Layers that shared a color still do. Follow it with `ensureReadableText`. */
export function recolorPage(page, project, palette) {
  const sourceColors = listReplaceableColors(page);
  const matches = matchColors(
    [...new Set(sourceColors.map(normalizeColor))],
    getBackgroundColor(page, project),
    palette,
  );
  const getNewColor = (color) =>
    colord(matches.get(normalizeColor(color)))
      .alpha(colord(color).alpha())
      .toHex()
      .toUpperCase();
  // A drawing repeats a few colors over thousands of strokes, so each is converted once.
  const newColors = new Map(sourceColors.map((color) => [color, getNewColor(color)]));
  const mapColor = (color) => newColors.get(color);
  return replaceLayers(
    { ...page, background: recolorBackground(page.background, palette) },
    page.layers.map((layer) => applyChanges(layer, { props: mapLayerColors(layer, mapColor) })),
  );
}

function isReadable(color, backdropColors) {
  return backdropColors.every((backdrop) => getContrastRatio(color, backdrop) >= MIN_TEXT_CONTRAST);
}

function getReadableTextColors(props, backdropColors, palette) {
  const shades = LIGHTNESS_STEPS.map((step) => colord(props.color).lighten(step));
  const candidates = [props.color, ...shades, ...palette, ...NEUTRAL_COLORS].map(normalizeColor);
  const color = candidates.find((candidate) => isReadable(candidate, backdropColors));
  // No one color is readable on a backdrop with both dark and light parts.
  return color
    ? { color }
    : { color: getReadableColor(palette[0], candidates), highlightColor: palette[0] };
}

/**
 * Gives each text a color that reaches `MIN_TEXT_CONTRAST` on all of its backdrop, or else a
 * highlight. Text whose outline reaches it, such as hollow lettering, is left as it is.
 *
 * @param {Map<string, string[]>} backdrops The colors behind each text layer, by layer id.
 */
export function ensureReadableText(page, backdrops, palette) {
  return updateLayers(page, [...backdrops.keys()], ({ id, props }) => {
    const hasOutline = props.outlineColor && props.outlineWidth > 0;
    if (hasOutline && isReadable(props.outlineColor, backdrops.get(id))) return {};
    const changes = getReadableTextColors(props, backdrops.get(id), palette);
    const outlineColor =
      props.outlineColor && getReadableColor(changes.color, [props.outlineColor, ...palette]);
    return { props: applyChanges(props, { ...changes, outlineColor }) };
  });
}

/** Returns the palette with the color at `offset` as its background. */
export function rotatePalette(palette, offset) {
  return palette.map((_, index) => palette[(index + offset) % palette.length]);
}
