import { getDocumentAsync } from 'expo-document-picker';

export const documentPicker = {
  /** Resolves to null when cancelled. On Android, `uri` is a `content://` URI. */
  async pickFile() {
    // Android has no MIME type for a `.lambook` file, so a filter would hide it.
    const result = await getDocumentAsync({ type: '*/*', copyToCacheDirectory: false });
    if (result.canceled) return null;
    const [{ uri, name }] = result.assets;
    return { uri, name };
  },
};
