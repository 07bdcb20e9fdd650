import fs from 'node:fs';
import path from 'node:path';

import { ImageFormat, Skia } from '@shopify/react-native-skia';

import {
  createAppState,
  createBackButton,
  createIncomingLinks,
} from '../../../dev/preview/stand-ins/systemEvents';
import { createVirtualDisk } from '../../../dev/preview/stand-ins/virtualDisk';
import {
  createCacheWriter,
  createVirtualFileSystem,
} from '../../../dev/preview/stand-ins/virtualFileSystem';
import { limitImageSize } from '../../src/utils/imageSize';
import { createMemoryKeyValueStore } from './memoryKeyValueStore';

const BUNDLED_FONTS_DIRECTORY = path.join(__dirname, '../../src/generated/fonts');

function encodeDrawing({ width, height, format, quality = 90 }, draw) {
  const surface = Skia.Surface.Make(width, height);
  draw(surface.getCanvas());
  const image = surface.makeImageSnapshot();
  const bytes = image.encodeToBytes(format === 'png' ? ImageFormat.PNG : ImageFormat.JPEG, quality);
  image.dispose();
  surface.dispose();
  return new Blob([bytes]);
}

function createImageManipulator(fileSystem, writeCacheFile) {
  async function saveResizedImage(image, output) {
    const size = limitImageSize({ width: image.width(), height: image.height() }, output.maxSide);
    const blob = encodeDrawing({ ...size, ...output }, (canvas) => {
      canvas.scale(size.width / image.width(), size.height / image.height());
      canvas.drawImage(image, 0, 0);
    });
    return { uri: await writeCacheFile(blob, `image.${output.format}`), ...size };
  }

  return {
    async convertImage(uri, outputs) {
      const data = Skia.Data.fromBytes(await fileSystem.readBytes(uri));
      const image = Skia.Image.MakeImageFromEncoded(data);
      if (!image) throw new Error(`Cannot decode ${uri}`);
      try {
        return await Promise.all(outputs.map((output) => saveResizedImage(image, output)));
      } finally {
        image.dispose();
      }
    },
  };
}

async function readBundledFont(family, variant) {
  const fileName = `${family.toLowerCase().replaceAll(' ', '-')}-${variant}.ttf`;
  return new Uint8Array(fs.readFileSync(path.join(BUNDLED_FONTS_DIRECTORY, fileName)));
}

/** Stands in for `src/device`. Storage works in memory, and the system's dialogs are Jest mocks. */
export function createMemoryDevice({ disk = createVirtualDisk(), rootUri, initialUrl } = {}) {
  const fileSystem = createVirtualFileSystem(disk, rootUri);
  const createAsyncMock = (result) => jest.fn(async () => result);
  const cancelledPick = { status: 'cancelled', uris: [] };

  return {
    appState: createAppState(),
    backButton: createBackButton(),
    backgroundThread: { runWorklet: jest.fn(async (worklet, ...values) => worklet(...values)) },
    clipboard: { copyText: createAsyncMock() },
    disk,
    documentPicker: { pickFile: createAsyncMock(null) },
    fallbackFonts: [],
    fileSystem,
    fonts: { readBundledFont },
    haptics: { triggerLightImpact: jest.fn() },
    imageManipulator: createImageManipulator(fileSystem, createCacheWriter(disk, fileSystem)),
    keepAwake: { preventScreenLock: jest.fn(() => jest.fn()) },
    keyValueStore: createMemoryKeyValueStore(),
    links: {
      ...createIncomingLinks(initialUrl),
      openUrl: createAsyncMock(),
      openSettings: createAsyncMock(),
    },
    photoLibrary: { requestAddPermission: createAsyncMock(true), saveImage: createAsyncMock() },
    photoPicker: {
      pickPhotos: createAsyncMock(cancelledPick),
      takePhoto: createAsyncMock(cancelledPick),
    },
    printer: { printPdf: createAsyncMock() },
    secureStore: createMemoryKeyValueStore(),
    shareSheet: { shareFile: createAsyncMock(), shareText: createAsyncMock() },
    viewCapture: { captureView: createAsyncMock() },
  };
}

/** Writes a one-color image to the cache, as the photo picker does. Resolves to its URI. */
export function writeTestPhoto(
  { disk, fileSystem },
  { width = 40, height = 30, color = '#FF0000', format = 'jpeg', fileName = 'photo.jpg' } = {},
) {
  const blob = encodeDrawing({ width, height, format }, (canvas) =>
    canvas.clear(Skia.Color(color)),
  );
  return createCacheWriter(disk, fileSystem)(blob, fileName);
}
