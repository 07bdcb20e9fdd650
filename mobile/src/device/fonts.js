import { Asset } from 'expo-asset';

import BUNDLED_FONTS from '../generated/bundledFonts';
import { fileSystem } from './fileSystem';

export const fonts = {
  async readBundledFont(family, variant) {
    const { localUri } = await Asset.fromModule(BUNDLED_FONTS[family][variant]).downloadAsync();
    return fileSystem.readBytes(localUri);
  },
};
