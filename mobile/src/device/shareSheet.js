import { shareAsync } from 'expo-sharing';
import { Share } from 'react-native';

export const shareSheet = {
  /** On Android the receiving app can read the file after this resolves, so keep the file. */
  shareFile: (uri, { mimeType }) => shareAsync(uri, { mimeType }),
  async shareText(text) {
    await Share.share({ message: text });
  },
};
