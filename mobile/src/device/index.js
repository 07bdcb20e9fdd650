import AsyncStorage from '@react-native-async-storage/async-storage';
import * as Clipboard from 'expo-clipboard';
import * as Haptics from 'expo-haptics';
import * as SecureStore from 'expo-secure-store';
import { captureRef } from 'react-native-view-shot';

import { appState } from './appState';
import { backButton } from './backButton';
import { backgroundThread } from './backgroundThread';
import { documentPicker } from './documentPicker';
import { fileSystem } from './fileSystem';
import { fonts } from './fonts';
import { imageManipulator } from './imageManipulator';
import { keepAwake } from './keepAwake';
import { links } from './links';
import { photoLibrary } from './photoLibrary';
import { photoPicker } from './photoPicker';
import { printer } from './printer';
import { shareSheet } from './shareSheet';

const clipboard = { copyText: (text) => Clipboard.setStringAsync(text) };

const haptics = {
  triggerLightImpact() {
    Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Light);
  },
};

const secureStore = {
  getItem: (key) => SecureStore.getItemAsync(key),
  setItem: (key, value) => SecureStore.setItemAsync(key, value),
  removeItem: (key) => SecureStore.deleteItemAsync(key),
};

const viewCapture = {
  async captureView(viewRef) {
    // iOS returns a path, and Android a URI.
    const file = await captureRef(viewRef, { format: 'png', result: 'tmpfile' });
    return file.startsWith('/') ? `file://${file}` : file;
  },
};

export const device = {
  appState,
  backButton,
  backgroundThread,
  clipboard,
  documentPicker,
  // Skia falls back to the phone's own fonts.
  fallbackFonts: [],
  fileSystem,
  fonts,
  haptics,
  imageManipulator,
  keepAwake,
  keyValueStore: AsyncStorage,
  links,
  photoLibrary,
  photoPicker,
  printer,
  secureStore,
  shareSheet,
  viewCapture,
};
