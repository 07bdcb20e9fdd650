import * as ImagePicker from 'expo-image-picker';

// At quality 1 the picker copies the file instead of encoding it again.
const PICKER_OPTIONS = { mediaTypes: ['images'], quality: 1 };

function convertResult({ canceled, assets }) {
  if (canceled) return { status: 'cancelled', uris: [] };
  return { status: 'picked', uris: assets.map((asset) => asset.uri) };
}

/** Each URI is a copy in the app's cache, which the caller may delete. */
export const photoPicker = {
  // The system's picker runs outside the app, so it needs no permission.
  async pickPhotos({ allowsMultiple }) {
    const result = await ImagePicker.launchImageLibraryAsync({
      ...PICKER_OPTIONS,
      allowsMultipleSelection: allowsMultiple,
      orderedSelection: allowsMultiple,
      selectionLimit: 0,
    });
    return convertResult(result);
  },

  async takePhoto() {
    const { granted } = await ImagePicker.requestCameraPermissionsAsync();
    if (!granted) return { status: 'denied', uris: [] };
    return convertResult(await ImagePicker.launchCameraAsync(PICKER_OPTIONS));
  },
};
