import AsyncStorage from '@react-native-async-storage/async-storage';
import { captureRef } from 'react-native-view-shot';

import { createAppState, createBackButton, createIncomingLinks } from '../stand-ins/systemEvents';
import { createCacheWriter } from '../stand-ins/virtualFileSystem';
import { openBrowserFileSystem } from './browserFileSystem';
import { fallbackFonts, fonts } from './browserFonts';
import { createBrowserImageManipulator } from './browserImageManipulator';
import { chooseFiles, downloadBlob } from './fileDialogs';

const secureStore = {
  getItem: (key) => AsyncStorage.getItem(`secure:${key}`),
  setItem: (key, value) => AsyncStorage.setItem(`secure:${key}`, value),
  removeItem: (key) => AsyncStorage.removeItem(`secure:${key}`),
};

const clipboard = {
  text: '',
  async copyText(text) {
    clipboard.text = text;
    // A headless browser refuses clipboard access; tests read `text` instead.
    await navigator.clipboard?.writeText(text).catch(() => {});
  },
};

/** Share links name this machine by its LAN address, and the preview by the page's host name. */
function getLaunchLink() {
  const link = new URLSearchParams(location.search).get('link');
  const lanAddress = process.env.EXPO_PUBLIC_LAN_ADDRESS;
  return link && lanAddress ? link.replace(lanAddress, location.hostname) : link;
}

const links = {
  ...createIncomingLinks(getLaunchLink()),
  async openUrl(url) {
    window.open(url, '_blank', 'noopener');
  },
  openSettings: async () => window.alert('On a phone, this opens the system settings.'),
};

function createPhotoPicker(writeCacheFile, deniedPermissions) {
  async function choosePhotos(inputProperties) {
    const files = await chooseFiles({ accept: 'image/*', ...inputProperties });
    const uris = await Promise.all(files.map((file) => writeCacheFile(file, file.name)));
    return { status: uris.length > 0 ? 'picked' : 'cancelled', uris };
  }
  return {
    pickPhotos: ({ allowsMultiple }) => choosePhotos({ multiple: allowsMultiple }),
    takePhoto: async () =>
      deniedPermissions.has('camera')
        ? { status: 'denied', uris: [] }
        : choosePhotos({ capture: 'environment' }),
  };
}

/** Stands in for `mobile/src/device`: pickers are file choosers, and outputs are downloads. */
export async function createBrowserDevice() {
  const { disk, fileSystem } = await openBrowserFileSystem();
  const writeCacheFile = createCacheWriter(disk, fileSystem);
  const deniedPermissions = new Set();
  const downloadFile = async (uri) =>
    downloadBlob(disk.readBlob(uri), decodeURIComponent(uri.split('/').at(-1)));

  const appState = createAppState();
  document.addEventListener('visibilitychange', () => {
    if (document.hidden) appState.moveToBackground();
  });

  return {
    appState,
    backButton: createBackButton(),
    backgroundThread: { runWorklet: async (worklet, ...values) => worklet(...values) },
    clipboard,
    deniedPermissions,
    disk,
    documentPicker: {
      async pickFile() {
        const [file] = await chooseFiles();
        return file ? { uri: await writeCacheFile(file, file.name), name: file.name } : null;
      },
    },
    fallbackFonts,
    fileSystem,
    fonts,
    haptics: { triggerLightImpact() {} },
    imageManipulator: createBrowserImageManipulator(disk, writeCacheFile),
    keepAwake: { preventScreenLock: () => () => {} },
    keyValueStore: AsyncStorage,
    links,
    photoLibrary: {
      requestAddPermission: async () => !deniedPermissions.has('save'),
      saveImage: downloadFile,
    },
    photoPicker: createPhotoPicker(writeCacheFile, deniedPermissions),
    printer: { printPdf: downloadFile },
    secureStore,
    shareSheet: { shareFile: downloadFile, shareText: clipboard.copyText },
    viewCapture: {
      async captureView(viewRef) {
        const dataUri = await captureRef(viewRef, { format: 'png', result: 'data-uri' });
        return writeCacheFile(await (await fetch(dataUri)).blob(), 'capture.png');
      },
    },
  };
}
