import { Asset, requestPermissionsAsync } from 'expo-media-library';

const IS_WRITE_ONLY = true;

export const photoLibrary = {
  requestAddPermission: async () => (await requestPermissionsAsync(IS_WRITE_ONLY, [])).granted,
  async saveImage(uri) {
    await Asset.create(uri);
  },
};
