import { Asset } from 'expo-asset';

import BUNDLED_FONTS from '../../../mobile/src/generated/bundledFonts';

async function fetchAssetBytes(assetModule) {
  const response = await fetch(Asset.fromModule(assetModule).uri);
  return new Uint8Array(await response.arrayBuffer());
}

const createFallbackFont = (family, pattern, assetModule) => ({
  family,
  pattern,
  read: () => fetchAssetBytes(assetModule),
});

export const fonts = {
  readBundledFont: (family, variant) => fetchAssetBytes(BUNDLED_FONTS[family][variant]),
};

/** CanvasKit has no system fonts. These stand in for a phone's, and load when a text needs them. */
export const fallbackFonts = [
  createFallbackFont(
    'Noto Color Emoji',
    /[\p{Extended_Pictographic}\p{Regional_Indicator}]/u,
    require('@expo-google-fonts/noto-color-emoji/400Regular/NotoColorEmoji_400Regular.ttf'),
  ),
  createFallbackFont(
    'Noto Sans Arabic',
    /\p{Script=Arabic}/u,
    require('@expo-google-fonts/noto-sans-arabic/400Regular/NotoSansArabic_400Regular.ttf'),
  ),
  createFallbackFont(
    'Noto Sans Hebrew',
    /\p{Script=Hebrew}/u,
    require('@expo-google-fonts/noto-sans-hebrew/400Regular/NotoSansHebrew_400Regular.ttf'),
  ),
  createFallbackFont(
    'Noto Sans Devanagari',
    /\p{Script=Devanagari}/u,
    require('@expo-google-fonts/noto-sans-devanagari/400Regular/NotoSansDevanagari_400Regular.ttf'),
  ),
  createFallbackFont(
    'Noto Sans Thai',
    /\p{Script=Thai}/u,
    require('@expo-google-fonts/noto-sans-thai/400Regular/NotoSansThai_400Regular.ttf'),
  ),
  createFallbackFont(
    'Noto Sans SC',
    /[\p{Script=Han}\u3000-\u30ff\uff00-\uffef]/u,
    require('@expo-google-fonts/noto-sans-sc/400Regular/NotoSansSC_400Regular.ttf'),
  ),
  createFallbackFont(
    'Noto Sans KR',
    /\p{Script=Hangul}/u,
    require('@expo-google-fonts/noto-sans-kr/400Regular/NotoSansKR_400Regular.ttf'),
  ),
  createFallbackFont(
    'Noto Sans Fallback',
    /[\u0100-\u052f\u1e00-\u22ff]/u,
    require('@expo-google-fonts/noto-sans/400Regular/NotoSans_400Regular.ttf'),
  ),
];
