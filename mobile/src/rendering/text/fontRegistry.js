import { Skia } from '@shopify/react-native-skia';

import { DEFAULT_FONT_FAMILY } from '../../document/layerSchema';

// Without a delay, a book export would wait for the same failing download on every page.
const RETRY_DELAY_MS = 30_000;

const listTextProps = (layers) =>
  layers.filter((layer) => layer.kind === 'text').map((layer) => layer.props);

/** Holds the loaded typefaces. Each variant is registered as a family of its own. */
export function createFontRegistry({ readFont, fallbackFonts }) {
  const provider = Skia.TypefaceFontProvider.Make();
  const loadedNames = new Set();
  const failedNames = new Set();
  const pendingLoads = new Map();
  const retryTimes = new Map();
  const listeners = new Set();
  let version = 0;

  /** Returns the fonts that can supply the text's glyphs, in order of preference. */
  function listFonts({ fontFamily, fontVariant, text }) {
    return [
      ...[fontFamily, DEFAULT_FONT_FAMILY].map((family) => ({
        name: `${family}/${fontVariant}`,
        read: () => readFont(family, fontVariant),
      })),
      ...fallbackFonts
        .filter(({ pattern }) => pattern.test(text))
        .map(({ family, read }) => ({ name: family, read })),
    ];
  }

  async function registerFont({ name, read }) {
    const typeface = Skia.Typeface.MakeFreeTypeFaceFromData(Skia.Data.fromBytes(await read()));
    if (!typeface) throw new Error(`The data of font "${name}" is not a typeface`);
    provider.registerFont(typeface, name);
  }

  async function attemptLoad(font) {
    try {
      await registerFont(font);
      loadedNames.add(font.name);
      failedNames.delete(font.name);
    } catch {
      // Reported through `isUnavailable`; the text is drawn in the default font meanwhile.
      failedNames.add(font.name);
      retryTimes.set(font.name, Date.now() + RETRY_DELAY_MS);
    }
    pendingLoads.delete(font.name);
    version += 1;
    for (const listener of listeners) listener();
  }

  function loadFont(font) {
    const { name } = font;
    const isDue = Date.now() >= (retryTimes.get(name) ?? 0);
    if (isDue && !loadedNames.has(name) && !pendingLoads.has(name)) {
      pendingLoads.set(name, attemptLoad(font));
    }
    return pendingLoads.get(name);
  }

  return {
    provider,
    loadTextFonts: (textProps) => Promise.all(listFonts(textProps).map(loadFont)),
    listLoadedNames: (textProps) =>
      listFonts(textProps)
        .map(({ name }) => name)
        .filter((name) => loadedNames.has(name)),
    isUnavailable: (textProps) => failedNames.has(listFonts(textProps)[0].name),
    clearRetryDelays: () => retryTimes.clear(),
    getVersion: () => version,
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}

/** Resolves when each font of `layers` has loaded or failed. */
export async function loadFonts(layers, { fonts }) {
  await Promise.all(listTextProps(layers).map(fonts.loadTextFonts));
}

/** Returns the families that failed to load, and that the default font therefore replaces. */
export function listMissingFonts(layers, { fonts }) {
  const missingProps = listTextProps(layers).filter(fonts.isUnavailable);
  return [...new Set(missingProps.map((props) => props.fontFamily))];
}

/** Returns a string that changes when a font of `layers` arrives. */
export function getFontSignature(layers, { fonts }) {
  return [...new Set(listTextProps(layers).flatMap(fonts.listLoadedNames))].join();
}
